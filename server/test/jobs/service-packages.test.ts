import { beforeEach, expect, it } from 'vitest';
import { createBooking } from '../factories/bookings.js';
import { createGarage } from '../factories/garages.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { getWorkSuggestions } from '../factories/optional-work.js';
import { createPart } from '../factories/parts.js';
import { createService } from '../factories/services.js';
import { createLocation } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const SERVICE_PART = { sku: 'of-1', name: 'Oil filter', qty: 2 };

const server = useTestServer();
let admin;
let service;

beforeEach(async () => {
  admin = await createGarage(server);
  service = await createService(admin, { parts: [SERVICE_PART] });
  await createPart(admin, { sku: 'OF-1' });
});

function requestService(job) {
  return admin.post(`/jobs/${job.id}/services`).send({ serviceId: service.id });
}

function requestServiceUpdate(update) {
  return admin.patch(`/services/${service.id}`).send(update);
}

it("adds labour and parts at the prices of the job's location", async () => {
  const { id: locationId } = await createLocation(admin);
  const part = await createPart(admin, { locationId, sku: 'OF-1', price: 35 });

  const { items } = await readBody(requestService(await createJob(admin, { locationId })));

  expect(items).toMatchObject([
    { serviceId: service.id, total: 90 },
    { partId: part.id, total: 70, isUsed: false },
  ]);
});

it('taxes only the parts of a tax-free service', async () => {
  await readBody(requestServiceUpdate({ taxable: false }));

  const { items } = await readBody(requestService(await createJob(admin)));

  expect(items).toMatchObject([
    { kind: 'labour', taxable: false },
    { kind: 'part', taxable: true },
  ]);
});

it('omits a part that the location lacks', async () => {
  const job = await createJob(admin, { locationId: (await createLocation(admin)).id });

  const { items } = await readBody(requestService(job));

  expect(items).toMatchObject([{ kind: 'labour' }]);
});

it('reports a part that the location lacks', async () => {
  const job = await createJob(admin, { locationId: (await createLocation(admin)).id });

  await readBody(requestService(job));

  expect(await getWorkSuggestions(admin, job)).toMatchObject({ missingParts: [{ sku: 'of-1' }] });
});

it('adds no line when one part passes a limit', async () => {
  await createPart(admin, { sku: 'MAX', price: 99_999_999 });
  await readBody(requestServiceUpdate({ parts: [{ sku: 'MAX', qty: 99_999 }] }));
  const job = await createJob(admin);

  const response = await requestService(job);

  expect(response.body.code).toBe('TOTAL_LIMIT');
  expect((await reloadJob(admin, job)).lineItems).toEqual([]);
});

it('opens a job from a booking with the lines of its service', async () => {
  const {
    id: bookingId,
    customerId,
    vehicleId,
  } = await createBooking(admin, { serviceId: service.id });

  const job = await createJob(admin, {
    bookingId,
    customerId,
    vehicleId,
    newCustomer: undefined,
    newVehicle: undefined,
  });

  expect(job.lineItems).toMatchObject([{ total: 90 }, { total: 60 }]);
});

it('keeps the parts when another field is updated', async () => {
  const { parts } = await readBody(requestServiceUpdate({ labourRate: 50 }));

  expect(parts).toEqual([SERVICE_PART]);
});

it('rejects a SKU that is listed twice', async () => {
  const response = await requestServiceUpdate({ parts: [SERVICE_PART, { sku: 'OF-1', qty: 1 }] });

  expect(response.body.fieldErrors).toHaveProperty('parts');
});
