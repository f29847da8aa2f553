import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import { createOwner } from '../../../server/test/factories/users';
import { FakePushGateway } from '../../dev/fake-push-gateway';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let pushGateway;

beforeEach(async () => {
  admin = await createGarage(server);
  pushGateway = new FakePushGateway('test-device');
});

it('reports a failed registration on Today', async () => {
  jest.spyOn(pushGateway, 'register').mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  await renderApp({ account: admin, pushGateway });

  await pressButton('Turn on notifications');

  await waitUntilVisible('Notifications aren’t on yet');
});

it('ends a pull to refresh while the registration is pending', async () => {
  jest.spyOn(pushGateway, 'register').mockReturnValue(new Promise(() => undefined));
  await renderApp({ account: admin, pushGateway });
  await pressButton('Turn on notifications');
  await waitFor(() => expect(pushGateway.register).toHaveBeenCalled());
  const [refreshControl] = screen.UNSAFE_getAllByType(RefreshControl);

  fireEvent(refreshControl, 'refresh');

  expect(refreshControl.props.refreshing).toBe(true);
  await waitFor(() => expect(refreshControl.props.refreshing).toBe(false));
});

it('dismisses the push of a notification that is marked read', async () => {
  const owner = await createOwner(server);
  await createOwnerJob(admin, owner);
  const { body } = await owner.get('/me/notifications').expect(200);
  pushGateway.presentedPushes = [{ id: 'push', refId: null, body: body.items[0].text }];
  await renderApp({ account: owner, path: 'notifications', pushGateway });

  await pressButton('Mark all read');

  await waitFor(() => expect(pushGateway.presentedPushes).toEqual([]));
});
