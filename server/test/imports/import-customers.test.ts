import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_SMALL_FILE_BYTES } from '../../src/imports/customer-imports.service.js';
import { BATCH_ROW_COUNT } from '../../src/imports/record-batches.js';
import { createCustomer } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { importFile } from '../factories/imports.js';
import { createOwner, generatePhone } from '../factories/users.js';
import { listAllItems } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const HEADER = 'Full Name,Mobile,License plate,Make,Model,Year,Mileage';
const CUSTOMERS_CSV = `${HEADER}
Mei Tanaka,(647) 555-0121,zx 98 yw,Mazda,3,2018,"101,250"
Mei Tanaka,+16475550121,KLPT 554,Kia,Soul,2021,
"Berg, Tom",647.555.0122,,,,,`;

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function importCustomers(content, query?) {
  return importFile(admin, 'customers', content, query);
}

async function listVehicles() {
  const [customer] = await listAllItems(admin, '/customers', { search: 'tanaka' });
  return listAllItems(admin, `/customers/${customer.id}/vehicles`);
}

it('merges the rows of one phone number into a customer with several vehicles', async () => {
  await importCustomers(CUSTOMERS_CSV);

  expect(await listVehicles()).toMatchObject([
    { plate: 'KLPT554', odometer: null },
    { plate: 'ZX98YW', odometer: 101_250, odometerUnit: 'km' },
  ]);
});

describe("an email in a customer's later row", () => {
  const otherRows = Array.from(
    { length: BATCH_ROW_COUNT },
    (_, index) => `Ann,${4_162_000_000 + index},`,
  );
  const content = [
    'Name,Phone,Email',
    'Mei,6475550121,',
    ...otherRows,
    'Mei,6475550121,mei@example.com',
  ].join('\n');

  async function importEmail() {
    await importCustomers(content);
    return (await listAllItems(admin, '/customers', { search: 'mei' }))[0].email;
  }

  it('is added to a new customer', async () => {
    expect(await importEmail()).toBe('mei@example.com');
  });

  it('leaves an existing customer unchanged', async () => {
    await createCustomer(admin, { name: 'Mei', phone: '6475550121' });

    expect(await importEmail()).toBeNull();
  });
});

it('takes the odometer unit from the header', async () => {
  await importCustomers(`${HEADER} (miles)\nMei Tanaka,6475550121,A1,Kia,Rio,2020,500`);

  expect(await listVehicles()).toMatchObject([{ odometer: 500, odometerUnit: 'mi' }]);
});

it('reads UTF-8 with a single accented letter', async () => {
  await importCustomers('Name,Phone\nPeña,4165550777');

  expect(await listAllItems(admin, '/customers')).toMatchObject([{ name: 'Peña' }]);
});

it('uses the second of two phone columns when the first is empty', async () => {
  await importCustomers('Name,Phone (home),Phone (mobile)\nTom Berg,,4165550777');

  expect(await listAllItems(admin, '/customers')).toMatchObject([{ phone: '+14165550777' }]);
});

it('reports a row whose cells are shifted into an empty last column', async () => {
  const result = await importCustomers(
    'Phone,Name,Address\n4165550777,Berg, Tom,\n4165550778,Ann,',
  );

  expect(result.problems).toMatchObject([{ line: 2, cause: 'extra_cells' }]);
});

it('writes nothing in a dry run', async () => {
  const result = await importCustomers(CUSTOMERS_CSV, { dryRun: true });

  expect(result).toMatchObject({ createdCount: 2, createdVehicleCount: 2 });
  expect(await listAllItems(admin, '/customers')).toEqual([]);
});

it.each([true, false])('finds nothing new in a repeated file with dryRun %s', async (dryRun) => {
  await importCustomers(CUSTOMERS_CSV);

  expect(await importCustomers(CUSTOMERS_CSV, { dryRun })).toMatchObject({
    createdCount: 0,
    createdVehicleCount: 0,
    existingCount: 2,
  });
});

it.each([0, MAX_SMALL_FILE_BYTES])(
  'recognizes a stored name in another order and script in a file with %i empty lines',
  async (lineCount) => {
    await importCustomers('Name,Email\nИван Петров,ivan@example.com');
    const content = `Name,Email\nPetrov Ivan,ivan@example.com${'\n'.repeat(lineCount)}`;

    expect(await importCustomers(content)).toMatchObject({ createdCount: 0, existingCount: 1 });
  },
);

it.each([
  [
    'Google Contacts',
    'First Name,Last Name,Phone 1 - Value\nMei,Tanaka,+1 647-555-0121 ::: 647-555-0999',
  ],
  ['Outlook', 'First Name,Last Name,Home Phone,Mobile Phone\nMei,Tanaka,6475550999,6475550121'],
  ['QuickBooks', 'Full Name,Company,Phone,Mobile\n,Mei Tanaka,6475550121,'],
  ['a list with a surname column', 'Name,Surname,Tel\nMei,Tanaka,6475550121'],
])('reads the headers of %s', async (_source, content) => {
  await importCustomers(content);

  expect(await listAllItems(admin, '/customers')).toMatchObject([
    { name: 'Mei Tanaka', phone: '+16475550121' },
  ]);
});

it.each([
  ['Ann,6475550123,A1,Kia,Rio,2020,101,250', { cause: 'extra_cells' }],
  ['"Ann,6475550123,,,,,', { cause: 'unclosed_quote' }],
])('rejects only the row %s with %o', async (row, problem) => {
  const result = await importCustomers(`${CUSTOMERS_CSV}\n\n${row}`);

  expect(result).toMatchObject({ createdCount: 2, problems: [{ line: 6, ...problem }] });
});

it.each([true, false])(
  'links a vehicle to its owner when hasCustomer is %s',
  async (hasCustomer) => {
    const owner = await createOwner(server);
    const { phone } = owner.user;
    if (hasCustomer) {
      await createCustomer(admin, { name: 'Alex', phone });
    }

    await importCustomers(`${HEADER}\nAlex,${phone},A1,Kia,Rio,2020,500`);

    expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([
      { plate: 'A1', odometer: 500 },
    ]);
  },
);

it('sends no SMS', async () => {
  const phone = generatePhone();

  await importCustomers(`Name,Phone\nAnn,${phone}`);

  expect(await listSentMessages(server, phone)).toEqual([]);
});
