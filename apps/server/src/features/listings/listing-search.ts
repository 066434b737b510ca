import type { RadiusFilter } from '@fach/domain/localities/radius-filter';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { decodePageStart, type PageStart } from '../../http/pagination.ts';
import { requireLocality } from '../localities/locality-queries.ts';
import type { Circle } from './grid-cells.ts';
import { toAttributeConditions } from './lexemes.ts';
import { listIndexQueries } from './list-index-queries.ts';
import type { ListingTable } from './listing-tables.ts';
import { listTimeWindows } from './time-windows.ts';

interface ListingQuery extends RadiusFilter {
  cursor?: string;
  /** A listing must have one of them, unless the list is empty. */
  trades: string[];
  /** The `tsquery` conditions of the other filters. */
  conditions: string[];
}

/** The parameters of `selectMatchingIds`. Each query is the text form of a `tsquery`. */
export interface ListingSearch extends PageStart, Partial<Circle> {
  windowQueries: string[];
  indexQueries: string[];
  /** The SQL has a condition for each query, so `prepareQuery` must take this as a literal. */
  indexQueryCount: number;
}

async function findCircle(database: Database, { localityId, radiusKm }: RadiusFilter): Promise<Circle | undefined> {
  if (localityId === undefined || radiusKm === undefined) {
    return undefined;
  }
  return { ...(await requireLocality(database, localityId)), radiusKm };
}

async function findNewestTimestamp(database: Database, table: ListingTable): Promise<string | null> {
  const { listedAt } = await database
    .selectFrom(table)
    .select(sql<string | null>`max(listed_at)`.as('listedAt'))
    .executeTakeFirstOrThrow();
  return listedAt;
}

export async function buildListingSearch(
  database: Database,
  table: ListingTable,
  query: ListingQuery,
): Promise<ListingSearch> {
  const pageStart = decodePageStart(query.cursor);
  const [circle, timestamp] = await Promise.all([
    findCircle(database, query),
    pageStart.lastTimestamp ?? findNewestTimestamp(database, table),
  ]);
  const windows = timestamp === null ? [] : listTimeWindows(table, timestamp);
  const windowQueries = windows.flatMap((period) => toAttributeConditions({ period }));
  const indexQueries = listIndexQueries(query.trades, circle, query.conditions);
  return { ...pageStart, ...circle, windowQueries, indexQueries, indexQueryCount: indexQueries.length };
}
