import { expect, it } from 'vitest';
import { countDaysBetween, dateSchema, getToday } from './dates.ts';

it('returns the next date after midnight in Warsaw', () => {
  expect(getToday(new Date('2027-01-08T23:30:00Z'))).toBe('2027-01-09');
});

it.each(['2027-01-08T23:00:00Z', '2027-07-08T22:00:00Z'])('changes the date exactly at %s', (midnight) => {
  const previousDate = getToday(new Date(Date.parse(midnight) - 1));

  expect(countDaysBetween(previousDate, getToday(new Date(midnight)))).toBe(1);
});

it.each(['2027-02-30', '0000-01-01', '8.1.2027'])('rejects the date %s', (date) => {
  expect(dateSchema.safeParse(date).success).toBe(false);
});
