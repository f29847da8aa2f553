import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { type Action, useAsyncAction } from '@/hooks/use-async-action';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  /** Limited to two lines in a pressable row, whose destination shows all of it. */
  title: string;
  subtitle?: string | ReactElement | null;
  /** Usually an `IconTile` or `InitialsTile`. */
  leading?: ReactNode;
  /** Static content such as an amount or a badge. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** A button or switch, placed outside the row's own press area. */
  control?: ReactNode;
  onPress?: Action;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  control,
  onPress,
}: ListRowProps): ReactElement {
  const { runAction, isPending } = useAsyncAction(() => onPress?.());
  const hasChevron = onPress !== undefined && trailing === undefined && !control;
  const content = (
    <>
      {leading}
      <Column gap="none" isFlexible>
        <Text variant="label" numberOfLines={onPress ? 2 : undefined}>
          {title}
        </Text>
        {isValidElement(subtitle)
          ? subtitle
          : Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {isPending ? <ActivityIndicator color={colors.accent} aria-hidden /> : trailing}
      {hasChevron && !isPending && <Icon name="chevron-right" color={colors.textMuted} />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={runAction} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
});
