import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useVehicleModels } from '@/api/customers';
import { Chips } from '@/components/ui/chips';
import { normalizeSearchText } from '@/lib/search-text';
import type { IntakeValues } from './intake-schema';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the first spelling of each of `names` that starts with `prefix`. */
function listCompletions(names: string[], prefix: string): string[] {
  const keys = names.map(normalizeSearchText);
  const normalizedPrefix = normalizeSearchText(prefix);
  return [...new Set(keys)]
    .filter((key) => key.startsWith(normalizedPrefix))
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap((key) => names[keys.indexOf(key)] ?? []);
}

/** Suggests the garage's makes, and its models once `make` is one of them. */
export function ModelSuggestions(): ReactElement | null {
  const { control, setValue } = useFormContext<IntakeValues>();
  const [make, model] = useWatch({ control, name: ['make', 'model'] });
  const { data: allModels = [] } = useVehicleModels();
  const makeKey = normalizeSearchText(make);
  const makeModels = allModels.filter((entry) => normalizeSearchText(entry.make) === makeKey);
  const { fieldName, value, entries } =
    makeModels.length > 0
      ? { fieldName: 'model' as const, value: model, entries: makeModels }
      : { fieldName: 'make' as const, value: make, entries: allModels };
  const suggestions = listCompletions(
    entries.map((entry) => entry[fieldName]),
    value,
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Chips
      key={fieldName}
      label={`Suggested ${fieldName}s`}
      options={suggestions.map((name) => ({ value: name, label: name }))}
      value={value}
      onChange={(name) => setValue(fieldName, name, { shouldDirty: true, shouldValidate: true })}
    />
  );
}
