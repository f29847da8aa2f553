import { beforeAll, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createJob } from '../factories/jobs.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeAll(async () => {
  admin = await createGarage(server);
  job = await createJob(admin, {
    customer: { name: 'Maria Elena Li', phone: '+14165550142', alternatePhone: '905 555 0188' },
    vehicle: { plate: 'AB12CD', vin: '2HGFC2F59KH704321' },
  });
  await createJob(admin, {
    customer: { name: 'Maria Costa', phone: '+16475550177' },
    vehicle: { plate: 'AB12CDE', make: 'Mazda', model: 'CX-5' },
  });
  await createJob(admin, {
    customer: { phone: '+16475550199' },
    vehicle: { make: 'Mazda', model: 'CX-5' },
  });
});

describe.each([
  ['/customers', 'customerId'],
  ['/jobs', 'id'],
])('%s', (path, idField) => {
  it.each([
    'maria li',
    'Li, Maria',
    '905 555 0188',
    '2hgfc2f59kh704321',
    '704321',
    'elena ab12',
    '4321 maria',
  ])('finds "%s"', async (search) => {
    expect(await listAllItems(admin, path, { search })).toMatchObject([{ id: job[idField] }]);
  });

  it.each(['elena costa', 'costa 704321', '0142 416'])('finds nothing for "%s"', async (search) => {
    expect(await listAllItems(admin, path, { search })).toEqual([]);
  });
});

it.each([1, 2, 30])('lists an exact job number first and once, with limit %i', async (limit) => {
  const jobs = await listAllItems(admin, '/jobs', { search: '1', limit });

  expect(jobs.map(({ number }) => number)).toEqual(['JC-000001', 'JC-000003', 'JC-000002']);
});

it.each([{ search: 'kh7043' }, { plate: 'ab-12 cd' }])('finds one vehicle by %o', async (query) => {
  expect(await listAllItems(admin, '/vehicles', query)).toMatchObject([{ id: job.vehicleId }]);
});

it('lists the most frequent model first', async () => {
  expect(await listAllItems(admin, '/vehicles/models')).toEqual([
    { make: 'Mazda', model: 'CX-5' },
    { make: 'Honda', model: 'Civic' },
  ]);
});

it.each([
  ['/customers', 'transliteratedName'],
  ['/jobs/open', 'transliteratedCustomerName'],
])('lists %s with %s for offline search', async (path, fieldName) => {
  const otherAdmin = await createGarage(server);
  await createJob(otherAdmin, { customer: { name: 'Иван Петров' } });

  expect(await listAllItems(otherAdmin, path)).toMatchObject([{ [fieldName]: 'ivanpetrov' }]);
});
