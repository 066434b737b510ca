import { LANGUAGE_TAGS, type Locale } from '@fach/domain/locales/locales';
import type { Offer } from '@fach/domain/offers/offer-schemas';
import { formatPay } from '@fach/domain/offers/pay-formats';
import { formatLocation } from '@fach/domain/regions/regions';
import { html, raw } from 'hono/html';
import type { Config } from '../../config.ts';
import { type Html, renderMultilineText, renderNotice } from '../html.ts';
import type { WebPage } from '../send-page.ts';
import { buildJobPosting } from './build-job-posting.ts';
import { OFFER_PAGE_TEXTS } from './offer-page-texts.ts';
import { renderConditions, renderRequirements } from './offer-sections.ts';

/** A script element decodes no entities, so `<` is escaped in JSON's own syntax. No text can then end the element. */
function renderJsonLd(data: object): Html {
  return raw(`<script type="application/ld+json">${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`);
}

function renderLinkPreview(offer: Offer, url: string, locale: Locale): Html {
  const pay = offer.pay ? formatPay(offer.pay, locale) : offer.payText;
  const summary = [offer.company.name, formatLocation(offer, locale), pay].filter(Boolean).join(' · ');
  return html`
    <link rel="canonical" href="${url}" />
    <meta name="description" content="${summary}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Fach" />
    <meta property="og:locale" content="${LANGUAGE_TAGS[locale].replace('-', '_')}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${offer.title}" />
    <meta property="og:description" content="${summary}" />
    ${offer.company.logoUrl && html`<meta property="og:image" content="${offer.company.logoUrl}" />`}
  `;
}

export async function buildOfferPage(config: Config, offer: Offer, locale: Locale): Promise<WebPage> {
  const texts = OFFER_PAGE_TEXTS[locale];
  const url = `${config.PUBLIC_URL}/jobs/${offer.id}`;
  const jobPosting = await buildJobPosting(offer, url, locale);
  const requirements = renderRequirements(offer, locale);
  const content = html`
    <div>
      <p>
        <b>${offer.company.name}</b>
        ${offer.company.isVerified && html`<span class="badge info">${texts.verified}</span>`}
      </p>
      <p>${formatLocation(offer, locale)}</p>
    </div>
    <section class="card">
      ${renderConditions(offer, locale)}
      <a class="button" href="fach://offers/${offer.id}">${texts.openInApp}</a>
      <small>${texts.appHint}</small>
    </section>
    ${requirements && html`<section class="card">${requirements}</section>`}
    <section class="card">
      <h2>${texts.description}</h2>
      ${renderMultilineText(offer.description)}
    </section>
    ${renderNotice('warning', texts.warning)}
    <nav><a href="/report-offer/${offer.id}?locale=${locale}" rel="nofollow">${texts.report.title}</a></nav>
  `;
  const metadata = html`${renderLinkPreview(offer, url, locale)} ${renderJsonLd(jobPosting)}`;
  return { locale, title: offer.title, content, metadata };
}

/** It shows nothing of the offer, which an operator may have removed. */
export function buildClosedOfferPage(locale: Locale): WebPage {
  const texts = OFFER_PAGE_TEXTS[locale];
  return { locale, title: texts.closedTitle, content: html`<p>${texts.closedMessage}</p>` };
}
