import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { addLineItem } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import {
  fillFields,
  openAccountMenuItem,
  openTab,
  pressButton,
  selectSegment,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server, terminateApp } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function waitUntilStored(text) {
  return waitFor(async () => expect(await readStoredText()).toContain(text));
}

async function openJobOffline() {
  const { network } = await renderApp({ account: admin, path: `jobs/${job.id}` });
  await screen.findByLabelText('Stage: Received');
  network.setOnline(false);
  return network;
}

it('shows the age of the cached data in the offline banner', async () => {
  await openJobOffline();

  await waitFor(() =>
    expect(screen.queryByRole('alert')).toHaveTextContent(/You’re offline.*Updated just now/),
  );
});

it('opens a job that was never viewed after an offline cold start', async () => {
  await addLineItem(admin, job, { description: 'Replace thermostat' });
  const { network } = await renderApp({ account: admin });
  await waitUntilStored('Replace thermostat');
  await terminateApp();
  network.setOnline(false);

  await renderApp({ account: admin, network });
  await openTab('Jobs');
  await pressButton(/JC-000001/);

  await waitUntilVisible('Replace thermostat');
});

it('caches a job that is created while the app is open', async () => {
  await renderApp({ account: admin });
  await waitUntilStored(job.trackingUrl);

  const laterJob = await createJob(admin);

  await waitUntilStored(laterJob.trackingUrl);
});

it('caches a change that is reported during the download of the previous change', async () => {
  const { network, liveEventStore } = await renderApp({ account: admin });
  await waitUntilStored(job.trackingUrl);
  network.stallNextRequest(`/job-cards?ids=${job.id}`);
  liveEventStore.setState({ resource: 'job', ids: [job.id] });

  await addLineItem(admin, job, { description: 'Replace thermostat' });

  await waitUntilStored('Replace thermostat');
});

it('counts chained moves in the offline banner', async () => {
  await openJobOffline();

  await pressButton('Move to inspection');
  await pressButton('Move to in progress');

  await waitUntilVisible(/2 changes will sync/);
});

it('shows a queued note at once', async () => {
  await openJobOffline();
  await selectSegment('Activity');
  await pressButton('Add a note');
  await fillFields({ Note: 'Locking nut is in the glovebox' });

  await pressButton('Save note');

  await waitUntilVisible('Locking nut is in the glovebox');
});

it('shows a queued log entry as pending', async () => {
  const vehicle = await createOwnVehicle(admin);
  const { network } = await renderApp({ account: admin, path: `vehicles/${vehicle.id}` });
  await pressButton('Add own log entry');
  network.setOnline(false);
  await fillFields({ 'What was done': 'Wiper blades', Cost: '38' });

  await pressButton('Save entry');

  await waitUntilVisible('Pending sync');
});

it('says who moved the job when a queued move conflicts', async () => {
  const network = await openJobOffline();
  await pressButton('Move to inspection');
  await advanceJob(admin, job, 'ready');

  network.setOnline(true);

  await waitUntilVisible(/Amira Malik moved this job to Ready/);
});

it('says that sending an estimate needs a connection', async () => {
  await addLineItem(admin, job);
  await openJobOffline();

  await pressButton(/Send estimate/);

  await waitFor(() => expect(screen.queryByText(/needs a connection/)).toBeOnTheScreen());
});

it('lets the user discard a move that the server keeps failing on', async () => {
  const { network } = await renderApp({ account: admin, path: `jobs/${job.id}` });
  network.injectServerError('/stage');
  await pressButton('Move to inspection');

  await pressButton('Stop trying');
  await pressButton('Discard change');

  await waitUntilVisible(`${job.number}: change not saved`);
});

describe('signing out', () => {
  it('warns about pending changes', async () => {
    await openJobOffline();
    await pressButton('Move to inspection');
    await pressButton('Back');
    await openAccountMenuItem('Profile');

    await pressButton('Sign out');

    await waitUntilVisible('1 change not synced yet');
  });

  it('deletes the cached photos', async () => {
    await renderApp({ account: admin, path: 'profile' });
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

    await pressButton('Sign out');

    await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
  });

  it('clears the cache', async () => {
    await renderApp({ account: admin, path: 'profile' });
    await waitUntilStored(job.id);

    await pressButton('Sign out');

    await waitFor(async () => expect(await readStoredText()).not.toContain(job.id));
  });
});
