import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import type { OwnJobQuery } from '../../customer-portal/jobs/customer-jobs.schemas.js';
import { IS_OWN_RECORD } from '../../customers/linking/record-visibility.repository.js';
import { createSearchPatterns } from '../../customers/search/search-rules.js';
import {
  CUSTOMER_OR_VEHICLE_MATCH,
  findSparseMatches,
} from '../../customers/search/search.repository.js';
import { type JobView, listJobViews, SELECT_JOB_VIEWS } from '../../jobs/job-views.repository.js';
import { IS_SENT_QUOTE } from '../../jobs/jobs.repository.js';
import type { StoredQuote } from '../../jobs/quotes/quote-state.schemas.js';
import type { QuoteQuery } from './quotes.schemas.js';

/** Matches the normalized forms of "Q-000123" and "123". */
const QUOTE_NUMBER_PATTERN = /^q?(\d{1,9})$/;

/** The trigram index serves `LIKE ANY`, but not `LIKE ALL`. */
const DESCRIPTION_MATCH = `(vehicle_description IS NOT NULL
  AND create_search_key(vehicle_description) LIKE ANY ($descriptionPatterns::text[])
  AND create_search_key(vehicle_description) LIKE ALL ($descriptionPatterns))`;

const PAGE_ORDER = 'ORDER BY quote_number DESC LIMIT $rowLimit';

export interface QuoteView extends JobView {
  storedQuote: StoredQuote;
}

/** Reads one page per location and merges them: `location_id = ANY` cannot use the index order. */
function selectNewestQuotes(condition: string): string {
  return `SELECT page.* FROM unnest($locationIds::uuid[]) AS scope (id), LATERAL (
      SELECT id, quote_number FROM jobs WHERE location_id = scope.id AND ${condition} ${PAGE_ORDER}
    ) AS page
    ${PAGE_ORDER}`;
}

function selectSparseMatches(condition: string): string {
  return `SELECT id, quote_number FROM jobs
    WHERE is_quote AND (customer_id = ANY ($customerIds) OR vehicle_id = ANY ($vehicleIds))
      AND ${condition}
    UNION SELECT id, quote_number FROM jobs
    WHERE garage_id = $garageId AND quote_number = $quoteNumber AND ${condition}
    UNION (${selectNewestQuotes(`${condition} AND ${DESCRIPTION_MATCH}`)})
    ${PAGE_ORDER}`;
}

function selectDenseMatches(condition: string): string {
  return `SELECT id FROM jobs
    WHERE garage_id = $garageId AND quote_number IS NOT NULL AND ${condition}
      AND (quote_number = $quoteNumber OR ${CUSTOMER_OR_VEHICLE_MATCH} OR ${DESCRIPTION_MATCH})
    ${PAGE_ORDER}`;
}

async function createSearchQuery(
  client: DatabaseClient,
  garageId: string,
  words: string[],
  condition: string,
): Promise<{ sql: string; parameters: Record<string, unknown> }> {
  const patterns = { ...createSearchPatterns(words), garageId };
  const matches = await findSparseMatches(client, patterns);
  return {
    sql: matches ? selectSparseMatches(condition) : selectDenseMatches(condition),
    parameters: {
      ...patterns,
      ...matches,
      quoteNumber: Number(words.join('').match(QUOTE_NUMBER_PATTERN)?.[1]) || null,
      descriptionPatterns: words.map((word) => `%${word}%`),
    },
  };
}

/** Newest first. */
export async function listQuotes(
  client: DatabaseClient,
  garageId: string,
  locationIds: string[],
  { customerId, isLost, search, cursor, limit }: QuoteQuery,
): Promise<QuoteView[]> {
  const condition = `location_id = ANY ($locationIds)
    AND ${isLost ? 'lost_reason IS NOT NULL' : 'is_quote AND lost_reason IS NULL'}
    AND ($customerId::uuid IS NULL OR customer_id = $customerId)
    AND ($cursor::integer IS NULL OR quote_number < $cursor)`;
  const { sql, parameters } = search
    ? await createSearchQuery(client, garageId, search, condition)
    : { sql: selectNewestQuotes(condition), parameters: {} };
  const rows = await client.queryRows<{ id: string }>(
    ...bindParameters(sql, { locationIds, customerId, cursor, rowLimit: limit + 1, ...parameters }),
  );
  const quoteIds = rows.map((row) => row.id);
  return listJobViews(client, quoteIds, locationIds);
}

/** Newest first. */
export function listOwnQuotes(
  client: DatabaseClient,
  userId: string,
  { cursor, limit }: OwnJobQuery,
): Promise<QuoteView[]> {
  return client.queryRows(
    `${SELECT_JOB_VIEWS}
     WHERE ${IS_OWN_RECORD} AND ${IS_SENT_QUOTE}
       AND ($2::timestamptz IS NULL OR (jobs.created_at, jobs.id) < ($2, $3))
     ORDER BY jobs.created_at DESC, jobs.id DESC
     LIMIT $4`,
    [userId, cursor?.createdAt, cursor?.id, limit + 1],
  );
}
