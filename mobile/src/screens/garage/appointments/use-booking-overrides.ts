import { hasErrorCode } from '@/api/api-error';
import type { BookingOverrides } from '@/api/bookings';
import { useConfirmDialog } from '@/components/ui/overlay-host';

const OVERRIDE_PROMPTS = [
  {
    code: 'SLOT_FULL',
    overrideName: 'shouldOverbook',
    dialog: {
      title: 'No bay is free',
      message:
        'Every bay is taken for some or all of this time. You would have more vehicles than bays.',
      confirmLabel: 'Book anyway',
    },
  },
  {
    code: 'BOOKING_OUTSIDE_HOURS',
    overrideName: 'shouldIgnoreHours',
    dialog: {
      title: 'You’re closed at this time',
      message:
        'If you accept, the customer is told to come. You can reschedule the request instead.',
      confirmLabel: 'Accept anyway',
    },
  },
] as const;

type SendWithOverrides = <Result>(
  sendRequest: (overrides: BookingOverrides) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that sends a booking write, and repeats a rejected one with the override that
 * the user confirms. It throws the rejection if the user declines.
 */
export function useBookingOverrides(): SendWithOverrides {
  const requestConfirmation = useConfirmDialog();

  async function sendWithOverrides<Result>(
    sendRequest: (overrides: BookingOverrides) => Promise<Result>,
    overrides: BookingOverrides = {},
  ): Promise<Result> {
    try {
      return await sendRequest(overrides);
    } catch (error) {
      const prompt = OVERRIDE_PROMPTS.find(({ code }) => hasErrorCode(error, code));
      if (!prompt || !(await requestConfirmation({ ...prompt.dialog, cancelLabel: 'Go back' }))) {
        throw error;
      }
      return sendWithOverrides(sendRequest, { ...overrides, [prompt.overrideName]: true });
    }
  }

  return sendWithOverrides;
}
