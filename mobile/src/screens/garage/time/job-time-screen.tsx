import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useJob } from '@/api/jobs';
import type { TimeEntry } from '@/api/schema.generated';
import { useTimeEntries } from '@/api/time-entries';
import { FloatingButton } from '@/components/ui/floating-button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useIsAdmin, useIsMechanic } from '@/context/account-context';
import { joinDetails } from '@/lib/text';
import { TimeEntryRow } from './time-entry-row';
import { EditTimeEntrySheet, NewTimeEntrySheet } from './time-entry-sheets';

export function JobTimeScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  const { data: job } = useJob(route.params.jobId);
  const query = useTimeEntries(route.params.jobId);
  const isAdmin = useIsAdmin();
  const title = useIsMechanic() ? 'Your time' : 'Time';
  const [isAdding, setIsAdding] = useState(false);
  const [editedEntry, setEditedEntry] = useState<TimeEntry>();
  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={job && joinDetails(job.number, job.vehicle.plate)} />
      }
      floatingButton={
        isAdmin && job && <FloatingButton label="Add time" onPress={() => setIsAdding(true)} />
      }
    >
      <PagedList
        query={query}
        isDivided
        renderItem={(entry) => (
          <TimeEntryRow
            entry={entry}
            title={entry.mechanicName}
            onPress={isAdmin ? () => setEditedEntry(entry) : undefined}
          />
        )}
        emptyState={{
          icon: 'stopwatch',
          title: 'No time yet',
          message: 'Start the timer on the job card when the work begins.',
        }}
      />
      {isAdding && job && <NewTimeEntrySheet job={job} onClose={() => setIsAdding(false)} />}
      {editedEntry && (
        <EditTimeEntrySheet
          entry={query.data?.find(({ id }) => id === editedEntry.id) ?? editedEntry}
          onClose={() => setEditedEntry(undefined)}
        />
      )}
    </Screen>
  );
}
