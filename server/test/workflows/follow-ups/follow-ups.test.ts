import { minutesInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';
import { createBooking, requestBookingStatus } from '../../factories/bookings.js';
import { buildVehicleInput } from '../../factories/customers.js';
import {
  approveLines,
  declineLines,
  PART_LINE,
  requestResponse,
  sendLines,
  updateLineItem,
} from '../../factories/estimates.js';
import {
  createDueService,
  getLocalDate,
  listFollowUps,
  setFollowUpStatus,
} from '../../factories/follow-ups.js';
import { createGarage } from '../../factories/garages.js';
import { createRepeatJob, deliverJob } from '../../factories/history.js';
import { recordResult, requestQuote } from '../../factories/inspections.js';
import { createInvoice, recordPayment } from '../../factories/invoices.js';
import { createJob, reloadJob } from '../../factories/jobs.js';
import { createQuote, markQuoteLost } from '../../factories/quotes.js';
import { readBody } from '../../support/api-client.js';
import { useTestServer } from '../../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  // Midday in Toronto, so that the local date changes only in `advanceDays`.
  server.clock.setTime(`${getLocalDate(0)}T17:00:00Z`);
  admin = await createGarage(server);
});

function advanceDays(dayCount) {
  server.clock.advanceMinutes(dayCount * minutesInDay);
}

async function completeJob(job) {
  return deliverJob(admin, await reloadJob(admin, job));
}

async function createDeclinedWork() {
  const job = await createJob(admin);
  await declineLines(admin, job, [PART_LINE]);
  return completeJob(job);
}

function bookVehicle({ customerId, vehicleId }) {
  return createBooking(admin, {
    customerId,
    vehicleId,
    newCustomer: undefined,
    newVehicle: undefined,
  });
}

it('pages through the kinds, most urgent first', async () => {
  const declinedJobs = [await createDeclinedWork(), await createDeclinedWork()];
  const later = await createDueService(admin);
  const earlier = await createDueService(admin, { dayOffset: 3 });
  const invoice = await createInvoice(admin);
  advanceDays(1);

  const jobIds = [];
  let cursor;
  do {
    const page = await readBody(admin.get('/follow-ups').query({ limit: 1, cursor }));
    jobIds.push(page.items[0].jobId);
    cursor = page.nextCursor;
  } while (cursor);

  expect(jobIds).toEqual([
    invoice.jobId,
    earlier.job.id,
    later.job.id,
    ...declinedJobs.map(({ id }) => id),
  ]);
});

describe('a due service', () => {
  let job;
  let followUp;

  beforeEach(async () => {
    ({ job, followUp } = await createDueService(admin));
  });

  it('is counted', async () => {
    expect(await readBody(admin.get('/follow-ups/count'))).toEqual({
      openCount: 1,
      hasMore: false,
    });
  });

  it('closes when its vehicle is booked', async () => {
    await bookVehicle(job);

    expect(await listFollowUps(admin)).toEqual([]);
  });

  it("stays open when the customer's other vehicle is booked", async () => {
    const newVehicle = buildVehicleInput({ plate: 'OTHER1', odometer: undefined });

    await createBooking(admin, { customerId: job.customerId, newCustomer: undefined, newVehicle });

    expect(await listFollowUps(admin)).toHaveLength(1);
  });

  it('reopens when the booking is cancelled', async () => {
    await readBody(requestBookingStatus(admin, await bookVehicle(job), 'cancelled'));

    expect(await listFollowUps(admin)).toHaveLength(1);
  });

  it.each([
    [2, 0],
    [3, 1],
  ])('on day %i of a 3-day snooze has %i entries', async (dayCount, entryCount) => {
    await setFollowUpStatus(admin, followUp, { status: 'snoozed', snoozeDays: 3 });

    advanceDays(dayCount);

    expect(await listFollowUps(admin)).toHaveLength(entryCount);
  });

  it('expires 180 days after its date', async () => {
    advanceDays(190);

    expect(await listFollowUps(admin)).toEqual([]);
  });

  it('returns from a snooze that ends after those 180 days', async () => {
    await setFollowUpStatus(admin, followUp, { status: 'snoozed', snoozeDays: 200 });

    advanceDays(200);

    expect(await listFollowUps(admin)).toHaveLength(1);
  });

  it('moves to the dismissed list when done', async () => {
    await setFollowUpStatus(admin, followUp, { status: 'done' });

    expect(await listFollowUps(admin)).toEqual([]);
    expect(await listFollowUps(admin, { isDismissed: true })).toMatchObject([{ status: 'done' }]);
  });

  it('can be reopened', async () => {
    await setFollowUpStatus(admin, followUp, { status: 'done' });

    await setFollowUpStatus(admin, followUp, { status: 'open' });

    expect(await listFollowUps(admin)).toEqual([followUp]);
  });
});

describe('declined work', () => {
  it('has its title and quoted amount', async () => {
    await createDeclinedWork();

    expect(await listFollowUps(admin)).toMatchObject([
      { kind: 'declined_work', title: 'Brake pad set', amount: 30 },
    ]);
  });

  it('closes when a later job does the work', async () => {
    const nextJob = await createRepeatJob(admin, await createDeclinedWork());

    await approveLines(admin, nextJob, [PART_LINE]);
    await completeJob(nextJob);

    expect(await listFollowUps(admin)).toEqual([]);
  });

  it('is first when its finding is urgent', async () => {
    await createDueService(admin);
    const job = await createJob(admin);
    await recordResult(admin, job);
    await readBody(requestQuote(admin, job));
    await updateLineItem(admin, (await reloadJob(admin, job)).lineItems[0], { unitPrice: 90 });
    await readBody(requestResponse(admin, await sendLines(admin, job, []), 'declined'));
    await completeJob(job);

    expect(await listFollowUps(admin)).toMatchObject([{ isUrgent: true }, { kind: 'service_due' }]);
  });
});

describe('an invoice', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await createInvoice(admin);
  });

  it('is not listed on its due date', async () => {
    expect(await listFollowUps(admin)).toEqual([]);
  });

  it('stays listed with its balance, however old', async () => {
    await recordPayment(admin, invoice, 44);

    advanceDays(400);

    expect(await listFollowUps(admin)).toMatchObject([{ id: invoice.id, amount: 100 }]);
  });

  it('closes when it is settled', async () => {
    advanceDays(1);

    await recordPayment(admin, invoice, 144);

    expect(await listFollowUps(admin)).toEqual([]);
  });
});

describe('a sent quote', () => {
  let quote;
  let estimate;

  beforeEach(async () => {
    quote = await createQuote(admin);
    estimate = await sendLines(admin, quote);
  });

  it('is listed with its vehicle description', async () => {
    expect(await listFollowUps(admin)).toMatchObject([
      { title: 'Q-000001', amount: 144, vehicle: { model: '2016 Golf TDI' } },
    ]);
  });

  it('names the described vehicle in its draft', async () => {
    const { text } = await readBody(admin.get(`/follow-ups/${estimate.id}/draft`));

    expect(text).toContain('quote Q-000001 for your 2016 Golf TDI');
  });

  it.each([
    ['answered', () => readBody(requestResponse(admin, estimate, 'declined'))],
    ['lost', () => markQuoteLost(admin, quote)],
    ['expired', async () => advanceDays(100)],
  ])('closes when it is %s', async (_description, closeQuote) => {
    await closeQuote();

    expect(await listFollowUps(admin)).toEqual([]);
  });
});
