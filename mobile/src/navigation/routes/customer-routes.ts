import {
  EditCustomerScreen,
  NewCustomerScreen,
} from '@/screens/garage/customers/customer-form-screens';
import { CustomerScreen } from '@/screens/garage/customers/customer-screen';
import { CustomerVehicleScreen } from '@/screens/garage/customers/customer-vehicle-screen';
import { GarageVehicleScreen } from '@/screens/garage/vehicle/garage-vehicle-screen';

export const customerRoutes = {
  NewCustomer: { screen: NewCustomerScreen, linking: 'customers/new' },
  Customer: { screen: CustomerScreen, linking: 'customers/:customerId' },
  EditCustomer: { screen: EditCustomerScreen, linking: 'customers/:customerId/edit' },
  GarageVehicle: {
    screen: GarageVehicleScreen,
    linking: 'customers/:customerId/vehicles/:vehicleId',
  },
  CustomerVehicle: { screen: CustomerVehicleScreen, linking: 'customers/:customerId/vehicle' },
};
