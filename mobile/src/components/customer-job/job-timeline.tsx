import type { ReactElement } from 'react';
import type { Estimate, TimelineEvent } from '@/api/schema.generated';
import { Section } from '@/components/ui/section';
import { Timeline, type TimelineEntry } from '@/components/ui/timeline';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDayAndTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';

type JobEvent = Omit<TimelineEntry, 'timeLabel'> & { at: string };

/** A share link's events have no `note`. */
type StageEvent = Omit<TimelineEvent, 'note'> & Partial<Pick<TimelineEvent, 'note'>>;

export function convertStageEvent({ id, stage, at, note }: StageEvent): JobEvent {
  const { color, label } = STAGE_APPEARANCE[stage];
  return { id, at, color, title: label, detail: note };
}

function describeResponse({ responseChannel, respondedByName }: Estimate): string | null {
  const staffName = getFirstName(respondedByName ?? '');
  const textByChannel = {
    app: 'In the app',
    link: 'Through the tracking link',
    phone: `By phone, recorded by ${staffName}`,
    in_person: `In person, recorded by ${staffName}`,
  };
  return responseChannel && textByChannel[responseChannel];
}

export function listEstimateEvents(estimate: Estimate, currency: string): JobEvent[] {
  const { id, status, respondedAt, partialApproval } = estimate;
  const sentEvent = {
    id,
    at: estimate.sentAt,
    color: colors.warning,
    title: estimate.version === 1 ? 'Estimate sent' : 'Updated estimate sent',
    detail: joinDetails(
      formatMoney(estimate.total, currency),
      status === 'superseded' || status === 'withdrawn' ? 'no longer applies' : estimate.note,
    ),
  };
  if (respondedAt === null) {
    return [sentEvent];
  }
  const approvalTitle = partialApproval ? 'Estimate approved in part' : 'Estimate approved';
  const responseEvent = {
    id: `${id}-response`,
    at: respondedAt,
    color: status === 'approved' ? colors.success : colors.danger,
    title: status === 'approved' ? approvalTitle : 'Estimate declined',
    detail: joinDetails(
      partialApproval && formatMoney(partialApproval.total, currency),
      describeResponse(estimate),
    ),
  };
  return [responseEvent, sentEvent];
}

/** Shows `events` newest first. Events with equal times keep their order. */
export function JobTimeline({
  events,
  timeZone,
}: {
  events: JobEvent[];
  timeZone: string;
}): ReactElement {
  const now = useCurrentTime();
  const entries = events
    .map((event) => ({ ...event, timeLabel: formatDayAndTime(event.at, timeZone, now) }))
    .sort((left, right) => Date.parse(right.at) - Date.parse(left.at));
  return (
    <Section title="Timeline">
      <Timeline entries={entries} />
    </Section>
  );
}
