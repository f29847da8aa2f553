import { screen } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import { createOwner } from '../../../server/test/factories/users';
import { pressButton, waitUntilAbsent, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

describe('a stage move on an offline device', () => {
  let owner;
  let network;

  beforeEach(async () => {
    const admin = await createGarage(server);
    owner = await createOwner(server);
    const job = await createOwnerJob(admin, owner);
    ({ network } = await renderApp({ account: admin, path: `jobs/${job.id}` }));
    await screen.findByLabelText('Stage: Received');
    network.setOnline(false);
    await pressButton('Move to inspection');
  });

  it('shows "Pending sync"', async () => {
    await waitUntilVisible('Pending sync');
  });

  it('is saved and notifies the owner once back online', async () => {
    await screen.findByText('Pending sync');

    network.setOnline(true);

    await waitUntilAbsent('Pending sync');
    const { items } = (await owner.get('/me/notifications')).body;
    expect(items[0].text).toBe('Job JC-000001 is in inspection.');
  });
});
