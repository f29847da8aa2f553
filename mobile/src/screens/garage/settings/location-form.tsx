import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTimeZones } from '@/api/locations';
import type { Location } from '@/api/schema.generated';
import { SelectField } from '@/components/form/choice-fields';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import type { AppForm } from '@/components/form/use-app-form';
import { AddressFields } from '@/components/locations/address-fields';
import { ScheduleFields } from '@/components/locations/schedule-fields';
import { SUGGESTIONS_KEYBOARD_OFFSET } from '@/components/locations/town-fields';
import { Section } from '@/components/ui/section';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getCalendarDate } from '@/lib/dates';
import { localizeSpelling } from '@/lib/spelling';
import { ClosureDatesSection } from './closure-dates-section';
import type { LocationFormValues } from './location-form-schema';
import { LocationTaxesSection } from './location-taxes-section';

interface LocationFormProps {
  form: AppForm<LocationFormValues>;
  /** Absent for a new location. */
  location?: Location;
}

/** Formats `America/New_York` as "New York time". An empty string selects the server's default. */
function formatTimeZone(timeZone: string): string {
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return timeZone ? `${cityName} time` : localizeSpelling('Same as the town');
}

function TimeZoneField({ form: { control }, location }: LocationFormProps): ReactElement {
  const [countryCode, timeZone] = useWatch({ control, name: ['countryCode', 'timeZone'] });
  const { data = [], isError, isPaused } = useTimeZones(countryCode);
  const timeZones = new Set([location?.timeZone ?? '', ...data.map(({ id }) => id), timeZone]);
  return (
    <SelectField
      control={control}
      name="timeZone"
      label="Time zone"
      isSearchable
      options={[...timeZones].map((value) => ({ value, label: formatTimeZone(value) }))}
      hint={
        isError || isPaused
          ? 'The list of time zones needs a connection.'
          : localizeSpelling('It follows the town, unless you choose another one.')
      }
    />
  );
}

export function LocationForm({ form, location }: LocationFormProps): ReactElement {
  const now = useCurrentTime();
  const today = location ? getCalendarDate(now, location.timeZone) : lightFormat(now, 'yyyy-MM-dd');
  return (
    <FormContent
      form={form}
      submitLabel="Save location"
      keyboardOffset={SUGGESTIONS_KEYBOARD_OFFSET}
    >
      <TextField
        control={form.control}
        name="name"
        label="Location name"
        kind="name"
        hint="Such as the street or the district."
      />
      <AddressFields savedLocation={location} />
      <TimeZoneField form={form} location={location} />
      <Section title="Hours and capacity">
        <ScheduleFields />
      </Section>
      <ClosureDatesSection control={form.control} today={today} />
      <LocationTaxesSection control={form.control} savedTaxes={location?.taxes} />
    </FormContent>
  );
}
