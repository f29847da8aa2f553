import { minutesInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob, getTrackingToken } from '../factories/jobs.js';
import { createApiClient } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it.each([
  ['ready', 365, { stage: 'ready' }],
  ['delivered', 89, { stage: 'delivered' }],
  ['delivered', 91, { code: 'TRACKING_LINK_EXPIRED' }],
])(
  'answers the link of a job at %s after %i days with %o',
  async (stage, dayCount, expectedBody) => {
    const admin = await createGarage(server);
    const job = await advanceJob(admin, await createJob(admin), stage);
    server.clock.advanceMinutes(dayCount * minutesInDay);

    const response = await createApiClient(server).get(`/tracking/${getTrackingToken(job)}`);

    expect(response.body).toMatchObject(expectedBody);
  },
);

it.each([
  [89, { estimateStatus: 'sent' }],
  [91, { code: 'TRACKING_LINK_EXPIRED' }],
])('answers an expired link %i days after a new SMS with %o', async (dayCount, expectedBody) => {
  const admin = await createGarage(server);
  const job = await advanceJob(admin, await createJob(admin), 'delivered');
  server.clock.advanceMinutes(100 * minutesInDay);
  await sendLines(admin, job);
  server.clock.advanceMinutes(dayCount * minutesInDay);

  const response = await createApiClient(server).get(`/tracking/${getTrackingToken(job)}`);

  expect(response.body).toMatchObject(expectedBody);
});
