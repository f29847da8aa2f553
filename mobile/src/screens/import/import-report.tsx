import { type ReactElement, useState } from 'react';
import type { ImportResult } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatCount } from '@/lib/text';
import {
  FIELD_LABELS,
  formatNewRecords,
  formatProblem,
  type ImportMessages,
} from './import-messages';

const INITIAL_PROBLEM_COUNT = 5;
const PROBLEM_PAGE_SIZE = 50;

interface ReportProps {
  result: ImportResult;
  messages: ImportMessages;
}

function ProblemList({
  title,
  result: { problems, rejectedRowCount },
}: {
  title: string;
  result: ImportResult;
}): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_PROBLEM_COUNT);
  if (problems.length === 0) {
    return null;
  }
  const unlistedCount = rejectedRowCount - new Set(problems.map(({ line }) => line)).size;
  return (
    <Section title={title}>
      <ListCard>
        {problems.slice(0, visibleCount).map((problem) => (
          <ListRow
            key={`${problem.line} ${problem.field}`}
            title={`Line ${problem.line}`}
            subtitle={formatProblem(problem)}
          />
        ))}
      </ListCard>
      {visibleCount < problems.length ? (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PROBLEM_PAGE_SIZE)}
        />
      ) : (
        unlistedCount > 0 && (
          <Text variant="caption">Fix these to see {formatCount(unlistedCount, 'more line')}.</Text>
        )
      )}
    </Section>
  );
}

export function ImportPreview({ result, messages }: ReportProps): ReactElement {
  const { existingCount, rejectedRowCount, columns, ignoredColumns } = result;
  const newRecords = formatNewRecords(result, messages);
  return (
    <>
      <ListCard>
        <ListRow
          title={newRecords || 'Nothing new to import'}
          subtitle={newRecords && 'Ready to import'}
          leading={
            <IconTile icon={messages.icon} color={newRecords ? colors.success : colors.textMuted} />
          }
        />
        {existingCount > 0 && (
          <ListRow
            title={`${formatCount(existingCount, messages.singular, messages.plural)} already here`}
            subtitle="Your saved details stay as they are"
            leading={<IconTile icon="clone" color={colors.cyan} />}
          />
        )}
        {rejectedRowCount > 0 && (
          <ListRow
            title={`${formatCount(rejectedRowCount, 'line')} will be left out`}
            subtitle="You can fix the file and import it again"
            leading={<IconTile icon="triangle-exclamation" color={colors.warning} />}
          />
        )}
      </ListCard>
      <ProblemList title="Problems" result={result} />
      <Section title="Columns we found">
        <ListCard>
          {columns.map(({ header, field, sampleValue }) => (
            <ListRow
              key={header}
              title={header}
              subtitle={sampleValue || 'Empty'}
              trailing={<Badge label={FIELD_LABELS[field]} icon="check" color={colors.success} />}
            />
          ))}
          {ignoredColumns.length > 0 && (
            <ListRow title="Not imported" subtitle={ignoredColumns.join(', ')} />
          )}
        </ListCard>
      </Section>
    </>
  );
}

export function ImportOutcome({ result, messages }: ReportProps): ReactElement {
  const newRecords = formatNewRecords(result, messages);
  return (
    <>
      <StateMessage
        icon="circle-check"
        color={colors.success}
        title="Import complete"
        message={
          newRecords ? `Added ${newRecords}.` : `These ${messages.plural} were already saved.`
        }
      />
      <ProblemList
        title={`${formatCount(result.rejectedRowCount, 'line')} left out`}
        result={result}
      />
    </>
  );
}
