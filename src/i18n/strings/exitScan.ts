import type { Translation } from '../translation';

export const en = {
  title: 'Exit',
  subtitle: 'Accepts exit codes of any fair',
  hint: "Point the camera at the attendee's exit code",
  previewFailed: 'Scan failed',
  issue: 'Issue',
  recordExit: 'Record exit',
  next: 'Next attendee',
  scanAgain: 'Scan again',
  offline: "You're offline. Exits need a connection.",
  deletedAccount: 'Deleted account',
  unconfirmed: 'No answer yet. Try again to see the outcome. Nothing is ever issued twice.',
  outcomes: {
    issued: { title: 'Gifts issued', message: "The codes are in the attendee's app." },
    recorded: { title: 'Exit recorded', message: 'The exit is on record, with no gifts to issue.' },
    pending: {
      title: 'Gifts pending',
      message: 'The exit is recorded and the attendee can leave. Retry now, or later from Gifts.',
    },
    failed: {
      title: 'Gifts cancelled',
      message: 'The organizer returned the points. The attendee can choose again.',
    },
  },
  alreadyUsed: 'Already used',
  refusals: {
    invalid_code: {
      title: 'Not a Meguri code',
      message: 'Ask the attendee to open their exit code from Points.',
    },
    code_expired: {
      title: 'Code expired',
      message: 'Ask for a new code, or find them in Attendees.',
    },
    selection_outdated: {
      title: 'Selection outdated',
      message: 'No points were used. Ask the attendee to choose their gifts again.',
    },
    not_checked_in: {
      title: 'Not checked in',
      message: 'This attendee has no check-in at this fair, so there is no exit to record.',
    },
  },
  pendingReasons: {
    no_response: 'No answer from the gift provider yet',
    timeout: 'The gift provider took too long',
    provider_error: 'The gift provider reported an error',
    out_of_stock: 'Out of stock: {{brand}}',
  },
  manual: {
    title: 'Exit without a phone',
    note: "Check the attendee's name first. The codes will wait in their app.",
    exitedAt: 'An exit was already recorded: {{time}}.',
    outdated: 'The points or the available gifts have changed. Nothing was issued. Choose again.',
    noBrands: 'No gift brand is available. Please contact the organizer.',
  },
  gifts: {
    title: 'Gifts',
    issuedCount: 'Gifts issued',
    exitCount: 'Exits recorded',
    pending: 'Pending at all fairs',
    pendingSince: 'Since {{time}}',
    retryAll: 'Retry these {{count}}',
    allIssued: "Issued. The codes are in the attendee's app.",
    notIssued_one: "{{count}} still couldn't be issued.",
    notIssued_other: "{{count}} still couldn't be issued.",
    deletedNote: 'Nobody can read these codes. Ask the organizer to cancel this gift.',
    emptyTitle: 'Nothing is pending',
    emptyMessage: 'Gifts that need a retry appear here.',
    totals: 'Issued by brand',
  },
};

export const ja: Translation<typeof en> = {
  title: '退場',
  subtitle: 'すべてのフェアに対応',
  hint: '退場コードにカメラを向けてください',
  previewFailed: '確認できません',
  issue: '発行する',
  recordExit: '退場を記録',
  next: '次の方へ',
  scanAgain: 'もう一度読み取る',
  offline: 'オフラインです。退場の手続きには通信が必要です。',
  deletedAccount: '退会済みのアカウント',
  unconfirmed:
    '応答がありません。もう一度押すと結果を確認できます。二重に発行されることはありません。',
  outcomes: {
    issued: { title: '発行完了', message: 'コードは来場者のアプリに届いています。' },
    recorded: {
      title: '退場完了',
      message: '退場は記録済みです。発行するギフトはありません。',
    },
    pending: {
      title: '発行待ち',
      message: 'お帰りいただけます。後から「ギフト」でも再試行できます。',
    },
    failed: {
      title: '発行中止',
      message: '主催者がポイントを返還しました。来場者はギフトを選び直せます。',
    },
  },
  alreadyUsed: '使用済み',
  refusals: {
    invalid_code: {
      title: '対象外のコード',
      message: '「ポイント」から退場コードを表示するようご案内ください。',
    },
    code_expired: {
      title: '期限切れ',
      message: '新しいコードを表示していただくか、「来場者」から検索してください。',
    },
    selection_outdated: {
      title: '選び直しが必要',
      message: 'ポイントは使われていません。ギフトをもう一度選ぶようご案内ください。',
    },
    not_checked_in: {
      title: '受付記録なし',
      message: 'このフェアの受付記録がないため、退場を記録できません。',
    },
  },
  pendingReasons: {
    no_response: '発行元からの応答がまだありません',
    timeout: '発行元の応答がタイムアウトしました',
    provider_error: '発行元でエラーが発生しました',
    out_of_stock: '在庫切れ：{{brand}}',
  },
  manual: {
    title: '代理で退場手続き',
    note: '先にお名前をご確認ください。コードはご本人のアプリに届きます。',
    exitedAt: 'すでに退場の記録があります（{{time}}）。',
    outdated: 'ポイントまたは選べるギフトが変わったため、発行していません。選び直してください。',
    noBrands: '選べるギフトがありません。主催者にご連絡ください。',
  },
  gifts: {
    title: 'ギフト',
    issuedCount: '発行済みギフト',
    exitCount: '退場の記録',
    pending: '発行待ち（全フェア）',
    pendingSince: '{{time}}から',
    retryAll: '{{count}}件をまとめて再試行',
    allIssued: '発行しました。コードは来場者のアプリに届いています。',
    notIssued_one: '{{count}}件は発行できませんでした。',
    notIssued_other: '{{count}}件は発行できませんでした。',
    deletedNote: 'コードを受け取る方がいません。主催者に発行の中止を依頼してください。',
    emptyTitle: '発行待ちはありません',
    emptyMessage: '発行できなかったギフトは、ここから再試行できます。',
    totals: 'ブランド別の発行数',
  },
};
