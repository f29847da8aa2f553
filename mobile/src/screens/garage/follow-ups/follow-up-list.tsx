import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFollowUpCount, useFollowUps, useSetFollowUpStatus } from '@/api/follow-ups';
import type { FollowUp, FollowUpKind, FollowUpStatusInput } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { Chips, type Option } from '@/components/ui/chips';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { addCalendarDays, formatShortDate, getCalendarDate } from '@/lib/dates';
import { FollowUpCard } from './follow-up-card';
import { formatCountLabel } from './follow-up-messages';
import { useFollowUpText } from './use-follow-up-text';

type Filter = FollowUpKind | 'all' | 'dismissed';

const FILTER_OPTIONS: Option<Filter>[] = [
  { value: 'service_due', label: 'Service due' },
  { value: 'declined_work', label: 'Declined' },
  { value: 'unanswered_quote', label: 'Quotes' },
  { value: 'overdue_invoice', label: 'Invoices' },
  { value: 'dismissed', label: 'Snoozed or done' },
];

const EMPTY_MESSAGES: Record<Filter, string> = {
  all: 'Due services, declined work, unanswered quotes and overdue invoices appear here.',
  service_due: 'Vehicles appear here two weeks before their next service.',
  declined_work: 'Work that a customer declined appears here once the vehicle has left.',
  unanswered_quote: 'A quote stays here from when you send it until it’s answered.',
  overdue_invoice: 'An unpaid invoice appears here the day after it’s due.',
  dismissed: 'What you snooze, or marked done in the last 30 days, can be reopened here.',
};

const SNOOZE_OPTIONS = [
  { title: 'Until tomorrow', snoozeDays: 1 },
  { title: 'For 3 days', snoozeDays: 3 },
  { title: 'For a week', snoozeDays: 7 },
  { title: 'For a month', snoozeDays: 30 },
  { title: 'For 3 months', snoozeDays: 90 },
];

export function FollowUpList(): ReactElement {
  const locationId = useSelectedLocation()?.id;
  const now = useCurrentTime();
  const [filter, setFilter] = useState<Filter>('all');
  const [snoozeTarget, setSnoozeTarget] = useState<FollowUp | null>(null);
  const [lastDismissed, setLastDismissed] = useState<FollowUp | null>(null);
  const { data: count } = useFollowUpCount(locationId);
  const query = useFollowUps({
    locationId,
    kind: filter === 'all' || filter === 'dismissed' ? undefined : filter,
    isDismissed: filter === 'dismissed' ? 'true' : undefined,
  });
  // Without open follow-ups, every kind would show an empty list.
  const filterOptions = FILTER_OPTIONS.filter(
    ({ value }) => count?.openCount !== 0 || value === 'dismissed' || value === filter,
  );
  const setStatus = useSetFollowUpStatus();
  const { openTextSheet, textSheet } = useFollowUpText();
  const undoText =
    lastDismissed &&
    `${lastDismissed.status === 'done' ? 'Done' : 'Snoozed'}: ${lastDismissed.customerName}`;
  useAnnouncement(undoText);

  async function changeStatus(followUp: FollowUp, input: FollowUpStatusInput): Promise<void> {
    await setStatus({ id: followUp.id, ...input });
    setLastDismissed(input.status === 'open' ? null : { ...followUp, status: input.status });
  }

  return (
    <>
      <PagedList
        query={query}
        toolbar={
          <Chips<Filter>
            label="Show"
            options={[{ value: 'all', label: formatCountLabel('All', count) }, ...filterOptions]}
            value={filter}
            onChange={setFilter}
          />
        }
        emptyState={{
          icon: 'clipboard-check',
          title: filter === 'dismissed' ? 'Nothing snoozed or done' : 'Nothing to follow up',
          message: EMPTY_MESSAGES[filter],
        }}
        renderItem={(followUp) => (
          <FollowUpCard
            followUp={followUp}
            onText={() => openTextSheet(followUp.id, `Text ${followUp.customerName}`)}
            onSnooze={() => setSnoozeTarget(followUp)}
            onStatusChange={(status) => changeStatus(followUp, { status })}
          />
        )}
      />
      {lastDismissed && (
        <Row role="status" style={styles.undoBar}>
          <Text variant="control" numberOfLines={1} isFlexible>
            {undoText}
          </Text>
          <Button
            label="Undo"
            variant="link"
            isCompact
            onPress={() => changeStatus(lastDismissed, { status: 'open' })}
          />
          <IconButton icon="x" label="Dismiss" onPress={() => setLastDismissed(null)} />
        </Row>
      )}
      {snoozeTarget && (
        <MenuSheet
          title={`Snooze ${snoozeTarget.customerName}`}
          items={SNOOZE_OPTIONS.map(({ title, snoozeDays }) => ({
            title,
            subtitle: formatShortDate(
              addCalendarDays(getCalendarDate(now, snoozeTarget.timeZone), snoozeDays),
            ),
            icon: 'clock',
            onPress: () => changeStatus(snoozeTarget, { status: 'snoozed', snoozeDays }),
          }))}
          onClose={() => setSnoozeTarget(null)}
        />
      )}
      {textSheet}
    </>
  );
}

const styles = StyleSheet.create({
  undoBar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
});
