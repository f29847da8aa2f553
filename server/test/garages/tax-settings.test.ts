import { once } from 'node:events';
import { beforeEach, describe, expect, it } from 'vitest';
import { addCalendarDays } from '../../src/common/calendar.js';
import { createCustomer } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice } from '../factories/invoices.js';
import { createJob } from '../factories/jobs.js';
import { requestCustomerMerge } from '../factories/merges.js';
import { readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { useTestServer } from '../support/test-server.js';

const FEE = { description: 'Shop supplies', ratePct: 5, maxAmount: 30, lineKinds: ['labour'] };
const TAX = { name: 'PST', ratePct: 7, lineKinds: ['part'] };
const BILLING = { isTaxExempt: true, taxId: 'GB 123', paymentTermsDays: 30 };

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function requestGarageUpdate(update) {
  return admin.patch(`/garages/${admin.garage.id}`).send(update);
}

function requestLocationUpdate(update) {
  return admin.patch(`/locations/${admin.locationId}`).send(update);
}

describe('a garage', () => {
  it('starts with exclusive prices and no fees', () => {
    expect(admin.garage).toMatchObject({
      taxName: 'Tax',
      isTaxInclusive: false,
      automaticFees: [],
    });
  });

  it('stores its pricing settings', async () => {
    const update = { taxName: 'VAT', isTaxInclusive: true, automaticFees: [FEE] };

    expect(await readBody(requestGarageUpdate(update))).toMatchObject(update);
  });

  it('rounds its fees to the decimals of a new currency', async () => {
    await readBody(
      requestGarageUpdate({ automaticFees: [{ description: 'Disposal', amount: 4.5 }] }),
    );

    const { automaticFees } = await readBody(requestGarageUpdate({ currency: 'JPY' }));

    expect(automaticFees).toEqual([{ description: 'Disposal', amount: 5 }]);
  });

  it.each([
    ['amount and ratePct', [{ ...FEE, amount: 5 }]],
    ['neither amount nor ratePct', [{ description: 'Disposal' }]],
    ['a cap on an amount', [{ description: 'Disposal', amount: 5, maxAmount: 4 }]],
    ['more decimals than the currency', [{ description: 'Disposal', amount: 2.875 }]],
    ['a duplicate description', [FEE, FEE]],
  ])('rejects a fee with %s', async (_description, automaticFees) => {
    expect((await requestGarageUpdate({ automaticFees })).body.code).toBe('VALIDATION_FAILED');
  });

  it.each([{ taxName: 'VAT' }, { isTaxInclusive: true }])(
    'makes staff reconnect after the update %j',
    async (update) => {
      const { socket } = await subscribeToChanges(server, { sessionToken: admin.token });

      await Promise.all([once(socket, 'close'), readBody(requestGarageUpdate(update))]);

      expect(socket.readyState).toBe(socket.CLOSED);
    },
  );
});

describe("a location's taxes", () => {
  it.each([
    [{ bays: 3 }, [TAX]],
    [{ taxes: [] }, []],
    [{ taxes: null }, null],
  ])('after the update %j are %j', async (update, expectedTaxes) => {
    await readBody(requestLocationUpdate({ taxes: [TAX] }));

    expect((await readBody(requestLocationUpdate(update))).taxes).toEqual(expectedTaxes);
  });

  it.each([
    ['five taxes', ['A', 'B', 'C', 'D', 'E'].map((name) => ({ ...TAX, name }))],
    ['a duplicate name', [TAX, { ...TAX, name: 'pst' }]],
    ['no line kind', [{ ...TAX, lineKinds: [] }]],
  ])('are rejected with %s', async (_description, taxes) => {
    expect((await requestLocationUpdate({ taxes })).body.code).toBe('VALIDATION_FAILED');
  });
});

describe('a customer', () => {
  it.each([
    [30, 30],
    [0, 0],
    [null, 14],
  ])(
    'with paymentTermsDays %s has invoices due in %i days',
    async (paymentTermsDays, expectedDayCount) => {
      await readBody(requestGarageUpdate({ paymentTermsDays: 14 }));
      const job = await createJob(admin, { customer: { paymentTermsDays } });

      const { issueDate, dueDate } = await createInvoice(admin, { job });

      expect(dueDate).toBe(addCalendarDays(issueDate, expectedDayCount));
    },
  );

  it('has their taxId on an invoice', async () => {
    const job = await createJob(admin, { customer: BILLING });

    expect((await createInvoice(admin, { job })).customer.taxId).toBe('GB 123');
  });

  it('takes the billing settings of a merged duplicate', async () => {
    const customer = await createCustomer(admin);
    const duplicate = await createCustomer(admin, BILLING);

    const response = await requestCustomerMerge(admin, customer.id, duplicate.id);

    expect(response.body).toMatchObject(BILLING);
  });

  it('publishes their open job after isTaxExempt changes', async () => {
    const job = await createJob(admin);
    const { changes } = await subscribeToChanges(server, { sessionToken: admin.token });

    await readBody(admin.patch(`/customers/${job.customerId}`).send({ isTaxExempt: true }));

    await expect.poll(() => changes).toContainEqual({ resource: 'job', id: job.id });
  });
});
