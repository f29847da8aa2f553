import {
  BOOKING_DATE,
  buildBookingInput,
  buildOwnBookingInput,
  createBookingRequest,
  getSlotStart,
} from '../factories/bookings.js';
import { readBody } from '../support/api-client.js';

const STAFF_ACCESS = { audience: 'staff', scope: 'location' };
const OWNER_ACCESS = { audience: 'user', scope: 'owner' };

async function arrangeList({ admin, owner }) {
  return { protectedText: (await createBookingRequest(owner, admin)).id };
}

async function arrangeBooking({ admin, owner }, body?) {
  return { params: { id: (await createBookingRequest(owner, admin)).id }, body };
}

function arrangeReschedule(fixture) {
  return arrangeBooking(fixture, { start: getSlotStart(fixture.admin, '11:00') });
}

export const cases = {
  listOpenSlots: {
    audience: 'public',
    scope: 'none',
    arrange: ({ admin }) => ({ params: { id: admin.locationId }, query: { date: BOOKING_DATE } }),
  },
  listBookings: { ...STAFF_ACCESS, arrange: arrangeList },
  listDayLoads: {
    ...STAFF_ACCESS,
    arrange: ({ admin }) => ({ query: { locationId: admin.locationId, from: BOOKING_DATE } }),
  },
  createBooking: { ...STAFF_ACCESS, arrange: ({ admin }) => ({ body: buildBookingInput(admin) }) },
  getBooking: { ...STAFF_ACCESS, arrange: arrangeBooking },
  rescheduleBooking: { ...STAFF_ACCESS, arrange: arrangeReschedule },
  changeBookingStatus: {
    ...STAFF_ACCESS,
    arrange: (fixture) => arrangeBooking(fixture, { status: 'confirmed' }),
  },
  listOwnBookings: { ...OWNER_ACCESS, arrange: arrangeList },
  requestBooking: {
    ...OWNER_ACCESS,
    arrange: async ({ admin, owner }) => ({
      body: await buildOwnBookingInput(owner, admin, { note: 'Squeaks' }),
    }),
  },
  getOwnBooking: { ...OWNER_ACCESS, arrange: arrangeBooking },
  getBookingCalendarLink: { ...OWNER_ACCESS, arrange: arrangeBooking },
  getBookingCalendarFile: {
    audience: 'public',
    scope: 'none',
    async arrange({ admin, owner }) {
      const { id } = await createBookingRequest(owner, admin);
      const { url } = await readBody(owner.get(`/me/bookings/${id}/calendar-link`));
      const query = Object.fromEntries(new URLSearchParams(url.split('?')[1]));
      return { params: { userId: owner.user.id, id }, query };
    },
  },
  rescheduleOwnBooking: { ...OWNER_ACCESS, arrange: arrangeReschedule },
  changeOwnBookingStatus: {
    ...OWNER_ACCESS,
    arrange: (fixture) => arrangeBooking(fixture, { status: 'cancelled' }),
  },
};
