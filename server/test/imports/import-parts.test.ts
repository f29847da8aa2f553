import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createGarage } from '../factories/garages.js';
import { importFile, requestImport } from '../factories/imports.js';
import { createLocation } from '../factories/staff.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const PARTS_CSV = 'Part #,Name,Qty,Unit Cost\n0072,Dégivreur for the rear window,2.5,1180.40';
const PART = { sku: '0072', name: 'Dégivreur for the rear window', qty: 2.5, cost: 1180.4 };
const MEGABYTE = 1024 * 1024;

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

async function importParts(content, query?) {
  await importFile(admin, 'parts', content, query);
  return listAllItems(admin, '/parts');
}

it.each([
  ['UTF-8', () => PARTS_CSV],
  ['UTF-16 with tabs', () => Buffer.from(`\ufeff${PARTS_CSV.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'Windows-1252 with a title and decimal commas',
    () =>
      Buffer.from(
        `Shelf count\r\n\r\nCOST;ITEM NO.;DESCRIPTION;QTY\r\n1.180,40;0072;${PART.name};2,5\r\n;;;\r\n`,
        'latin1',
      ),
  ],
  [
    'XLSX with a title',
    () =>
      writeXlsxFile([
        ['Shelf count'],
        [],
        ['SKU', 'Name', 'Qty', 'Cost ($)'],
        Object.values(PART),
      ]).toBuffer(),
  ],
])('reads %s', async (_format, buildContent) => {
  expect(await importParts(await buildContent())).toMatchObject([PART]);
});

it('reads the first header after a byte order mark', async () => {
  const parts = await importParts('\ufeffsku,name,qty\n00417,"Pad set, front",4');

  expect(parts).toMatchObject([{ sku: '00417', name: 'Pad set, front', qty: 4 }]);
});

it('reports a formula error in a workbook cell', async () => {
  const rows = [
    ['SKU', 'Name', 'Price'],
    ['A', 'Bulb', 77],
  ];
  const entries = unzipSync(await writeXlsxFile(rows).toBuffer());
  const sheetPath = 'xl/worksheets/sheet1.xml';
  entries[sheetPath] = strToU8(strFromU8(entries[sheetPath]).replace('><v>77<', ' t="e"><v>#N/A<'));

  const { problems } = await importFile(admin, 'parts', zipSync(entries));

  expect(problems).toEqual([
    { line: 2, field: 'price', cause: 'invalid', value: '#N/A', isRowRejected: true },
  ]);
});

it('records one stock move for a file that is imported twice', async () => {
  await importParts(PARTS_CSV);
  const [part] = await importParts(PARTS_CSV);

  expect(await listAllItems(admin, `/parts/${part.id}/stock-moves`)).toMatchObject([
    { delta: 2.5, byName: admin.user.name },
  ]);
});

it('names the recognised and ignored columns', async () => {
  const result = await importFile(admin, 'parts', 'Part #,Weight,Name\nA,7,Bulb', { dryRun: true });

  expect(result).toMatchObject({
    columns: [
      { header: 'Part #', field: 'sku' },
      { header: 'Name', field: 'name' },
    ],
    ignoredColumns: ['Weight'],
  });
});

it.each([
  ['another value', '4,90', {}, 1.25],
  ['decimalSeparator', '5', { decimalSeparator: 'point' }, 1250],
])('decides an ambiguous number by %s', async (_source, cost, query, qty) => {
  expect(await importParts(`SKU;Name;Qty;Cost\nA;Bulb;1,250;${cost}`, query)).toMatchObject([
    { qty },
  ]);
});

it('assigns the rows of a file with several locations by name', async () => {
  const location = await createLocation(admin);

  await importParts('SKU,Name,Qty,Location\nA,Bulb,1,Dupont Street\nA,Bulb,2,Queen East');

  expect(await listAllItems(admin, '/parts', { locationId: location.id })).toMatchObject([
    { qty: 2 },
  ]);
});

it.each([
  ['an ambiguous number', 'AMBIGUOUS_IMPORT', () => 'SKU;Name;Qty\nA;Bulb;1,250'],
  ['no name column', 'MISSING_COLUMNS', () => 'SKU,Qty\nA,1'],
  ['a truncated archive', 'UNREADABLE_FILE', () => 'PK\x03\x04truncated'],
])('refuses a file with %s as %s', async (_description, code, buildContent) => {
  const response = await requestImport(admin, 'parts', buildContent());

  expect(response.body.code).toBe(code);
});

it.each([
  ['more than 10 MB', '10 MB', () => Buffer.alloc(10 * MEGABYTE + 1)],
  ['50,001 rows', '50000 rows', () => `SKU,Name\n${'A,Bulb\n'.repeat(50_001)}`],
  [
    'more than 100 MB unzipped',
    `${100 * MEGABYTE} unzipped bytes`,
    () => zipSync({ 'sheet.xml': new Uint8Array(100 * MEGABYTE + 1) }, { level: 1 }),
  ],
  [
    'a value in the last cell of a sheet',
    /limit of \d+/,
    () => zipSync({ 'sheet.xml': strToU8('<c r="XFD1048576"><v>1</v></c>') }),
  ],
])(
  'refuses a file with %s, and imports nothing',
  async (_description, expectedLimit, buildContent) => {
    const response = await requestImport(admin, 'parts', buildContent());

    expect(response.body).toMatchObject({
      code: 'IMPORT_TOO_LARGE',
      message: expect.stringMatching(expectedLimit),
    });
    expect(await listAllItems(admin, '/parts')).toEqual([]);
  },
);
