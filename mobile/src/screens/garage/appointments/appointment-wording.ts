import type { Booking } from '@/api/schema.generated';
import { formatCount, joinDetails } from '@/lib/text';

export function formatBookedWork({ vehicle, serviceName }: Booking): string {
  return joinDetails(`${vehicle.make} ${vehicle.model}`, serviceName);
}

export function formatFreeBays(freeBayCount: number): string {
  return freeBayCount === 0 ? 'No bay free' : `${formatCount(freeBayCount, 'bay')} free`;
}
