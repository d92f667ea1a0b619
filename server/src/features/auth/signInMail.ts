import type { Language } from '../../enums.ts';
import type { Mail } from '../../mail/mailer.ts';

export function buildSignInMail(to: string, code: string, language: Language): Mail {
  if (language === 'en') {
    return {
      to,
      subject: 'Your Meguri sign-in code',
      text: `Your sign-in code is ${code}\n\nIt is valid for 10 minutes. If you did not ask for it, you can ignore this message.`,
    };
  }
  return {
    to,
    subject: 'Meguri 認証コードのお知らせ',
    text: `認証コードは ${code} です。\n\n有効期限は10分です。お心当たりがない場合は、このメールを破棄してください。`,
  };
}
