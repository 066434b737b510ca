import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listContainingPeriods, listTimeWindows } from './time-windows.ts';

const timestampArbitrary = fc
  .date({ min: new Date('2027-01-01'), max: new Date('2027-03-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

describe.each(['offerListings', 'candidateListings'] as const)('the time windows of %s', (table) => {
  function containsTimestamp(window, timestamp) {
    return listContainingPeriods(table, timestamp).some((period) => window.includes(period));
  }

  it('contain the timestamp that they end at', () => {
    fc.assert(
      fc.property(timestampArbitrary, (timestamp) => {
        const windows = listTimeWindows(table, timestamp);

        expect(windows.filter((window) => !containsTimestamp(window, timestamp))).toEqual([]);
      }),
    );
  });

  it('have no gap, so a full page skips no newer listing', () => {
    fc.assert(
      fc.property(fc.tuple(timestampArbitrary, timestampArbitrary, timestampArbitrary), (timestamps) => {
        const [oldest, middle, newest] = timestamps.sort();

        const windows = listTimeWindows(table, newest).filter((window) => containsTimestamp(window, oldest));

        expect(windows.filter((window) => !containsTimestamp(window, middle))).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});
