import { useNavigation } from '@react-navigation/native';
import { useBookingRequests } from '@/api/bookings';
import type { ButtonProps } from '@/components/ui/button';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatCount } from '@/lib/text';

/** The button that opens the booking requests. Undefined while there are none. */
export function useRequestsLink(): Pick<ButtonProps, 'label' | 'onPress'> | undefined {
  const navigation = useNavigation();
  const { data: requests = [], hasNextPage } = useBookingRequests(useSelectedLocation()?.id);
  if (requests.length === 0) {
    return undefined;
  }
  return {
    label: `${hasNextPage ? 'Over ' : ''}${formatCount(requests.length, 'request')}`,
    onPress: () => navigation.navigate('AppointmentRequests'),
  };
}
