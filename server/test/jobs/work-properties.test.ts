import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumDecimals } from '../../src/pricing/decimals.js';
import { sumTotals } from '../../src/pricing/line-total-rules.js';
import { createGarage } from '../factories/garages.js';
import { createJob, getTrackedJob, reloadJob } from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import {
  CANADIAN_TAXES,
  setLocationTaxes,
  SHOP_SUPPLIES_FEE,
  updateGarageSettings,
} from '../factories/pricing.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';
import { BULK_TEST_TIMEOUT_MS } from '../support/timeouts.js';
import { requestWorkAction, workActionArbitrary } from '../support/work-actions.js';

const INITIAL_STOCK_QTY = 1000;

const server = useTestServer();

function assertViewsAgree(job, customerJob) {
  const hasDraft = job.unapprovedWork.some(({ status }) => status === 'draft');
  expect(customerJob.approvedWork?.total ?? 0).toBe(job.approvedTotal);
  if (!hasDraft) {
    expect(customerJob.pendingEstimateTotal ?? job.approvedTotal).toBe(job.total);
  }
}

function assertWithinApproval({ estimateSummaries, approvedTotal }) {
  const estimate = estimateSummaries.find(({ status }) => status === 'approved');
  expect(approvedTotal).toBeLessThanOrEqual((estimate?.partialApproval ?? estimate)?.total ?? 0);
}

async function assertInvoiceMatches(admin, job) {
  const invoice = await readBody(admin.get(`/invoices/${job.invoice.id}`));
  expect(invoice.total).toBe(job.approvedTotal);
  expect(sumTotals(invoice.lines)).toBe(invoice.isTaxInclusive ? invoice.total : invoice.subtotal);
  expect(job.unapprovedWork).toEqual([]);
}

async function assertStockMatches(admin, job, partId) {
  const { qty } = await readBody(admin.get(`/parts/${partId}`));
  const moves = await listAllItems(admin, `/parts/${partId}/stock-moves`);
  const usedLines = job.lineItems.filter((line) => line.isUsed);
  expect(qty).toBe(sumDecimals(moves.map((move) => move.delta)));
  expect(qty).toBe(sumDecimals([INITIAL_STOCK_QTY, ...usedLines.map((line) => -line.qty)]));
}

const AUTOMATIC_FEES = [SHOP_SUPPLIES_FEE, { description: 'Disposal', amount: 4 }];

it.each([
  ['one tax', {}, null, 12],
  ['several taxes and automatic fees', { automaticFees: AUTOMATIC_FEES }, CANADIAN_TAXES, 13],
  ['inclusive prices', { isTaxInclusive: true }, CANADIAN_TAXES, 14],
])(
  'keeps its invariants through any corrections, with %s',
  { timeout: BULK_TEST_TIMEOUT_MS },
  async (_name, settings, taxes, seed) => {
    const admin = await createGarage(server, { taxRatePct: 8.25 });
    await updateGarageSettings(admin, settings);
    await setLocationTaxes(admin, taxes);
    const actionsArbitrary = fc.array(workActionArbitrary, { maxLength: 50, size: 'max' });
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const { id: partId } = await createPart(admin, { qty: INITIAL_STOCK_QTY });
      let job = await createJob(admin);
      for (const action of actions) {
        const response = await requestWorkAction({ admin, job, partId }, action);
        expect(response?.serverError).not.toBe(true);
        if (response?.ok) {
          job = await reloadJob(admin, job);
          assertViewsAgree(job, await getTrackedJob(admin, job));
          assertWithinApproval(job);
        }
        if (job.invoice) {
          await assertInvoiceMatches(admin, job);
        }
      }
      await assertStockMatches(admin, job, partId);
    });
    await fc.assert(property, { seed, numRuns: 10, unbiased: true });
  },
);
