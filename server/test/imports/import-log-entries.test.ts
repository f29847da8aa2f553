import { beforeEach, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createOwnVehicle } from '../factories/customers.js';
import { getFirstOwnVehicle } from '../factories/history.js';
import { signUpUser } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const AMBIGUOUS_CSV = 'Date,Description,Notes,Cost,Odometer\n5/6/2025,Battery,,£89.00,30000';
const HISTORY_CSV = `${AMBIGUOUS_CSV}\n19/11/2025,Gearbox,"Rebuilt\nunit","£2,100.75","36,400"`;
const TWO_VEHICLES_CSV = 'Vehicle,Date,Work\nGolf,2025-05-06,Belt\nVan,2025-05-07,Exhaust';

const server = useTestServer();
let owner;
let vehiclePath;

beforeEach(async () => {
  owner = await signUpUser(server);
  vehiclePath = `/me/vehicles/${(await createOwnVehicle(owner)).id}`;
});

function importEntries(content, query = {}) {
  return readBody(
    owner.post(`${vehiclePath}/imports`).query(query).attach('file', Buffer.from(content), 'log'),
  );
}

function listRecords() {
  return listAllItems(owner, `${vehiclePath}/service-records`);
}

it('decides the date order from another date of the column', async () => {
  await importEntries(HISTORY_CSV);

  expect(await listRecords()).toMatchObject([
    { date: '2025-11-19', description: 'Gearbox\nRebuilt\nunit', cost: 2100.75, odometer: 36_400 },
    { date: '2025-06-05', description: 'Battery' },
  ]);
});

it('asks when every date is valid in both orders', async () => {
  const { questions } = await importEntries(AMBIGUOUS_CSV, { dryRun: true });

  expect(questions).toMatchObject([{ parameter: 'dateOrder', line: 2, value: '5/6/2025' }]);
});

it('reads an XLSX date cell without a question', async () => {
  const dateCell = { value: new Date('2025-05-06T00:00Z'), format: 'dd/mm/yyyy' };

  await importEntries(
    await writeXlsxFile([
      ['Date', 'Service', 'km'],
      [dateCell, 'Battery', 30_000],
    ]).toBuffer(),
  );

  expect(await listRecords()).toMatchObject([{ date: '2025-05-06' }]);
});

it('creates no duplicate from two concurrent imports', async () => {
  await Promise.all([importEntries(HISTORY_CSV), importEntries(HISTORY_CSV)]);

  expect(await listRecords()).toHaveLength(2);
});

it('keeps the odometer of a newer reading', async () => {
  await importEntries(HISTORY_CSV);

  expect((await getFirstOwnVehicle(owner)).odometer).toBe(50_000);
});

it('rejects a future date', async () => {
  const { problems } = await importEntries('Date,Description,Odometer\n2999-01-01,Battery,1');

  expect(problems).toMatchObject([{ line: 2, field: 'date', cause: 'future_date' }]);
});

it('imports an entry without an odometer', async () => {
  await importEntries('Date,Description\n2025-05-06,Battery');

  expect(await listRecords()).toMatchObject([{ description: 'Battery', odometer: null }]);
});

it('stores the currency of each row', async () => {
  await importEntries('Date,Work,Cost,Currency\n2025-05-06,Bulb,310,sek\n2025-05-07,Fuse,4,EUR');

  expect(await listRecords()).toMatchObject([
    { cost: 4, currency: 'EUR' },
    { cost: 310, currency: 'SEK' },
  ]);
});

it('reads the service section below a long fuel section', async () => {
  const fuelSection = `## Fuel\nDate,Odo,Notes,Cost\n${'2025-01-02,900,Full,60\n'.repeat(40)}`;

  const result = await importEntries(`${fuelSection}## Costs\nDate,Title,Cost\n2025-05-06,Belt,90`);

  expect(result).toMatchObject({ sheet: 'Costs', sheets: ['Fuel', 'Costs'], createdCount: 1 });
});

it('asks for the vehicle when the file has several', async () => {
  const { questions } = await importEntries(TWO_VEHICLES_CSV, { dryRun: true });

  expect(questions).toMatchObject([
    { parameter: 'vehicle', options: [{ answer: 'Golf' }, { answer: 'Van' }] },
  ]);
});

it('imports only the rows of the chosen vehicle', async () => {
  await importEntries(TWO_VEHICLES_CSV, { vehicle: 'Van' });

  expect(await listRecords()).toMatchObject([{ description: 'Exhaust' }]);
});

it('excludes a fill-up by its record type', async () => {
  const result = await importEntries(
    'Type,Date,Notes\nFuel,2025-05-06,Full\nRepair,2025-05-07,Belt',
  );

  expect(result).toMatchObject({ createdCount: 1, excludedRowCount: 1, problems: [] });
});
