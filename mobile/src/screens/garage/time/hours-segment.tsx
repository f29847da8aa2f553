import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHoursReport } from '@/api/reports';
import type { HoursReport } from '@/api/schema.generated';
import { formatHourCount } from '@/components/time/time-messages';
import { Card, ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { localizeSpelling } from '@/lib/spelling';
import { formatCount } from '@/lib/text';
import { type PeriodProps, ReportLayout } from '../reports/report-layout';
import { useReportScope } from '../reports/use-report-scope';
import { MechanicHoursCard } from './mechanic-hours-card';

function HoursTotal({ label, hourCount }: { label: string; hourCount: number }): ReactElement {
  return (
    <Column gap="none" isFlexible accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="title">{formatHourCount(hourCount)}</Text>
    </Column>
  );
}

function HoursFigures({ report }: { report: HoursReport }): ReactElement {
  const navigation = useNavigation();
  const { from, to, byMechanic, overnightCount } = report;
  if (byMechanic.length === 0) {
    return (
      <StateMessage
        icon="stopwatch"
        title="No hours"
        message={localizeSpelling('Time on jobs and invoiced labour for this period appear here.')}
      />
    );
  }
  return (
    <>
      {overnightCount > 0 && (
        <ListCard>
          <ListRow
            title={`${formatCount(overnightCount, 'timer')} ran overnight`}
            subtitle="Not counted until an admin corrects the time"
            leading={<IconTile icon="moon" color={colors.warning} />}
            onPress={() => navigation.navigate('ClockedHours', { from, to, isOvernight: 'true' })}
          />
        </ListCard>
      )}
      {byMechanic.length > 1 && (
        <Card>
          <Row>
            <HoursTotal label="Clocked" hourCount={report.clockedHours} />
            <HoursTotal label="Billed" hourCount={report.billedHours} />
          </Row>
        </Card>
      )}
      {byMechanic.map((hours) => (
        <MechanicHoursCard key={hours.mechanicId} report={report} hours={hours} />
      ))}
    </>
  );
}

export function HoursSegment(props: PeriodProps): ReactElement {
  const { locationId, range } = useReportScope(props.period);
  const query = useHoursReport({ locationId, ...range });
  return (
    <ReportLayout reportName="hours" query={query} {...props}>
      {(report) => <HoursFigures report={report} />}
    </ReportLayout>
  );
}
