import type { OfferFilters, OfferSearchQuery } from '@fach/domain/offer-search/offer-filters';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { type Expression, expressionBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import { hideFromPlanner } from '../../database/hide-from-planner.ts';
import type { Tables } from '../../database/tables.ts';
import { decodeCursor } from '../../http/pagination.ts';
import { isPositionWithinRadius } from '../localities/locality-distance.ts';
import { requireLocality } from '../localities/locality-queries.ts';
import { buildSearchQuery } from './search-vectors.ts';

export const MAX_SCANNED_OFFER_COUNT = 2000;
export const MAX_CIRCLE_OFFER_COUNT = 8000;
const MAX_SCANNED_POSITION_COUNT = 30_000;

/** The open offers that one index finds. */
type IndexRange = SelectQueryBuilder<Tables, 'offers', object>;

// The two equivalent predicates of the partial indexes. A prepared statement must repeat one to use its index.
const IS_OPEN = sql<boolean>`status = 'open'`;
const IS_NOT_CLOSED = sql<boolean>`closed_at is null`;

export async function buildRadiusCondition(
  database: Database,
  { localityId, radiusKm }: OfferFilters,
): Promise<Expression<SqlBool> | null> {
  if (localityId === undefined || radiusKm === undefined) {
    return null;
  }
  return isPositionWithinRadius(sql`locality_position`, await requireLocality(database, localityId), radiusKm);
}

export function buildMatchCondition(
  filters: OfferFilters,
  isInCircle: Expression<SqlBool> | null,
): Expression<SqlBool> {
  const searchQuery = buildSearchQuery(filters);
  const conditions = isInCircle ? [isInCircle] : [];
  if (filters.minHourlyPay !== undefined) {
    conditions.push(sql<boolean>`max_hourly_pay >= ${filters.minHourlyPay}`);
  }
  if (searchQuery !== null) {
    conditions.push(sql<boolean>`search_vector @@ ${hideFromPlanner(sql`${searchQuery}::tsquery`)}`);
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

export function selectCircleRange(database: Database, isInCircle: Expression<SqlBool>): IndexRange {
  return database.selectFrom('offers').where(IS_NOT_CLOSED).where(isInCircle);
}

export async function exceedsOfferCount(range: IndexRange, offerCount: number): Promise<boolean> {
  const rows = await range
    .select(sql.lit(1).as('one'))
    .offset(hideFromPlanner(sql.lit(offerCount)))
    .limit(sql.lit(1))
    .execute();
  return rows.length > 0;
}

/** Selects the matches among the first `offerCount` offers of `range`. */
export function selectMatchesInRange(
  range: IndexRange,
  offerCount: number,
  isMatch: Expression<SqlBool>,
): Expression<object> {
  const scannedOffers = range.selectAll().limit(hideFromPlanner(sql.lit(offerCount)));
  return sql`(select * from ${scannedOffers} as offers where ${isMatch})`;
}

/** Selects the matches among the newest offers of `range`. Those outside the circle are skipped in the index. */
export function selectNewestMatches(
  range: IndexRange,
  isInCircle: Expression<SqlBool> | null,
  isMatch: Expression<SqlBool>,
): Expression<object> {
  if (!isInCircle) {
    return selectMatchesInRange(range, MAX_SCANNED_OFFER_COUNT, isMatch);
  }
  const positions = range
    .select(['publishedAt', 'id', sql.ref('localityPosition').as('localityPosition')])
    .limit(hideFromPlanner(sql.lit(MAX_SCANNED_POSITION_COUNT)));
  const nearbyOffers = sql`(
    select published_at, id from ${positions} as positions
    where ${isInCircle}
    order by published_at desc, id desc
    limit ${sql.lit(MAX_SCANNED_OFFER_COUNT)}
  )`;
  return sql`(select * from ${nearbyOffers} as nearby_offers join offers using (published_at, id) where ${isMatch})`;
}

/** Selects every match through the GIN and GiST indexes, which is quick only if matches are rare. */
export function selectAllMatches(isMatch: Expression<SqlBool>): Expression<object> {
  // `offset 0` keeps the page's order and limit out of this subquery, so that it is planned as a bitmap scan.
  return sql`(select * from offers where ${IS_OPEN} and ${IS_NOT_CLOSED} and ${isMatch} offset 0)`;
}
