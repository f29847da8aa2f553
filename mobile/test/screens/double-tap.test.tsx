import { fireEvent, screen } from '@testing-library/react-native';
import { createBookingRequest, getSlotStart } from '../../../server/test/factories/bookings';
import { approveLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { signUpUser } from '../../../server/test/factories/users';
import { fillFields, pressButton, waitUntilAbsent } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

// Keeps the second tap within the interval, whatever the server's response time.
jest.mock('@/constants/gestures', () => ({
  ...jest.requireActual('@/constants/gestures'),
  DOUBLE_TAP_INTERVAL_MS: 120_000,
}));

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

/** Presses the button at a constant position, and returns it. It is busy if its action started. */
async function tapButton(name) {
  await screen.findByRole('button', { name, busy: false });
  const button = screen.getByRole('button', { name, busy: false });
  fireEvent.press(button, { nativeEvent: { pageX: 200, pageY: 780 } });
  return button;
}

it('does not create an invoice with the second tap on Cancel job', async () => {
  const job = await createJob(admin);
  await approveLines(admin, job);
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await pressButton('More actions');
  await pressButton('Cancel this job');
  await fillFields({ Reason: 'Sold the car' });
  await tapButton('Cancel job');

  const button = await tapButton('Create invoice');

  expect(button).not.toBeBusy();
});

it("does not confirm the next customer's request with the second tap on Accept", async () => {
  await createBookingRequest(await signUpUser(server), admin);
  await createBookingRequest(await signUpUser(server, { name: 'Priya Nair' }), admin, {
    start: getSlotStart(admin, '13:00'),
  });
  await renderApp({ account: admin, path: 'appointments/requests' });
  await tapButton('Accept Alex Morgan');
  await waitUntilAbsent('Alex Morgan');

  const button = await tapButton('Accept Priya Nair');

  expect(button).not.toBeBusy();
});

it('does not move a job by a second stage', async () => {
  const job = await createJob(admin);
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await tapButton('Move to inspection');

  const button = await tapButton('Move to in progress');

  expect(button).not.toBeBusy();
});
