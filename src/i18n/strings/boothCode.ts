import type { Translation } from '../translation';

export const en = {
  codeTitle: 'Show this to visitors',
  codeSubtitle: 'A new code every 5 minutes',
  booth: 'Booth {{boothNo}}',
  offline: 'A connection is needed for a new code.',
  codeFallback: "Check your connection, or show the code on a colleague's phone.",
  noScans: 'No profiles yet today',
  noScansHint: 'Each scan appears here as it happens',
  todayCount_one: '{{count}} profile today',
  todayCount_other: '{{count}} profiles today',
  justReceived: 'New profile just received',
  latestScan: 'Latest received at {{time}}',
  unpublished: {
    title: "Your booth isn't published yet",
    message:
      "Visitors can't send their profiles until the organizer publishes it. Please ask staff.",
  },
  closed: {
    title: 'This fair has ended',
    message: 'Your candidates and chats stay available.',
  },
  cancelled: {
    title: 'This fair was cancelled',
    message: 'Please contact the organizer with any questions.',
  },
  noFair: {
    title: 'No fair today',
    message: 'Your booth code appears here on the day of a fair at which you exhibit.',
    viewCandidates: 'View past candidates',
    upcoming: 'Your next fairs',
  },
};

export const ja: Translation<typeof en> = {
  codeTitle: '来場者に提示',
  codeSubtitle: '5分ごとに自動更新',
  booth: 'ブース {{boothNo}}',
  offline: 'コードの更新には通信が必要です。',
  codeFallback: '通信状況を確認するか、他の担当者の端末でコードを表示してください。',
  noScans: '本日の受信はまだありません',
  noScansHint: '読み取られるとすぐに表示されます',
  todayCount_one: '本日 {{count}}名',
  todayCount_other: '本日 {{count}}名',
  justReceived: 'プロフィールが届きました',
  latestScan: '最新の受信 {{time}}',
  unpublished: {
    title: 'ブースが未公開です',
    message:
      '主催者が公開するまで、プロフィールを受け取れません。会場スタッフにお問い合わせください。',
  },
  closed: {
    title: 'このフェアは終了しました',
    message: '候補者とチャットは引き続きご覧いただけます。',
  },
  cancelled: {
    title: 'このフェアは中止になりました',
    message: 'ご不明な点は主催者にお問い合わせください。',
  },
  noFair: {
    title: '本日の出展はありません',
    message: '出展するフェアの当日に、ここにブースコードが表示されます。',
    viewCandidates: 'これまでの候補者を見る',
    upcoming: '今後の出展',
  },
};
