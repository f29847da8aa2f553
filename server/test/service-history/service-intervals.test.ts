import { beforeEach, expect, it } from 'vitest';
import { approveLines, LABOUR_LINE } from '../factories/estimates.js';
import { listFollowUps } from '../factories/follow-ups.js';
import { createGarage } from '../factories/garages.js';
import { createRepeatJob, deliverJob } from '../factories/history.js';
import { createJob, editJob, reloadJob } from '../factories/jobs.js';
import { createService } from '../factories/services.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let oilChange;
let firstJob;

async function deliverService(job, service?, delivery?) {
  await approveLines(admin, job, [{ ...LABOUR_LINE, serviceId: service?.id }]);
  return deliverJob(admin, await reloadJob(admin, job), delivery);
}

async function getNextService({ id }) {
  return (await readBody(admin.get(`/jobs/${id}/service-plan`))).nextService;
}

beforeEach(async () => {
  server.clock.setTime('2027-03-01T15:00Z');
  admin = await createGarage(server);
  oilChange = await createService(admin, {
    name: 'Oil change',
    intervalMonths: 4,
    intervalDistance: 8000,
  });
  firstJob = await deliverService(await createJob(admin, { odometerIn: 50_000 }), oilChange);
});

it("sets the reminder from the service's interval", async () => {
  expect(await getNextService(firstJob)).toEqual({
    dueDate: '2027-07-01',
    dueOdometer: 58_000,
  });
});

it('names the service in the text of its reminder', async () => {
  await deliverService(await createJob(admin), oilChange, {
    nextService: { dueDate: '2027-03-05' },
  });
  const [followUp] = await listFollowUps(admin, { kind: 'service_due' });

  const { text } = await readBody(admin.get(`/follow-ups/${followUp.id}/draft`));

  expect(text).toContain('is due for its next Oil change.');
});

it('sets no reminder for a later repair without an interval', async () => {
  const repair = await deliverService(await createRepeatJob(admin, firstJob));

  expect(await getNextService(repair)).toBeNull();
});

it.each([{ isArchived: true }, { intervalMonths: null, intervalDistance: null }])(
  'sets the default reminder at a repair after the service update %j',
  async (update) => {
    await readBody(admin.patch(`/services/${oilChange.id}`).send(update));

    const repair = await deliverService(await createRepeatJob(admin, firstJob));

    expect(await getNextService(repair)).toMatchObject({ dueDate: '2027-08-28' });
  },
);

it('lets staff set a reminder at a repair', async () => {
  const nextService = { dueOdometer: 55_000 };

  const repair = await deliverService(await createRepeatJob(admin, firstJob), undefined, {
    nextService,
  });

  expect(await getNextService(repair)).toMatchObject(nextService);
});

it('restarts the interval when the service is repeated', async () => {
  const job = await deliverService(await createRepeatJob(admin, firstJob), oilChange);

  expect(await getNextService(job)).toMatchObject({ dueOdometer: 59_000 });
});

it("converts the distance to the job's unit", async () => {
  const service = await createService(admin, { intervalDistance: 5000, intervalUnit: 'mi' });

  const job = await deliverService(await createJob(admin, { odometerIn: 50_000 }), service);

  expect(await getNextService(job)).toEqual({ dueDate: null, dueOdometer: 58_047 });
});

it('moves the reminder with a corrected reading', async () => {
  await editJob(admin, firstJob, { odometerIn: 50_500 });

  expect(await getNextService(firstJob)).toMatchObject({ dueOdometer: 58_500 });
});

it('clears only the limit that an update sets to null', async () => {
  const service = await readBody(
    admin.patch(`/services/${oilChange.id}`).send({ intervalMonths: null }),
  );

  expect(service).toMatchObject({ intervalMonths: null, intervalDistance: 8000 });
});
