import { screen, waitFor } from '@testing-library/react-native';
import {
  addLineItem,
  buildDiscount,
  LABOUR_LINE,
  PART_LINE,
  sendLines,
} from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, getTrackingToken } from '../../../server/test/factories/jobs';
import { OPTIONAL_LINE, sendOptionalEstimate } from '../../../server/test/factories/optional-work';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton, pressControl, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function openTrackingLink() {
  return renderApp({ path: `t/${getTrackingToken(job)}` });
}

/** Sends required labour of 108.00 with tax, and an optional group of labour and one part. */
async function sendOptionalGroup(extraLines = []) {
  await addLineItem(admin, job);
  const group = await readBody(
    admin.post(`/jobs/${job.id}/line-groups`).send({ title: 'Oil change', isOptional: true }),
  );
  const groupLines = [
    { ...LABOUR_LINE, description: 'Oil change', qty: 1 },
    { ...PART_LINE, description: 'Oil filter' },
    ...extraLines,
  ];
  await sendLines(
    admin,
    job,
    groupLines.map((line) => ({ ...line, groupId: group.id })),
  );
}

it('declines the labour and the parts of a group with one checkbox', async () => {
  await sendOptionalGroup();
  await openTrackingLink();
  await pressControl('checkbox', 'Oil change');

  await pressButton(/^Approve .*108\.00$/);

  await waitUntilVisible(/^You approved .*108\.00$/);
});

it('expands a group to its lines', async () => {
  await sendOptionalGroup();
  await openTrackingLink();

  await pressButton(/Optional · labour and 1 part/);

  expect(screen.getByText('Oil filter')).toBeVisible();
});

it('strikes through the subtotal of an unchecked group', async () => {
  await sendOptionalGroup();
  await openTrackingLink();

  await pressControl('checkbox', 'Oil change');
  await screen.findByLabelText(/^Total .*108\.00$/);

  expect(screen.getByText(/75\.00$/)).toHaveStyle({ textDecorationLine: 'line-through' });
});

it("removes a group's discount together with the group", async () => {
  await sendOptionalGroup([buildDiscount(20)]);
  await openTrackingLink();

  await pressControl('checkbox', 'Oil change');

  await waitFor(() => expect(screen.queryByLabelText(/^Total .*108\.00$/)).toBeVisible());
});

it('caps a discount on the whole job at the checked work', async () => {
  await sendOptionalEstimate(admin, job, [buildDiscount(100)]);
  await openTrackingLink();

  await pressControl('checkbox', 'Brake pad set');

  await waitUntilVisible(/^-.*90\.00$/);
});

it('disables approval while no group is checked', async () => {
  await sendLines(admin, job, [OPTIONAL_LINE]);
  await openTrackingLink();

  await pressControl('checkbox', 'Brake pad set');

  await screen.findByText('Nothing to approve');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

describe('when a correction replaces the pending version', () => {
  let network;

  beforeEach(async () => {
    await sendOptionalGroup();
    ({ network } = await openTrackingLink());
    await screen.findByText('Live');
  });

  function correctEstimate() {
    return addLineItem(admin, job, buildDiscount(10));
  }

  /** The app receives the job from before the correction until it sends a POST request. */
  async function correctEstimateWithStaleJob() {
    const staleJob = await readBody(admin.get(`/tracking/${getTrackingToken(job)}`));
    network.sendRequest.mockImplementation(async (request, options) => {
      if (request.method === 'GET') {
        return Response.json(staleJob);
      }
      network.restoreRequests();
      return fetch(request, options);
    });
    await correctEstimate();
  }

  it('keeps a group unchecked', async () => {
    await pressControl('checkbox', 'Oil change');

    await correctEstimate();

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Approve .*96\.00$/ })).toBeVisible(),
    );
  });

  it('disables approval as the new version appears', async () => {
    await correctEstimate();

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Approve .*186\.00$/ })).toBeDisabled(),
    );
  });

  it('does not apply an open decline confirmation to the new version', async () => {
    await pressButton('Decline');
    await correctEstimate();

    await pressButton('Yes, decline');

    await screen.findByText(/changed before your answer arrived/);
    expect((await admin.get(`/jobs/${job.id}`)).body.estimates[0].status).toBe('sent');
  });

  it('loads the new version after a refused approval', async () => {
    await correctEstimateWithStaleJob();

    await pressButton(/^Approve .*198\.00$/);

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Approve .*186\.00$/ })).toBeVisible(),
    );
  });

  it('loads the new version after a refused preview', async () => {
    await correctEstimateWithStaleJob();

    await pressControl('checkbox', 'Oil change');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Approve .*96\.00$/ })).toBeVisible(),
    );
  });
});
