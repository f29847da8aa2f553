import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_ITEM_NAMES } from '../../src/job-content/inspections/inspection-rules.js';
import { sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import {
  listInspectionItems,
  recordResult,
  requestInspectionShare,
  requestQuote,
  URGENT_RESULT,
} from '../factories/inspections.js';
import { createJob, getTrackedJob } from '../factories/jobs.js';
import { addJobPhoto } from '../factories/media.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
const ITEM_PHOTO = { inspectionItemName: URGENT_RESULT.name };
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function requestChecklist(itemNames) {
  return admin.put('/checklist').send({ itemNames });
}

function requestRemainingGood(itemNames) {
  return admin.post(`/jobs/${job.id}/inspection/remaining-good`).send({ itemNames });
}

async function getUrgentItem() {
  return (await listInspectionItems(admin, job)).find(({ name }) => name === URGENT_RESULT.name);
}

describe('the checklist', () => {
  it('has a default', async () => {
    expect(await readBody(admin.get('/checklist'))).toEqual({ itemNames: DEFAULT_ITEM_NAMES });
  });

  it.each([[[]], [['Horn', ' horn ']], [[' ']]])('rejects the names %j', async (itemNames) => {
    expect((await requestChecklist(itemNames)).status).toBe(400);
  });

  it('does not change a started inspection', async () => {
    const { items: expectedItems } = await recordResult(admin, job);

    await readBody(requestChecklist(['Horn']));

    expect((await recordResult(admin, job)).items).toEqual(expectedItems);
  });
});

describe('a result', () => {
  it('is kept for an item that the checklist no longer has', async () => {
    await readBody(requestChecklist(['Horn']));

    const { items } = await recordResult(admin, job);

    expect(items).toMatchObject([{ name: 'Horn', rating: null }, URGENT_RESULT]);
  });

  it('keeps its note when only the rating changes', async () => {
    await recordResult(admin, job);

    await recordResult(admin, job, { rating: 'advisory', note: undefined });

    expect(await getUrgentItem()).toMatchObject({ ...URGENT_RESULT, rating: 'advisory' });
  });

  it('is not overwritten by marking the rest good', async () => {
    await readBody(requestChecklist(['Horn']));
    await recordResult(admin, job);

    const { items } = await readBody(requestRemainingGood(['Horn', URGENT_RESULT.name]));

    expect(items).toMatchObject([{ rating: 'good' }, URGENT_RESULT]);
  });

  it('is not overwritten by the replay of an earlier request', async () => {
    const idempotencyKey = randomUUID();
    const sendGoodResult = () =>
      readBody(
        admin
          .post(`/jobs/${job.id}/inspection/results`)
          .set('Idempotency-Key', idempotencyKey)
          .send({ ...URGENT_RESULT, rating: 'good' }),
      );
    await sendGoodResult();
    await recordResult(admin, job);

    await sendGoodResult();

    expect(await getUrgentItem()).toMatchObject(URGENT_RESULT);
  });

  it('is rejected above 200 items', async () => {
    const itemNames = Array.from({ length: 201 }, (_, index) => `Item ${index}`);

    expect((await requestRemainingGood(itemNames)).status).toBe(400);
  });
});

describe('quoting a finding', () => {
  it.each([
    ['urgent', false],
    ['advisory', true],
  ])('gives a draft line for rating %s with isOptional %s', async (rating, isOptional) => {
    await recordResult(admin, job, { rating });

    expect(await readBody(requestQuote(admin, job))).toMatchObject({
      description: URGENT_RESULT.name,
      status: 'draft',
      isOptional,
    });
  });

  it('is rejected the second time', async () => {
    await recordResult(admin, job);
    await readBody(requestQuote(admin, job));

    expect((await requestQuote(admin, job)).body.code).toBe('FINDING_ALREADY_QUOTED');
  });

  it('is possible again after the line is removed', async () => {
    await recordResult(admin, job);
    const line = await readBody(requestQuote(admin, job));

    await readBody(admin.delete(`/line-items/${line.id}`));

    expect((await requestQuote(admin, job)).status).toBe(201);
  });
});

it('rejects sharing an inspection without a rating', async () => {
  expect((await requestInspectionShare(admin, job)).status).toBe(400);
});

describe('the customer', () => {
  let photo;

  beforeEach(async () => {
    await recordResult(admin, job, { name: 'Front brakes', rating: 'good', note: null });
    await recordResult(admin, job);
    photo = await addJobPhoto(admin, job, { ...ITEM_PHOTO, isShared: true });
  });

  it('receives the shared report on the tracking link, urgent finding and photo first', async () => {
    await readBody(requestInspectionShare(admin, job));

    expect((await getTrackedJob(createApiClient(server), job)).inspection.findings).toMatchObject([
      { ...URGENT_RESULT, photos: [{ id: photo.id }] },
      { name: 'Front brakes', photos: [] },
    ]);
  });

  it('receives nothing while the report is unshared and its line is a draft', async () => {
    await readBody(requestQuote(admin, job));

    expect(await getTrackedJob(createApiClient(server), job)).toMatchObject({
      inspection: { findings: [] },
      photos: [],
    });
  });

  it('receives only the finding of a sent line while the report is unshared', async () => {
    const line = await readBody(requestQuote(admin, job));

    await sendLines(admin, job);

    expect((await getTrackedJob(createApiClient(server), job)).inspection.findings).toMatchObject([
      { lineItemId: line.id, photos: [{ id: photo.id }] },
    ]);
  });

  it('is notified once when the report is shared twice', async () => {
    await readBody(requestInspectionShare(admin, job));
    await readBody(requestInspectionShare(admin, job));

    const messages = await listSentMessages(server, job.customerPhone);
    expect(messages.filter(({ text }) => text.includes('inspection report'))).toHaveLength(1);
  });
});
