import type { Mailer, MailMessage } from '../src/mail/mailer.js';

export class ConsoleMailer implements Mailer {
  sendMail({ to, subject }: MailMessage): Promise<void> {
    console.log(`Mail to ${to}: ${subject}`);
    return Promise.resolve();
  }
}
