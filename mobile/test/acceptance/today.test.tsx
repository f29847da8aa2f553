import { screen } from '@testing-library/react-native';
import {
  createBooking,
  createBookingRequest,
  requestBookingStatus,
} from '../../../server/test/factories/bookings';
import { addLineItem, PART_LINE } from '../../../server/test/factories/estimates';
import { createJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { signUpUser } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, waitUntilVisible } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp, server } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createMorningGarage();
});

it('confirms an accepted request and notifies the owner', async () => {
  const owner = await signUpUser(server);
  const { id } = await createBookingRequest(owner, admin, { start: admin.getTodayStart('10:00') });
  await renderApp({ account: admin });

  await pressButton('Accept Alex Morgan');

  await screen.findByRole('button', { name: 'Check in Alex Morgan', busy: false });
  expect(await readBody(owner.get(`/me/bookings/${id}`))).toMatchObject({ status: 'confirmed' });
  const { items } = await readBody(owner.get('/me/notifications'));
  expect(items[0]).toMatchObject({ refId: id, text: expect.stringContaining('confirmed') });
});

it('opens a job card for a booking that already has the status checked_in', async () => {
  const booking = await createBooking(admin, {
    start: admin.getTodayStart('10:00'),
    note: 'Squealing brakes',
  });
  await readBody(requestBookingStatus(admin, booking, 'checked_in'));
  await renderApp({ account: admin });
  await pressButton(`Start job ${booking.customerName}`);
  await fillFields({ Odometer: '91000' });

  await pressButton('Open job card');

  await waitUntilVisible(/^JC-000001 · /);
});

it('opens the next job card, at stage received, for a checked-in booking', async () => {
  await createJob(admin);
  const booking = await createBooking(admin, {
    start: admin.getTodayStart('10:00'),
    note: 'Squealing brakes',
  });
  await renderApp({ account: admin });
  await pressButton(`Check in ${booking.customerName}`);
  await fillFields({ Odometer: '91000' });

  await pressButton('Open job card');

  await waitUntilVisible(/^JC-000002 · /);
  const { jobId } = await readBody(admin.get(`/bookings/${booking.id}`));
  expect(await readBody(admin.get(`/jobs/${jobId}`))).toMatchObject({
    stage: 'received',
    complaint: 'Squealing brakes',
    vehicle: { plate: booking.vehicle.plate },
  });
});

it('raises an alert on Today when 1 of 3 parts with a minimum of 2 is used', async () => {
  const job = await createJob(admin);
  const part = await createPart(admin, { name: 'Brake pad set', qty: 3, minQty: 2 });
  await addLineItem(admin, job, { ...PART_LINE, partId: part.id });
  await renderApp({ account: admin, path: `jobs/${job.id}` });

  await pressButton('Use Brake pad set');
  await screen.findByText(/· used$/);
  await pressButton('Back');

  await waitUntilVisible('2 left · minimum 2');
  expect(screen.getByRole('button', { name: 'Restock Brake pad set' })).toBeVisible();
});
