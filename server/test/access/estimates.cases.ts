import {
  addLineGroup,
  addLineItem,
  declineLines,
  LABOUR_LINE,
  PART_LINE,
  sendLines,
} from '../factories/estimates.js';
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

function createLineGroupCase(body?) {
  async function arrangeLineGroupRequest({ admin, job }) {
    const group = await addLineGroup(admin, job, { lines: [LABOUR_LINE] });
    return { params: { id: group.id }, body };
  }
  return { audience: 'staff', scope: 'location', arrange: arrangeLineGroupRequest };
}

/** `addWork` puts the job's work into the state that the operation needs. */
function createWorkCase(addWork, body?) {
  async function arrangeWorkRequest({ admin, job }) {
    await addWork(admin, job);
    return { params: { id: job.id }, body };
  }
  return { audience: 'staff', scope: 'location', arrange: arrangeWorkRequest };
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
  createLineGroup: createJobCase({ title: 'Front brakes', isOptional: true }),
  updateLineGroup: createLineGroupCase({ title: 'Rear brakes', isOptional: true }),
  deleteLineGroup: createLineGroupCase(),
  sendEstimate: createWorkCase(addLineItem, { note: 'Pads are at 2 mm' }),
  previewDirectApproval: createWorkCase(addLineItem, { groupIds: [] }),
  recordDirectApproval: createWorkCase(addLineItem, {
    responseChannel: 'phone',
    expectedTotal: 108,
  }),
  applyCurrentTaxes: createWorkCase(sendLines),
  listJobEstimates: createWorkCase(sendLines),
  listOwnEstimates: {
    audience: 'user',
    scope: 'owner',
    arrange: ({ job }) => ({ params: { id: job.id } }),
  },
  listTrackedEstimates: {
    audience: 'public',
    scope: 'none',
    arrange: ({ job }) => ({ params: { token: getTrackingToken(job) } }),
  },
  reviseEstimate: createWorkCase(declineLines),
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
