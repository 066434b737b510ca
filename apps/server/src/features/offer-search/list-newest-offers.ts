import { type OfferSearchQuery, removeEmptyFilters } from '@fach/domain/offer-search/offer-filters';
import { sql } from 'kysely';
import { prepareQuery } from '../../database/prepare-query.ts';
import type { SqlContext } from '../../dependencies.ts';
import { decodePageStart, type PageStart, selectPage } from '../../http/pagination.ts';
import { type OfferSummaryRow, selectOfferSummaries } from '../offers/offer-queries.ts';

type ListParameters = PageStart & Partial<Record<'viewerId' | 'trade' | 'region', string>>;

const fetchNewestOffers = prepareQuery((context, { viewerId, trade, region, ...pageStart }: ListParameters) => {
  let query = selectOfferSummaries(context, viewerId).where('offers.status', '=', sql.lit('open'));
  if (trade) query = query.where('offers.trade', '=', trade);
  if (region) query = query.where('offers.region', '=', region);
  return selectPage(query, ['offers.publishedAt', 'offers.id'], pageStart);
});

/** Whether `query` has no filter but one trade and a region, so that one B-tree range holds exactly its matches. */
export function isIndexRange({ trade = [], region, cursor, ...otherFilters }: OfferSearchQuery): boolean {
  return trade.length <= 1 && Object.keys(removeEmptyFilters(otherFilters)).length === 0;
}

/** Returns the rows of one page of a query for which `isIndexRange` holds. */
export function listNewestOffers(
  context: SqlContext,
  viewerId: string | undefined,
  { trade, region, cursor }: OfferSearchQuery,
): Promise<OfferSummaryRow[]> {
  return fetchNewestOffers(context, { viewerId, trade: trade?.[0], region, ...decodePageStart(cursor) });
}
