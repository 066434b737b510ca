import { formatDate } from '../../dates/date-formats.ts';
import type { Locale } from '../../locales/locales.ts';
import { formatLocation, getCountryLabel, getRegionCountry } from '../../regions/regions.ts';
import type { CvContent } from '../cv-schemas.ts';
import { CV_TEXTS } from './cv-texts.ts';

interface CvFact {
  label: string;
  value: string | null;
}

function formatAddress({ city, region }: CvContent, locale: Locale): string | null {
  if (!city || !region) return city;
  return `${formatLocation({ city, region }, locale)}, ${getCountryLabel(getRegionCountry(region), locale)}`;
}

/** A CV is an application, so it never says "not available". */
function formatAvailability({ availability, availableFrom }: CvContent, locale: Locale): string | null {
  if (availableFrom) return formatDate(availableFrom, locale);
  return availability === 'available_now' ? CV_TEXTS[locale].immediately : null;
}

/** Returns the facts under the name that have a value. */
export function buildCvFacts(content: CvContent, locale: Locale): CvFact[] {
  const texts = CV_TEXTS[locale];
  return [
    { label: texts.phone, value: content.phone },
    { label: texts.email, value: content.email },
    { label: texts.earliestStart, value: formatAvailability(content, locale) },
    { label: texts.location, value: formatAddress(content, locale) },
  ].filter((fact) => fact.value !== null);
}
