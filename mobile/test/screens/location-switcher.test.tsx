import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { createLocation } from '../../../server/test/factories/staff';
import { openTab, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server, terminateApp } from '../support/render-app';

let admin;
let secondLocation;

beforeEach(async () => {
  admin = await createGarage(server);
  secondLocation = await createLocation(admin);
  await renderApp({ account: admin });
});

async function selectLocation(name) {
  await pressButton(/^Location:/);
  await pressButton(new RegExp(name));
  await screen.findByRole('button', { name: `Location: ${name}` });
}

async function restartApp(account) {
  await terminateApp();
  await renderApp({ account });
}

it('remembers the selection per user', async () => {
  await selectLocation('Queen East');
  await restartApp(await createGarage(server));
  await selectLocation('Dupont Street');

  await restartApp(admin);

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Location: Queen East' })).toBeVisible(),
  );
});

it('names the location of each job under All locations', async () => {
  await createJob(admin);
  await createJob(admin, { locationId: secondLocation.id });

  await selectLocation('All locations');
  await openTab('Jobs');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /JC-000001/ })).toHaveTextContent(/Dupont Street/),
  );
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /JC-000002/ })).toHaveTextContent(/Queen East/),
  );
});

it('asks for the location of a new part under All locations', async () => {
  await selectLocation('All locations');
  await openTab('Inventory');
  await pressButton('Add part');

  await pressButton('Save part');

  await waitUntilVisible('Choose a location');
});

it('links an admin to the location settings', async () => {
  await pressButton(/^Location:/);

  await pressButton(/Manage locations/);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Add location' })).toBeVisible());
});
