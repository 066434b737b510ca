import { normalizeSearchText } from '../text/normalize-search-text.ts';
import { TRADES } from '../trades/trades.ts';
import searchTerms from './search-terms.json' with { type: 'json' };

/** An offer matches a clause if it has one of `trades`, or if it contains one word of each of `wordGroups`. */
export interface SearchClause {
  trades: string[];
  wordGroups: string[][];
}

export function splitIntoWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

const EQUAL_WORD_GROUPS = searchTerms.map((terms) => terms.map(normalizeSearchText));

function getEqualWords(word: string): string[] {
  return EQUAL_WORD_GROUPS.find((words) => words.includes(word)) ?? [word];
}

/** Returns the distinct words of `text` in alphabetical order, each replaced by the first of its equal words. */
function getCanonicalWords(text: string): string[] {
  return [...new Set(splitIntoWords(text).map((word) => getEqualWords(word)[0] ?? word))].sort();
}

/** Longest first, so that "elektryk samochodowy" names a mechanic and not an electrician. */
const TRADE_NAMES = TRADES.flatMap(({ code, labels, synonyms }) =>
  [...Object.values(labels), ...Object.values(synonyms).flat()].map((name) => ({
    trade: code,
    words: getCanonicalWords(name),
  })),
).sort((first, second) => second.words.length - first.words.length);

/** Without word order, one name can belong to two trades: "betoniarz-zbrojarz" and "zbrojarz-betoniarz". */
function listTradesNamed(words: string[]): string[] {
  const equalNames = TRADE_NAMES.filter(
    (name) => name.words.length === words.length && name.words.every((word) => words.includes(word)),
  );
  return [...new Set(equalNames.map((name) => name.trade))];
}

/** Returns the clauses that an offer must all match. They do not depend on the order of the words. */
export function parseSearchText(searchText: string): SearchClause[] {
  let remainingWords = getCanonicalWords(searchText);
  const tradeClauses = [];
  for (const { words } of TRADE_NAMES) {
    if (words.every((word) => remainingWords.includes(word))) {
      tradeClauses.push({ trades: listTradesNamed(words), wordGroups: words.map(getEqualWords) });
      remainingWords = remainingWords.filter((word) => !words.includes(word));
    }
  }
  return [...tradeClauses, ...remainingWords.map((word) => ({ trades: [], wordGroups: [getEqualWords(word)] }))];
}
