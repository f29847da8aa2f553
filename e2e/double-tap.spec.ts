import { expect, test } from '@playwright/test';
import { createBookingRequest, getSlotStart } from '../server/test/factories/bookings';
import { approveLines } from '../server/test/factories/estimates';
import { createGarage } from '../server/test/factories/garages';
import { createInvoice } from '../server/test/factories/invoices';
import { createJob } from '../server/test/factories/jobs';
import { signUpUser } from '../server/test/factories/users';
import { server } from './environment';
import { fillFields, pressButton, signIn } from './interactions';

// With reduced motion, a sheet is at its final position while the page's clock is paused.
test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

let admin;

test.beforeEach(async ({ page }) => {
  admin = await createGarage(server);
  await page.clock.install();
  await signIn(page, admin);
});

/**
 * Taps one point twice: on the button `firstName`, and after `secondName` has replaced it. The
 * page's clock advances 200-400 ms between the taps, whatever the server's response time.
 * Returns the path of each POST request that the taps caused.
 */
async function doubleTapButton(page, firstName, secondName) {
  const firstButton = page.getByRole('button', { name: firstName, exact: true });
  const secondButton = page.getByRole('button', { name: secondName, exact: true }).last();
  await firstButton.click({ trial: true });
  const box = await firstButton.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const postedPaths = [];
  page.on('request', (request) => {
    if (request.method() === 'POST') {
      postedPaths.push(new URL(request.url()).pathname);
    }
  });

  await page.clock.pauseAt(Date.now() + 5_000);
  await page.touchscreen.tap(x, y);
  await expect(async () => {
    await page.clock.runFor(10);
    const secondBox = await secondButton.boundingBox({ timeout: 500 });
    expect(Math.abs(secondBox.y + secondBox.height / 2 - y)).toBeLessThan(secondBox.height / 2);
  }).toPass({ timeout: 15_000 });
  await page.clock.runFor(200);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();

  await secondButton.click({ trial: true, timeout: 15_000 });
  return postedPaths;
}

test('a double tap on Record payment does not confirm the prefilled amount', async ({ page }) => {
  const invoice = await createInvoice(admin);
  await page.goto(`/invoices/${invoice.id}`);

  const postedPaths = await doubleTapButton(page, 'Record payment', 'Confirm payment');

  expect(postedPaths).toEqual([]);
});

test('a double tap on Cancel job does not create an invoice', async ({ page }) => {
  const job = await createJob(admin);
  await approveLines(admin, job);
  await page.goto(`/jobs/${job.id}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Cancel this job');
  await fillFields(page, { Reason: 'Sold the car' });

  const postedPaths = await doubleTapButton(page, 'Cancel job', 'Create invoice');

  expect(postedPaths).toEqual([`/jobs/${job.id}/stage`]);
});

test("a double tap on Accept does not confirm the next customer's request", async ({ page }) => {
  const booking = await createBookingRequest(await signUpUser(server), admin);
  await createBookingRequest(await signUpUser(server, { name: 'Priya Nair' }), admin, {
    start: getSlotStart(admin, '13:00'),
  });
  await page.goto('/appointments/requests');

  const postedPaths = await doubleTapButton(page, 'Accept Alex Morgan', 'Accept Priya Nair');

  expect(postedPaths).toEqual([`/bookings/${booking.id}/status`]);
});
