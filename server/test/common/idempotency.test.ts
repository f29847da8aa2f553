import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { buildJobInput, createJob, requestStageMove } from '../factories/jobs.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const HEADERS = { 'Idempotency-Key': 'key-1' };
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function requestJob(client, input) {
  return client.post('/jobs').set(HEADERS).send(input);
}

it('gives concurrent repeats the same job', async () => {
  const input = buildJobInput(admin);

  const responses = await Promise.all([requestJob(admin, input), requestJob(admin, input)]);

  expect(responses.map((response) => response.body.number)).toEqual(['JC-000001', 'JC-000001']);
});

it('returns the stored response before the conflict check', async () => {
  const job = await createJob(admin);
  const firstResponse = await requestStageMove(admin, job, 'inspection').set(HEADERS);

  const secondResponse = await requestStageMove(admin, job, 'inspection').set(HEADERS);

  expect([secondResponse.status, secondResponse.body]).toEqual([200, firstResponse.body]);
});

it('rejects a key that was used for a different request', async () => {
  await readBody(requestJob(admin, buildJobInput(admin)));

  const response = await requestJob(admin, buildJobInput(admin, { complaint: 'Oil change' }));

  expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
});

it('accepts a key again after its request failed', async () => {
  await requestJob(admin, buildJobInput(admin, { vehicle: { year: 2999 } })).expect(400);

  expect((await requestJob(admin, buildJobInput(admin))).status).toBe(201);
});

it("does not return another user's stored response", async () => {
  const input = buildJobInput(admin);
  await readBody(requestJob(admin, input));

  expect((await requestJob(await createGarage(server), input)).status).toBe(404);
});
