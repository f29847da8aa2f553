// A sender's error message names the cause, and contains no recipient, text, URL or credentials.

export abstract class SmsSender {
  /** `messageId` is the same for every attempt at one message, and identifies it in a receipt. */
  abstract send(recipientPhone: string, text: string, messageId: string): Promise<void>;
}

export abstract class PushSender {
  abstract send(token: string, title: string, body: string, refId: string): Promise<void>;
}

export interface MailAttachment {
  fileName: string;
  content: Buffer;
}

export interface MailOptions {
  /** Replaces the display name of the server's sender address. */
  senderName?: string;
  replyTo?: string;
  attachment?: MailAttachment;
}

export abstract class MailSender {
  abstract send(
    recipientEmail: string,
    subject: string,
    text: string,
    options?: MailOptions,
  ): Promise<void>;
}
