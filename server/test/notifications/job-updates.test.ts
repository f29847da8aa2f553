import { beforeEach, describe, expect, it } from 'vitest';
import { approveLines, sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, recordPayment } from '../factories/invoices.js';
import {
  advanceJob,
  buildJobInput,
  createJob,
  createOwnerJob,
  editJob,
  requestStageMove,
} from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const PROMISED_AT = '2099-03-02T21:00:00Z';
const DELAYED_AT = '2099-03-05T21:00:00Z';
const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin, { promisedAt: PROMISED_AT });
});

async function listSmsTexts(phrase) {
  const messages = await listSentMessages(server, job.customerPhone);
  return messages.map(({ text }) => text).filter((text) => text.includes(phrase));
}

function requestSmsStages(smsStages) {
  return admin.patch(`/garages/${admin.garage.id}`).send({ smsStages });
}

function formatAmount(amount) {
  return `${amount.toFixed(2)} ${job.currency}`;
}

describe('the amount in an SMS', () => {
  it('is the total of an estimate', async () => {
    const { total } = await sendLines(admin, job);

    expect(await listSmsTexts('approval')).toEqual([
      `Northside Auto: Honda Civic - Job JC-000001 is awaiting approval. Total: ${formatAmount(total)}. ${job.trackingUrl}`,
    ]);
  });

  it('is the approved total of a ready job without an invoice', async () => {
    const { total } = await approveLines(admin, job);
    await advanceJob(admin, job, 'ready');

    expect(await listSmsTexts(`pickup. To pay: ${formatAmount(total)}.`)).toHaveLength(1);
  });

  it('is the balance of a new invoice', async () => {
    const { balance } = await createInvoice(admin, { job });

    expect(await listSmsTexts(`JC-000001. To pay: ${formatAmount(balance)}.`)).toHaveLength(1);
  });

  it("has the due date under the customer's payment terms", async () => {
    await readBody(admin.patch(`/customers/${job.customerId}`).send({ paymentTermsDays: 30 }));
    await createInvoice(admin, { job });
    await advanceJob(admin, job, 'ready');

    expect(await listSmsTexts('To pay by ')).toEqual([
      expect.stringContaining('was issued'),
      expect.stringContaining('ready for pickup'),
    ]);
  });

  it('is absent for a ready job that is paid', async () => {
    const invoice = await createInvoice(admin, { job });
    await recordPayment(admin, invoice, invoice.total);
    await advanceJob(admin, job, 'ready');

    expect(await listSmsTexts(`pickup. ${job.trackingUrl}`)).toHaveLength(1);
  });
});

describe('smsStages', () => {
  beforeEach(() => readBody(requestSmsStages(['ready'])));

  it('limits the SMS to the selected stages', async () => {
    await advanceJob(admin, job, 'ready');

    expect(await listSmsTexts(' is ')).toEqual([expect.stringContaining('ready for pickup')]);
  });

  it('does not suppress an estimate', async () => {
    await sendLines(admin, job);

    expect(await listSmsTexts('awaiting approval')).toHaveLength(1);
  });

  it('does not suppress in-app notifications', async () => {
    const owner = await createOwner(server);
    await advanceJob(admin, await createOwnerJob(admin, owner), 'inspection');

    expect(await listAllItems(owner, '/me/notifications')).toHaveLength(2);
  });

  it.each([[['parked']], [['ready', 'ready']]])('rejects %j', async (smsStages) => {
    expect((await requestSmsStages(smsStages)).status).toBe(400);
  });
});

describe('a backward move', () => {
  async function revertStage(stage, previousStage) {
    await readBody(requestSmsStages(['ready']));
    const movedJob = await advanceJob(admin, job, stage);
    await readBody(requestStageMove(admin, movedJob, previousStage, { note: 'Wrong job' }));
  }

  it('corrects the SMS of the reverted stage', async () => {
    await revertStage('ready', 'quality_check');

    expect(
      await listSmsTexts('Correction to our earlier message: job JC-000001 is in quality check.'),
    ).toHaveLength(1);
  });

  it('sends no SMS when the reverted stage sent none', async () => {
    await revertStage('delivered', 'ready');

    expect(await listSmsTexts('ready for pickup')).toHaveLength(1);
  });
});

describe('promisedAt', () => {
  const pastInput = { promisedAt: '2020-01-06T12:00:00Z' };

  it("sends a delay in the location's time zone", async () => {
    await editJob(admin, job, { promisedAt: DELAYED_AT });

    expect(await listSmsTexts('is delayed, now due Thu, Mar 5 at 4:00 PM.')).toHaveLength(1);
  });

  it.each([PROMISED_AT, '2099-03-01T21:00:00Z', null])(
    'sends nothing for %s',
    async (promisedAt) => {
      await editJob(admin, job, { promisedAt });

      expect(await listSmsTexts('now due')).toEqual([]);
    },
  );

  it('sends an earlier time that replaces a sent delay', async () => {
    await editJob(admin, job, { promisedAt: DELAYED_AT });
    await editJob(admin, job, { promisedAt: PROMISED_AT });

    expect(await listSmsTexts('is now due Mon, Mar 2')).toHaveLength(1);
  });

  it.each([
    ['a new job', () => admin.post('/jobs').send(buildJobInput(admin, pastInput))],
    ['an edit', () => admin.patch(`/jobs/${job.id}`).send(pastInput)],
  ])('rejects a past time in %s', async (_description, sendRequest) => {
    expect(await sendRequest()).toMatchObject({
      status: 400,
      body: { code: 'PROMISED_TIME_PAST', fieldErrors: { promisedAt: expect.any(String) } },
    });
  });

  it('accepts the unchanged time of an overdue job', async () => {
    server.clock.setTime(DELAYED_AT);

    const editedJob = await editJob(admin, job, { promisedAt: PROMISED_AT, complaint: 'Rattle' });

    expect(editedJob.complaint).toBe('Rattle');
  });
});
