import type { Translation } from '../translation';

export const en = {
  roles: { staff: 'Venue staff', recruiter: 'Recruiter' },
  editProfile: 'Edit profile',
  settings: 'Settings',
  version: 'Meguri {{version}}',
  theme: { title: 'Theme', light: 'Light', dark: 'Dark', system: 'System' },
  language: { title: 'Language', system: 'Same as the phone', ja: '日本語', en: 'English' },
  organizer: {
    title: 'Help and legal',
    contact: 'Contact the organizer',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    linkFailed: 'No app on this phone can open that link.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out of this phone?',
    message: 'What is saved on this phone will be cleared. Your account stays as it is.',
    confirm: 'Yes, sign out',
    unsentTitle_one: '{{count}} message has not been sent',
    unsentTitle_other: '{{count}} messages have not been sent',
    unsentMessage:
      'Signing out discards unsent messages. To send them, stay signed in and check Messages once you are online.',
    unsentConfirm: 'Discard and sign out',
  },
  deletion: {
    title: 'Delete account',
    subtitle: "This can't be undone",
    offline: 'You need a connection to delete your account.',
    gifts: {
      title: 'Save your gift codes first',
      detail: "You won't see your codes again, and pending gifts can no longer reach you.",
      pointBalance: 'Points',
      giftCodeCount: 'Gift codes',
      pendingGiftCount: 'Pending gifts',
      open: 'See my points and gifts',
    },
    removed: 'What is deleted',
    kept: 'What stays, without your name',
    items: {
      profile: {
        title: 'Your profile',
        detail: "Also the copies sent to companies, recruiters' notes and your saved companies.",
      },
      signIn: {
        title: 'Your e-mail address and passkeys',
        detail: 'You are signed out on every phone.',
      },
      reservations: {
        title: 'Upcoming reservations',
        detail: 'They are cancelled, and all your questions to staff are erased.',
      },
      points: { title: 'Your points', detail: 'Points not yet exchanged become void.' },
      messages: {
        title: 'Messages you sent',
        detail: 'Companies keep the text as you wrote it, with no sender.',
      },
      ledger: {
        title: 'Point and gift records',
        detail: 'The organizer keeps the amounts for its accounts.',
      },
    },
    start: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage:
      "The account of {{email}} will be deleted now, with its points and gift codes. It can't be restored.",
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Your account has been deleted',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Sorry, the app ran into a problem. Your reservations, points and messages are not affected.',
    restart: 'Restart the app',
    reload: 'Load everything again',
    reloadNote:
      "If restarting doesn't help, load everything again. That needs a connection, and you stay signed in.",
  },
};

export const ja: Translation<typeof en> = {
  roles: { staff: '会場スタッフ', recruiter: '採用担当' },
  editProfile: 'プロフィールを編集',
  settings: '設定',
  version: 'Meguri {{version}}',
  theme: { title: 'テーマ', light: 'ライト', dark: 'ダーク', system: '自動' },
  language: { title: '言語', system: '端末の設定に合わせる', ja: '日本語', en: 'English' },
  organizer: {
    title: 'ヘルプと規約',
    contact: '主催者に問い合わせる',
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
    linkFailed: 'このリンクを開けるアプリがありません。',
  },
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトしますか？',
    message: 'この端末に保存された情報は消去されます。アカウントはそのまま残ります。',
    confirm: 'ログアウトする',
    unsentTitle_one: '未送信のメッセージが{{count}}件あります',
    unsentTitle_other: '未送信のメッセージが{{count}}件あります',
    unsentMessage:
      'ログアウトすると、未送信のメッセージは破棄されます。送信するには、ログインしたまま接続後にメッセージをご確認ください。',
    unsentConfirm: '破棄してログアウト',
  },
  deletion: {
    title: 'アカウント削除',
    subtitle: 'この操作は取り消せません',
    offline: 'アカウントの削除には通信が必要です。',
    gifts: {
      title: 'コードを控えてください',
      detail: '削除するとギフトコードは表示できず、発行待ちのギフトも受け取れなくなります。',
      pointBalance: 'ポイント',
      giftCodeCount: 'コード',
      pendingGiftCount: '発行待ち',
      open: 'ポイントとギフトを確認',
    },
    removed: '削除されるもの',
    kept: '氏名なしで残るもの',
    items: {
      profile: {
        title: 'プロフィール',
        detail: '企業に送った内容、採用担当者のメモ、保存した企業を含みます。',
      },
      signIn: {
        title: 'メールアドレスとパスキー',
        detail: '全端末でログアウトされます。',
      },
      reservations: {
        title: '今後の予約',
        detail: '予約はキャンセルされ、スタッフへの質問もすべて消去されます。',
      },
      points: { title: 'ポイント', detail: '未交換のポイントは無効になります。' },
      messages: {
        title: '送信したメッセージ',
        detail: '本文はそのまま、送信者の情報なしで企業側に残ります。',
      },
      ledger: {
        title: 'ポイントとギフトの記録',
        detail: '会計のため、主催者が数量の記録を保管します。',
      },
    },
    start: 'アカウントを削除する',
    confirmTitle: '本当に削除しますか？',
    confirmMessage:
      '{{email}} のアカウントを、ポイントやギフトコードとともに削除します。元に戻すことはできません。',
    confirm: '完全に削除する',
    cancel: '削除しない',
    done: 'アカウントを削除しました',
  },
  crash: {
    title: '問題が発生しました',
    message: 'ご不便をおかけして申し訳ありません。予約・ポイント・メッセージに影響はありません。',
    restart: 'アプリを再起動',
    reload: 'データを読み込み直す',
    reloadNote:
      '再起動しても直らない場合は、データを読み込み直してください。通信が必要ですが、ログイン状態は保たれます。',
  },
};
