import { Logger } from '@nestjs/common';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { EXPORT_TABLES } from '../../src/reports/exports/exports.repository.js';
import { createBookingRequest } from '../factories/bookings.js';
import { issueCreditNote } from '../factories/credit-notes.js';
import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { readExportRows } from '../factories/exports.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, recordPayment, requestRefund } from '../factories/invoices.js';
import { createJob } from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import { createLocation } from '../factories/staff.js';
import { signUpUser } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

afterEach(() => vi.restoreAllMocks());

function exportRows(kind, query?) {
  return readExportRows(admin, kind, query);
}

describe('customers', () => {
  it('have one row per vehicle', async () => {
    const { id, phone } = await createCustomer(admin);
    await createCustomerVehicle(admin, id, { plate: 'AB12CD' });
    await createCustomerVehicle(admin, id, { plate: 'BXLM207', odometer: 139_580 });

    expect(await exportRows('customers')).toMatchObject([
      { Phone: `'${phone}`, Plate: 'AB12CD', Odometer: '50000' },
      { Phone: `'${phone}`, Plate: 'BXLM207', Odometer: '139580' },
    ]);
  });

  it('include the notes and the archive state', async () => {
    const { id } = await createCustomer(admin, { phone: null, note: 'Pays by cheque' });
    await createCustomerVehicle(admin, id, { note: 'Wheel lock key' });
    await readBody(admin.put(`/customers/${id}/archive`).send({ isArchived: true }));

    expect(await exportRows('customers')).toMatchObject([
      {
        'Customer Note': 'Pays by cheque',
        'Vehicle Note': 'Wheel lock key',
        'Customer Archived': 'Yes',
      },
    ]);
  });

  it('keep an unconfirmed number out of the Phone column', async () => {
    const owner = await signUpUser(server);
    await createBookingRequest(owner, admin);

    expect(await exportRows('customers')).toMatchObject([
      { Phone: '', 'Unconfirmed Number': `'${owner.user.phone}` },
    ]);
  });

  it('appear exactly once across batches', async () => {
    await server.database.executeStatement(
      `INSERT INTO customers (garage_id, name, phone, search_text)
       SELECT $1, 'Customer ' || n, '+1416555' || n, '' FROM generate_series(1000, 2200) AS n`,
      [admin.garage.id],
    );

    const names = (await exportRows('customers')).map((row) => row.Name);

    expect([names.length, new Set(names).size]).toEqual([1201, 1201]);
  });
});

it('omits a customer without a vehicle from the vehicles', async () => {
  await createCustomer(admin, { name: 'Pat Lee' });
  await createJob(admin);

  expect(await exportRows('vehicles')).toMatchObject([
    { Plate: 'CKTR482', Customer: 'Noor Haddad' },
  ]);
});

it('writes a numeric model without an apostrophe', async () => {
  await createJob(admin, { vehicle: { make: 'Peugeot', model: '208' } });

  expect(await exportRows('vehicles')).toMatchObject([{ Model: '208' }]);
});

it("writes a job's time in the location's time zone", async () => {
  const { id } = await createJob(admin);
  await server.database.executeStatement(
    `UPDATE jobs SET created_at = '2027-03-02T01:30Z' WHERE id = $1`,
    [id],
  );

  expect(await exportRows('jobs')).toMatchObject([
    { Job: 'JC-000001', 'Opened Date': '2027-03-01 20:30' },
  ]);
});

it("writes an invoice's amounts on its first line only", async () => {
  await createInvoice(admin);

  expect(await exportRows('invoices')).toMatchObject([
    { Invoice: 'INV-000001', 'Line Total': '90', Tax: '24', Total: '144' },
    { Invoice: 'INV-000001', 'Line Total': '30', Tax: '', Total: '' },
  ]);
});

it('writes a refund as a negative number', async () => {
  const invoice = await createInvoice(admin);
  await recordPayment(admin, invoice, 100);
  await readBody(requestRefund(admin, invoice, 10.25));

  expect(await exportRows('payments')).toMatchObject([{ Amount: '100' }, { Amount: '-10.25' }]);
});

it("writes a payment's date of receipt and reference", async () => {
  const { id } = await createInvoice(admin);
  const input = { amount: 10, method: 'cheque', date: '2026-01-05', reference: 'No. 88' };
  await readBody(admin.post(`/invoices/${id}/payments`).send(input));

  expect(await exportRows('payments')).toMatchObject([
    { Date: '2026-01-05', Method: 'Cheque', Reference: 'No. 88' },
  ]);
});

describe('a credit note', () => {
  beforeEach(async () => {
    await issueCreditNote(admin, await createInvoice(admin), { amount: 30 });
  });

  it('has a row with each tax', async () => {
    expect(await exportRows('credit-notes')).toMatchObject([
      { 'Credit Note': 'CN-000001', Invoice: 'INV-000001', 'Tax 1': '5', Total: '30' },
    ]);
  });

  it("reduces its invoice's balance", async () => {
    expect((await exportRows('invoices'))[0]).toMatchObject({ Credited: '30', Balance: '114' });
  });
});

describe('parts', () => {
  it('keep a numeric SKU and a formula as text', async () => {
    await createPart(admin, { sku: '00417', name: '=SUM(1,2)' });

    expect((await admin.get('/exports/parts')).text).toBe(
      '\uFEFFSKU,Name,Quantity,Cost,Price,Min Quantity,Location,Barcode,Shelf\r\n' +
        `'00417,"'=SUM(1,2)",10,18,30,2,Dupont Street,,\r\n`,
    );
  });

  describe('at two locations', () => {
    beforeEach(async () => {
      await createPart(admin);
      await createPart(admin, { locationId: (await createLocation(admin)).id });
    });

    it('are all exported by default', async () => {
      expect(await exportRows('parts')).toMatchObject([
        { Location: 'Dupont Street' },
        { Location: 'Queen East' },
      ]);
    });

    it('are filtered by locationId', async () => {
      expect(await exportRows('parts', { locationId: admin.locationId })).toMatchObject([
        { Location: 'Dupont Street' },
      ]);
    });
  });
});

it.each(Object.keys(EXPORT_TABLES))("omits another garage's %s", async (kind) => {
  const otherAdmin = await createGarage(server);
  await createPart(otherAdmin);
  const invoice = await recordPayment(otherAdmin, await createInvoice(otherAdmin), 10);
  await issueCreditNote(otherAdmin, invoice, { amount: 10 });

  expect(await exportRows(kind)).toEqual([]);
});

it('aborts the transfer when a later batch fails', async () => {
  await createPart(admin);
  vi.spyOn(Logger.prototype, 'error').mockReturnValue();
  const queryRows = server.database.queryRows.bind(server.database);
  vi.spyOn(server.database, 'queryRows').mockImplementation((sql, values) =>
    sql === EXPORT_TABLES.parts.sql && values[1] !== null
      ? Promise.reject(new Error('Connection terminated'))
      : queryRows(sql, values),
  );

  const response = fetch(`${server.url}/exports/parts`, {
    headers: { Authorization: `Bearer ${admin.token}` },
  });

  await expect(response.then((result) => result.text())).rejects.toThrow(TypeError);
});
