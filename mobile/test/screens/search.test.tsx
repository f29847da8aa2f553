import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice, issueInvoice, requestVoid } from '../../../server/test/factories/invoices';
import { createJob } from '../../../server/test/factories/jobs';
import { createLocation, createStaffMember } from '../../../server/test/factories/staff';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeAll(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  await createInvoice(admin, { job });
});

async function openSearch(account = admin) {
  const app = await renderApp({ account });
  await pressButton('Search');
  await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
  return app;
}

function enterSearch(text) {
  return fillFields({ 'Plate, customer, job or invoice': text });
}

function listSectionTitles() {
  return screen
    .getAllByRole('heading')
    .slice(1)
    .map((heading) => heading.props.children);
}

it.each([
  ['cktr', ['Jobs', 'Customers', 'Vehicles', 'Invoices']],
  ['haddad', ['Jobs', 'Customers', 'Invoices']],
  ['JC-1', ['Jobs', 'Invoices']],
  ['INV-1', ['Invoices']],
  ['zzz', ['No matches']],
])('shows for "%s" the sections %j', async (text, expectedTitles) => {
  await openSearch();

  await enterSearch(text);

  await waitFor(() => expect(listSectionTitles()).toEqual(expectedTitles));
});

it('opens an invoice', async () => {
  await openSearch();
  await enterSearch('INV-1');

  await pressButton(/INV-000001/);

  await waitFor(() => expect(screen.queryByRole('heading', { name: /INV-000001/ })).toBeVisible());
});

it("omits another location's jobs and invoices", async () => {
  const { id: locationId } = await createLocation(admin);
  const { queryClient } = await openSearch(await createStaffMember(admin, { locationId }));

  await enterSearch(job.customerPhone);

  await screen.findByRole('heading', { name: 'Customers' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(listSectionTitles()).toEqual(['Customers']);
});

it('loads the missing results on Retry', async () => {
  const { network } = await openSearch();
  network.failRequests('/invoices');
  await enterSearch('INV-1');
  await screen.findByText('Some results couldn’t load.');
  network.restoreRequests();

  await pressButton('Retry');

  await waitUntilVisible('INV-000001');
});

it('loads the next page of invoices', async () => {
  const otherAdmin = await createGarage(server);
  const voidInvoice = await createInvoice(otherAdmin);
  await readBody(requestVoid(otherAdmin, voidInvoice));
  await issueInvoice(otherAdmin, { id: voidInvoice.jobId });
  const { network } = await openSearch(otherAdmin);
  network.sendRequest.mockImplementation((request, options) =>
    request.url.includes('/invoices?')
      ? fetch(`${request.url}&limit=1`, { ...options, headers: request.headers })
      : fetch(request, options),
  );
  await enterSearch('haddad');

  await pressButton('Show all invoices');
  await pressButton('Load more invoices');

  await waitUntilVisible(voidInvoice.number);
});

describe('offline', () => {
  beforeEach(async () => {
    const { network } = await openSearch();
    network.setOnline(false);
    await enterSearch('cktr');
  });

  it('finds cached open jobs and customers', async () => {
    await waitFor(() => expect(listSectionTitles()).toEqual(['Jobs', 'Customers']));
  });

  it('says what needs a connection', async () => {
    await waitUntilVisible(/invoices need a connection/);
  });
});
