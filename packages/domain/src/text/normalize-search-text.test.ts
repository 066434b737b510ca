import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { normalizeSearchText } from './normalize-search-text.ts';

it.each([
  ['gdansk', 'Gdańsk'],
  ['LODZ', 'Łódź'],
  ['Muenchen', 'München'],
  ['Munchen', 'München'],
  ['Giessen', 'Gießen'],
  [' bielsko   biala ', 'Bielsko-Biała'],
  ['Gdan\u0301sk', 'Gdańsk'],
])('gives "%s" the key of "%s"', (typedText, cityName) => {
  expect(normalizeSearchText(typedText)).toBe(normalizeSearchText(cityName));
});

it('returns lower-case words separated by single spaces', () => {
  expect(normalizeSearchText(' Ślusarz,  MIG/MAG 135! ')).toBe('slusarz mig mag 135');
});

it('is idempotent', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    const key = normalizeSearchText(text);
    expect(normalizeSearchText(key)).toBe(key);
  });

  fc.assert(property, { seed: 1 });
});
