import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '@/components/ui/button';
import { useIsAdmin } from '@/context/account-context';

/** The action of an empty list. Undefined unless the user is an admin. */
export function useImportAction(kind: 'customers' | 'parts'): ButtonProps | undefined {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const onPress = (): void => navigation.navigate('Import', { kind });
  return isAdmin
    ? { label: 'Import from a file', icon: 'upload', variant: 'secondary', onPress }
    : undefined;
}
