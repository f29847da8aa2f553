import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { signUpUser } from '../../../server/test/factories/users';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { TestNetwork } from '../support/test-network';

const PRIVACY_POLICY_URL = 'https://example.com/privacy';

describe('privacy policy', () => {
  beforeEach(() => openURL.mockClear());

  it('opens from Sign up', async () => {
    await renderApp({ path: 'sign-up' });

    await pressButton('Privacy policy');

    expect(openURL).toHaveBeenCalledWith(PRIVACY_POLICY_URL);
  });

  it('opens from Profile', async () => {
    await renderApp({ account: await signUpUser(server), path: 'profile' });

    await pressButton('Privacy policy');

    expect(openURL).toHaveBeenCalledWith(PRIVACY_POLICY_URL);
  });
});

describe('closed garage sign-up', () => {
  function renderWithClosedSignUp(options = {}) {
    const network = new TestNetwork();
    network.sendRequest.mockImplementation(async (request, requestOptions) =>
      request.url.endsWith('/server-settings')
        ? Response.json({ privacyPolicyUrl: PRIVACY_POLICY_URL, isGarageSignUpOpen: false })
        : fetch(request, requestOptions),
    );
    return renderApp({ network, ...options });
  }

  it('is stated on Welcome', async () => {
    await renderWithClosedSignUp();

    await waitUntilVisible(/New garages can’t sign up/);
  });

  it('replaces garage setup with the invite screen', async () => {
    await renderWithClosedSignUp({ account: await signUpUser(server, { role: 'garage' }) });

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: 'Join your garage' })).toBeVisible(),
    );
  });

  it('removes "Set up a garage" from Profile', async () => {
    const account = await signUpUser(server, { role: 'owner' });
    await renderWithClosedSignUp({ account, path: 'profile' });

    await screen.findByText('Privacy policy');

    expect(screen.queryByText('Set up a garage')).not.toBeOnTheScreen();
  });
});
