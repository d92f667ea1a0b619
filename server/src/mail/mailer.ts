import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }) {
      const from = { name: 'Meguri', address: config.MAIL_FROM };
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
