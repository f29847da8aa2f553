import { buildGuestBookingInput, createGuestRequest } from '../factories/guest-bookings.js';
import { generatePhone } from '../factories/users.js';

const PUBLIC_ACCESS = { audience: 'public', scope: 'none' };

const linkCase = {
  ...PUBLIC_ACCESS,
  arrange: async ({ admin }) => ({ params: { token: (await createGuestRequest(admin)).token } }),
};

const pageCase = {
  audience: 'staff',
  scope: 'location',
  arrange: ({ admin }) => ({ params: { id: admin.locationId } }),
};

export const cases = {
  requestBookingCode: {
    ...PUBLIC_ACCESS,
    arrange: ({ admin }) => ({ body: { locationId: admin.locationId, phone: generatePhone() } }),
  },
  requestGuestBooking: {
    ...PUBLIC_ACCESS,
    arrange: async ({ admin }) => ({ body: await buildGuestBookingInput(admin) }),
  },
  getGuestBooking: linkCase,
  getGuestCalendarFile: linkCase,
  cancelGuestBooking: linkCase,
  getBookingPage: pageCase,
  getBookingPosterPdf: pageCase,
};
