import type { ReactElement } from 'react';
import type { CustomerJob, Stage } from '@/api/schema.generated';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { IconTile, InitialsTile } from '@/components/ui/tiles';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { colors } from '@/constants/theme';
import { formatDayAndTime } from '@/lib/dates';
import { CallIconButton } from './contact-buttons';

/** Has only the stages at which the garage works on the vehicle. */
const ACTIVITY_BY_STAGE: Partial<Record<Stage, { predicate: string; label: string }>> = {
  received: { predicate: 'will look after it', label: 'At the garage' },
  inspection: { predicate: 'is checking it over', label: 'Being inspected' },
  in_progress: { predicate: 'is working on it', label: 'In progress' },
  quality_check: { predicate: 'has finished the work', label: 'Final checks' },
};

interface ActivityRowProps {
  job: CustomerJob;
  phone: string | null;
  now: Date;
}

/** The mechanic and the start of the stage. Renders nothing at a stage without an activity. */
export function ActivityRow({ job, phone, now }: ActivityRowProps): ReactElement | null {
  const { isWaitingForParts, mechanicFirstName, stage } = job;
  const activity = ACTIVITY_BY_STAGE[stage];
  if (!activity) {
    return null;
  }
  const { icon, color } = STAGE_APPEARANCE[stage];
  const tile = mechanicFirstName ? (
    <InitialsTile name={mechanicFirstName} />
  ) : (
    <IconTile icon={icon} color={color} />
  );
  return (
    <Row>
      {isWaitingForParts ? <IconTile icon="truck" color={colors.warning} /> : tile}
      <Column gap="none" isFlexible>
        <Text variant="label">
          {isWaitingForParts
            ? 'Waiting for parts'
            : `${mechanicFirstName ?? 'The garage'} ${activity.predicate}`}
        </Text>
        <Text variant="caption">
          {activity.label} since {formatDayAndTime(job.stageChangedAt, job.timeZone, now)}
        </Text>
      </Column>
      <CallIconButton phone={phone} />
    </Row>
  );
}
