import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSignCheckIn } from '@/api/check-ins';
import { PhotoThumbnails } from '@/components/photos/photo-thumbnails';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { CheckInLayout, type CheckInProps } from './check-in-layout';
import { LABEL_BY_FUEL_LEVEL } from './check-in-messages';
import { SignaturePad } from './signature-pad';
import { createSignaturePath, type Stroke } from './signature-path';

function SignatureForm({ job, checkIn, photos }: CheckInProps): ReactElement {
  const { fuelLevel, damageNote, photoIds } = checkIn;
  const navigation = useNavigation();
  const signCheckIn = useSignCheckIn(job.id);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const hasPhotos = photoIds.length > 0;

  async function saveSignature(): Promise<void> {
    await signCheckIn({ fuelLevel, damageNote, photoIds, path: createSignaturePath(strokes) });
    showSuccessToast('Signature saved');
    navigation.goBack();
  }

  return (
    <>
      <ScrollContent>
        <Text>{`I, ${job.customerName}, agree that I left my vehicle in this condition.`}</Text>
        <ListCard>
          <ListRow
            title="Fuel level"
            subtitle={fuelLevel ? LABEL_BY_FUEL_LEVEL[fuelLevel] : 'Not recorded'}
            leading={<IconTile icon="gas-pump" />}
          />
          <ListRow
            title={
              hasPhotos
                ? `Existing damage, with ${formatCount(photoIds.length, 'photo')}`
                : 'Existing damage'
            }
            subtitle={damageNote ?? (hasPhotos ? null : 'None noted')}
            leading={<IconTile icon="car-burst" />}
          />
        </ListCard>
        <PhotoThumbnails photos={photos} subject="existing damage" />
      </ScrollContent>
      <View style={styles.padFrame}>
        <SignaturePad signerName={job.customerName} strokes={strokes} onChange={setStrokes} />
      </View>
      <ActionBar>
        <Button
          label="Clear"
          variant="secondary"
          isDisabled={strokes.length === 0}
          onPress={() => setStrokes([])}
        />
        <Button
          label="Save signature"
          isFlexible
          isDisabled={strokes.every((stroke) => stroke.length < 2)}
          onPress={saveSignature}
        />
      </ActionBar>
    </>
  );
}

/** Changes with the signed content, so that a live update discards the strokes drawn before it. */
function createFormKey({ job, checkIn }: CheckInProps): string {
  const { fuelLevel, damageNote, photoIds } = checkIn;
  return JSON.stringify([job.customerId, job.vehicleId, fuelLevel, damageNote, photoIds]);
}

export function SignatureScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactElement {
  return (
    <CheckInLayout title="Please check and sign" jobId={route.params.jobId}>
      {(props) => <SignatureForm key={createFormKey(props)} {...props} />}
    </CheckInLayout>
  );
}

const styles = StyleSheet.create({
  padFrame: { padding: spacing.lg },
});
