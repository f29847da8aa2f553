import { normalizeSearchText } from '../search-text.js';
import { calculateDistanceKm } from './distance-rules.js';
import type { Locality } from './locality.js';

/** The gazetteer also lists districts under their city's name, such as the City of London. */
const SAME_TOWN_RADIUS_KM = 20;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const shortCountryNames = new Intl.DisplayNames('en', { type: 'region', style: 'short' });

export interface TownTerm {
  name: string;
  nameKey: string;
  /** The normalized region or country after the name. Empty matches every area. */
  areaKey: string;
}

export function getCountryName(countryCode: string): string {
  return countryNames.of(countryCode) ?? countryCode;
}

/** Splits `text` into a name and an area at each word, longest name first. The area omits postcodes. */
export function listTownTerms(text: string): TownTerm[] {
  const words = text.split(/[\s,]+/).filter(Boolean);
  return words
    .map((_, index) => {
      const name = words.slice(0, index + 1).join(' ');
      const areaWords = words.slice(index + 1).filter((word) => !/\d/.test(word));
      return {
        name,
        nameKey: normalizeSearchText(name),
        areaKey: normalizeSearchText(areaWords.join('')),
      };
    })
    .reverse();
}

/** Returns the keys of the town's region, its country, both in that order, and neither. */
export function listAreaKeys({ region, regionAlias, countryCode }: Locality): string[] {
  const countries = [
    getCountryName(countryCode),
    shortCountryNames.of(countryCode),
    countryCode,
    '',
  ];
  return [region, regionAlias, ''].flatMap((regionName) =>
    countries.map((country) => normalizeSearchText([regionName, country].join(''))),
  );
}

export function isSameTown(first: Locality, second: Locality): boolean {
  return (
    first.region === second.region && calculateDistanceKm(first, second) <= SAME_TOWN_RADIUS_KM
  );
}

/** Keeps a local or former name as typed (München), and expands a short one (Frankfurt am Main). */
export function getAddressTown({ town }: Locality, { name, nameKey }: TownTerm): string {
  return normalizeSearchText(town).includes(nameKey) ? town : name;
}
