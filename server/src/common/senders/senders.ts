// A failed send rejects with a SendError.

export abstract class SmsSender {
  /** `messageId` is the same for every attempt at one message, and identifies it in a receipt. */
  abstract send(recipientPhone: string, text: string, messageId: string): Promise<void>;
}

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** Each property is a placeholder of the push templates. */
export interface PushMessage {
  id: string;
  token: string;
  platform: PushPlatform;
  title: string;
  body: string;
  refId: string;
  /** The recipient's count of unread notifications. */
  badge: number;
}

export abstract class PushSender {
  abstract send(message: PushMessage): Promise<void>;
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
