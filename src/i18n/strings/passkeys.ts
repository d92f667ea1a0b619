import type { Translation } from '../translation';

export const en = {
  title: 'Passkeys',
  summary: 'Sign in without a code',
  or: 'or',
  signIn: 'Use a passkey',
  add: 'Add a passkey',
  added: 'Passkey added',
  defaultName: 'Passkey',
  createdAt: 'Added: {{time}}',
  lastUsedAt: 'Last used: {{time}}',
  neverUsed: 'Not used yet',
  privacyNote:
    'Your face and fingerprint stay on your phone. You can always sign in with a code instead.',
  unsupportedNote: "This phone doesn't support passkeys. Sign in with an e-mailed code instead.",
  empty: {
    title: 'No passkeys yet',
    message: 'A passkey signs you in with your face, fingerprint or screen lock.',
  },
  offer: {
    title: 'Sign in faster next time',
    message:
      'With a passkey, your face, fingerprint or screen lock signs you in. No more waiting for an e-mail.',
  },
  removal: {
    label: 'Remove {{name}}',
    title: 'Remove this passkey?',
    message:
      "It will no longer sign you in. To stop your phone suggesting it, delete it in your phone's password manager too.",
    confirm: 'Remove passkey',
    done: 'Passkey removed',
  },
  failures: {
    no_credential: 'This phone has no passkey for Meguri yet. Sign in with an e-mailed code.',
    already_registered: 'This phone already has a passkey for your account.',
    failed: "Your phone couldn't use a passkey. Check that it has a screen lock and try again.",
  },
};

export const ja: Translation<typeof en> = {
  title: 'パスキー',
  summary: '認証コードなしでログイン',
  or: 'または',
  signIn: 'パスキーでログイン',
  add: 'パスキーを追加',
  added: 'パスキーを追加しました',
  defaultName: 'パスキー',
  createdAt: '追加：{{time}}',
  lastUsedAt: '最終使用：{{time}}',
  neverUsed: 'まだ使われていません',
  privacyNote: '顔や指紋の情報は端末の外に出ません。認証コードも引き続き使えます。',
  unsupportedNote: 'この端末はパスキーに対応していません。認証コードでログインしてください。',
  empty: {
    title: 'パスキーは未登録です',
    message: 'パスキーがあれば、顔認証・指紋認証・画面ロックでログインできます。',
  },
  offer: {
    title: '次回からもっと手軽に',
    message:
      'パスキーを追加すると、メールを待たずに顔認証・指紋認証・画面ロックでログインできます。',
  },
  removal: {
    label: '{{name}}を削除',
    title: 'パスキーを削除しますか？',
    message:
      'このパスキーではログインできなくなります。候補に表示させないためには、端末のパスワード管理からも削除してください。',
    confirm: '削除する',
    done: 'パスキーを削除しました',
  },
  failures: {
    no_credential: 'この端末にはMeguriのパスキーがありません。認証コードでログインしてください。',
    already_registered: 'この端末には、すでにパスキーが登録されています。',
    failed: 'パスキーを利用できませんでした。画面ロックの設定を確認して、もう一度お試しください。',
  },
};
