import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { parseSenderEnvironment } from './common/config.js';
import { parsePhone } from './common/phone.js';
import { createSenders } from './common/senders/create-senders.js';
import { SendError } from './common/senders/send-error.js';

const USAGE =
  'Usage: npm run send:test -- [--sms <phone>] [--ios <token>] [--android <token>] [--email <address>]';
const CHANNELS = ['sms', 'ios', 'android', 'email'] as const;
const TITLE = 'Baylight test';
const TEXT = 'This is a test message from Baylight.';

type Channel = (typeof CHANNELS)[number];

/** Returns no recipient for an unknown option or a missing value. */
function parseRecipients(): Partial<Record<Channel, string>> {
  const option = { type: 'string' } as const;
  try {
    return parseArgs({ options: { sms: option, ios: option, android: option, email: option } })
      .values;
  } catch {
    return {};
  }
}

const recipients = parseRecipients();
if (Object.keys(recipients).length === 0) {
  console.error(USAGE);
  process.exit(2);
}
const { smsSender, pushSender, mailSender } = createSenders(parseSenderEnvironment(process.env));

function sendTestMessage(channel: Channel, recipient: string): Promise<void> {
  const id = randomUUID();
  if (channel === 'sms') {
    return smsSender.send(parsePhone(recipient, '--sms'), TEXT, id);
  }
  if (channel === 'email') {
    return mailSender.send(recipient, TITLE, TEXT);
  }
  return pushSender.send({
    id,
    token: recipient,
    platform: channel,
    title: TITLE,
    body: TEXT,
    refId: id,
    badge: 1,
  });
}

for (const channel of CHANNELS) {
  const recipient = recipients[channel];
  if (recipient === undefined) {
    continue;
  }
  try {
    await sendTestMessage(channel, recipient);
    console.log(`${channel}: accepted`);
  } catch (error) {
    const responseText = error instanceof SendError ? error.getResponseText() : '';
    console.error(`${channel}: ${String(error)}\n${responseText}`.trim());
    process.exitCode = 1;
  }
}
