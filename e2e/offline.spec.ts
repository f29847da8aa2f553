import { expect, test } from '@playwright/test';
import { createGarage } from '../server/test/factories/garages';
import { createOwnerJob } from '../server/test/factories/jobs';
import { createOwner } from '../server/test/factories/users';
import { server } from './environment';
import { pressButton, signIn } from './interactions';

test('a move made with the network cut reaches the owner when it returns', async ({
  page,
  context,
}) => {
  const [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  const job = await createOwnerJob(admin, owner);
  await signIn(page, admin);
  await page.goto(`/jobs/${job.id}`);
  await page.getByLabel('Stage: Received').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Move to inspection');
  await page.getByText('Pending sync').filter({ visible: true }).waitFor();

  await context.setOffline(false);

  await expect
    .poll(async () => (await owner.get('/me/notifications')).text)
    .toContain('is in inspection');
});
