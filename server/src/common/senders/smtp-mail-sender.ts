import { createTransport, type Transporter } from 'nodemailer';
import type { MailSender } from './senders.js';

export class SmtpMailSender implements MailSender {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, senderAddress: string) {
    this.transporter = createTransport(smtpUrl, { from: senderAddress });
  }

  async send(recipientEmail: string, subject: string, text: string): Promise<void> {
    await this.transporter.sendMail({ to: recipientEmail, subject, text });
  }
}
