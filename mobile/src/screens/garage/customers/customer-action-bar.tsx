import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';

interface CustomerActionBarProps {
  customerId: string;
  isPaymentPrimary: boolean;
}

export function CustomerActionBar({
  customerId,
  isPaymentPrimary,
}: CustomerActionBarProps): ReactElement {
  const navigation = useNavigation();
  const openNewJob = (): void => navigation.navigate('NewJob', { customerId });
  return isPaymentPrimary ? (
    <ActionBar>
      <Button
        label="New job"
        accessibilityLabel="New job card"
        variant="secondary"
        onPress={openNewJob}
      />
      <Button
        label="Receive payment"
        isFlexible
        onPress={() => navigation.navigate('ReceivePayment', { customerId })}
      />
    </ActionBar>
  ) : (
    <ActionBar>
      <Button
        label="Book"
        accessibilityLabel="Book an appointment"
        icon="calendar"
        variant="secondary"
        onPress={() => navigation.navigate('NewAppointment', { customerId })}
      />
      <Button label="New job card" icon="plus" isFlexible onPress={openNewJob} />
    </ActionBar>
  );
}
