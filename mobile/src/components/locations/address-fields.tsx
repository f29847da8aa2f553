import { getCountryDataList } from 'countries-list';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Location } from '@/api/schema.generated';
import { SelectField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { getPhoneLibrary } from '@/lib/phone-library';
import type { LocationValues } from './location-schema';
import { TownFields } from './town-fields';

function listCountryOptions(): { value: string; label: string }[] {
  return getCountryDataList()
    .filter((country) => getPhoneLibrary().isSupportedCountry(country.iso2))
    .map((country) => ({ value: country.iso2, label: country.name }))
    .sort((first, second) => (first.label < second.label ? -1 : 1));
}

export function AddressFields({ savedLocation }: { savedLocation?: Location }): ReactElement {
  const { control, getValues } = useFormContext<LocationValues>();
  const [areCoordinatesVisible, setAreCoordinatesVisible] = useState(() =>
    getValues(['lat', 'lng']).some(Boolean),
  );
  return (
    <>
      <SelectField
        control={control}
        name="countryCode"
        label="Country"
        options={listCountryOptions()}
      />
      <TextField
        control={control}
        name="address"
        label="Street address"
        kind="name"
        autoComplete="street-address"
      />
      <TownFields savedLocation={savedLocation} />
      {areCoordinatesVisible ? (
        <FieldRow>
          <TextField
            control={control}
            name="lat"
            label="Latitude"
            kind="signedDecimal"
            placeholder={savedLocation ? undefined : '43.6756'}
            hint={savedLocation && `Now ${savedLocation.lat}`}
          />
          <TextField
            control={control}
            name="lng"
            label="Longitude"
            kind="signedDecimal"
            placeholder={savedLocation ? undefined : '-79.4046'}
            hint={savedLocation && `Now ${savedLocation.lng}`}
          />
        </FieldRow>
      ) : (
        <Row>
          <Button
            label={savedLocation ? 'Edit coordinates' : 'Add coordinates'}
            icon="crosshair"
            variant="link"
            isCompact
            onPress={() => setAreCoordinatesVisible(true)}
          />
        </Row>
      )}
      <TextField
        control={control}
        name="phone"
        label="Garage phone (optional)"
        kind="phone"
        hint="Customers can call it from their repair page."
      />
    </>
  );
}
