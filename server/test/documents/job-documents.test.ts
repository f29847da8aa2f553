import { beforeEach, describe, expect, it } from 'vitest';
import {
  addLineGroup,
  addLineItem,
  approveLines,
  declineLines,
  LABOUR_LINE,
  PART_LINE,
  sendLines,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createJob, getTrackingToken } from '../factories/jobs.js';
import { requestPartialApproval, sendOptionalEstimate } from '../factories/optional-work.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

describe('an estimate', () => {
  const readEstimateText = ({ id }) => readPdfText(admin.get(`/estimates/${id}/pdf`));

  it('heads a group with its title and subtotal', async () => {
    await addLineGroup(admin, job, { lines: [LABOUR_LINE, PART_LINE] });

    expect(await readEstimateText(await sendLines(admin, job, []))).toContain(
      'Front brakes $120.00 Replace front brake pads 2 h $45.00 $90.00',
    );
  });

  it('lists declined work after the approved total', async () => {
    const estimate = await sendOptionalEstimate(admin, job);
    await readBody(requestPartialApproval(admin, estimate));

    expect(await readEstimateText(estimate)).toMatch(
      /Total \(CAD\) \$108\.00.*Declined.*Brake pad set/,
    );
  });

  it('is marked void after a newer version', async () => {
    const estimate = await sendLines(admin, job);
    await sendLines(admin, job, [PART_LINE]);

    expect(await readEstimateText(estimate)).toContain('VOID');
  });

  it("answers 404 on another job's tracking link", async () => {
    const estimate = await sendLines(
      admin,
      await createJob(admin, { vehicle: { plate: 'OTHER1' } }),
    );

    const response = await createApiClient(server).get(
      `/tracking/${getTrackingToken(job)}/estimates/${estimate.id}/pdf`,
    );

    expect(response.status).toBe(404);
  });
});

describe('a job sheet', () => {
  const readJobSheetText = () => readPdfText(admin.get(`/jobs/${job.id}/job-sheet/pdf`));

  it('has no price or cost', async () => {
    await approveLines(admin, job, [{ ...PART_LINE, unitCost: 17.25 }]);

    expect(await readJobSheetText()).not.toMatch(/\$|\d\.\d\d/);
  });

  it('separates unapproved work', async () => {
    await approveLines(admin, job, [LABOUR_LINE]);
    await addLineItem(admin, job, PART_LINE);

    expect(await readJobSheetText()).toMatch(
      /Replace front brake pads.*Not approved yet.*Brake pad set/,
    );
  });

  it('omits declined work', async () => {
    await declineLines(admin, job);

    expect(await readJobSheetText()).not.toContain('Brake pad set');
  });
});
