import { HttpStatus, Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiException } from '../http/apiException.ts';

const SMTP_TIMEOUT_MS = 5000;

export type Mail = { to: string; subject: string; text: string };

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transporter: Transporter;

  constructor(@Inject(CONFIG) config: Config) {
    this.transporter = createTransport(
      {
        url: config.SMTP_URL,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    try {
      await this.transporter.sendMail(mail);
    } catch (error) {
      // An SMTP error message can quote the recipient, so only its code is logged.
      const errorCode =
        error instanceof Error && 'code' in error
          ? String(error.code)
          : 'unknown';
      this.logger.error(`SMTP delivery failed with code ${errorCode}`);
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'mail_unavailable',
        'the SMTP server did not accept the message',
      );
    }
  }
}
