import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton, selectChip, toggleSwitch } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

it('saves a preset with one more stage', async () => {
  const admin = await createGarage(server);
  await renderApp({ account: admin, path: 'settings/updates' });

  await selectChip(/Key updates/);
  await toggleSwitch('In progress');
  await pressButton('Save settings');

  await waitFor(async () => {
    const { smsStages } = await readBody(admin.get(`/garages/${admin.garage.id}`));
    expect(smsStages).toEqual(['received', 'in_progress', 'ready', 'cancelled']);
  });
});

it('shows a concurrent change, so that a save does not revert it', async () => {
  const admin = await createGarage(server);
  await renderApp({ account: admin, path: 'settings/updates' });
  await screen.findByRole('switch', { name: 'In progress', checked: true });

  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ smsStages: ['ready'] }));

  await waitFor(() =>
    expect(screen.queryByRole('switch', { name: 'In progress', checked: false })).toBeVisible(),
  );
});
