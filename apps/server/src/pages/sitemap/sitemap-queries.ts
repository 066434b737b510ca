import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { canViewOffer } from '../../features/offers/can-view-offer.ts';
import type { SortKey } from '../../http/pagination.ts';

const MAX_SITEMAP_URL_COUNT = 50_000;

/** Far below the protocol's MAX_SITEMAP_URL_COUNT, so a range can grow between two visits of a crawler. */
export const OFFERS_PER_SITEMAP = 10_000;

/** Offers by `(publishedAt, id)`, from `start` inclusive to `end` exclusive. A missing bound is open. */
export interface OfferRange {
  start?: SortKey;
  end?: SortKey;
}

/** Splits the open offers into adjacent ranges of OFFERS_PER_SITEMAP. It reads the index of open offers once. */
export async function listOfferRanges(database: Database): Promise<OfferRange[]> {
  const nextBoundary = sql`order by published_at, id offset ${sql.lit(OFFERS_PER_SITEMAP)} limit 1`;
  const { rows } = await sql<{ publishedAt: string; id: string }>`
    with recursive boundaries as (
      (select published_at, id from offers where status = 'open' ${nextBoundary})
      union all
      select next_boundary.* from boundaries, lateral (
        select published_at, id from offers
        where status = 'open' and (published_at, id) >= (boundaries.published_at, boundaries.id)
        ${nextBoundary}
      ) as next_boundary
    )
    select published_at, id from boundaries order by published_at, id
  `.execute(database);

  const boundaries = rows.map((row): SortKey => [row.publishedAt, row.id]);
  return [undefined, ...boundaries].map((start, index) => ({ start, end: boundaries[index] }));
}

export function listSitemapOffers(
  database: Database,
  { start, end }: OfferRange,
): Promise<{ id: string; updatedAt: string }[]> {
  let query = database
    .selectFrom('offers')
    .select(['id', 'updatedAt'])
    .where('status', '=', sql.lit('open'))
    .where(canViewOffer(undefined))
    .orderBy('publishedAt')
    .orderBy('id')
    .limit(sql.lit(MAX_SITEMAP_URL_COUNT));
  if (start) {
    query = query.where(sql<boolean>`(published_at, id) >= (${sql.join(start)})`);
  }
  if (end) {
    query = query.where(sql<boolean>`(published_at, id) < (${sql.join(end)})`);
  }
  return query.execute();
}
