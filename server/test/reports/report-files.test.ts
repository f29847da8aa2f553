import { beforeAll, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createJob } from '../factories/jobs.js';
import { readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';
import { APRIL, createMonthEndLedger, MARCH } from './month-end-ledger.js';

const server = useTestServer();

let admin;
let largeGarageAdmin;

beforeAll(async () => {
  ({ admin } = await createMonthEndLedger(server));
  largeGarageAdmin = await createGarage(server);
  const { customerId, locationId } = await createJob(largeGarageAdmin);
  await server.database.executeStatement(
    `INSERT INTO payments (customer_id, location_id, kind, amount, method, by_name, at, date)
     SELECT $1, $2, 'payment', 1, 'cash', 'Amira Malik', now(), $3 FROM generate_series(1, 1001)`,
    [customerId, locationId, MARCH.to],
  );
});

async function readCsvLines(client, reportName, query) {
  const response = await client.get(`/reports/${reportName}/csv`).query(query).expect(200);
  return response.text.split('\r\n');
}

it.each([
  ['takings', MARCH, 'Takings,2027-03-01,2027-03-31,"Dupont Street, Queen East",CAD,380.4'],
  ['takings', APRIL, '2027-04-02,Ada,Refund,Card,,INV-000001,Dupont Street,Amira Malik,-100.8'],
  ['sales', MARCH, 'GST,5,482,24.1'],
  ['sales', { ...MARCH, decimalSeparator: 'comma' }, 'GST;5;482;24,1'],
  [
    'sales',
    APRIL,
    '2027-04-01,Void,INV-000003,Ben,Dupont Street,-140,-9.8,-149.8,-100,-40,0,0,-140,-7,-40,-2.8,0,0,0,-40,-100',
  ],
  ['receivables', {}, 'Deposits not yet invoiced,25'],
])('gives the %s CSV of %o the line %s', async (reportName, query, expectedLine) => {
  expect(await readCsvLines(admin, reportName, query)).toContain(expectedLine);
});

it('escapes a name that a spreadsheet would evaluate', async () => {
  expect(await readCsvLines(admin, 'receivables', {})).toContain("2027-04-02,'=Finn,JC-000006,5");
});

it('lists the records of several batches in the CSV', async () => {
  const lines = await readCsvLines(largeGarageAdmin, 'takings', MARCH);

  expect(lines.filter((line) => line.startsWith(MARCH.to))).toHaveLength(1001);
});

it.each([
  ['takings', MARCH, 'Sam Okafor 1 $265.40'],
  ['sales', MARCH, 'Gross profit $452.00'],
  ['sales', MARCH, 'Lines without a cost 1'],
  ['receivables', {}, 'Deposits not yet invoiced $25.00'],
])('gives the %s PDF of %o the text %s', async (reportName, query, expectedText) => {
  const text = await readPdfText(admin.get(`/reports/${reportName}/pdf`).query(query));

  expect(text).toContain(expectedText);
});

it('says when the PDF omits records', async () => {
  const text = await readPdfText(largeGarageAdmin.get('/reports/takings/pdf').query(MARCH));

  expect(text).toContain('Only the first 500 rows are listed');
});
