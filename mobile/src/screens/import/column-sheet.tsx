import { type ReactElement, useState } from 'react';
import type { ImportKind } from '@/api/imports';
import type { ImportAssignment, ImportHeader, ImportResult } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { CheckboxMark } from '@/components/ui/checkbox-mark';
import { ListRow } from '@/components/ui/list-row';
import { RadioRow } from '@/components/ui/radio-row';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';
import { findOtherField, listColumnOptions } from './assignments';
import { formatSampleValues, getFieldLabel, getUnassignedHint } from './field-messages';

interface ColumnSheetProps {
  kind: ImportKind;
  result: ImportResult;
  assignment: ImportAssignment;
  /** Receives an empty array for "None". */
  onSelect: (headers: string[]) => void;
  onClose: () => void;
}

function getRowProps(
  { header, sampleValues }: ImportHeader,
  { kind, result, assignment }: ColumnSheetProps,
): { title: string; subtitle: string; trailing: ReactElement | undefined } {
  const otherField = findOtherField(result, assignment.field, [header]);
  return {
    title: header,
    subtitle: formatSampleValues(sampleValues),
    trailing: otherField && (
      <Badge label={getFieldLabel(otherField, kind)} color={colors.textMuted} />
    ),
  };
}

function SingleColumnSheet(props: ColumnSheetProps): ReactElement {
  const { kind, result, assignment, onSelect, onClose } = props;
  const { field, headers, isRequired, isPending } = assignment;
  return (
    <BottomSheet
      title={getFieldLabel(field, kind)}
      subtitle="Which column has it?"
      onClose={onClose}
    >
      <ListCard>
        {!isRequired && (
          <RadioRow
            title="None"
            subtitle={getUnassignedHint(field, kind)}
            isSelected={headers.length === 0 && !isPending}
            onPress={() => onSelect([])}
          />
        )}
        {listColumnOptions(result, assignment.field).map((column) => (
          <RadioRow
            key={column.header}
            {...getRowProps(column, props)}
            isSelected={headers.includes(column.header)}
            onPress={() => onSelect([column.header])}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}

function MultiColumnSheet(props: ColumnSheetProps): ReactElement {
  const { kind, result, assignment, onSelect, onClose } = props;
  const [headers, setHeaders] = useState(assignment.headers);

  function toggleHeader(header: string): void {
    setHeaders(
      headers.includes(header) ? headers.filter((other) => other !== header) : [...headers, header],
    );
  }

  return (
    <BottomSheet
      title={getFieldLabel(assignment.field, kind)}
      subtitle="Select one or more, in reading order"
      onClose={onClose}
      footer={
        <Button
          label="Done"
          isDisabled={assignment.isRequired && headers.length === 0}
          onPress={() => onSelect(headers)}
        />
      }
    >
      <ListCard>
        {!assignment.isRequired && (
          <Touchable
            role="checkbox"
            aria-checked={headers.length === 0}
            onPress={() => setHeaders([])}
          >
            <ListRow
              title="None"
              subtitle={getUnassignedHint(assignment.field, kind)}
              leading={<CheckboxMark isChecked={headers.length === 0} />}
            />
          </Touchable>
        )}
        {listColumnOptions(result, assignment.field).map((column) => (
          <Touchable
            key={column.header}
            role="checkbox"
            aria-checked={headers.includes(column.header)}
            onPress={() => toggleHeader(column.header)}
          >
            <ListRow
              {...getRowProps(column, props)}
              leading={<CheckboxMark isChecked={headers.includes(column.header)} />}
              control={
                headers.length > 1 &&
                headers.includes(column.header) && (
                  <Badge label={String(headers.indexOf(column.header) + 1)} color={colors.accent} />
                )
              }
            />
          </Touchable>
        ))}
      </ListCard>
    </BottomSheet>
  );
}

export function ColumnSheet(props: ColumnSheetProps): ReactElement {
  return props.assignment.isMultiColumn ? (
    <MultiColumnSheet {...props} />
  ) : (
    <SingleColumnSheet {...props} />
  );
}
