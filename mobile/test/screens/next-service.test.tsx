import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import {
  createReminder,
  deliverJob,
  getFirstOwnVehicle,
} from '../../../server/test/factories/history';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import { createOwner } from '../../../server/test/factories/users';
import { renderApp, server } from '../support/render-app';

it("shows the service interval while one of the owner's reminders is due earlier", async () => {
  const [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  await deliverJob(admin, await createOwnerJob(admin, owner));
  const vehicle = await getFirstOwnVehicle(owner);
  await createReminder(owner, vehicle, { dueDate: '2026-03-01' });

  await renderApp({ account: owner, path: `vehicles/${vehicle.id}` });

  await waitFor(() =>
    expect(screen.queryByRole('progressbar', { name: 'Service interval used' })).toBeVisible(),
  );
});
