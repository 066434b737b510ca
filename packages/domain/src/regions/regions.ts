import { z } from 'zod';
import type { Locale, LocalizedText } from '../locales/locales.ts';
import catalogue from './regions.json' with { type: 'json' };

export const COUNTRIES = ['PL', 'DE', 'AT'] as const;
export const countrySchema = z.enum(COUNTRIES);
export type Country = z.infer<typeof countrySchema>;

const COUNTRY_LABELS: Record<Country, LocalizedText> = {
  PL: { pl: 'Polska', de: 'Polen', en: 'Poland' },
  DE: { pl: 'Niemcy', de: 'Deutschland', en: 'Germany' },
  AT: { pl: 'Austria', de: 'Österreich', en: 'Austria' },
};

interface Region {
  /** ISO 3166-2 code, such as `PL-22`. */
  code: string;
  geonamesAdmin1: string;
  labels: LocalizedText;
}

export const REGIONS: Region[] = catalogue.regions;

export const regionSchema = z.enum(REGIONS.map((region) => region.code));

export function getRegionCountry(regionCode: string): Country {
  return countrySchema.parse(regionCode.slice(0, 2));
}

export function getRegionLabel(regionCode: string, locale: Locale): string {
  return REGIONS.find((region) => region.code === regionCode)?.labels[locale] ?? regionCode;
}

export function getCountryLabel(country: Country, locale: Locale): string {
  return COUNTRY_LABELS[country][locale];
}

export function formatLocation({ city, region }: { city: string; region: string }, locale: Locale): string {
  const regionLabel = getRegionLabel(region, locale);
  return city === regionLabel ? city : `${city}, ${regionLabel}`;
}
