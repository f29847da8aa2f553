import { screen } from '@testing-library/react-native';
import { createCustomer, createCustomerVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createRepeatJob } from '../../../server/test/factories/history';
import { changePhone, createOwner } from '../../../server/test/factories/users';
import { listAllItems } from '../../../server/test/support/api-client';
import { fillFields, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let owner;
let customer;
let duplicate;
let vehicle;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  customer = await createCustomer(admin);
  duplicate = await createCustomer(admin, { name: 'N Saleh', phone: owner.user.phone });
  vehicle = await createCustomerVehicle(admin, customer.id);
});

async function openVehicleAction(name) {
  await renderApp({ account: admin, path: `customers/${customer.id}/vehicles/${vehicle.id}` });
  await pressButton('More actions');
  await pressButton(name);
}

it('names the account that gains access before a merge', async () => {
  await renderApp({ account: admin, path: `customers/${customer.id}` });

  await pressButton('More actions');
  await pressButton(/Merge with a duplicate/);
  await pressButton(/N Saleh/);

  await waitUntilVisible('Alex Morgan gains access');
});

it('merges the customers of a phone conflict from its flag', async () => {
  await changePhone(owner, customer.phone);
  await renderApp({ account: admin, path: `customers/${duplicate.id}` });

  await pressButton(/^Resolve/);
  await pressButton(/They’re the same person/);
  await pressButton('Merge customers');
  await pressButton('Merge');
  await screen.findByText('Customers merged');

  expect(await listAllItems(admin, '/customers')).toMatchObject([{ id: customer.id }]);
});

it('merges two vehicles', async () => {
  await createCustomerVehicle(admin, customer.id, { plate: 'CKTR428', year: 2018 });
  await openVehicleAction(/Merge with a duplicate/);

  await pressButton(/2018 Honda Civic/);
  await pressButton('Merge');
  await screen.findByText('Vehicles merged');

  expect(await listAllItems(admin, `/customers/${customer.id}/vehicles`)).toMatchObject([
    { id: vehicle.id },
  ]);
});

it('transfers a vehicle to a new customer', async () => {
  await openVehicleAction(/Transfer to a new owner/);

  await pressButton('New customer');
  await fillFields({ Name: 'Imani Okafor' });
  await pressButton('Transfer vehicle');
  await screen.findByText('Vehicle transferred');

  expect(await listAllItems(admin, '/customers', { search: 'Okafor' })).toMatchObject([
    { plates: ['CKTR482'] },
  ]);
});

it('corrects the plate of a transferred vehicle, which has no odometer reading', async () => {
  await openVehicleAction(/Transfer to a new owner/);
  await pressButton(/N Saleh/);
  await pressButton('Transfer vehicle');
  await screen.findByText('No odometer reading');
  await pressButton('Edit vehicle');

  await fillFields({ Plate: 'NEW123' });
  await pressButton('Save vehicle');
  await screen.findByText('Vehicle saved');

  expect(await listAllItems(admin, `/customers/${duplicate.id}/vehicles`)).toMatchObject([
    { plate: 'NEW123', odometer: null },
  ]);
});

it('warns of an open job before the buyer is selected', async () => {
  await createRepeatJob(admin, { customerId: customer.id, vehicleId: vehicle.id });

  await openVehicleAction(/Transfer to a new owner/);

  await waitUntilVisible(/^Finish or cancel this job/);
});

it('explains that an open job prevents a transfer', async () => {
  await createRepeatJob(admin, { customerId: customer.id, vehicleId: vehicle.id });
  await openVehicleAction(/Transfer to a new owner/);

  await pressButton(/N Saleh/);
  await pressButton('Transfer vehicle');

  await waitUntilVisible(/^There is still an open job/);
});
