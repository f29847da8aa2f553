import { getTrackingToken } from '../factories/jobs.js';
import {
  buildQuoteBookingInput,
  buildQuoteInput,
  createAcceptedQuote,
  createQuote,
} from '../factories/quotes.js';

function createOwnerQuote({ admin, job }) {
  return createAcceptedQuote(admin, { customerId: job.customerId });
}

function createQuoteCase(body?) {
  return {
    audience: 'staff',
    scope: 'location',
    arrange: async ({ admin }) => ({ params: { id: (await createQuote(admin)).id }, body }),
  };
}

async function arrangeList(context) {
  return { protectedText: (await createOwnerQuote(context)).id };
}

async function arrangeBooking(context, createParams = ({ id }) => ({ id })) {
  const quote = await createOwnerQuote(context);
  return {
    params: createParams(quote),
    body: buildQuoteBookingInput(context.admin),
  };
}

export const cases = {
  listQuotes: { audience: 'staff', scope: 'location', arrange: arrangeList },
  listOwnQuotes: { audience: 'user', scope: 'owner', arrange: arrangeList },
  createQuote: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ admin }) => ({ body: buildQuoteInput(admin) }),
  },
  updateQuote: createQuoteCase({ complaint: 'Price for rear brakes' }),
  markQuoteLost: createQuoteCase({ reason: 'Sold the car' }),
  reopenQuote: createQuoteCase(),
  bookQuote: { audience: 'staff', scope: 'location', arrange: arrangeBooking },
  bookOwnQuote: { audience: 'user', scope: 'owner', arrange: arrangeBooking },
  bookTrackedQuote: {
    audience: 'public',
    scope: 'none',
    arrange: (context) => arrangeBooking(context, (quote) => ({ token: getTrackingToken(quote) })),
  },
  cancelTrackedQuoteBooking: {
    audience: 'public',
    scope: 'none',
    arrange: async ({ admin }) => ({
      params: { token: getTrackingToken(await createQuote(admin)) },
    }),
  },
};
