import { expect, it } from 'vitest';
import { hashText } from '../../src/common/tokens.js';
import { LABOUR_LINE } from '../factories/estimates.js';
import { buildJobInput } from '../factories/jobs.js';
import { readBody } from '../support/api-client.js';
import { useReleasedServer } from './released-server.js';
import { RELEASED_RECORDS } from './restore-released-data.js';

const { admin, jobs, locationId } = RELEASED_RECORDS;
const jobId = jobs.received.id;

// Like those of release 1.0.0, these responses lack fields that today's schemas require.
const REQUESTS_BY_KEY = {
  job: { path: '/jobs', body: buildJobInput({ locationId }), response: { id: jobId } },
  stage: {
    path: `/jobs/${jobId}/stage`,
    body: { stage: 'inspection', expectedStage: 'received' },
    response: { id: jobId },
  },
  booking: {
    path: '/bookings',
    body: { locationId, start: RELEASED_RECORDS.recordedAt },
    response: { vehicle: { plate: 'ABC1234' } },
  },
  message: {
    path: `/jobs/${jobId}/messages`,
    body: { text: 'Ready' },
    response: { sender: 'staff' },
  },
  line: { path: `/jobs/${jobId}/line-items`, body: LABOUR_LINE, response: { isUsed: false } },
  service: {
    path: `/jobs/${jobId}/services`,
    body: { serviceId: crypto.randomUUID() },
    response: { items: [{ isUsed: false }] },
  },
  estimate: {
    path: `/jobs/${jobId}/estimate/send`,
    body: {},
    response: { previouslyApprovedTotal: 0 },
  },
};

function createKeyInsert([key, { path, body, response }]) {
  const requestHash = hashText(JSON.stringify(['POST', path, body]));
  return `INSERT INTO public.idempotency_keys
    VALUES ('${admin.userId}', '${key}', '${requestHash}', '${JSON.stringify(response)}', now());`;
}

const clients = useReleasedServer(Object.entries(REQUESTS_BY_KEY).map(createKeyInsert).join(''));

function repeatRequest(key) {
  const { path, body } = REQUESTS_BY_KEY[key];
  return clients.admin.post(path).set('Idempotency-Key', key).send(body);
}

it.each(['job', 'stage'])('returns the job for a repeated released %s request', async (key) => {
  expect((await readBody(repeatRequest(key))).number).toBe(jobs.received.number);
});

it.each(['booking', 'message', 'line', 'service', 'estimate'])(
  'refuses to repeat a released %s request',
  async (key) => {
    expect((await repeatRequest(key)).body).toMatchObject({
      code: 'IDEMPOTENCY_KEY_REUSED',
      message: expect.stringContaining('outdated schema'),
    });
  },
);
