import { EventEmitter } from 'node:events';
import type { AppDependencies } from '../src/common/common.module.js';
import type { MailOptions, PushPlatform } from '../src/common/senders/senders.js';

export interface OutboxMessage extends MailOptions {
  channel: 'sms' | 'push' | 'email';
  recipient: string;
  title?: string;
  text: string;
  messageId?: string;
  refId?: string;
  platform?: PushPlatform;
  badge?: number;
}

/** Records SMS, push and email messages in memory in place of sending them. */
export class Outbox extends EventEmitter<{ message: [OutboxMessage] }> {
  readonly messages: OutboxMessage[] = [];

  readonly fakeSenders: Pick<AppDependencies, 'smsSender' | 'pushSender' | 'mailSender'> = {
    smsSender: {
      send: (recipient, text, messageId) =>
        this.recordMessage({ channel: 'sms', recipient, text, messageId }),
    },
    pushSender: {
      send: ({ id, token, body, ...fields }) =>
        this.recordMessage({
          channel: 'push',
          recipient: token,
          text: body,
          messageId: id,
          ...fields,
        }),
    },
    mailSender: {
      send: (recipient, title, text, options) =>
        this.recordMessage({ channel: 'email', recipient, title, text, ...options }),
    },
  };

  private async recordMessage(message: OutboxMessage): Promise<void> {
    this.messages.push(message);
    this.emit('message', message);
  }
}
