import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { colors } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { ListRow } from './list-row';

/** `activeThumbColor` is react-native-web's name for the thumb colour of a switch that is on. */
const SWITCH_COLORS = {
  trackColor: { false: colors.switchTrack, true: colors.accent },
  ios_backgroundColor: colors.switchTrack,
  thumbColor: colors.text,
  activeThumbColor: colors.text,
};

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  /** While a returned promise is pending, the switch shows the requested value. */
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  // `value` can change before the promise settles, because a mutation awaits all of its refetches.
  const [requestedValue, setRequestedValue] = useState(value);
  const { runAction, isPending } = useAsyncAction(() => {
    setRequestedValue(!value);
    return onChange(!value);
  });
  return (
    <ListRow
      {...rowProps}
      control={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={isPending ? requestedValue : value}
          onValueChange={runAction}
          style={styles.switch}
          {...SWITCH_COLORS}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The default on iOS is `flex-start`, which aligns the switch with the top of its row.
  switch: { alignSelf: 'center' },
});
