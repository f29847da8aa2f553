import { screen, waitFor } from '@testing-library/react-native';
import { approveLines, requestResponse, sendLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { BRAKE_LINES, editLabourLine, waitForAmount, TAX_RATE_PCT } from '../support/job-work';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server, { taxRatePct: TAX_RATE_PCT });
  job = await createJob(admin);
});

function openJobCard() {
  return renderApp({ account: admin, path: `jobs/${job.id}` });
}

describe('approved work', () => {
  beforeEach(() => approveLines(admin, job, BRAKE_LINES));

  it.each([
    ['378.88', { Description: 'Replace front pads' }],
    ['270.63', { Hours: '2' }],
  ])('is invoiced at %s after the correction %j', async (expectedTotal, textByLabel) => {
    await openJobCard();
    await editLabourLine(textByLabel);

    await pressButton('Create invoice');

    await screen.findByText('INV-000001');
    await waitForAmount('Total', expectedTotal);
  });

  it('shows the previous, new and additional amounts of an increase', async () => {
    await openJobCard();

    await editLabourLine({ Hours: '3.5' });

    await waitUntilVisible(/^Was .*300\.00, now .*350\.00$/);
    await waitForAmount('Extra to approve', '54.12');
  });

  it('is restored when the customer declines an increase', async () => {
    await openJobCard();
    await editLabourLine({ Hours: '3.5' });

    await readBody(requestResponse(admin, await sendLines(admin, job, []), 'declined'));

    await waitUntilVisible(/^3 h × .*100\.00$/);
    await waitForAmount('Total', '378.88');
  });

  it('keeps the stage ready after a price correction', async () => {
    await advanceJob(admin, job, 'ready');
    await openJobCard();

    await editLabourLine({ 'Hourly rate': '95' });

    await waitUntilVisible(/^3 h × .*95\.00$/);
    expect(screen.getByLabelText('Stage: Ready')).toBeVisible();
    expect(screen.queryByText('Send estimate')).not.toBeOnTheScreen();
  });
});

describe('a corrected waiting estimate', () => {
  beforeEach(async () => {
    await sendLines(admin, job, BRAKE_LINES);
    await openJobCard();
    await pressButton(/^Brake pad set/);
    await pressButton('Add discount');
    await fillFields({ 'Amount off': '10' });
    await pressButton('Add to job');
    await waitUntilAbsent('Add to job');
  });

  it('still awaits an answer, as a version that was not sent', async () => {
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Estimate 2/ })).toHaveTextContent(
        /368\.05.*not sent/,
      ),
    );
    expect(screen.getByText('Record answer')).toBeVisible();
  });

  it('can be sent again', async () => {
    await pressButton('Send again');

    await waitUntilVisible(/^Awaiting answer/);
  });
});

it('returns a declined estimate to the draft on revision', async () => {
  await readBody(requestResponse(admin, await sendLines(admin, job, BRAKE_LINES), 'declined'));
  await openJobCard();

  await pressButton('Revise estimate');

  await waitFor(() => expect(screen.queryAllByText('Not sent')).toHaveLength(2));
  await waitForAmount('Total', '378.88');
});
