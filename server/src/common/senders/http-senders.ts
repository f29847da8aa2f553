import type { PushSender, SmsSender } from './senders.js';

const DEFAULT_TIMEOUT_MS = 10_000;

interface Gateway {
  url: string;
  bearerToken?: string;
  timeoutMs?: number;
}

async function postJson(gateway: Gateway, payload: Record<string, string>): Promise<void> {
  const response = await fetch(gateway.url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(gateway.bearerToken && { Authorization: `Bearer ${gateway.bearerToken}` }),
    },
    body: JSON.stringify(payload),
    redirect: 'error',
    signal: AbortSignal.timeout(gateway.timeoutMs ?? DEFAULT_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`Gateway responded with status ${response.status}`);
  }
}

export class HttpSmsSender implements SmsSender {
  constructor(private readonly gateway: Gateway) {}

  send(recipientPhone: string, text: string): Promise<void> {
    return postJson(this.gateway, { recipientPhone, text });
  }
}

export class HttpPushSender implements PushSender {
  constructor(private readonly gateway: Gateway) {}

  send(token: string, title: string, body: string, refId: string): Promise<void> {
    return postJson(this.gateway, { token, title, body, refId });
  }
}
