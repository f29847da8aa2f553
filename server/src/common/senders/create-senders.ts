import { HttpPushSender, HttpSmsSender } from './http-senders.js';
import type { SenderEnvironment } from './sender-environment.js';
import type { MailSender, PushSender, SmsSender } from './senders.js';
import { SmtpMailSender } from './smtp-mail-sender.js';

const DEFAULT_SMS_TEMPLATE = { recipientPhone: '{recipientPhone}', text: '{text}' };
const DEFAULT_PUSH_TEMPLATE = {
  token: '{token}',
  title: '{title}',
  body: '{body}',
  refId: '{refId}',
};

interface Senders {
  smsSender: SmsSender;
  pushSender: PushSender;
  mailSender: MailSender;
}

export function createSenders(environment: SenderEnvironment): Senders {
  return {
    smsSender: new HttpSmsSender({
      url: environment.SMS_GATEWAY_URL,
      bearerToken: environment.SMS_GATEWAY_TOKEN,
      format: environment.SMS_GATEWAY_FORMAT,
      template: environment.SMS_GATEWAY_TEMPLATE ?? DEFAULT_SMS_TEMPLATE,
      headers: environment.SMS_GATEWAY_HEADERS,
      successPattern: environment.SMS_GATEWAY_SUCCESS_PATTERN,
      duplicateStatus: environment.SMS_GATEWAY_DUPLICATE_STATUS,
    }),
    pushSender: new HttpPushSender({
      url: environment.PUSH_GATEWAY_URL,
      bearerToken: environment.PUSH_GATEWAY_TOKEN,
      format: environment.PUSH_GATEWAY_FORMAT,
      templates: {
        ios: environment.PUSH_GATEWAY_IOS_TEMPLATE ?? DEFAULT_PUSH_TEMPLATE,
        android: environment.PUSH_GATEWAY_ANDROID_TEMPLATE ?? DEFAULT_PUSH_TEMPLATE,
      },
      headers: environment.PUSH_GATEWAY_HEADERS,
      successPattern: environment.PUSH_GATEWAY_SUCCESS_PATTERN,
      invalidTokenPattern: environment.PUSH_GATEWAY_INVALID_TOKEN_PATTERN,
    }),
    mailSender: new SmtpMailSender(environment.SMTP_URL, environment.MAIL_FROM),
  };
}
