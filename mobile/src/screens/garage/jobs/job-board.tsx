import type { ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { formatRemainingHours } from '@/components/jobs/job-messages';
import { useScrollBottomPadding } from '@/components/ui/floating-button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { getInitialsColor } from '@/components/ui/tiles';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { colors, spacing } from '@/constants/theme';
import { BoardCard } from './board-card';
import type { JobGroupsProps } from './grouped-job-list';
import type { JobGroup } from './job-groups';

function getGroupColor({ stage, mechanicName }: JobGroup): string {
  if (stage) {
    return STAGE_APPEARANCE[stage].color;
  }
  return mechanicName ? getInitialsColor(mechanicName) : colors.warning;
}

function BoardColumn({
  group,
  onAssign,
}: Pick<JobGroupsProps, 'onAssign'> & { group: JobGroup }): ReactElement {
  const refreshControl = useRefreshControl();
  const paddingBottom = useScrollBottomPadding();
  const color = getGroupColor(group);
  const hoursText = formatRemainingHours(group.jobs);
  return (
    <View style={styles.column}>
      <Row gap="xs" style={[styles.heading, { borderBottomColor: color }]}>
        <Text variant="label" role="heading" numberOfLines={1} style={styles.title}>
          {group.title}
        </Text>
        <Text variant="label" color={color} style={styles.count}>
          {group.jobs.length}
        </Text>
        {hoursText !== null && (
          <Text variant="caption" style={styles.count}>{`· ${hoursText}`}</Text>
        )}
      </Row>
      <FlatList
        data={group.jobs}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => (
          <BoardCard job={item} isStageVisible={!group.stage} onAssign={onAssign} />
        )}
        showsVerticalScrollIndicator={false}
        windowSize={LIST_WINDOW_SIZE}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

/** One virtualized column per group. It scrolls horizontally when the columns do not fit. */
export function JobBoard({ groups, onAssign }: JobGroupsProps): ReactElement {
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.board}>
      {groups.map((group) => (
        <BoardColumn key={group.id} group={group} onAssign={onAssign} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  column: { flexGrow: 1, width: 160, maxWidth: 320 },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm, borderBottomWidth: 2 },
  title: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
