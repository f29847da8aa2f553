import { readFile } from 'node:fs/promises';
import { SwaggerModule } from '@nestjs/swagger';
import { Config } from '../src/common/config.js';
import { piscinaPoolFactory } from '../src/common/worker-threads/thread-pool-factory.js';
import { createDevApp } from './create-dev-app.js';
import { DEV_DATABASE_URL } from './databases.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo-data/accounts.js';

const port = Number(process.env.PORT ?? 3000);

const { app, outbox } = await createDevApp(DEV_DATABASE_URL, {}, piscinaPoolFactory);
outbox.on('message', ({ channel, recipient, text }) => {
  console.log(`[${channel} to ${recipient}] ${text}`);
});
const openApiText = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');
SwaggerModule.setup('dev/api', app, JSON.parse(openApiText));
app.enableShutdownHooks();
await app.listen(port);

const logins = Object.entries(DEMO_ACCOUNTS).map(
  ([label, account]) => `  ${label.padEnd(16)}${account.email}`,
);
console.log(`
Baylight is running.
  Web app         ${app.get(Config).webAppUrl}
  API             http://localhost:${port}
  API reference   http://localhost:${port}/dev/api
  Outbox          http://localhost:${port}/dev/outbox

Demo logins, all with the password ${DEMO_PASSWORD}:
${logins.join('\n')}
`);
