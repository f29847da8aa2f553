import { useNavigation } from '@react-navigation/native';
import { useMarkNotificationsRead } from '@/api/notifications';
import type { Notification } from '@/api/schema.generated';

export function isMessageNotification({ kind }: Notification): boolean {
  return kind === 'message_received';
}

/** Opens the record that a notification refers to, and marks that record's notifications read. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const markNotificationsRead = useMarkNotificationsRead();

  const navigateByRefType: Record<Notification['refType'], (refId: string) => void> = {
    owner_job: (jobId) => navigation.navigate('OwnerJob', { jobId }),
    garage_job: (jobId) => navigation.navigate('JobCard', { jobId }),
    owner_booking: (bookingId) => navigation.navigate('OwnerBooking', { bookingId }),
    garage_booking: (bookingId) => navigation.navigate('Appointment', { bookingId }),
    owner_vehicle: (vehicleId) => navigation.navigate('Vehicle', { vehicleId }),
  };

  return (notification) => {
    const { refType, refId } = notification;
    if (isMessageNotification(notification)) {
      // The thread marks its own notifications read, and leaves the job's other ones unread.
      navigation.navigate(refType === 'garage_job' ? 'JobMessages' : 'OwnerMessages', {
        jobId: refId,
      });
      return;
    }
    navigateByRefType[refType](refId);
    // The error is ignored: the notifications stay unread.
    markNotificationsRead({ refId }).catch(() => undefined);
  };
}
