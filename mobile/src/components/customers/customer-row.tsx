import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomerSummary } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { InitialsTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { joinDetails } from '@/lib/text';
import { formatOptionalPhone } from './contact-rules';

const MAX_VISIBLE_PLATE_COUNT = 2;

interface CustomerRowProps {
  customer: CustomerSummary;
  /** Replaces the default action, which opens the customer. */
  onPress?: () => void;
}

export function CustomerRow({ customer, onPress }: CustomerRowProps): ReactElement {
  const navigation = useNavigation();
  const { name, phone, alternatePhone, plates, activeVehicleCount } = customer;
  const vehicleText =
    plates.length > MAX_VISIBLE_PLATE_COUNT ? `${activeVehicleCount} vehicles` : plates.join(', ');
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        phone && customer.isPhoneUnconfirmed
          ? 'Number not confirmed'
          : formatOptionalPhone(phone ?? alternatePhone),
        vehicleText,
      )}
      leading={<InitialsTile name={name} />}
      trailing={
        customer.isArchived ? <Badge label="Archived" color={colors.textMuted} /> : undefined
      }
      onPress={onPress ?? (() => navigation.navigate('Customer', { customerId: customer.id }))}
    />
  );
}
