import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?: () => void;
  /** Names the button in place of its text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A card of `ListRow`s, with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.list]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, with its part of the border of a `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  return (
    <View
      style={[styles.card, styles.list, !isFirst && styles.openTop, !isLast && styles.openBottom]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
