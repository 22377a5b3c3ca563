import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import pTimeout from 'p-timeout';
import { SECOND_MS } from '../clock/durations.js';
import { AppConfig } from '../config/app-config.js';
import { UnavailableError } from '../http/api-error.js';

/** A user waits for the result, and nodemailer's own timeouts are minutes long. */
const SEND_TIMEOUT_MS = 20 * SECOND_MS;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  abstract sendMail(message: MailMessage): Promise<void>;
}

@Injectable()
export class SmtpMailer extends Mailer {
  private readonly transporter: Transporter;

  constructor(config: AppConfig) {
    super();
    this.transporter = createTransport(config.smtpUrl, { from: config.mailFrom });
  }

  async sendMail(message: MailMessage): Promise<void> {
    try {
      await pTimeout(this.transporter.sendMail(message), { milliseconds: SEND_TIMEOUT_MS });
    } catch (cause) {
      throw new UnavailableError('mail', cause);
    }
  }
}
