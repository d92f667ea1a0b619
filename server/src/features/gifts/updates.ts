import type { Dependencies } from '../../dependencies.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import type { ReservationKey } from '../reservations/queries.ts';

export function dispatchExitUpdates(
  dependencies: Dependencies,
  { userId, fairId }: ReservationKey,
  { hasPush }: { hasPush: boolean },
): Promise<void> {
  return dispatchUpdates(dependencies, {
    events: [
      { audiences: [`user:${userId}`, 'staff'], event: { type: 'exit.changed', fairId } },
      { audiences: [`user:${userId}`], event: { type: 'points.changed', fairId } },
    ],
    pushes: hasPush ? [{ kind: 'points_changed', userId, fairId }] : [],
  });
}
