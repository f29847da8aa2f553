import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StateMessage, type StateMessageProps } from '@/components/ui/state-message';
import { colors } from '@/constants/theme';

/** The not-found state of a record that is looked up in a loaded list. */
export function MissingRecordMessage(
  props: Pick<StateMessageProps, 'icon' | 'title' | 'message'>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <StateMessage
      {...props}
      color={colors.textMuted}
      action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
    />
  );
}
