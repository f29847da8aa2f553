import { readdir } from 'node:fs/promises';
import { minutesInDay } from 'date-fns/constants';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { Config } from '../../src/common/config.js';
import { MediaSigner } from '../../src/common/media/media-signer.service.js';
import { MediaStorage } from '../../src/common/media/media-storage.js';
import { buildImage, requestUpload, uploadMedia } from '../factories/media.js';
import { signUpUser } from '../factories/users.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { runScheduledTask, useDedicatedServer } from '../support/test-server.js';

const server = useDedicatedServer({ logLevel: 'silent' });

/** Black, with a white left half. */
const SVG = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400">
     <rect width="800" height="400"/><rect width="400" height="400" fill="white"/>
   </svg>`,
);

let user;

beforeAll(async () => {
  user = await signUpUser(server);
});

function requestFile(url) {
  return createApiClient(server).get(url);
}

async function countStoredFiles() {
  const { mediaDirectory } = server.app.get(Config);
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

async function createTruncatedImage(format) {
  const content = await sharp(SVG).toFormat(format).toBuffer();
  return content.subarray(0, Math.floor(content.length * 0.7));
}

describe.each([
  ['url', { width: 400, height: 800 }],
  ['thumbnailUrl', { width: 256, height: 512 }],
])('the %s of a photo with EXIF orientation 6', (urlName, expectedSize) => {
  let content;

  beforeAll(async () => {
    const photo = await sharp(SVG).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    content = await readBody(requestFile((await uploadMedia(user, photo))[urlName]));
  });

  it('is upright', async () => {
    const { data, info } = await sharp(content)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const topRightPixel = data[info.width - 1];

    expect({ ...info, topRightPixel }).toMatchObject({ ...expectedSize, topRightPixel: 255 });
  });

  it('has no EXIF', async () => {
    expect((await sharp(content).metadata()).exif).toBeUndefined();
  });
});

describe('an upload', () => {
  it.each([
    ['text', { code: 'INVALID_IMAGE' }, () => Buffer.from('not an image')],
    ['an empty file', { code: 'INVALID_IMAGE' }, () => Buffer.alloc(0)],
    ['an SVG', { code: 'INVALID_IMAGE' }, () => SVG],
    ['a truncated JPEG', { code: 'INVALID_IMAGE' }, () => createTruncatedImage('jpeg')],
    ['a truncated PNG', { code: 'INVALID_IMAGE' }, () => createTruncatedImage('png')],
    [
      'over 15 MB',
      { code: 'IMAGE_TOO_LARGE', message: expect.stringContaining('15 MB') },
      () => Buffer.alloc(15 * 1024 * 1024 + 1),
    ],
    [
      'over 50 megapixels',
      { code: 'IMAGE_TOO_LARGE', message: expect.stringContaining('50 megapixels') },
      () =>
        sharp({ create: { width: 10_000, height: 5001, channels: 3, background: 'red' } })
          .jpeg()
          .toBuffer(),
    ],
  ])('of %s is refused and leaves no file', async (_name, expectedError, createContent) => {
    const initialFileCount = await countStoredFiles();

    const response = await requestUpload(user, await createContent());

    expect(response.body).toMatchObject(expectedError);
    expect(await countStoredFiles()).toBe(initialFileCount);
  });

  it('without a file names the field', async () => {
    expect((await user.post('/media')).body.fieldErrors).toHaveProperty('file');
  });

  it('leaves no file when storing the thumbnail fails', async () => {
    const initialFileCount = await countStoredFiles();
    const storage = server.app.get(MediaStorage);
    const writeFile = storage.writeFile.bind(storage);
    const spy = vi.spyOn(storage, 'writeFile');
    spy.mockImplementationOnce(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));
    onTestFinished(() => spy.mockRestore());

    const response = await requestUpload(user);

    expect(response.status).toBe(500);
    expect(await countStoredFiles()).toBe(initialFileCount);
  });

  it('returns the same ID when it is repeated concurrently', async () => {
    const content = buildImage();

    const [first, second] = await Promise.all([
      uploadMedia(user, content),
      uploadMedia(user, content),
    ]);

    expect(second.id).toBe(first.id);
  });

  it.each([
    [23, 200],
    [25, 404],
  ])(
    'that is unattached for %i hours answers %i after the cleanup',
    async (hourCount, expectedStatus) => {
      const { id } = await uploadMedia(user);
      server.clock.advanceMinutes(hourCount * 60);

      await runScheduledTask(server, 'delete_unreferenced_media');

      const { url } = server.app.get(MediaSigner).signMedia(id);
      expect((await requestFile(url)).status).toBe(expectedStatus);
    },
  );
});

describe('a signed URL', () => {
  it('is cacheable and loads on another origin', async () => {
    const response = await requestFile((await uploadMedia(user)).url);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=86400, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('is constant within a UTC day', async () => {
    const content = buildImage();
    server.clock.setTime('2027-03-01T00:10:00Z');
    const { url } = await uploadMedia(user, content);

    server.clock.setTime('2027-03-01T23:50:00Z');

    expect((await uploadMedia(user, content)).url).toBe(url);
  });

  it('expires within two days', async () => {
    const { url } = await uploadMedia(user);

    server.clock.advanceMinutes(2 * minutesInDay);

    expect((await requestFile(url)).status).toBe(404);
  });

  it.each([
    ['expires=', 'expires=9'],
    ['signature=', 'signature=x'],
    ['/thumbnail', '/full'],
  ])('answers 404 when %s is changed to %s', async (original, replacement) => {
    const { thumbnailUrl } = await uploadMedia(user);

    expect((await requestFile(thumbnailUrl.replace(original, replacement))).status).toBe(404);
  });
});
