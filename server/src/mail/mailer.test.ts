import { expect, onTestFinished, test } from 'vitest';
import { createDevConfig } from '../../dev/config.ts';
import { Mailbox } from '../../dev/mailbox.ts';
import { startSmtpCatcher } from '../../dev/smtpCatcher.ts';
import { createSmtpMailer } from './mailer.ts';

const MAIL = { to: 'mizuno@example.test', subject: 'ログインコード', text: '髙橋様 012345\n' };

async function startMailer() {
  const mailbox = new Mailbox();
  const catcher = await startSmtpCatcher(mailbox);
  return { mailbox, catcher, mailer: createSmtpMailer(createDevConfig({ SMTP_URL: catcher.url })) };
}

test('delivers Japanese text unchanged', async () => {
  const { mailbox, catcher, mailer } = await startMailer();
  onTestFinished(catcher.close);

  await mailer.send(MAIL);

  expect(mailbox.listMails()).toEqual([MAIL]);
});

test('rejects when the SMTP server is down', async () => {
  const { catcher, mailer } = await startMailer();
  await catcher.close();

  await expect(mailer.send(MAIL)).rejects.toThrow('ECONNREFUSED');
});
