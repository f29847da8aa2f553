import { type ReactElement, useState } from 'react';
import { useCreateLineGroup } from '@/api/line-groups';
import type { Job, LineGroup } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { GroupFormSheet } from './group-form-sheet';

interface TargetGroupRowProps {
  job: Job;
  /** The group that receives new lines. Without it, each addition gets its own group. */
  group?: LineGroup;
  onChange: (groupId?: string) => void;
}

export function TargetGroupRow({ job, group, onChange }: TargetGroupRowProps): ReactElement {
  const createLineGroup = useCreateLineGroup(job.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        {group ? (
          <ListRow
            title={group.title}
            subtitle={joinDetails('Adding here', formatMoney(group.subtotal, job.currency))}
            leading={<IconTile icon="layer-group" />}
            control={
              <Button
                label="Finish"
                accessibilityLabel={`Finish ${group.title}`}
                variant="tinted"
                isCompact
                onPress={() => onChange(undefined)}
              />
            }
          />
        ) : (
          <ListRow
            title="Start a group"
            subtitle="One repair, one price"
            leading={<IconTile icon="layer-group" />}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <GroupFormSheet
          onSubmit={(values) => createLineGroup(values).then(({ id }) => onChange(id))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
