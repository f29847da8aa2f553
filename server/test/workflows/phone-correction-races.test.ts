import { beforeEach, describe, expect, it, vi } from 'vitest';
import { TrackingService } from '../../src/jobs/tracking/tracking.service.js';
import { correctCustomerPhone } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { deliverJob } from '../factories/history.js';
import { createOwnerJob, getTrackingToken } from '../factories/jobs.js';
import { sendStaffMessage } from '../factories/messages.js';
import { createOwner } from '../factories/users.js';
import { createApiClient } from '../support/api-client.js';
import { interruptRequest } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await deliverJob(admin, await createOwnerJob(admin, owner));
});

describe('a tracking link that is replaced after its token was resolved', () => {
  function postDuringCorrection(path, body) {
    const service = server.app.get(TrackingService);
    vi.spyOn(service, 'resolveJobId').mockImplementationOnce(async (token) => {
      const jobId = await service.resolveJobId(token);
      await correctCustomerPhone(admin, job);
      return jobId;
    });
    return createApiClient(server)
      .post(`/tracking/${getTrackingToken(job)}/${path}`)
      .send(body);
  }

  it.each([
    ['messages', { text: 'Not my car' }],
    ['review', { stars: 1 }],
    ['share-link', undefined],
  ])('cannot post to %s', async (path, body) => {
    expect((await postDuringCorrection(path, body)).status).toBe(404);
  });

  it('cannot mark messages as read', async () => {
    const { id: lastMessageId } = await sendStaffMessage(admin, job);

    expect((await postDuringCorrection('messages/read', { lastMessageId })).status).toBe(404);
  });
});

it('refuses a review that the previous account sends during the correction', async () => {
  const request = owner
    .post(`/me/jobs/${job.id}/review`)
    .set('Idempotency-Key', job.id)
    .send({ stars: 1 });

  const response = await interruptRequest(
    server,
    request,
    () => correctCustomerPhone(admin, job),
    'idempotency_keys',
  );

  expect(response.status).toBe(404);
});
