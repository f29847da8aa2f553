import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer, createCustomerVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, selectSegment, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let customer;

beforeEach(async () => {
  admin = await createGarage(server);
  customer = await createCustomer(admin);
});

it('shows the vehicles when the account fails to load', async () => {
  const { network } = await renderApp({ account: admin, path: 'garage/customers' });
  network.failRequests(`/customers/${customer.id}/account`);

  await pressButton(/Noor Haddad/);

  await waitUntilVisible('No vehicles yet');
});

it('lists the jobs in their segment', async () => {
  const job = await createJob(admin);
  await renderApp({ account: admin, path: `customers/${job.customerId}` });

  await selectSegment('Jobs');

  await waitFor(() => expect(screen.queryByRole('button', { name: /Received/ })).toBeVisible());
});

it('opens the booking form with the customer selected', async () => {
  await renderApp({ account: admin, path: `customers/${customer.id}` });

  await pressButton('Book an appointment');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Change customer' })).toBeVisible(),
  );
});

it('names the consequence of a changed phone number', async () => {
  await renderApp({ account: admin, path: `customers/${customer.id}/edit` });

  await fillFields({ 'Mobile phone': '+44 20 7946 0000' });

  await waitUntilVisible(/^Links sent to the old number stop working/);
});

describe('when a colleague changes the customer during an edit', () => {
  beforeEach(async () => {
    await renderApp({ account: admin, path: `customers/${customer.id}/edit` });
    await fillFields({ Name: 'Noor Saleh' });
    await readBody(admin.patch(`/customers/${customer.id}`).send({ address: '9 Cherry St' }));
    await screen.findByDisplayValue('9 Cherry St');
  });

  it('keeps both changes', async () => {
    await pressButton('Save customer');
    await screen.findByRole('heading', { name: 'Noor Saleh' });
    await selectSegment('Details');

    await waitUntilVisible('9 Cherry St');
  });

  it('still asks before discarding the input', async () => {
    await pressButton('Back');

    await waitUntilVisible('Discard your changes?');
  });
});

it("selects a returning customer's vehicle by the plate typed on a new job card", async () => {
  await createCustomerVehicle(admin, customer.id, { plate: 'AAA111' });
  await createCustomerVehicle(admin, customer.id, { plate: 'ZZZ999' });
  await renderApp({ account: admin, path: 'jobs/new' });
  await fillFields({ Plate: 'zzz 999', 'Mobile phone': customer.phone });

  await pressButton(/AAA111/);

  await waitFor(() =>
    expect(screen.queryByRole('radio', { name: /ZZZ999/, checked: true })).toBeVisible(),
  );
});

it('selects the vehicle whose plate found the customer on a new job card', async () => {
  await createCustomerVehicle(admin, customer.id, { plate: 'AAA111' });
  await createCustomerVehicle(admin, customer.id, { plate: 'ZZZ999' });
  await renderApp({ account: admin, path: 'jobs/new' });
  await fillFields({ 'Find name, phone, plate': 'zzz' });

  await pressButton(/Noor Haddad/);

  await waitFor(() =>
    expect(screen.queryByRole('radio', { name: /ZZZ999/, checked: true })).toBeVisible(),
  );
});
