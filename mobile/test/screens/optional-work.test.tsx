import { screen, waitFor } from '@testing-library/react-native';
import { addLineItem, PART_LINE } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import {
  createDeclinedSuggestion,
  getWorkSuggestions,
  sendOptionalEstimate,
} from '../../../server/test/factories/optional-work';
import { createPart } from '../../../server/test/factories/parts';
import { createService } from '../../../server/test/factories/services';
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
import { renderApp, server } from '../support/render-app';

const SERVICE_PART = { sku: 'BF-4', name: 'Brake fluid', qty: 1 };

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function openJobCard({ id }) {
  return renderApp({ account: admin, path: `jobs/${id}` });
}

it('marks a line optional', async () => {
  await addLineItem(admin, job, PART_LINE);
  await openJobCard(job);
  await pressButton(/^Part/);

  await toggleSwitch('Optional');
  await pressButton('Save');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Optional' })).toHaveTextContent(/^Brake pad set/),
  );
});

it('records a partial approval given by phone', async () => {
  await sendOptionalEstimate(admin, job);
  await openJobCard(job);
  await pressButton('Record answer');
  await pressControl('checkbox', /Brake pad set/);
  await screen.findByLabelText(/^Total .*108\.00$/);

  await selectChip('By phone');
  await pressButton('Record approval');

  await waitUntilVisible(/^Approved in part \(.*108\.00\) by phone/);
});

it('disables a partial approval whose total failed to load', async () => {
  await sendOptionalEstimate(admin, job);
  const { network } = await openJobCard(job);
  await pressButton('Record answer');
  network.failRequests('/preview');

  await pressControl('checkbox', /Brake pad set/);

  await waitFor(() =>
    expect(
      screen.queryByRole('button', { name: 'Record approval', disabled: true }),
    ).toBeOnTheScreen(),
  );
});

it("adds declined work to the vehicle's next job in one tap", async () => {
  await openJobCard((await createDeclinedSuggestion(admin, job)).nextJob);

  await pressButton('Add Brake pad set');

  await waitFor(() => expect(screen.queryByLabelText(/^Total .*36\.00$/)).toBeVisible());
});

it('adds declined work to the open job from the vehicle screen', async () => {
  await createDeclinedSuggestion(admin, job);
  await renderApp({
    account: admin,
    path: `customers/${job.customerId}/vehicles/${job.vehicleId}`,
  });

  await pressButton('Quote Brake pad set');

  await waitFor(() => expect(screen.queryByLabelText(/^Total .*36\.00$/)).toBeVisible());
});

it('dismisses declined work after a confirmation', async () => {
  const { nextJob } = await createDeclinedSuggestion(admin, job);
  await openJobCard(nextJob);
  await pressButton('Dismiss Brake pad set');

  await pressButton('Stop offering');

  await waitUntilAbsent('Stop offering');
  await waitUntilAbsent('Declined on earlier visits');
  await waitFor(async () =>
    expect((await getWorkSuggestions(admin, nextJob)).declinedLines).toEqual([]),
  );
});

it('names the part of a service that the location lacks', async () => {
  await createService(admin, { parts: [SERVICE_PART] });
  await openJobCard(job);
  await pressButton('Add work');

  await pressButton(/Brake service/);

  await waitUntilVisible(/not added: Brake fluid \(BF-4\)/);
});

it('replaces a usual part in the service form', async () => {
  await createPart(admin, { sku: 'OF-1' });
  await createService(admin, { parts: [SERVICE_PART] });
  await renderApp({ account: admin, path: 'settings/services' });
  await pressButton(/Brake service/);
  await pressButton('Add part');
  await pressButton(/Oil filter/);
  await fillFields({ 'Oil filter · OF-1': '2,5' });
  await pressButton('Remove Brake fluid');

  await pressButton('Save service');

  await waitUntilAbsent('Edit service');
  const { items } = await readBody(admin.get('/services'));
  expect(items[0].parts).toEqual([{ sku: 'OF-1', name: 'Oil filter', qty: 2.5 }]);
});
