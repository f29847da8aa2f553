import { formatNationalPhone } from '../../../common/phone.js';
import type { PartOrderRow } from './part-orders.schemas.js';

export interface DeliveryAddress {
  garageName: string;
  address: string;
  phone: string | null;
}

function formatOrderLine({
  qty,
  description,
  partNumber,
  jobNumber,
  vehicleName,
}: PartOrderRow): string {
  return [
    `${qty} × ${description}`,
    partNumber && `part number ${partNumber}`,
    jobNumber && `for ${vehicleName}, our reference ${jobNumber}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the subject as `title`, and the plain-text body. It has no price and no customer data. */
export function composeOrderEmail(
  orders: PartOrderRow[],
  { garageName, address, phone }: DeliveryAddress,
): { title: string; text: string } {
  const paragraphs = [
    'Hello,',
    'We would like to order:',
    orders.map(formatOrderLine).join('\n'),
    `Please deliver to ${garageName}, ${address}, and reply to confirm the price and delivery time.`,
    ['Kind regards,', garageName, phone && formatNationalPhone(phone)].filter(Boolean).join('\n'),
  ];
  return { title: `Parts order from ${garageName}`, text: paragraphs.join('\n\n') };
}
