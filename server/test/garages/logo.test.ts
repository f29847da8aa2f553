import { minutesInDay } from 'date-fns/constants';
import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createInvoice } from '../factories/invoices.js';
import { uploadMedia } from '../factories/media.js';
import { signUpUser } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { runScheduledTask, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function requestLogoUpdate(logoMediaId) {
  return admin.patch(`/garages/${admin.garage.id}`).send({ logoMediaId });
}

async function addLogo() {
  await readBody(requestLogoUpdate((await uploadMedia(admin)).id));
}

async function cleanUpMedia() {
  server.clock.advanceMinutes(2 * minutesInDay);
  await runScheduledTask(server, 'delete_unreferenced_media');
}

async function hasPdfImage(invoice) {
  return (await readBody(admin.get(`/invoices/${invoice.id}/pdf`))).includes('/Subtype /Image');
}

it('serves the logo to an owner through the directory', async () => {
  await addLogo();
  const owner = await signUpUser(server);

  const { logo } = await readBody(owner.get(`/locations/${admin.locationId}`));

  expect((await owner.get(logo.thumbnailUrl)).type).toBe('image/jpeg');
});

it("rejects another user's upload", async () => {
  const media = await uploadMedia(await signUpUser(server));

  expect((await requestLogoUpdate(media.id)).status).toBe(404);
});

it('deletes only the replaced logo in the media cleanup', async () => {
  await addLogo();
  await createInvoice(admin);
  await addLogo();
  await addLogo();

  await cleanUpMedia();

  const rows = await server.database.queryRows('SELECT id FROM media WHERE uploader_user_id = $1', [
    admin.user.id,
  ]);
  expect(rows).toHaveLength(2);
});

it('keeps a removed logo on an issued invoice', async () => {
  await addLogo();
  const invoice = await createInvoice(admin);

  await readBody(requestLogoUpdate(null));
  await cleanUpMedia();

  expect(await hasPdfImage(invoice)).toBe(true);
});

it('adds no logo to an earlier invoice', async () => {
  const invoice = await createInvoice(admin);

  await addLogo();

  expect(await hasPdfImage(invoice)).toBe(false);
});
