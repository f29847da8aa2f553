import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { SmtpMailSender } from './smtp-mail-sender.js';

async function startSmtpServer(options = {}) {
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

it('delivers a message', async () => {
  const { mailSender, messages } = await startSmtpServer();

  await mailSender.send('sam@example.com', 'Join Northside Auto', 'Your code: K7QM-4XPD');

  expect(messages).toEqual([
    {
      sender: 'mail@example.com',
      recipients: ['sam@example.com'],
      header: expect.stringContaining('Subject: Join Northside Auto'),
      body: 'Your code: K7QM-4XPD',
    },
  ]);
});

it('keeps a name with line breaks inside the subject header', async () => {
  const { mailSender, messages } = await startSmtpServer();

  await mailSender.send('sam@example.com', 'Join Northside\r\nBcc: other@example.com', 'Hello');

  expect(messages).toMatchObject([
    {
      recipients: ['sam@example.com'],
      header: expect.stringContaining('Subject: Join Northside Bcc: other@example.com'),
    },
  ]);
});

it('keeps a line with a single dot inside the body', async () => {
  const { mailSender, messages } = await startSmtpServer();

  await mailSender.send('sam@example.com', 'Invite', 'Northside\r\n.\r\nAuto');

  expect(messages).toMatchObject([{ body: 'Northside\r\n.\r\nAuto' }]);
});

it('rejects when the server refuses the recipient', async () => {
  const { mailSender } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('Unknown mailbox')),
  });

  await expect(mailSender.send('sam@example.com', 'Invite', 'Hello')).rejects.toThrow(
    'Unknown mailbox',
  );
});

it.each(['onConnect', 'onRcptTo'])(
  'rejects after the timeout when %s never responds',
  async (handlerName) => {
    const { url } = await startSmtpServer({ [handlerName]: () => undefined, closeTimeout: 1 });
    const mailSender = new SmtpMailSender(url, 'mail@example.com', 500);

    await expect(mailSender.send('sam@example.com', 'Invite', 'Hello')).rejects.toMatchObject({
      code: 'ETIMEDOUT',
    });
  },
);
