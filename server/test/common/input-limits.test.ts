import { beforeEach, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { buildJobInput } from '../factories/jobs.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

describe.each([
  ['name', 200, (name) => ({ customer: { name } })],
  ['note', 4000, (complaint) => ({ complaint })],
])('a %s, limited to %i characters', (_description, maxLength, buildOverrides) => {
  function requestJob(length) {
    return admin.post('/jobs').send(buildJobInput(admin, buildOverrides('x'.repeat(length))));
  }

  it('is accepted at the limit', async () => {
    expect((await requestJob(maxLength)).ok).toBe(true);
  });

  it('is refused above the limit, and stores nothing', async () => {
    const response = await requestJob(maxLength + 1);

    expect(response.body.message).toContain(`${maxLength} characters`);
    expect(await listAllItems(admin, '/customers')).toEqual([]);
  });
});

it('refuses a page size above 100', async () => {
  const response = await admin.get('/jobs').query({ limit: 101 });

  expect(response.body.fieldErrors.limit).toContain('100');
});
