import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, getTrackingToken, reloadJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { createService } from '../../../server/test/factories/services';
import { createApiClient, listAllItems, readBody } from '../../../server/test/support/api-client';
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

async function approveOnTrackingLink() {
  const [jobSummary] = await listAllItems(admin, '/jobs');
  const job = await reloadJob(admin, jobSummary);
  const path = `/tracking/${getTrackingToken(job)}/estimates/${job.estimates[0].id}/response`;
  await readBody(createApiClient(server).post(path).send({ status: 'approved' }));
}

describe('a new walk-in with one service and one part, from Today', () => {
  let pressSpy;

  beforeEach(async () => {
    await createService(admin, { name: 'Brake service' });
    await createPart(admin, { name: 'Brake pad set' });
    await renderApp({ account: admin });
    pressSpy = jest.spyOn(fireEvent, 'press');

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
    await waitUntilVisible(/^Estimate 1 · .*144\.00$/);
  });

  afterEach(() => pressSpy.mockRestore());

  it('takes 6 taps to a sent estimate', async () => {
    await waitFor(() => expect(screen.queryByLabelText('Stage: Awaiting approval')).toBeVisible());

    expect(pressSpy).toHaveBeenCalledTimes(6);
  });

  it('takes 8 taps to a paid invoice', async () => {
    await approveOnTrackingLink();

    await pressButton('Invoice and collect');
    await pressButton('Confirm payment');

    await waitUntilVisible('Paid');
    expect(pressSpy).toHaveBeenCalledTimes(8);
  });
});
