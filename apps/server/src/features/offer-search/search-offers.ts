import type { OfferSearchQuery } from '@fach/domain/offer-search/offer-filters';
import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type Expression, sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import { selectDistanceKm } from '../localities/locality-distance.ts';
import { addRequirementMatches, type OfferViewer } from '../offers/add-requirement-matches.ts';
import { type OfferSummaryRow, selectOfferSummaries } from '../offers/offer-queries.ts';
import { isIndexRange, listNewestOffers } from './list-newest-offers.ts';
import {
  buildMatchCondition,
  buildRadiusCondition,
  exceedsOfferCount,
  MAX_CIRCLE_OFFER_COUNT,
  MAX_SCANNED_OFFER_COUNT,
  selectCircleRange,
  selectNewestMatches,
  selectAllMatches,
  selectMatchesInRange,
  selectIndexRange,
} from './match-queries.ts';

/**
 * Scans the newest offers first, which fills a page if matches are common. Next it reads a small circle whole.
 * Otherwise the GIN index finds the rare matches. The planner's estimates cannot tell these cases apart.
 */
async function fetchMatchingOffers(
  context: QueryContext,
  viewer: OfferViewer | null,
  query: OfferSearchQuery,
): Promise<Page<OfferSummaryRow>> {
  const { database } = context;
  const { localityId, cursor } = query;
  const distanceKm = localityId === undefined ? undefined : selectDistanceKm(sql.ref('offers.localityId'), localityId);

  function fetchSummaries(matches: Expression<object>): Promise<Page<OfferSummaryRow>> {
    // Within this statement, the name `offers` refers to `matches`.
    const summaries = database
      .with('offers', () => matches)
      .selectFrom(selectOfferSummaries(context, viewer?.id, distanceKm).as('summaries'))
      .selectAll();
    return fetchPage(summaries, {
      cursor,
      sortColumns: ['publishedAt', 'id'],
      getSortKey: (offer) => [offer.publishedAt, offer.id],
    });
  }

  const isInCircle = await buildRadiusCondition(database, query);
  const isMatch = buildMatchCondition(query, isInCircle);
  const range = selectIndexRange(database, query);
  const page = await fetchSummaries(selectNewestMatches(range, isInCircle, isMatch));
  if (page.nextCursor !== null || !(await exceedsOfferCount(range, MAX_SCANNED_OFFER_COUNT))) {
    return page;
  }

  const circle = isInCircle && selectCircleRange(database, isInCircle);
  if (circle && !(await exceedsOfferCount(circle, MAX_CIRCLE_OFFER_COUNT))) {
    return fetchSummaries(selectMatchesInRange(circle, MAX_CIRCLE_OFFER_COUNT, isMatch));
  }
  return fetchSummaries(selectAllMatches(isMatch));
}

export async function searchOffers(
  context: QueryContext,
  viewer: OfferViewer | null,
  query: OfferSearchQuery,
): Promise<Page<OfferSummary>> {
  const page = isIndexRange(query)
    ? await listNewestOffers(context, viewer?.id, query)
    : await fetchMatchingOffers(context, viewer, query);
  return addRequirementMatches(context, viewer, page);
}
