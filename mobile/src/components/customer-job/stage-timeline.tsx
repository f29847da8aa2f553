import type { ReactElement } from 'react';
import type { TimelineEvent } from '@/api/schema.generated';
import { Section } from '@/components/ui/section';
import { Timeline } from '@/components/ui/timeline';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDayAndTime } from '@/lib/dates';

export function StageTimeline({
  events,
  timeZone,
}: {
  events: TimelineEvent[];
  timeZone: string;
}): ReactElement {
  const now = useCurrentTime();
  const entries = events.map((event) => ({
    id: event.id,
    color: STAGE_APPEARANCE[event.stage].color,
    title: STAGE_APPEARANCE[event.stage].label,
    timeLabel: formatDayAndTime(event.at, timeZone, now),
    detail: event.note,
  }));
  return (
    <Section title="Timeline">
      <Timeline entries={entries} />
    </Section>
  );
}
