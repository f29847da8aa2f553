import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { openURL } from 'expo-linking';
import { approveLines, sendLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import {
  recordResult,
  requestInspectionShare,
  requestQuote,
} from '../../../server/test/factories/inspections';
import { issueInvoice, recordPayment } from '../../../server/test/factories/invoices';
import { advanceJob, createJob, getTrackingToken } from '../../../server/test/factories/jobs';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton, waitUntilVisible } from '../support/interactions';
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

it('calls the garage from the header', async () => {
  await openTrackingLink();

  await pressButton('Call the garage');

  expect(openURL).toHaveBeenCalledWith('tel:+14165550110');
});

it('says to ask the garage for an unknown token', async () => {
  await renderApp({ path: 't/unknown' });

  await waitUntilVisible(/Ask the garage for a new one/);
});

it('shows the promised time of a received job', async () => {
  await readBody(admin.patch(`/jobs/${job.id}`).send({ promisedAt: addDays(new Date(), 5) }));

  await openTrackingLink();

  await waitUntilVisible(/^Ready on .* by$/);
});

it('counts the shared findings during the inspection', async () => {
  await advanceJob(admin, job, 'inspection');
  await recordResult(admin, job);
  await readBody(requestInspectionShare(admin, job));

  await openTrackingLink();

  await waitUntilVisible('Found so far: 1 urgent');
});

it('shows no garage activity while an estimate is pending', async () => {
  await sendLines(admin, job);

  await openTrackingLink();

  await screen.findByText('Approve so that work can start.');
  expect(screen.queryByText(/ since /)).not.toBeOnTheScreen();
});

it('shows the next service of a delivered job', async () => {
  await advanceJob(admin, job, 'delivered');

  await openTrackingLink();

  await waitUntilVisible(/^Due .* or at /);
});

describe('a ready job', () => {
  beforeEach(async () => {
    await recordResult(admin, job);
    await readBody(requestQuote(admin, job));
    await readBody(requestInspectionShare(admin, job));
    await approveLines(admin, job);
    await advanceJob(admin, job, 'ready');
  });

  it('opens directions to the location', async () => {
    await openTrackingLink();

    await pressButton('Directions');

    expect(openURL).toHaveBeenCalledWith(
      expect.stringContaining(encodeURIComponent('214 Dupont St, Toronto')),
    );
  });

  it('labels an approved finding as repaired', async () => {
    await openTrackingLink();

    await waitUntilVisible('Repaired');
    expect(screen.queryByText('Urgent')).not.toBeOnTheScreen();
  });

  it('shows the approved total before an invoice exists', async () => {
    await openTrackingLink();

    await waitFor(() => expect(screen.queryByLabelText(/^Expect to pay .*144\.00$/)).toBeVisible());
  });

  it.each([
    [44, /^Left to pay .*100\.00$/],
    [144, /^Paid in full .*144\.00$/],
  ])('shows the amount after a payment of %d', async (amount, expectedLabel) => {
    await recordPayment(admin, await issueInvoice(admin, job), amount);

    await openTrackingLink();

    await waitFor(() => expect(screen.queryByLabelText(expectedLabel)).toBeVisible());
  });
});
