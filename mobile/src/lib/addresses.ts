import type { LocalitySuggestion } from '@/api/schema.generated';

export function joinAddressParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(', ');
}

export function formatLocalityArea(locality: LocalitySuggestion): string {
  const { postcode, town, nearbyCity, region, countryName } = locality;
  return joinAddressParts(
    postcode && town,
    nearbyCity && `Near ${nearbyCity}`,
    region,
    countryName,
  );
}

export function formatLocalityName(locality: LocalitySuggestion): string {
  return joinAddressParts(
    locality.postcode ?? locality.town,
    locality.region ?? locality.countryName,
  );
}
