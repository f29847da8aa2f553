import { createTransport, type Transporter } from 'nodemailer';
import type { MailSender } from './senders.js';

const DEFAULT_TIMEOUT_MS = 15_000;

export class SmtpMailSender implements MailSender {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, senderAddress: string, timeoutMs = DEFAULT_TIMEOUT_MS) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      },
      { from: senderAddress },
    );
  }

  async send(recipientEmail: string, subject: string, text: string): Promise<void> {
    await this.transporter.sendMail({ to: recipientEmail, subject, text });
  }
}
