import { beforeEach, describe, expect, it } from 'vitest';
import {
  addLineItem,
  approveLines,
  declineLines,
  PART_LINE,
  requestResponse,
  sendLines,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import {
  advanceJob,
  createJob,
  getTrackingToken,
  reloadJob,
  requestStageMove,
} from '../factories/jobs.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function approveByLink(estimate) {
  return admin
    .post(`/tracking/${getTrackingToken(job)}/estimates/${estimate.id}/response`)
    .send({ status: 'approved' });
}

describe('sending', () => {
  it('is refused without a line', async () => {
    expect((await admin.post(`/jobs/${job.id}/estimate/send`)).body.code).toBe('NOTHING_TO_SEND');
  });

  it('stores the totals', async () => {
    expect(await sendLines(admin, job)).toMatchObject({
      version: 1,
      subtotal: 120,
      tax: 24,
      total: 144,
    });
  });

  it('moves the job to awaiting_approval', async () => {
    await sendLines(admin, job);

    expect((await reloadJob(admin, job)).stage).toBe('awaiting_approval');
  });

  it("fixes the job's tax rate", async () => {
    await sendLines(admin, job);
    await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ taxRatePct: 5 }));

    expect((await sendLines(admin, job)).taxRatePct).toBe(20);
  });

  it('separates approved work from extra work', async () => {
    await approveLines(admin, job);

    expect(await sendLines(admin, job, [PART_LINE])).toMatchObject({
      lines: [
        { isPreviouslyApproved: true },
        { isPreviouslyApproved: true },
        { isPreviouslyApproved: false },
      ],
      previouslyApprovedTotal: 144,
      additionalTotal: 36,
      total: 180,
    });
  });

  it('does not show a later draft line to the customer', async () => {
    await sendLines(admin, job);
    await addLineItem(admin, job, { description: 'Draft line' });

    expect((await admin.get(`/tracking/${getTrackingToken(job)}`)).text).not.toContain(
      'Draft line',
    );
  });
});

describe('approval', () => {
  it('approves the lines and moves the job to in_progress', async () => {
    await approveLines(admin, job);

    expect(await reloadJob(admin, job)).toMatchObject({
      stage: 'in_progress',
      lineItems: [{ approved: true }, { approved: true }],
    });
  });

  it('does not cover a line that was added after sending', async () => {
    const estimate = await sendLines(admin, job, [PART_LINE]);
    await addLineItem(admin, job);

    await readBody(approveByLink(estimate));

    expect((await reloadJob(admin, job)).lineItems).toMatchObject([
      { approved: true },
      { approved: false },
    ]);
  });

  it('is not implied by a stage move', async () => {
    await sendLines(admin, job, [PART_LINE]);

    expect((await advanceJob(admin, job, 'in_progress')).lineItems).toMatchObject([
      { approved: false },
    ]);
  });

  it('never moves a job backwards', async () => {
    const estimate = await sendLines(admin, job);
    await advanceJob(admin, job, 'ready');

    await readBody(approveByLink(estimate));

    expect((await reloadJob(admin, job)).stage).toBe('ready');
  });

  it('keeps a delivered job delivered', async () => {
    await advanceJob(admin, job, 'delivered');

    await approveLines(admin, job);

    expect(await reloadJob(admin, job)).toMatchObject({
      stage: 'delivered',
      canCreateInvoice: true,
    });
  });

  it('stores who recorded it, how and when', async () => {
    expect(await approveLines(admin, job)).toMatchObject({
      respondedByName: 'Amira Malik',
      responseChannel: 'phone',
      respondedAt: expect.any(String),
    });
  });

  it('notifies staff', async () => {
    await readBody(approveByLink(await sendLines(admin, job)));

    expect(await listAllItems(admin, '/me/notifications')).toMatchObject([
      { kind: 'estimate_approved' },
    ]);
  });

  it("is refused with another job's tracking link", async () => {
    const estimate = await sendLines(admin, await createJob(admin));

    expect((await approveByLink(estimate)).status).toBe(404);
  });

  it.each([
    ['a newer version', () => sendLines(admin, job)],
    ['an edit', ({ lines }) => admin.patch(`/line-items/${lines[0].id}`).send({ qty: 3 })],
    ['an answer', (estimate) => requestResponse(admin, estimate, 'declined')],
    [
      'cancellation',
      async () =>
        requestStageMove(admin, await reloadJob(admin, job), 'cancelled', { note: 'Sold' }),
    ],
  ])('is refused after %s', async (_description, changeEstimate) => {
    const estimate = await sendLines(admin, job);
    await changeEstimate(estimate);

    expect((await approveByLink(estimate)).body.code).toBe('ESTIMATE_NOT_PENDING');
  });

  it('never bills a price that staff set concurrently', { repeats: 9 }, async () => {
    const estimate = await sendLines(admin, job, [PART_LINE]);
    const [approval] = await Promise.all([
      approveByLink(estimate),
      readBody(admin.patch(`/line-items/${estimate.lines[0].id}`).send({ unitPrice: 999 })),
    ]);

    expect(approval.status).toBeOneOf([200, 409]);
    expect((await admin.post(`/jobs/${job.id}/invoice`)).body.code).toBe('UNAPPROVED_LINES');
  });
});

describe('a decline', () => {
  async function getJobAfterDecline() {
    await declineLines(admin, job);
    return reloadJob(admin, job);
  }

  it('of the first estimate leaves the job at awaiting_approval', async () => {
    expect(await getJobAfterDecline()).toMatchObject({
      stage: 'awaiting_approval',
      estimateStatus: 'declined',
    });
  });

  it('of extra work returns the job to its previous stage', async () => {
    await approveLines(admin, job);
    await advanceJob(admin, job, 'quality_check');

    expect((await getJobAfterDecline()).stage).toBe('quality_check');
  });

  it('removes only the declined lines from the total', async () => {
    await approveLines(admin, job);

    expect((await getJobAfterDecline()).total).toBe(144);
  });
});
