import type { OfferFilters, OfferSearchQuery } from '@fach/domain/offer-search/offer-filters';
import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { expressionBuilder, type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext } from '../../dependencies.ts';
import { decodeCursor, fetchPage } from '../../http/pagination.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { isWithinRadius, selectDistanceKm } from '../localities/locality-distance.ts';
import { requireLocality } from '../localities/locality-queries.ts';
import { addRequirementMatches } from '../offers/add-requirement-matches.ts';
import { selectOfferSummaries } from '../offers/offer-queries.ts';
import { buildSearchQuery } from './search-vectors.ts';

export const MAX_SCANNED_OFFER_COUNT = 4000;

// A prepared statement uses the partial indexes only if 'open' is a literal.
const IS_OPEN = sql<boolean>`offers.status = 'open'`;

/** The planner cannot see a subquery's value, so it chooses the same plan for every value. */
function hideFromPlanner<Value>(value: Expression<Value>): Expression<Value> {
  return sql`(select ${value})`;
}

function matchesFilters(filters: OfferFilters): Expression<SqlBool> {
  const { localityId, radiusKm, minHourlyPay } = filters;
  const searchQuery = buildSearchQuery(filters);
  const conditions = [];
  if (searchQuery !== null) {
    conditions.push(sql<boolean>`offers.search_vector @@ ${hideFromPlanner(sql`${searchQuery}::tsquery`)}`);
  }
  if (minHourlyPay !== undefined) {
    conditions.push(sql<boolean>`offers.max_hourly_pay >= ${minHourlyPay}`);
  }
  if (localityId !== undefined && radiusKm !== undefined) {
    conditions.push(isWithinRadius(sql.ref('offers.localityId'), { localityId, radiusKm }));
  }
  return expressionBuilder().and(conditions);
}

/** Selects the open offers after `cursor`, newest first, from the narrowest B-tree range that contains every match. */
function selectIndexRange(database: Database, query: OfferSearchQuery): SelectQueryBuilder<Tables, 'offers', object> {
  const { companyId, city, region, trade: [trade, otherTrade] = [], cursor } = query;
  let range = database.selectFrom('offers').where(IS_OPEN).orderBy('publishedAt', 'desc').orderBy('id', 'desc');
  if (cursor !== undefined) range = range.where(sql<boolean>`(published_at, id) < (${sql.join(decodeCursor(cursor))})`);

  if (companyId) return range.where('companyId', '=', companyId);
  if (city) return range.where('cityKey', '=', normalizeSearchText(city));
  if (region) range = range.where('region', '=', region);
  if (trade && !otherTrade) range = range.where('trade', '=', trade);
  return range;
}

/** Returns one page of `matchingOffers`, a subquery with the columns of `offers`. */
async function fetchOfferPage(
  context: QueryContext,
  viewer: Viewer | null,
  { localityId, cursor }: OfferSearchQuery,
  matchingOffers: Expression<object>,
): Promise<Page<OfferSummary>> {
  const distanceKm = localityId === undefined ? undefined : selectDistanceKm(sql.ref('offers.localityId'), localityId);
  // Within this statement, the name `offers` refers to `matchingOffers`.
  const summaries = context.database
    .with('offers', () => matchingOffers)
    .selectFrom(selectOfferSummaries(context, viewer, distanceKm).as('summaries'))
    .selectAll();
  const page = await fetchPage(summaries, {
    cursor,
    sortColumns: ['publishedAt', 'id'],
    getSortKey: (offer) => [offer.publishedAt, offer.id],
  });
  return addRequirementMatches(context, viewer, page);
}

/**
 * Scans the newest offers first, which fills a page if matches are common. Otherwise matches are rare, and the
 * GIN and locality indexes find all of them quickly. The planner's estimates cannot tell the two cases apart.
 */
export async function searchOffers(
  context: QueryContext,
  viewer: Viewer | null,
  query: OfferSearchQuery,
): Promise<Page<OfferSummary>> {
  if (query.localityId !== undefined) {
    await requireLocality(context.database, query.localityId);
  }
  const isMatch = matchesFilters(query);
  const range = selectIndexRange(context.database, query);
  const scanLimit = hideFromPlanner(sql.lit(MAX_SCANNED_OFFER_COUNT));

  const newestMatches = sql<object>`(select * from ${range.selectAll().limit(scanLimit)} as offers where ${isMatch})`;
  const page = await fetchOfferPage(context, viewer, query, newestMatches);
  if (page.nextCursor !== null) {
    return page;
  }
  const firstUnscannedOffer = await range.select('id').offset(scanLimit).limit(sql.lit(1)).executeTakeFirst();
  if (!firstUnscannedOffer) {
    return page;
  }

  // `offset 0` keeps the page's order and limit out of this subquery, so that it is planned as a bitmap scan.
  const allMatches = sql<object>`(select * from offers where ${IS_OPEN} and ${isMatch} offset 0)`;
  return fetchOfferPage(context, viewer, query, allMatches);
}
