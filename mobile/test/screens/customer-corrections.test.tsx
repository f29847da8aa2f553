import { screen, waitFor } from '@testing-library/react-native';
import {
  addLineItem,
  approveLines,
  buildDiscount,
  sendLines,
  updateLineItem,
} from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import {
  advanceJob,
  createJob,
  getTrackingToken,
  reloadJob,
} from '../../../server/test/factories/jobs';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { BRAKE_LINES, TAX_RATE_PCT } from '../support/job-work';
import { renderApp, server } from '../support/render-app';

let admin;
let job;
let labourLine;
let partLine;

beforeEach(async () => {
  admin = await createGarage(server, { taxRatePct: TAX_RATE_PCT });
  job = await createJob(admin);
});

function openTrackingLink() {
  return renderApp({ path: `t/${getTrackingToken(job)}` });
}

function deleteLine(line) {
  return readBody(admin.delete(`/line-items/${line.id}`));
}

function waitForApprovedTotal(total) {
  return waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Approved work/ })).toHaveTextContent(total),
  );
}

describe('approved work', () => {
  beforeEach(async () => {
    [labourLine, partLine] = (await approveLines(admin, job, BRAKE_LINES)).lines;
  });

  it.each([
    [
      'a corrected description',
      () => updateLineItem(admin, labourLine, { description: 'Brakes' }),
      /378\.88/,
    ],
    ['reduced hours', () => updateLineItem(admin, labourLine, { qty: 2 }), /270\.63/],
    ['a removed line', () => deleteLine(partLine), /324\.75/],
  ])('shows the current total after %s', async (_editName, applyEdit, expectedTotal) => {
    await applyEdit();

    await openTrackingLink();

    await waitForApprovedTotal(expectedTotal);
  });

  it('opens the current lines from its row', async () => {
    await updateLineItem(admin, labourLine, { qty: 2 });
    await openTrackingLink();

    await pressButton(/^Approved work/);

    await waitFor(() => expect(screen.queryByText(/^2 h × /)).toBeOnTheScreen());
  });

  it('opens the approved version from the timeline', async () => {
    await updateLineItem(admin, labourLine, { qty: 2 });
    await openTrackingLink();

    await pressButton(/^You approved .*378\.88/);

    await waitFor(() => expect(screen.queryByText(/^3 h × /)).toBeOnTheScreen());
  });

  it('stays ready after a price correction', async () => {
    await advanceJob(admin, await reloadJob(admin, job), 'ready');
    await updateLineItem(admin, partLine, { unitPrice: 45 });

    await openTrackingLink();

    await waitUntilVisible('Your Civic is ready');
  });

  describe('with a pending increase', () => {
    beforeEach(async () => {
      await updateLineItem(admin, labourLine, { qty: 3.5 });
      await sendLines(admin, job, []);
      await openTrackingLink();
    });

    it('shows the previous, the new and the extra amount', async () => {
      await waitFor(() => expect(screen.queryByLabelText(/^Was · 3 h .*300\.00$/)).toBeVisible());
      expect(screen.getByLabelText(/^Now · 3\.5 h .*350\.00$/)).toBeVisible();
      expect(screen.getByLabelText(/^Extra with tax .*54\.12$/)).toBeVisible();
    });

    it('keeps the approved total after a decline', async () => {
      await pressButton('Decline');

      await pressButton('Yes, decline');

      await screen.findByText(/^You declined .*54\.12 extra$/);
      await waitForApprovedTotal(/378\.88/);
    });
  });
});

it('shows the removal of an approved discount as an increase', async () => {
  const { lines } = await approveLines(admin, job, [...BRAKE_LINES, buildDiscount(20)]);
  await deleteLine(lines[2]);
  await sendLines(admin, job, []);

  await openTrackingLink();

  await waitUntilVisible('Now · discount removed');
});

it('lists an approval at the counter without a sent estimate', async () => {
  await addLineItem(admin, job, BRAKE_LINES[0]);
  await readBody(
    admin.post(`/jobs/${job.id}/estimate/approval`).send({ responseChannel: 'in_person' }),
  );

  await openTrackingLink();

  await screen.findByText(/^You approved .*324\.75$/);
  expect(screen.queryByText(/^Estimate (sent|corrected)$/)).not.toBeOnTheScreen();
});

describe('a pending estimate', () => {
  beforeEach(async () => {
    [labourLine, partLine] = (await sendLines(admin, job, BRAKE_LINES)).lines;
  });

  it('shows the current total after a discount', async () => {
    await openTrackingLink();
    await screen.findByText('Live');

    await addLineItem(admin, job, buildDiscount(50));

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Approve .*324\.75$/ })).toBeVisible(),
    );
  });

  it('lists consecutive corrections as one event', async () => {
    for (const unitPrice of [48, 46, 44]) {
      await updateLineItem(admin, partLine, { unitPrice });
    }

    await openTrackingLink();

    expect(await screen.findAllByText('Estimate corrected')).toHaveLength(1);
  });

  it.each([
    ['superseded', () => updateLineItem(admin, labourLine, { qty: 4 })],
    ['withdrawn', () => Promise.all([labourLine, partLine].map(deleteLine))],
  ])('asks for no answer once it is %s', async (_status, applyEdit) => {
    await applyEdit();

    await openTrackingLink();

    await screen.findByText('The garage is updating your estimate');
    expect(screen.queryByRole('button', { name: /^Approve/ })).not.toBeOnTheScreen();
  });
});
