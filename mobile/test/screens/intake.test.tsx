import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer, createCustomerVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { listAllItems } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  selectChip,
  toggleSwitch,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  await renderApp({ account: admin });
  await pressButton('New job');
});

it('opens a job with a suggested model, a VIN, a promised time and no phone', async () => {
  await fillFields({
    Name: 'Ann Lee',
    Plate: 'AB12',
    Year: '2020',
    Odometer: '9',
    'What the customer reported': 'Noise',
  });
  await selectChip('Honda');
  await selectChip('Civic');
  await pressButton(/^More/);
  await fillFields({ 'VIN (optional)': '2HGFC2F59KH704321' });
  await toggleSwitch('Promise a time');

  await pressButton('Open job card');

  await screen.findByText(/you have no mobile number/);
  expect(await listAllItems(admin, '/jobs', { search: '704321' })).toMatchObject([
    { vehicle: { make: 'Honda', model: 'Civic' }, promisedAt: expect.any(String) },
  ]);
});

it('assigns the job to the sole staff member', async () => {
  await fillFields({ Plate: 'cktr-482' });
  await pressButton('Use the vehicle of Noor Haddad');
  await screen.findByText(/^Last reading/);
  await fillFields({ Odometer: String(job.odometerIn), 'What the customer reported': 'Noise' });

  await pressButton('Open job card');

  await screen.findByText('JC-000002 opened');
  expect(await listAllItems(admin, '/jobs', { search: 'JC-000002' })).toMatchObject([
    { mechanicId: admin.user.staff.id },
  ]);
});

it('selects a vehicle that the cached customer lacked', async () => {
  const customer = await createCustomer(admin, { name: 'Ann Lee' });
  await fillFields({ 'Find name, phone, plate': 'ann lee' });
  await pressButton(/Ann Lee/);
  await screen.findByRole('button', { name: 'Change customer' });

  await createCustomerVehicle(admin, customer.id, { plate: 'AB12CD' });

  await waitFor(() => expect(screen.queryByRole('radio', { name: /AB12CD/ })).toBeChecked());
});

it('warns that the vehicle of a known plate has an open job', async () => {
  await fillFields({ Plate: 'cktr-482' });

  await pressButton('Use the vehicle of Noor Haddad');

  await waitUntilVisible('This vehicle already has an open job.');
});

it('requires a choice among several vehicles', async () => {
  await createCustomerVehicle(admin, job.customerId, { plate: 'AB12CD' });
  await fillFields({ 'Find name, phone, plate': 'haddad noor' });
  await pressButton(/Noor Haddad/);
  await screen.findByText('Another vehicle');

  await pressButton('Open job card');

  await waitUntilVisible('Choose the vehicle');
});

it('shows further matches on request', async () => {
  for (const firstName of ['Ali', 'Bea', 'Cy', 'Zed']) {
    await createCustomer(admin, { name: `${firstName} Haddad` });
  }
  await fillFields({ 'Find name, phone, plate': 'haddad' });

  await pressButton('Show 1 more match');

  await waitUntilVisible('Zed Haddad');
});
