import type { DirectoryLocation } from '@/api/schema.generated';
import { formatTownLine, joinAddressParts } from '@/lib/addresses';
import { getDeviceCountryCode } from '@/lib/locale';
import { formatDistance } from '@/lib/vehicles';

const KM_PER_MILE = 1.609344;
const MILE_COUNTRY_CODES = ['GB', 'US'];

/** Uses the road distance unit of the device's region. */
export function formatGarageDistance(distanceKm: number): string {
  const unit = MILE_COUNTRY_CODES.includes(getDeviceCountryCode() ?? '') ? 'mi' : 'km';
  const distance = unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
  return formatDistance(Number(distance.toFixed(distance < 10 ? 1 : 0)), unit);
}

export function formatStreetAndTown({
  address,
  town,
}: Pick<DirectoryLocation, 'address' | 'town'>): string {
  return joinAddressParts(address, town);
}

export function formatAddress(location: DirectoryLocation): string {
  return joinAddressParts(location.address, formatTownLine(location));
}
