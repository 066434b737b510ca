import { timestampSchema } from '@fach/domain/dates/dates';
import { idSchema } from '@fach/domain/ids/id-schemas';
import { type Page, PAGE_SIZE } from '@fach/domain/pagination/page-schemas';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';
import { createFieldError } from './api-error.ts';

const sortKeySchema = z.tuple([timestampSchema.refine((timestamp) => Date.parse(timestamp) >= 0), idSchema]);
export type SortKey = [timestamp: string, id: string];

export function encodeCursor(sortKey: SortKey): string {
  return Buffer.from(sortKey.join(' ')).toString('base64url');
}

export function decodeCursor(cursor: string): SortKey {
  const result = sortKeySchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!result.success) {
    throw createFieldError('cursor', 'invalid');
  }
  return result.data;
}

/** The sort key of the previous page's last row. The first page has neither field. */
export interface PageStart {
  lastTimestamp?: string;
  lastId?: string;
}

export function decodePageStart(cursor: string | undefined): PageStart {
  const [lastTimestamp, lastId] = cursor === undefined ? [] : decodeCursor(cursor);
  return { lastTimestamp, lastId };
}

/** `rows` has up to PAGE_SIZE + 1 elements; the extra one shows that another page follows. */
export function toPage<Row>(rows: Row[], getSortKey: (row: Row) => SortKey): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > PAGE_SIZE ? encodeCursor(getSortKey(lastItem)) : null };
}

type SortColumns<Column> = [timestamp: Column, id: Column];

interface PageOptions<Column, Row> {
  cursor: string | undefined;
  sortColumns: SortColumns<Column>;
  getSortKey: (row: Row) => SortKey;
}

/** Selects the rows for `toPage`, newest first. */
export function selectPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  [timestampColumn, idColumn]: SortColumns<StringReference<Tables, Table>>,
  { lastTimestamp, lastId }: PageStart = {},
): SelectQueryBuilder<Tables, Table, Row> {
  const sortKey = sql`(${sql.ref(timestampColumn)}, ${sql.ref(idColumn)})`;
  const remainingRows = lastId ? query.where(sortKey, '<', sql`(${lastTimestamp}, ${lastId})`) : query;
  return remainingRows
    .orderBy(timestampColumn, 'desc')
    .orderBy(idColumn, 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
}

/** Returns one page of `query`, newest first. The cursor holds the last sort key, so inserts shift no page boundary. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, sortColumns, getSortKey }: PageOptions<StringReference<Tables, Table>, Row>,
): Promise<Page<Row>> {
  const pageQuery = selectPage(query, sortColumns, decodePageStart(cursor));
  return toPage<Row>(await pageQuery.execute(), getSortKey);
}
