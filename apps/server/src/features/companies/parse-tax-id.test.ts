import { expect, it } from 'vitest';
import { parseTaxId } from './parse-tax-id.ts';

it.each([
  ['856-734-62-15', 'PL8567346215'],
  ['pl 856 734 62 15', 'PL8567346215'],
  ['PL 856–734–62–15', 'PL8567346215'],
  ['136695976', 'DE136695976'],
  ['DE 136\u00a0695\u00a0976', 'DE136695976'],
  ['ATU13585627', 'ATU13585627'],
  ['U 135 856 27', 'ATU13585627'],
  ['13585627', 'ATU13585627'],
])('reads %j as %s', (text, expectedTaxId) => {
  expect(parseTaxId(text)).toBe(expectedTaxId);
});

it.each(['8567346216', 'DE136695977', 'ATU13585628', 'DE8567346215', 'FR40303265045', '0000000000', '--'])(
  'refuses %j',
  (text) => {
    expect(() => parseTaxId(text)).toThrow('taxId: invalid_tax_id');
  },
);
