import { beforeEach, describe, expect, it } from 'vitest';
import {
  addLineGroup,
  addLineItem,
  approveLines,
  buildDiscount,
  declineLines,
  LABOUR_LINE,
  PART_LINE,
  sendLines,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { issueInvoice, requestInvoice } from '../factories/invoices.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { requestPartialApproval, sendOptionalEstimate } from '../factories/optional-work.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const DISCOUNT_LINE = buildDiscount(20);

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function getInvoiceTotal() {
  return (await issueInvoice(admin, job)).total;
}

describe('a discount on the whole job', () => {
  it('counts for work that is added after it', async () => {
    expect((await sendLines(admin, job, [DISCOUNT_LINE, LABOUR_LINE])).total).toBe(84);
  });

  it('cannot be sent or invoiced alone', async () => {
    await addLineItem(admin, job, DISCOUNT_LINE);

    expect(await reloadJob(admin, job)).toMatchObject({
      total: 0,
      canSendEstimate: false,
      canCreateInvoice: false,
    });
  });

  it('stays when extra work is declined', async () => {
    await approveLines(admin, job);

    await declineLines(admin, job, [PART_LINE, DISCOUNT_LINE]);

    expect(await getInvoiceTotal()).toBe(120);
  });

  it('is billed only up to the approved work', async () => {
    const estimate = await sendOptionalEstimate(admin, job, [buildDiscount(100)]);
    await readBody(requestPartialApproval(admin, estimate));

    expect(await issueInvoice(admin, job)).toMatchObject({
      lines: [{ total: 90 }, { qty: 1, unitPrice: -90, total: -90 }],
      total: 0,
    });
  });
});

describe("a group's discount", () => {
  beforeEach(async () => {
    await approveLines(admin, job);
    await addLineGroup(admin, job, { isOptional: true, lines: [PART_LINE, DISCOUNT_LINE] });
  });

  it('reduces the price of its extra work', async () => {
    expect(await sendLines(admin, job, [])).toMatchObject({
      previouslyApprovedTotal: 144,
      additionalTotal: 12,
    });
  });

  it.each([
    ['approved', approveLines, 156],
    ['declined', declineLines, 144],
  ])('is %s with its work', async (_status, answerLines, expectedTotal) => {
    await answerLines(admin, job, []);

    expect(await getInvoiceTotal()).toBe(expectedTotal);
  });

  it('does not reduce other work when its own is declined', async () => {
    await readBody(requestPartialApproval(admin, await sendLines(admin, job, [LABOUR_LINE])));

    expect(await getInvoiceTotal()).toBe(252);
  });
});

describe('a discount that is added after an approval', () => {
  let discount;

  beforeEach(async () => {
    await approveLines(admin, job);
    discount = await addLineItem(admin, job, DISCOUNT_LINE);
  });

  it('needs no approval', async () => {
    expect(await getInvoiceTotal()).toBe(120);
  });

  it('can be removed again without an approval', async () => {
    await readBody(admin.delete(`/line-items/${discount.id}`));

    expect(await getInvoiceTotal()).toBe(144);
  });
});

describe('a discount of an approved version', () => {
  let discount;

  beforeEach(async () => {
    const { lines } = await approveLines(admin, job, [LABOUR_LINE, PART_LINE, DISCOUNT_LINE]);
    discount = lines[2];
  });

  it('can be raised without an approval', async () => {
    await updateLineItem(admin, discount, { unitPrice: -30 });

    expect(await getInvoiceTotal()).toBe(108);
  });

  it.each([{ unitPrice: -10 }, { taxable: false }])('needs an approval for %o', async (update) => {
    await updateLineItem(admin, discount, update);

    expect((await requestInvoice(admin, job)).body.code).toBe('UNAPPROVED_LINES');
  });

  it('is restored when its removal is declined', async () => {
    await readBody(admin.delete(`/line-items/${discount.id}`));

    await declineLines(admin, job, []);

    expect(await getInvoiceTotal()).toBe(120);
  });

  it('is deleted when its removal is approved', async () => {
    await readBody(admin.delete(`/line-items/${discount.id}`));

    await approveLines(admin, job, []);

    expect((await issueInvoice(admin, job)).lines).toMatchObject([{ total: 90 }, { total: 30 }]);
  });

  it('cannot be moved to unapproved work', async () => {
    const { groupId } = await addLineItem(admin, job);

    const response = await admin.patch(`/line-items/${discount.id}`).send({ groupId });

    expect(response.body.code).toBe('EXCEEDS_APPROVED_TOTAL');
  });
});
