import type { Language } from '../../enums.ts';
import type { PushCategory } from './pushSender.ts';
import type { PushData } from './schemas.ts';

type PushText = { category: PushCategory } & Record<Language, { title: string; body: string }>;

// A lock screen is public: no text names a company, quotes a message or mentions changing jobs.
export const PUSH_TEXTS: Record<PushData['kind'], PushText> = {
  fair_announced: {
    category: 'announcements',
    en: { title: 'A new date is open', body: 'See the details in Meguri.' },
    ja: { title: '新しい開催日が決まりました', body: '詳しくはアプリでご確認ください。' },
  },
  fair_cancelled: {
    category: 'announcements',
    en: { title: 'An event has been cancelled', body: 'See the details in Meguri.' },
    ja: { title: 'イベント中止のお知らせ', body: '詳しくはアプリでご確認ください。' },
  },
  exhibitors_published: {
    category: 'publishing',
    en: { title: 'New listings for your event', body: 'See what has been added.' },
    ja: { title: 'ご予約のイベントに新着情報があります', body: 'アプリでご確認ください。' },
  },
  fair_tomorrow: {
    category: 'reminders',
    en: { title: 'Your reservation is tomorrow', body: 'Check the time and place in Meguri.' },
    ja: { title: '明日はご予約の日です', body: '時間と会場をアプリでご確認ください。' },
  },
  fair_today: {
    category: 'reminders',
    en: { title: 'Your reservation is today', body: 'Your check-in code is ready.' },
    ja: { title: '本日はご予約の日です', body: '受付コードをご用意しています。' },
  },
  message_received: {
    category: 'messages',
    en: { title: 'New message', body: 'Open Meguri to read it.' },
    ja: { title: '新着メッセージがあります', body: 'アプリでご確認ください。' },
  },
  points_changed: {
    category: 'points',
    en: { title: 'Your points have changed', body: 'See your balance in Meguri.' },
    ja: { title: 'ポイントが更新されました', body: '残高をアプリでご確認ください。' },
  },
};
