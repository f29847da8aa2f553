import { beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { createGarage } from '../test/factories/garages.js';
import { createJob, reloadJob } from '../test/factories/jobs.js';
import { generatePhone } from '../test/factories/users.js';
import { listAllItems, readBody } from '../test/support/api-client.js';
import { useDeployment } from './support/deployment.js';
import { startKannel } from './support/kannel.js';

const deployment = useDeployment();
let kannel;
let admin;
let job;

async function getDelivery() {
  return (await readBody(admin.get(`/jobs/${job.id}/activity`))).deliveries[0];
}

/** `content` is the fake SMSC's message type and data, such as `text Hello`. */
function sendFromPhone(phone, content) {
  kannel.smsc.childProcess.stdin.write(`${phone} +14165550100 ${content}\n`);
}

function listThreadMessages() {
  return listAllItems(admin, `/jobs/${job.id}/messages`);
}

beforeAll(async () => {
  kannel = await startKannel(deployment);
  admin = await createGarage(await deployment.startServer(kannel.variables), { name: 'A&B 100%' });
});

beforeEach(async () => {
  job = await createJob(admin);
  await vi.waitUntil(async () => (await getDelivery()).status === 'sent', { timeout: 60_000 });
});

it('sends an SMS with its text unchanged', async () => {
  const { text } = await getDelivery();

  await expect.poll(() => kannel.smsc.output).toContain(`${job.customerPhone} text ${text}>`);
});

it('receives the receipt', async () => {
  await expect.poll(getDelivery).toMatchObject({ receiptStatus: 'delivered' });
});

it("receives a reply in the job's thread", async () => {
  sendFromPhone(job.customerPhone, 'text Yes, pads & discs + 100%');

  await expect.poll(listThreadMessages).toMatchObject([{ text: 'Yes, pads & discs + 100%' }]);
});

it('receives a UCS-2 reply', async () => {
  sendFromPhone(job.customerPhone, 'ucs2 %04%14%04%30%D8%3D%DC%4D');

  await expect.poll(listThreadMessages).toMatchObject([{ text: 'Да👍' }]);
});

it('blocks a number that sends STOP', async () => {
  sendFromPhone(job.customerPhone, 'text STOP');

  await expect
    .poll(() => reloadJob(admin, job))
    .toMatchObject({ unreachableReason: 'sms_blocked' });
});

it('answers an unknown number', async () => {
  const phone = generatePhone();

  sendFromPhone(phone, 'text Hello');

  await expect
    .poll(() => kannel.smsc.output)
    .toContain(`${phone} text Baylight: Your text did not`);
});
