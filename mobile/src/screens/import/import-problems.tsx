import { type ReactElement, useState } from 'react';
import type { ImportKind } from '@/api/imports';
import type { ImportProblem, ImportResult } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/text';
import { formatProblem } from './field-messages';

const INITIAL_PROBLEM_COUNT = 5;
const PROBLEM_PAGE_SIZE = 50;

interface ProblemListProps {
  kind: ImportKind;
  title: string;
  subtitle: string;
  problems: ImportProblem[];
  /** The number of affected rows beyond the server's limit for `problems`. */
  unlistedRowCount?: number;
}

function ProblemList({
  kind,
  title,
  subtitle,
  problems,
  unlistedRowCount = 0,
}: ProblemListProps): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_PROBLEM_COUNT);
  if (problems.length === 0) {
    return null;
  }
  return (
    <Section title={title} subtitle={subtitle}>
      <ListCard>
        {problems.slice(0, visibleCount).map((problem) => (
          <ListRow
            key={`${problem.line} ${problem.field} ${problem.value}`}
            title={`Row ${problem.line}`}
            subtitle={formatProblem(problem, kind)}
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
        unlistedRowCount > 0 && (
          <Text variant="caption">
            Fix these to see {formatCount(unlistedRowCount, 'more row')}.
          </Text>
        )
      )}
    </Section>
  );
}

export function ImportProblems({
  kind,
  result: { problems, rejectedRowCount },
}: {
  kind: ImportKind;
  result: ImportResult;
}): ReactElement {
  const rowProblems = problems.filter(({ isRowRejected }) => isRowRejected);
  return (
    <>
      <ProblemList
        kind={kind}
        title="Rows left out"
        subtitle="Fix them in the file and import it again"
        problems={rowProblems}
        unlistedRowCount={rejectedRowCount - new Set(rowProblems.map(({ line }) => line)).size}
      />
      <ProblemList
        kind={kind}
        title="Values left out"
        subtitle="The rest of each row is imported"
        problems={problems.filter(({ isRowRejected }) => !isRowRejected)}
      />
    </>
  );
}
