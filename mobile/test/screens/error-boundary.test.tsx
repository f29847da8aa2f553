import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { openTab, pressButton } from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { TestNetwork } from '../support/test-network';

let admin;
let job;
let consoleError;

beforeAll(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  // React logs each error that a boundary catches.
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterAll(() => consoleError.mockRestore());

/** Opens the screen at `path`, with an empty object as the response of each of `apiPaths`. */
async function renderFailingScreen(path, ...apiPaths) {
  const network = new TestNetwork();
  network.sendRequest.mockImplementation(async (request, options) =>
    apiPaths.includes(new URL(request.url).pathname) ? Response.json({}) : fetch(request, options),
  );
  await renderApp({ account: admin, path, network });
  await screen.findByRole('heading', { name: 'Something went wrong' });
  return network;
}

function renderFailingCustomer() {
  return renderFailingScreen(`customers/${job.customerId}`, `/customers/${job.customerId}`);
}

it('renders the screen with refetched data after Retry', async () => {
  const network = await renderFailingCustomer();
  network.restoreRequests();

  await pressButton('Retry');

  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: job.customerName })).toBeVisible(),
  );
});

it('navigates back from a failed screen', async () => {
  await renderFailingCustomer();

  await pressButton('Back');

  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Today' })).toBeVisible());
});

it('keeps the other tabs usable when a tab fails', async () => {
  await renderFailingScreen('garage/insights', '/insights');

  await openTab('Jobs');

  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Jobs' })).toBeVisible());
});

it('recovers every failed tab after Retry on one of them', async () => {
  const network = await renderFailingScreen('garage/insights', '/insights', '/parts');
  await openTab('Inventory');
  await waitFor(() =>
    expect(
      screen.getAllByText('Something went wrong', { includeHiddenElements: true }).length,
    ).toBeGreaterThan(1),
  );
  network.restoreRequests();
  await pressButton('Retry');
  await screen.findByRole('heading', { name: 'Inventory' });

  await openTab('Insights');

  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Insights' })).toBeVisible());
});
