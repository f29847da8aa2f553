import type { ReactElement, ReactNode } from 'react';
import type { CustomerSummary } from '@/api/schema.generated';
import { ListRow } from '@/components/ui/list-row';
import { InitialsTile } from '@/components/ui/tiles';
import { formatPhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';

const MAX_VISIBLE_PLATE_COUNT = 2;

export function CustomerRow({
  customer,
  control,
  onPress,
}: {
  customer: CustomerSummary;
  control?: ReactNode;
  onPress: () => void;
}): ReactElement {
  const { name, phone, plates } = customer;
  const vehicleText =
    plates.length > MAX_VISIBLE_PLATE_COUNT ? `${plates.length} vehicles` : plates.join(', ');
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        customer.isPhoneUnconfirmed ? 'Number not confirmed' : formatPhone(phone),
        vehicleText,
      )}
      leading={<InitialsTile name={name} />}
      control={control}
      onPress={onPress}
    />
  );
}
