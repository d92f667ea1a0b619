import type { Translation } from '../translation';

export const en = {
  title: 'Check-in code',
  codeTitle: 'Show this at reception',
  codeSubtitle: 'A new code appears every minute',
  reservationNumber: 'Reservation no.',
  hours: 'Open {{hours}}',
  checkInPoints: '{{points}} points when you check in',
  interviewPoints: '{{points}} more for each company you meet',
  notYet: "You're reserved. This code can be used at reception on {{date}}.",
  offline: 'A connection is needed for a new code.',
  codeFallback: 'Reception can check you in with your reservation number, {{number}}.',
  checkedIn: {
    title: 'Checked in',
    message: 'You arrived at {{time}}. Enjoy the fair!',
    findBooth: 'Find a booth to visit',
  },
  viewFair: 'View the fair',
  unavailable: {
    notReserved: {
      title: 'No reservation yet',
      message: 'Your check-in code appears here once you have reserved this fair.',
    },
    reservationCancelled: {
      title: 'Your reservation is cancelled',
      message: 'Your check-in code appears here again if you reserve this fair.',
    },
    fairCancelled: {
      title: 'This fair is cancelled',
      message: "We're sorry. Your reservation was cancelled with it, so you need no code.",
    },
    fairEnded: {
      title: 'This fair has ended',
      message: 'Reception is closed. You can find the next fairs on Home.',
    },
  },
};

export const ja: Translation<typeof en> = {
  title: '受付コード',
  codeTitle: '受付で提示',
  codeSubtitle: '1分ごとに自動更新',
  reservationNumber: '予約番号',
  hours: '開催時間 {{hours}}',
  checkInPoints: '受付で{{points}}pt',
  interviewPoints: '1社と面談するごとに{{points}}pt',
  notYet: 'ご予約済みです。このコードは{{date}}に受付でご利用いただけます。',
  offline: 'コードの更新には通信が必要です。',
  codeFallback: '受付で予約番号 {{number}} をお伝えください。',
  checkedIn: {
    title: '受付完了',
    message: '{{time}}に受け付けました。\nごゆっくりご覧ください。',
    findBooth: 'ブースを探す',
  },
  viewFair: 'フェアの詳細を見る',
  unavailable: {
    notReserved: {
      title: 'まだ予約がありません',
      message: 'フェアを予約すると、ここに受付コードが表示されます。',
    },
    reservationCancelled: {
      title: '予約はキャンセル済みです',
      message: 'もう一度予約すると、ここに受付コードが表示されます。',
    },
    fairCancelled: {
      title: 'このフェアは中止になりました',
      message: '申し訳ございません。中止に伴い、ご予約も取り消されました。',
    },
    fairEnded: {
      title: 'このフェアは終了しました',
      message: '受付は終了しました。次回のフェアはホームでご確認いただけます。',
    },
  },
};
