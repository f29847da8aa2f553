import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { useCanBill } from '@/context/account-context';
import { StatementSheet } from '../customer-account/statement-sheet';

interface CustomerActionBarProps {
  customerId: string;
  isAccountSegment: boolean;
  hasBalance: boolean;
}

export function CustomerActionBar({
  customerId,
  isAccountSegment,
  hasBalance,
}: CustomerActionBarProps): ReactElement {
  const navigation = useNavigation();
  const canBill = useCanBill();
  const [isStatementSheetOpen, setIsStatementSheetOpen] = useState(false);
  return (
    <ActionBar>
      {isAccountSegment ? (
        <Button
          label="Statement"
          variant="secondary"
          onPress={() => setIsStatementSheetOpen(true)}
        />
      ) : (
        <Button
          label="Book"
          accessibilityLabel="Book an appointment"
          icon="calendar"
          variant="secondary"
          onPress={() => navigation.navigate('NewAppointment', { customerId })}
        />
      )}
      {canBill && isAccountSegment && hasBalance ? (
        <Button
          label="Receive payment"
          isFlexible
          onPress={() => navigation.navigate('ReceivePayment', { customerId })}
        />
      ) : (
        <Button
          label="New job card"
          icon="plus"
          isFlexible
          onPress={() => navigation.navigate('NewJob', { customerId })}
        />
      )}
      {isStatementSheetOpen && (
        <StatementSheet customerId={customerId} onClose={() => setIsStatementSheetOpen(false)} />
      )}
    </ActionBar>
  );
}
