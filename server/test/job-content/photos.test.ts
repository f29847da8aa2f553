import { minutesInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';
import { MediaSigner } from '../../src/common/media/media-signer.service.js';
import { createGarage } from '../factories/garages.js';
import { createLogEntry, getFirstOwnVehicle, requestLogEntry } from '../factories/history.js';
import { createOwnerJob, getTrackingToken } from '../factories/jobs.js';
import { addJobPhoto, listJobPhotos, uploadMedia } from '../factories/media.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { runScheduledTask, useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
});

async function isStoredAfterCleanup(media) {
  server.clock.advanceMinutes(2 * minutesInDay);
  await runScheduledTask(server, 'delete_unreferenced_media');
  return (await owner.get(server.app.get(MediaSigner).signMedia(media.id).url)).ok;
}

describe('a job photo', () => {
  let photo;
  let photoPath;

  beforeEach(async () => {
    photo = await addJobPhoto(admin, job, { caption: 'Worn pads' });
    photoPath = `/jobs/${job.id}/photos/${photo.id}`;
  });

  it('is refused when the job has 100 photos', async () => {
    await server.database.executeStatement(
      `INSERT INTO job_photos (job_id, media_id, is_shared, created_at)
       SELECT $1, $2, false, now() FROM generate_series(1, 98)`,
      [job.id, photo.media.id],
    );
    await addJobPhoto(admin, job);

    await expect(addJobPhoto(admin, job)).rejects.toThrow('PHOTO_LIMIT');
  });

  it('is hidden from the customer by default', async () => {
    expect((await readBody(owner.get(`/me/jobs/${job.id}`))).photos).toEqual([]);
  });

  it('appears on the tracking link once it is shared', async () => {
    await readBody(admin.patch(photoPath).send({ isShared: true }));

    const { photos } = await readBody(owner.get(`/tracking/${getTrackingToken(job)}`));

    expect(photos).toMatchObject([{ id: photo.id, caption: 'Worn pads' }]);
  });

  it('is added once per idempotency key', async () => {
    const { id: mediaId } = await uploadMedia(admin);
    const sendRequest = () =>
      readBody(
        admin.post(`/jobs/${job.id}/photos`).set('Idempotency-Key', 'key').send({ mediaId }),
      );

    await Promise.all([sendRequest(), sendRequest()]);

    expect(await listJobPhotos(admin, job)).toHaveLength(2);
  });

  it("cannot use another user's upload", async () => {
    const { id: mediaId } = await uploadMedia(owner);

    expect((await admin.post(`/jobs/${job.id}/photos`).send({ mediaId })).status).toBe(404);
  });

  it('keeps its file', async () => {
    expect(await isStoredAfterCleanup(photo.media)).toBe(true);
  });

  it('loses its file after deletion', async () => {
    await readBody(admin.delete(photoPath));

    expect(await isStoredAfterCleanup(photo.media)).toBe(false);
  });
});

describe('a receipt', () => {
  let vehicle;
  let receipt;
  let entryPath;

  beforeEach(async () => {
    vehicle = await getFirstOwnVehicle(owner);
    receipt = await uploadMedia(owner);
    const entry = await createLogEntry(owner, vehicle, { receiptMediaId: receipt.id });
    entryPath = `/me/service-records/${entry.id}`;
  });

  it('stays when another field is edited', async () => {
    await readBody(owner.patch(entryPath).send({ cost: 40 }));

    const { items } = await readBody(owner.get(`/me/vehicles/${vehicle.id}/service-records`));

    expect(items).toMatchObject([{ receipt: { id: receipt.id } }]);
  });

  it.each([
    ['a new entry', (body) => requestLogEntry(owner, vehicle, body)],
    ['an edited entry', (body) => owner.patch(entryPath).send(body)],
  ])("of %s cannot use another user's upload", async (_name, sendRequest) => {
    const { id } = await uploadMedia(admin);

    expect((await sendRequest({ receiptMediaId: id })).status).toBe(404);
  });

  it('keeps its file', async () => {
    expect(await isStoredAfterCleanup(receipt)).toBe(true);
  });

  it('loses its file after removal', async () => {
    await readBody(owner.patch(entryPath).send({ receiptMediaId: null }));

    expect(await isStoredAfterCleanup(receipt)).toBe(false);
  });
});
