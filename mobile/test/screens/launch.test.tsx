import { act, screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import { createOwner, PASSWORD } from '../../../server/test/factories/users';
import { fillFields, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

async function signInAs({ user }) {
  await fillFields({ Email: user.email, Password: PASSWORD });
  await pressButton('Sign in');
}

it('does not reopen the launch link in the next session', async () => {
  await renderApp({ account: admin, path: 'profile' });
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  await signInAs(admin);

  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Today' })).toBeVisible());
});

it('opens the job of a push that is tapped during Garage Setup', async () => {
  const account = await createOwner(server, { role: 'garage' });
  const job = await createOwnerJob(admin, account);
  const { services } = await renderApp({ account });

  act(() => services.pushGateway.simulateTap(job.id));

  await waitUntilVisible('JC-000001 · Northside Auto');
});

it('opens the job of a push that was tapped before sign-in', async () => {
  const owner = await createOwner(server);
  const job = await createOwnerJob(admin, owner);
  const { services } = await renderApp({ path: 'sign-in' });
  services.pushGateway.simulateTap(job.id);

  await signInAs(owner);

  await waitUntilVisible('JC-000001 · Northside Auto');
});
