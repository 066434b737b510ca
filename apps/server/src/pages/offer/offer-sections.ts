import { formatDate } from '@fach/domain/dates/date-formats';
import { getToday } from '@fach/domain/dates/dates';
import type { Locale } from '@fach/domain/locales/locales';
import type { Offer } from '@fach/domain/offers/offer-schemas';
import { formatPay } from '@fach/domain/offers/pay-formats';
import { formatWorkConditions } from '@fach/domain/offers/work-condition-formats';
import { formatLanguageSkill } from '@fach/domain/qualifications/languages';
import { getQualificationLabel } from '@fach/domain/qualifications/qualification-catalogue';
import { getTradeLabel } from '@fach/domain/trades/trades';
import { html } from 'hono/html';
import { type Html, renderFacts, renderMultilineText } from '../html.ts';
import { OFFER_PAGE_TEXTS } from './offer-page-texts.ts';

export function renderConditions(offer: Offer, locale: Locale): Html {
  const texts = OFFER_PAGE_TEXTS[locale];
  const facts = [
    { label: texts.trade, value: getTradeLabel(offer.trade, locale) },
    { label: texts.type, value: texts.types[offer.type] },
    { label: texts.startDate, value: offer.startDate && formatDate(offer.startDate, locale) },
    ...formatWorkConditions(offer.workConditions, locale),
    { label: texts.publishedAt, value: formatDate(getToday(new Date(offer.publishedAt)), locale) },
  ];
  return html`
    ${offer.pay && html`<h2>${formatPay(offer.pay, locale)}</h2>`} ${offer.payText && html`<p>${offer.payText}</p>`}
    ${renderFacts(facts)}
  `;
}

/** Returns undefined for an offer without requirements. */
export function renderRequirements(offer: Offer, locale: Locale): Html | undefined {
  const labels = [
    ...offer.requiredQualifications.map((code) => getQualificationLabel(code, locale)),
    ...offer.requiredLanguages.map((skill) => formatLanguageSkill(skill, locale)),
  ];
  if (labels.length === 0 && offer.requirements === '') {
    return undefined;
  }
  const items = labels.map((label) => html`<li>${label}</li>`);
  return html`
    <h2>${OFFER_PAGE_TEXTS[locale].requirements}</h2>
    ${
      items.length > 0 &&
      html`<ul>
        ${items}
      </ul>`
    }
    ${offer.requirements && renderMultilineText(offer.requirements)}
  `;
}
