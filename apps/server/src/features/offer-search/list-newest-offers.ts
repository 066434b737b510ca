import { type OfferSearchQuery, removeEmptyFilters } from '@fach/domain/offer-search/offer-filters';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { sql } from 'kysely';
import { prepareQuery } from '../../database/prepare-query.ts';
import type { QueryContext } from '../../dependencies.ts';
import { decodeCursor, selectPage, toPage } from '../../http/pagination.ts';
import { type OfferSummaryRow, selectOfferSummaries } from '../offers/offer-queries.ts';

type ListParameters = Partial<Record<'viewerId' | 'trade' | 'region' | 'lastPublishedAt' | 'lastId', string>>;

const fetchNewestOffers = prepareQuery(
  (context, { viewerId, trade, region, lastPublishedAt, lastId }: ListParameters) => {
    let query = selectOfferSummaries(context, viewerId).where('offers.status', '=', sql.lit('open'));
    if (trade) query = query.where('offers.trade', '=', trade);
    if (region) query = query.where('offers.region', '=', region);
    return selectPage(
      query,
      ['offers.publishedAt', 'offers.id'],
      lastPublishedAt && lastId ? [lastPublishedAt, lastId] : undefined,
    );
  },
);

/** Whether `query` has no filter but one trade and a region, so that one B-tree range holds exactly its matches. */
export function isIndexRange({ trade = [], region, cursor, ...otherFilters }: OfferSearchQuery): boolean {
  return trade.length <= 1 && Object.keys(removeEmptyFilters(otherFilters)).length === 0;
}

/** Answers a query for which `isIndexRange` holds. */
export async function listNewestOffers(
  context: QueryContext,
  viewerId: string | undefined,
  { trade, region, cursor }: OfferSearchQuery,
): Promise<Page<OfferSummaryRow>> {
  const [lastPublishedAt, lastId] = cursor === undefined ? [] : decodeCursor(cursor);
  const rows = await fetchNewestOffers(context, { viewerId, trade: trade?.[0], region, lastPublishedAt, lastId });
  return toPage(rows, (offer) => [offer.publishedAt, offer.id]);
}
