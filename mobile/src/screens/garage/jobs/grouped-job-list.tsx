import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { JobSummary } from '@/api/schema.generated';
import { formatWorkload } from '@/components/jobs/job-messages';
import { JobRow } from '@/components/jobs/job-row';
import { Button } from '@/components/ui/button';
import { ListCardItem } from '@/components/ui/card';
import { useScrollBottomPadding } from '@/components/ui/floating-button';
import { Row } from '@/components/ui/layout';
import { TabScrollReset } from '@/components/ui/tab-scroll-reset';
import { Text } from '@/components/ui/text';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { radii, spacing } from '@/constants/theme';
import type { JobGroup } from './job-groups';
import { MechanicAvatar } from './mechanic-avatar';

export interface JobGroupsProps {
  groups: JobGroup[];
  /** Undefined hides the assignment controls. */
  onAssign?: (job: JobSummary) => void;
}

/** An entry without `job` is the heading of `group`. */
interface ListEntry {
  group: JobGroup;
  job?: JobSummary;
}

function GroupHeading({ group }: { group: JobGroup }): ReactElement {
  const appearance = group.stage && STAGE_APPEARANCE[group.stage];
  return (
    <Row gap="sm" style={styles.heading}>
      {appearance ? (
        <View style={[styles.stageDot, { backgroundColor: appearance.color }]} />
      ) : (
        <MechanicAvatar name={group.mechanicName} />
      )}
      <Text variant="label" role="heading" numberOfLines={1} isFlexible>
        {appearance?.label ?? group.title}
      </Text>
      <Text variant="caption">{formatWorkload(group.jobs)}</Text>
    </Row>
  );
}

export function GroupedJobList({ groups, onAssign }: JobGroupsProps): ReactElement {
  const listRef = useRef<FlatList<ListEntry>>(null);
  const refreshControl = useRefreshControl();
  const paddingBottom = useScrollBottomPadding();
  const entries = groups
    .filter((group) => group.jobs.length > 0)
    .flatMap((group): ListEntry[] => [{ group }, ...group.jobs.map((job) => ({ group, job }))]);

  function renderEntry({ group, job }: ListEntry): ReactElement {
    if (!job) {
      return <GroupHeading group={group} />;
    }
    const assignButton = onAssign && job.mechanicId === null && (
      <Button
        label="Assign"
        accessibilityLabel={`Assign ${job.vehicle.plate}`}
        variant="tinted"
        isCompact
        onPress={() => onAssign(job)}
      />
    );
    const avatar =
      group.stage && job.mechanicName ? <MechanicAvatar name={job.mechanicName} /> : undefined;
    return (
      <ListCardItem isFirst={job === group.jobs[0]} isLast={job === group.jobs.at(-1)}>
        <JobRow job={job} trailing={avatar} control={assignButton} />
      </ListCardItem>
    );
  }

  return (
    <>
      <TabScrollReset scrollRef={listRef} />
      <FlatList
        ref={listRef}
        data={entries}
        keyExtractor={({ group, job }) => job?.id ?? group.id}
        renderItem={({ item }) => renderEntry(item)}
        windowSize={LIST_WINDOW_SIZE}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  stageDot: { width: 10, height: 10, borderRadius: radii.round },
});
