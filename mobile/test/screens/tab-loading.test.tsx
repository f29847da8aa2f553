import { screen, waitFor } from '@testing-library/react-native';
import { saveCache } from '@/offline/cache-storage';
import { createBookingRequest } from '../../../server/test/factories/bookings';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, createOwnerJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { createOwner } from '../../../server/test/factories/users';
import { openTab } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { CACHE_VERSION, renderApp, server, terminateApp } from '../support/render-app';
import { TestNetwork } from '../support/test-network';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const accounts = {};

// Every list gets at least two rows.
beforeAll(async () => {
  const [admin, owner] = await Promise.all([createMorningGarage(), createOwner(server)]);
  Object.assign(accounts, { admin, owner });
  for (const [index, time] of ['10:00', '14:00'].entries()) {
    await createOwnVehicle(owner, { plate: `OWN${index}` });
    await createBookingRequest(owner, admin, { start: admin.getTodayStart(time) });
    await createOwnerJob(await createGarage(server, { name: 'AAA Motors' }), owner, {
      vehicle: { plate: `FIX${index}` },
    });
    await createJob(admin, { vehicle: { plate: `JOB${index}` } });
    await createPart(admin);
  }
});

describe.each([
  ['admin', 'Today', /Alex Morgan/],
  ['admin', 'Jobs', /JOB1/],
  ['admin', 'Customers', /Noor Haddad/],
  ['admin', 'Inventory', /Oil filter/],
  ['admin', 'Insights', /No work in this period|Revenue/],
  ['owner', 'Home', /AAA Motors/],
  ['owner', 'Vehicles', /OWN1/],
  ['owner', 'Garages', /AAA Motors/],
  ['owner', 'Bookings', /Requested/],
])("the %s's %s tab", (role, tabName, expectedText) => {
  let network;
  let queryClient;

  beforeEach(async () => {
    ({ network, queryClient } = await renderApp({ account: accounts[role] }));
    await openTab(tabName);
    await screen.findAllByText(expectedText);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  });

  it('shows cached content after a restart while requests never complete', async () => {
    await saveCache(queryClient, accounts[role].user.id, CACHE_VERSION);
    await terminateApp();
    const stalledNetwork = new TestNetwork();
    stalledNetwork.stallRequests();

    await renderApp({ account: accounts[role], network: stalledNetwork });
    await openTab(tabName);

    await waitFor(() => expect(screen.queryAllByText(expectedText)[0]).toBeVisible());
  });

  it('requests no route with more than one ID', () => {
    const urls = new Set(network.sendRequest.mock.calls.map(([request]) => request.url));

    const routes = [...urls].map((url) => url.replace(UUID_PATTERN, '{id}'));

    expect(routes).toEqual([...new Set(routes)]);
  });
});
