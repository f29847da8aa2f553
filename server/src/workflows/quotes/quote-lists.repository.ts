import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import type { OwnJobQuery } from '../../customer-portal/jobs/customer-jobs.schemas.js';
import { IS_OWN_RECORD } from '../../customers/linking/record-visibility.repository.js';
import { createSearchPatterns } from '../../customers/search/search-rules.js';
import {
  CUSTOMER_OR_VEHICLE_MATCH,
  findSparseMatches,
} from '../../customers/search/search.repository.js';
import { type JobView, SELECT_JOB_VIEWS } from '../../jobs/job-views.repository.js';
import { IS_SENT_QUOTE } from '../../jobs/jobs.repository.js';
import type { StoredQuote } from '../../jobs/quotes/quote-state.schemas.js';
import type { QuoteQuery } from './quotes.schemas.js';

/** Matches the normalized forms of "Q-000123" and "123". */
const QUOTE_NUMBER_PATTERN = /^q?(\d{1,9})$/;

/** The trigram index serves `$descriptionPattern`, the longest word, but not `LIKE ALL`. */
const DESCRIPTION_MATCH = `(vehicle_description IS NOT NULL
  AND create_search_key(vehicle_description) LIKE $descriptionPattern
  AND create_search_key(vehicle_description) LIKE ALL ($descriptionPatterns::text[]))`;

const PAGE_ORDER = 'ORDER BY quote_number DESC LIMIT $rowLimit';

export interface QuoteView extends JobView {
  storedQuote: StoredQuote;
}

interface PageQuery {
  sql: string;
  parameters?: Record<string, unknown>;
}

/** Reads one page per location and merges them: `location_id = ANY` cannot use the index order. */
function createListQuery(listCondition: string): PageQuery {
  return {
    sql: `SELECT page.* FROM unnest($locationIds::uuid[]) AS scope (id), LATERAL (
        SELECT * FROM jobs WHERE location_id = scope.id AND ${listCondition} ${PAGE_ORDER}
      ) AS page
      ${PAGE_ORDER}`,
  };
}

async function createSearchQuery(
  client: DatabaseClient,
  garageId: string,
  words: string[],
  listCondition: string,
): Promise<PageQuery> {
  const patterns = { ...createSearchPatterns(words), garageId };
  const matches = await findSparseMatches(client, patterns);
  const fromSql = `FROM jobs
    WHERE garage_id = $garageId AND quote_number IS NOT NULL AND location_id = ANY ($locationIds)
      AND ${listCondition}`;
  // A sparse search reads many quotes, so the subquery avoids normalizing each description.
  const matchSql = matches
    ? `customer_id = ANY ($customerIds) OR vehicle_id = ANY ($vehicleIds)
        OR id = ANY (ARRAY(SELECT id ${fromSql} AND ${DESCRIPTION_MATCH} ${PAGE_ORDER}))`
    : `${CUSTOMER_OR_VEHICLE_MATCH} OR ${DESCRIPTION_MATCH}`;
  const descriptionPatterns = words
    .toSorted((first, second) => second.length - first.length)
    .map((word) => `%${word}%`);
  return {
    sql: `SELECT * ${fromSql} AND (quote_number = $quoteNumber OR ${matchSql}) ${PAGE_ORDER}`,
    parameters: {
      ...patterns,
      ...matches,
      quoteNumber: Number(words.join('').match(QUOTE_NUMBER_PATTERN)?.[1]) || null,
      descriptionPattern: descriptionPatterns[0],
      descriptionPatterns,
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
  const listCondition = `${isLost ? 'lost_reason IS NOT NULL' : 'is_quote AND lost_reason IS NULL'}
    AND ($customerId::uuid IS NULL OR customer_id = $customerId)
    AND ($cursor::integer IS NULL OR quote_number < $cursor)`;
  const { sql, parameters } = search
    ? await createSearchQuery(client, garageId, search, listCondition)
    : createListQuery(listCondition);
  return client.queryRows(
    ...bindParameters(`WITH jobs AS (${sql}) ${SELECT_JOB_VIEWS} ORDER BY jobs.quote_number DESC`, {
      locationIds,
      customerId,
      cursor,
      rowLimit: limit + 1,
      ...parameters,
    }),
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
