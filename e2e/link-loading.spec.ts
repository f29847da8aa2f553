import { expect, test } from '@playwright/test';
import { createGarage } from '../server/test/factories/garages';
import { createJob } from '../server/test/factories/jobs';
import { server } from './environment';
import { pressButton } from './interactions';

const APP_CHUNK_PATTERN = '**/root-navigator-*.js';

let admin;
let job;

test.beforeAll(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function blockRequests(page, urlPattern) {
  return page.route(urlPattern, (route) => route.abort());
}

test('a link shows a placeholder before its script arrives', async ({ page }) => {
  await blockRequests(page, '**/*.js');

  await page.goto(job.trackingUrl);

  await expect(page.getByRole('progressbar', { name: 'Loading Baylight' })).toBeVisible();
});

test('a tracking link shows its text while the fonts download', async ({ page }) => {
  await page.route('**/*.ttf', () => {});

  await page.goto(job.trackingUrl, { waitUntil: 'commit' });

  await expect(page.getByText('Northside Auto').first()).toHaveCSS('font-family', /sans-serif/);
});

test('the booking page opens without the app chunk', async ({ page }) => {
  await blockRequests(page, APP_CHUNK_PATTERN);

  await page.goto(`/book/${admin.locationId}`);

  await expect(page.getByText('No account needed')).toBeVisible();
});

test("a link's first request has no header that needs a CORS preflight", async ({ page }) => {
  const pendingRequest = page.waitForRequest(`${server.url}/tracking/*`);

  await page.goto(job.trackingUrl);

  expect((await pendingRequest).headers()).not.toHaveProperty('app-version');
});

test('Back returns from sign-up to the tracking link', async ({ page }) => {
  await page.goto(job.trackingUrl);
  await pressButton(page, 'Create an account');
  await page.waitForURL('/sign-up');

  await pressButton(page, 'Back');

  await expect(page).toHaveURL(job.trackingUrl);
});

test('Retry loads the app after its chunk failed to download', async ({ page }) => {
  await blockRequests(page, APP_CHUNK_PATTERN);
  await page.goto('/sign-in');
  await page.getByText('Baylight didn’t load').waitFor();
  await page.unroute(APP_CHUNK_PATTERN);

  await pressButton(page, 'Retry');

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});
