import { beforeAll, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { importFile } from '../factories/imports.js';
import { useTestServer } from '../support/test-server.js';

const HEADER = 'SKU,Name,Bin,Qty,Cost,Price';

const server = useTestServer();
let admin;

beforeAll(async () => {
  admin = await createGarage(server);
});

function previewLines(lines) {
  return importFile(admin, 'parts', lines.join('\n'), { dryRun: true });
}

it.each([
  ['every row', [HEADER, 'A,Bulb,Top,4,2.50,5.00,', 'B,Fuse,Top,1,0.40,,']],
  ['every line', [`${HEADER},`, 'A,Bulb,Top,4,2,5,', 'B,Fuse,Top,1,1,2,']],
  ['the header', [`${HEADER},`, 'A,Bulb,Top,4,2,5', 'B,Fuse,Top,1,1,2']],
])('reads a file with a trailing delimiter on %s', async (_description, lines) => {
  expect(await previewLines(lines)).toMatchObject({ createdCount: lines.length - 1, problems: [] });
});

it.each([
  ['a comma before a number', [HEADER, 'A,Belt,17,Top,3,1.50,', 'B,Fuse,,1,,']],
  ['a comma and a space in text', [HEADER, 'A,Pad set, front,,,,', 'B,Fuse,,1,,']],
  ['a comma in text', [HEADER, 'A,Pad set,front,,,,', 'B,Fuse,,1,,']],
  ['a decimal comma', [HEADER, 'A,Bulb,,4,2,50,', 'B,Fuse,,1,,']],
  ['a thousands separator', [HEADER, 'A,Turbo,,,1,249.50,', 'B,Fuse,,1,,']],
  ['a comma, among trailing delimiters', [HEADER, 'A,Bulb,,4,2,50,,', 'B,Fuse,,,,,', 'C,Cap,,,,,']],
  ['a comma, under a trailing delimiter', [`${HEADER},`, 'A,Bulb,,4,2,50,5', 'B,Fuse,,1,,']],
])('rejects the row that is shifted by %s', async (_description, lines) => {
  expect((await previewLines(lines)).problems).toMatchObject([{ line: 2, cause: 'extra_cells' }]);
});

it('rejects every row with a value beyond the last header', async () => {
  const result = await previewLines([HEADER, 'A,Bulb,,4,2,5,50', 'B,Fuse,,1,1,2,40']);

  expect(result.rejectedRowCount).toBe(2);
});
