import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createStaffMember } from '../../../server/test/factories/staff';
import {
  fillFields,
  openAccountMenuItem,
  pressButton,
  pressControl,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let mechanic;

beforeAll(async () => {
  admin = await createGarage(server);
  mechanic = await createStaffMember(admin);
});

describe('the avatar', () => {
  it.each(['Settings', 'Services', 'Staff', 'Profile'])('leads an admin to %s', async (name) => {
    await renderApp({ account: admin });

    await openAccountMenuItem(name);

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: new RegExp(`^${name}`) })).toBeVisible(),
    );
  });

  it('opens Profile directly for a mechanic', async () => {
    await renderApp({ account: mechanic });

    await pressButton('Profile');

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Profile' })).toBeVisible());
  });
});

describe('the side menu', () => {
  const phoneWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1280 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  it('opens a tab from a stack screen', async () => {
    await renderApp({ account: admin, path: 'profile' });

    await pressControl('tab', 'Inventory');

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Inventory' })).toBeVisible());
  });

  it('asks before it discards a form', async () => {
    await renderApp({ account: admin, path: 'customers/new' });
    await fillFields({ Name: 'Renée Dubois' });

    await pressControl('tab', 'Inventory');

    await waitUntilVisible('Discard your changes?');
  });

  it('omits Insights and Settings for a mechanic', async () => {
    await renderApp({ account: mechanic });

    await screen.findByRole('tab', { name: 'Invoices' });

    expect(screen.queryByRole('tab', { name: /Insights|Settings/ })).not.toBeOnTheScreen();
  });
});
