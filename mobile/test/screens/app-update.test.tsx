import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, reloadJob } from '../../../server/test/factories/jobs';
import { pressButton } from '../support/interactions';
import { renderApp, server, terminateApp } from '../support/render-app';

const UNSUPPORTED_VERSION = '0.9.0';

describe('an unsupported version', () => {
  async function renderUnsupportedApp() {
    const account = await createGarage(server);
    const app = await renderApp({ account, appVersion: UNSUPPORTED_VERSION });
    await screen.findByRole('heading', { name: 'Update Baylight' });
    return app;
  }

  it('opens the store', async () => {
    await renderUnsupportedApp();

    await pressButton('Update now');

    expect(openURL).toHaveBeenCalledWith('https://apps.apple.com');
  });

  it('resumes the session when the server accepts the version', async () => {
    const { services } = await renderUnsupportedApp();
    services.appVersion = '1.0.0';

    await pressButton('Check again');

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Today' })).toBeVisible());
  });
});

describe('a restart with a stored cache and a queued move', () => {
  let admin;
  let job;
  let device;

  beforeEach(async () => {
    admin = await createGarage(server);
    job = await createJob(admin);
    const { network, services } = await renderApp({ account: admin, path: `jobs/${job.id}` });
    device = { network, tokenStorage: services.tokenStorage };
    await screen.findByLabelText('Stage: Received');
    network.setOnline(false);
    await pressButton('Move to inspection');
    await screen.findByText(/1 change will sync/);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(`baylight.cache.${admin.user.id}.index`)).toContain(job.id),
    );
    await terminateApp();
  });

  it('shows the queue and requires a connection after an offline update', async () => {
    await renderApp({ ...device, cacheVersion: 'updated' });

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: 'Connect to continue' })).toBeVisible(),
    );
    expect(screen.getByText(/1 change will sync/)).toBeVisible();
  });

  it('sends the move after an unsupported version is updated', async () => {
    device.network.setOnline(true);
    const { offlineStorage } = await renderApp({ ...device, appVersion: UNSUPPORTED_VERSION });
    await screen.findByText('1 change saved on this device will sync after the update.');
    const { queue } = offlineStorage.store.getState();
    await waitFor(() => expect(queue.store.getState().isStalled).toBe(true));
    await terminateApp();

    await renderApp({ ...device, cacheVersion: 'updated' });

    await waitFor(async () => expect((await reloadJob(admin, job)).stage).toBe('inspection'));
  });
});
