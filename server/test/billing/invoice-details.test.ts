import { beforeEach, describe, expect, it } from 'vitest';
import { declineLines, PART_LINE, sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import {
  recordResult,
  requestInspectionShare,
  requestQuote,
  URGENT_RESULT,
} from '../factories/inspections.js';
import { createInvoice, issueInvoice } from '../factories/invoices.js';
import {
  advanceJob,
  createJob,
  editJob,
  getTrackingToken,
  requestStageMove,
} from '../factories/jobs.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const START_TIME = '2027-03-02T03:00:00.000Z';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  server.clock.setTime(START_TIME);
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function createDetails() {
  return (await createInvoice(admin, { job })).details;
}

it("keeps the job's texts after an edit", async () => {
  const texts = { complaint: 'Noise', workDone: 'Replaced the pads', purchaseOrder: 'PO-77' };
  await editJob(admin, job, texts);
  const { id } = await createInvoice(admin, { job });

  await editJob(admin, job, { complaint: 'Other', workDone: '', purchaseOrder: null });

  expect((await readBody(admin.get(`/invoices/${id}`))).details).toMatchObject(texts);
});

it('lists the approvals, oldest first', async () => {
  const estimate = await sendLines(admin, job, [PART_LINE]);
  const path = `/tracking/${getTrackingToken(job)}/estimates/${estimate.id}/response`;
  await readBody(createApiClient(server).post(path).send({ status: 'approved' }));
  await declineLines(admin, job, [PART_LINE]);

  expect((await createDetails()).approvals).toMatchObject([
    { byName: job.customerName, recordedByName: null, channel: 'link', total: 36 },
    { byName: job.customerName, recordedByName: admin.user.name, channel: 'phone', total: 180 },
  ]);
});

describe('supplyDate', () => {
  it("is the issue date in the location's time zone during the work", async () => {
    expect((await createDetails()).supplyDate).toBe('2027-03-01');
  });

  it.each(['ready', 'delivered'])('is the date of the move to %s', async (stage) => {
    const { id } = await createInvoice(admin, { job });
    await advanceJob(admin, job, stage);
    server.clock.setTime('2027-03-05T15:00:00Z');
    await readBody(admin.post(`/invoices/${id}/void`).send({ reason: 'Wrong reference' }));

    expect((await issueInvoice(admin, job)).details.supplyDate).toBe('2027-03-01');
  });
});

describe('advisories', () => {
  beforeEach(() => recordResult(admin, job));

  it('omits an unshared finding', async () => {
    expect((await createDetails()).advisories).toEqual([]);
  });

  it('lists the shared findings that are not good, urgent first', async () => {
    const advisory = { name: 'Front brakes', rating: 'advisory', note: '4 mm left' };
    await recordResult(admin, job, advisory);
    await recordResult(admin, job, { name: 'Battery', rating: 'good' });
    await readBody(requestInspectionShare(admin, job));

    expect((await createDetails()).advisories).toEqual([URGENT_RESULT, advisory]);
  });

  it('lists an unshared finding whose work was declined', async () => {
    await readBody(requestQuote(admin, job));
    await declineLines(admin, job);

    expect((await createDetails()).advisories).toEqual([URGENT_RESULT]);
  });

  it('omits a finding whose work is billed', async () => {
    await readBody(requestQuote(admin, job));

    expect((await createDetails()).advisories).toEqual([]);
  });
});

describe('reminders', () => {
  it('have the default interval before delivery', async () => {
    expect((await createDetails()).reminders).toEqual([
      { title: 'Next service', dueDate: '2027-08-28', dueOdometer: 60_000 },
    ]);
  });

  it.each([{ dueDate: '2028-01-10', dueOdometer: 65_000 }, null])(
    'follow the nextService %j of the delivery',
    async (nextService) => {
      const readyJob = await advanceJob(admin, job, 'ready');
      await readBody(requestStageMove(admin, readyJob, 'delivered', { nextService }));

      expect((await createDetails()).reminders).toMatchObject(nextService ? [nextService] : []);
    },
  );
});
