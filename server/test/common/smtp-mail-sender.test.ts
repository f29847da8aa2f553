import { expect, it, vi } from 'vitest';
import { SmtpMailSender } from '../../src/common/senders/smtp-mail-sender.js';
import { startSmtpServer } from '../support/smtp-server.js';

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

it('keeps an address and a line break in senderName inside the display name', async () => {
  const { mailSender, messages } = await startSmtpServer();
  const senderName = 'Al" <a@example.com>\r\nBcc: other@example.com';

  await mailSender.send('sam@example.com', 'Invoice', 'Hello', { senderName });

  expect(messages).toMatchObject([
    {
      sender: 'mail@example.com',
      recipients: ['sam@example.com'],
      header: expect.not.stringMatching(/^Bcc:/m),
    },
  ]);
});

it('keeps a line with a single dot inside the body', async () => {
  const { mailSender, messages } = await startSmtpServer();

  await mailSender.send('sam@example.com', 'Invite', 'Northside\r\n.\r\nAuto');

  expect(messages).toMatchObject([{ body: 'Northside\r\n.\r\nAuto' }]);
});

it('reports only the SMTP codes when the server refuses the recipient', async () => {
  const { mailSender } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('No sam@example.com')),
  });

  await expect(mailSender.send('sam@example.com', 'Invite', 'Hello')).rejects.toThrow(
    /^SMTP request failed: code=EENVELOPE, command=RCPT TO, responseCode=550$/,
  );
});

it.each(['onConnect', 'onRcptTo'])(
  'rejects after the timeout when %s never responds',
  async (handlerName) => {
    const { url } = await startSmtpServer({ [handlerName]: () => undefined, closeTimeout: 1 });
    const mailSender = new SmtpMailSender(url, 'mail@example.com', 500);

    await expect(mailSender.send('sam@example.com', 'Invite', 'Hello')).rejects.toThrow(
      'ETIMEDOUT',
    );
  },
);

it.each(['', '?ignoreTLS=true', '?requireTLS=false'])(
  'sends no credentials without TLS, with URL query %j',
  async (query) => {
    const onAuth = vi.fn((_credentials, _session, callback) => callback(null, { user: 'user' }));
    const { url } = await startSmtpServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth,
    });
    const mailSender = new SmtpMailSender(
      url.replace('//', '//user:secret@') + query,
      'mail@example.com',
    );

    await expect(mailSender.send('sam@example.com', 'Invite', 'Hello')).rejects.toThrow('ETLS');

    expect(onAuth).not.toHaveBeenCalled();
  },
);

it('authenticates after STARTTLS', async () => {
  const { url, messages } = await startSmtpServer({
    disabledCommands: [],
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
  });
  // The test server's certificate is self-signed.
  const smtpUrl = `${url.replace('//', '//user:secret@')}?tls.rejectUnauthorized=false`;
  const mailSender = new SmtpMailSender(smtpUrl, 'mail@example.com');

  await mailSender.send('sam@example.com', 'Invite', 'Hello');

  expect(messages).toHaveLength(1);
});
