import { OwnerJobScreen } from '@/screens/owner/job/owner-job-screen';
import { EditVehicleScreen, NewVehicleScreen } from '@/screens/owner/vehicles/vehicle-form-screens';

export const vehicleRoutes = {
  OwnerJob: { screen: OwnerJobScreen, linking: 'repairs/:jobId' },
  NewVehicle: { screen: NewVehicleScreen, linking: 'vehicles/new' },
  Vehicle: { screen: EditVehicleScreen, linking: 'vehicles/:vehicleId' },
  EditVehicle: { screen: EditVehicleScreen, linking: 'vehicles/:vehicleId/edit' },
};
