import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { getMediaBucket } from '../src/common/media/media-environment.js';
import { S3MediaStorage } from '../src/common/media/s3-media-storage.js';
import { requestUpload, uploadMedia } from '../test/factories/media.js';
import { signUpUser } from '../test/factories/users.js';
import { createApiClient } from '../test/support/api-client.js';
import { useDeployment } from './support/deployment.js';
import { findFreePort } from './support/programs.js';

const deployment = useDeployment();
let bucketDirectory;
let bucketVariables;
let s3Server;
let user;

function startServer(variables = {}) {
  return deployment.startServer({ MEDIA_DIRECTORY: undefined, ...bucketVariables, ...variables });
}

beforeAll(async () => {
  bucketDirectory = join(deployment.directory, 'baylight');
  await mkdir(bucketDirectory);
  const port = await findFreePort();
  bucketVariables = {
    MEDIA_S3_URL: `http://127.0.0.1:${port}/baylight`,
    MEDIA_S3_REGION: 'us-east-1',
    MEDIA_S3_ACCESS_KEY_ID: 'access-key',
    MEDIA_S3_SECRET_ACCESS_KEY: 'secret-key',
  };
  const options = [`--addr=127.0.0.1:${port}`, '--auth-key=access-key,secret-key', '--config='];
  s3Server = await deployment.startProgram(
    'rclone',
    ['serve', 's3', ...options, deployment.directory],
    { port },
  );
  user = await signUpUser(await startServer());
});

it('stores both variants of a photo in the bucket', async () => {
  const { id } = await uploadMedia(user);

  expect(await readdir(bucketDirectory)).toEqual(
    expect.arrayContaining([`${id}-full.jpg`, `${id}-thumbnail.jpg`]),
  );
});

it('serves a signed URL from another process', async () => {
  const { url } = await uploadMedia(user);

  const { body } = await createApiClient(await startServer())
    .get(url)
    .expect(200);

  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1 });
});

it('answers 404 for an absent object', async () => {
  const { id, url } = await uploadMedia(user);
  await new S3MediaStorage(getMediaBucket(bucketVariables)).deleteFile(`${id}-full.jpg`);

  expect((await user.get(url)).status).toBe(404);
});

it('refuses to start with a wrong secret', async () => {
  await expect(startServer({ MEDIA_S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
    'A request to MEDIA_S3_URL failed: S3 returned 403',
  );
});

describe('an outage of the store', () => {
  beforeAll(() => s3Server.stopProgram());

  it('fails the health check', async () => {
    expect((await user.get('/health')).status).toBe(503);
  });

  it('answers an upload with 503', async () => {
    const { body } = await requestUpload(user).expect(503);

    expect(body.message).toBe('The media store is unavailable');
  });
});
