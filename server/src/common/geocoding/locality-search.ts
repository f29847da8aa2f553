import type { DatabaseClient } from '../database/database-client.js';
import { normalizeSearchText } from '../search-text.js';
import type { GeocodingQuery } from './geocoding.schemas.js';
import {
  listLocalitiesByPrefix,
  listTownsByName,
  type StoredLocality,
} from './suggestions.repository.js';
import { getAddressTown, listAreaKeys, listTownTerms } from './town-rules.js';

const MIN_KEY_LENGTH = 2;

export interface LocalityMatch extends StoredLocality {
  addressTown: string;
  /** False when the search is only a prefix of the town or postcode. */
  isComplete: boolean;
}

function getKeyBeforeComma(text: string): string {
  return normalizeSearchText(text.split(',')[0] ?? '');
}

function removeDuplicates(matches: LocalityMatch[]): LocalityMatch[] {
  return matches.filter((match, index) => matches.findIndex(({ id }) => id === match.id) === index);
}

/**
 * Returns the towns that `text` names completely, with an optional region, country or postcode after
 * the name. An area after a comma is ignored if it matches no town, as a county does.
 */
export async function listNamedTowns(
  client: DatabaseClient,
  text: string,
  countryCode: string | undefined,
): Promise<LocalityMatch[]> {
  const terms = listTownTerms(text);
  const nameKeys = terms.map(({ nameKey }) => nameKey);
  const towns = await listTownsByName(client, nameKeys, countryCode);
  const matches = terms.flatMap((term) =>
    towns
      .filter((town) => town.nameKey === term.nameKey)
      .map((town) => ({
        ...town,
        term,
        addressTown: getAddressTown(town, term),
        isComplete: true,
      })),
  );
  // An exact area excludes prefixes, so that MI is Michigan and not Mississippi.
  const exactMatches = matches.filter((match) => listAreaKeys(match).includes(match.term.areaKey));
  const areaMatches =
    exactMatches.length > 0
      ? exactMatches
      : matches.filter((match) =>
          listAreaKeys(match).some((key) => key.startsWith(match.term.areaKey)),
        );
  return areaMatches.length > 0
    ? removeDuplicates(areaMatches)
    : matches.filter(({ nameKey }) => nameKey === getKeyBeforeComma(text));
}

/**
 * Returns every complete match and up to `prefixLimit` others, ordered by `countryCode`, complete
 * match and population.
 */
export async function searchLocalities(
  client: DatabaseClient,
  query: GeocodingQuery,
  prefixLimit: number,
): Promise<LocalityMatch[]> {
  const { search, countryCode, isCountryOnly } = query;
  const key = getKeyBeforeComma(search);
  if (key.length < MIN_KEY_LENGTH) {
    return [];
  }
  const towns = await listNamedTowns(client, search, isCountryOnly ? countryCode : undefined);
  const prefixMatches = await listLocalitiesByPrefix(client, key, query, prefixLimit);
  const matches = removeDuplicates([
    ...towns,
    ...prefixMatches.map((match) => ({ ...match, addressTown: match.town })),
  ]);
  return [
    ...matches.filter((match) => match.countryCode === countryCode),
    ...matches.filter((match) => match.countryCode !== countryCode),
  ];
}
