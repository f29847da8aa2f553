import { assertAccepted, type Gateway, sendRequest } from './http-gateway.js';
import { InvalidPushTokenError } from './send-error.js';
import type { PushMessage, PushPlatform, PushSender, SmsSender } from './senders.js';
import { renderTemplate, type Template } from './template-rules.js';

const HTTP_STATUS_GONE = 410;

interface SmsGateway extends Gateway {
  template: Template;
  /** The response status for a `messageId` that the gateway accepted in an earlier attempt. */
  duplicateStatus?: number;
}

interface PushGateway extends Gateway {
  templates: Record<PushPlatform, Template>;
  /** Matches the body of a response that rejects the token permanently. */
  invalidTokenPattern?: RegExp;
}

export class HttpSmsSender implements SmsSender {
  constructor(private readonly gateway: SmsGateway) {}

  async send(recipientPhone: string, text: string, messageId: string): Promise<void> {
    const payload = renderTemplate(this.gateway.template, { recipientPhone, text, id: messageId });
    const response = await sendRequest(this.gateway, payload);
    if (response.status !== this.gateway.duplicateStatus) {
      assertAccepted(this.gateway, response);
    }
  }
}

export class HttpPushSender implements PushSender {
  constructor(private readonly gateway: PushGateway) {}

  async send(message: PushMessage): Promise<void> {
    const payload = renderTemplate(this.gateway.templates[message.platform], { ...message });
    const response = await sendRequest(this.gateway, payload);
    const { status, text } = response;
    if (status === HTTP_STATUS_GONE || this.gateway.invalidTokenPattern?.test(text)) {
      throw new InvalidPushTokenError(
        `Gateway rejected the push token with status ${status}`,
        text,
      );
    }
    assertAccepted(this.gateway, response);
  }
}
