import { screen, waitFor } from '@testing-library/react-native';
import { addLineItem, approveLines, sendLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { recordResult, requestInspectionShare } from '../../../server/test/factories/inspections';
import { createJob, reloadJob } from '../../../server/test/factories/jobs';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton, selectChip, toggleSwitch, waitUntilVisible } from '../support/interactions';
import { BRAKE_LINES, TAX_RATE_PCT, WIPER_LINE } from '../support/job-work';
import { renderApp, server } from '../support/render-app';
import { TestNetwork } from '../support/test-network';

const UNDECIDED_LABEL = 'Decide on 1 item to continue';

let admin;
let job;
let approvedEstimate;

beforeEach(async () => {
  admin = await createGarage(server, { taxRatePct: TAX_RATE_PCT });
  job = await createJob(admin);
  approvedEstimate = await approveLines(admin, job, BRAKE_LINES);
});

async function waitForInvoiceTotal() {
  await screen.findByText(/^INV-\d+ issued$/);
  return (await reloadJob(admin, job)).invoice.total;
}

describe('with work that awaits an answer', () => {
  let network;
  let pendingEstimate;

  beforeEach(async () => {
    pendingEstimate = await sendLines(admin, job, [WIPER_LINE]);
    ({ network } = await renderApp({ account: admin, path: `jobs/${job.id}` }));
    await pressButton('Create invoice');
  });

  it('requires a decision', async () => {
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: UNDECIDED_LABEL })).toBeDisabled(),
    );
  });

  it('stores nothing before the submission', async () => {
    await selectChip('Approved now: Wiper blades');
    await screen.findByText(/^Issue invoice .*400\.53$/);

    await pressButton('Close');

    expect(await reloadJob(admin, job)).toMatchObject({ estimateStatus: 'sent', invoice: null });
  });

  it('omits the work that is left off', async () => {
    await selectChip('Leave it off: Wiper blades');

    await pressButton(/^Issue invoice/);

    expect(await waitForInvoiceTotal()).toBe(378.88);
  });

  it('requires the channel of an approval', async () => {
    await selectChip('Approved now: Wiper blades');

    await pressButton(/^Issue invoice/);

    await waitFor(() => expect(screen.queryByText('Choose how they told you')).toBeOnTheScreen());
  });

  it('bills approved work when the invoice request is retried', async () => {
    await selectChip('Approved now: Wiper blades');
    await selectChip('In person');
    network.failRequests('/invoice');
    await pressButton(/^Issue invoice/);
    await screen.findByText('Retry');
    network.restoreRequests();

    await pressButton('Retry');

    expect(await waitForInvoiceTotal()).toBe(400.53);
  });

  it('closes when a colleague issues the invoice', async () => {
    await screen.findByText(UNDECIDED_LABEL);

    await readBody(admin.post(`/jobs/${job.id}/invoice`).send({ shouldOmitUnapprovedLines: true }));

    await screen.findByText('Locked until an admin voids the invoice.');
    expect(screen.queryByText(/^Issue invoice/)).not.toBeOnTheScreen();
  });

  it('resets a decision when a colleague changes the price', async () => {
    await selectChip('Approved now: Wiper blades');

    await readBody(admin.patch(`/line-items/${pendingEstimate.lines.at(-1).id}`).send({ qty: 2 }));

    await waitFor(() => expect(screen.queryByText(UNDECIDED_LABEL)).toBeOnTheScreen());
  });
});

it('opens the review when the server reports unapproved lines', async () => {
  const { network } = await renderApp({ account: admin, path: `jobs/${job.id}` });
  network.sendRequest.mockImplementation(async (request, options) => {
    if (request.url.endsWith('/invoice')) {
      await addLineItem(admin, job, WIPER_LINE);
    }
    return fetch(request, options);
  });

  await pressButton('Create invoice');

  await waitFor(() => expect(screen.queryByText(UNDECIDED_LABEL)).toBeOnTheScreen());
});

describe('with a shared finding that was not quoted', () => {
  beforeEach(async () => {
    await recordResult(admin, job);
    await readBody(requestInspectionShare(admin, job));
  });

  async function openReview() {
    await renderApp({ account: admin, path: `jobs/${job.id}` });
    await pressButton('Create invoice');
  }

  async function issueAndListAdvisories() {
    await pressButton(/^Issue invoice .*378\.88$/);
    await screen.findByText(/^INV-\d+ issued$/);
    const { invoice } = await reloadJob(admin, job);
    return (await readBody(admin.get(`/invoices/${invoice.id}`))).details.advisories;
  }

  it('opens the review on a tap before the inspection has loaded', async () => {
    const network = new TestNetwork();
    const releaseRequests = network.deferRequests('/inspection');
    await renderApp({ account: admin, path: `jobs/${job.id}`, network });

    await pressButton('Create invoice');
    releaseRequests();

    await waitUntilVisible('Still needs attention');
  });

  it('prints it by default', async () => {
    await openReview();

    expect(await issueAndListAdvisories()).toMatchObject([{ name: 'Rear brakes' }]);
  });

  it('omits it once it is marked as repaired', async () => {
    await openReview();

    await toggleSwitch('Rear brakes');

    expect(await issueAndListAdvisories()).toEqual([]);
  });
});

describe('a reissue', () => {
  async function reissueWithLabourHours(qty) {
    const invoice = await readBody(admin.post(`/jobs/${job.id}/invoice`));
    await readBody(admin.post(`/invoices/${invoice.id}/void`).send({ reason: 'Wrong hours' }));
    await readBody(admin.patch(`/line-items/${approvedEstimate.lines[0].id}`).send({ qty }));
    await renderApp({ account: admin, path: `invoices/${invoice.id}` });
    await pressButton('Reissue invoice');
  }

  it('bills lowered labour without a review', async () => {
    await reissueWithLabourHours(2);

    expect(await waitForInvoiceTotal()).toBe(270.63);
  });

  it('bills an increase that is approved in the review', async () => {
    await reissueWithLabourHours(3.5);
    await selectChip(/^Approved now/);
    await selectChip('By phone');

    await pressButton(/^Issue invoice/);

    expect(await waitForInvoiceTotal()).toBe(433);
  });
});
