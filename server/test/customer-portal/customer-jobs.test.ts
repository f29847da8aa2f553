import { beforeEach, describe, expect, it } from 'vitest';
import { approveLines, declineLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { recordResult, requestQuote } from '../factories/inspections.js';
import { advanceJob, createOwnerJob, getTrackedJob } from '../factories/jobs.js';
import { uploadMedia } from '../factories/media.js';
import { createOwner } from '../factories/users.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let guest;
let job;

beforeEach(async () => {
  server.clock.setTime('2027-03-01T15:00:00Z');
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  guest = createApiClient(server);
  job = await createOwnerJob(admin, owner);
});

describe('pickupPeriods', () => {
  const EXPECTED_PERIOD = {
    opensAt: '2027-03-01T14:00:00.000Z',
    closesAt: '2027-03-01T22:00:00.000Z',
  };

  it('is empty before the job is ready', async () => {
    expect((await getTrackedJob(guest, job)).pickupPeriods).toEqual([]);
  });

  it("starts with the location's current period", async () => {
    await advanceJob(admin, job, 'ready');

    expect((await getTrackedJob(guest, job)).pickupPeriods[0]).toEqual(EXPECTED_PERIOD);
  });

  it("is included in the owner's job list", async () => {
    await advanceJob(admin, job, 'ready');

    const { items } = await readBody(owner.get('/me/jobs'));

    expect(items[0].pickupPeriods[0]).toEqual(EXPECTED_PERIOD);
  });

  it("omits the location's closure dates", async () => {
    await readBody(
      admin.patch(`/locations/${admin.locationId}`).send({ closureDates: ['2027-03-01'] }),
    );
    await advanceJob(admin, job, 'ready');

    const { pickupPeriods } = await getTrackedJob(guest, job);

    expect(pickupPeriods[0].opensAt).toBe('2027-03-02T14:00:00.000Z');
  });
});

it.each([
  ['approved', 'quality_check', false, approveLines],
  ['approved', 'ready', true, approveLines],
  ['approved', 'delivered', true, approveLines],
  ['declined', 'ready', false, declineLines],
])(
  'gives a finding with %s work at %s isRepaired %s',
  async (_status, stage, isRepaired, answerLines) => {
    await approveLines(admin, job);
    await recordResult(admin, job);
    await readBody(requestQuote(admin, job));
    await answerLines(admin, job);

    await advanceJob(admin, job, stage);

    expect((await getTrackedJob(guest, job)).inspection.findings).toMatchObject([{ isRepaired }]);
  },
);

it("serves the garage's logo through the tracking link", async () => {
  const { id: logoMediaId } = await uploadMedia(admin);
  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ logoMediaId }));

  const { garageLogo } = await getTrackedJob(guest, job);

  expect((await guest.get(garageLogo.thumbnailUrl)).type).toBe('image/jpeg');
});

it('returns the next service of a delivered job', async () => {
  await advanceJob(admin, job, 'delivered');
  const nextService = { dueDate: '2027-09-01', dueOdometer: 99_000 };

  await readBody(admin.patch(`/jobs/${job.id}/service-plan`).send({ nextService }));

  expect((await getTrackedJob(guest, job)).reminders).toEqual([
    { title: 'Next service', ...nextService },
  ]);
});
