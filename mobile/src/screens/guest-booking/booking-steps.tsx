import { type ReactElement, useState } from 'react';
import { useRequestBookingCode } from '@/api/guest-bookings';
import type { DirectoryLocation } from '@/api/schema.generated';
import { useAppForm } from '@/components/form/use-app-form';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { loadPhoneLibrary } from '@/lib/phone-library';
import { CodeStep } from './code-step';
import { DetailsStep } from './details-step';
import { createGuestSchema, type GuestValues, visitSchema } from './guest-schemas';
import { VisitStep } from './visit-step';

type Step = { name: 'visit' | 'details' } | { name: 'code'; guest: GuestValues };

/** Holds both forms, so that their values survive a return to an earlier step. */
export function BookingSteps({ location }: { location: DirectoryLocation }): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'visit' });
  const requestCode = useRequestBookingCode();

  function showVisitStep(): void {
    setStep({ name: 'visit' });
  }

  function showDetailsStep(): void {
    setStep({ name: 'details' });
  }

  const visitForm = useAppForm({
    schema: visitSchema,
    defaultValues: { serviceId: '', start: '', note: '' },
    // The later steps parse and format a phone number.
    onSubmit: loadPhoneLibrary,
    onSuccess: showDetailsStep,
  });
  const guestForm = useAppForm({
    schema: createGuestSchema(location.countryCode),
    defaultValues: { name: '', phone: '', plate: '', make: '', model: '' },
    async onSubmit(guest) {
      await requestCode({ locationId: location.id, phone: guest.phone });
      return guest;
    },
    onSuccess: (guest) => setStep({ name: 'code', guest }),
  });
  useHardwareBack({ visit: undefined, details: showVisitStep, code: showDetailsStep }[step.name]);

  // A submitted step is still unsaved input, until `CodeStep` has sent the request.
  switch (step.name) {
    case 'visit':
      return (
        <VisitStep
          form={{ ...visitForm, hasUnsavedChanges: visitForm.formState.isDirty }}
          location={location}
        />
      );
    case 'details':
      return (
        <DetailsStep
          form={{ ...guestForm, hasUnsavedChanges: true }}
          visitForm={visitForm}
          location={location}
          onChangeVisit={showVisitStep}
        />
      );
    case 'code':
      return (
        <CodeStep
          location={location}
          visit={visitForm.getValues()}
          guest={step.guest}
          onChangeVisit={showVisitStep}
          onChangeDetails={showDetailsStep}
        />
      );
  }
}
