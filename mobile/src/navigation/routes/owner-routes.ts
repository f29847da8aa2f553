import { NewBookingScreen } from '@/screens/owner/bookings/new-booking-screen';
import { OwnerBookingScreen } from '@/screens/owner/bookings/owner-booking-screen';
import { QuoteBookingScreen } from '@/screens/owner/bookings/quote-booking-screen';
import { RescheduleBookingScreen } from '@/screens/owner/bookings/reschedule-booking-screen';
import { GarageDetailScreen } from '@/screens/owner/garages/garage-detail-screen';
import { OwnerJobScreen } from '@/screens/owner/job/owner-job-screen';
import { OwnerMessagesScreen } from '@/screens/owner/job/owner-messages-screen';
import { RemindersScreen } from '@/screens/owner/vehicles/reminders-screen';
import { EditVehicleScreen, NewVehicleScreen } from '@/screens/owner/vehicles/vehicle-form-screens';
import { VehicleScreen } from '@/screens/owner/vehicles/vehicle-screen';

export const ownerRoutes = {
  OwnerJob: { screen: OwnerJobScreen, linking: 'repairs/:jobId' },
  OwnerMessages: { screen: OwnerMessagesScreen, linking: 'repairs/:jobId/messages' },
  OwnerQuoteBooking: { screen: QuoteBookingScreen, linking: 'repairs/:jobId/book' },
  NewVehicle: { screen: NewVehicleScreen, linking: 'vehicles/new' },
  Vehicle: { screen: VehicleScreen, linking: 'vehicles/:vehicleId' },
  EditVehicle: { screen: EditVehicleScreen, linking: 'vehicles/:vehicleId/edit' },
  Reminders: { screen: RemindersScreen, linking: 'reminders' },
  GarageDetail: { screen: GarageDetailScreen, linking: 'garages/:locationId' },
  NewBooking: { screen: NewBookingScreen, linking: 'bookings/new' },
  OwnerBooking: { screen: OwnerBookingScreen, linking: 'bookings/:bookingId' },
  RescheduleOwnerBooking: {
    screen: RescheduleBookingScreen,
    linking: 'bookings/:bookingId/reschedule',
  },
};
