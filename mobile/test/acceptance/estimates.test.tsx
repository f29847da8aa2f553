import { screen, waitFor } from '@testing-library/react-native';
import { approveLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { createService } from '../../../server/test/factories/services';
import {
  fillFields,
  pressButton,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createGarage(server, { taxRatePct: 20 });
});

it('totals 2 × 45.00 labour and a 30.00 part at 20% tax', async () => {
  const job = await createJob(admin);
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await pressButton('Add work');
  await pressButton('Add labour');
  await fillFields({ Description: 'Replace pads', Hours: '2', 'Hourly rate': '45.00' });
  await pressButton('Add to job');
  await waitUntilAbsent('Add to job');
  await pressButton('Add part');
  await fillFields({ Description: 'Brake pad set', 'Price each': '30.00' });
  await pressButton('Add to job');

  await pressButton('Send estimate');

  await screen.findByText(/^Estimate 1 · .*144\.00$/);
  await waitFor(() => expect(screen.queryByLabelText(/^Subtotal .*120\.00$/)).toBeVisible());
  expect(screen.getByLabelText(/^Tax 20% .*24\.00$/)).toBeVisible();
  expect(screen.getByLabelText(/^Total .*144\.00$/)).toBeVisible();
});

it('takes a walk-in to a sent estimate in 6 taps', async () => {
  await createService(admin, { name: 'Brake service' });
  await createPart(admin, { name: 'Brake pad set' });
  await renderApp({ account: admin });

  await pressButton('New job');
  await fillFields({
    Name: 'Priya Nair',
    'Mobile phone': '416 555 0134',
    Plate: 'cdmx 204',
    Year: '2018',
    Make: 'Mazda',
    Model: '3',
    Odometer: '91000',
    'What the customer reported': 'Squealing brakes',
  });
  await pressButton('Open job card');
  await pressButton('Add work');
  await pressButton(/Brake service/);
  await pressButton(/Brake pad set/);
  await screen.findByLabelText(/^Total with tax .*144\.00$/);
  await pressButton('Send estimate');

  await waitFor(() => expect(screen.queryByLabelText('Stage: Awaiting approval')).toBeVisible());
  await waitUntilVisible(/^Estimate 1 · .*144\.00$/);
});

it('takes an approved job to a paid invoice in 3 taps', async () => {
  const job = await createJob(admin);
  await approveLines(admin, job);
  await renderApp({ account: admin, path: `jobs/${job.id}` });

  await pressButton('Create invoice');
  await pressButton('Record payment');
  await pressButton('Confirm payment');

  await waitUntilVisible('Paid');
});
