import type { ChangeEntry, FieldChange } from '@/api/schema.generated';
import { FIELD_FORMATS } from './field-formats';
import type { FormatContext } from './value-formatters';

/** These describe the change itself, so they have no old value. */
const ANNOTATION_FIELDS: FieldChange['name'][] = ['reason', 'responseChannel', 'duplicateName'];
/** Omitted for a created or deleted record, where they repeat `subject` or a default. */
const UPDATE_ONLY_FIELDS: FieldChange['name'][] = [
  'description',
  'title',
  'name',
  'plate',
  'taxable',
  'odometerUnit',
  'hours',
];

export interface FieldMessage {
  label: string;
  /** Set only when `text` replaced it. */
  oldText?: string;
  text: string;
}

/** States only the items that differ. */
function describeListChange(label: string, oldItems: string[], newItems: string[]): FieldMessage {
  const removedText = oldItems.filter((item) => !newItems.includes(item)).join(', ');
  const addedText = newItems.filter((item) => !oldItems.includes(item)).join(', ');
  if (removedText && addedText) {
    return { label, oldText: removedText, text: addedText };
  }
  if (removedText || addedText) {
    return { label: `${label} ${addedText ? 'added' : 'removed'}`, text: addedText || removedText };
  }
  return { label, text: 'Updated' };
}

export function listFieldMessages(
  { action, fields }: Pick<ChangeEntry, 'action' | 'fields'>,
  context: FormatContext,
): FieldMessage[] {
  const isUpdate = action === 'updated';
  return fields.flatMap(({ name, oldValue, newValue }) => {
    const format = FIELD_FORMATS[name];
    if (!format || (!isUpdate && UPDATE_ONLY_FIELDS.includes(name))) {
      return [];
    }
    const [label, formatValue] = format;
    // The API types a value as unknown, because its type depends on `name`.
    const formatItems = (value: unknown): string[] =>
      [value ?? []].flat().map((item) => formatValue(item as never, context));
    if (!isUpdate || ANNOTATION_FIELDS.includes(name)) {
      return { label, text: formatItems(newValue ?? oldValue).join(', ') };
    }
    if (Array.isArray(newValue ?? oldValue)) {
      return describeListChange(label, formatItems(oldValue), formatItems(newValue));
    }
    const [oldText = 'None'] = formatItems(oldValue);
    const [text = 'None'] = formatItems(newValue);
    return oldText === text ? { label, text: 'Replaced' } : { label, oldText, text };
  });
}
