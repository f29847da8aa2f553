import type { ReactElement } from 'react';
import type { QuoteStatus } from '@/api/schema.generated';
import { formatQuoteExpiry, QUOTE_APPEARANCE } from '@/components/quotes/quote-messages';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';
import { Plate } from '@/components/vehicles/plate';
import type { QuoteProps } from './quote-props';

/** The expiry date blocks only acceptance, so it does not apply to an answered quote. */
const EXPIRING_STATUSES: QuoteStatus[] = ['draft', 'sent', 'expired'];

/** The header row between the title and the tabs. */
export function QuoteStatusRow({ job, quote }: QuoteProps): ReactElement {
  const { label, color } = QUOTE_APPEARANCE[quote.status];
  const hasExpiry = EXPIRING_STATUSES.includes(quote.status);
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <Row gap="sm">
        {quote.hasVehicle && <Plate plate={job.vehicle.plate} />}
        <LiveRegion accessible role="group" aria-label={`Quote: ${label}`} announcement={label}>
          <Badge label={label} color={color} />
        </LiveRegion>
      </Row>
      {hasExpiry && <Text variant="caption">{formatQuoteExpiry(quote)}</Text>}
    </Row>
  );
}
