import type { BodyType, PaintColor } from '@/api/schema.generated';
import type { Option } from '@/components/ui/chips';
import { getDeviceCountryCode } from '@/lib/locale';
import { localizeSpelling } from '@/lib/spelling';

const SALOON_COUNTRY_CODES = ['GB', 'IE'];

export const BODY_TYPE_OPTIONS: Option<BodyType>[] = [
  {
    value: 'sedan',
    label: SALOON_COUNTRY_CODES.includes(getDeviceCountryCode() ?? '') ? 'Saloon' : 'Sedan',
  },
  { value: 'hatchback', label: 'Hatchback' },
  { value: 'suv', label: 'SUV' },
  { value: 'pickup', label: 'Pickup' },
  { value: 'van', label: 'Van' },
  { value: 'motorcycle', label: 'Motorcycle' },
];

export const PAINT_OPTIONS: Option<PaintColor>[] = [
  { value: 'white', label: 'White' },
  { value: 'silver', label: 'Silver' },
  { value: 'gray', label: localizeSpelling('Grey') },
  { value: 'black', label: 'Black' },
  { value: 'brown', label: 'Brown' },
  { value: 'blue', label: 'Blue' },
  { value: 'green', label: 'Green' },
  { value: 'yellow', label: 'Yellow' },
  { value: 'orange', label: 'Orange' },
  { value: 'red', label: 'Red' },
];

export function getOptionLabel<Value extends string>(
  options: Option<Value>[],
  value: Value,
): string {
  return options.find((option) => option.value === value)?.label ?? value;
}
