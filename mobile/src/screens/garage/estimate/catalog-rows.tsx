import type { ReactElement } from 'react';
import { useCreateLineItem } from '@/api/line-items';
import type { Job, LineItem, LineItemInput, Part, Service } from '@/api/schema.generated';
import { PricedLineRow, TILE_BY_LINE_KIND } from '@/components/money/priced-line-row';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { formatMoney, formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { formatLineCalculation } from '@/components/money/line-calculation';

export interface CatalogProps {
  job: Job;
  onEditLine: (lineId: string) => void;
}

interface CatalogRowProps extends CatalogProps {
  input: LineItemInput;
  subtitle: string;
  isMatchingLine: (line: LineItem) => boolean;
}

/** A press adds `input` to the job. Once it is in the draft, a press edits that line. */
function CatalogRow({
  job,
  input,
  subtitle,
  isMatchingLine,
  onEditLine,
}: CatalogRowProps): ReactElement {
  const createLineItem = useStockConfirmation(useCreateLineItem(job.id));
  const draftLine = job.lineItems.find((line) => line.status === 'draft' && isMatchingLine(line));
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
      title={input.description}
      subtitle={subtitle}
      leading={<IconTile {...TILE_BY_LINE_KIND[input.kind]} />}
      trailing={<Icon name="plus-circle" size={22} color={colors.accent} />}
      onPress={() => createLineItem(input)}
    />
  );
}

export function ServiceCatalogRow({
  service,
  ...props
}: CatalogProps & { service: Service }): ReactElement {
  const { id, name, defaultLabourHours, labourRate } = service;
  const input: LineItemInput = {
    kind: 'labour',
    serviceId: id,
    description: name,
    qty: defaultLabourHours,
    unitPrice: labourRate,
  };
  return (
    <CatalogRow
      {...props}
      input={input}
      subtitle={formatLineCalculation(input, props.job.currency)}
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
  return (
    <CatalogRow
      {...props}
      input={{ kind: 'part', partId: id, description: name, qty: 1, unitPrice: price, isUsed }}
      subtitle={joinDetails(
        sku,
        formatMoney(price, props.job.currency),
        `${formatQuantity(qty)} in stock`,
      )}
      isMatchingLine={(line) => line.partId === id}
    />
  );
}
