import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { FairQueue } from '../../src/common/rate-limits/fair-queue.js';
import { WorkLimiter } from '../../src/common/rate-limits/work-limiter.service.js';
import { WORK_LIMITS } from '../../src/common/rate-limits/work-limits.js';
import { sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { importFile, requestImport } from '../factories/imports.js';
import { createJob, getTrackingToken } from '../factories/jobs.js';
import { requestUpload, uploadMedia } from '../factories/media.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const CUSTOMERS_CSV = 'Name,Phone\nMei Tanaka,6475550121';

const server = useTestServer({ workRates: { imports: 1, pdfs: 1, images: 1 } });
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

async function createLinkPdfPath() {
  const job = await createJob(admin);
  const estimate = await sendLines(admin, job);
  return `/tracking/${getTrackingToken(job)}/estimates/${estimate.id}/pdf`;
}

/** Enqueues one import per element of `garageIds`. They stay pending until the test ends. */
async function enqueueImports(garageIds) {
  const enqueueSpy = vi.spyOn(FairQueue.prototype, 'runOperation');
  const testEnd = new Promise((resolve) => onTestFinished(() => resolve(undefined)));
  for (const [index, garageId] of garageIds.entries()) {
    const requester = { userId: `${garageId} ${index}`, garageId };
    void server.app.get(WorkLimiter).runOperation('imports', requester, () => testEnd);
  }
  await expect.poll(() => enqueueSpy.mock.calls).toHaveLength(garageIds.length);
}

it("refuses an import above the account's rate", async () => {
  await importFile(admin, 'customers', CUSTOMERS_CSV);

  const { body } = await requestImport(admin, 'customers', CUSTOMERS_CSV).expect(429);

  expect(body.code).toBe('IMPORT_LIMIT');
});

it('accepts an import in the next minute', async () => {
  await importFile(admin, 'customers', CUSTOMERS_CSV);
  server.clock.advanceMinutes(1);

  expect(await importFile(admin, 'customers', CUSTOMERS_CSV)).toMatchObject({ existingCount: 1 });
});

it("refuses an import while the garage's queue is full", async () => {
  await enqueueImports(Array(WORK_LIMITS.imports.maxTenantOperationCount).fill(admin.garage.id));

  const { body } = await requestImport(admin, 'customers', CUSTOMERS_CSV).expect(429);

  expect(body.message).toContain('pending imports per garage');
});

it("runs an import while another garage's queue is full", async () => {
  await enqueueImports(Array(WORK_LIMITS.imports.maxTenantOperationCount).fill('other'));

  expect(await importFile(admin, 'customers', CUSTOMERS_CSV)).toMatchObject({ createdCount: 1 });
});

it("answers 503 while the process's queue is full", async () => {
  const { maxOperationCount: length } = WORK_LIMITS.imports;
  await enqueueImports(Array.from({ length }, (_, index) => `garage ${index}`));

  const { body } = await requestImport(admin, 'customers', CUSTOMERS_CSV).expect(503);

  expect(body.message).toContain('pending imports per process');
});

it("refuses a PDF above the tracking link's rate", async () => {
  const path = await createLinkPdfPath();
  await readBody(createApiClient(server).get(path));

  const { body } = await createApiClient(server).get(path).expect(429);

  expect(body.code).toBe('PDF_LIMIT');
});

it('counts the PDFs of each tracking link separately', async () => {
  const client = createApiClient(server);
  await readBody(client.get(await createLinkPdfPath()));

  const { type } = await client.get(await createLinkPdfPath()).expect(200);

  expect(type).toBe('application/pdf');
});

it("answers an image above the account's rate with a status that the app retries", async () => {
  await uploadMedia(admin);

  const { body } = await requestUpload(admin).expect(503);

  expect(body.message).toBe('Limit exceeded: 1 images per 1 min');
});
