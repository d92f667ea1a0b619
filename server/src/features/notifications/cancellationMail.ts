import type { Dependencies } from '../../dependencies.ts';
import { getFairSummary } from '../fairs/fairSummary.ts';
import { findRecipient } from './sendPush.ts';

export interface CancellationMailRequest {
  fairId: string;
  userId: string;
}

/** Throws when the mailer fails, so that the job queue retries this recipient. */
export async function sendCancellationMail(
  { pool, mailer, config }: Dependencies,
  { fairId, userId }: CancellationMailRequest,
): Promise<void> {
  const recipient = await findRecipient(pool, userId);
  if (!recipient) return;

  const { date, venueName } = await getFairSummary(pool, fairId);
  const dateText = new Intl.DateTimeFormat(recipient.language, {
    dateStyle: 'full',
    timeZone: 'UTC',
  }).format(new Date(date));
  const signature = `${config.ORGANIZER_NAME}\n${config.ORGANIZER_EMAIL}`;
  const content = {
    en: {
      subject: 'Meguri: the event you reserved has been cancelled',
      text: `We are sorry: the fair on ${dateText} at ${venueName} has been cancelled, and your reservation with it.\n\nYou can find other dates in the Meguri app.\n\n${signature}`,
    },
    ja: {
      subject: 'Meguri ご予約のイベント中止のお知らせ',
      text: `誠に申し訳ございません。${dateText}に${venueName}で予定していたフェアは中止となり、ご予約は取り消されました。\n\nほかの開催日はMeguriアプリでご確認いただけます。\n\n${signature}`,
    },
  };
  await mailer.send({ to: recipient.email, ...content[recipient.language] });
}
