import type { OfferSearchQuery } from '@fach/domain/offer-search/offer-filters';
import { sql } from 'kysely';
import { prepareQuery } from '../../database/prepare-query.ts';
import type { SqlContext } from '../../dependencies.ts';
import { selectPage } from '../../http/pagination.ts';
import { buildListingSearch, type ListingSearch } from '../listings/listing-search.ts';
import { selectMatchingIds } from '../listings/select-matching-ids.ts';
import { selectDistanceKm } from '../localities/locality-distance.ts';
import { canViewOffer } from '../offers/can-view-offer.ts';
import { type OfferSummaryRow, selectOfferSummaries } from '../offers/offer-queries.ts';
import { listOfferConditions } from './offer-lexemes.ts';

type SearchParameters = ListingSearch & Pick<OfferSearchQuery, 'localityId' | 'minHourlyPay'> & { viewerId?: string };

const fetchMatchingOffers = prepareQuery(
  (context, search: SearchParameters) => {
    const { viewerId, localityId, minHourlyPay } = search;
    const offerIds = selectMatchingIds('offerListings', search, {
      listingCondition: minHourlyPay === undefined ? undefined : sql`max_hourly_pay >= ${minHourlyPay}`,
      liveRow: sql`(select from offers where id = listing.id and status = 'open' and ${canViewOffer(viewerId)})`,
    });
    const distanceKm =
      localityId === undefined ? undefined : selectDistanceKm(sql.ref('offers.localityId'), localityId);
    const offers = selectOfferSummaries(context, viewerId, distanceKm).where(
      sql<boolean>`offers.id = any(${offerIds})`,
    );
    return selectPage(offers, ['offers.publishedAt', 'offers.id']);
  },
  { literalNames: ['indexQueryCount'] },
);

/** Returns the rows of one page of any query. */
export async function listMatchingOffers(
  context: SqlContext,
  viewerId: string | undefined,
  { trade: trades = [], ...query }: OfferSearchQuery,
): Promise<OfferSummaryRow[]> {
  const { localityId, minHourlyPay } = query;
  const conditions = listOfferConditions(query);
  const search = await buildListingSearch(context.database, 'offerListings', { ...query, trades, conditions });
  return fetchMatchingOffers(context, { ...search, viewerId, localityId, minHourlyPay });
}
