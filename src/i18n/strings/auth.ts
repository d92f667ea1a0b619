import type { Translation } from '../translation';

export const en = {
  headline: 'Meet the employers rooted in your region',
  introduction:
    'Reserve a fair, check in with your phone and keep talking afterwards. Always free.',
  email: 'E-mail address',
  emailPlaceholder: 'you@example.com',
  emailRequired: 'Enter your e-mail address.',
  emailInvalid: "That doesn't look like an e-mail address.",
  sendCode: 'Send me a sign-in code',
  privacyNote: 'Companies see your profile only when you scan their booth and agree.',
  code: {
    title: 'Check your e-mail',
    message: 'We sent a 6-digit code to {{email}}. It is valid for 10 minutes.',
    label: 'Sign-in code',
    malformed: 'Enter the 6 digits from the e-mail.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way',
    hint: 'No e-mail? Look in your junk folder, or go back and check the address.',
  },
};

export const ja: Translation<typeof en> = {
  headline: '地元の企業と、\n出会おう。',
  introduction: 'フェアの予約も受付も、その後のやりとりも、このアプリで。すべて無料です。',
  email: 'メールアドレス',
  emailPlaceholder: 'you@example.com',
  emailRequired: 'メールアドレスを入力してください。',
  emailInvalid: 'メールアドレスの形式が正しくありません。',
  sendCode: '認証コードを送る',
  privacyNote: 'プロフィールは、ブースコードを読み取って同意した企業にだけ届きます。',
  code: {
    title: 'メールを送りました',
    message: '{{email}} に届いた6桁のコードを、10分以内に入力してください。',
    label: '認証コード',
    malformed: 'メールに記載の6桁の数字を入力してください。',
    submit: 'ログイン',
    resend: 'コードを再送する',
    resendIn: '再送まであと{{seconds}}秒',
    resent: '新しいコードを送りました',
    hint: '届かない場合は、迷惑メールフォルダとアドレスをご確認ください。',
  },
};
