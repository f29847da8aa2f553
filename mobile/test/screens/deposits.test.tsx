import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer } from '../../../server/test/factories/customers';
import { approveLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, getTrackingToken } from '../../../server/test/factories/jobs';
import {
  getAccount,
  listCustomerPayments,
  recordDeposit,
} from '../../../server/test/factories/ledger';
import { fillFields, pressButton, pressControl, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  await approveLines(admin, job);
});

function openJobCard() {
  return renderApp({ account: admin, path: `jobs/${job.id}` });
}

it('subtracts a new deposit from the total of 144.00', async () => {
  await openJobCard();

  await pressButton('More actions');
  await pressButton(/Take a deposit/);
  await fillFields({ Amount: '50' });
  await pressButton('Confirm deposit');

  await waitFor(() => expect(screen.queryByLabelText(/^To pay .*94\.00$/)).toBeVisible());
});

it('asks for no payment when the deposit covers the invoice', async () => {
  await recordDeposit(admin, job, 144);
  await openJobCard();

  await pressButton('Invoice and collect');

  await screen.findByText('INV-000001 issued');
  await waitUntilVisible('Paid');
  expect(screen.queryByText('Record a payment')).toBeNull();
});

describe('with a deposit of 50.00', () => {
  beforeEach(() => recordDeposit(admin, job, 50));

  it('shows it on the tracking link', async () => {
    await renderApp({ path: `t/${getTrackingToken(job)}` });

    await waitUntilVisible(/^Deposit of .*50\.00 paid$/);
  });

  it('refunds it from the job card', async () => {
    await openJobCard();

    await pressButton('Refund the deposit');
    await pressButton('Confirm refund');
    await screen.findByText('Refund recorded');

    expect((await listCustomerPayments(admin, job))[0]).toMatchObject({
      kind: 'refund',
      amount: 50,
    });
  });

  it('states that a cancellation makes it credit', async () => {
    await openJobCard();

    await pressButton('More actions');
    await pressButton(/Cancel this job/);

    await waitFor(() =>
      expect(screen.queryByText(/50\.00 deposit becomes credit/)).toBeOnTheScreen(),
    );
  });

  it('leaves it with the previous customer on request', async () => {
    await createCustomer(admin, { name: 'Priya Raman' });
    await renderApp({ account: admin, path: `jobs/${job.id}/edit` });
    await pressButton('Choose another customer');
    await pressButton(/Priya Raman/);
    await pressControl('radio', /goes with the job/);

    await pressControl('radio', /it becomes credit/);
    await pressButton('Save changes');
    await pressButton('Change customer');
    await screen.findByText(`${job.number} updated`);

    expect((await getAccount(admin, job)).credit).toBe(50);
  });
});
