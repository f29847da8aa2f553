import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { NEW_PASSWORD } from '../../../server/test/factories/account-lifecycle';
import { createGarage } from '../../../server/test/factories/garages';
import { captureCode, PASSWORD, signUpUser } from '../../../server/test/factories/users';
import {
  fillFields,
  openAccountMenuItem,
  pressButton,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server, terminateApp } from '../support/render-app';

describe('passwords', () => {
  it('signs in with an emailed code and a new password', async () => {
    const { user } = await signUpUser(server);
    await renderApp({ path: 'sign-in' });
    await fillFields({ Email: user.email });
    await pressButton('Forgot password?');
    const code = await captureCode(server, user.email, /^\d{6}/, () =>
      pressButton('Email me a code'),
    );

    await fillFields({ Code: code, 'New password': NEW_PASSWORD });
    await pressButton('Save and sign in');

    await waitUntilVisible('Add your first vehicle');
  });

  it.each([
    [PASSWORD, 'Password changed'],
    ['wrong', 'That isn’t your current password.'],
  ])('answers a change from %s with "%s"', async (currentPassword, expectedText) => {
    await renderApp({ account: await signUpUser(server), path: 'profile' });
    await pressButton('Change password');

    await fillFields({ 'Current password': currentPassword, 'New password': NEW_PASSWORD });
    await pressButton('Save password');

    await waitFor(() => expect(screen.queryByText(expectedText)).toBeOnTheScreen());
  });
});

describe('the owner area of a garage account', () => {
  let admin;

  beforeEach(async () => {
    admin = await createGarage(server);
    await renderApp({ account: admin, path: 'profile' });
    await pressButton(/Switch to my vehicles/);
    await screen.findByText('Add your first vehicle');
  });

  it('opens again after a restart', async () => {
    await terminateApp();
    await renderApp({ account: admin });

    await waitUntilVisible('Add your first vehicle');
  });

  it('switches back to the garage', async () => {
    await pressButton('Profile');
    await pressButton(/Switch to the garage/);

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Today' })).toBeVisible());
  });
});

describe('Delete account', () => {
  async function confirmDeletion() {
    await pressButton('Delete my account');
    await fillFields({ 'Your password': PASSWORD });
    await pressButton('Delete for good');
  }

  it("removes the user's data from the device", async () => {
    const account = await signUpUser(server, { role: 'garage' });
    await renderApp({ account, path: 'profile' });
    await pressButton(/Switch to my vehicles/);
    await screen.findByText('Add your first vehicle');
    await pressButton('Profile');
    await pressButton('Delete account');

    await confirmDeletion();
    await screen.findByText('Your account is deleted');

    await waitFor(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(JSON.stringify(entries)).not.toContain(account.user.id);
    });
  });

  it('explains the refusal to the last admin', async () => {
    await renderApp({ account: await createGarage(server), path: 'profile/delete' });

    await confirmDeletion();

    await waitUntilVisible(/A garage needs an admin/);
  });

  async function closeGarage() {
    await renderApp({ account: await createGarage(server) });
    await openAccountMenuItem('Profile');
    await pressButton('Delete account');

    await pressButton(/Close the garage/);
    await fillFields({ 'Your password': PASSWORD });
    await pressButton('Close garage for good');
  }

  it('opens Garage Setup after the garage is closed', async () => {
    await closeGarage();

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: 'Set up your garage' })).toBeVisible(),
    );
  });

  it('confirms the closure to the admin who requested it', async () => {
    await closeGarage();

    await waitFor(() => expect(screen.queryByText('Northside Auto is closed')).toBeOnTheScreen());
  });
});
