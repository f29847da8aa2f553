/** The countries whose addresses have the postcode before the town. */
const POSTCODE_FIRST_COUNTRIES =
  `AD AL AM AR AT AX AZ BA BE BG BY CH CL CV CY CZ DE DK DO DZ EC EE ES ET FI FO FR GE GF GL GP GR GT
  HR HT IS IT KG KW LA LI LT LU MA MC MD ME MG MK MQ MX MY MZ NC NE NL NO PF PL PT PY RE RO RS SE SI
  SK SM SN TJ TM TN TR UY UZ VA XK YT`.split(/\s+/);

/** Without spaces. In both countries, a space precedes the last three characters. */
const POSTCODE_PATTERN_BY_COUNTRY_CODE: Record<string, RegExp | undefined> = {
  CA: /^[A-Z]\d[A-Z]\d[A-Z]\d$/,
  GB: /^[A-Z]{1,2}\d[A-Z\d]?\d[A-Z]{2}$/,
};

/** Gives a complete UK or Canadian `postcode` its standard form, and returns any other unchanged. */
export function formatPostcode(postcode: string, countryCode: string): string {
  const characters = postcode.replaceAll(' ', '').toUpperCase();
  return POSTCODE_PATTERN_BY_COUNTRY_CODE[countryCode]?.test(characters)
    ? `${characters.slice(0, -3)} ${characters.slice(-3)}`
    : postcode;
}

export function formatTownLine(town: string, postcode: string | null, countryCode: string): string {
  return (POSTCODE_FIRST_COUNTRIES.includes(countryCode) ? [postcode, town] : [town, postcode])
    .filter(Boolean)
    .join(' ');
}

/** An SQL expression on `locations`: the town, with the state of a US town that does not name it. */
export const LOCATION_TOWN = `CASE
  WHEN locations.country_code = 'US' AND locations.town NOT LIKE '%,%'
    AND locations.town NOT ILIKE '% ' || locations.region
  THEN locations.town || ', ' || locations.region ELSE locations.town END`;

/** An SQL expression on `locations`: the street address, then the line of `formatTownLine`. */
export const FULL_LOCATION_ADDRESS = `concat_ws(', ', locations.address,
  CASE WHEN locations.country_code = ANY ('{${POSTCODE_FIRST_COUNTRIES.join()}}')
    THEN concat_ws(' ', locations.postcode, locations.town)
    ELSE concat_ws(' ', ${LOCATION_TOWN}, locations.postcode) END)`;
