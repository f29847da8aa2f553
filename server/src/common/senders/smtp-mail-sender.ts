import { createTransport, type Transporter } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { SendError } from './send-error.js';
import type { MailOptions, MailSender } from './senders.js';

const DEFAULT_TIMEOUT_MS = 15_000;

const smtpErrorSchema = z
  .object({
    message: z.string(),
    code: z.string(),
    originalCode: z.string(),
    command: z.string(),
    responseCode: z.number(),
  })
  .partial()
  .catch({});

/** Keeps only the codes in the message, because an SMTP response can quote the recipient. */
function createSendError(error: unknown): SendError {
  const { message, ...codes } = smtpErrorSchema.parse(error);
  const fields = Object.entries(codes).map(([name, value]) => `${name}=${value}`);
  return new SendError(`SMTP request failed: ${fields.join(', ')}`, message);
}

export class SmtpMailSender implements MailSender {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly senderAddress: string,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    const { username, password } = new URL(smtpUrl);
    this.transporter = createTransport({
      url: smtpUrl,
      ...((username || password) && { requireTLS: true }),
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
    try {
      await this.transporter.sendMail({
        from: sender && { address: sender.address, name: senderName ?? sender.name },
        to: recipientEmail,
        replyTo,
        subject,
        text,
        attachments: attachment && [{ filename: attachment.fileName, content: attachment.content }],
      });
    } catch (error) {
      throw createSendError(error);
    }
  }
}
