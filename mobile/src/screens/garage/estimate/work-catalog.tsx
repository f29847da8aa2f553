import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useParts } from '@/api/parts';
import type { Job, LineGroup, LineItem } from '@/api/schema.generated';
import { listGroupLines } from '@/components/money/work-rules';
import { ListCard } from '@/components/ui/card';
import { Chips, type Option } from '@/components/ui/chips';
import { PagedList } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/section';
import { colors, spacing } from '@/constants/theme';
import { PartCatalogRow } from './catalog-rows';
import { LineItemRow } from './line-item-row';
import { EditLineSheet, NewLineSheet } from './line-sheets';
import { NewLineButtons } from './new-line-buttons';
import { ServiceCatalog } from './service-catalog';
import { TargetGroupRow } from './target-group-row';
import { MissingPartsBanner } from './work-suggestions';

const STOCK_USE_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'Add to estimate only' },
  { value: true, label: 'Use now' },
];

interface WorkCatalogProps {
  job: Job;
  search?: string;
  /** The group that receives new lines. */
  group?: LineGroup;
  onGroupChange: (groupId?: string) => void;
  /** Whether an added part leaves stock at once. */
  isUsed: boolean;
  onIsUsedChange: (isUsed: boolean) => void;
}

/** Custom lines, then the garage's services, then the stock parts of the job's location. */
export function WorkCatalog({
  job,
  search,
  group,
  onGroupChange,
  isUsed,
  onIsUsedChange,
}: WorkCatalogProps): ReactElement {
  const partsQuery = useParts({ locationId: job.locationId, search });
  const [newLineKind, setNewLineKind] = useState<LineItem['kind'] | null>(null);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const editedLine = job.lineItems.find((line) => line.id === editedLineId);
  const catalogProps = { job, groupId: group?.id, onEditLine: setEditedLineId };
  const customLines = (group ? listGroupLines(job.lineItems, group.id) : job.lineItems).filter(
    (line) =>
      line.kind === 'discount' || (line.status === 'draft' && !line.partId && !line.serviceId),
  );

  const header = (
    <>
      {!search && <TargetGroupRow job={job} group={group} onChange={onGroupChange} />}
      <NewLineButtons onSelect={setNewLineKind} />
      {customLines.length > 0 && !search && (
        <ListCard>
          {customLines.map((line) => (
            <View key={line.id} style={styles.customLine}>
              <LineItemRow job={job} line={line} onEdit={setEditedLineId} />
            </View>
          ))}
        </ListCard>
      )}
      <ServiceCatalog {...catalogProps} search={search} />
      <MissingPartsBanner job={job} />
      <Section title="Parts in stock">
        {!job.quote && Boolean(partsQuery.data?.length) && (
          <Chips
            label="When you add a part"
            options={STOCK_USE_OPTIONS}
            value={isUsed}
            onChange={onIsUsedChange}
          />
        )}
      </Section>
    </>
  );
  return (
    <>
      <PagedList
        query={partsQuery}
        header={header}
        isDivided
        emptyState={{
          icon: 'boxes-stacked',
          color: colors.textMuted,
          title: search ? 'No matching parts' : 'No parts at this location yet',
          message: 'Tap Part to add one that you don’t stock.',
        }}
        renderItem={(part) => <PartCatalogRow {...catalogProps} part={part} isUsed={isUsed} />}
      />
      {newLineKind && (
        <NewLineSheet
          job={job}
          kind={newLineKind}
          groupId={group?.id}
          onClose={() => setNewLineKind(null)}
        />
      )}
      {editedLine && (
        <EditLineSheet job={job} line={editedLine} onClose={() => setEditedLineId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  customLine: { paddingVertical: spacing.sm },
});
