import { HttpStatus, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { AppConfig } from '../config/app-config.js';
import { ApiError } from '../http/api-error.js';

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
      await this.transporter.sendMail(message);
    } catch (cause) {
      throw new ApiError(
        HttpStatus.SERVICE_UNAVAILABLE,
        'mail_unavailable',
        'the SMTP server did not accept the message',
        cause,
      );
    }
  }
}
