import { beforeEach, expect, it } from 'vitest';
import { createBookingRequest } from '../factories/bookings.js';
import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { importFile } from '../factories/imports.js';
import { createPart } from '../factories/parts.js';
import { createLocation } from '../factories/staff.js';
import { signUpUser } from '../factories/users.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let sourceAdmin;
let targetAdmin;

beforeEach(async () => {
  [sourceAdmin, targetAdmin] = await Promise.all([createGarage(server), createGarage(server)]);
});

async function exportText(admin, kind) {
  return String((await admin.get(`/exports/${kind}`).expect(200)).text);
}

async function exportSortedLines(admin, kind) {
  return (await exportText(admin, kind)).split('\r\n').toSorted();
}

async function transferRecords(kind) {
  await importFile(targetAdmin, kind, await exportText(sourceAdmin, kind));
}

it('imports exported customers unchanged', async () => {
  const { id } = await createCustomer(sourceAdmin, {
    name: 'Renée "Ren" Dubois',
    email: 'renee@example.com',
    address: '12-3 Main St, Toronto',
    isSmsRefused: true,
    isTaxExempt: true,
    taxId: '081234567',
    paymentTermsDays: 30,
    alternatePhone: '+19055550188',
    note: 'Pays by cheque,\nmonthly',
  });
  await createCustomerVehicle(sourceAdmin, id, { plate: '007', model: '3', odometerUnit: 'mi' });
  await createCustomerVehicle(sourceAdmin, id, {
    vin: '2HGFC2F59KH012345',
    note: 'Wheel lock key',
  });
  await createCustomer(sourceAdmin, { name: '=1+1' });

  await transferRecords('customers');

  expect(await exportSortedLines(targetAdmin, 'customers')).toEqual(
    await exportSortedLines(sourceAdmin, 'customers'),
  );
});

it('imports exported parts unchanged', async () => {
  const [location] = await Promise.all([createLocation(sourceAdmin), createLocation(targetAdmin)]);
  await createPart(sourceAdmin, { sku: '00417', name: 'Pad set, front; 17"', cost: 1249.5 });
  await createPart(sourceAdmin, { sku: '00417', qty: 1.125, locationId: location.id });
  await createPart(sourceAdmin, { minQty: null, barcode: '0036000291452', shelf: '3-4' });

  await transferRecords('parts');

  expect(await exportSortedLines(targetAdmin, 'parts')).toEqual(
    await exportSortedLines(sourceAdmin, 'parts'),
  );
});

it('imports parts that were exported with decimal commas unchanged', async () => {
  await createPart(sourceAdmin, { name: 'Oil, 1.5 l;-40,+50', cost: 1249.5, qty: 1.125 });
  const response = await sourceAdmin.get('/exports/parts?decimalSeparator=comma').expect(200);

  await importFile(targetAdmin, 'parts', response.text);

  expect(response.text).toContain(';1249,5;');
  expect(await exportText(targetAdmin, 'parts')).toBe(await exportText(sourceAdmin, 'parts'));
});

it('does not import an unconfirmed number', async () => {
  await createBookingRequest(await signUpUser(server), sourceAdmin);

  await transferRecords('customers');

  expect(await listAllItems(targetAdmin, '/customers')).toMatchObject([{ phone: null }]);
});
