import { createI18n } from './create-i18n.ts';
import { de } from './locales/de/index.ts';
import { en } from './locales/en/index.ts';
import { pl } from './locales/pl/index.ts';

/** Returns "key {{placeholder}}" for each placeholder. Plural forms share a key, and may spell out their count. */
function listPlaceholders(texts, keyPrefix = '') {
  return Object.entries(texts).flatMap(([name, text]) => {
    const key = keyPrefix + name.replace(/_(one|few|many|other)$/, '');
    if (typeof text !== 'string') return listPlaceholders(text, `${key}.`);
    return (text.match(/{{(?!count)\w+}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`);
  });
}

it.each([
  ['pl', pl],
  ['de', de],
])('uses the English placeholders in %s', (_locale, texts) => {
  expect(new Set(listPlaceholders(texts))).toEqual(new Set(listPlaceholders(en)));
});

it.each([
  [1, '1 aplikacja'],
  [3, '3 aplikacje'],
  [12, '12 aplikacji'],
])('selects the Polish plural form for %i', async (count, expectedText) => {
  const i18n = await createI18n('pl');

  expect(i18n.t('offers.applicantCount', { count })).toBe(expectedText);
});
