import { beforeEach, describe, expect, it } from 'vitest';
import { correctCustomerPhone } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { recordResult, requestInspectionShare, URGENT_RESULT } from '../factories/inspections.js';
import { createJob, getTrackedJob } from '../factories/jobs.js';
import { addJobPhoto, listJobPhotos } from '../factories/media.js';
import { createStaffMember } from '../factories/staff.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;
let photoPath;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  const photo = await addJobPhoto(admin, job, { isShared: true });
  photoPath = `/jobs/${job.id}/photos/${photo.id}`;
});

async function getFileStatus(url) {
  return (await createApiClient(server).get(url)).status;
}

function updatePhoto(update) {
  return readBody(admin.patch(photoPath).send(update));
}

describe("a customer's URL", () => {
  async function getPhotoUrl() {
    return (await getTrackedJob(createApiClient(server), job)).photos[0].media.url;
  }

  it.each([
    [200, 'a caption change', () => updatePhoto({ caption: 'Worn pads' })],
    [404, 'unsharing', () => updatePhoto({ isShared: false })],
    [404, 'deletion', () => readBody(admin.delete(photoPath))],
    [404, 'a move to an unshared inspection', () => updatePhoto({ inspectionItemName: 'Exhaust' })],
    [404, 'a phone correction', () => correctCustomerPhone(admin, job)],
  ])('answers %i after %s', async (expectedStatus, _description, applyChange) => {
    const url = await getPhotoUrl();

    await applyChange();

    expect(await getFileStatus(url)).toBe(expectedStatus);
  });

  it('serves the photo of a shared inspection', async () => {
    await updatePhoto({ isShared: false, inspectionItemName: URGENT_RESULT.name });
    await recordResult(admin, job);
    await readBody(requestInspectionShare(admin, job));

    const [finding] = (await getTrackedJob(createApiClient(server), job)).inspection.findings;

    expect(await getFileStatus(finding.photos[0].media.url)).toBe(200);
  });

  it('is constant within a UTC day', async () => {
    server.clock.setTime('2027-03-01T00:10:00Z');
    const url = await getPhotoUrl();

    server.clock.setTime('2027-03-01T23:50:00Z');

    expect(await getPhotoUrl()).toBe(url);
  });
});

describe("a staff member's URL", () => {
  it.each([
    [200, 'unsharing', () => updatePhoto({ isShared: false })],
    [404, 'deletion', () => readBody(admin.delete(photoPath))],
    [404, "the member's removal", ({ staff }) => readBody(admin.delete(`/staff/${staff.id}`))],
  ])('answers %i after %s', async (expectedStatus, _description, applyChange) => {
    const mechanic = await createStaffMember(admin);
    const [{ media }] = await listJobPhotos(mechanic, job);

    await applyChange(mechanic.user);

    expect(await getFileStatus(media.url)).toBe(expectedStatus);
  });
});
