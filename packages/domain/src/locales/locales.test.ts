import { expect, it } from 'vitest';
import { selectLocale } from './locales.ts';

it('selects the first supported language', () => {
  expect(selectLocale(['uk-UA', 'de-AT', 'pl-PL'])).toBe('de');
});

it('selects English when no language is supported', () => {
  expect(selectLocale(['uk-UA'])).toBe('en');
});
