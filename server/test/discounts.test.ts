import { beforeEach, describe, expect, it } from 'vitest';
import {
  addLineItem,
  approveLines,
  buildDiscount,
  LABOUR_LINE,
  PART_LINE,
  requestResponse,
  sendLines,
} from './factories/estimates.js';
import { createGarage } from './factories/garages.js';
import { requestInvoice } from './factories/invoices.js';
import { createJob, reloadJob } from './factories/jobs.js';
import { readBody } from './support/api-client.js';
import { useTestServer } from './support/test-server.js';

const DISCOUNT_LINE = buildDiscount(20);

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function declineLines(lines) {
  await readBody(requestResponse(admin, await sendLines(admin, job, lines), 'declined'));
}

async function getInvoiceTotal() {
  return (await readBody(requestInvoice(admin, job))).total;
}

describe('a discount on approved work', () => {
  beforeEach(async () => {
    await approveLines(admin, job);
    await addLineItem(admin, job, DISCOUNT_LINE);
  });

  it('needs no approval', async () => {
    expect(await reloadJob(admin, job)).toMatchObject({
      total: 120,
      canSendEstimate: false,
      canCreateInvoice: true,
    });
  });

  it('stays when later extra work is declined', async () => {
    await declineLines([PART_LINE]);

    expect(await getInvoiceTotal()).toBe(120);
  });
});

describe('a discount that is quoted with extra work', () => {
  let estimate;

  beforeEach(async () => {
    await approveLines(admin, job);
    estimate = await sendLines(admin, job, [PART_LINE, DISCOUNT_LINE]);
  });

  it('reduces the price of the extra work', () => {
    expect(estimate).toMatchObject({ previouslyApprovedTotal: 144, additionalTotal: 12 });
  });

  it.each([
    ['approved', 156],
    ['declined', 144],
  ])('is %s with that work', async (status, expectedTotal) => {
    await readBody(requestResponse(admin, estimate, status));

    expect(await getInvoiceTotal()).toBe(expectedTotal);
  });

  it('is declined with a revised version of that work', async () => {
    await readBody(admin.patch(`/line-items/${estimate.lines[2].id}`).send({ qty: 2 }));

    await declineLines([]);

    expect(await getInvoiceTotal()).toBe(144);
  });

  it('is not invoiced while that work is unanswered', async () => {
    expect(await getInvoiceTotal()).toBe(144);
  });
});

describe('a discount of an approved version', () => {
  let lines;

  beforeEach(async () => {
    ({ lines } = await approveLines(admin, job, [LABOUR_LINE, PART_LINE, DISCOUNT_LINE]));
  });

  it('stays when an edited line of that version is declined', async () => {
    await readBody(admin.patch(`/line-items/${lines[1].id}`).send({ qty: 2 }));

    await declineLines([]);

    expect(await getInvoiceTotal()).toBe(84);
  });

  it('needs a new approval to be removed', async () => {
    await readBody(admin.delete(`/line-items/${lines[2].id}`));

    expect(await reloadJob(admin, job)).toMatchObject({
      canSendEstimate: true,
      canCreateInvoice: false,
    });
  });
});

it('declines a discount that would leave a negative total', async () => {
  const { lines } = await approveLines(admin, job, [PART_LINE, DISCOUNT_LINE]);
  await readBody(admin.patch(`/line-items/${lines[0].id}`).send({ qty: 2 }));

  await declineLines([]);

  expect((await reloadJob(admin, job)).total).toBe(0);
});
