import { Readable } from 'node:stream';
import { beforeEach, expect, it, vi } from 'vitest';
import { Config } from '../../src/common/config.js';
import { MediaStorage } from '../../src/common/media/media-storage.js';
import { createGarage } from '../factories/garages.js';
import { buildImage, requestUpload, uploadMedia } from '../factories/media.js';
import { createStaffMember } from '../factories/staff.js';
import { signUpUser } from '../factories/users.js';
import { useDedicatedServer } from '../support/test-server.js';

const server = useDedicatedServer({ logLevel: 'silent' });

function setQuota(megabytes) {
  server.app.get(Config).uploadQuotaMegabytes = { garage: megabytes, account: megabytes };
}

/** Uploads `content`, and sets every quota to its stored size. */
async function fillQuota(client, content = buildImage()) {
  const { id } = await uploadMedia(client, content);
  const { byteCount } = await server.database.queryRow(
    'SELECT byte_count FROM media WHERE id = $1',
    [id],
  );
  setQuota(byteCount / 1024 ** 2);
}

beforeEach(() => setQuota(Infinity));

it("refuses an upload above an account's quota", async () => {
  const user = await signUpUser(server);
  await fillQuota(user);

  const { status, body } = await requestUpload(user);

  expect([status, body.code]).toEqual([507, 'UPLOAD_QUOTA_EXCEEDED']);
});

it("shares a garage's quota between its staff", async () => {
  const admin = await createGarage(server);
  await fillQuota(await createStaffMember(admin));

  expect((await requestUpload(admin)).status).toBe(507);
});

it("does not count another garage's uploads", async () => {
  await fillQuota(await createGarage(server));

  expect((await requestUpload(await createGarage(server))).status).toBe(201);
});

it('accepts a repeated upload above the quota', async () => {
  const user = await signUpUser(server);
  const content = buildImage();
  await uploadMedia(user, content);
  setQuota(0);

  expect((await requestUpload(user, content)).status).toBe(201);
});

it('reports a full disk', async () => {
  const user = await signUpUser(server);
  const storage = server.app.get(MediaStorage);
  const writeFile = storage.writeFile.bind(storage);
  const failingContent = new Readable({
    read() {
      this.destroy(Object.assign(new Error('write'), { code: 'ENOSPC' }));
    },
  });
  vi.spyOn(storage, 'writeFile').mockImplementation((key) => writeFile(key, failingContent));

  const { status, body } = await requestUpload(user);

  expect([status, body.code]).toEqual([507, 'MEDIA_STORE_FULL']);
});
