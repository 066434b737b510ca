import type { Locale } from '@fach/domain/locales/locales';
import { MINOR_UNITS_PER_UNIT } from '@fach/domain/offers/money';
import type { Offer } from '@fach/domain/offers/offer-schemas';
import type { Pay } from '@fach/domain/offers/pay';
import { getRegionCountry, getRegionLabel } from '@fach/domain/regions/regions';
import { html } from 'hono/html';
import { renderMultilineText } from '../html.ts';
import { renderRequirements } from './offer-sections.ts';

/** schema.org has no unit for a whole project, and a search engine would present a net amount as gross. */
function buildBaseSalary(pay: Pay | null): object | undefined {
  if (pay === null || pay.period === 'project' || pay.basis === 'net') {
    return undefined;
  }
  const minValue = pay.minAmount / MINOR_UNITS_PER_UNIT;
  const amounts =
    pay.maxAmount === null ? { value: minValue } : { minValue, maxValue: pay.maxAmount / MINOR_UNITS_PER_UNIT };
  return {
    '@type': 'MonetaryAmount',
    currency: pay.currency,
    value: { '@type': 'QuantitativeValue', ...amounts, unitText: pay.period.toUpperCase() },
  };
}

/** Returns the offer as a schema.org `JobPosting`, whose `description` is HTML. */
export async function buildJobPosting(offer: Offer, url: string, locale: Locale): Promise<object> {
  const description = await html`${renderMultilineText(offer.description)}${renderRequirements(offer, locale)}`;
  return {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    url,
    identifier: { '@type': 'PropertyValue', name: 'Fach', value: offer.id },
    title: offer.title,
    description: description.toString(),
    datePosted: offer.publishedAt,
    validThrough: offer.expiresAt,
    jobStartDate: offer.startDate ?? undefined,
    employmentType: offer.type === 'contract' ? 'CONTRACTOR' : undefined,
    baseSalary: buildBaseSalary(offer.pay),
    hiringOrganization: { '@type': 'Organization', name: offer.company.name, logo: offer.company.logoUrl ?? undefined },
    jobLocation: {
      '@type': 'Place',
      address: {
        '@type': 'PostalAddress',
        addressLocality: offer.city,
        addressRegion: getRegionLabel(offer.region, locale),
        addressCountry: getRegionCountry(offer.region),
      },
    },
  };
}
