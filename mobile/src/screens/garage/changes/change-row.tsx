import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChangeEntry } from '@/api/schema.generated';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import { formatDayAndTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { CHANGE_KIND_OPTIONS, formatChangeAuthor, formatChangeTitle } from './change-messages';
import { type FieldMessage, listFieldMessages } from './field-messages';
import type { FormatContext } from './value-formatters';

interface ChangeRowProps extends FormatContext {
  change: ChangeEntry;
  now: Date;
  /** Opens the change's record. The row then also shows the job's number. */
  onPress?: () => void;
}

function FieldText({ label, oldText, text }: FieldMessage): ReactElement {
  return (
    <Text variant="caption" style={styles.field}>
      {label}: {oldText !== undefined && `${oldText} → `}
      <Text variant="captionStrong">{text}</Text>
    </Text>
  );
}

export function ChangeRow({ change, now, onPress, ...context }: ChangeRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  const icon = CHANGE_KIND_OPTIONS.find(({ value }) => value === change.kind)?.icon ?? 'pen';
  const subject = joinDetails(change.subject, change.customerName);
  return (
    <Container onPress={onPress} style={styles.row}>
      <IconTile icon={icon} color={change.action === 'deleted' ? colors.danger : undefined} />
      <Column gap="none" isFlexible>
        <Row gap="xs">
          <Text variant="label" isFlexible>
            {formatChangeTitle(change)}
          </Text>
          {onPress && <Text variant="caption">{change.jobNumber}</Text>}
          {onPress && <Icon name="chevron-right" size={16} color={colors.textMuted} />}
        </Row>
        {subject !== '' && (
          <Text variant="caption" color={colors.text}>
            {subject}
          </Text>
        )}
        <View style={styles.fields}>
          {listFieldMessages(change, context).map((message) => (
            <FieldText key={message.label} {...message} />
          ))}
        </View>
        <Text variant="caption" style={styles.footer}>
          {joinDetails(
            formatChangeAuthor(change),
            formatDayAndTime(change.at, context.timeZone, now),
          )}
        </Text>
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  field: { flexShrink: 1 },
  footer: { marginTop: spacing.xs },
});
