import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomers } from '@/api/customers';
import type { CustomerSummary } from '@/api/schema.generated';
import { formatDueText } from '@/components/reminders/reminder-messages';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { joinDetails } from '@/lib/text';
import { formatModel } from '@/lib/vehicles';
import { startPhoneCall } from '@/platform/phone-call';

const NO_SERVICE_DUE = {
  icon: 'oil-can',
  title: 'Nobody is due',
  message: 'Customers appear here two weeks before their next service.',
} as const;

function ServiceDueRow({ customer }: { customer: CustomerSummary }): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isNarrow = useIsNarrowWindow();
  const phone = customer.phone ?? customer.alternatePhone;
  const [service, ...otherServices] = customer.dueServices;
  const subtitle = service && (
    <>
      <Text variant="caption">{joinDetails(formatModel(service.vehicle), service.title)}</Text>
      <Text variant="caption" color={colors.warning}>
        {formatDueText({ ...service, status: 'due' }, now)}
      </Text>
      {otherServices.length > 0 && (
        <Text variant="caption" numberOfLines={2}>
          Also due: {otherServices.map(({ vehicle }) => vehicle.plate).join(', ')}
        </Text>
      )}
    </>
  );
  return (
    <ListRow
      title={customer.name}
      subtitle={subtitle}
      leading={!isNarrow && <VehicleDrawing vehicle={service?.vehicle} width={60} />}
      control={
        phone === null ? (
          <Badge label="No phone" color={colors.textMuted} />
        ) : (
          <Button
            label="Call"
            accessibilityLabel={`Call ${customer.name}`}
            variant="tinted"
            isCompact
            onPress={() => startPhoneCall(phone)}
          />
        )
      }
      onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
    />
  );
}

export function ServiceDueList(): ReactElement {
  const query = useCustomers({ isServiceDue: 'true' });
  return (
    <PagedList
      query={query}
      isDivided
      emptyState={NO_SERVICE_DUE}
      renderItem={(customer) => <ServiceDueRow customer={customer} />}
    />
  );
}
