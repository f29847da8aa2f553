import type { ReactElement } from 'react';
import type { ImportResult } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatCount, joinDetails } from '@/lib/text';
import { formatNewRecords, MESSAGES_BY_KIND } from './import-messages';
import type { ImportState } from './use-import';

export function ImportSummary({
  importState: { kind, request, previewFile },
  result,
}: {
  importState: ImportState;
  result: ImportResult;
}): ReactElement {
  const { icon, singular, plural } = MESSAGES_BY_KIND[kind];
  const { existingCount, rejectedRowCount, updatedCount = 0, excludedRowCount = 0 } = result;
  const newRecords = formatNewRecords(result, kind);
  const changes =
    updatedCount > 0
      ? joinDetails(
          newRecords && `${newRecords} to add`,
          `${formatCount(updatedCount, singular, plural)} to update`,
        )
      : newRecords;
  const omittedCellCount = result.problems.filter(({ isRowRejected }) => !isRowRejected).length;
  const notices = [
    {
      count: existingCount,
      title: `${formatCount(existingCount, singular, plural)} already here`,
      subtitle: 'Your saved details stay as they are',
      leading: <IconTile icon="clone" color={colors.cyan} />,
    },
    {
      count: rejectedRowCount,
      title: `${formatCount(rejectedRowCount, 'row')} will be left out`,
      subtitle: 'The reasons are listed below',
      leading: <IconTile icon="triangle-exclamation" color={colors.danger} />,
    },
    {
      count: omittedCellCount,
      title: `${formatCount(omittedCellCount, 'value')} will be left out`,
      subtitle: 'The rest of the row is imported',
      leading: <IconTile icon="circle-exclamation" color={colors.warning} />,
    },
    {
      count: excludedRowCount,
      title: `${formatCount(excludedRowCount, 'row')} not for this import`,
      subtitle: 'A total, another vehicle or kind of record',
      leading: <IconTile icon="filter" color={colors.textMuted} />,
    },
  ].filter(({ count }) => count > 0);
  return (
    <ListCard>
      <ListRow
        title={changes || 'Nothing new to import'}
        subtitle={changes && 'Ready to import'}
        leading={<IconTile icon={icon} color={changes ? colors.success : colors.textMuted} />}
      />
      {notices.map(({ title, subtitle, leading }) => (
        <ListRow key={title} title={title} subtitle={subtitle} leading={leading} />
      ))}
      {kind === 'parts' && existingCount + updatedCount > 0 && (
        <SwitchRow
          title="Update prices and costs"
          subtitle="For parts that you already have. Quantities stay as they are."
          value={Boolean(request?.shouldUpdateExisting)}
          onChange={(shouldUpdateExisting) => previewFile({ shouldUpdateExisting })}
        />
      )}
    </ListCard>
  );
}
