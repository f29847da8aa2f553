import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import { sortLongestFirst } from '../../common/search-text.js';
import type { OwnJobQuery } from '../../customer-portal/jobs/customer-jobs.schemas.js';
import { IS_OWN_RECORD } from '../../customers/linking/record-visibility.repository.js';
import { createSearchPatterns, parseSequenceNumber } from '../../customers/search/search-rules.js';
import {
  CUSTOMER_OR_VEHICLE_MATCH,
  findSparseMatches,
} from '../../customers/search/search.repository.js';
import { type JobView, listJobViews, SELECT_JOB_VIEWS } from '../../jobs/job-views.repository.js';
import { IS_SENT_QUOTE } from '../../jobs/jobs.repository.js';
import type { StoredQuote } from '../../jobs/quotes/quote-state.schemas.js';
import type { QuoteQuery } from './quotes.schemas.js';

/** The trigram index serves the first pattern, which is the longest, but not `LIKE ALL`. */
const DESCRIPTION_MATCH = `(vehicle_description IS NOT NULL
  AND create_search_key(vehicle_description) LIKE ($descriptionPatterns::text[])[1]
  AND create_search_key(vehicle_description) LIKE ALL ($descriptionPatterns::text[]))`;

/** Above this many matching descriptions, comparing the newest quotes fills a page faster. */
const MAX_SPARSE_DESCRIPTION_COUNT = 500;

const PAGE_ORDER = 'ORDER BY quote_number DESC LIMIT $rowLimit';

export interface QuoteView extends JobView {
  storedQuote: StoredQuote;
}

interface PageQuery {
  sql: string;
  parameters: Record<string, unknown>;
}

/** Reads one page per location and merges them: `location_id = ANY` cannot use the index order. */
function createListSql(listCondition: string): string {
  return `SELECT page.* FROM unnest($locationIds::uuid[]) AS scope (id), LATERAL (
      SELECT id, quote_number FROM jobs
      WHERE location_id = scope.id AND ${listCondition} ${PAGE_ORDER}
    ) AS page
    ${PAGE_ORDER}`;
}

/** `OFFSET 0` keeps the join order, so quotes are compared only until the page is full. */
function createDenseSearchSql(scopeSql: string): string {
  return `SELECT jobs.*
    FROM (SELECT quote_number ${scopeSql} ORDER BY 1 DESC) AS quotes (listed_number), LATERAL (
      SELECT id FROM jobs
      WHERE garage_id = $garageId AND quote_number = listed_number
        AND (quote_number = $quoteNumber OR ${CUSTOMER_OR_VEHICLE_MATCH} OR ${DESCRIPTION_MATCH})
      OFFSET 0
    ) AS jobs
    ORDER BY listed_number DESC LIMIT $rowLimit`;
}

async function createSearchQuery(
  client: DatabaseClient,
  words: string[],
  listCondition: string,
  filters: Record<string, unknown>,
): Promise<PageQuery> {
  const scopeSql = `FROM jobs WHERE location_id = ANY ($locationIds) AND ${listCondition}`;
  const parameters = {
    ...filters,
    ...createSearchPatterns(words),
    quoteNumber: parseSequenceNumber(words, 'q'),
    descriptionPatterns: sortLongestFirst(words).map((word) => `%${word}%`),
  };
  const descriptionSql = `SELECT id ${scopeSql} AND ${DESCRIPTION_MATCH}
    LIMIT ${MAX_SPARSE_DESCRIPTION_COUNT + 1}`;
  const matches = await findSparseMatches(client, parameters);
  const descriptionMatches = matches
    ? await client.queryRows<{ id: string }>(...bindParameters(descriptionSql, parameters))
    : [];
  if (!matches || descriptionMatches.length > MAX_SPARSE_DESCRIPTION_COUNT) {
    return { sql: createDenseSearchSql(scopeSql), parameters };
  }
  return {
    sql: `SELECT id ${scopeSql}
      AND ((garage_id = $garageId AND quote_number = $quoteNumber) OR id = ANY ($quoteIds)
        OR customer_id = ANY ($customerIds) OR vehicle_id = ANY ($vehicleIds))
      ${PAGE_ORDER}`,
    parameters: { ...parameters, ...matches, quoteIds: descriptionMatches.map(({ id }) => id) },
  };
}

/** Newest first. */
export async function listQuotes(
  client: DatabaseClient,
  garageId: string,
  locationIds: string[],
  { customerId, isLost, search, cursor, limit }: QuoteQuery,
): Promise<QuoteView[]> {
  const listCondition = `${isLost ? 'lost_reason IS NOT NULL' : 'is_quote AND lost_reason IS NULL'}
    AND ($customerId::uuid IS NULL OR customer_id = $customerId)
    AND ($cursor::integer IS NULL OR quote_number < $cursor)`;
  const filters = { garageId, locationIds, customerId, cursor, rowLimit: limit + 1 };
  const { sql, parameters } = search
    ? await createSearchQuery(client, search, listCondition, filters)
    : { sql: createListSql(listCondition), parameters: filters };
  const quotes = await client.queryRows<{ id: string }>(...bindParameters(sql, parameters));
  return listJobViews(
    client,
    quotes.map(({ id }) => id),
    locationIds,
  );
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
