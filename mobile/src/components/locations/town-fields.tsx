import { type ReactElement, useState } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useLocalitySuggestions } from '@/api/directory';
import type { LocalitySuggestion, Location } from '@/api/schema.generated';
import { FieldRow } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import { ListCard } from '@/components/ui/card';
import { sizes } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { formatLocalityArea } from '@/lib/addresses';
import { localizeSpelling } from '@/lib/spelling';
import { LocalityRow } from './locality-row';
import { findSelectedLocality, type LocationValues } from './location-schema';

const MAX_SUGGESTION_COUNT = 5;

/** The space under a focused input that keeps the first suggestions above the keyboard. */
export const SUGGESTIONS_KEYBOARD_OFFSET = 2 * sizes.row;

interface TownSuggestionsProps {
  town: string;
  countryCode: string;
  onSelect: (locality: LocalitySuggestion) => void;
}

function TownSuggestions({
  town,
  countryCode,
  onSelect,
}: TownSuggestionsProps): ReactElement | null {
  const search = useDebouncedValue(town);
  const { data = [] } = useLocalitySuggestions({ search, countryCode, isCountryOnly: 'true' });
  const towns = data.filter(({ postcode }) => postcode === null);
  // Every town of the first suggestion's name is listed, because more letters cannot narrow them.
  const visibleTowns = towns.filter(
    (locality, index) => index < MAX_SUGGESTION_COUNT || locality.town === towns[0]?.town,
  );
  if (visibleTowns.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {visibleTowns.map((locality) => (
        <LocalityRow key={locality.id} locality={locality} onSelect={onSelect} />
      ))}
    </ListCard>
  );
}

/** The town and postcode inputs. Suggestions remain visible until one is selected. */
export function TownFields({ savedLocation }: { savedLocation?: Location }): ReactElement {
  const { control, setValue } = useFormContext<LocationValues>();
  const { errors } = useFormState({ control, name: 'town' });
  const { field } = useController({ control, name: 'locality' });
  const [townText, countryCode] = useWatch({ control, name: ['town', 'countryCode'] });
  const [wasFocused, setWasFocused] = useState(false);
  const town = townText.trim();
  const selectedLocality = findSelectedLocality({ town, countryCode, locality: field.value });
  const isSavedTown = town === savedLocation?.town && countryCode === savedLocation.countryCode;
  const savedRegion = isSavedTown ? (savedLocation.region ?? undefined) : undefined;
  const isEditing = !isSavedTown || wasFocused || errors.town !== undefined;

  function selectLocality(locality: LocalitySuggestion): void {
    field.onChange(locality);
    setValue('town', locality.addressTown, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="town"
          label={localizeSpelling('Town')}
          kind="name"
          hint={selectedLocality ? formatLocalityArea(selectedLocality) : savedRegion}
          onFocus={() => setWasFocused(true)}
        />
        <TextField
          control={control}
          name="postcode"
          label={countryCode === 'US' ? 'ZIP code' : 'Postcode'}
          kind="code"
          autoComplete="postal-code"
        />
      </FieldRow>
      {isEditing && town !== '' && !selectedLocality && (
        <TownSuggestions
          key={countryCode}
          town={town}
          countryCode={countryCode}
          onSelect={selectLocality}
        />
      )}
    </>
  );
}
