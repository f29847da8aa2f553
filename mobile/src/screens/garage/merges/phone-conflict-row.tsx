import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { PhoneConflict } from '@/api/schema.generated';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { type MenuEntry, MenuItems } from '@/components/ui/menu-sheet';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useIsAdmin } from '@/context/account-context';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatPhone } from '@/lib/phone';

function PhoneConflictSheet({
  conflict,
  onClose,
}: {
  conflict: PhoneConflict;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { customerName, otherCustomerId, otherCustomerName, hasDifferentAccounts } = conflict;
  const items: MenuEntry[] = [
    isAdmin &&
      !hasDifferentAccounts && {
        title: 'They’re the same person',
        subtitle: 'Review and merge the two customers',
        icon: 'code-merge',
        onPress: () =>
          navigation.navigate('MergeCustomers', {
            customerId: otherCustomerId,
            duplicateId: conflict.customerId,
          }),
      },
    {
      title: 'They’re different people',
      subtitle: `Correct or remove the number of ${otherCustomerName}`,
      icon: 'user-pen',
      onPress: () => navigation.navigate('EditCustomer', { customerId: otherCustomerId }),
    },
  ];
  return (
    <BottomSheet
      title="Two customers, one number"
      subtitle={formatPhone(conflict.phone)}
      onClose={onClose}
    >
      <Text color={colors.textMuted}>
        {`${customerName} confirmed this number in the app, and you already had it for ${otherCustomerName}. `}
        {hasDifferentAccounts
          ? 'They use different accounts, so they can’t be merged.'
          : 'That account now sees the jobs of both.'}
        {!isAdmin &&
          !hasDifferentAccounts &&
          ' If they’re the same person, an admin can merge them.'}
      </Text>
      <MenuItems items={items} onClose={onClose} />
    </BottomSheet>
  );
}

export function PhoneConflictRow({ conflict }: { conflict: PhoneConflict }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = [...new Set([conflict.customerName, conflict.otherCustomerName])].join(' and ');
  return (
    <>
      <ListRow
        title={names}
        subtitle={
          <Text variant="caption" color={colors.warning}>
            Two customers, one number
          </Text>
        }
        leading={!isNarrow && <IconTile icon="user-group" color={colors.warning} />}
        control={
          <Button
            label="Resolve"
            accessibilityLabel={`Resolve the number of ${names}`}
            variant="secondary"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <PhoneConflictSheet conflict={conflict} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
