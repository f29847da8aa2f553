import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob, QuoteStatus } from '@/api/schema.generated';
import { PickupActionBar } from '@/components/customer-job/pickup-action-bar';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';

interface QuoteActionBarProps {
  access: JobAccess;
  job: CustomerJob;
  status: QuoteStatus;
}

/** The customer's next step for a quote that has no estimate to answer. */
export function QuoteActionBar({ access, job, status }: QuoteActionBarProps): ReactElement | null {
  const navigation = useNavigation();

  function openBookingForm(): void {
    if ('token' in access) {
      navigation.navigate('TrackingBooking', access);
    } else {
      navigation.navigate('OwnerQuoteBooking', { jobId: access.id });
    }
  }

  function openMessages(): void {
    if ('token' in access) {
      navigation.navigate('TrackingMessages', access);
    } else {
      navigation.navigate('OwnerMessages', { jobId: access.id });
    }
  }

  switch (status) {
    case 'accepted':
      return (
        <ActionBar>
          <Button label="Pick a time" icon="calendar" isFlexible onPress={openBookingForm} />
        </ActionBar>
      );
    case 'booked':
      return <PickupActionBar address={job.directionsAddress} phone={job.locationPhone} />;
    case 'declined':
    case 'expired':
    case 'lost':
      return (
        <ActionBar>
          <Button
            label="Message the garage"
            icon="message-circle"
            isFlexible
            onPress={openMessages}
          />
        </ActionBar>
      );
    default:
      return null;
  }
}
