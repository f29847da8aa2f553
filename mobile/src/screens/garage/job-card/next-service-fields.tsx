import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import * as yup from 'yup';
import type { NextServiceInput, OdometerUnit, ServicePlan } from '@/api/schema.generated';
import { DateTimeField, SwitchField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import { formatDueLimits } from '@/components/reminders/reminder-messages';
import { Banner } from '@/components/ui/banner';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';
import { colors } from '@/constants/theme';
import { createNumberSchema } from '@/lib/field-schemas';
import { formatDistance } from '@/lib/vehicles';

export const nextServiceSchema = yup.object({
  odometer: odometerSchema,
  hasNextService: yup.boolean().required(),
  dueDate: yup.string().defined(),
  distance: createNumberSchema({ min: 1, max: 999_999 }).when(
    'hasNextService',
    ([hasNextService], schema) => (hasNextService ? schema : schema.transform(() => undefined)),
  ),
});
type NextServiceValues = yup.InferType<typeof nextServiceSchema>;

/** The job's reminder, or the defaults if it has none. */
export function createNextServiceValues(plan: ServicePlan): NextServiceValues {
  const { odometer, nextService } = plan;
  return {
    odometer,
    hasNextService: nextService !== null || !plan.retainedReminder,
    dueDate: nextService?.dueDate ?? plan.defaultDueDate ?? '',
    distance: nextService?.dueOdometer
      ? nextService.dueOdometer - odometer
      : (plan.defaultDistance ?? undefined),
  };
}

/** A blank field is omitted, so the server applies its default. */
export function createNextServiceInput({
  odometer,
  hasNextService,
  dueDate,
  distance,
}: NextServiceValues): NextServiceInput | null {
  return hasNextService
    ? { dueDate: dueDate || undefined, dueOdometer: distance && odometer + distance }
    : null;
}

function getSwitchHint(plan: ServicePlan | undefined, unit: OdometerUnit): string {
  if (plan?.retainedReminder) {
    const { title } = plan.retainedReminder;
    return `${title} already has a reminder. ${formatDueLimits(plan.retainedReminder, unit)}.`;
  }
  return plan?.serviceName ? 'Reminders for other work stay.' : 'Switch this off for a minor job.';
}

export function NextServiceFields({
  unit,
  plan,
}: {
  unit: OdometerUnit;
  plan?: ServicePlan;
}): ReactElement {
  const { control } = useFormContext<NextServiceValues>();
  const values = useWatch({ control });
  const input = nextServiceSchema.isValidSync(values)
    ? createNextServiceInput(nextServiceSchema.cast(values))
    : null;
  return (
    <>
      <SwitchField
        control={control}
        name="hasNextService"
        label={`Remind about the next ${plan?.serviceName ?? 'service'}`}
        hint={getSwitchHint(plan, unit)}
      />
      {values.hasNextService && (
        <FieldRow>
          <DateTimeField control={control} name="dueDate" label="Due on" mode="date" />
          <TextField
            control={control}
            name="distance"
            label="Or after"
            hint={input?.dueOdometer ? `At ${formatDistance(input.dueOdometer, unit)}` : undefined}
            placeholder={plan?.defaultDistance === null ? 'No limit' : 'Standard'}
            kind="integer"
            unit={unit}
          />
        </FieldRow>
      )}
      {plan?.otherReminders.map((reminder, index) => (
        <Banner
          key={index}
          icon="bell"
          color={colors.success}
          message={`${reminder.title} has its own reminder. ${formatDueLimits(reminder, unit)}.`}
        />
      ))}
    </>
  );
}
