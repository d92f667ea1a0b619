import type { Translation } from '../translation';

export const en = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{unreadCount}} unread',
  unread: 'New',
  emptyTitle: 'Nothing new',
  emptyMessage: 'New fairs, newly listed exhibitors and your reminders will appear here.',
  kinds: {
    fair_announced: 'A fair date is set',
    fair_cancelled: 'Your fair was cancelled',
    exhibitors_published: 'New exhibitors are listed',
    fair_tomorrow: 'The day before your fair',
    fair_today: 'The day of your fair',
  },
  offer: {
    title: 'Stay in the loop',
    seekerMessage: 'Get a reminder before the fair and a note when a company replies.',
    recruiterMessage: 'Get a note when a candidate writes to you.',
    allow: 'Turn on',
  },
  settings: {
    title: 'Notification settings',
    privacyNote: 'Notifications never name a company or show a message on your lock screen.',
    systemOff: 'Notifications are off on this phone',
    systemOffMessage: 'Your choices below take effect once you allow them.',
    allow: 'Allow notifications',
    saveFailed: "That switch wasn't saved. {{reason}}",
  },
  categories: {
    announcements: { title: 'Fair announcements', description: 'New and cancelled fairs' },
    publishing: { title: 'Exhibitor publishing', description: 'At most once a day' },
    reminders: {
      title: 'Reservation reminders',
      description: 'The day before and on the day',
    },
    messages: { title: 'New messages', description: 'When someone writes to you' },
    points: { title: 'Point updates', description: 'When your balance changes' },
  },
};

export const ja: Translation<typeof en> = {
  title: 'お知らせ',
  bellWithUnread: 'お知らせ、未読{{unreadCount}}件',
  unread: '未読',
  emptyTitle: 'お知らせはありません',
  emptyMessage: 'フェアの開催情報、出展企業の公開、リマインダーがここに届きます。',
  kinds: {
    fair_announced: '開催日が決まりました',
    fair_cancelled: 'フェアが中止になりました',
    exhibitors_published: '出展企業が追加されました',
    fair_tomorrow: 'フェア前日のお知らせ',
    fair_today: 'フェア当日のお知らせ',
  },
  offer: {
    title: '通知を受け取りますか？',
    seekerMessage: 'フェアのリマインダーや、企業からの返信をお知らせします。',
    recruiterMessage: '候補者からメッセージが届いたときにお知らせします。',
    allow: 'オンにする',
  },
  settings: {
    title: '通知設定',
    privacyNote: '通知に企業名やメッセージの内容が表示されることはありません。',
    systemOff: '端末の通知がオフです',
    systemOffMessage: '通知を許可すると、下の設定が有効になります。',
    allow: '通知を許可する',
    saveFailed: '設定を保存できませんでした。{{reason}}',
  },
  categories: {
    announcements: { title: 'フェアのお知らせ', description: '開催の決定と中止' },
    publishing: { title: '出展企業の公開', description: '1日1回まで' },
    reminders: { title: 'リマインダー', description: '前日の夕方と当日の朝' },
    messages: { title: '新着メッセージ', description: '受信したとき' },
    points: { title: 'ポイントの更新', description: '残高が変わったとき' },
  },
};
