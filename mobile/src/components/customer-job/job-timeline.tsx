import type { ReactElement } from 'react';
import { Section } from '@/components/ui/section';
import { Timeline } from '@/components/ui/timeline';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDayAndTime } from '@/lib/dates';
import type { JobEvent } from './job-events';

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
