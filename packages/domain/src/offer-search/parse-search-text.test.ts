import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { TRADES } from '../trades/trades.ts';
import { parseSearchText } from './parse-search-text.ts';

it('reads every name and synonym of a trade as that trade', () => {
  for (const { code, labels, synonyms } of TRADES) {
    for (const name of [...Object.values(labels), ...Object.values(synonyms).flat()]) {
      expect(parseSearchText(name), name).toMatchObject([{ trades: expect.arrayContaining([code]) }]);
    }
  }
});

it('returns a clause for each word that names no trade', () => {
  expect(parseSearchText('TIG, spawacz')).toEqual([
    { trades: ['welder'], wordGroups: [['spawacz']] },
    { trades: [], wordGroups: [['tig', 'wig']] },
  ]);
});

it('returns the same clauses for equal terms', () => {
  expect(parseSearchText('PV')).toEqual(parseSearchText('fotowoltaika'));
});

it('returns no clause for punctuation', () => {
  expect(parseSearchText(" !&|:*'\\ ")).toEqual([]);
});

it('returns the same clauses for any order of the words', () => {
  const words = ['monter', 'ślusarz', 'spawacz', 'konstrukcji', 'stalowych', 'rur', 'TIG'];

  fc.assert(
    fc.property(fc.shuffledSubarray(words), (searchWords) => {
      expect(parseSearchText(searchWords.join(' '))).toEqual(parseSearchText(searchWords.toSorted().join(' ')));
    }),
  );
});
