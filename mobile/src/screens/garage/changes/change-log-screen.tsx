import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useChangeAuthors, useChanges } from '@/api/changes';
import type { ChangeEntry } from '@/api/schema.generated';
import { PeriodControl } from '@/components/periods/period-control';
import { getDateRange, type Period } from '@/components/periods/period-rules';
import { Column, Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SelectInput } from '@/components/ui/select-input';
import { useCurrentGarage } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getCalendarDate } from '@/lib/dates';
import { CHANGE_KIND_OPTIONS } from './change-messages';
import { ChangeRow } from './change-row';

const KIND_OPTIONS = [
  { value: '', label: 'All changes' },
  ...CHANGE_KIND_OPTIONS.map(({ value, label }) => ({ value, label })),
];

export function ChangeLogScreen(): ReactElement {
  const navigation = useNavigation();
  const { currency, locations } = useCurrentGarage();
  const timeZone = locations[0]?.timeZone ?? 'UTC';
  const now = useCurrentTime();
  const today = getCalendarDate(now, timeZone);
  const [staffId, setStaffId] = useState('');
  const [kind, setKind] = useState('');
  const [period, setPeriod] = useState<Period>();
  const isFiltered = Boolean(staffId || kind || period);
  const query = useChanges({
    staffId: staffId || undefined,
    kind: CHANGE_KIND_OPTIONS.find(({ value }) => value === kind)?.value,
    ...(period && getDateRange(period, today)),
  });
  const authorOptions = (useChangeAuthors().data ?? []).map(({ id, name, isFormer }) => ({
    value: id,
    label: isFormer ? `${name} (left)` : name,
  }));

  function createOpenAction({ jobId, customerId }: ChangeEntry): (() => void) | undefined {
    if (jobId) {
      return () => navigation.navigate('JobCard', { jobId });
    }
    return customerId ? () => navigation.navigate('Customer', { customerId }) : undefined;
  }

  const toolbar = (
    <Column gap="xs">
      <PeriodControl
        period={period}
        today={today}
        onChange={setPeriod}
        onClear={() => setPeriod(undefined)}
      />
      <Row gap="sm">
        <Column isFlexible>
          <SelectInput
            label="Person"
            options={[{ value: '', label: 'Everyone' }, ...authorOptions]}
            value={staffId}
            onChange={setStaffId}
          />
        </Column>
        <Column isFlexible>
          <SelectInput label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
        </Column>
      </Row>
    </Column>
  );

  return (
    <Screen header={<ScreenHeader title="Record of changes" />}>
      <PagedList
        query={query}
        toolbar={toolbar}
        isFiltered={isFiltered}
        isDivided
        renderItem={(change) => (
          <ChangeRow
            change={change}
            now={now}
            currency={currency}
            timeZone={timeZone}
            onPress={createOpenAction(change)}
          />
        )}
        emptyState={{
          icon: 'clock-rotate-left',
          title: isFiltered ? 'No matching changes' : 'No changes yet',
          message: isFiltered
            ? 'Try another person, kind or period.'
            : 'Changes to work, prices, payments, customers and settings appear here, with who made them.',
        }}
      />
    </Screen>
  );
}
