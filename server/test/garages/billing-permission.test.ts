import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  addLineGroup,
  addLineItem,
  approveLines,
  buildDiscount,
  buildRateInput,
  LABOUR_LINE,
  requestDirectApproval,
  requestLineItem,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import {
  createInvoice,
  issueInvoice,
  requestInvoice,
  requestPayment,
} from '../factories/invoices.js';
import { buildJobInput, createJob } from '../factories/jobs.js';
import { buildPartInput, createPart } from '../factories/parts.js';
import { createService } from '../factories/services.js';
import { createStaffMember, restrictMechanicBilling } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const PAYMENT = { amount: 10, method: 'cash' };

const server = useTestServer();

it('lets a mechanic take a payment by default', async () => {
  const admin = await createGarage(server);
  const mechanic = await createStaffMember(admin);

  expect((await requestPayment(mechanic, await createInvoice(admin), 10)).status).toBe(201);
});

describe('with canMechanicsBill off', () => {
  let admin, mechanic, part, service, job, line;

  beforeAll(async () => {
    admin = await createGarage(server);
    mechanic = await createStaffMember(admin);
    part = await createPart(admin, { price: 12 });
    service = await createService(admin);
    await restrictMechanicBilling(admin);
  });

  beforeEach(async () => {
    job = await createJob(admin);
    line = await addLineItem(admin, job);
    await approveLines(admin, job, []);
  });

  const addLine = (input) => requestLineItem(mechanic, job, input);
  const addPart = (input) => addLine({ kind: 'part', partId: part.id, ...input });
  const editLine = (update, { id } = line) => mechanic.patch(`/line-items/${id}`).send(update);
  const editPart = (update) => mechanic.patch(`/parts/${part.id}`).send(update);
  const editCustomer = (update) => mechanic.patch(`/customers/${job.customerId}`).send(update);
  const postToJob = (path, body?) => mechanic.post(`/jobs/${job.id}/${path}`).send(body);
  const postToCustomer = (path, body) =>
    mechanic.post(`/customers/${job.customerId}/${path}`).send(body);
  const deleteLine = ({ id } = line) => mechanic.delete(`/line-items/${id}`);

  async function setFirstPrice(unitPrice) {
    return editLine({ unitPrice }, await addLineItem(mechanic, job, { unitPrice: 0 }));
  }

  async function deleteIncreasedLine() {
    return deleteLine(await updateLineItem(mechanic, line, { qty: 3 }));
  }

  async function moveToDiscountedGroup() {
    const lines = [LABOUR_LINE, buildRateInput('discount', 50)];
    return editLine({ groupId: (await addLineGroup(admin, job, { lines })).id });
  }

  async function moveDeposit() {
    await readBody(admin.post(`/jobs/${job.id}/deposits`).send(PAYMENT));
    const { customerId } = await createJob(admin);
    return mechanic.patch(`/jobs/${job.id}`).send({ customerId, shouldMoveDeposits: true });
  }

  it.each([
    ['a discount', () => addLine(buildDiscount(5))],
    ['labour at another rate', () => addLine({ unitPrice: 1 })],
    ['a stock part at another price', () => addPart({ unitPrice: 0 })],
    ['a tax-free line', () => addLine({ taxable: false })],
    ['a price change', () => editLine({ unitPrice: 50 })],
    ['a first price that is not listed', () => setFirstPrice(1)],
    ['a reduction of approved work', () => editLine({ qty: 1 })],
    ['a move into a discounted group', moveToDiscountedGroup],
    ['the removal of an approved line', () => deleteLine()],
    ['the removal of an increased line', deleteIncreasedLine],
    ['the removal of an approved group', () => mechanic.delete(`/line-groups/${line.groupId}`)],
    ['a tax update', () => postToJob('taxes')],
    ['an invoice', () => requestInvoice(mechanic, job)],
    ['a deposit', () => postToJob('deposits', PAYMENT)],
    ['a deposit move', moveDeposit],
    ['a payment', async () => requestPayment(mechanic, await issueInvoice(admin, job), 10)],
    ['an account payment', () => postToCustomer('payments', PAYMENT)],
    ['a credit allocation', () => postToCustomer('credit-allocations', {})],
    ['a list price change', () => editPart({ price: 1 })],
    ['a new list price', () => mechanic.post('/parts').send(buildPartInput(admin, { price: 1 }))],
    ['a tax exemption', () => editCustomer({ isTaxExempt: true })],
    [
      'a tax exemption at intake',
      () => mechanic.post('/jobs').send(buildJobInput(admin, { customer: { isTaxExempt: true } })),
    ],
  ])('denies a mechanic %s', async (_name, sendRequest) => {
    expect(await sendRequest()).toMatchObject({
      status: 403,
      body: { code: 'BILLING_RESTRICTED' },
    });
  });

  it.each([
    ['a service', () => postToJob('services', { serviceId: service.id }), 201],
    ['labour at a listed rate', () => addLine({ unitPrice: service.labourRate }), 201],
    ['a used part at its list price', () => addPart({ unitPrice: 12, isUsed: true }), 201],
    ['a listed first price', () => setFirstPrice(service.labourRate), 200],
    ['more hours at the same price', () => editLine({ qty: 3, unitPrice: 45, taxable: true }), 200],
    ['the removal of a draft', async () => deleteLine(await addLineItem(mechanic, job)), 204],
    ['a part edit at the same price', () => editPart({ name: 'Filter', price: 12 }), 200],
    ['a customer edit with the same terms', () => editCustomer({ isTaxExempt: false }), 200],
  ])('allows a mechanic %s', async (_name, sendRequest, expectedStatus) => {
    expect((await sendRequest()).status).toBe(expectedStatus);
  });

  describe("a mechanic's line without a price", () => {
    let unpricedLine;

    beforeEach(async () => {
      unpricedLine = await addLineItem(mechanic, job, { unitPrice: 0 });
    });

    it('blocks the estimate', async () => {
      expect((await postToJob('estimate/send', {})).body.code).toBe('UNPRICED_LINES');
    });

    it('blocks a direct approval', async () => {
      expect((await requestDirectApproval(admin, job)).body.code).toBe('UNPRICED_LINES');
    });

    it('stays unpriced when the mechanic saves it', async () => {
      expect((await updateLineItem(mechanic, unpricedLine, { unitPrice: 0 })).isUnpriced).toBe(
        true,
      );
    });

    it.each([0, 80])('can be sent once an admin sets unitPrice %i', async (unitPrice) => {
      await updateLineItem(admin, unpricedLine, { unitPrice });

      expect((await postToJob('estimate/send', {})).status).toBe(201);
    });
  });

  it('allows an advisor an invoice', async () => {
    const advisor = await createStaffMember(admin, { role: 'advisor' });

    expect((await requestInvoice(advisor, job)).status).toBe(201);
  });
});
