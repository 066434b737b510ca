import { listContainingCells } from './grid-cells.ts';
import { toAttributeLexemes, UNIVERSAL_LEXEME } from './lexemes.ts';
import type { Listing, ListingTable } from './listing-tables.ts';
import { listContainingPeriods } from './time-windows.ts';

/** The vector is stored, so a change to any of its lexemes needs a migration that rebuilds the listings. */
export function buildListing(table: ListingTable, columns: Omit<Listing, 'searchVector'>, lexemes: string[]): Listing {
  const { listedAt, latitude, longitude } = columns;
  const period = listContainingPeriods(table, listedAt);
  const cell = latitude === null || longitude === null ? [] : listContainingCells({ latitude, longitude });
  return {
    ...columns,
    searchVector: [UNIVERSAL_LEXEME, ...toAttributeLexemes({ period, cell }), ...lexemes].join(' '),
  };
}
