import { expect, test as baseTest } from '@playwright/test';
import {
  clearLists,
  enlargeValues,
  failAllRequests,
  failSendStatuses,
  suspendRequests,
} from './api-overrides';
import { AppDriver } from './app-driver';
import { SCREENS } from './screens';

const NEW_ACCOUNTS = { owner: 'newOwner', admin: 'newAdmin' };

const test = baseTest.extend({
  driver: [
    async ({ browser }, runTests) => {
      const driver = new AppDriver(browser);
      await runTests(driver);
      await driver.closePage();
    },
    { scope: 'worker' },
  ],
});

// The tests are ordered by state, so that consecutive ones share a page.

for (const screen of SCREENS) {
  test(`${screen.name}.default`, async ({ driver }) => {
    await driver.openScreen(screen, screen.overrideApi);
    await driver.captureState('default');
    for (const viewportName of ['narrow', ...(screen.viewports ?? [])]) {
      await driver.captureViewport(viewportName);
    }
  });
}

const dataScreens = SCREENS.filter((screen) => screen.hasQuery);

for (const screen of dataScreens) {
  test(`${screen.name}.long`, async ({ driver }) => {
    await driver.openScreen(screen, enlargeValues);
    await driver.saveScreenshot('long');
  });
}

for (const screen of SCREENS.filter(({ hasSendStatus }) => hasSendStatus)) {
  test(`${screen.name}.not-sent`, async ({ driver }) => {
    await driver.openScreen(screen, failSendStatuses);
    await driver.saveScreenshot('not-sent');
  });
}

// A new account has no access to the demo record that a path parameter identifies.
const emptyScreens = SCREENS.filter((screen) => screen.hasEmptyState)
  .map((screen) =>
    screen.path.includes(':') ? screen : { ...screen, account: NEW_ACCOUNTS[screen.account] },
  )
  .sort((first, second) => String(first.account).localeCompare(String(second.account)));

for (const screen of emptyScreens) {
  test(`${screen.name}.empty`, async ({ driver }) => {
    await driver.openScreen(screen, clearLists);
    await driver.captureState('empty');
  });
}

for (const screen of dataScreens) {
  test(`${screen.name}.loading and error`, async ({ driver }) => {
    await driver.preparePage(screen, failAllRequests);
    const failRequests = await suspendRequests(driver.page);
    await driver.navigateToScreen();
    await driver.page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    await driver.captureState('loading');
    failRequests();
    await driver.waitUntilIdle();
    await driver.captureState('error');
  });
}

for (const screen of dataScreens) {
  test(`${screen.name}.offline`, async ({ driver }) => {
    await driver.openScreen(screen);
    await expect(driver.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await driver.waitUntilIdle();
    await driver.page.context().setOffline(true);
    await driver.page.getByRole('alert').filter({ hasText: 'offline' }).first().waitFor();
    await driver.captureState('offline');
    await driver.page.context().setOffline(false);
  });
}
