/**
 * Maps all spellings of a word to one key: lower-case words without diacritics, separated by single spaces.
 * Keys are stored in the database, so a change here needs a migration that recomputes them.
 */
export function normalizeSearchText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      // These two letters have no Unicode decomposition.
      .replaceAll('ł', 'l')
      .replaceAll('ß', 'ss')
      // An umlaut is typed as "ü", "ue" or "u", so all three become "u".
      .replace(/([aou])e+/g, '$1')
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim()
  );
}
