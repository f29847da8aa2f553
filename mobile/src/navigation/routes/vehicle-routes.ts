import { OwnerJobScreen } from '@/screens/owner/job/owner-job-screen';
import { OwnerMessagesScreen } from '@/screens/owner/job/owner-messages-screen';
import { RemindersScreen } from '@/screens/owner/vehicles/reminders-screen';
import { EditVehicleScreen, NewVehicleScreen } from '@/screens/owner/vehicles/vehicle-form-screens';
import { VehicleScreen } from '@/screens/owner/vehicles/vehicle-screen';

export const vehicleRoutes = {
  OwnerJob: { screen: OwnerJobScreen, linking: 'repairs/:jobId' },
  OwnerMessages: { screen: OwnerMessagesScreen, linking: 'repairs/:jobId/messages' },
  NewVehicle: { screen: NewVehicleScreen, linking: 'vehicles/new' },
  Reminders: { screen: RemindersScreen, linking: 'reminders' },
  Vehicle: { screen: VehicleScreen, linking: 'vehicles/:vehicleId' },
  EditVehicle: { screen: EditVehicleScreen, linking: 'vehicles/:vehicleId/edit' },
};
