import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import { parseSearchText, type SearchClause, splitIntoWords } from '@fach/domain/offer-search/parse-search-text';
import type { Currency } from '@fach/domain/offers/money';
import type { OfferInput } from '@fach/domain/offers/offer-schemas';
import { getRegionCountry } from '@fach/domain/regions/regions';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import {
  joinAlternatives,
  joinConditions,
  toAttributeConditions,
  toAttributeLexemes,
  toLexeme,
  UNIVERSAL_LEXEME,
} from '../listings/lexemes.ts';

// An offer's words and attributes form one `tsvector`, and a set of filters one `tsquery`. The list and the job alerts
// evaluate the same pair, so they agree. Both are stored: a change here needs a migration that recomputes them.

export interface SearchableOffer extends OfferInput {
  companyId: string;
  companyName: string;
}

/** Longer words are compared by this many characters. */
const MAX_PREFIX_LENGTH = 40;
/** Exceeds an offer's character limit, so it truncates only text that NFKD expands. A `tsvector` is limited to 1 MB. */
const MAX_PREFIX_COUNT = 8000;
const FIRST_PAY_BAND_START = 1000;
const PAY_BAND_RATIO = 1.1;

/** Pay bands let the index skip the offers that pay far less than a minimum. The exact comparison is in SQL. */
function listReachedPayBands(hourlyPay: number | null | undefined, currency: Currency | undefined): string[] {
  if (typeof hourlyPay !== 'number' || !currency) {
    return [];
  }
  const highestBand = Math.max(0, Math.floor(Math.log(hourlyPay / FIRST_PAY_BAND_START) / Math.log(PAY_BAND_RATIO)));
  return Array.from({ length: highestBand + 1 }, (_value, band) => `${currency}:${band}`);
}

/** GIN can skip through the entries of a lexeme, but reads every entry that a prefix query (`word:*`) matches. */
function listPrefixes(words: string[]): string[] {
  const prefixes = new Set<string>();
  for (const word of words) {
    for (let length = 1; length <= Math.min(word.length, MAX_PREFIX_LENGTH); length++) {
      prefixes.add(word.slice(0, length));
    }
  }
  return [...prefixes].slice(0, MAX_PREFIX_COUNT);
}

/** `buildListing` adds the lexemes of the trade, the position and the time. */
export function listOfferLexemes(offer: SearchableOffer, maxHourlyPay: number | null): string[] {
  const { pay, workConditions } = offer;
  const words = splitIntoWords([offer.title, offer.companyName, offer.description, offer.requirements].join(' '));
  const attributeLexemes = toAttributeLexemes({
    country: getRegionCountry(offer.region),
    region: offer.region,
    city: normalizeSearchText(offer.city),
    cityWord: splitIntoWords(offer.city),
    type: offer.type,
    currency: pay?.currency,
    payBasis: pay?.basis,
    payBand: listReachedPayBands(maxHourlyPay, pay?.currency),
    contractForm: workConditions.contractForm,
    withAccommodation: workConditions.accommodation === 'free' || workConditions.accommodation === 'paid',
    companyId: offer.companyId,
    language: offer.requiredLanguages.map((skill) => skill.language),
  });
  return [...attributeLexemes, ...listPrefixes(words).map(toLexeme)];
}

/** Only a whole word matches the city, so that "MAG" does not find every offer in Magdeburg. */
function toWordLexemes(word: string): string[] {
  return [toLexeme(word.slice(0, MAX_PREFIX_LENGTH)), ...toAttributeLexemes({ cityWord: word })];
}

function toClauseCondition({ trades, wordGroups }: SearchClause): string {
  const wordsCondition = joinConditions(wordGroups.map((words) => joinAlternatives(words.flatMap(toWordLexemes))));
  return joinAlternatives([...toAttributeLexemes({ trade: trades }), wordsCondition]);
}

/** Lists the `tsquery` conditions of every filter but the radius. */
export function listOfferConditions(filters: OfferFilters): string[] {
  const { city, minHourlyPay, currency, searchText } = filters;
  const payBand = listReachedPayBands(minHourlyPay, currency).at(-1);
  const attributeConditions = toAttributeConditions({
    trade: filters.trade,
    country: filters.country,
    region: filters.region,
    city: city ? normalizeSearchText(city) : undefined,
    type: filters.type,
    ...(payBand ? { payBand } : { currency }),
    payBasis: filters.payBasis,
    contractForm: filters.contractForm,
    withAccommodation: filters.withAccommodation,
    companyId: filters.companyId,
  });
  const keywordConditions = searchText ? parseSearchText(searchText).map(toClauseCondition) : [];
  const conditions = [...attributeConditions, ...keywordConditions];

  const [excludedLexeme] = toAttributeLexemes({ language: filters.excludedLanguage });
  if (!excludedLexeme) {
    return conditions;
  }
  // A negation alone would read the whole GIN index.
  const [firstCondition = UNIVERSAL_LEXEME, ...otherConditions] = conditions;
  return [`${firstCondition} & !${excludedLexeme}`, ...otherConditions];
}
