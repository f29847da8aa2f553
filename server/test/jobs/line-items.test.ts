import { beforeEach, expect, it } from 'vitest';
import {
  addLineItem,
  approveLines,
  PART_LINE,
  requestLineItem,
  requestResponse,
  sendLines,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import { createService } from '../factories/services.js';
import { createLocation } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

it.each([
  ['a negative labour price', { unitPrice: -1 }, 'VALIDATION_FAILED'],
  ['a positive discount', { kind: 'discount', unitPrice: 1 }, 'VALIDATION_FAILED'],
  ['a price with three decimals', { unitPrice: 1.005 }, 'VALIDATION_FAILED'],
  [
    'the largest quantity at the largest price',
    { qty: 99_999, unitPrice: 99_999_999 },
    'TOTAL_LIMIT',
  ],
])('rejects %s', async (_description, line, expectedCode) => {
  expect((await requestLineItem(admin, job, line)).body.code).toBe(expectedCode);
});

it('rejects the 201st line', async () => {
  for (let lineCount = 0; lineCount < 200; lineCount += 1) {
    await addLineItem(admin, job);
  }

  const expectedJob = await reloadJob(admin, job);

  const response = await requestLineItem(admin, job);

  expect(response.body).toMatchObject({
    code: 'LINE_LIMIT',
    message: expect.stringContaining('exceeds 200'),
  });
  expect(await reloadJob(admin, job)).toEqual(expectedJob);
});

it('rejects a part of another location', async () => {
  const part = await createPart(admin, { locationId: (await createLocation(admin)).id });

  expect((await requestLineItem(admin, job, { ...PART_LINE, partId: part.id })).status).toBe(404);
});

it('rejects a service of another garage', async () => {
  const service = await createService(await createGarage(server));

  expect((await requestLineItem(admin, job, { serviceId: service.id })).status).toBe(404);
});

it.each([
  [46, 'draft'],
  [45, 'approved'],
])('saving an approved 45.00 line at %d leaves it %s', async (unitPrice, expectedStatus) => {
  const { lines } = await approveLines(admin, job);

  const response = await admin.patch(`/line-items/${lines[0].id}`).send({ unitPrice });

  expect(response.body.status).toBe(expectedStatus);
});

it('returns a declined line to the draft when it is saved unchanged', async () => {
  const estimate = await sendLines(admin, job);
  await readBody(requestResponse(admin, estimate, 'declined'));

  const response = await admin.patch(`/line-items/${estimate.lines[0].id}`).send({});

  expect(response.body.status).toBe('draft');
});

it('locks the lines of an invoiced job', async () => {
  await approveLines(admin, job);
  await readBody(admin.post(`/jobs/${job.id}/invoice`));

  expect((await requestLineItem(admin, job)).body.code).toBe('JOB_INVOICED');
});
