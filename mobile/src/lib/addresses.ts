import type { LocalitySuggestion, Location } from '@/api/schema.generated';

/** The countries whose addresses have the postcode before the town, as in the server's PDFs. */
const POSTCODE_FIRST_COUNTRIES = new Set(
  `AD AL AM AR AT AX AZ BA BE BG BY CH CL CV CY CZ DE DK DO DZ EC EE ES ET FI FO FR GE GF GL GP GR GT
  HR HT IS IT KG KW LA LI LT LU MA MC MD ME MG MK MQ MX MY MZ NC NE NL NO PF PL PT PY RE RO RS SE SI
  SK SM SN TJ TM TN TR UY UZ VA XK YT`.split(/\s+/),
);

export function joinAddressParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(', ');
}

type TownFields = Pick<Location, 'town' | 'region' | 'postcode' | 'countryCode'>;

/** Adds the state to a US `town` that does not name it. */
function formatTown({ town, region, countryCode }: TownFields): string {
  const hasRegion = town.includes(',') || town.toUpperCase().endsWith(` ${region}`);
  return countryCode === 'US' && !hasRegion ? joinAddressParts(town, region) : town;
}

export function formatTownLine(location: TownFields): string {
  const { postcode, countryCode } = location;
  const town = formatTown(location);
  return (POSTCODE_FIRST_COUNTRIES.has(countryCode) ? [postcode, town] : [town, postcode])
    .filter(Boolean)
    .join(' ');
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
