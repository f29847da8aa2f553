import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;

beforeAll(async () => {
  admin = await createGarage(server);
});

function waitForAnnouncement(pattern) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      expect.stringMatching(pattern),
      { queue: true },
    ),
  );
}

it('moves the focus into an opened sheet', async () => {
  await renderApp({ account: admin, path: 'settings/services' });
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await pressButton('Add service');

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall?.[1]).toBe('focus'),
  );
});

it('announces a field error with its label', async () => {
  await renderApp({ account: admin, path: 'settings/services' });
  await pressButton('Add service');

  await pressButton('Save service');

  await waitForAnnouncement(/^Name: /);
});

it('announces a stage change from another device', async () => {
  const job = await createJob(admin);
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await waitUntilVisible('Move to inspection');

  await advanceJob(admin, job, 'inspection');

  await waitForAnnouncement(/^Stage: Inspection/);
});
