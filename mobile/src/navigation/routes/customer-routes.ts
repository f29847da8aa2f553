import {
  EditCustomerScreen,
  NewCustomerScreen,
} from '@/screens/garage/customers/customer-form-screens';
import { CustomerScreen } from '@/screens/garage/customers/customer-screen';
import { CustomerVehicleScreen } from '@/screens/garage/customers/customer-vehicle-screen';
import { MergeCustomersScreen } from '@/screens/garage/merges/merge-customers-screen';
import { MergeVehiclesScreen } from '@/screens/garage/merges/merge-vehicles-screen';
import { SelectDuplicateScreen } from '@/screens/garage/merges/select-duplicate-screen';
import { TransferVehicleScreen } from '@/screens/garage/merges/transfer-vehicle-screen';
import { GarageVehicleScreen } from '@/screens/garage/vehicle/garage-vehicle-screen';
import { useHasAdminSession } from '../route-conditions';

export const customerRoutes = {
  NewCustomer: { screen: NewCustomerScreen, linking: 'customers/new' },
  Customer: { screen: CustomerScreen, linking: 'customers/:customerId' },
  EditCustomer: { screen: EditCustomerScreen, linking: 'customers/:customerId/edit' },
  GarageVehicle: {
    screen: GarageVehicleScreen,
    linking: 'customers/:customerId/vehicles/:vehicleId',
  },
  CustomerVehicle: { screen: CustomerVehicleScreen, linking: 'customers/:customerId/vehicle' },
  SelectDuplicate: {
    if: useHasAdminSession,
    screen: SelectDuplicateScreen,
    linking: 'customers/:customerId/merge',
  },
  MergeCustomers: {
    if: useHasAdminSession,
    screen: MergeCustomersScreen,
    linking: 'customers/:customerId/merge/:duplicateId',
  },
  MergeVehicles: {
    if: useHasAdminSession,
    screen: MergeVehiclesScreen,
    linking: 'customers/:customerId/vehicles/:vehicleId/merge',
  },
  TransferVehicle: {
    screen: TransferVehicleScreen,
    linking: 'customers/:customerId/vehicles/:vehicleId/transfer',
  },
};
