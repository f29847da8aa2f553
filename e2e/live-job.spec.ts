import { expect, test } from '@playwright/test';
import { createGarage } from '../server/test/factories/garages';
import { advanceJob, createJob } from '../server/test/factories/jobs';
import { buildSignUpInput, captureCode } from '../server/test/factories/users';
import { server } from './environment';
import {
  fillFields,
  listSeriousViolations,
  pressButton,
  signIn,
  STAGE_MOVES,
} from './interactions';

async function signUp(page, roleName) {
  const { name, phone, email, password } = buildSignUpInput();
  await page.goto('/');
  await page.getByRole('button', { name: roleName }).click();
  await fillFields(page, {
    'Your name': name,
    'Mobile phone': phone,
    Email: email,
    Password: password,
  });
  await pressButton(page, 'Sign up');
  return phone;
}

test("the owner's screen follows a new garage's job through every stage", async ({
  page: garagePage,
  browser,
}) => {
  const ownerPage = await browser.newPage();
  const ownerPhone = await signUp(ownerPage, 'I own a vehicle');
  const code = await captureCode(server, ownerPhone, /^\d{6}/, () =>
    pressButton(ownerPage, 'Text me a code'),
  );
  await fillFields(ownerPage, { Code: code });

  await signUp(garagePage, 'I run or work at a garage');
  await fillFields(garagePage, {
    'Business name': 'Northside Auto',
    'Street address': '214 Dupont St',
    Town: 'Toronto',
  });
  for (const expectedStep of ['Step 2 of 3', 'Step 3 of 3']) {
    // A second click at the same position would count as a double tap.
    await garagePage.getByRole('button', { name: 'Continue' }).press('Enter');
    await expect(garagePage.getByText(expectedStep)).toBeVisible();
  }
  await fillFields(garagePage, { 'Tax rate': '13' });
  await pressButton(garagePage, 'Open my garage');
  await pressButton(garagePage, 'New job');
  await fillFields(garagePage, {
    Name: 'Alex Morgan',
    'Mobile phone': ownerPhone,
    Plate: 'cktr 482',
    Year: '2019',
    Make: 'Honda',
    Model: 'Civic',
    Odometer: '82140',
    'What the customer reported': 'Grinding noise when braking',
  });
  await pressButton(garagePage, 'Open job card');
  await pressButton(ownerPage, /CKTR482/);

  for (const { buttonName, expectedHeadline } of STAGE_MOVES) {
    await pressButton(garagePage, buttonName);
    await expect(ownerPage.getByText(expectedHeadline, { exact: true })).toBeVisible();
  }
});

test('the tracking link follows the job without a sign-in', async ({ page }) => {
  const admin = await createGarage(server);
  const job = await createJob(admin);
  await page.goto(job.trackingUrl);
  await page.getByText('Live', { exact: true }).waitFor();

  await advanceJob(admin, job, 'ready');

  await expect(page.getByText('Your Civic is ready')).toBeVisible();
});

test('the job card has no serious accessibility violation', async ({ page }) => {
  const admin = await createGarage(server);
  const job = await createJob(admin);
  await signIn(page, admin);

  await page.goto(`/jobs/${job.id}`);
  await page.getByText('No work added yet').waitFor();

  expect(await listSeriousViolations(page)).toEqual([]);
});
