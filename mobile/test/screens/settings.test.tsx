import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createService } from '../../../server/test/factories/services';
import {
  fillFields,
  openAccountMenuItem,
  pressButton,
  toggleSwitch,
  waitUntilVisible,
} from '../support/interactions';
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

  await waitUntilVisible('CAD · HST 8.25% · due in 14 days');
});

it('lists a new service with its price', async () => {
  await renderApp({ account: admin, path: 'settings/services' });
  await pressButton('Add service');

  await fillFields({ Name: 'Alignment', 'Usual time': '1.5', 'Hourly rate': '110' });
  await pressButton('Save service');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /Alignment/ })).toHaveTextContent(/165\.00/),
  );
});

it('makes a service tax-free', async () => {
  await createService(admin, { name: 'MOT' });
  await renderApp({ account: admin, path: 'settings/services' });
  await pressButton(/MOT/);
  await pressButton(/^More/);

  await toggleSwitch('Taxable');
  await pressButton('Save service');

  await waitUntilVisible(/no tax/);
});

it('removes an archived service from the offered list', async () => {
  await createService(admin, { name: 'Brake service' });
  await renderApp({ account: admin, path: 'settings/services' });
  await pressButton(/Brake service/);

  await pressButton('Archive service');

  await waitUntilVisible('No services yet');
});
