import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  addLineGroup,
  addLineItem,
  approveLines,
  buildRateInput,
  declineLines,
  LABOUR_LINE,
  PART_LINE,
  requestDirectApproval,
  sendLines,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { issueInvoice, requestInvoice } from '../factories/invoices.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { SHOP_SUPPLIES_FEE, updateGarageSettings } from '../factories/pricing.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const RATE_DISCOUNT = buildRateInput('discount', 10);
const RATE_FEE = buildRateInput('fee', 10);

const server = useTestServer();
let admin;
let job;

function useJob(settings = {}) {
  beforeAll(async () => {
    admin = await createGarage(server, { taxRatePct: 0 });
    await updateGarageSettings(admin, settings);
  });
  beforeEach(async () => {
    job = await createJob(admin);
  });
}

async function previewRequiredWork(lines) {
  const estimate = await sendLines(admin, job, lines);
  const declinedLineIds = estimate.lines.filter((line) => line.isOptional).map(({ id }) => id);
  return readBody(admin.post(`/estimates/${estimate.id}/preview`).send({ declinedLineIds }));
}

describe('a discount with ratePct', () => {
  useJob();
  let discount;

  beforeEach(async () => {
    [discount] = (await approveLines(admin, job, [RATE_DISCOUNT, LABOUR_LINE])).lines;
  });

  it('has a calculated unitPrice', () => {
    expect(discount).toMatchObject({
      ratePct: 10,
      qty: 1,
      unitPrice: -9,
      total: -9,
      taxable: null,
    });
  });

  it('follows work that is approved later', async () => {
    await approveLines(admin, job, [PART_LINE]);

    expect((await issueInvoice(admin, job)).total).toBe(108);
  });

  it('does not follow declined work', async () => {
    await declineLines(admin, job, [PART_LINE]);

    expect((await issueInvoice(admin, job)).total).toBe(81);
  });

  it('needs an approval for a lower rate', async () => {
    expect(await updateLineItem(admin, discount, { ratePct: 5 })).toMatchObject({
      status: 'draft',
      total: -4.5,
      previousValues: { ratePct: 10, total: -9 },
    });
  });

  it('stays approved until its removal is answered', async () => {
    await admin.delete(`/line-items/${discount.id}`).expect(204);

    expect(await reloadJob(admin, job)).toMatchObject({ total: 90, approvedTotal: 81 });
  });

  it('gets its declined rate back from a revision', async () => {
    await updateLineItem(admin, discount, { ratePct: 5 });
    await declineLines(admin, job, []);

    expect(await readBody(admin.post(`/jobs/${job.id}/estimate/revision`))).toMatchObject({
      total: 85.5,
      approvedTotal: 81,
    });
  });
});

describe('a fee that staff add', () => {
  useJob();

  it('needs an approval', async () => {
    await approveLines(admin, job);
    await addLineItem(admin, job, RATE_FEE);

    expect((await reloadJob(admin, job)).unapprovedWork).toMatchObject([
      { additionalSubtotal: 12 },
    ]);
  });

  it('can be billed alone', async () => {
    await approveLines(admin, job, [
      { kind: 'fee', description: 'Storage', qty: 3, unitPrice: 20 },
    ]);

    expect((await issueInvoice(admin, job)).total).toBe(60);
  });

  it('is repriced in the preview of a partial approval', async () => {
    const preview = await previewRequiredWork([
      LABOUR_LINE,
      { ...PART_LINE, isOptional: true },
      RATE_FEE,
    ]);

    expect(preview).toMatchObject({
      total: 99,
      repricedLines: [{ total: 9 }],
      repricedGroups: [{ subtotal: 9 }],
    });
  });

  it('cannot extend its approved rate from its group to the whole job', async () => {
    const group = await addLineGroup(admin, job, { lines: [PART_LINE, RATE_FEE] });
    await approveLines(admin, job, [LABOUR_LINE]);

    const response = await admin.patch(`/line-items/${group.lines[1].id}`).send({ groupId: null });

    expect(response.body.code).toBe('EXCEEDS_APPROVED_TOTAL');
  });
});

describe('an automatic fee', () => {
  useJob({ automaticFees: [SHOP_SUPPLIES_FEE, { description: 'Disposal', amount: 4 }] });

  it.each([
    ['NOTHING_TO_SEND', () => admin.post(`/jobs/${job.id}/estimate/send`)],
    ['NOTHING_TO_APPROVE', () => requestDirectApproval(admin, job)],
    ['NO_APPROVED_LINES', () => requestInvoice(admin, job)],
  ])('answers %s without work', async (expectedCode, sendRequest) => {
    expect((await sendRequest()).body.code).toBe(expectedCode);
  });

  it('is not a group', async () => {
    expect((await sendLines(admin, job, [LABOUR_LINE])).groups).toHaveLength(1);
  });

  it('is billed with the work of its kinds', async () => {
    await approveLines(admin, job);

    expect((await issueInvoice(admin, job)).lines.map(({ total }) => total)).toEqual([
      90, 30, 4.5, 4,
    ]);
  });

  it('is repriced in the preview of a partial approval', async () => {
    const preview = await previewRequiredWork([LABOUR_LINE, { isOptional: true }]);

    expect(preview.jobDiscounts).toMatchObject([{ total: 4.5 }, { total: 4 }]);
  });

  it('is billed at its approved rate after an unanswered increase', async () => {
    await approveLines(admin, job, [LABOUR_LINE]);
    await updateLineItem(admin, job.lineItems[0], { ratePct: 10 });

    expect((await issueInvoice(admin, job, { shouldOmitUnapprovedLines: true })).total).toBe(98.5);
  });

  it('can be deleted without an approval', async () => {
    await approveLines(admin, job, [LABOUR_LINE]);
    await admin.delete(`/line-items/${job.lineItems[0].id}`).expect(204);

    expect((await issueInvoice(admin, job)).total).toBe(94);
  });
});

describe('a fee with ratePct and no other work', () => {
  useJob({ automaticFees: [{ description: 'Disposal', amount: 4 }] });

  it('cannot be approved', async () => {
    const preview = await previewRequiredWork([{ ...LABOUR_LINE, isOptional: true }, RATE_FEE]);

    expect(preview).toMatchObject({ total: 0, canApprove: false });
  });

  it('remains a draft that cannot be sent', async () => {
    await addLineItem(admin, job, RATE_FEE);

    expect(await reloadJob(admin, job)).toMatchObject({
      groups: [{ title: RATE_FEE.description, status: 'draft' }],
      canSendEstimate: false,
    });
  });
});
