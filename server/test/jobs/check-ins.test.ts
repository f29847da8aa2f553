import { beforeEach, describe, expect, it } from 'vitest';
import {
  getCheckIn,
  requestCheckInUpdate,
  requestSignature,
  signCheckIn,
  updateCheckIn,
} from '../factories/check-ins.js';
import { approveLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createRepeatJob } from '../factories/history.js';
import { advanceJob, createJob, editJob, requestStageMove } from '../factories/jobs.js';
import { addJobPhoto } from '../factories/media.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { readPdfPages, readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

const requestJobSheet = ({ id } = job) => admin.get(`/jobs/${id}/job-sheet/pdf`);
const addDamagePhoto = () => addJobPhoto(admin, job, { isExistingDamage: true });

it('keeps the fields that an update omits', async () => {
  await updateCheckIn(admin, job, { fuelLevel: 'half', keyTag: '17' });

  expect(await updateCheckIn(admin, job, { keyTag: '' })).toMatchObject({
    fuelLevel: 'half',
    keyTag: null,
  });
});

it('lists only the photos of existing damage', async () => {
  await addJobPhoto(admin, job);
  const photo = await addDamagePhoto();

  expect((await getCheckIn(admin, job)).photoIds).toEqual([photo.id]);
});

describe('a signature', () => {
  it('covers the current condition', async () => {
    const photo = await addDamagePhoto();

    expect(await signCheckIn(admin, job)).toMatchObject({
      signature: { photoIds: [photo.id] },
      hasUnsignedChanges: false,
    });
  });

  it.each([
    ['note', () => updateCheckIn(admin, job, { damageNote: 'Dent' })],
    ['fuel level', () => updateCheckIn(admin, job, { fuelLevel: 'empty' })],
    ['photo', addDamagePhoto],
  ])('does not cover a later %s', async (_name, changeCondition) => {
    const { signature } = await signCheckIn(admin, job);

    await changeCondition();

    expect(await getCheckIn(admin, job)).toMatchObject({ signature, hasUnsignedChanges: true });
  });

  it('is rejected for a stale condition', async () => {
    await addDamagePhoto();

    expect(await requestSignature(admin, job)).toMatchObject({
      status: 409,
      body: { code: 'CHECK_IN_CHANGED' },
    });
  });

  it('is rejected with a malformed path', async () => {
    expect((await requestSignature(admin, job, { path: 'M1 1' })).status).toBe(400);
  });

  it('can be deleted', async () => {
    await signCheckIn(admin, job);

    const { signature } = await readBody(admin.delete(`/jobs/${job.id}/check-in/signature`));

    expect(signature).toBeNull();
  });

  it("is deleted when the job's customer is corrected", async () => {
    await signCheckIn(admin, job);
    const customer = await readBody(admin.post('/customers').send({ name: 'Noor Haddad' }));

    await editJob(admin, job, { customerId: customer.id });

    expect((await getCheckIn(admin, job)).signature).toBeNull();
  });

  it('is kept when the odometer is corrected', async () => {
    const { signature } = await signCheckIn(admin, job);

    await editJob(admin, job, { odometerIn: 51_000 });

    expect((await getCheckIn(admin, job)).signature).toEqual(signature);
  });
});

describe('the job sheet', () => {
  it('omits an empty check-in', async () => {
    expect(await readPdfText(requestJobSheet())).not.toContain('check-in');
  });

  it('prints the key tag, fuel level and damage', async () => {
    await updateCheckIn(admin, job, { keyTag: 'K17', fuelLevel: 'half', damageNote: 'Dent' });

    expect(await readPdfText(requestJobSheet())).toMatch(/K17.*not signed.*1\/2 tank.*Dent/);
  });

  it('omits a photo count of zero', async () => {
    await updateCheckIn(admin, job, { damageNote: 'Dent' });

    expect(await readPdfText(requestJobSheet())).not.toMatch(/damage photos/i);
  });

  it('embeds the damage photos', async () => {
    await addDamagePhoto();

    expect((await readBody(requestJobSheet())).includes('/Subtype /Image')).toBe(true);
  });

  it('prints later damage below the signature', async () => {
    await updateCheckIn(admin, job, { damageNote: 'Dent' });
    await signCheckIn(admin, job);
    await updateCheckIn(admin, job, { damageNote: 'Cracked mirror' });

    expect(await readPdfText(requestJobSheet())).toMatch(
      /Dent.*signed by.*Changed after signing.*Cracked mirror/,
    );
  });
});

it('prints a signed check-in and the work on one page', async () => {
  await approveLines(admin, job);
  await updateCheckIn(admin, job, { fuelLevel: 'half', damageNote: 'Scratched door' });
  await signCheckIn(admin, job);

  expect(await readPdfPages(requestJobSheet())).toHaveLength(1);
});

describe("a comeback of another location's job", () => {
  let mechanic;
  let comeback;

  beforeEach(async () => {
    await advanceJob(admin, job, 'delivered');
    mechanic = await createStaffMember(admin, { locationId: (await createLocation(admin)).id });
    comeback = await createRepeatJob(mechanic, job);
    await updateCheckIn(admin, comeback, { comebackOfJobId: job.id });
  });

  it('omits that job from the check-in', async () => {
    expect((await getCheckIn(mechanic, comeback)).comebackOf).toBeNull();
  });

  it('omits that job from the job sheet', async () => {
    const text = await readPdfText(mechanic.get(`/jobs/${comeback.id}/job-sheet/pdf`));

    expect(text).not.toContain(job.number);
  });
});

describe('a comeback', () => {
  let comeback;

  beforeEach(async () => {
    await advanceJob(admin, job, 'delivered');
    comeback = await createRepeatJob(admin, job);
    await updateCheckIn(admin, comeback, { comebackOfJobId: job.id });
  });

  const countComebacks = async () => (await readBody(admin.get('/insights'))).comebackCount.value;

  it('names the original job on the job sheet', async () => {
    expect(await readPdfText(requestJobSheet(comeback))).toContain(job.number);
  });

  it('counts in Insights', async () => {
    expect(await countComebacks()).toBe(1);
  });

  it.each([
    ['unmarked', () => updateCheckIn(admin, comeback, { comebackOfJobId: null })],
    [
      'cancelled',
      () => readBody(requestStageMove(admin, comeback, 'cancelled', { note: 'Error' })),
    ],
  ])('does not count once it is %s', async (_name, changeJob) => {
    await changeJob();

    expect(await countComebacks()).toBe(0);
  });

  it.each([
    ['itself', () => comeback],
    ['a later job', () => createRepeatJob(admin, job)],
    ['a job of another vehicle', () => createJob(admin)],
  ])('cannot refer to %s', async (_name, getOriginal) => {
    const { id } = await advanceJob(admin, await getOriginal(), 'delivered');

    expect(await requestCheckInUpdate(admin, comeback, { comebackOfJobId: id })).toMatchObject({
      status: 409,
      body: { code: 'INVALID_COMEBACK' },
    });
  });

  it('is unmarked when its vehicle is corrected', async () => {
    const { customerId, vehicleId } = await createJob(admin);

    await editJob(admin, comeback, { customerId, vehicleId });

    expect((await getCheckIn(admin, comeback)).comebackOf).toBeNull();
  });
});
