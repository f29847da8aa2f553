import { screen } from '@testing-library/react-native';
import { approveLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { createStaffMember, restrictMechanicBilling } from '../../../server/test/factories/staff';
import { toggleSwitch, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

it('lets an admin restrict mechanics', async () => {
  await renderApp({ account: await createGarage(server), path: 'staff' });

  await toggleSwitch('Mechanics handle money');

  await waitUntilVisible(/^They add work at list prices/);
});

it('hides invoicing from a restricted mechanic', async () => {
  const admin = await createGarage(server);
  const job = await createJob(admin);
  await approveLines(admin, job);
  await restrictMechanicBilling(admin);

  await renderApp({ account: await createStaffMember(admin), path: `jobs/${job.id}` });

  await screen.findByRole('button', { name: 'Add work' });
  expect(screen.queryByText('Create invoice')).toBeNull();
});
