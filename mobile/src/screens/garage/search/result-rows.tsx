import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { VehicleMatch } from '@/api/schema.generated';
import { InvoiceAmount } from '@/components/invoices/invoice-amount';
import { ListRow } from '@/components/ui/list-row';
import { Plate } from '@/components/vehicles/plate';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import type { InvoiceMatch } from './invoice-matches';

export function VehicleMatchRow({ match }: { match: VehicleMatch }): ReactElement {
  const navigation = useNavigation();
  const { vehicle, customerId, customerName } = match;
  return (
    <ListRow
      title={formatVehicleName(vehicle)}
      subtitle={joinDetails(match.isArchived && 'Archived', customerName)}
      leading={<VehicleDrawing vehicle={vehicle} width={60} />}
      trailing={<Plate plate={vehicle.plate} />}
      onPress={() => navigation.navigate('GarageVehicle', { customerId, vehicleId: match.id })}
    />
  );
}

export function InvoiceMatchRow({ invoice }: { invoice: InvoiceMatch }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={invoice.number}
      subtitle={joinDetails(invoice.customer.name, invoice.vehicle.plate)}
      trailing={<InvoiceAmount {...invoice} />}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    />
  );
}
