import type { ColumnType } from 'kysely';

/**
 * A `timestamptz(3)` column, read as ISO 8601 text. It has the millisecond precision of a JavaScript `Date`,
 * so a cursor reproduces its value exactly.
 */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
