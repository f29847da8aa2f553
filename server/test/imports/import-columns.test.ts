import { beforeEach, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createGarage } from '../factories/garages.js';
import { importFile, requestImport } from '../factories/imports.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const UNKNOWN_PRICE_CSV = 'SKU,Name,Qty,Cost,Counter\nA,Bulb,4,2.50,6.75';
const FOREIGN_CSV = 'Inventaire, mai\nRéf;Désignation;Quantité;Prix\nA;Ampoule;4;6,75';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function previewParts(content) {
  return importFile(admin, 'parts', content, { dryRun: true });
}

async function importRecords(kind, content, { columns = {}, ...query } = {}) {
  await importFile(admin, kind, content, { ...query, columns: JSON.stringify(columns) });
  return listAllItems(admin, `/${kind}`);
}

function listPendingFields({ fields }) {
  return fields.filter(({ isPending }) => isPending).map(({ field }) => field);
}

function buildWorkbook(sheetNames) {
  const sheets = sheetNames.map((sheet) => ({
    sheet,
    data: [
      ['SKU', 'Name'],
      [sheet, 'Bulb'],
    ],
  }));
  return writeXlsxFile(sheets).toBuffer();
}

it('marks the price as pending while a numeric column is unused', async () => {
  expect(listPendingFields(await previewParts(UNKNOWN_PRICE_CSV))).toEqual(['price']);
});

it('refuses to import while a field is pending', async () => {
  const response = await requestImport(admin, 'parts', UNKNOWN_PRICE_CSV).expect(400);

  expect(response.body.code).toBe('MISSING_COLUMNS');
});

it.each([
  ['Counter', 6.75],
  [null, 0],
])('imports with the price assigned to %s', async (header, price) => {
  const parts = await importRecords('parts', UNKNOWN_PRICE_CSV, { columns: { price: header } });

  expect(parts).toMatchObject([{ price }]);
});

it.each([{ columns: '{"price":"Absent"}' }, { columns: '{' }, { sheet: 'Absent' }])(
  'refuses the query %o',
  async (query) => {
    const response = await requestImport(admin, 'parts', UNKNOWN_PRICE_CSV, query).expect(400);

    expect(response.body.code).toBe('VALIDATION_FAILED');
  },
);

it('previews foreign headers below a title, with sample values', async () => {
  const { headers } = await previewParts(FOREIGN_CSV);

  expect(headers).toContainEqual({ header: 'Prix', sampleValues: ['6,75'] });
});

it('keeps the first row of a file without headers', async () => {
  const columns = { name: 'Column 1', qty: 'Column 2' };

  expect(await importRecords('parts', 'Bulb,4\nFuse,2', { columns })).toHaveLength(2);
});

it('rejects a part that is priced in a foreign currency', async () => {
  const { problems } = await previewParts('Name,Price,Currency\nBulb,3,cad\nFuse,9,SEK');

  expect(problems).toMatchObject([{ line: 3, field: 'currency', value: 'SEK' }]);
});

it.each([
  ['TOTAL', 1],
  ['Total 9000', 0],
])('counts a last row named %s as %i excluded total rows', async (name, expectedCount) => {
  const { excludedRowCount } = await previewParts(`Name,Qty\nBulb,4\nFuse,2\n${name},6`);

  expect(excludedRowCount).toBe(expectedCount);
});

it('numbers a repeated header', async () => {
  const { ignoredColumns } = await previewParts('SKU,Name,Price,Price\nA,Bulb,1,2');

  expect(ignoredColumns).toEqual(['Price (2)']);
});

it('names the sheet that it read, and the others', async () => {
  const result = await previewParts(await buildWorkbook(['Front', 'Back']));

  expect(result).toMatchObject({ sheet: 'Front', sheets: ['Front', 'Back'] });
});

it('reads the chosen sheet', async () => {
  await importFile(admin, 'parts', await buildWorkbook(['Front', 'Back']), { sheet: 'Back' });

  expect(await listAllItems(admin, '/parts')).toMatchObject([{ sku: 'Back' }]);
});

it('applies number formats only to text fields', async () => {
  const row = [{ value: 72, format: '"B-"0000' }, 'Oil', { value: 2.5, format: '0' }];
  const workbook = await writeXlsxFile([['SKU', 'Name', 'Qty'], row]).toBuffer();

  expect(await importRecords('parts', workbook)).toMatchObject([{ sku: 'B-0072', qty: 2.5 }]);
});

it('removes invisible characters', async () => {
  const parts = await importRecords('parts', 'SKU,Name\n\u202aB-1\u200f,Bu\u00adlb');

  expect(parts).toMatchObject([{ sku: 'B-1', name: 'Bulb' }]);
});

it.each([
  ['2.1', 'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Berg;Zo=C3=\n=AB\nTEL;CELL;PREF:6475550122'],
  ['3.0', 'FN:Zoë Berg\nTEL;TYPE=WORK;TYPE=FAX:6475550121\nitem1.TEL:6475550122'],
  ['4.0', 'FN:Zoë Berg\nTEL:6475550121\nTEL;VALUE=uri;TYPE="voice,cell":tel:+1-647-555-0122'],
])('reads a vCard of version %s', async (version, properties) => {
  const content = `\ufeffBEGIN:VCARD\nVERSION:${version}\n${properties}\nEND:VCARD\n`;

  expect(await importRecords('customers', content)).toMatchObject([
    { name: 'Zoë Berg', phone: '+16475550122' },
  ]);
});

it('reads each card of a vCard file', async () => {
  const cards = [1, 2].map(
    (index) => `BEGIN:VCARD\nVERSION:3.0\nFN:Ann ${index}\nTEL:647555012${index}\nEND:VCARD`,
  );

  expect(await importRecords('customers', cards.join('\n\n'))).toHaveLength(2);
});

it.each(['customers', 'parts'])('recognises every column of the %s template', async (kind) => {
  const { text } = await admin.get(`/imports/templates/${kind}`).expect(200);

  expect((await importFile(admin, kind, text)).ignoredColumns).toEqual([]);
});

it('omits excluded rows from the sample values', async () => {
  const { headers } = await previewParts('Name,Qty\nBulb,4\nTotal,4');

  expect(headers[0].sampleValues).toEqual(['Bulb']);
});

it('ignores the lines of a Markdown code fence', async () => {
  const content = '```csv\nName,Phone\nAda Li,4165550142\n```';

  expect(await importRecords('customers', content)).toMatchObject([{ name: 'Ada Li' }]);
});
