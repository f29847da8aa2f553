import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { ImportedService, VehicleJob } from '@/api/schema.generated';
import { useImportedServices, useVehicleJobs } from '@/api/vehicle-history';
import { LoadMoreButton } from '@/components/ui/load-more-button';
import { QueryState } from '@/components/ui/query-state';
import { StateMessage, type StateMessageProps } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { Timeline, type TimelineEntry } from '@/components/ui/timeline';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { colors } from '@/constants/theme';
import { useIsAdmin } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarDate, formatDay } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';
import { formatDistance } from '@/lib/vehicles';
import { ImportedServiceSheet } from './imported-service-sheet';

function formatJobDetail(job: VehicleJob, now: Date): string {
  const { label } = STAGE_APPEARANCE[job.stage];
  if (job.isOpen) {
    return joinDetails(label, job.number);
  }
  return joinDetails(
    `${label} ${formatDay(job.stageChangedAt, job.timeZone, now)}`,
    formatDistance(job.odometerIn, job.odometerUnit),
    job.mechanicName && getFirstName(job.mechanicName),
  );
}

function createImportedEntry(service: ImportedService): TimelineEntry {
  const { odometer, total, documentNumber, nextDueDate } = service;
  const footerText = joinDetails(
    documentNumber && `No. ${documentNumber}`,
    nextDueDate && `Next due ${formatCalendarDate(nextDueDate)}`,
  );
  return {
    id: service.id,
    color: colors.textMuted,
    title: service.description,
    amountLabel: total === null ? undefined : formatMoney(total, service.currency),
    detail: joinDetails(
      formatCalendarDate(service.date),
      odometer === null ? null : formatDistance(odometer, service.odometerUnit),
      'imported',
    ),
    footer: footerText !== '' && <Text variant="caption">{footerText}</Text>,
  };
}

interface VehicleJobTimelineProps {
  /** A job of any other customer is labelled as a previous owner's. */
  customerId: string;
  vehicleId: string;
  search?: string;
  emptyState: StateMessageProps;
}

/** Lists the jobs, and after their last page the imported services. */
export function VehicleJobTimeline({
  customerId,
  vehicleId,
  search,
  emptyState,
}: VehicleJobTimelineProps): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const jobsQuery = useVehicleJobs(customerId, vehicleId, search);
  const importedQuery = useImportedServices(customerId, vehicleId, search);
  const services = jobsQuery.hasNextPage ? [] : (importedQuery.data ?? []);
  const isAdmin = useIsAdmin();
  const [editedService, setEditedService] = useState<ImportedService | null>(null);
  const importedEntries = services.map((service) => ({
    ...createImportedEntry(service),
    onPress: isAdmin ? () => setEditedService(service) : undefined,
  }));

  function createEntry(job: VehicleJob): TimelineEntry {
    const hasAmount = job.invoice !== null || (job.stage !== 'cancelled' && job.total > 0);
    return {
      id: job.id,
      color: STAGE_APPEARANCE[job.stage].color,
      title: job.description,
      amountLabel: hasAmount ? formatMoney(job.total, job.currency) : undefined,
      detail: formatJobDetail(job, now),
      footer: job.customerId !== customerId && (
        <Text variant="caption">Previous owner: {job.customerName}</Text>
      ),
      onPress: () => navigation.navigate('JobCard', { jobId: job.id }),
    };
  }

  return (
    <QueryState query={jobsQuery} isInline>
      {(jobs) => {
        const entries = [...jobs.map(createEntry), ...importedEntries];
        const isEmpty = entries.length === 0;
        return (
          <>
            {!isEmpty && <Timeline entries={entries} />}
            <LoadMoreButton
              query={jobsQuery.hasNextPage ? jobsQuery : importedQuery}
              label="Show earlier jobs"
            />
            {(isEmpty || importedQuery.isError) && (
              <QueryState query={importedQuery} isInline>
                {() => isEmpty && <StateMessage {...emptyState} />}
              </QueryState>
            )}
            {editedService && (
              <ImportedServiceSheet
                service={services.find(({ id }) => id === editedService.id) ?? editedService}
                onClose={() => setEditedService(null)}
              />
            )}
          </>
        );
      }}
    </QueryState>
  );
}
