import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { SmtpMailSender } from '../../src/common/senders/smtp-mail-sender.js';

export async function startSmtpServer(options = {}) {
  const messages = [];
  async function recordMessage(stream, { envelope }, callback) {
    const [header, ...paragraphs] = (await text(stream)).split('\r\n\r\n');
    messages.push({
      sender: envelope.mailFrom.address,
      recipients: envelope.rcptTo.map(({ address }) => address),
      header,
      body: paragraphs.join('\n\n').trim(),
    });
    callback();
  }
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => void recordMessage(stream, session, callback),
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  const url = `smtp://127.0.0.1:${listener.address().port}`;
  return { mailSender: new SmtpMailSender(url, 'Baylight <mail@example.com>'), messages, url };
}
