/** PostgreSQL rejects a lexeme of more than 2,046 bytes. */
const MAX_LEXEME_LENGTH = 200;

/** Every listing has this lexeme. */
export const UNIVERSAL_LEXEME = "'#'";

/** `false`, `null` and `undefined` stand for no value. */
type AttributeValues = string | number | boolean | (string | number)[] | null | undefined;

/** `text` is normalized text or a code, so it contains no quote or backslash to escape. */
export function toLexeme(text: string): string {
  return `'${text.slice(0, MAX_LEXEME_LENGTH)}'`;
}

/**
 * No word starts with "#", so no keyword matches an attribute.
 * The result is sorted and distinct, so that equal filters give equal queries.
 */
export function toAttributeLexemes(attributes: Record<string, AttributeValues>): string[] {
  const lexemes = Object.entries(attributes).flatMap(([name, values]) =>
    [values ?? []].flat().flatMap((value) => (value === false ? [] : toLexeme(`#${name}=${String(value)}`))),
  );
  return [...new Set(lexemes)].sort();
}

export function joinAlternatives(queries: string[]): string {
  return `(${queries.join(' | ')})`;
}

export function joinConditions(queries: string[]): string {
  return queries.length > 0 ? queries.join(' & ') : UNIVERSAL_LEXEME;
}

/** Returns one condition for each attribute that has values. It holds if a listing has one of them. */
export function toAttributeConditions(attributes: Record<string, AttributeValues>): string[] {
  return Object.entries(attributes)
    .map(([name, values]) => toAttributeLexemes({ [name]: values }))
    .filter((lexemes) => lexemes.length > 0)
    .map(joinAlternatives);
}
