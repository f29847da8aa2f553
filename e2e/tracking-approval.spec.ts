import { expect, test } from '@playwright/test';
import { sendLines } from '../server/test/factories/estimates';
import { createGarage } from '../server/test/factories/garages';
import { createJob } from '../server/test/factories/jobs';
import { server } from './environment';
import { listSeriousViolations, pressButton } from './interactions';

test.beforeEach(async ({ page }) => {
  const admin = await createGarage(server);
  const job = await createJob(admin);
  await sendLines(admin, job);
  // Chromium has a share sheet on some operating systems only.
  await page.addInitScript(() => delete Navigator.prototype.share);
  await page.goto(job.trackingUrl);
  await page.getByText('Estimate sent').waitFor();
});

test('a customer without an account approves the estimate', async ({ page }) => {
  await pressButton(page, 'Approve $144.00');

  await expect(page.getByText('Your Civic is being repaired')).toBeVisible();
});

test('Share copies a link to a page without prices', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(page, 'Share');
  await page.getByText('Link copied').waitFor();

  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await page.getByText('Shared with you by the owner').waitFor();

  await expect(page.getByText('$')).toHaveCount(0);
});

test('the estimate has no serious accessibility violation', async ({ page }) => {
  expect(await listSeriousViolations(page)).toEqual([]);
});
