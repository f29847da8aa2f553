import { expect, it } from 'vitest';
import { checkMediaVariables, mediaEnvironmentSchema } from './media-environment.js';

const BUCKET_VARIABLES = {
  MEDIA_S3_URL: 'https://s3.example.com/baylight',
  MEDIA_S3_ACCESS_KEY_ID: 'access-key',
  MEDIA_S3_SECRET_ACCESS_KEY: 'secret-key',
};

function listInvalidVariables(variables) {
  const { error } = mediaEnvironmentSchema.superRefine(checkMediaVariables).safeParse(variables);
  return error?.issues.map((issue) => issue.path.join()) ?? [];
}

it('accepts a bucket without a directory', () => {
  expect(listInvalidVariables(BUCKET_VARIABLES)).toEqual([]);
});

it.each([
  ['no store', { MEDIA_S3_URL: undefined }, 'MEDIA_DIRECTORY'],
  ['two stores', { MEDIA_DIRECTORY: '/media' }, 'MEDIA_DIRECTORY'],
  ['a bucket without a secret', { MEDIA_S3_SECRET_ACCESS_KEY: '' }, 'MEDIA_S3_SECRET_ACCESS_KEY'],
  ['credentials in the URL', { MEDIA_S3_URL: 'https://a:b@s3.example.com/c' }, 'MEDIA_S3_URL'],
])('rejects %s', (_description, overrides, expectedName) => {
  expect(listInvalidVariables({ ...BUCKET_VARIABLES, ...overrides })).toEqual([expectedName]);
});
