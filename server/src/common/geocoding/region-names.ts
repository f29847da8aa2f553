/** By GeoNames admin1 code. The bundled gazetteer has the codes only. */
const REGION_NAMES: Record<string, string> = {
  'AU.01': 'Australian Capital Territory',
  'AU.02': 'New South Wales',
  'AU.03': 'Northern Territory',
  'AU.04': 'Queensland',
  'AU.05': 'South Australia',
  'AU.06': 'Tasmania',
  'AU.07': 'Victoria',
  'AU.08': 'Western Australia',
  'CA.01': 'Alberta',
  'CA.02': 'British Columbia',
  'CA.03': 'Manitoba',
  'CA.04': 'New Brunswick',
  'CA.05': 'Newfoundland and Labrador',
  'CA.07': 'Nova Scotia',
  'CA.08': 'Ontario',
  'CA.09': 'Prince Edward Island',
  'CA.10': 'Quebec',
  'CA.11': 'Saskatchewan',
  'CA.12': 'Yukon',
  'CA.13': 'Northwest Territories',
  'CA.14': 'Nunavut',
  'GB.ENG': 'England',
  'GB.NIR': 'Northern Ireland',
  'GB.SCT': 'Scotland',
  'GB.WLS': 'Wales',
};

/** A US code is the state's postal abbreviation, which addresses use as it is. */
export function findRegionName(countryCode: string, regionCode: string): string | null {
  return countryCode === 'US' ? regionCode : (REGION_NAMES[`${countryCode}.${regionCode}`] ?? null);
}
