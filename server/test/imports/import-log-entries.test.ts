import { beforeEach, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createOwnVehicle } from '../factories/customers.js';
import { getFirstOwnVehicle } from '../factories/history.js';
import { signUpUser } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const AMBIGUOUS_CSV = 'Date,Description,Notes,Cost,Odometer\n5/6/2025,Battery,,£89.00,30000';
const HISTORY_CSV = `${AMBIGUOUS_CSV}\n19/11/2025,Gearbox,"Rebuilt\nunit","£2,100.75","36,400"`;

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
