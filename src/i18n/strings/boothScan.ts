import type { Translation } from '../translation';

export const en = {
  title: 'Scan a booth',
  subtitle: '{{points}} points for each company you meet',
  hint: "Point the camera at the recruiter's booth code",
  privacy: 'Nothing is sent until you have seen it and agreed.',
  offline: "You're offline. Scanning a booth needs a connection.",
  checking: 'Checking the code…',
  failureTitle: "We couldn't check the code",
  scanAgain: 'Scan again',
  showCheckInCode: 'My check-in code',
  viewFair: 'View the fair',
  openChat: 'Open chat',
  noReservation:
    '{{company}} is at a fair you have no reservation for ({{fair}}). Please ask at its reception.',
  refusalTitles: {
    invalid_code: "That isn't a booth code",
    code_expired: 'This code has expired',
    exhibit_not_visible: "This booth isn't listed",
    fair_not_active: "This fair isn't running",
    not_checked_in: 'Check in first',
    fair_mismatch: 'This booth is at another fair',
  },
  refusalMessages: {
    invalid_code: 'Ask the recruiter to show the booth code in their Meguri app.',
    token_purpose_mismatch: 'Only staff scan that one. Ask the recruiter for the booth code.',
    code_expired: "Nothing was sent. Scan the current code on the recruiter's screen.",
    exhibit_not_visible: "Nothing was sent. Please ask the recruiter or the organizer's staff.",
    fair_not_active: 'A booth code works only on the day of its fair, until the fair closes.',
    not_checked_in: 'Show your check-in code at reception, then come back to meet {{company}}.',
    fair_mismatch: "To meet {{company}}, check in at that fair's reception too ({{fair}}).",
  },
  consent: {
    recipient: 'Send your profile to',
    privacy: 'Only this company receives it. Your e-mail address is not sent.',
    revealsEarlierMessages: 'Your earlier messages to this company will then show your name.',
    unblocksCompany: 'You blocked this company. Sending your profile unblocks it.',
    unconfirmed:
      "We couldn't confirm that it arrived. Check your connection and send again. It only counts once.",
    confirm: 'Send profile and earn {{points}} points',
    editProfile: 'Edit profile first',
  },
  unlocked: {
    title: 'Chat unlocked',
    message: '{{company}} has your profile.\nYou can message them any time.',
    nextBooth: 'Next on your list · Booth {{boothNo}}',
  },
  shared: {
    title: 'Companies that have my profile',
    explanation:
      "Each company has your profile as it was when you sent it. Later edits don't reach them, and deleting your account removes it.",
    sentAt: 'Sent {{date}} · {{time}}',
    emptyTitle: 'No company has your profile',
    emptyMessage: 'A company receives it only when you scan its booth code and agree to send it.',
  },
};

export const ja: Translation<typeof en> = {
  title: 'スキャン',
  subtitle: '1社と面談するごとに{{points}}pt',
  hint: 'ブースコードにカメラを向けてください',
  privacy: '内容を確認して同意するまで、何も送信されません。',
  offline: 'オフラインです。読み取りには通信が必要です。',
  checking: 'コードを確認しています…',
  failureTitle: 'コードを確認できませんでした',
  scanAgain: 'もう一度読み取る',
  showCheckInCode: '受付コードを表示',
  viewFair: 'フェアの詳細を見る',
  openChat: 'チャットを開く',
  noReservation: '{{company}}が出展している「{{fair}}」の予約がありません。受付でご相談ください。',
  refusalTitles: {
    invalid_code: 'ブースコードではありません',
    code_expired: 'コードの有効期限が切れています',
    exhibit_not_visible: 'このブースは未公開です',
    fair_not_active: 'このフェアは開催時間外です',
    not_checked_in: '先に受付をお済ませください',
    fair_mismatch: '別のフェアです',
  },
  refusalMessages: {
    invalid_code: '採用担当者のMeguriアプリに表示されるブースコードを読み取ってください。',
    token_purpose_mismatch:
      'スタッフが読み取るコードです。採用担当者のブースコードを読み取ってください。',
    code_expired: '何も送信されていません。採用担当者の画面の最新のコードを読み取ってください。',
    exhibit_not_visible: '何も送信されていません。採用担当者か会場スタッフにお尋ねください。',
    fair_not_active: 'ブースコードは、フェア当日の終了時まで使えます。',
    not_checked_in: '受付でコードを提示してから、{{company}}のブースにお戻りください。',
    fair_mismatch: '{{company}}と面談するには、「{{fair}}」の受付もお済ませください。',
  },
  consent: {
    recipient: 'プロフィールの送信先',
    privacy: 'この企業にのみ送信されます。メールアドレスは送信されません。',
    revealsEarlierMessages: '送信すると、これまでのメッセージにもお名前が表示されます。',
    unblocksCompany: 'この企業をブロック中です。送信するとブロックが解除されます。',
    unconfirmed:
      '送信を確認できませんでした。通信状況を確認して、もう一度送信してください。二重に届くことはありません。',
    confirm: '送信して{{points}}pt獲得',
    editProfile: '内容を編集',
  },
  unlocked: {
    title: 'チャット開始',
    message: '{{company}}に\nプロフィールを送信しました。',
    nextBooth: '次の訪問先 · ブース {{boothNo}}',
  },
  shared: {
    title: 'プロフィール送信先',
    explanation:
      '各企業には送信時点の内容が届いています。その後の編集は反映されません。アカウントを削除すると消去されます。',
    sentAt: '{{date}}{{time}}',
    emptyTitle: 'まだどの企業にも送っていません',
    emptyMessage: 'ブースコードを読み取り、送信に同意した企業にのみ届きます。',
  },
};
