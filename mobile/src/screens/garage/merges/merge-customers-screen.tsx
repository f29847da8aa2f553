import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useMergeCustomers, useMergePreview } from '@/api/merges';
import type { MergePreview, MergeSource } from '@/api/schema.generated';
import { formatOptionalPhone } from '@/components/customers/contact-rules';
import { ActionBar } from '@/components/ui/action-bar';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { IconTile, InitialsTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { showSuccessToast } from '@/lib/toasts';
import {
  describeRecords,
  listAccessEffects,
  listRecordEffects,
  type MergeEffect,
} from './merge-messages';

/** `onKeep` is absent for the customer that remains. */
function SourceRow({ source, onKeep }: { source: MergeSource; onKeep?: () => void }): ReactElement {
  const { name, phone } = source;
  return (
    <ListRow
      title={name}
      subtitle={`${formatOptionalPhone(phone)}\n${describeRecords(source)}`}
      leading={<InitialsTile name={name} />}
      trailing={!onKeep && <Badge label="Stays" icon="check" color={colors.success} />}
      control={
        onKeep && (
          <Button
            label="Keep"
            accessibilityLabel={`Keep ${name} instead`}
            variant="secondary"
            isCompact
            onPress={onKeep}
          />
        )
      }
    />
  );
}

function EffectSection({
  title,
  effects,
}: {
  title: string;
  effects: MergeEffect[];
}): ReactElement {
  return (
    <Section title={title}>
      <ListCard>
        {effects.map(({ icon, color, ...text }) => (
          <ListRow key={icon} {...text} leading={<IconTile icon={icon} color={color} />} />
        ))}
      </ListCard>
    </Section>
  );
}

function MergeEffects({ preview }: { preview: MergePreview }): ReactElement {
  return preview.hasDifferentAccounts ? (
    <Banner
      icon="alert-circle"
      color={colors.danger}
      message="These customers use two different Baylight accounts, so they can’t be merged. If one has the wrong number, correct it first."
    />
  ) : (
    <>
      <EffectSection title="Who sees what" effects={listAccessEffects(preview)} />
      <EffectSection title="After the merge" effects={listRecordEffects(preview)} />
    </>
  );
}

export function MergeCustomersScreen({
  route,
}: StaticScreenProps<{ customerId: string; duplicateId: string }>): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const [{ customerId, duplicateId }, setIds] = useState(route.params);
  // A refetch after the merge would answer 404 for `duplicateId`.
  const [isMerging, setIsMerging] = useState(false);
  const query = useMergePreview(customerId, duplicateId, { enabled: !isMerging });
  const mergeCustomers = useMergeCustomers(customerId);

  async function confirmMerge({ customer, duplicate }: MergePreview): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Merge into ${customer.name}?`,
      message: `Everything of ${duplicate.name} moves over. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
    if (!isConfirmed) {
      return;
    }
    setIsMerging(true);
    await mergeCustomers(duplicateId).catch((error: unknown) => {
      setIsMerging(false);
      throw error;
    });
    showSuccessToast('Customers merged');
    navigation.dispatch(StackActions.popTo('Customer', { customerId }));
  }

  return (
    <Screen header={<ScreenHeader title="Review the merge" />}>
      <QueryState query={query}>
        {(preview) => (
          <>
            <ScrollContent>
              <ListCard>
                <SourceRow source={preview.customer} />
                <SourceRow
                  source={preview.duplicate}
                  onKeep={() => setIds({ customerId: duplicateId, duplicateId: customerId })}
                />
              </ListCard>
              <MergeEffects preview={preview} />
            </ScrollContent>
            <ActionBar>
              <Button
                label="Merge customers"
                icon="git-merge"
                isFlexible
                isDisabled={preview.hasDifferentAccounts}
                onPress={() => confirmMerge(preview)}
              />
            </ActionBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
