import type { ReactElement } from 'react';
import type { Job, LineItem, Part, Service } from '@/api/schema.generated';
import { useAddJobService } from '@/api/service-packages';
import { formatServiceContent } from '@/components/money/line-calculation';
import { PricedLineRow, TILE_BY_LINE_KIND } from '@/components/money/priced-line-row';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { getWorkIcon } from '@/lib/work-icons';
import { formatStockLevel } from './estimate-messages';
import { useAddStockPart } from './use-add-stock-part';
import { listDraftLines } from './work-groups';

export interface CatalogProps {
  job: Job;
  /** The group that receives the item. */
  groupId?: string;
  onEditLine: (lineId: string) => void;
}

interface CatalogRowProps extends CatalogProps {
  kind: LineItem['kind'];
  title: string;
  subtitle: string;
  isMatchingLine: (line: LineItem) => boolean;
  onAdd: () => Promise<unknown>;
}

/** `onPress` adds the item to the job, or edits its draft line if one exists. */
function CatalogRow({
  job,
  groupId,
  kind,
  title,
  subtitle,
  isMatchingLine,
  onAdd,
  onEditLine,
}: CatalogRowProps): ReactElement {
  const draftLine = listDraftLines(job, groupId).find(isMatchingLine);
  return draftLine ? (
    <PricedLineRow
      line={draftLine}
      currency={job.currency}
      detail={draftLine.isUsed ? 'used' : 'added'}
      leading={<IconTile icon="check" color={colors.success} />}
      onPress={() => onEditLine(draftLine.id)}
    />
  ) : (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={getWorkIcon(title, TILE_BY_LINE_KIND[kind].icon)} />}
      trailing={<Icon name="plus-circle" size={22} color={colors.accent} />}
      onPress={onAdd}
    />
  );
}

export function ServiceCatalogRow({
  service,
  ...props
}: CatalogProps & { service: Service }): ReactElement {
  const { id, name } = service;
  const addJobService = useAddJobService(props.job.id);
  return (
    <CatalogRow
      {...props}
      kind="labour"
      title={name}
      onAdd={() => addJobService({ serviceId: id, groupId: props.groupId })}
      subtitle={formatServiceContent(service, props.job.currency)}
      isMatchingLine={(line) => line.serviceId === id}
    />
  );
}

export function PartCatalogRow({
  part,
  isUsed,
  ...props
}: CatalogProps & { part: Part; isUsed: boolean }): ReactElement {
  const { id, name, sku, price, qty } = part;
  const addStockPart = useAddStockPart(props.job.id, { groupId: props.groupId, isUsed });
  return (
    <CatalogRow
      {...props}
      kind="part"
      title={name}
      onAdd={() => addStockPart(part)}
      subtitle={joinDetails(sku, formatMoney(price, props.job.currency), formatStockLevel(qty))}
      isMatchingLine={(line) => line.partId === id}
    />
  );
}
