import type { Locale } from '../locales/locales.ts';
import { type Country, getRegionCountry } from '../regions/regions.ts';
import type { OwnCv } from './cv-schemas.ts';

const COUNTRY_LOCALES: Record<Country, Locale> = { PL: 'pl', DE: 'de', AT: 'de' };

export function getDefaultCvLocale(offerRegion: string): Locale {
  return COUNTRY_LOCALES[getRegionCountry(offerRegion)];
}

/** Whether the stored PDF shows the current content in `locale`. */
export function hasCurrentCvFile({ file }: Pick<OwnCv, 'file'>, locale: Locale): boolean {
  return file !== null && !file.isOutdated && file.locale === locale;
}
