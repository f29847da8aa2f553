import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { JobSummary } from '@/api/schema.generated';
import { PushRegistrationPrompt } from '@/components/account/push-prompt';
import { useOpenJobs } from '@/components/jobs/use-open-jobs';
import { OwnHoursRow } from '@/components/time/own-hours-row';
import { ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { useIsMechanic } from '@/context/account-context';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { AppointmentsSection } from './appointments-section';
import { AttentionSection } from './attention-section';
import { LowStockSection } from './low-stock-section';
import { OwnWorkSection } from './own-work-section';
import { SetupSection } from './setup-section';
import { StageCounts } from './stage-counts';

function JobSections({ jobs }: { jobs: JobSummary[] }): ReactElement {
  return useIsMechanic() ? (
    <>
      <OwnWorkSection jobs={jobs} />
      <Section title="Workshop">
        <StageCounts jobs={jobs} />
      </Section>
      <ListCard>
        <OwnHoursRow />
      </ListCard>
    </>
  ) : (
    <>
      <StageCounts jobs={jobs} />
      <AttentionSection jobs={jobs} />
    </>
  );
}

export function OverviewSegment(): ReactElement {
  const query = useOpenJobs(useSelectedLocation()?.id);
  const isWide = useIsWideWindow();
  const Layout = isWide ? Row : Column;
  // One state replaces all sections, which would each report the same connection failure.
  return (
    <QueryState query={query}>
      {(jobs) => (
        <ScrollContent>
          <Layout gap={isWide ? 'xl' : 'md'} align="stretch">
            <Column isFlexible={isWide}>
              <SetupSection position="top" />
              {Platform.OS !== 'web' && <PushRegistrationPrompt />}
              <JobSections jobs={jobs} />
            </Column>
            <Column isFlexible={isWide}>
              <AppointmentsSection />
              <LowStockSection />
              <SetupSection position="bottom" />
            </Column>
          </Layout>
        </ScrollContent>
      )}
    </QueryState>
  );
}
