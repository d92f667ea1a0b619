import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mailbox } from './mailbox.ts';

/** Starts an SMTP server on a free loopback port that delivers every mail into `mailbox`. */
export async function startSmtpCatcher(mailbox: Mailbox) {
  const server = new SMTPServer({
    authOptional: true,
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) =>
          Promise.all(
            envelope.rcptTo.map(({ address }) => mailbox.send({ to: address, subject, text })),
          ),
        )
        .then(() => callback(), callback);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
