import { getCountryDataList } from 'countries-list';
import { isSupportedCountry } from 'libphonenumber-js';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { SelectField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { Coordinates } from '@/platform/app-services';
import type { LocationValues } from './location-schema';

const COUNTRY_OPTIONS = getCountryDataList()
  .filter((country) => isSupportedCountry(country.iso2))
  .map((country) => ({ value: country.iso2, label: country.name }))
  .sort((first, second) => (first.label < second.label ? -1 : 1));

export function AddressFields({
  savedCoordinates,
}: {
  savedCoordinates?: Coordinates;
}): ReactElement {
  const { control, getValues } = useFormContext<LocationValues>();
  const [areCoordinatesVisible, setAreCoordinatesVisible] = useState(() =>
    getValues(['lat', 'lng']).some(Boolean),
  );
  return (
    <>
      <SelectField control={control} name="countryCode" label="Country" options={COUNTRY_OPTIONS} />
      <TextField
        control={control}
        name="address"
        label="Street address"
        kind="name"
        autoComplete="street-address"
      />
      <FieldRow>
        <TextField control={control} name="town" label="Town" kind="name" />
        <TextField
          control={control}
          name="postcode"
          label="Postcode"
          kind="code"
          autoComplete="postal-code"
        />
      </FieldRow>
      {areCoordinatesVisible ? (
        <FieldRow>
          <TextField
            control={control}
            name="lat"
            label="Latitude"
            kind="signedDecimal"
            placeholder={savedCoordinates ? undefined : '43.6756'}
            hint={savedCoordinates && `Now ${savedCoordinates.lat}`}
          />
          <TextField
            control={control}
            name="lng"
            label="Longitude"
            kind="signedDecimal"
            placeholder={savedCoordinates ? undefined : '-79.4046'}
            hint={savedCoordinates && `Now ${savedCoordinates.lng}`}
          />
        </FieldRow>
      ) : (
        <Row>
          <Button
            label={savedCoordinates ? 'Edit coordinates' : 'Add coordinates'}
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
