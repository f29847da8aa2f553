import type { ReactElement } from 'react';
import { useJobChanges } from '@/api/changes';
import type { Job } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryState } from '@/components/ui/query-state';
import { StateMessage } from '@/components/ui/state-message';
import { useCurrentTime } from '@/hooks/use-current-time';
import { ChangeRow } from './change-row';

export function JobChanges({ job }: { job: Job }): ReactElement {
  const now = useCurrentTime();
  const query = useJobChanges(job.id);
  return (
    <QueryState query={query} isInline>
      {(changes) =>
        changes.length === 0 ? (
          <StateMessage
            icon="clock-rotate-left"
            title="No changes yet"
            message="Changes to this job’s work, prices and payments appear here, with who made them."
          />
        ) : (
          <>
            <ListCard>
              {changes.map((change) => (
                <ChangeRow
                  key={change.id}
                  change={change}
                  now={now}
                  currency={job.currency}
                  timeZone={job.timeZone}
                />
              ))}
            </ListCard>
            <LoadMoreButton query={query} label="Show earlier changes" />
          </>
        )
      }
    </QueryState>
  );
}
