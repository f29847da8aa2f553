import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as yup from 'yup';
import { useUpdateGarage } from '@/api/garages';
import type { SmsStage } from '@/api/schema.generated';
import { FormScreen } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { RadioRow } from '@/components/ui/radio-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { IconTile } from '@/components/ui/tiles';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { showSuccessToast } from '@/lib/toasts';
import { findSmsPreset, SMS_PRESETS, SMS_STAGES } from './sms-presets';

const settingsSchema = yup.object({
  smsStages: yup.array(yup.string().oneOf(SMS_STAGES).required()).required(),
});

export function SmsSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { id, smsStages } = useCurrentGarage();
  const updateGarage = useUpdateGarage(id);
  const form = useAppForm({
    schema: settingsSchema,
    defaultValues: { smsStages },
    serverValues: { smsStages },
    onSubmit: updateGarage,
    onSuccess() {
      showSuccessToast('Customer updates saved');
      navigation.goBack();
    },
  });
  const { value: selectedStages, onChange: setSelectedStages } = useController({
    control: form.control,
    name: 'smsStages',
  }).field;

  function toggleStage(toggledStage: SmsStage): void {
    setSelectedStages(
      SMS_STAGES.filter((stage) => selectedStages.includes(stage) !== (stage === toggledStage)),
    );
  }

  return (
    <FormScreen title="Customer updates" form={form} submitLabel="Save settings">
      <ListCard>
        {SMS_PRESETS.map((preset) => (
          <RadioRow
            key={preset.title}
            title={preset.title}
            subtitle={preset.subtitle}
            isSelected={preset === findSmsPreset(selectedStages)}
            onPress={() => setSelectedStages(preset.stages)}
          />
        ))}
      </ListCard>
      <Banner
        icon="info"
        color={colors.blue}
        message="Estimates to approve, delays and invoices are always texted. Customers with the app see every stage there."
      />
      <Section title="Stages that send a text">
        <ListCard>
          {SMS_STAGES.map((stage) => {
            const { label, icon, color } = STAGE_APPEARANCE[stage];
            return (
              <SwitchRow
                key={stage}
                title={label}
                leading={<IconTile icon={icon} color={color} />}
                value={selectedStages.includes(stage)}
                onChange={() => toggleStage(stage)}
              />
            );
          })}
        </ListCard>
      </Section>
    </FormScreen>
  );
}
