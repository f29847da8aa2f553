import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { signCheckIn } from '../../../server/test/factories/check-ins';
import { createGarage } from '../../../server/test/factories/garages';
import { createRepeatJob } from '../../../server/test/factories/history';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import { addJobPhoto } from '../../../server/test/factories/media';
import {
  fillFields,
  pressButton,
  selectChip,
  selectSegment,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

const STROKE = [20, 60, 100, 140].map((x) => ({ x, y: x / 2 }));

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

const openCheckIn = () => renderApp({ account: admin, path: `jobs/${job.id}/check-in` });

it('saves the fuel level with one tap', async () => {
  await openCheckIn();

  await selectChip('½ tank');

  await waitFor(() =>
    expect(screen.queryByRole('radio', { name: '½ tank', checked: true })).toBeVisible(),
  );
});

it('saves a drawn signature', async () => {
  await openCheckIn();
  await pressButton('Get signature');
  await screen.findByLabelText('Signature pad');

  act(() => fireGestureHandler(getByGestureTestId('signature'), STROKE));
  await pressButton('Save signature');

  await waitUntilVisible(/^Signed by/);
});

it('keeps the back gesture disabled on the signature screen after a photo was viewed', async () => {
  await addJobPhoto(admin, job, { isExistingDamage: true });
  await renderApp({ account: admin, path: `jobs/${job.id}/check-in/signature` });
  await pressButton('Photo 1 of existing damage');

  await pressButton('Close photo');

  const nativeScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  expect(nativeScreen.props.gestureEnabled).toBe(false);
});

it('warns that the signature does not cover later damage', async () => {
  await signCheckIn(admin, job);
  await openCheckIn();

  await pressButton(/^Damage note/);
  await fillFields({ 'What and where': 'Cracked mirror' });
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText(/^Changed after signing/)).toBeOnTheScreen());
});

it('marks a job as a comeback', async () => {
  await advanceJob(admin, job, 'delivered');
  const comeback = await createRepeatJob(admin, job);
  await renderApp({ account: admin, path: `jobs/${comeback.id}` });
  await selectSegment('Details');

  await pressButton(/^Comeback/);
  await pressButton(new RegExp(job.number));

  await waitFor(() =>
    expect(screen.queryByText(`Came back after ${job.number}`)).toBeOnTheScreen(),
  );
});
