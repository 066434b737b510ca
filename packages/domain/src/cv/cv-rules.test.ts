import { expect, it } from 'vitest';
import { getDefaultCvLocale, hasCurrentCvFile } from './cv-rules.ts';

it.each([
  ['PL-22', 'pl'],
  ['DE-BB', 'de'],
  ['AT-9', 'de'],
])('defaults a CV for an offer in %s to %s', (region, expectedLocale) => {
  expect(getDefaultCvLocale(region)).toBe(expectedLocale);
});

it('accepts an up-to-date file in the requested language', () => {
  expect(hasCurrentCvFile({ file: { locale: 'de', isOutdated: false } }, 'de')).toBe(true);
});

it.each([
  ['missing', null],
  ['outdated', { locale: 'de', isOutdated: true }],
  ['in another language', { locale: 'pl', isOutdated: false }],
])('does not accept a file that is %s', (_description, file) => {
  expect(hasCurrentCvFile({ file }, 'de')).toBe(false);
});
