import { screen } from '@testing-library/react-native';
import {
  addLineItem,
  approveLines,
  buildDiscount,
  LABOUR_LINE,
  sendLines,
  updateLineItem,
} from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, getTrackingToken } from '../../../server/test/factories/jobs';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  pressControl,
  selectChip,
  toggleSwitch,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { waitForAmount, WIPER_LINE } from '../support/job-work';
import { renderApp, server } from '../support/render-app';

const FEE_LINE = {
  kind: 'fee',
  description: 'Shop supplies',
  ratePct: 10,
  qty: undefined,
  unitPrice: undefined,
};

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function openJobCard() {
  return renderApp({ account: admin, path: `jobs/${job.id}` });
}

function updateGarage(update) {
  return readBody(admin.patch(`/garages/${admin.garage.id}`).send(update));
}

describe('Add work on a job with labour of 90.00', () => {
  beforeEach(async () => {
    await addLineItem(admin, job);
    await renderApp({ account: admin, path: `jobs/${job.id}/add-work` });
  });

  it('adds a percentage discount despite invalid text in the hidden amount', async () => {
    await pressButton('Add discount');
    await fillFields({ 'Amount off': '10%' });
    await selectChip('Percentage');
    await fillFields({ 'Percentage off': '10' });

    await pressButton('Add to job');

    await waitForAmount('Total with tax', '97.20');
  });

  it('has no tax switch for a new discount', async () => {
    await pressButton('Add discount');

    await screen.findByLabelText('Amount off');
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('caps a percentage fee', async () => {
    await pressButton('Other');
    await pressButton(/^Add fee/);
    await selectChip('Percentage');
    await fillFields({ Description: 'Shop supplies', Rate: '10', 'At most': '5' });

    await pressButton('Add to job');

    await waitForAmount('Total with tax', '114.00');
  });
});

it('keeps the tax switch of a discount with taxable set', async () => {
  await addLineItem(admin, job);
  await addLineItem(admin, job, { ...buildDiscount(10), taxable: true });
  await openJobCard();
  await pressButton(/^Discount/);
  await toggleSwitch('Take off before tax');

  await pressButton('Save');

  await waitForAmount('Total', '98.00');
});

it('shows the approved and the new rate after a cap is cleared', async () => {
  await approveLines(admin, job, [LABOUR_LINE, { ...FEE_LINE, maxAmount: 5 }]);
  await openJobCard();
  await pressButton(/^Fee/);
  await fillFields({ 'At most': '' });

  await pressButton('Save');

  await waitUntilVisible(/^Was 10% up to \D*5\.00, now 10%$/);
});

it('shows the customer both rates of a raised fee', async () => {
  const { lines } = await approveLines(admin, job, [LABOUR_LINE, FEE_LINE]);
  await updateLineItem(admin, lines[1], { ratePct: 20 });
  await sendLines(admin, job, []);

  await renderApp({ path: `t/${getTrackingToken(job)}` });

  await waitForAmount('Was · 10%', '9.00');
  await waitForAmount('Now · 20%', '18.00');
});

it('reprices a percentage fee when the customer unchecks optional work', async () => {
  await sendLines(admin, job, [LABOUR_LINE, { ...WIPER_LINE, isOptional: true }, FEE_LINE]);
  await renderApp({ path: `t/${getTrackingToken(job)}` });

  await pressControl('checkbox', 'Wiper blades');

  await waitForAmount('Total', '118.80');
  expect(screen.getByRole('button', { name: /^Shop supplies/ })).toHaveTextContent(/9\.00/);
});

it('removes an automatic fee from a job', async () => {
  await updateGarage({ automaticFees: [{ description: 'Shop supplies', ratePct: 10 }] });
  job = await createJob(admin, {
    customerId: job.customerId,
    newCustomer: undefined,
    vehicle: { plate: 'NEWER1' },
  });
  await addLineItem(admin, job);
  await openJobCard();
  await pressButton(/^Shop supplies/);
  await pressButton('Remove line');

  await pressButton('Remove');

  await waitForAmount('Total', '108.00');
});

it('applies the current taxes to approved work', async () => {
  await approveLines(admin, job);
  await updateGarage({ taxName: 'HST', taxRatePct: 13 });
  await openJobCard();
  await pressButton('Apply current taxes');

  await pressButton('Apply and tell Noor');

  await waitForAmount('HST 13%', '15.60');
  await waitUntilAbsent('Apply current taxes');
});
