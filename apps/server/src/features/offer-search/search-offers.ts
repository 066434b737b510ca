import type { OfferSearchQuery } from '@fach/domain/offer-search/offer-filters';
import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { selectOfferSummaries } from '../offers/offer-queries.ts';

export function searchOffers(
  context: QueryContext,
  viewer: Viewer | null,
  searchQuery: OfferSearchQuery,
): Promise<Page<OfferSummary>> {
  const { trade, region, city, type, companyId, cursor } = searchQuery;
  // A prepared statement uses the partial indexes only if 'open' is a literal.
  let query = selectOfferSummaries(context, viewer).where('offers.status', '=', sql.lit('open'));
  if (trade?.length) query = query.where('offers.trade', 'in', trade);
  if (region) query = query.where('offers.region', '=', region);
  if (city) query = query.where('offers.cityKey', '=', normalizeSearchText(city));
  if (type) query = query.where('offers.type', '=', type);
  if (companyId) query = query.where('offers.companyId', '=', companyId);

  return fetchPage(query, {
    cursor,
    sortColumns: ['offers.publishedAt', 'offers.id'],
    getSortKey: (offer) => [offer.publishedAt, offer.id],
  });
}
