import type { Translation } from '../translation';

export const en = {
  todaySubtitle: '{{format}} · {{candidateCount}} today',
  searchPlaceholder: 'Search name or skills',
  all: 'All',
  summary_one: '{{jobType}} · {{count}} year · {{prefecture}}',
  summary_other: '{{jobType}} · {{count}} years · {{prefecture}}',
  statuses: {
    new: 'New',
    shortlisted: 'Shortlisted',
    contacted: 'Contacted',
    declined: 'Declined',
  },
  empty: {
    title: 'No candidates yet',
    message: 'Visitors appear here as soon as they scan your booth code and send their profile.',
    showBoothCode: 'Show booth code',
  },
  noMatches: {
    title: 'No matching candidates',
    message: 'Try another name, skill or status.',
    clear: 'Show all candidates',
  },
  removed: {
    title: 'This profile is no longer available',
    message: 'The candidate has deleted their account.',
  },
  detail: {
    title: 'Candidate',
    status: 'Status',
    snapshot: 'Profile as sent at your booth',
  },
  note: {
    label: 'Team note',
    placeholder: 'Impressions, next steps…',
    hint: 'The candidate never sees the note or the status.',
    save: 'Save note',
    replace: "Replace colleague's note",
    saved: 'Note saved',
    changed: 'While you were typing, a colleague saved this note: {{note}}',
    removed: 'While you were typing, a colleague removed the note.',
  },
};

export const ja: Translation<typeof en> = {
  todaySubtitle: '{{format}} · 本日 {{candidateCount}}名',
  searchPlaceholder: '氏名・スキルで検索',
  all: 'すべて',
  summary_one: '{{jobType}} · {{count}}年 · {{prefecture}}',
  summary_other: '{{jobType}} · {{count}}年 · {{prefecture}}',
  statuses: {
    new: '新着',
    shortlisted: '有力候補',
    contacted: '連絡済み',
    declined: '見送り',
  },
  empty: {
    title: '候補者はまだいません',
    message: '来場者がブースコードを読み取ってプロフィールを送ると、ここに表示されます。',
    showBoothCode: 'ブースコードを表示',
  },
  noMatches: {
    title: '該当する候補者がいません',
    message: '氏名、スキル、ステータスを変えてお試しください。',
    clear: 'すべての候補者を表示',
  },
  removed: {
    title: 'このプロフィールは表示できません',
    message: '候補者がアカウントを削除しました。',
  },
  detail: {
    title: '候補者',
    status: 'ステータス',
    snapshot: 'ブースで受け取ったプロフィール',
  },
  note: {
    label: '社内メモ',
    placeholder: '印象や次のステップなど',
    hint: 'メモとステータスは候補者には表示されません。',
    save: 'メモを保存',
    replace: '上書きして保存',
    saved: 'メモを保存しました',
    changed: '入力中に、他の担当者が次のメモを保存しました：{{note}}',
    removed: '入力中に、他の担当者がメモを削除しました。',
  },
};
