import { useNavigation } from '@react-navigation/native';
import type { FloatingButtonProps } from '@/components/ui/floating-button';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';

export function useNewJobAction(): FloatingButtonProps {
  const navigation = useNavigation();
  return {
    label: useIsWideWindow() ? 'New job card' : 'New job',
    onPress: () => navigation.navigate('NewJob'),
  };
}
