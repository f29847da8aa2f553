import { screen, waitFor } from '@testing-library/react-native';
import { approveLines, PART_LINE, sendLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice } from '../../../server/test/factories/invoices';
import {
  advanceJob,
  createJob,
  createOwnerJob,
  getTrackingToken,
} from '../../../server/test/factories/jobs';
import { createOwner } from '../../../server/test/factories/users';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
});

function openTrackingLink() {
  return renderApp({ path: `t/${getTrackingToken(job)}` });
}

it('declines through the tracking link after a confirmation', async () => {
  await sendLines(admin, job);
  await openTrackingLink();
  await pressButton('Decline');

  await pressButton('Yes, decline');

  await waitUntilVisible('You declined the estimate');
});

it('splits the total of a later version into approved and extra work', async () => {
  await approveLines(admin, job);
  await sendLines(admin, job, [PART_LINE]);

  await openTrackingLink();

  await waitFor(() => expect(screen.queryByLabelText(/^Already approved .*144\.00/)).toBeVisible());
  expect(screen.getByLabelText(/^Extra with tax .*36\.00/)).toBeVisible();
  expect(screen.getByLabelText(/^New total .*180\.00/)).toBeVisible();
});

it('shows the invoice through the tracking link', async () => {
  await createInvoice(admin, { job });
  await openTrackingLink();

  await pressButton('Invoice');

  await waitUntilVisible('INV-000001');
});

it('says that an answer needs a connection while offline', async () => {
  await sendLines(admin, job);
  const { network } = await openTrackingLink();
  await screen.findByText('Estimate sent');

  network.setOnline(false);

  await waitUntilVisible(/needs a connection/);
});

it.each(['received', 'delivered'])(
  'puts the waiting estimate of an older, %s job first on Home',
  async (stage) => {
    await sendLines(admin, await advanceJob(admin, job, stage));
    await createJob(admin, {
      customerId: job.customerId,
      newCustomer: undefined,
      vehicle: { plate: 'NEWER1' },
    });

    await renderApp({ account: owner });
    await screen.findByText('Needs your approval');

    expect(screen.getAllByText(/^(CKTR482|NEWER1)$/).map((plate) => plate.props.children)).toEqual([
      'CKTR482',
      'NEWER1',
    ]);
  },
);
