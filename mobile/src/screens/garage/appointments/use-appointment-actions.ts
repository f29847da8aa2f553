import { useNavigation } from '@react-navigation/native';
import { useChangeBookingStatus } from '@/api/bookings';
import type { Booking } from '@/api/schema.generated';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { formatDateAtTime } from '@/lib/dates';
import { localizeSpelling } from '@/lib/spelling';
import { showSuccessToast } from '@/lib/toasts';
import { isOnCurrentDay } from './appointment-rules';
import { useBookingOverrides } from './use-booking-overrides';

const MESSAGES_BY_CLOSED_STATUS = {
  declined: {
    title: 'Decline this request?',
    consequence: 'They will need to book another time.',
    confirmLabel: 'Decline request',
    toastMessage: 'Request declined',
  },
  cancelled: {
    title: 'Cancel this booking?',
    consequence: 'The bay becomes free for others. This can’t be undone.',
    confirmLabel: 'Yes, cancel it',
    toastMessage: localizeSpelling('Booking cancelled'),
  },
  no_show: {
    title: 'Mark as a no-show?',
    consequence: 'The bay becomes free, and this booking can no longer be checked in.',
    confirmLabel: 'Mark no-show',
    toastMessage: 'Marked as a no-show',
  },
};

interface AppointmentActions {
  acceptRequest: () => Promise<void>;
  /** Only opens the job form. The server sets `checked_in` when it creates the job. */
  checkInVehicle: () => Promise<void>;
  closeBooking: (status: keyof typeof MESSAGES_BY_CLOSED_STATUS) => Promise<void>;
  openJobForm: () => void;
  openRescheduleForm: () => void;
}

export function useAppointmentActions(booking: Booking): AppointmentActions {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const changeStatus = useChangeBookingStatus(booking);
  const sendWithOverrides = useBookingOverrides();
  const summary = `${booking.customerName}, ${formatDateAtTime(booking.start, booking.timeZone)}`;

  function openJobForm(): void {
    navigation.navigate('NewJob', { bookingId: booking.id });
  }

  return {
    openJobForm,
    openRescheduleForm: () =>
      booking.customerId
        ? navigation.navigate('RescheduleAppointment', { bookingId: booking.id })
        : navigation.navigate('MatchRequest', { bookingId: booking.id, mode: 'reschedule' }),
    async acceptRequest() {
      if (!booking.customerId) {
        navigation.navigate('MatchRequest', { bookingId: booking.id });
        return;
      }
      await sendWithOverrides((overrides) => changeStatus({ status: 'confirmed', ...overrides }));
      showSuccessToast('Booking confirmed', { hasCheckmark: true });
    },
    async checkInVehicle() {
      const isConfirmed =
        isOnCurrentDay(booking, new Date()) ||
        (await requestConfirmation({
          title: 'This booking isn’t for today',
          message: `${summary}\nAfter check-in you can’t move or cancel it.`,
          confirmLabel: 'Check in anyway',
        }));
      if (isConfirmed) {
        openJobForm();
      }
    },
    async closeBooking(status) {
      const { consequence, toastMessage, ...labels } = MESSAGES_BY_CLOSED_STATUS[status];
      const message = `${summary}\n${consequence}`;
      if (await requestConfirmation({ ...labels, message, cancelLabel: 'Keep it' })) {
        await changeStatus({ status });
        showSuccessToast(toastMessage);
      }
    },
  };
}
