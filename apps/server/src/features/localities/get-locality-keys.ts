import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';

interface LocalityKey {
  key: string;
  isName: boolean;
}

const QUALIFIER_PATTERNS = [
  // Schwedt (Oder), Nienburg/Saale
  /[(/].*/,
  // Frankfurt am Main, Kostrzyn nad Odrą
  / (am|an|auf|bei|beim|im|in|ob|unter|vor|vorm|nad|pod) .*/,
  // Gorzów Wielkopolski, Środa Śląska
  / (Wielkopolsk|Małopolsk|Mazowieck|Śląsk|Pomorsk|Lubelsk|Podlask|Kujawsk|Świętokrzysk|Gdańsk|Trybunalsk)(i|a|ie)$/,
];

/** Returns the keys of a locality's names, and one for each later word, so that "Homburg" suggests "Bad Homburg". */
export function getLocalityKeys(name: string, exonyms: string[]): LocalityKey[] {
  const unqualifiedNames = QUALIFIER_PATTERNS.map((pattern) => name.replace(pattern, ''));
  const spellings = [name, ...unqualifiedNames].flatMap((spelling) => [
    spelling.replace(/^Sankt /, 'St. '),
    spelling.replace(/^St\. /, 'Sankt '),
  ]);
  const nameKeys = [...spellings, ...exonyms].map(normalizeSearchText);

  const words = normalizeSearchText(name).split(' ');
  const suffixKeys = words.map((_word, index) => words.slice(index).join(' '));

  return [...new Set([...nameKeys, ...suffixKeys])].map((key) => ({ key, isName: nameKeys.includes(key) }));
}
