import type { Translation } from '../translation';

export const en = {
  title: 'Attendees',
  searchPlaceholder: 'Name, kana, e-mail or number',
  counts: { reserved: 'Reserved', checkedIn: 'Checked in', exited: 'Exited' },
  filters: {
    all: 'All',
    not_arrived: 'Not arrived',
    checked_in: 'Checked in',
    with_question: 'Question',
  },
  statuses: {
    reserved: 'Not arrived',
    cancelled: 'Cancelled',
    checked_in: 'Checked in {{time}}',
    exited: 'Exited {{time}}',
  },
  noReservations: {
    title: 'No reservations yet',
    message: 'People appear here as soon as they reserve this fair.',
  },
  noMatches: {
    title: 'No one matches',
    message: 'Try the name in kana or the reservation number, or check the selected fair.',
    action: 'Show everyone',
  },
  question: 'Question to staff',
  history: 'History',
  actions: {
    scan: 'Scanned by {{staffName}}',
    manual: 'Checked in manually by {{staffName}}',
    undo: 'Undone by {{staffName}}',
  },
  checkIn: 'Check in manually',
  checkInDone: '{{name}} is checked in',
  recordExit: 'Record exit',
  undo: {
    action: 'Undo check-in',
    deadline: 'You can undo this check-in until {{time}}.',
    title: 'Undo this check-in?',
    message: '{{name}} goes back to "Not arrived", and the {{points}} points are taken back.',
    confirm: 'Undo and take points back',
    done: 'Check-in undone',
  },
};

export const ja: Translation<typeof en> = {
  title: '来場者',
  searchPlaceholder: '氏名・カナ・メール・予約番号',
  counts: { reserved: '予約', checkedIn: '受付済み', exited: '退場済み' },
  filters: {
    all: 'すべて',
    not_arrived: '未来場',
    checked_in: '受付済み',
    with_question: '質問あり',
  },
  statuses: {
    reserved: '未来場',
    cancelled: 'キャンセル済み',
    checked_in: '{{time}} 受付',
    exited: '{{time}} 退場',
  },
  noReservations: {
    title: 'まだ予約がありません',
    message: 'このフェアに予約が入ると、ここに表示されます。',
  },
  noMatches: {
    title: '該当する方がいません',
    message: 'カナや予約番号で検索するか、選択中のフェアをご確認ください。',
    action: '全員を表示',
  },
  question: 'スタッフへの質問',
  history: '履歴',
  actions: {
    scan: 'コードで受付（{{staffName}}）',
    manual: '手動で受付（{{staffName}}）',
    undo: '受付を取消（{{staffName}}）',
  },
  checkIn: '手動で受付する',
  checkInDone: '{{name}}さんの受付が完了しました',
  recordExit: '退場を記録する',
  undo: {
    action: '受付を取り消す',
    deadline: '{{time}}まで受付を取り消せます。',
    title: '受付を取り消しますか？',
    message: '{{name}}さんは「未来場」に戻り、付与した{{points}}ptも取り消されます。',
    confirm: '受付とポイントを取り消す',
    done: '受付を取り消しました',
  },
};
