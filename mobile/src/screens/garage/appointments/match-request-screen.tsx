import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBooking, useChangeBookingStatus, useRescheduleBooking } from '@/api/bookings';
import { useCustomers } from '@/api/customers';
import type { Booking } from '@/api/schema.generated';
import { BookingStatusBadge } from '@/components/bookings/booking-status-badge';
import { SlotField } from '@/components/bookings/slot-picker';
import { formatOptionalPhone } from '@/components/customers/contact-rules';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { IntakeFields } from '@/components/intake/intake-fields';
import {
  BLANK_INTAKE,
  createIntakeInput,
  createIntakeSchema,
} from '@/components/intake/intake-schema';
import { useDefaultOdometerUnit } from '@/components/intake/use-intake-odometer';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useGarageCountryCode } from '@/hooks/use-selected-location';
import { formatDateAtTime, getCalendarDate } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { formatVehicleName } from '@/lib/vehicles';
import { startSchema } from './appointment-schemas';
import { useBookingOverrides } from './use-booking-overrides';

interface MatchProps {
  booking: Booking;
  isRescheduling: boolean;
}

function MatchForm({
  booking,
  isRescheduling,
  customerId,
}: MatchProps & { customerId: string | null }): ReactElement {
  const { locationId, timeZone, customerName, customerPhone, vehicle } = booking;
  const requestedWork = joinDetails(booking.serviceName, booking.note);
  const navigation = useNavigation();
  const changeStatus = useChangeBookingStatus(booking);
  const rescheduleBooking = useRescheduleBooking(booking.id);
  const sendWithOverrides = useBookingOverrides();
  const countryCode = useGarageCountryCode();
  const form = useAppForm({
    schema: createIntakeSchema(startSchema, countryCode),
    defaultValues: {
      ...BLANK_INTAKE,
      ...vehicle,
      locationId,
      customerId,
      name: customerName,
      phone: formatPhone(customerPhone ?? '', countryCode),
      start: isRescheduling ? '' : booking.start,
    },
    onSubmit({ start, ...values }) {
      const { locationId: _locationId, ...match } = createIntakeInput(values);
      return sendWithOverrides((overrides) =>
        start === booking.start
          ? changeStatus({ status: 'confirmed', match, ...overrides })
          : rescheduleBooking({ start, match, ...overrides }),
      );
    },
    onSuccess() {
      showSuccessToast('Booking confirmed', { hasCheckmark: true });
      navigation.goBack();
    },
  });
  useDefaultOdometerUnit(locationId, form.setValue);

  return (
    <FormContent
      form={form}
      submitLabel={isRescheduling ? 'Move and confirm' : 'Confirm booking'}
      isSubmitDisabled={booking.status !== 'requested'}
    >
      <Card>
        <Column gap="xs">
          <Row>
            <Text variant="caption" isFlexible>
              From your booking page
            </Text>
            <BookingStatusBadge status={booking.status} />
          </Row>
          <Text variant="label">
            {joinDetails(customerName, formatOptionalPhone(customerPhone))}
          </Text>
          <Text>{joinDetails(formatVehicleName(vehicle), vehicle.plate)}</Text>
          {requestedWork !== '' && <Text variant="caption">{requestedWork}</Text>}
        </Column>
      </Card>
      {isRescheduling && (
        <SlotField
          control={form.control}
          name="start"
          locationId={locationId}
          timeZone={timeZone}
          excludedBookingId={booking.id}
          canOverbook
          initialDate={getCalendarDate(booking.start, timeZone)}
        />
      )}
      <Section
        title="Who is this for?"
        subtitle={
          customerId
            ? 'One of your customers has this number.'
            : 'This number is new to you. Add them, or find a customer.'
        }
      />
      <IntakeFields hasOdometer={false} isLocationFixed />
    </FormContent>
  );
}

/** Proposes the customer who has the guest's phone. */
function ProposedMatch(props: MatchProps): ReactElement {
  const { customerPhone } = props.booking;
  const query = useCustomers({ search: customerPhone ?? undefined });
  const customer = query.data?.find(
    ({ phone, isPhoneUnconfirmed }) => phone === customerPhone && !isPhoneUnconfirmed,
  );
  return (
    <QueryState query={query} shape="form">
      {() => <MatchForm {...props} customerId={customer?.id ?? null} />}
    </QueryState>
  );
}

/** Accepts a guest's request together with its customer and vehicle. */
export function MatchRequestScreen({
  route,
}: StaticScreenProps<{ bookingId: string; mode?: 'reschedule' }>): ReactElement {
  const query = useBooking(route.params.bookingId);
  const isRescheduling = route.params.mode === 'reschedule';
  const header = (
    <ScreenHeader
      title={isRescheduling ? 'Reschedule' : 'Accept request'}
      subtitle={query.data && formatDateAtTime(query.data.start, query.data.timeZone)}
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="form">
        {(booking) => <ProposedMatch booking={booking} isRescheduling={isRescheduling} />}
      </QueryState>
    </Screen>
  );
}
