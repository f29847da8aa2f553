import { addLineItem, LABOUR_LINE, PART_LINE, sendLines } from '../factories/estimates.js';
import { getTrackingToken } from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import { createJobCase } from './jobs.cases.js';

function createLineItemCase(body?) {
  async function arrangeLineItemRequest({ admin, job }) {
    const part = await createPart(admin, { qty: 5 });
    const line = await addLineItem(admin, job, { ...PART_LINE, partId: part.id });
    return { params: { id: line.id }, body };
  }
  return { audience: 'staff', scope: 'location', arrange: arrangeLineItemRequest };
}

async function arrangeResponse({ admin, job }, body = {}, params = {}) {
  const estimate = await sendLines(admin, job);
  return { params: { id: estimate.id, ...params }, body: { status: 'approved', ...body } };
}

export const cases = {
  createLineItem: createJobCase({ ...LABOUR_LINE, taxable: true }),
  updateLineItem: createLineItemCase({ description: 'Pads', qty: 2, unitPrice: 31 }),
  deleteLineItem: createLineItemCase(),
  useLinePart: createLineItemCase({ confirmNegativeStock: false }),
  returnLinePart: createLineItemCase(),
  sendEstimate: {
    audience: 'staff',
    scope: 'location',
    async arrange({ admin, job }) {
      await addLineItem(admin, job);
      return { params: { id: job.id }, body: { note: 'Pads are at 2 mm' } };
    },
  },
  recordEstimateResponse: {
    audience: 'staff',
    scope: 'location',
    arrange: (fixture) => arrangeResponse(fixture, { responseChannel: 'phone' }),
  },
  respondToOwnEstimate: { audience: 'user', scope: 'owner', arrange: arrangeResponse },
  respondToTrackedEstimate: {
    audience: 'public',
    scope: 'none',
    arrange: (fixture) => arrangeResponse(fixture, {}, { token: getTrackingToken(fixture.job) }),
  },
};
