import type { Translation } from '../translation';

export const en = {
  title: 'Chat',
  wantToHearMore: 'Want to hear more',
  alias: 'Candidate {{alias}}',
  deletedAccount: 'Deleted account',
  offline: "You're offline. Messages send when you're back.",
  metAt: 'Met at the {{date}} fair',
  profileNotShared: 'Profile not shared',
  list: {
    subtitle: 'Your chats with companies',
    unread: '{{unreadCount}} unread',
    all: 'All',
    needsReply: 'Needs reply',
    blocked: 'Blocked',
    closed: 'Closed',
    draft: 'Draft: {{text}}',
    ownMessage: { seeker: 'You: {{text}}', recruiter: 'Your team: {{text}}' },
    profileShared: {
      seeker: 'You sent your profile. Say hello.',
      recruiter: 'Sent a profile at your booth',
    },
    noMessages: 'No messages yet',
    emptyTitle: 'No conversations yet.',
    emptyMessage: {
      seeker: 'Tap "Want to hear more" on a company, or scan its booth code at the fair.',
      recruiter: 'Visitors appear here when they write to you or scan your booth code.',
    },
    browseExhibitors: 'Browse exhibitors',
    allAnsweredTitle: "You're all caught up",
    allAnsweredMessage: 'Nobody is waiting for a reply.',
  },
  intro: {
    seekerTitle: "The company won't see your profile",
    seekerMessage:
      'You appear as Candidate {{alias}}. Your name and profile go to {{companyName}} only if you scan its booth code.',
    recruiterTitle: 'This visitor is anonymous',
    recruiterMessage: 'Their name and profile appear once they scan your booth code.',
    suggestionsTitle: 'Not sure how to start?',
    suggestions: {
      interest: {
        first: "Hello. I'd like to hear more about your open positions.",
        second: 'What does a typical working day look like?',
      },
      interview: {
        first: 'Thank you for your time at the booth.',
        second: 'What are the next steps if I want to apply?',
      },
    },
  },
  profileSent: {
    seeker: 'You sent your profile at booth {{boothNo}}',
    recruiter: 'Profile received at booth {{boothNo}}',
  },
  loadEarlier: 'Show earlier messages',
  status: {
    sent: 'Sent',
    read: 'Read',
    sending: 'Sending…',
    unsent: 'Not sent yet',
    refused: "Couldn't send",
  },
  message: { copy: 'Copy text', delete: 'Delete' },
  composer: {
    label: 'Write a message',
    send: 'Send',
    saveFailed: "The message couldn't be saved on this phone. Please try again.",
  },
  menu: {
    label: 'More options',
    viewCompany: 'View company',
    viewProfile: 'View profile',
  },
  block: {
    action: 'Block company',
    title: 'Block {{companyName}}?',
    message:
      'Neither of you can send messages until you unblock it. The company sees only that the chat is closed, and keeps any profile you already sent.',
    confirm: 'Block',
    unblock: 'Unblock',
    blocked: 'Company blocked',
    unblocked: 'Company unblocked',
    notice: 'You blocked this company. Neither of you can send messages.',
  },
  report: {
    action: 'Report to the organizer',
    note: 'The organizer can read the latest messages of this chat. The other side is not told.',
    reason: 'What happened?',
    submit: 'Send report',
    sent: 'Report sent to the organizer',
  },
  blockedCompanies: {
    title: 'Blocked companies',
    note: "These companies can't message you. Sending your profile at a company's booth unblocks it.",
    blockedOn: 'Blocked {{date}}',
    emptyTitle: 'No blocked companies',
    emptyMessage: 'You can block a company from the menu of its chat.',
  },
};

export const ja: Translation<typeof en> = {
  title: 'チャット',
  wantToHearMore: 'もっと話を聞きたい',
  alias: '候補者 {{alias}}',
  deletedAccount: '退会したユーザー',
  offline: 'オフラインです。接続が戻ると送信されます。',
  metAt: '{{date}}に面談',
  profileNotShared: 'プロフィール未共有',
  list: {
    subtitle: '企業とのチャット',
    unread: '未読{{unreadCount}}件',
    all: 'すべて',
    needsReply: '要返信',
    blocked: 'ブロック中',
    closed: '終了',
    draft: '下書き：{{text}}',
    ownMessage: { seeker: 'あなた：{{text}}', recruiter: '自社：{{text}}' },
    profileShared: {
      seeker: 'プロフィールを送りました。あいさつしてみましょう。',
      recruiter: 'ブースでプロフィールを受け取りました',
    },
    noMessages: 'メッセージはまだありません',
    emptyTitle: 'チャットはまだありません',
    emptyMessage: {
      seeker:
        '企業ページの「もっと話を聞きたい」を押すか、会場でブースコードを読み取ると始められます。',
      recruiter: '来場者からメッセージが届くか、ブースコードが読み取られると表示されます。',
    },
    browseExhibitors: '出展企業を見る',
    allAnsweredTitle: 'すべて返信済みです',
    allAnsweredMessage: '返信を待っている方はいません。',
  },
  intro: {
    seekerTitle: 'プロフィールは非公開です',
    seekerMessage:
      'あなたは「候補者 {{alias}}」と表示されます。氏名とプロフィールは、ブースコードを読み取ったときにだけ{{companyName}}へ送られます。',
    recruiterTitle: '匿名でのお問い合わせです',
    recruiterMessage: 'ブースコードが読み取られると、氏名とプロフィールが表示されます。',
    suggestionsTitle: '書き出しの例',
    suggestions: {
      interest: {
        first: '募集職種について伺いたいです。',
        second: '1日の仕事の流れを教えてください。',
      },
      interview: {
        first: 'ブースではありがとうございました。',
        second: '応募の流れを教えてください。',
      },
    },
  },
  profileSent: {
    seeker: 'ブース{{boothNo}}でプロフィールを送信',
    recruiter: 'ブース{{boothNo}}でプロフィールを受信',
  },
  loadEarlier: '以前のメッセージを表示',
  status: {
    sent: '送信済み',
    read: '既読',
    sending: '送信中…',
    unsent: '未送信',
    refused: '送信できませんでした',
  },
  message: { copy: 'テキストをコピー', delete: '削除' },
  composer: {
    label: 'メッセージを入力',
    send: '送信',
    saveFailed: 'メッセージを端末に保存できませんでした。もう一度お試しください。',
  },
  menu: {
    label: 'その他の操作',
    viewCompany: '企業情報を見る',
    viewProfile: 'プロフィールを見る',
  },
  block: {
    action: 'この企業をブロック',
    title: '{{companyName}}をブロックしますか？',
    message:
      '解除するまで、お互いにメッセージを送れなくなります。企業にはチャットが終了したことだけが表示されます。送信済みのプロフィールは企業に残ります。',
    confirm: 'ブロックする',
    unblock: 'ブロックを解除',
    blocked: 'ブロックしました',
    unblocked: 'ブロックを解除しました',
    notice: 'この企業をブロック中です。お互いにメッセージを送れません。',
  },
  report: {
    action: '主催者に報告',
    note: '主催者がこのチャットの最近のメッセージを確認します。相手には通知されません。',
    reason: '報告の理由',
    submit: '報告を送信',
    sent: '主催者に報告しました',
  },
  blockedCompanies: {
    title: 'ブロック中の企業',
    note: 'これらの企業からメッセージは届きません。ブースでプロフィールを送ると、その企業のブロックは解除されます。',
    blockedOn: '{{date}}から',
    emptyTitle: 'ブロック中の企業はありません',
    emptyMessage: '企業とのチャットのメニューからブロックできます。',
  },
};
