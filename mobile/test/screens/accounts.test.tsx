import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import {
  captureCode,
  createOwner,
  PASSWORD,
  signUpUser,
} from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, toggleSwitch, waitUntilVisible } from '../support/interactions';
import { renderApp, server, terminateApp } from '../support/render-app';

describe('Sign in', () => {
  async function submitCredentials(email, password) {
    await fillFields({ Email: email, Password: password });
    await pressButton('Sign in');
  }

  it('keeps the session across a restart', async () => {
    const { user } = await signUpUser(server);
    const { services } = await renderApp({ path: 'sign-in' });
    await submitCredentials(user.email, PASSWORD);
    await screen.findByText('Add your first vehicle');

    await terminateApp();
    await renderApp({ tokenStorage: services.tokenStorage });

    await waitUntilVisible('Add your first vehicle');
  });

  it('explains a wrong password', async () => {
    await renderApp({ path: 'sign-in' });

    await submitCredentials('unknown@example.com', PASSWORD);

    await waitUntilVisible('That email and password don’t match.');
  });

  it('is refused offline', async () => {
    const { network } = await renderApp({ path: 'sign-in' });
    network.setOnline(false);

    await submitCredentials('unknown@example.com', PASSWORD);

    await waitUntilVisible(/needs a connection/);
  });

  it('appears when the server refuses the stored token', async () => {
    const owner = await signUpUser(server);
    await readBody(owner.post('/auth/logout'));

    await renderApp({ account: owner });

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Forgot password?' })).toBeVisible(),
    );
  });
});

it("shows the server's error at its field", async () => {
  const { user } = await signUpUser(server);
  await renderApp({ path: 'sign-up?role=owner' });
  await fillFields({
    'Your name': 'Alex',
    'Mobile phone': user.phone,
    Email: user.email,
    Password: PASSWORD,
  });

  await pressButton('Sign up');

  await waitUntilVisible(/already has an account/);
});

it("shows a garage's job after the phone is confirmed", async () => {
  const owner = await signUpUser(server);
  await createOwnerJob(await createGarage(server), owner);
  await renderApp({ account: owner });
  const code = await captureCode(server, owner.user.phone, /^\d{6}/, () =>
    pressButton('Text me a code'),
  );

  await fillFields({ Code: code });

  await waitUntilVisible('1 repair in progress');
});

describe('Profile', () => {
  let owner;

  beforeEach(async () => {
    owner = await createOwner(server);
    await renderApp({ account: owner, path: 'profile' });
  });

  it('asks to confirm a changed phone number', async () => {
    await pressButton('Edit profile');
    await fillFields({ 'Mobile phone': '416 555 0177' });

    await pressButton('Save profile');

    await waitUntilVisible(/Garages find you by \(416\) 555-0177/);
  });

  it('offers to change an unconfirmed phone number', async () => {
    await pressButton('Edit profile');
    await fillFields({ 'Mobile phone': '+44 113 496 0000' });
    await pressButton('Save profile');

    await pressButton('Change number');

    await waitFor(() => expect(screen.queryByDisplayValue('+44 113 496 0000')).toBeVisible());
  });

  it('saves the SMS choice', async () => {
    await toggleSwitch('Updates by SMS');

    await waitFor(async () => expect((await owner.get('/me')).body.smsOptIn).toBe(true));
  });

  it('signs out', async () => {
    await pressButton('Sign out');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Forgot password?' })).toBeVisible(),
    );
  });
});
