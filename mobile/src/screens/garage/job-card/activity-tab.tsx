import { compareDesc } from 'date-fns/compareDesc';
import { type ReactElement, useState } from 'react';
import { useJobActivity, useResendNotification } from '@/api/job-activity';
import type { EstimateSummary, Job, JobNote, StageEvent } from '@/api/schema.generated';
import { createDeliveryEntry } from '@/components/customers/delivery-entry';
import { Chips } from '@/components/ui/chips';
import { QueryState } from '@/components/ui/query-state';
import { PendingSyncBadge } from '@/components/ui/sync-status';
import { Timeline, type TimelineEntry } from '@/components/ui/timeline';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDayAndTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { usePendingCommands } from '@/offline/use-command-queue';
import { JobChanges } from '../changes/job-changes';
import {
  ESTIMATE_APPEARANCE,
  formatEstimateStatus,
  formatEstimateTitle,
} from '../estimate/estimate-messages';

const VIEW_OPTIONS = [
  { value: 'events', label: 'Stages and notes' },
  { value: 'changes', label: 'Changes' },
];

interface ActivityEntry extends Omit<TimelineEntry, 'timeLabel'> {
  at: string;
}

function createStageEntry({
  id,
  at,
  stage,
  byName,
  note,
  isNoteInternal,
}: StageEvent): ActivityEntry {
  const { color, label } = STAGE_APPEARANCE[stage];
  const noteLabel = isNoteInternal ? 'Internal note' : 'Message for the customer';
  return {
    id,
    at,
    color,
    title: label,
    detail: joinDetails(byName, note && `${noteLabel}: ${note}`),
  };
}

function createQuoteEntry({ id, createdAt }: Job): ActivityEntry {
  return { id, at: createdAt, color: colors.textMuted, title: 'Quote started' };
}

function createNoteEntry({ id, at, text, byName }: JobNote): ActivityEntry {
  return { id, at, color: colors.text, title: `Note by ${byName}`, detail: text };
}

/** Lists the answer event, if any, before the send event. */
function createEstimateEntries(estimate: EstimateSummary, job: Job): ActivityEntry[] {
  const { id, status, sentAt, sentByName, respondedAt, note, isNotified } = estimate;
  const title = formatEstimateTitle(estimate, job);
  const sentEntry = {
    id,
    title,
    at: sentAt,
    color: isNotified ? ESTIMATE_APPEARANCE.sent.color : colors.textMuted,
    detail: isNotified
      ? joinDetails(`Sent by ${sentByName}`, note)
      : `Saved by ${sentByName}, not sent`,
  };
  if (respondedAt === null) {
    return [sentEntry];
  }
  const responseEntry = {
    id: `${id}-response`,
    title,
    at: respondedAt,
    color: ESTIMATE_APPEARANCE[status].color,
    detail: formatEstimateStatus(estimate, job.currency),
  };
  return [responseEntry, sentEntry];
}

function JobEvents({ job }: { job: Job }): ReactElement {
  const now = useCurrentTime();
  const query = useJobActivity(job.id);
  const resendNotification = useResendNotification(job.id);
  const pendingEntries = usePendingCommands()
    .filter((command) => command.type === 'add_job_note')
    .filter((command) => command.jobId === job.id)
    .map(({ id, text }) => ({
      id,
      color: colors.warning,
      title: 'Your note',
      detail: text,
      footer: <PendingSyncBadge />,
    }));
  return (
    <>
      {pendingEntries.length > 0 && <Timeline entries={pendingEntries} />}
      <QueryState query={query} isInline>
        {({ stageEvents, notes, deliveries }) => {
          const entries = [
            ...deliveries.map((delivery) => createDeliveryEntry(delivery, resendNotification)),
            ...notes.map(createNoteEntry),
            ...stageEvents.map(createStageEntry),
            ...(job.quote ? [createQuoteEntry(job)] : []),
            ...job.estimateSummaries.flatMap((estimate) => createEstimateEntries(estimate, job)),
          ]
            .sort((first, second) => compareDesc(first.at, second.at))
            .map((entry) => ({
              ...entry,
              timeLabel: formatDayAndTime(entry.at, job.timeZone, now),
            }));
          return <Timeline entries={entries} />;
        }}
      </QueryState>
    </>
  );
}

export function ActivityTab({ job }: { job: Job }): ReactElement {
  const [view, setView] = useState('events');
  return (
    <>
      <Chips
        label="Activity to show"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        isWrapping
      />
      {view === 'events' ? <JobEvents job={job} /> : <JobChanges key={job.id} job={job} />}
    </>
  );
}
