import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, reloadJob } from '../../../server/test/factories/jobs';
import { captureCode, PASSWORD, signUpUser } from '../../../server/test/factories/users';
import { fillFields, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { TestNetwork } from '../support/test-network';

it('changes the email with the password and a code', async () => {
  const email = `${randomUUID()}@example.com`;
  await renderApp({ account: await signUpUser(server), path: 'profile' });
  await pressButton('Change email');
  await fillFields({ 'New email': email, 'Your password': PASSWORD });
  const code = await captureCode(server, email, /^\d{6}/, () => pressButton('Email me a code'));

  await fillFields({ Code: code });

  await waitUntilVisible(email);
});

it("opens garage setup from an owner's profile", async () => {
  await renderApp({ account: await signUpUser(server), path: 'profile' });

  await pressButton(/Set up a garage/);

  await waitUntilVisible('Step 1 of 3');
});

it('loads the account on Retry after a network error', async () => {
  const network = new TestNetwork();
  network.failRequests('/me');
  await renderApp({ account: await signUpUser(server), network });
  await screen.findByRole('heading', { name: 'Connect to continue' });
  // The socket's subscription refetches once.
  await waitFor(() => expect(network.sendRequest).toHaveBeenCalledTimes(2));
  network.restoreRequests();

  await pressButton('Retry');

  await waitUntilVisible('Add your first vehicle');
});

describe('an expired session with a queued move', () => {
  let admin;
  let job;
  let network;

  beforeEach(async () => {
    admin = await createGarage(server);
    job = await createJob(admin);
    ({ network } = await renderApp({ account: admin, path: `jobs/${job.id}` }));
    await screen.findByLabelText('Stage: Received');
    network.setOnline(false);
    await pressButton('Move to inspection');
    await screen.findByText(/1 change will sync/);
    network.sendRequest.mockImplementation(async () =>
      Response.json({ code: 'UNAUTHENTICATED', isSessionExpired: true }, { status: 401 }),
    );
    network.setOnline(true);
    await screen.findByRole('button', { name: 'Sign in' });
  });

  it('shows the reason for the sign-out', () => {
    expect(screen.getByText(/signed out after 90 days/)).toBeVisible();
  });

  it('sends the move after the next sign-in', async () => {
    network.restoreRequests();

    await fillFields({ Email: admin.user.email, Password: PASSWORD });
    await pressButton('Sign in');

    await waitFor(async () => expect((await reloadJob(admin, job)).stage).toBe('inspection'));
  });
});
