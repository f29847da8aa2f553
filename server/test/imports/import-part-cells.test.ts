import { beforeEach, describe, expect, it } from 'vitest';
import { requestLocationArchive } from '../factories/account-lifecycle.js';
import { createGarage } from '../factories/garages.js';
import { importFile } from '../factories/imports.js';
import { createLocation } from '../factories/staff.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const HEADER = 'SKU,Name,Qty,Cost,Price,Min';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function importRow(row, query?) {
  return importFile(admin, 'parts', `${HEADER}\n${row}`, query);
}

function listParts(query?) {
  return listAllItems(admin, '/parts', query);
}

it('rounds extra decimals', async () => {
  await importRow('A,Clip,0.12345,0.045,1.0049,');

  expect(await listParts()).toMatchObject([{ qty: 0.123, cost: 0.05, price: 1 }]);
});

it('stores a part without its invalid minimum', async () => {
  await importRow('A,Bulb,1,2,5,few');

  expect(await listParts()).toMatchObject([{ price: 5, minQty: null }]);
});

it.each([
  ['A,Bulb,1,2,ask,', { field: 'price', cause: 'invalid' }],
  ['5.01234E+11,Bulb,1,2,5,', { field: 'sku', cause: 'scientific_notation' }],
])('rejects the row %s with %o', async (row, expectedProblem) => {
  expect(await importRow(row)).toMatchObject({ createdCount: 0, problems: [expectedProblem] });
});

it('generates the same SKU in each import of a part without one', async () => {
  await importRow(',Bulb,1,2,5,');
  await importRow(',Bulb,1,2,5,');

  expect(await listParts()).toMatchObject([{ sku: expect.stringMatching(/^P-\w{10}$/) }]);
});

it.each([
  ['H7', 'Bulb H7'],
  ['Regular', 'Bulb'],
])('names the variation %s as %s', async (variation, expectedName) => {
  await importFile(admin, 'parts', `SKU,Name,Variation Name\nA,Bulb,${variation}`);

  expect(await listParts()).toMatchObject([{ name: expectedName }]);
});

it('uses a Location column with a single value', async () => {
  const { id, name } = await createLocation(admin);

  await importFile(admin, 'parts', `SKU,Name,Location\nA,Bulb,${name}`);

  expect(await listParts({ locationId: id })).toMatchObject([{ sku: 'A' }]);
});

describe('a Location cell that names two locations', () => {
  const content = 'SKU,Name,Location\nA,Bulb,Queen East';
  let firstLocation;
  let secondLocation;

  beforeEach(async () => {
    firstLocation = await createLocation(admin, { name: 'Queen East' });
    secondLocation = await createLocation(admin, { name: 'Queen East' });
  });

  it('selects the one that is not archived', async () => {
    await readBody(requestLocationArchive(admin, firstLocation.id));

    await importFile(admin, 'parts', content);

    expect(await listParts()).toMatchObject([{ locationId: secondLocation.id }]);
  });

  it('selects the location of the import', async () => {
    await importFile(admin, 'parts', content, { locationId: secondLocation.id });

    expect(await listParts()).toMatchObject([{ locationId: secondLocation.id }]);
  });
});

describe('an existing part', () => {
  const query = { shouldUpdateExisting: true };

  beforeEach(async () => {
    await importRow('A,Bulb,1,2,5,');
  });

  it.each([
    ['nothing by default', 'a,Bulb,9,3,6,', {}, { cost: 2, price: 5 }],
    ['nothing in a dry run', 'a,Bulb,9,3,6,', { ...query, dryRun: true }, { cost: 2, price: 5 }],
    ['only its amounts on request', 'a,Lamp,9,3,6,', query, { cost: 3, price: 6 }],
    ['nothing from a blank cell', 'A,Bulb,9,,6,', query, { cost: 2, price: 6 }],
    [
      'nothing from an unassigned column',
      'A,Bulb,9,3,6,',
      { ...query, columns: '{"price":null}' },
      { cost: 3, price: 5 },
    ],
  ])('changes %s', async (_description, row, importQuery, expectedAmounts) => {
    await importRow(row, importQuery);

    expect(await listParts()).toMatchObject([{ name: 'Bulb', qty: 1, ...expectedAmounts }]);
  });

  it.each([true, false])('counts as updated with dryRun %s', async (dryRun) => {
    expect(await importRow('A,Bulb,1,2,6,', { ...query, dryRun })).toMatchObject({
      updatedCount: 1,
      existingCount: 0,
    });
  });

  it('has its new price in the audit log', async () => {
    await importRow('A,Bulb,1,2,6,', query);

    const [entry] = await listAllItems(admin, '/changes');

    expect(entry).toMatchObject({
      subject: 'Bulb',
      fields: [{ name: 'price', oldValue: 5, newValue: 6 }],
    });
  });
});
