import { type ReactElement, useEffect } from 'react';
import { useController } from 'react-hook-form';
import type { DirectoryLocation } from '@/api/schema.generated';
import { formatMoney } from '@/lib/money';
import { type BookingValues, UNLISTED_SERVICE_ID } from './booking-schema';
import { ChoiceRow } from './choice-row';

const UNLISTED_OPTION = {
  id: UNLISTED_SERVICE_ID,
  title: 'Something else',
  subtitle: 'Describe it in the note',
  icon: 'comment-dots',
} as const;

export function ServiceChoice({ location }: { location: DirectoryLocation }): ReactElement {
  const { field, fieldState } = useController<BookingValues>({ name: 'serviceId' });
  const { value, onChange } = field;
  // "Book again" can prefill a service that the garage has since archived.
  const isArchived =
    value !== '' && ![...location.services, UNLISTED_OPTION].some(({ id }) => id === value);
  useEffect(() => {
    if (isArchived) {
      onChange('');
    }
  }, [isArchived, onChange]);

  const serviceOptions = location.services.map(({ id, name, price }) => ({
    id,
    title: name,
    subtitle: `From ${formatMoney(price, location.currency)} plus parts and tax`,
    icon: 'wrench' as const,
  }));
  return (
    <ChoiceRow
      prompt="Choose a service"
      icon="wrench"
      items={[...serviceOptions, UNLISTED_OPTION].map(({ id, ...option }) => ({
        ...option,
        isSelected: id === value,
        onPress: () => onChange(id),
      }))}
      errorMessage={fieldState.error?.message}
    />
  );
}
