import type { ListingTable } from './listing-tables.ts';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** An offer is listed for weeks, and a candidate for years. */
const PERIOD_LENGTHS_HOURS: Record<ListingTable, number[]> = {
  offerListings: [1, 8, 64],
  candidateListings: [12, 96, 480, 2400],
};

function formatPeriod(timeMs: number, lengthHours: number): string {
  return `${lengthHours}:${Math.floor(timeMs / (lengthHours * MILLISECONDS_PER_HOUR))}`;
}

/** Lists the period of each length that contains `timestamp`. */
export function listContainingPeriods(table: ListingTable, timestamp: string): string[] {
  return PERIOD_LENGTHS_HOURS[table].map((lengthHours) => formatPeriod(Date.parse(timestamp), lengthHours));
}

/** Lists windows of increasing length. Each is the period that contains `timestamp` and the one before it. */
export function listTimeWindows(table: ListingTable, timestamp: string): string[][] {
  const timeMs = Date.parse(timestamp);
  return PERIOD_LENGTHS_HOURS[table].map((lengthHours) => [
    formatPeriod(timeMs - lengthHours * MILLISECONDS_PER_HOUR, lengthHours),
    formatPeriod(timeMs, lengthHours),
  ]);
}
