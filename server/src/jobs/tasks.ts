import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { closeEndedFairs } from '../features/fairs/lifecycle.ts';
import {
  sendCancellationMail,
  type CancellationMailRequest,
} from '../features/notifications/cancellationMail.ts';
import {
  announceCancellation,
  announceDateChange,
  announceFair,
  type Cancellation,
  type DateChange,
} from '../features/notifications/fairNotices.ts';
import type { PushRequest } from '../features/notifications/pushSender.ts';
import { sendScheduledNotifications } from '../features/notifications/scheduledNotifications.ts';
import { sendPush } from '../features/notifications/sendPush.ts';
import { purgeExpiredRows } from './purge.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_push: PushRequest;
      announce_fair: { fairId: string };
      announce_date_change: DateChange;
      announce_cancellation: Cancellation;
      send_cancellation_mail: CancellationMailRequest;
    }
  }
}

/** Each task decides by the injected clock whether it has work, so no schedule depends on a zone. */
export const CRONTAB = `
*/5 * * * * close_ended_fairs ?max=1
*/10 * * * * send_scheduled_notifications ?max=1
0 * * * * purge_expired_rows ?max=1
`;

export function createTaskList(dependencies: Dependencies): TaskList {
  return {
    close_ended_fairs: () => closeEndedFairs(dependencies),
    send_scheduled_notifications: () => sendScheduledNotifications(dependencies),
    purge_expired_rows: () => purgeExpiredRows(dependencies),
    send_push: (request) => sendPush(dependencies, request),
    announce_fair: ({ fairId }) => announceFair(dependencies, fairId),
    announce_date_change: (change) => announceDateChange(dependencies, change),
    announce_cancellation: (cancellation) => announceCancellation(dependencies, cancellation),
    send_cancellation_mail: (request) => sendCancellationMail(dependencies, request),
  };
}
