export abstract class SmsSender {
  abstract send(recipientPhone: string, text: string): Promise<void>;
}

export abstract class PushSender {
  abstract send(token: string, title: string, body: string, refId: string): Promise<void>;
}

export abstract class MailSender {
  abstract send(recipientEmail: string, subject: string, text: string): Promise<void>;
}
