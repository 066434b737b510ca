import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeCursor, encodeCursor } from './pagination.ts';

it('decodes the sort key that it encoded', () => {
  const time = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
  const property = fc.property(time, fc.uuid(), (date, id) => {
    expect(decodeCursor(encodeCursor([date.toISOString(), id]))).toEqual([date.toISOString(), id]);
  });

  fc.assert(property, { seed: 1 });
});

it('rejects arbitrary text as a cursor', () => {
  const property = fc.property(fc.string(), (cursor) => {
    expect(() => decodeCursor(cursor)).toThrow('cursor: invalid');
  });

  fc.assert(property, { seed: 1 });
});
