import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportKind } from '@/api/imports';
import type { ImportAssignment, ImportResult } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { findOtherField } from './assignments';
import { ColumnSheet } from './column-sheet';
import { formatSampleValues, getFieldLabel, getUnassignedHint } from './field-messages';
import { MESSAGES_BY_KIND } from './import-messages';
import type { ImportState } from './use-import';

interface AssignmentRowProps {
  kind: ImportKind;
  result: ImportResult;
  assignment: ImportAssignment;
  onPress: () => void;
}

function describeAssignment({ kind, result, assignment }: AssignmentRowProps): {
  title: string;
  hint: string;
  color: string;
} {
  const { field, headers, isPending } = assignment;
  if (isPending) {
    const unusedHeaders = result.ignoredColumns.join(', ');
    const hint = unusedHeaders ? `Not used yet: ${unusedHeaders}` : 'Required';
    return { title: 'Choose a column', hint, color: colors.warning };
  }
  if (headers.length === 0) {
    return { title: 'None', hint: getUnassignedHint(field, kind), color: colors.textMuted };
  }
  const title = headers.join(' + ');
  const otherField = findOtherField(result, field, headers);
  if (otherField) {
    return {
      title,
      hint: `Also used for ${getFieldLabel(otherField, kind)}`,
      color: colors.warning,
    };
  }
  const sampleValues = headers.flatMap((header) => {
    const values = result.headers.find((column) => column.header === header)?.sampleValues ?? [];
    return headers.length > 1 ? values.slice(0, 1) : values;
  });
  return { title, hint: formatSampleValues(sampleValues), color: colors.text };
}

function AssignmentRow(props: AssignmentRowProps): ReactElement {
  const { kind, assignment, onPress } = props;
  const label = getFieldLabel(assignment.field, kind);
  const { title, hint, color } = describeAssignment(props);
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Touchable aria-label={`${label}: ${title}. ${hint}`} onPress={onPress}>
      <Row style={styles.row}>
        {!isNarrowWindow && (
          <Text color={colors.textMuted} style={styles.fieldLabel}>
            {label}
          </Text>
        )}
        <Column gap="none" isFlexible>
          {isNarrowWindow && (
            <Text variant="captionStrong" color={colors.textMuted}>
              {label}
            </Text>
          )}
          <Text variant="label" color={color} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {hint}
          </Text>
        </Column>
        <Icon name="chevron-down" color={assignment.isPending ? color : colors.textMuted} />
      </Row>
    </Touchable>
  );
}

export function ImportColumns({
  importState,
  result,
}: {
  importState: ImportState;
  result: ImportResult;
}): ReactElement {
  const { kind, request } = importState;
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedAssignment, setEditedAssignment] = useState<ImportAssignment | null>(null);
  const mainAssignments = result.fields.filter(
    ({ field, headers, isPending }) =>
      isPending ||
      headers.length > 0 ||
      request?.columns[field] === null ||
      MESSAGES_BY_KIND[kind].mainFields.includes(field),
  );
  const rareAssignments = result.fields.filter(
    (assignment) => !mainAssignments.includes(assignment),
  );
  const hasPendingField = result.fields.some(({ isPending }) => isPending);

  function renderRow(assignment: ImportAssignment): ReactElement {
    return (
      <AssignmentRow
        key={assignment.field}
        kind={kind}
        result={result}
        assignment={assignment}
        onPress={() => setEditedAssignment(assignment)}
      />
    );
  }

  return (
    <Section title="Columns">
      <ListCard>
        {mainAssignments.map(renderRow)}
        {rareAssignments.length > 0 && (
          <ListRow
            title="More"
            subtitle={
              <Text variant="caption" numberOfLines={1}>
                {rareAssignments.map(({ field }) => getFieldLabel(field, kind)).join(', ')}
              </Text>
            }
            trailing={
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textMuted} />
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {isExpanded && rareAssignments.map(renderRow)}
      </ListCard>
      {result.ignoredColumns.length > 0 && !hasPendingField && (
        <Text variant="caption">Not imported: {result.ignoredColumns.join(', ')}</Text>
      )}
      {editedAssignment && (
        <ColumnSheet
          kind={kind}
          result={result}
          assignment={editedAssignment}
          onSelect={(headers) => {
            setEditedAssignment(null);
            importState.assignColumns(editedAssignment.field, headers);
          }}
          onClose={() => setEditedAssignment(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingVertical: spacing.sm },
  fieldLabel: { width: '30%' },
});
