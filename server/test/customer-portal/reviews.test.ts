import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob, createOwnerJob } from '../factories/jobs.js';
import { createReview, requestReview } from '../factories/reviews.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function getLocation() {
  return readBody(admin.get(`/locations/${admin.locationId}`));
}

it("shows an owner's review on the job, with the first name only", async () => {
  const owner = await createOwner(server, { name: 'Alex Morgan' });
  const job = await advanceJob(admin, await createOwnerJob(admin, owner), 'delivered');

  await readBody(owner.post(`/me/jobs/${job.id}/review`).send({ stars: 4, text: 'Fair' }));

  const { review } = await readBody(owner.get(`/me/jobs/${job.id}`));
  expect(review).toMatchObject({ stars: 4, text: 'Fair', reviewerFirstName: 'Alex' });
});

it('rejects a review before delivery', async () => {
  const response = await requestReview(server, await createJob(admin));

  expect(response.body.code).toBe('JOB_NOT_DELIVERED');
});

it('counts one of two concurrent reviews of a job', async () => {
  const job = await advanceJob(admin, await createJob(admin), 'delivered');

  const responses = await Promise.all([requestReview(server, job), requestReview(server, job)]);

  expect(responses.map(({ body }) => body.code)).toContain('ALREADY_REVIEWED');
  expect(await getLocation()).toMatchObject({ rating: 5, reviewCount: 1 });
});

it('rates a location by the mean of its reviews', async () => {
  await Promise.all([5, 5, 4].map((stars) => createReview(admin, { stars })));

  expect(await getLocation()).toMatchObject({ rating: 4.7, reviewCount: 3 });
});

it('pages reviews newest first', async () => {
  await createReview(admin, { stars: 1 });
  await createReview(admin, { stars: 2 });

  const reviews = await listAllItems(admin, `/locations/${admin.locationId}/reviews`, { limit: 1 });

  expect(reviews.map((review) => review.stars)).toEqual([2, 1]);
});
