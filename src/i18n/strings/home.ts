import type { Translation } from '../translation';

export const en = {
  welcome: 'Welcome to Meguri',
  countdown_one: 'Your fair is tomorrow',
  countdown_other: 'Your fair is in {{count}} days',
  stages: {
    reserve: 'Reserve your next fair',
    checkIn: 'Your fair is today',
    scanBooths: "You're in. Enjoy the fair",
    collectGifts: 'Collect your gifts as you leave',
    finished: 'Thank you for coming',
    unavailable: 'Find your next fair',
    cancelled: 'Find your next fair',
  },
  nextFairs: 'Next fairs',
  nearest: 'Soonest',
  planVisit: 'Choose booths to visit',
  openFairHint: "Opens the fair's details",
  emptyTitle: 'No fairs are scheduled yet.',
  emptyMessage: 'New fairs appear here as soon as they are announced.',
  points: {
    balance: '{{points}} points',
    checkIn: 'Check in to earn {{points}}',
    missing: '{{points}} more for a gift',
    gifts_one: '{{count}} gift to collect',
    gifts_other: '{{count}} gifts to collect',
    history: 'See history and gifts',
  },
  saved: {
    title: '{{savedCount}} saved',
    total_one: 'of {{count}} exhibitor',
    total_other: 'of {{count}} exhibitors',
  },
};

export const ja: Translation<typeof en> = {
  welcome: 'Meguriへようこそ',
  countdown_one: 'フェアは明日です',
  countdown_other: 'フェアまであと{{count}}日',
  stages: {
    reserve: 'フェアを予約しましょう',
    checkIn: '本日はフェア当日です',
    scanBooths: 'ブースをめぐりましょう',
    collectGifts: 'ギフトと交換できます',
    finished: 'お疲れさまでした',
    unavailable: '次のフェアを探しましょう',
    cancelled: '次のフェアを探しましょう',
  },
  nextFairs: '今後のフェア',
  nearest: '直近',
  planVisit: '訪問するブースを選ぶ',
  openFairHint: 'フェアの詳細を開きます',
  emptyTitle: '開催予定のフェアはありません',
  emptyMessage: '開催が決まり次第、こちらに表示されます。',
  points: {
    balance: '{{points}} pt',
    checkIn: '受付で{{points}}pt獲得',
    missing: 'あと{{points}}ptでギフト',
    gifts_one: 'ギフト{{count}}個と交換可',
    gifts_other: 'ギフト{{count}}個と交換可',
    history: '履歴とギフト',
  },
  saved: {
    title: '{{savedCount}}社を保存',
    total_one: '出展{{count}}社のうち',
    total_other: '出展{{count}}社のうち',
  },
};
