import { AppointmentScreen } from '@/screens/garage/appointments/appointment-screen';
import { MatchRequestScreen } from '@/screens/garage/appointments/match-request-screen';
import { NewAppointmentScreen } from '@/screens/garage/appointments/new-appointment-screen';
import { RequestsScreen } from '@/screens/garage/appointments/requests-screen';
import { RescheduleAppointmentScreen } from '@/screens/garage/appointments/reschedule-appointment-screen';

export const appointmentRoutes = {
  AppointmentRequests: { screen: RequestsScreen, linking: 'appointments/requests' },
  NewAppointment: { screen: NewAppointmentScreen, linking: 'appointments/new' },
  Appointment: { screen: AppointmentScreen, linking: 'appointments/:bookingId' },
  MatchRequest: { screen: MatchRequestScreen, linking: 'appointments/:bookingId/match' },
  RescheduleAppointment: {
    screen: RescheduleAppointmentScreen,
    linking: 'appointments/:bookingId/reschedule',
  },
};
