import { COUNTRIES, getCountryLabel, getRegionCountry, REGIONS } from '@fach/domain/regions/regions';
import { useLocale } from '../../i18n/use-locale.ts';
import type { PickerOption } from '../../ui/picker-sheet.tsx';

export function useRegionOptions(): PickerOption[] {
  const locale = useLocale();
  const collator = new Intl.Collator(locale);
  return COUNTRIES.flatMap((country) =>
    REGIONS.filter((region) => getRegionCountry(region.code) === country)
      .map((region) => ({
        value: region.code,
        label: region.labels[locale],
        group: getCountryLabel(country, locale),
        keywords: [...Object.values(region.labels), getCountryLabel(country, locale)],
      }))
      .sort((first, second) => collator.compare(first.label, second.label)),
  );
}
