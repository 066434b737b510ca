import type { RadiusFilter } from '@fach/domain/localities/radius-filter';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { decodePageStart, type PageStart } from '../../http/pagination.ts';
import { requireLocality } from '../localities/locality-queries.ts';
import { type Circle, listOverlappingCells } from './grid-cells.ts';
import { joinConditions, toAttributeConditions, UNIVERSAL_LEXEME } from './lexemes.ts';
import type { ListingTable } from './listing-tables.ts';
import { listTimeWindows } from './time-windows.ts';

/** A circle up to this radius usually holds fewer listings than any other filter matches. */
const MAX_SELECTIVE_RADIUS_KM = 50;

/** The parameters of `selectMatchingIds`. Each query is the text form of a `tsquery`. */
export interface ListingSearch extends PageStart, Partial<Circle> {
  windowQueries: string[];
  firstQuery: string;
  secondQuery?: string;
  thirdQuery?: string;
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

/**
 * GIN tests separate queries in order, and stops at the first that a listing fails. The cost of a test grows with the
 * query's lexeme count, so the cheap or selective conditions come first.
 */
function groupIntoQueries(conditions: string[], circle: Circle | undefined): string[] {
  const { simple = [], compound = [] } = Object.groupBy(conditions, (condition) =>
    /[|&]/.test(condition) ? 'compound' : 'simple',
  );
  const cells = toAttributeConditions({ cell: circle && listOverlappingCells(circle) });
  const isCircleSelective = circle && circle.radiusKm <= MAX_SELECTIVE_RADIUS_KM;
  const groups = isCircleSelective ? [cells, simple, compound] : [simple, compound, cells];
  return groups.filter((group) => group.length > 0).map(joinConditions);
}

export async function buildListingSearch(
  database: Database,
  table: ListingTable,
  query: RadiusFilter & { cursor?: string },
  conditions: string[],
): Promise<ListingSearch> {
  const pageStart = decodePageStart(query.cursor);
  const [circle, timestamp] = await Promise.all([
    findCircle(database, query),
    pageStart.lastTimestamp ?? findNewestTimestamp(database, table),
  ]);
  const windows = timestamp === null ? [] : listTimeWindows(table, timestamp);
  const windowQueries = windows.flatMap((period) => toAttributeConditions({ period }));
  const [firstQuery = UNIVERSAL_LEXEME, secondQuery, thirdQuery] = groupIntoQueries(conditions, circle);
  return { ...pageStart, ...circle, windowQueries, firstQuery, secondQuery, thirdQuery };
}
