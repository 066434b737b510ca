import { expect, it } from 'vitest';
import { dateSchema, getToday } from './dates.ts';

it('returns the next date after midnight in Warsaw', () => {
  expect(getToday(new Date('2027-01-08T23:30:00Z'))).toBe('2027-01-09');
});

it.each(['2027-02-30', '0000-01-01', '8.1.2027'])('rejects the date %s', (date) => {
  expect(dateSchema.safeParse(date).success).toBe(false);
});
