import { type ReactElement, useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { DirectoryLocation } from '@/api/schema.generated';
import { FieldError } from '@/components/form/field-frame';
import { AmountText } from '@/components/money/amount-text';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { RadioRow } from '@/components/ui/radio-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';
import { describePriceTax, formatServiceDetails } from '../garages/service-messages';
import { type BookingValues, UNLISTED_SERVICE_ID } from './booking-schema';

/** Leaves room for the day strip on the first screen. */
const COLLAPSED_SERVICE_COUNT = 2;

interface ServiceChoiceProps {
  location: DirectoryLocation;
  title?: string;
}

export function ServiceChoice({
  location,
  title = 'What do you need?',
}: ServiceChoiceProps): ReactElement {
  const { services, currency } = location;
  const { field, fieldState } = useController<BookingValues>({ name: 'serviceId' });
  const { value, onChange } = field;
  const [prefilledId] = useState(value);
  const [isExpanded, setIsExpanded] = useState(false);

  // "Book again" can prefill a service that the garage has since archived.
  const isArchived =
    value !== '' && value !== UNLISTED_SERVICE_ID && !services.some(({ id }) => id === value);
  useEffect(() => {
    if (isArchived) {
      onChange('');
    }
  }, [isArchived, onChange]);

  const visibleServices = [
    ...services.filter(({ id }) => id === prefilledId),
    ...services.filter(({ id }) => id !== prefilledId),
  ].slice(0, isExpanded ? undefined : COLLAPSED_SERVICE_COUNT);
  return (
    <Section title={title}>
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label="Service">
        <ListCard>
          {visibleServices.map((service) => (
            <RadioRow
              key={service.id}
              title={service.name}
              subtitle={formatServiceDetails(service)}
              trailing={<AmountText amount={service.price} currency={currency} variant="label" />}
              isSelected={service.id === value}
              onPress={() => onChange(service.id)}
            />
          ))}
          <RadioRow
            title="Something else"
            subtitle="Describe it in the note"
            isSelected={value === UNLISTED_SERVICE_ID}
            onPress={() => onChange(UNLISTED_SERVICE_ID)}
          />
          {services.length > 0 && (
            <Row
              gap="xs"
              justify="space-between"
              isWrapping
              style={{ minHeight: sizes.touchTarget, alignContent: 'center' }}
            >
              {visibleServices.length < services.length && (
                <Button
                  label="All services"
                  variant="link"
                  isCompact
                  onPress={() => setIsExpanded(true)}
                />
              )}
              <Text variant="caption">{describePriceTax(location)}</Text>
            </Row>
          )}
        </ListCard>
      </View>
    </Section>
  );
}
