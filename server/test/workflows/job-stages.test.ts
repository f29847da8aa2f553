import { beforeEach, expect, it } from 'vitest';
import { sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob, getTrackingToken, requestStageMove } from '../factories/jobs.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function getLatestTimelineEvent() {
  const { timeline } = await readBody(admin.get(`/tracking/${getTrackingToken(job)}`));
  return timeline[0];
}

it('writes one event per stage, with its author', async () => {
  await readBody(requestStageMove(admin, job, 'inspection'));

  const { stageEvents } = await readBody(admin.get(`/jobs/${job.id}/activity`));

  expect(stageEvents).toMatchObject([
    { stage: 'inspection', byUserId: admin.user.id },
    { stage: 'received', byUserId: admin.user.id },
  ]);
});

it('rejects a jump over a stage', async () => {
  expect((await requestStageMove(admin, job, 'ready')).body.code).toBe('INVALID_STAGE_MOVE');
});

it('rejects a move that skips the approval of a pending estimate', async () => {
  await sendLines(admin, job);
  const startedJob = await advanceJob(admin, job, 'in_progress');

  const response = await requestStageMove(admin, startedJob, 'inspection', { note: 'Recheck' });

  expect(response.body.code).toBe('INVALID_STAGE_MOVE');
});

it('rejects a move from a stage that the job has left', async () => {
  await advanceJob(admin, job, 'in_progress');

  expect((await requestStageMove(admin, job, 'inspection')).body.code).toBe('STAGE_CONFLICT');
});

it('applies one of ten concurrent moves', async () => {
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => requestStageMove(admin, job, 'inspection')),
  );

  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

it.each(['received', 'cancelled'])(
  'requires a note to move from inspection to %s',
  async (stage) => {
    const response = await requestStageMove(
      admin,
      await advanceJob(admin, job, 'inspection'),
      stage,
    );

    expect(response.body.fieldErrors).toHaveProperty('note');
  },
);

it.each(['received', 'cancelled'])(
  'hides the note of a move from inspection to %s from the customer',
  async (stage) => {
    await readBody(
      requestStageMove(admin, await advanceJob(admin, job, 'inspection'), stage, {
        note: 'Wrong car',
      }),
    );

    expect(await getLatestTimelineEvent()).toMatchObject({ stage, note: null });
  },
);

it('shows the note of a forward move to the customer', async () => {
  await readBody(requestStageMove(admin, job, 'inspection', { note: 'On the lift now' }));

  expect((await getLatestTimelineEvent()).note).toBe('On the lift now');
});

it('clears "waiting for parts" when the job is ready', async () => {
  await readBody(admin.patch(`/jobs/${job.id}`).send({ isWaitingForParts: true }));

  expect((await advanceJob(admin, job, 'ready')).isWaitingForParts).toBe(false);
});

it('clears deliveredAt on a step back from delivered', async () => {
  const deliveredJob = await advanceJob(admin, job, 'delivered');

  const response = await requestStageMove(admin, deliveredJob, 'ready', {
    note: 'Not collected yet',
  });

  expect([deliveredJob.deliveredAt, response.body.deliveredAt]).toEqual([expect.any(String), null]);
});
