import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useServicePlan, useUpdateServicePlan } from '@/api/reminders';
import type { Job, ServicePlan } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { DEFAULT_REMINDER_TITLE, formatDueLimits } from '@/components/reminders/reminder-messages';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatDistance } from '@/lib/vehicles';
import {
  createNextServiceInput,
  createNextServiceValues,
  NextServiceFields,
  nextServiceSchema,
} from './next-service-fields';

interface NextServiceSheetProps {
  job: Job;
  plan: ServicePlan;
  onClose: () => void;
}

function NextServiceSheet({ job, plan, onClose }: NextServiceSheetProps): ReactElement {
  const updateServicePlan = useUpdateServicePlan(job.id);
  const defaultValues = createNextServiceValues(plan);
  const form = useAppForm({
    schema: nextServiceSchema,
    defaultValues,
    serverValues: defaultValues,
    onSubmit: (values) => updateServicePlan({ nextService: createNextServiceInput(values) }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={plan.serviceName ?? DEFAULT_REMINDER_TITLE}
      subtitle={`Delivered at ${formatDistance(plan.odometer, job.odometerUnit)}`}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <FormProvider {...form}>
        <NextServiceFields unit={job.odometerUnit} plan={plan} />
      </FormProvider>
    </FormSheet>
  );
}

function formatPlan({ nextService, retainedReminder }: ServicePlan, job: Job): string {
  const limits = nextService ?? retainedReminder;
  return limits ? formatDueLimits(limits, job.odometerUnit) : 'No reminder';
}

/** The reminders of a delivered job. */
export function NextServiceRow({ job }: { job: Job }): ReactElement {
  const query = useServicePlan(job.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <QueryState query={query} isInline>
      {(plan) => (
        <>
          <ListCard>
            <ListRow
              title={plan.serviceName ?? DEFAULT_REMINDER_TITLE}
              subtitle={formatPlan(plan, job)}
              leading={<IconTile icon="bell" color={colors.success} />}
              onPress={() => setIsSheetOpen(true)}
            />
            {plan.otherReminders.map((reminder, index) => (
              <ListRow
                key={index}
                title={reminder.title}
                subtitle={formatDueLimits(reminder, job.odometerUnit)}
                leading={<IconTile icon="bell" color={colors.success} />}
              />
            ))}
          </ListCard>
          {isSheetOpen && (
            <NextServiceSheet job={job} plan={plan} onClose={() => setIsSheetOpen(false)} />
          )}
        </>
      )}
    </QueryState>
  );
}
