import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type ReportName, useHoursFile, useReportFile } from '@/api/reports';
import type { ApiQuery } from '@/api/use-api-query';
import { PeriodControl } from '@/components/periods/period-control';
import { formatPeriod, type Period } from '@/components/periods/period-rules';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { QueryState } from '@/components/ui/query-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { readableWidth } from '@/constants/theme';
import { useReportScope } from './use-report-scope';

export interface PeriodProps {
  period: Period;
  /** Without it, `period` is fixed. */
  onPeriodChange?: (period: Period) => void;
}

interface ReportLayoutProps<Report> extends PeriodProps {
  reportName: ReportName | 'hours';
  query: ApiQuery<Report>;
  children: (report: Report) => ReactNode;
}

function ShareReportButton({
  reportName,
  period,
}: {
  reportName: ReportName;
  period: Period;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { locationId, range } = useReportScope(period);
  const filter = reportName === 'receivables' ? { locationId } : { locationId, ...range };
  const baseName = [reportName, ...new Set([range.from, range.to])].join('-');
  const pdfFile = useReportFile(reportName, 'pdf', filter, baseName);
  const csvFile = useReportFile(reportName, 'csv', filter, baseName);
  return (
    <>
      <IconButton icon="share" label="Share this report" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <MenuSheet
          title="Share this report"
          items={[
            {
              title: 'PDF',
              subtitle: 'To read, print or file',
              icon: 'file-lines',
              onPress: pdfFile.shareFile,
            },
            {
              title: 'CSV',
              subtitle: 'For a spreadsheet or your accountant',
              icon: 'table',
              onPress: csvFile.shareFile,
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ShareHoursButton({ period }: { period: Period }): ReactElement {
  const { locationId, range } = useReportScope(period);
  const { shareFile } = useHoursFile({ locationId, ...range }, `hours-${range.from}-${range.to}`);
  return <IconButton icon="share" label="Share the CSV for payroll" onPress={shareFile} />;
}

export function ReportLayout<Report>({
  reportName,
  period,
  onPeriodChange,
  query,
  children,
}: ReportLayoutProps<Report>): ReactElement {
  const { today } = useReportScope(period);
  const shareButton =
    reportName === 'hours' ? (
      <ShareHoursButton period={period} />
    ) : (
      <ShareReportButton reportName={reportName} period={period} />
    );
  return (
    <ScrollContent>
      <Column style={styles.content}>
        {onPeriodChange ? (
          <PeriodControl
            period={period}
            today={today}
            onChange={onPeriodChange}
            trailing={shareButton}
          />
        ) : (
          <Row>
            <Text variant="section" role="heading" isFlexible>
              {formatPeriod(period, today)}
            </Text>
            {shareButton}
          </Row>
        )}
        <QueryState query={query} shape="report" isInline>
          {children}
        </QueryState>
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { ...readableWidth, flexGrow: 1 },
});
