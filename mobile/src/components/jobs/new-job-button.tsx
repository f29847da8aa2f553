import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FloatingButton } from '@/components/ui/floating-button';

export function NewJobButton(): ReactElement {
  const navigation = useNavigation();
  return <FloatingButton label="New job" onPress={() => navigation.navigate('NewJob')} />;
}
