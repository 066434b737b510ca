import type { Locale } from '@fach/domain/locales/locales';
import { REPORT_REASON_LABELS } from '@fach/domain/reports/report-reasons';
import { html } from 'hono/html';
import type { Dependencies } from '../../../dependencies.ts';
import type { ApiServer } from '../../../http/api-server.ts';
import { type Html, renderFacts, renderMultilineText } from '../../../pages/html.ts';
import { listActions, type ModerationAction } from '../action-queries.ts';
import { formatMarketTime } from './operator-layout.ts';
import { OPERATOR_TEXTS } from './operator-texts.ts';
import { registerListPage } from './register-list-page.ts';

export function renderLogEntry(action: ModerationAction, locale: Locale): Html {
  const texts = OPERATOR_TEXTS[locale];
  const { userId, userEmail, offerId, offerTitle, violation, verificationMethod } = action;
  const accountLink = html`<a href="/moderation/accounts/${userId}">${userEmail ?? texts.deletedAccount}</a>`;
  const offerLink = offerId && html`<a href="/moderation/offers/${offerId}">${offerTitle}</a>`;
  const facts = [
    { label: texts.account, value: accountLink },
    { label: texts.targetTypes.offer, value: offerLink },
    { label: texts.category, value: violation && REPORT_REASON_LABELS[locale][violation.category] },
    { label: texts.ground, value: violation && `${texts.grounds[violation.ground]}: ${violation.provision}` },
    { label: texts.method, value: verificationMethod && texts.methods[verificationMethod] },
  ];
  return html`<article class="card">
    <h2>${texts.actions[action.type]}</h2>
    <small>${formatMarketTime(action.createdAt, locale)} · ${action.operatorEmail}</small>
    ${renderFacts(facts)}
    <blockquote>${renderMultilineText(action.reason)}</blockquote>
  </article>`;
}

export function registerLogPage(pages: ApiServer, { database }: Dependencies): void {
  registerListPage(pages, {
    path: '/moderation/log',
    section: 'log',
    listItems: (cursor) => listActions(database, { cursor }),
    renderItem: renderLogEntry,
  });
}
