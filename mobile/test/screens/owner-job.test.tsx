import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createOwnerJob, getTrackingToken } from '../../../server/test/factories/jobs';
import { createShareToken } from '../../../server/test/factories/share-links';
import { createOwner } from '../../../server/test/factories/users';
import { FakePushGateway } from '../../dev/fake-push-gateway';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
});

it.each([
  ["the owner's Job detail", () => ({ account: owner, path: `repairs/${job.id}` })],
  ['the tracking link', () => ({ path: `t/${getTrackingToken(job)}` })],
])('updates %s live', async (_screenName, getOptions) => {
  await renderApp(getOptions());
  await screen.findByText('Live');

  await advanceJob(admin, job, 'ready');

  await waitUntilVisible('Your Civic is ready');
});

it('passes the read-only link to the share sheet', async () => {
  const openShareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const shareToken = await createShareToken(server, job);
  await renderApp({ account: owner, path: `repairs/${job.id}` });

  await pressButton('Share');

  await waitFor(() =>
    expect(openShareSheet).toHaveBeenCalledWith({
      message: expect.stringContaining(`/s/${shareToken}`),
    }),
  );
});

it('updates the read-only link live', async () => {
  await renderApp({ path: `s/${await createShareToken(server, job)}` });
  await screen.findByText('Live');

  await advanceJob(admin, job, 'ready');

  await waitFor(() => expect(screen.queryByLabelText('Step 6 of 7')).toBeVisible());
});

it('opens the job from its notification', async () => {
  await renderApp({ account: owner });
  await pressButton('Notifications, 1 unread');

  await pressButton(/has been received/);

  await waitUntilVisible('JC-000001 · Northside Auto');
});

it('marks the notifications of a job read while it is on screen', async () => {
  await renderApp({ account: owner, path: `repairs/${job.id}` });

  await waitFor(async () =>
    expect((await owner.get('/me/notifications')).body.items).toMatchObject([{ read: true }]),
  );
});

it('leads from the tracking link to Sign up', async () => {
  await renderApp({ path: `t/${getTrackingToken(job)}` });
  await screen.findByText('This visit');

  await pressButton('Create an account');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Sign up' })).toBeVisible());
});

it('opens the job from a tapped push', async () => {
  const { services } = await renderApp({ account: owner });

  act(() => services.pushGateway.simulateTap(job.id));

  await waitUntilVisible('JC-000001 · Northside Auto');
});

it('sets the icon badge to the unread count', async () => {
  const { body } = await owner.get('/me/notifications/unread-count').expect(200);

  const { services } = await renderApp({ account: owner });

  await waitFor(() => expect(services.pushGateway.badgeCount).toBeGreaterThan(0));
  expect(services.pushGateway.badgeCount).toBe(body.unreadCount);
});

it('suggests SMS when push permission is denied', async () => {
  await renderApp({ account: owner, pushGateway: new FakePushGateway(null) });

  await pressButton('Turn on notifications');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Get updates by SMS' })).toBeVisible(),
  );
});
