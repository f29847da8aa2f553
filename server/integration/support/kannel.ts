import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { SMS_CALLBACK_SECRET } from '../../dev/sms-callback-secret.js';
import { findFreePort } from './programs.js';

/** The path in Debian's kannel-extras. */
const FAKE_SMSC_PATH = '/usr/lib/kannel/test/fakesmsc';

/** Returns the manual's Kannel block in `language`, with the secret and the ports filled in. */
async function readDocumentedSettings(language, { apiPort, sendPort }) {
  const manual = await readFile('../docs/operations/sms-callbacks.md', 'utf8');
  const [, block] = manual.match(new RegExp(`## Kannel.*?\`{3}${language}\n(.*?)\`{3}`, 's'));
  const portByDefault = { 3000: apiPort, 13013: sendPort };
  return block
    .replaceAll('YOUR_SECRET', SMS_CALLBACK_SECRET)
    .replace(/\b(3000|13013)\b/g, (port) => portByDefault[port]);
}

function formatCoreGroups({ adminPort, boxPort, smscPort }) {
  return `group = core
admin-interface = 127.0.0.1
admin-port = ${adminPort}
admin-password = integration
smsbox-interface = 127.0.0.1
smsbox-port = ${boxPort}

group = smsc
smsc = fake
smsc-id = fake
our-host = 127.0.0.1
port = ${smscPort}

`;
}

/** Returns the fake `smsc`, which prints each SMS, and the `variables` of a server that uses it. */
export async function startKannel(deployment) {
  const [apiPort, sendPort, adminPort, boxPort, smscPort] = await Promise.all(
    Array.from({ length: 5 }, findFreePort),
  );
  const ports = { apiPort, sendPort, adminPort, boxPort, smscPort };
  const configPath = join(deployment.directory, 'kannel.conf');
  await writeFile(
    configPath,
    formatCoreGroups(ports) + (await readDocumentedSettings('ini', ports)),
  );
  // A graceful shutdown waits for the callback retries.
  const options = { killSignal: 'SIGKILL' };
  await deployment.startProgram('bearerbox', [configPath], { ...options, port: boxPort });
  await deployment.startProgram('smsbox', [configPath], { ...options, port: sendPort });
  const smscArguments = ['-H', '127.0.0.1', '-r', String(smscPort)];
  const smsc = await deployment.startProgram(FAKE_SMSC_PATH, smscArguments, options);
  const variables = parseEnv(await readDocumentedSettings('dotenv', ports));
  return { smsc, variables: { ...variables, PORT: String(apiPort) } };
}
