import { PAGE_SIZE } from '@fach/domain/pagination/page-schemas';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { calculateDistanceKm } from '../localities/locality-distance.ts';
import type { ListingSearch } from './listing-search.ts';
import type { ListingTable } from './listing-tables.ts';

interface ExtraConditions {
  /** Tested on every listing that the index finds. */
  listingCondition?: Expression<SqlBool>;
  /** Selects the live row of `listing.id` if it is a match. It runs newest first, until the page is full. */
  liveRow: Expression<unknown>;
}

/**
 * The planner cannot see a subquery's value, so one plan serves every query.
 * It reads the GIN index, unless the table has so few pages that a sequential scan looks cheaper.
 */
function matchesQuery(queries: string[], index: number): RawBuilder<boolean> {
  return sql`search_vector @@ (select (${queries}::text[])[${sql.lit(index + 1)}]::tsquery)`;
}

function listConditions(search: ListingSearch): Expression<SqlBool>[] {
  const { indexQueries, indexQueryCount, latitude, longitude, radiusKm } = search;
  const conditions = Array.from({ length: indexQueryCount }, (_value, index) => matchesQuery(indexQueries, index));
  if (latitude !== undefined && longitude !== undefined) {
    const distanceKm = calculateDistanceKm(
      { latitude, longitude },
      { latitude: sql`latitude`, longitude: sql`longitude` },
    );
    conditions.push(sql<boolean>`${distanceKm} <= ${radiusKm}`);
  }
  if (search.lastId !== undefined) {
    // `is true` keeps the planner from using the time index, whose range holds every older listing.
    conditions.push(sql<boolean>`(listed_at, id) < (${search.lastTimestamp}, ${search.lastId}) is true`);
  }
  return conditions;
}

/**
 * Selects an array of the ids of the newest PAGE_SIZE + 1 matches.
 * A GIN index returns all matches, in no order. To keep them few, this tries time windows of increasing length, and
 * searches all listings only if none fills the page.
 */
export function selectMatchingIds(
  table: ListingTable,
  search: ListingSearch,
  { listingCondition = sql.lit(true), liveRow }: ExtraConditions,
): RawBuilder<string[]> {
  const isMatch = sql.join([...listConditions(search), listingCondition], sql` and `);

  // `offset 0` keeps the limit and the live rows out of the plan of the index scan.
  function selectPageIds(isInWindow: Expression<SqlBool>): RawBuilder<string[]> {
    return sql`(
      select array(
        select id from (
          select id, listed_at from ${sql.table(table)}
          where ${isInWindow} and ${isMatch}
          order by listed_at desc, id desc offset 0
        ) as listing
        where exists (${liveRow} offset 0)
        order by listed_at desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}
      ) as ids offset 0
    )`;
  }

  const firstFullPage = sql`(
    select ids
    from unnest((select ${search.windowQueries}::text[]::tsquery[])) with ordinality as windows (query, position),
      lateral ${selectPageIds(sql`search_vector @@ windows.query`)} as page
    where cardinality(ids) > ${sql.lit(PAGE_SIZE)}
    order by position limit 1
  )`;
  return sql`coalesce(${firstFullPage}, ${selectPageIds(sql.lit(true))})`;
}
