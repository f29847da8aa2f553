import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCreateGarage } from '@/api/garages';
import { FormContent } from '@/components/form/form-screen';
import { listInvalidFieldNames, useAppForm } from '@/components/form/use-app-form';
import { CURRENCY_BY_COUNTRY_CODE } from '@/components/garage/business-fields';
import { createLocationInput } from '@/components/locations/location-schema';
import { createDefaultPeriod } from '@/components/locations/opening-hours-field';
import { SUGGESTIONS_KEYBOARD_OFFSET } from '@/components/locations/town-fields';
import { Screen } from '@/components/ui/screen';
import { usePreferences } from '@/hooks/use-preferences';
import { getDeviceCountryCode } from '@/lib/locale';
import { SetupHeader } from './setup-header';
import { setupSchema, type SetupValues } from './setup-schema';
import { findStep, SETUP_STEPS, type SetupStep } from './setup-steps';
import { DEFAULT_SERVICE_SELECTION, listSelectedServices } from './starter-services';
import { getDefaultTaxName } from './tax-names';

export function GarageSetupScreen(): ReactElement {
  const createGarage = useCreateGarage();
  const [, updatePreferences] = usePreferences();
  const [step, setStep] = useState(SETUP_STEPS[0]);
  const laterSteps = SETUP_STEPS.slice(SETUP_STEPS.indexOf(step) + 1);
  const [nextStep] = laterSteps;

  async function submitSetup({ hasSecondLocation, ...values }: SetupValues): Promise<void> {
    const { labourRate, serviceSelection, ...garageValues } = values;
    const { name, currency, taxName, taxRatePct, isTaxInclusive, ...location } = garageValues;
    updatePreferences({ isLocationFormPending: hasSecondLocation, isInOwnerArea: false });
    await createGarage({
      name,
      currency,
      taxName,
      taxRatePct,
      isTaxInclusive,
      location: { ...createLocationInput(location), name: location.address },
      services: listSelectedServices({ labourRate, serviceSelection }),
    }).catch((error: unknown) => {
      setStep(findStep(listInvalidFieldNames(error, values)) ?? step);
      throw error;
    });
  }

  const form = useAppForm({
    schema: setupSchema,
    defaultValues: {
      name: '',
      address: '',
      town: '',
      postcode: '',
      phone: '',
      countryCode: getDeviceCountryCode() ?? 'US',
      slotMinutes: 60,
      bays: 2,
      hours: [1, 2, 3, 4, 5].map(createDefaultPeriod),
      isTaxInclusive: false,
      serviceSelection: DEFAULT_SERVICE_SELECTION,
      hasSecondLocation: false,
    },
    onSubmit: submitSetup,
  });
  const { control, setValue } = form;

  const countryCode = useWatch({ control, name: 'countryCode' });
  useEffect(() => {
    setValue('currency', CURRENCY_BY_COUNTRY_CODE.get(countryCode) ?? 'USD');
    setValue('taxName', getDefaultTaxName(countryCode));
  }, [countryCode, setValue]);

  // A server error is set while its field is unmounted. Setting it again attaches and focuses the input.
  const focusInvalidField = useEffectEvent(({ fieldNames }: SetupStep) => {
    const name = fieldNames.find((fieldName) => form.getFieldState(fieldName).invalid);
    if (name) {
      const message = form.getFieldState(name).error?.message;
      form.setError(name, { message }, { shouldFocus: true });
    }
  });
  useEffect(() => focusInvalidField(step), [step]);

  /** Unlike `trigger`, `handleSubmit` makes an invalid field revalidate on each change. */
  async function advanceIfValid(targetStep: SetupStep): Promise<void> {
    await form.handleSubmit(() => undefined)();
    form.clearErrors(laterSteps.flatMap(({ fieldNames }) => fieldNames));
    if (!step.fieldNames.some((name) => form.getFieldState(name).invalid)) {
      setStep(targetStep);
    }
  }

  function returnToStep(previousStep: SetupStep): void {
    form.clearErrors();
    setStep(previousStep);
  }

  const stepForm = nextStep
    ? { ...form, canRetry: false, submitForm: () => void advanceIfValid(nextStep) }
    : form;
  return (
    <Screen header={<SetupHeader step={step} onBack={returnToStep} />}>
      {/* The key resets the scroll position. `form` keeps the values of unmounted fields. */}
      <FormContent
        key={step.title}
        form={stepForm}
        keyboardOffset={step.fieldNames.includes('town') ? SUGGESTIONS_KEYBOARD_OFFSET : 0}
        submitLabel={nextStep ? 'Continue' : 'Open my garage'}
      >
        <step.Fields />
      </FormContent>
    </Screen>
  );
}
