import { createTransport, type Transporter } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { MailOptions, MailSender } from './senders.js';

const DEFAULT_TIMEOUT_MS = 15_000;

export class SmtpMailSender implements MailSender {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly senderAddress: string,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    });
  }

  async send(
    recipientEmail: string,
    subject: string,
    text: string,
    { senderName, replyTo, attachment }: MailOptions = {},
  ): Promise<void> {
    const [sender] = addressparser(this.senderAddress, { flatten: true });
    await this.transporter.sendMail({
      from: sender && { address: sender.address, name: senderName ?? sender.name },
      to: recipientEmail,
      replyTo,
      subject,
      text,
      attachments: attachment && [{ filename: attachment.fileName, content: attachment.content }],
    });
  }
}
