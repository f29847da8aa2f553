import { isPast } from 'date-fns/isPast';
import * as yup from 'yup';
import type { Location } from '@/api/schema.generated';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';
import { getInstant } from '@/lib/dates';
import { longTextSchema } from '@/lib/field-schemas';

export interface JobValues {
  mechanicId: string | null;
  odometer: number;
  complaint: string;
  /** Blank when no time is promised. */
  promisedDate: string;
  promisedTime: string;
}

/** Reads `promisedDate` and `promisedTime` in the time zone of `locationId`. */
export function getPromisedInstant(
  { locationId, promisedDate, promisedTime }: JobValues & { locationId: string },
  locations: Location[],
): string | null {
  const location = locations.find(({ id }) => id === locationId);
  return location && promisedDate && promisedTime
    ? getInstant(promisedDate, promisedTime, location.timeZone).toISOString()
    : null;
}

export function createJobSchema(locations: Location[]): yup.ObjectSchema<JobValues> {
  return yup.object({
    mechanicId: yup.string().nullable().defined(),
    odometer: odometerSchema,
    complaint: longTextSchema.required('Describe what the customer reported'),
    promisedDate: yup.string().defined(),
    promisedTime: yup
      .string()
      .defined()
      .test('future', 'Choose a later time', (_time, { parent }) => {
        const instant = getPromisedInstant(parent, locations);
        return parent.promisedDate === '' || (instant !== null && !isPast(instant));
      }),
  });
}
