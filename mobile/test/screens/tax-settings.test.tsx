import { screen } from '@testing-library/react-native';
import { createCustomer } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  pressControl,
  selectChip,
  toggleSwitch,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createGarage(server, { taxName: 'GST', taxRatePct: 5 });
});

function reloadGarage() {
  return readBody(admin.get(`/garages/${admin.garage.id}`));
}

it("adds a location's tax to the garage's tax", async () => {
  await renderApp({ account: admin, path: `settings/locations/${admin.locationId}` });
  await toggleSwitch('This location has its own taxes');
  await pressButton('Add tax');
  await fillFields({ 'Tax name': 'PST', 'Tax rate': '7' });
  await pressControl('checkbox', 'Labour');
  await pressButton('Add this tax');
  await screen.findByText('PST 7%');

  await pressButton('Save location');
  await screen.findByText('Location saved');

  expect((await reloadGarage()).locations[0].taxes).toEqual([
    { name: 'GST', ratePct: 5, lineKinds: ['labour', 'part', 'sublet', 'fee'] },
    { name: 'PST', ratePct: 7, lineKinds: ['part', 'sublet', 'fee'] },
  ]);
});

it('saves only the fields of the selected fee type', async () => {
  await renderApp({ account: admin, path: 'settings/fees' });
  await pressButton('Add fee');
  await fillFields({ Name: 'Shop supplies', Amount: '4' });
  await selectChip('Percentage');
  await fillFields({ Rate: '5', 'At most': '30' });

  await pressButton('Save fee');
  await screen.findByText('Fee saved');

  expect((await reloadGarage()).automaticFees).toEqual([
    {
      description: 'Shop supplies',
      ratePct: 5,
      maxAmount: 30,
      lineKinds: ['labour', 'part', 'sublet'],
      taxable: true,
    },
  ]);
});

it("clears a customer's payment terms with blank text", async () => {
  const { id } = await createCustomer(admin, { paymentTermsDays: 30 });
  await renderApp({ account: admin, path: `customers/${id}/edit` });
  await fillFields({ 'Payment due after (optional)': '' });

  await pressButton('Save customer');
  await screen.findByText('Customer saved');

  expect((await readBody(admin.get(`/customers/${id}`))).paymentTermsDays).toBeNull();
});
