// The placeholders of these fragments are `$garageId` and the keys of `createSearchPatterns`.

/** The expression of the VIN's trigram index. */
const VIN_TEXT = "lower(translate(vin, '- ', ''))";

/** The first characters of a VIN are the same for every vehicle of a manufacturer. */
const MAX_VIN_MATCH_COUNT = 500;

/** A condition on `customers`: the name or a phone has the whole search, or each of its words. */
export const CUSTOMER_MATCH = `(search_text LIKE $customerPattern
  OR (search_text LIKE $longestWordPattern AND search_text LIKE ALL ($wordPatterns::text[])))`;

/** The vehicles that match by VIN, or that have some words while their customer has the others. */
export const VIN_OR_WORD_MATCHES = `
  (SELECT id, garage_customer_id, is_archived FROM vehicles
   WHERE garage_id = $garageId AND vin IS NOT NULL AND ${VIN_TEXT} LIKE $vinPattern
   LIMIT ${MAX_VIN_MATCH_COUNT})
  UNION
  SELECT id, garage_customer_id, is_archived FROM vehicles
  WHERE garage_id = $garageId AND $wordPatterns::text[] IS NOT NULL
    AND (search_text LIKE ANY ($plateWordPatterns::text[])
      OR (vin IS NOT NULL AND ${VIN_TEXT} LIKE ANY ($vinWordPatterns::text[])))
    AND concat_ws('!', (SELECT search_text FROM customers WHERE id = garage_customer_id),
      search_text, ${VIN_TEXT}) LIKE ALL ($wordPatterns)`;
