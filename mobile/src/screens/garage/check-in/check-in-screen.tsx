import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useUpdateCheckIn } from '@/api/check-ins';
import { TextSheet } from '@/components/garage/text-sheet';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { longTextSchema, shortTextSchema } from '@/lib/field-schemas';
import { usePhotoCommands } from '@/offline/use-pending-photos';
import { CheckInLayout, type CheckInProps } from './check-in-layout';
import { DamagePhotos } from './damage-photos';
import { FuelGauge } from './fuel-gauge';
import { SignatureSection } from './signature-section';

const SHEET_PROPS_BY_FIELD = {
  keyTag: {
    title: 'Key tag',
    label: 'Tag or hook number',
    kind: 'code',
    schema: shortTextSchema.max(40, 'Use at most 40 characters'),
  },
  damageNote: { title: 'Existing damage', label: 'What and where', schema: longTextSchema },
} as const;

function CheckInContent(props: CheckInProps): ReactElement {
  const { job, checkIn } = props;
  const navigation = useNavigation();
  const updateCheckIn = useUpdateCheckIn(job.id);
  const commands = usePhotoCommands(job.id).filter(({ body }) => body.isExistingDamage);
  const [fieldName, setFieldName] = useState<keyof typeof SHEET_PROPS_BY_FIELD | null>(null);
  const signLabel = checkIn.signature ? 'Sign again' : 'Get signature';
  const clearFuelAction = {
    label: 'Clear',
    accessibilityLabel: 'Clear fuel level',
    onPress: () => updateCheckIn({ fuelLevel: null }),
  };
  return (
    <>
      <ScrollContent>
        <ListCard>
          <ListRow
            title="Key tag"
            subtitle={checkIn.keyTag ?? 'Add the tag or hook number'}
            leading={<IconTile icon="key" />}
            onPress={() => setFieldName('keyTag')}
          />
        </ListCard>
        <Section title="Fuel level" action={checkIn.fuelLevel ? clearFuelAction : undefined}>
          <Card>
            <FuelGauge
              value={checkIn.fuelLevel}
              onChange={(fuelLevel) => updateCheckIn({ fuelLevel })}
            />
          </Card>
        </Section>
        <Section title="Existing damage">
          <ListCard>
            <ListRow
              title="Damage note"
              subtitle={checkIn.damageNote ?? 'Add scratches, dents or cracks'}
              leading={<IconTile icon="car-burst" />}
              onPress={() => setFieldName('damageNote')}
            />
          </ListCard>
          <DamagePhotos {...props} commands={commands} />
        </Section>
        <SignatureSection {...props} />
      </ScrollContent>
      {(!checkIn.signature || checkIn.hasUnsignedChanges) && (
        <ActionBar>
          <Button
            label={commands.length > 0 ? 'Sign once photos are sent' : signLabel}
            icon="edit-3"
            isFlexible
            isDisabled={commands.length > 0}
            onPress={() => navigation.navigate('Signature', { jobId: job.id })}
          />
        </ActionBar>
      )}
      {fieldName !== null && (
        <TextSheet
          {...SHEET_PROPS_BY_FIELD[fieldName]}
          hint="Printed on the job sheet."
          defaultValue={checkIn[fieldName] ?? ''}
          submitLabel="Save"
          onSubmit={(text) => updateCheckIn({ [fieldName]: text })}
          onClose={() => setFieldName(null)}
        />
      )}
    </>
  );
}

export function CheckInScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  return (
    <CheckInLayout title="Check-in" jobId={route.params.jobId}>
      {(props) => <CheckInContent {...props} />}
    </CheckInLayout>
  );
}
