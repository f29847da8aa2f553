import { useNavigation } from '@react-navigation/native';
import { useCustomerChanges } from '@/api/changes';
import { useCustomers } from '@/api/customers';
import { useParts } from '@/api/parts';
import { useServices } from '@/api/services';
import { useStaff, useStaffInvites } from '@/api/staff';
import { useCurrentGarage } from '@/context/account-context';

export interface SetupStep {
  title: string;
  isComplete: boolean;
  onPress: () => void;
}

/** Returns undefined until every query has data, so that no step appears incomplete by mistake. */
export function useSetupSteps(): SetupStep[] | undefined {
  const navigation = useNavigation();
  const { logo } = useCurrentGarage();
  const { data: services } = useServices();
  const { data: parts } = useParts({});
  const { data: staffMembers } = useStaff();
  const { data: invites } = useStaffInvites();
  const { data: customers, hasNextPage: hasManyCustomers } = useCustomers({});
  const { data: customerChanges } = useCustomerChanges();

  if (!services || !parts || !staffMembers || !invites || !customers || !customerChanges) {
    return undefined;
  }
  return [
    {
      title: 'List your services',
      isComplete: services.length > 0,
      onPress: () => navigation.navigate('Services'),
    },
    {
      title: 'Stock your parts',
      isComplete: parts.length > 0,
      onPress: () =>
        navigation.navigate('GarageTabs', { screen: 'Inventory', params: { filter: 'all' } }),
    },
    {
      title: 'Invite your staff',
      isComplete: staffMembers.length > 1 || invites.length > 0,
      onPress: () => navigation.navigate('InviteStaff'),
    },
    {
      title: 'Import your customers',
      // An import can be older than the first page of changes.
      isComplete:
        hasManyCustomers || customerChanges.some(({ entity }) => entity === 'customer_import'),
      onPress: () => navigation.navigate('Import', { kind: 'customers' }),
    },
    {
      title: 'Add your logo',
      isComplete: logo !== null,
      onPress: () => navigation.navigate('Logo'),
    },
  ];
}
