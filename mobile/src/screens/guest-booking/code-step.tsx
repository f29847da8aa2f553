import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import { hasErrorCode } from '@/api/api-error';
import { useRequestBookingCode, useRequestGuestBooking } from '@/api/guest-bookings';
import type { DirectoryLocation, GuestBookingLink } from '@/api/schema.generated';
import { CodeField, codeSchema } from '@/components/account/code-field';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/state-message';
import { formatPhone } from '@/lib/phone';
import { showSuccessToast, showWarningToast } from '@/lib/toasts';
import { formatRequestLabel } from '../owner/bookings/booking-messages';
import { getListedServiceId } from '../owner/bookings/booking-schema';
import type { GuestValues, VisitValues } from './guest-schemas';

const confirmationSchema = yup.object({ code: codeSchema });

interface CodeStepProps {
  location: DirectoryLocation;
  visit: VisitValues;
  guest: GuestValues;
  onChangeVisit: () => void;
  onChangeDetails: () => void;
}

export function CodeStep({
  location: { id: locationId, timeZone },
  visit,
  guest: { name, phone, ...vehicle },
  onChangeVisit,
  onChangeDetails,
}: CodeStepProps): ReactElement {
  const navigation = useNavigation();
  const requestCode = useRequestBookingCode();
  const requestBooking = useRequestGuestBooking();
  const [isSent, setIsSent] = useState(false);

  async function submitRequest({ code }: { code: string }): Promise<GuestBookingLink> {
    const serviceId = getListedServiceId(visit.serviceId);
    try {
      const link = await requestBooking({
        ...visit,
        serviceId,
        locationId,
        name,
        phone,
        vehicle,
        code,
      });
      setIsSent(true);
      return link;
    } catch (error) {
      if (hasErrorCode(error, 'SLOT_FULL', 'SLOT_UNAVAILABLE')) {
        showWarningToast('That time is no longer open. Choose another.');
        onChangeVisit();
      }
      throw error;
    }
  }

  async function resendCode(): Promise<void> {
    await requestCode({ locationId, phone });
    showSuccessToast('A new code is on its way');
  }

  const form = useAppForm({
    schema: confirmationSchema,
    defaultValues: { code: '' },
    onSubmit: submitRequest,
    onSuccess(link) {
      showSuccessToast('Request sent', { hasCheckmark: true });
      navigation.dispatch(StackActions.replace('GuestBooking', link));
    },
  });

  return (
    <FormContent
      form={{ ...form, hasUnsavedChanges: !isSent }}
      submitLabel={formatRequestLabel(visit.start, timeZone)}
    >
      <StateMessage
        icon="comment-sms"
        title="Check your texts"
        message={`We’ve sent a six-digit code to\n${formatPhone(phone)}.\nIt works for 10 minutes.`}
      />
      <CodeField onComplete={form.submitForm} />
      <Column gap="none" align="center">
        <Button label="Send a new code" variant="link" isCompact onPress={resendCode} />
        <Button label="Change my details" variant="link" isCompact onPress={onChangeDetails} />
      </Column>
    </FormContent>
  );
}
