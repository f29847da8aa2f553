import { beforeEach, describe, expect, it } from 'vitest';
import {
  addLineItem,
  approveLines,
  buildDiscount,
  declineLines,
  PART_LINE,
  requestDirectApproval,
  sendLines,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { issueInvoice, requestInvoice, requestVoid } from '../factories/invoices.js';
import { advanceJob, createJob, getTrackedJob, reloadJob } from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import { readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const APPROVED_TOTAL = 378.88;
const OMIT_UNAPPROVED = { shouldOmitUnapprovedLines: true };

const server = useTestServer();
let admin;
let job;
let labour;
let part;

beforeEach(async () => {
  admin = await createGarage(server, { taxRatePct: 8.25 });
  job = await createJob(admin);
  const { lines } = await approveLines(admin, job, [
    { qty: 3, unitPrice: 100 },
    { ...PART_LINE, unitPrice: 50 },
  ]);
  [labour, part] = lines;
});

async function getInvoiceTotal(input?) {
  return (await issueInvoice(admin, job, input)).total;
}

describe('an edit within the approval', () => {
  it.each([
    [{ description: 'Replace front brakes' }, APPROVED_TOTAL],
    [{ qty: 2 }, 270.63],
    [{ taxable: false }, 354.13],
  ])('%o is invoiced at %d', async (update, expectedTotal) => {
    await updateLineItem(admin, labour, update);

    expect(await getInvoiceTotal()).toBe(expectedTotal);
  });

  it('can return to the approved values', async () => {
    await updateLineItem(admin, labour, { qty: 2 });
    await updateLineItem(admin, labour, { qty: 3 });

    expect(await getInvoiceTotal()).toBe(APPROVED_TOTAL);
  });

  it('is billed by the reissue of a void invoice', async () => {
    await readBody(requestVoid(admin, await issueInvoice(admin, job)));

    await updateLineItem(admin, labour, { qty: 2 });

    expect(await getInvoiceTotal()).toBe(270.63);
  });
});

describe('an increase', () => {
  it('is offered with its previous values and the extra', async () => {
    await updateLineItem(admin, labour, { qty: 3.5 });

    expect(await sendLines(admin, job, [])).toMatchObject({
      lines: [{ total: 350, previousValues: { qty: 3, total: 300 } }, { previousValues: null }],
      previouslyApprovedTotal: APPROVED_TOTAL,
      additionalTotal: 54.12,
    });
  });

  it('is hidden from the customer until it is sent', async () => {
    await updateLineItem(admin, labour, { qty: 3.5 });

    expect((await getTrackedJob(admin, job)).approvedWork).toMatchObject({
      lines: [{ qty: 3, previousValues: null }, { id: part.id }],
      total: APPROVED_TOTAL,
    });
  });

  it.each([
    [[3.5], APPROVED_TOTAL],
    [[3.5, 4], APPROVED_TOTAL],
    [[2, 3.5], 270.63],
  ])('through the hours %j is declined to %d', async (quantities, expectedTotal) => {
    for (const qty of quantities) {
      await updateLineItem(admin, labour, { qty });
    }

    await declineLines(admin, job, []);

    expect(await getInvoiceTotal()).toBe(expectedTotal);
  });

  it('is measured from the newest approval', async () => {
    await updateLineItem(admin, labour, { qty: 2 });
    await approveLines(admin, job, [PART_LINE]);

    expect((await updateLineItem(admin, labour, { qty: 3 })).status).toBe('draft');
  });

  it('includes making a line taxable', async () => {
    const { lines } = await approveLines(admin, job, [{ taxable: false }]);

    expect((await updateLineItem(admin, lines[2], { taxable: true })).status).toBe('draft');
  });

  it('of a used part returns to stock when it is declined', async () => {
    const { id: partId } = await createPart(admin, { qty: 10 });
    const { lines } = await approveLines(admin, job, [{ ...PART_LINE, partId, isUsed: true }]);
    await updateLineItem(admin, lines[2], { qty: 3 });

    await declineLines(admin, job, []);

    expect((await readBody(admin.get(`/parts/${partId}`))).qty).toBe(9);
  });
});

describe.each([
  ['lowered', () => updateLineItem(admin, part, { unitPrice: 45 })],
  [
    'raised and approved at the counter',
    async () => {
      await updateLineItem(admin, part, { unitPrice: 55 });
      await readBody(requestDirectApproval(admin, job));
    },
  ],
])('a price on a ready job that is %s', (_description, correctPrice) => {
  beforeEach(async () => {
    await advanceJob(admin, job, 'ready');
  });

  it('keeps the stage', async () => {
    await correctPrice();

    expect((await reloadJob(admin, job)).stage).toBe('ready');
  });

  it('sends no text', async () => {
    const expectedMessages = await listSentMessages(server, job.customerPhone);

    await correctPrice();

    expect(await listSentMessages(server, job.customerPhone)).toEqual(expectedMessages);
  });
});

it('keeps a job ready when a raised price is sent and approved', async () => {
  await advanceJob(admin, job, 'ready');
  await updateLineItem(admin, part, { unitPrice: 55 });

  await approveLines(admin, job, []);

  expect((await reloadJob(admin, job)).stage).toBe('ready');
});

it('shows the customer the total without approved work that is removed', async () => {
  await readBody(admin.delete(`/line-items/${part.id}`));

  expect((await getTrackedJob(admin, job)).approvedWork.total).toBe(324.75);
});

describe('waiting extra work', () => {
  let extraLine;

  beforeEach(async () => {
    await advanceJob(admin, job, 'ready');
    extraLine = (await sendLines(admin, job, [{ qty: 1, unitPrice: 50 }])).lines[2];
  });

  it('shows the customer a discount at once', async () => {
    await addLineItem(admin, job, buildDiscount(100));

    expect((await getTrackedJob(admin, job)).pendingEstimateTotal).toBe(324.75);
  });

  it('can be sent again after a discount', async () => {
    expect((await sendLines(admin, job, [buildDiscount(100)])).total).toBe(324.75);
  });

  it('keeps its version when a draft line is added', async () => {
    await addLineItem(admin, job);

    expect((await reloadJob(admin, job)).estimates[0]).toMatchObject({
      version: 2,
      status: 'sent',
    });
  });

  it('returns to the draft when its price is raised', async () => {
    const line = await updateLineItem(admin, extraLine, { unitPrice: 60 });

    expect(line.status).toBe('draft');
    expect((await getTrackedJob(admin, job)).pendingEstimateTotal).toBeNull();
  });

  it('is withdrawn when it is removed, and the job resumes its stage', async () => {
    await readBody(admin.delete(`/line-items/${extraLine.id}`));

    expect(await reloadJob(admin, job)).toMatchObject({
      estimateStatus: 'withdrawn',
      stage: 'ready',
    });
  });

  it('is also withdrawn when it is removed after a raise returned it to the draft', async () => {
    await updateLineItem(admin, extraLine, { unitPrice: 60 });

    await readBody(admin.delete(`/line-items/${extraLine.id}`));

    expect(await reloadJob(admin, job)).toMatchObject({
      estimateStatus: 'withdrawn',
      stage: 'ready',
    });
  });

  it('blocks the invoice and stays waiting', async () => {
    const response = await requestInvoice(admin, job);

    expect(response).toMatchObject({ status: 409, body: { code: 'UNAPPROVED_LINES' } });
    expect((await reloadJob(admin, job)).estimateStatus).toBe('sent');
  });

  it('is declined by an invoice that omits it', async () => {
    await issueInvoice(admin, job, OMIT_UNAPPROVED);

    expect(await reloadJob(admin, job)).toMatchObject({
      stage: 'ready',
      lineItems: [{ status: 'approved' }, { status: 'approved' }, { status: 'declined' }],
      totals: { total: APPROVED_TOTAL },
    });
  });
});

it('bills the approved values of an increase that the invoice omits', async () => {
  await updateLineItem(admin, labour, { qty: 3.5 });

  expect(await getInvoiceTotal(OMIT_UNAPPROVED)).toBe(APPROVED_TOTAL);
});

it('omits no work that was added after the review', async () => {
  await addLineItem(admin, job);

  const input = { ...OMIT_UNAPPROVED, expectedJobTotal: APPROVED_TOTAL };

  expect((await requestInvoice(admin, job, input)).body.code).toBe('TOTAL_CHANGED');
});
