import type { OfferSearchQuery } from '@fach/domain/offer-search/offer-filters';
import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import type { QueryContext } from '../../dependencies.ts';
import { toPage } from '../../http/pagination.ts';
import { addRequirementMatches, type OfferViewer } from '../offers/add-requirement-matches.ts';
import { listMatchingOffers } from './list-matching-offers.ts';
import { isIndexRange, listNewestOffers } from './list-newest-offers.ts';

export async function searchOffers(
  context: QueryContext,
  viewer: OfferViewer | null,
  query: OfferSearchQuery,
): Promise<Page<OfferSummary>> {
  const rows = isIndexRange(query)
    ? await listNewestOffers(context, viewer?.id, query)
    : await listMatchingOffers(context, viewer?.id, query);
  const page = toPage(rows, (offer) => [offer.publishedAt, offer.id]);
  return addRequirementMatches(context, viewer, page);
}
