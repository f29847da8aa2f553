import { screen } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createService } from '../../../server/test/factories/services';
import { fillFields, openAccountMenuItem, pressButton } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

it('shows the saved business details in Settings', async () => {
  await renderApp({ account: admin });
  await openAccountMenuItem('Settings');
  await pressButton(/Business details/);

  await fillFields({ 'Tax name': 'HST', 'Tax rate': '8,25', 'Payment due after': '14' });
  await pressButton('Save details');

  expect(await screen.findByText('CAD · HST 8.25% · due in 14 days')).toBeVisible();
});

it('lists a new service with its price', async () => {
  await renderApp({ account: admin, path: 'settings/services' });
  await pressButton('Add service');

  await fillFields({ Name: 'Alignment', 'Usual time': '1.5', 'Hourly rate': '110' });
  await pressButton('Save service');

  expect(await screen.findByRole('button', { name: /Alignment/ })).toHaveTextContent(/165\.00/);
});

it('removes an archived service from the offered list', async () => {
  await createService(admin, { name: 'Brake service' });
  await renderApp({ account: admin, path: 'settings/services' });
  await pressButton(/Brake service/);

  await pressButton('Archive service');

  expect(await screen.findByText('No services yet')).toBeVisible();
});
