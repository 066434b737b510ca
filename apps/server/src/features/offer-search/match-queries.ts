import type { OfferFilters, OfferSearchQuery } from '@fach/domain/offer-search/offer-filters';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { type Expression, expressionBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { decodeCursor } from '../../http/pagination.ts';
import { isPositionWithinRadius } from '../localities/locality-distance.ts';
import { requireLocality } from '../localities/locality-queries.ts';
import { buildSearchQuery } from './search-vectors.ts';

export const MAX_SCANNED_OFFER_COUNT = 2000;

/** The open offers that one B-tree index finds. */
type IndexRange = SelectQueryBuilder<Tables, 'offers', object>;

// The two equivalent predicates of the partial indexes. A prepared statement must repeat one to use its index.
const IS_OPEN = sql<boolean>`status = 'open'`;
const IS_NOT_CLOSED = sql<boolean>`closed_at is null`;

/** The planner cannot see a subquery's value, so it chooses the same plan for every value. */
function hideFromPlanner<Value>(value: Expression<Value>): Expression<Value> {
  return sql`(select ${value})`;
}

const SCAN_LIMIT = hideFromPlanner(sql.lit(MAX_SCANNED_OFFER_COUNT));

export async function buildMatchCondition(database: Database, filters: OfferFilters): Promise<Expression<SqlBool>> {
  const { localityId, radiusKm, minHourlyPay } = filters;
  const searchQuery = buildSearchQuery(filters);
  const conditions = [];
  if (searchQuery !== null) {
    conditions.push(sql<boolean>`search_vector @@ ${hideFromPlanner(sql`${searchQuery}::tsquery`)}`);
  }
  if (minHourlyPay !== undefined) {
    conditions.push(sql<boolean>`max_hourly_pay >= ${minHourlyPay}`);
  }
  if (localityId !== undefined && radiusKm !== undefined) {
    const origin = await requireLocality(database, localityId);
    conditions.push(isPositionWithinRadius(sql`locality_position`, origin, radiusKm));
  }
  return expressionBuilder().and(conditions);
}

/** Selects the narrowest range that contains every match after `query.cursor`, newest first. */
export function selectIndexRange(database: Database, query: OfferSearchQuery): IndexRange {
  const { companyId, city, region, trade: [trade, otherTrade] = [], cursor } = query;
  let range = database.selectFrom('offers').where(IS_OPEN).orderBy('publishedAt', 'desc').orderBy('id', 'desc');
  if (cursor !== undefined) range = range.where(sql<boolean>`(published_at, id) < (${sql.join(decodeCursor(cursor))})`);

  if (companyId) return range.where('companyId', '=', companyId);
  if (city) return range.where('cityKey', '=', normalizeSearchText(city));
  if (region) range = range.where('region', '=', region);
  if (trade && !otherTrade) range = range.where('trade', '=', trade);
  return range;
}

export async function exceedsScanLimit(range: IndexRange): Promise<boolean> {
  const rows = await range.select(sql.lit(1).as('one')).offset(SCAN_LIMIT).limit(sql.lit(1)).execute();
  return rows.length > 0;
}

/** Selects the matches among the first MAX_SCANNED_OFFER_COUNT offers of `range`. */
export function selectMatchesInRange(range: IndexRange, isMatch: Expression<SqlBool>): Expression<object> {
  const scannedOffers = range.selectAll().limit(SCAN_LIMIT);
  return sql`(select * from ${scannedOffers} as offers where ${isMatch})`;
}

/** Selects every match through the GIN and GiST indexes, which is quick only if matches are rare. */
export function selectAllMatches(isMatch: Expression<SqlBool>): Expression<object> {
  // `offset 0` keeps the page's order and limit out of this subquery, so that it is planned as a bitmap scan.
  return sql`(select * from offers where ${IS_OPEN} and ${IS_NOT_CLOSED} and ${isMatch} offset 0)`;
}
