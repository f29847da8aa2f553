import { screen, waitFor } from '@testing-library/react-native';
import { approveLines, LABOUR_LINE } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import {
  createReminder,
  deliverJob,
  getFirstOwnVehicle,
} from '../../../server/test/factories/history';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import { createService } from '../../../server/test/factories/services';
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

it("names a service's own reminder on Home", async () => {
  const [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  const { id: serviceId } = await createService(admin, { name: 'MOT', intervalMonths: 12 });
  const job = await createOwnerJob(admin, owner);
  await approveLines(admin, job, [{ ...LABOUR_LINE, serviceId }]);
  await deliverJob(admin, job);

  await renderApp({ account: owner });

  await waitFor(() => expect(screen.queryByText(/^MOT.*Due /)).toBeVisible());
});
