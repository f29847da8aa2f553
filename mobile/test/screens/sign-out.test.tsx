import { screen, waitFor } from '@testing-library/react-native';
import { createOwner, PASSWORD } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton } from '../support/interactions';
import { renderApp, server, terminateApp } from '../support/render-app';

let owner;
let app;

beforeEach(async () => {
  owner = await createOwner(server);
  app = await renderApp({ account: owner, path: 'profile' });
  await screen.findByRole('button', { name: 'Sign out' });
});

async function signOut() {
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

function expectRevokedSession() {
  return waitFor(async () => expect((await owner.get('/me')).status).toBe(401));
}

it('ends the session on the server', async () => {
  await signOut();

  await expectRevokedSession();
});

it('opens on Sign in after a restart', async () => {
  await signOut();
  await terminateApp();

  await renderApp({ tokenStorage: app.services.tokenStorage });

  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeVisible());
});

it('ends the session on reconnect', async () => {
  app.network.setOnline(false);
  await signOut();

  app.network.setOnline(true);

  await expectRevokedSession();
});

it('ends the session after a restart', async () => {
  app.network.injectServerError('/auth/logout');
  await signOut();
  await terminateApp();

  await renderApp({ tokenStorage: app.services.tokenStorage });

  await expectRevokedSession();
});

it('ends only the previous session when another user has signed in', async () => {
  const { user } = await createOwner(server);
  app.network.failRequests('/auth/logout');
  await signOut();
  await fillFields({ Email: user.email, Password: PASSWORD });
  await pressButton('Sign in');
  await screen.findByText('Add your first vehicle');
  app.network.setOnline(false);
  app.network.restoreRequests();

  app.network.setOnline(true);

  await expectRevokedSession();
  expect((await app.api.GET('/me')).data.id).toBe(user.id);
});

it('deletes the stored token of a session that has already ended', async () => {
  app.network.setOnline(false);
  await signOut();
  await readBody(owner.post('/auth/logout'));

  app.network.setOnline(true);

  await waitFor(async () =>
    expect(await app.services.tokenStorage.getItem()).not.toContain(owner.token),
  );
});
