import type { Locale } from '@fach/domain/locales/locales';
import { formatPay } from '@fach/domain/offers/pay-formats';
import { formatLocation } from '@fach/domain/regions/regions';
import { html } from 'hono/html';
import type { Dependencies } from '../../../dependencies.ts';
import { createNotFoundError } from '../../../http/api-error.ts';
import type { ApiServer } from '../../../http/api-server.ts';
import { type Html, renderFacts, renderMultilineText } from '../../../pages/html.ts';
import { getModeratedAccount, type ModeratedAccount } from '../moderated-account-queries.ts';
import { findModeratedOffer, type ModeratedOffer } from '../moderated-offer-queries.ts';
import { restrictionSchema } from '../moderation-schemas.ts';
import { removeOffer } from '../remove-offer.ts';
import { renderRestrictionFields } from './decision-fields.ts';
import { formatMarketTime } from './operator-layout.ts';
import { OPERATOR_TEXTS } from './operator-texts.ts';
import { registerDecisionPage } from './register-decision-page.ts';

function renderOffer(offer: ModeratedOffer, company: ModeratedAccount, locale: Locale): Html {
  const texts = OPERATOR_TEXTS[locale];
  const companyLink = html`<a href="/moderation/accounts/${company.id}">${company.name ?? texts.deletedAccount}</a>`;
  const facts = [
    { label: texts.targetTypes.company, value: companyLink },
    { label: texts.location, value: formatLocation(offer, locale) },
    { label: texts.pay, value: offer.pay && formatPay(offer.pay, locale) },
    { label: texts.removedAt, value: offer.removedAt && formatMarketTime(offer.removedAt, locale) },
  ];
  const paragraphs = [offer.payText, offer.description, offer.requirements].map(
    (text) => text && renderMultilineText(text),
  );
  return html`<article class="card">
    <h2>${offer.title}</h2>
    ${renderFacts(facts)} ${paragraphs}
  </article>`;
}

export function registerOfferPage(pages: ApiServer, dependencies: Dependencies): void {
  registerDecisionPage(pages, dependencies, {
    path: '/moderation/offers/:id',
    nextPath: '/moderation',
    actionType: 'remove_offer',
    schema: restrictionSchema,
    applyDecision: removeOffer,
    async loadContent(offerId, form) {
      const offer = await findModeratedOffer(dependencies.database, offerId);
      if (!offer) {
        throw createNotFoundError('offer', offerId);
      }
      const company = await getModeratedAccount(dependencies.database, offer.companyId);
      const fields = offer.removedAt === null ? renderRestrictionFields(form, company.locale) : null;
      return { subject: renderOffer(offer, company, form.locale), fields };
    },
  });
}
