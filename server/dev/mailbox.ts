import type { Mail, Mailer } from '../src/mail/mailer.ts';

/** Holds mail in memory. Tests use it as the mailer, and the SMTP catcher delivers into it. */
export class Mailbox implements Mailer {
  private readonly mails: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.mails.unshift(mail);
  }

  /** Returns the mail to `email`, or all mail, newest first. */
  listMails(email?: string): Mail[] {
    return this.mails.filter((mail) => !email || mail.to === email.trim().toLowerCase());
  }
}
