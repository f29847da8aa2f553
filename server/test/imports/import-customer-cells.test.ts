import { beforeEach, describe, expect, it } from 'vitest';
import { createCustomer } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { importFile } from '../factories/imports.js';
import { createOwner } from '../factories/users.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const HEADER = 'Name,Mobile,Phone,Email,Address,Plate,Make,Model,Year,Mileage';
const MOBILE = '+16475550121';
const LANDLINE = '+16475550999';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function importLines(...lines) {
  return importFile(admin, 'customers', lines.join('\n'));
}

function listCustomers(query?) {
  return listAllItems(admin, '/customers', query);
}

describe.each([
  [`Mei,N/A,${LANDLINE},,,,,,,`, { field: 'phone', value: 'N/A' }, { phone: LANDLINE }],
  [`Mei,${MOBILE},555,,,,,,,`, { field: 'phone', value: '555' }, { phone: MOBILE }],
  ['Mei,,,unknown,,,,,,', { field: 'email', cause: 'invalid' }, { email: null }],
  ['Mei,,,,,A1,Kia,Rio,,', { field: 'year', cause: 'missing' }, { plates: [] }],
  ['Mei,,,,,A1,Kia,Rio,1920,', { field: 'year', cause: 'out_of_range' }, { plates: [] }],
  ['Mei,,,,,A1,Kia,Rio,2020,high', { field: 'odometer' }, { plates: ['A1'] }],
])('the invalid optional cell in %s', (row, expectedProblem, expectedCustomer) => {
  it('is reported', async () => {
    expect(await importLines(HEADER, row)).toMatchObject({
      rejectedRowCount: 0,
      problems: [{ line: 2, isRowRejected: false, ...expectedProblem }],
    });
  });

  it('is omitted from the stored customer', async () => {
    await importLines(HEADER, row);

    expect(await listCustomers()).toMatchObject([expectedCustomer]);
  });
});

it('treats an invalid opt-out cell as a refusal of SMS', async () => {
  await importLines('Name,Phone,No SMS', `Mei,${MOBILE},STOP`);

  expect(await listCustomers()).toMatchObject([{ isSmsRefused: true }]);
});

it.each([
  ['labelled text', 'Name,Phone', 'Mei,Phone: (647) 555-0999 Mobile: (647) 555-0121'],
  ['labelled text in a mobile column', 'Name,Mobile', `Mei,Home: ${LANDLINE} Cell: ${MOBILE}`],
  [
    'a label column',
    'Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
    `Mei,Home,${LANDLINE},Mobile,${MOBILE}`,
  ],
])('prefers the mobile by %s', async (_source, header, row) => {
  await importLines(header, row);

  expect(await listCustomers()).toMatchObject([{ phone: MOBILE, alternatePhone: LANDLINE }]);
});

it.each([
  ['labelled text', 'Name,Phone', `Mei,Fax: ${LANDLINE}`],
  ['a label column', 'Name,Phone 1 - Type,Phone 1 - Value', `Mei,Home Fax,${LANDLINE}`],
])('omits a fax by %s', async (_source, header, row) => {
  await importLines(header, row);

  expect(await listCustomers()).toMatchObject([{ phone: null, alternatePhone: null }]);
});

it.each([
  ['Martina,Martin', 'Martina Martin'],
  ['Tom Berg,BERG', 'Tom Berg'],
])('reads the name and surname %s as %s', async (row, expectedName) => {
  await importLines('Name,Surname', row);

  expect(await listCustomers()).toMatchObject([{ name: expectedName }]);
});

it('reports a placeholder VIN without rejecting the vehicle', async () => {
  const result = await importLines('Name,Plate,Make,Model,Year,VIN', 'Mei,A1,Kia,Rio,2020,N/A');

  expect(result).toMatchObject({ createdVehicleCount: 1, problems: [{ field: 'vin' }] });
});

it('joins the columns of an address', async () => {
  await importLines('Name,Address,Town,Postcode', 'Mei,9 Oak Rd,Guelph,N1H 2A1');

  expect(await listCustomers()).toMatchObject([{ address: '9 Oak Rd, Guelph, N1H 2A1' }]);
});

it.each([
  ['plate', 'Mei,,,,,A1,Kia,Rio,2020,'],
  ['email', 'Mei,,,mei@example.com,,,,,,'],
  ['address', 'Mei,,,,9 Oak Rd,,,,,'],
  ['no other detail', 'Mei,,,,,,,,,'],
])('recognizes a customer without a phone by name and %s', async (_detail, row) => {
  await importLines(HEADER, row);

  expect(await importLines(HEADER, row)).toMatchObject({ createdCount: 0, existingCount: 1 });
});

it('separates two customers with the same name and different emails', async () => {
  const result = await importLines('Name,Email', 'Mei,a@example.com', 'Mei,b@example.com');

  expect(result.createdCount).toBe(2);
});

it('recognizes a name in another word order', async () => {
  await createCustomer(admin, { name: 'Mei Tanaka', phone: MOBILE });

  expect((await importLines('Name,Phone', `"Tanaka, Mei",${MOBILE}`)).existingCount).toBe(1);
});

it('archives a customer that the file marks as archived', async () => {
  await importLines('Name,Phone,Customer Archived', 'Mei,,yes');

  expect(await listCustomers({ isArchived: true })).toMatchObject([{ name: 'Mei' }]);
});

describe('a known phone under another name', () => {
  let owner;
  let row;

  beforeEach(async () => {
    owner = await createOwner(server);
    await createCustomer(admin, { name: 'Tom Berg', phone: owner.user.phone });
    row = `Mei,${owner.user.phone},,,,A1,Kia,Rio,2020,`;
    await importLines(HEADER, row);
  });

  it('becomes the alternate phone of a separate customer', async () => {
    expect(await listCustomers({ search: 'mei' })).toMatchObject([
      { phone: null, alternatePhone: owner.user.phone, plates: ['A1'] },
    ]);
  });

  it("adds no vehicle to the existing customer's account", async () => {
    expect(await listAllItems(owner, '/me/vehicles')).toEqual([]);
  });

  it('adds nothing in a second import', async () => {
    expect(await importLines(HEADER, row)).toMatchObject({
      createdCount: 0,
      createdVehicleCount: 0,
    });
  });
});
