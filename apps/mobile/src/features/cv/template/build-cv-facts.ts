import type { CvContent } from '@fach/domain/cv/cv-schemas';
import { formatDate } from '@fach/domain/dates/date-formats';
import type { Locale } from '@fach/domain/locales/locales';
import { formatLocation, getCountryLabel, getRegionCountry } from '@fach/domain/regions/regions';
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
