import { listContainingCells, toTradeCells } from './grid-cells.ts';
import { toAttributeLexemes, UNIVERSAL_LEXEME } from './lexemes.ts';
import type { Listing, ListingTable } from './listing-tables.ts';
import { listContainingPeriods } from './time-windows.ts';

export interface ListingSource extends Omit<Listing, 'searchVector'> {
  trades: string[];
}

/** The vector is stored, so a change to any of its lexemes needs a migration that rebuilds the listings. */
export function buildListing(table: ListingTable, source: ListingSource, lexemes: string[]): Listing {
  const { id, listedAt, latitude, longitude, trades } = source;
  const cells = latitude === null || longitude === null ? [] : listContainingCells({ latitude, longitude });
  const sharedLexemes = toAttributeLexemes({
    period: listContainingPeriods(table, listedAt),
    trade: trades,
    cell: cells,
    tradeCell: trades.flatMap((trade) => toTradeCells(trade, cells)),
  });
  return {
    id,
    listedAt,
    latitude,
    longitude,
    searchVector: [UNIVERSAL_LEXEME, ...sharedLexemes, ...lexemes].join(' '),
  };
}
