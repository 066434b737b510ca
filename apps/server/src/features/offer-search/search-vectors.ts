import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import { parseSearchText, type SearchClause, splitIntoWords } from '@fach/domain/offer-search/parse-search-text';
import { getRegionCountry } from '@fach/domain/regions/regions';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import type { Selectable } from 'kysely';
import type { Tables } from '../../database/tables.ts';

// An offer's words and attributes form one `tsvector`, and a set of filters one `tsquery`. The list and the job alerts
// evaluate the same pair, so they agree. Both are stored: a change here needs a migration that recomputes them.

export type IndexedOffer = Pick<
  Selectable<Tables['offers']>,
  | 'title'
  | 'description'
  | 'requirements'
  | 'companyId'
  | 'trade'
  | 'type'
  | 'region'
  | 'city'
  | 'maxHourlyPay'
  | 'payCurrency'
  | 'payBasis'
  | 'contractForm'
  | 'accommodation'
  | 'requiredLanguages'
> & { companyName: string };

/** The filters that hold when the offer has one of the filter's values. */
const ATTRIBUTE_NAMES = [
  'trade',
  'country',
  'region',
  'city',
  'type',
  'currency',
  'payBasis',
  'payBand',
  'contractForm',
  'withAccommodation',
  'companyId',
] as const;
type AttributeName = (typeof ATTRIBUTE_NAMES)[number];
type AttributeValues = string | number | boolean | (string | number)[] | null | undefined;

/** PostgreSQL rejects a lexeme of more than 2,046 bytes. */
const MAX_LEXEME_LENGTH = 200;
/** Every offer has this lexeme. A query that has only a negation would read the whole GIN index. */
const UNIVERSAL_LEXEME = "'#'";
const FIRST_PAY_BAND_START = 1000;
const PAY_BAND_RATIO = 1.1;

/** Pay bands let the index skip the offers that pay far less than a minimum. The exact comparison is in SQL. */
function getPayBand(hourlyPay: number): number {
  return Math.max(0, Math.floor(Math.log(hourlyPay / FIRST_PAY_BAND_START) / Math.log(PAY_BAND_RATIO)));
}

function listReachedPayBands(hourlyPay: number | null): number[] {
  return hourlyPay === null ? [] : Array.from({ length: getPayBand(hourlyPay) + 1 }, (_value, band) => band);
}

/** `text` is normalized text or a code, so it contains no quote or backslash to escape. */
function toLexeme(text: string): string {
  return `'${text.slice(0, MAX_LEXEME_LENGTH)}'`;
}

/** No word starts with "#", so no keyword matches an attribute. */
function toAttributeLexemes(name: AttributeName | 'language' | 'cityWord', values: AttributeValues): string[] {
  return [values ?? []]
    .flat()
    .filter((value) => value !== false)
    .map((value) => toLexeme(`#${name}=${String(value)}`));
}

/** A prefix search for one or two letters would read a large part of the index, so those are indexed as words. */
function listShortPrefixes(word: string): string[] {
  return [word.slice(0, 1), word.slice(0, 2)];
}

function toPrefixQuery(word: string): string {
  return listShortPrefixes(word).includes(word) ? toLexeme(word) : `${toLexeme(word)}:*`;
}

/** Only a whole word matches the city, so that "MAG" does not find every offer in Magdeburg. */
function toWordQueries(word: string): string[] {
  return [toPrefixQuery(word), ...toAttributeLexemes('cityWord', word)];
}

function joinAlternatives(queries: string[]): string {
  return `(${queries.join(' | ')})`;
}

function toClauseQuery({ trades, wordGroups }: SearchClause): string {
  const wordsQuery = wordGroups.map((words) => joinAlternatives(words.flatMap(toWordQueries))).join(' & ');
  return joinAlternatives([...toAttributeLexemes('trade', trades), wordsQuery]);
}

/** Returns the text form of the offer's `tsvector`. */
export function buildSearchVector(offer: IndexedOffer): string {
  const searchableTexts = [offer.title, offer.companyName, offer.description, offer.requirements];
  const words = splitIntoWords(searchableTexts.join(' '));
  const attributes: Record<AttributeName, AttributeValues> = {
    ...offer,
    country: getRegionCountry(offer.region),
    city: normalizeSearchText(offer.city),
    currency: offer.payCurrency,
    payBand: listReachedPayBands(offer.maxHourlyPay),
    withAccommodation: offer.accommodation === 'free' || offer.accommodation === 'paid',
  };
  const languages = offer.requiredLanguages.map((skill) => skill.language);

  return [
    UNIVERSAL_LEXEME,
    ...new Set([...words, ...words.flatMap(listShortPrefixes)].map(toLexeme)),
    ...ATTRIBUTE_NAMES.flatMap((name) => toAttributeLexemes(name, attributes[name])),
    ...toAttributeLexemes('language', languages),
    ...toAttributeLexemes('cityWord', splitIntoWords(offer.city)),
  ].join(' ');
}

/** Returns the text form of the `tsquery` for every filter but the radius, or null if there is no such filter. */
export function buildSearchQuery(filters: OfferFilters): string | null {
  const { city, minHourlyPay, excludedLanguage, searchText } = filters;
  const attributes: Partial<Record<AttributeName, AttributeValues>> = {
    ...filters,
    city: city ? normalizeSearchText(city) : undefined,
    payBand: minHourlyPay === undefined ? undefined : getPayBand(minHourlyPay),
  };
  // Sorted and distinct, so that equal filters give equal text.
  const attributeLexemes = ATTRIBUTE_NAMES.map((name) =>
    [...new Set(toAttributeLexemes(name, attributes[name]))].sort(),
  );

  const conditions = [
    ...attributeLexemes.filter((lexemes) => lexemes.length > 0).map(joinAlternatives),
    ...toAttributeLexemes('language', excludedLanguage).map((lexeme) => `${UNIVERSAL_LEXEME} & !${lexeme}`),
    ...(searchText ? parseSearchText(searchText).map(toClauseQuery) : []),
  ];
  return conditions.length > 0 ? conditions.join(' & ') : null;
}
