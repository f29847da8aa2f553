import { beforeAll, expect, it } from 'vitest';
import { issueCreditNote } from '../factories/credit-notes.js';
import { addLineItem, approveLines, PART_LINE } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { deliverJob } from '../factories/history.js';
import {
  createInvoice,
  recordPayment,
  requestInvoice,
  requestVoid,
} from '../factories/invoices.js';
import { createJob, reloadJob, requestStageMove } from '../factories/jobs.js';
import { createService } from '../factories/services.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

/** A Wednesday. Two weeks are March 8 to 17, and the previous period is February 22 to March 3. */
const NOW = '2027-03-17T12:00-07:00';

const server = useTestServer();

let admin;
let torontoLocation;

async function createApprovedJob(createdAt, lines, overrides = {}) {
  server.clock.setTime(createdAt);
  const job = await createJob(admin, overrides);
  await approveLines(admin, job, lines);
  return reloadJob(admin, job);
}

async function deliverAndInvoiceJob(job, deliveredAt) {
  server.clock.setTime(deliveredAt);
  await deliverJob(admin, job);
  return readBody(requestInvoice(admin, job));
}

function getInsights(query: object = { locationId: admin.locationId }, client = admin) {
  server.clock.setTime(NOW);
  return readBody(client.get('/insights').query({ weekCount: 2, ...query }));
}

// Labour costs 45.00 an hour, the part 30.00, and tax is 20%.
beforeAll(async () => {
  admin = await createGarage(server, { location: { timeZone: 'America/Los_Angeles' } });
  torontoLocation = await createLocation(admin);
  const mechanicId = (await createStaffMember(admin)).user.staff.id;
  await createStaffMember(admin, { locationId: torontoLocation.id });
  const brakes = { serviceId: (await createService(admin, { name: 'Brakes' })).id, qty: 2 };
  const oil = { serviceId: (await createService(admin, { name: 'Oil' })).id, qty: 1 };

  // Previous period: subtotal 90, 20 hours.
  await deliverAndInvoiceJob(
    await createApprovedJob('2027-03-03T00:00-08:00', [brakes]),
    '2027-03-03T20:00-08:00',
  );
  // Between the periods: subtotal 45.
  await deliverAndInvoiceJob(
    await createApprovedJob('2027-03-07T09:00-08:00', [oil]),
    '2027-03-07T23:00-08:00',
  );
  // Sunday evening, which is Monday in UTC: subtotal 120, 23 hours across the change to summer time.
  const sundayJob = await createApprovedJob('2027-03-13T20:00-08:00', [brakes, PART_LINE]);
  await recordPayment(admin, await deliverAndInvoiceJob(sundayJob, '2027-03-14T20:00-07:00'), 100);
  // Current week: subtotal 135, 4 hours.
  await deliverAndInvoiceJob(
    await createApprovedJob('2027-03-15T09:00-07:00', [brakes, oil]),
    '2027-03-15T13:00-07:00',
  );
  // Void invoice: 3 hours, and labour without a service.
  const voidedJob = await createApprovedJob('2027-03-16T09:00-07:00', [{ qty: 10 }]);
  await readBody(
    requestVoid(admin, await deliverAndInvoiceJob(voidedJob, '2027-03-16T12:00-07:00')),
  );

  const cancelledJob = await createApprovedJob('2027-03-16T13:00-07:00', [oil], { mechanicId });
  await readBody(requestStageMove(admin, cancelledJob, 'cancelled', { note: 'Vehicle sold' }));
  const openJob = await createApprovedJob(
    '2027-03-16T14:00-07:00',
    [brakes, { qty: 1.5 }, PART_LINE],
    { mechanicId },
  );
  await addLineItem(admin, openJob, { qty: 8 });
  await createJob(admin);

  // Monday in Toronto, while it is Sunday in Los Angeles: subtotal 45.
  const torontoJob = await createApprovedJob('2027-03-07T23:00-05:00', [oil], {
    locationId: torontoLocation.id,
  });
  await deliverAndInvoiceJob(torontoJob, '2027-03-08T01:00-05:00');
});

it('sums the subtotals of non-void invoices by local week', async () => {
  expect((await getInsights()).weeks).toEqual([
    { startDate: '2027-03-08', revenue: 120 },
    { startDate: '2027-03-15', revenue: 135 },
  ]);
});

it('includes weeks without revenue', async () => {
  const { weeks } = await getInsights({ locationId: torontoLocation.id, weekCount: 3 });

  expect(weeks.map((week) => week.revenue)).toEqual([0, 45, 0]);
});

it('compares revenue with a previous period of equal length', async () => {
  expect((await getInsights()).revenue).toEqual({ value: 255, changePct: 183 });
});

it('counts delivered jobs and no cancelled job', async () => {
  expect((await getInsights()).completedJobCount).toEqual({ value: 3, changePct: 200 });
});

it('averages the elapsed hours of delivered jobs', async () => {
  expect((await getInsights()).turnaroundHours).toEqual({ value: 10, changePct: -50 });
});

it('ranks services by the approved labour lines of delivered jobs', async () => {
  expect((await getInsights()).topServices).toMatchObject([
    { name: 'Brakes', lineCount: 2, labourTotal: 180 },
    { name: 'Oil', lineCount: 1, labourTotal: 45 },
  ]);
});

it('reports open jobs and their approved labour hours per mechanic', async () => {
  expect((await getInsights()).workloads).toMatchObject([
    { mechanicName: 'Sam Okafor', openJobCount: 1, labourHours: 3.5 },
    { mechanicName: null, openJobCount: 1, labourHours: 0 },
  ]);
});

it('lists a mechanic without open jobs', async () => {
  const { workloads } = await getInsights({ locationId: torontoLocation.id });

  expect(workloads).toMatchObject([{ mechanicName: 'Sam Okafor', openJobCount: 0 }]);
});

it('sums the unpaid balance of every period, with tax', async () => {
  expect((await getInsights()).unpaidBalance).toBe(108 + 54 + 44 + 162);
});

it('combines all locations, each in its own time zone', async () => {
  expect(await getInsights({})).toMatchObject({
    revenue: { value: 300 },
    completedJobCount: { value: 4 },
  });
});

it('reports no average and no change for a garage without jobs', async () => {
  expect(await getInsights({}, await createGarage(server))).toMatchObject({
    revenue: { value: 0, changePct: null },
    turnaroundHours: { value: null, changePct: null },
  });
});

it('subtracts a credit note, before tax, in the week of its own date', async () => {
  const otherAdmin = await createGarage(server);
  server.clock.setTime('2027-03-10T12:00Z');
  const invoice = await createInvoice(otherAdmin);
  server.clock.setTime(NOW);
  await issueCreditNote(otherAdmin, invoice, { amount: 30 });

  expect((await getInsights({}, otherAdmin)).weeks).toMatchObject([
    { revenue: 120 },
    { revenue: -25 },
  ]);
});
