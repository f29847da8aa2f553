import type { Booking } from '@/api/schema.generated';
import { formatCount } from '@/lib/text';

export function formatBookedVehicle({ vehicle }: Booking): string {
  return `${vehicle.make} ${vehicle.model}`;
}

export function formatFreeBays(freeBayCount: number): string {
  return freeBayCount === 0 ? 'No bay free' : `${formatCount(freeBayCount, 'bay')} free`;
}
