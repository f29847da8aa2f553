import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { importFile } from '../factories/imports.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

it('maps German customer headers', async () => {
  const csv = `Vorname;Nachname;Straße;PLZ;Ort;Mobil;Kennzeichen;Hersteller;Modell;Baujahr
Jörg;Weiß;Lindenweg 1;01067;Dresden;+49 151 23456789;DD-JW 9;Opel;Corsa;2018`;

  await importFile(admin, 'customers', csv);

  expect(await listAllItems(admin, '/customers')).toMatchObject([
    { name: 'Jörg Weiß', phone: '+4915123456789', plates: ['DD-JW9'] },
  ]);
});

it('joins a postcode and the following town with a space', async () => {
  await importFile(admin, 'customers', 'Name;Straße;PLZ;Ort\nJörg;Lindenweg 1;01067;Dresden');

  expect(await listAllItems(admin, '/customers')).toMatchObject([
    { address: 'Lindenweg 1, 01067 Dresden' },
  ]);
});

it('keeps a comma after a number within one address cell', async () => {
  await importFile(admin, 'customers', 'Name;Adresse\nJörg;12, Lindenweg');

  expect(await listAllItems(admin, '/customers')).toMatchObject([{ address: '12, Lindenweg' }]);
});

it.each(['03/2018', '15.03.2018', '2018-03-15'])('reads the year of the date %s', async (date) => {
  const csv = `Name;Kennzeichen;Marke;Modell;Erstzulassung\nJörg;DD-JW 9;Opel;Corsa;${date}`;

  await importFile(admin, 'customers', csv);

  expect(await listAllItems(admin, '/vehicles', { search: 'DDJW9' })).toMatchObject([
    { vehicle: { year: 2018 } },
  ]);
});

it('maps German part headers', async () => {
  const csv = 'Art.-Nr.;Bezeichnung;Bestand;EK;VK\nOF-712;Ölfilter;6;5,40;14,90';

  await importFile(admin, 'parts', csv);

  expect(await listAllItems(admin, '/parts')).toMatchObject([
    { sku: 'OF-712', name: 'Ölfilter', qty: 6, cost: 5.4, price: 14.9 },
  ]);
});

it('excludes a last row named Summe', async () => {
  const csv = 'Bezeichnung;Bestand\nÖlfilter;6\nSumme;6';

  expect(await importFile(admin, 'parts', csv)).toMatchObject({ createdCount: 1 });
});
