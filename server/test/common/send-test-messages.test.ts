import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { startHttpGateway } from '../support/http-gateway.js';
import { startSmtpServer } from '../support/smtp-server.js';

function runCommand(options, variables) {
  const commandLine = `--import @swc-node/register/esm-register src/send-test-messages.ts ${options}`;
  return promisify(execFile)(process.execPath, commandLine.split(' '), { env: variables });
}

it('sends an SMS, a push and an email', async () => {
  const { variables, requests } = await startHttpGateway();
  const { url, messages } = await startSmtpServer();

  await runCommand('--sms +14165550142 --ios device-1 --email sam@example.com', {
    ...variables,
    SMTP_URL: url,
  });

  expect(requests.map(({ body }) => JSON.parse(body))).toMatchObject([
    { recipientPhone: '+14165550142' },
    { token: 'device-1' },
  ]);
  expect(messages).toMatchObject([{ recipients: ['sam@example.com'] }]);
});

it('prints the response and exits with 1 when the gateway refuses', async () => {
  const { variables } = await startHttpGateway({ status: 403, responseText: 'Unknown user' });

  await expect(runCommand('--sms +14165550142', variables)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('status 403\nUnknown user'),
  });
});
