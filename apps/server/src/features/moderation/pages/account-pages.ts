import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import type { Locale } from '@fach/domain/locales/locales';
import { html } from 'hono/html';
import type { Database } from '../../../database/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { ApiServer } from '../../../http/api-server.ts';
import { getPageLocale } from '../../../pages/get-page-locale.ts';
import { type Html, renderFacts } from '../../../pages/html.ts';
import { sendPage, type WebPage } from '../../../pages/send-page.ts';
import { listActions } from '../action-queries.ts';
import { getModeratedAccount, listSuspendedAccounts, type ModeratedAccount } from '../moderated-account-queries.ts';
import { listNewestOpenOffers } from '../moderated-offer-queries.ts';
import { decisionSchema, restrictionSchema } from '../moderation-schemas.ts';
import { restoreAccount } from '../restore-account.ts';
import { suspendAccount } from '../suspend-account.ts';
import { renderReasonField, renderRestrictionFields } from './decision-fields.ts';
import { renderLogEntry } from './log-page.ts';
import { addOperatorNavigation, formatMarketTime } from './operator-layout.ts';
import { OPERATOR_TEXTS } from './operator-texts.ts';
import { registerDecisionPage } from './register-decision-page.ts';
import { registerListPage } from './register-list-page.ts';

function renderAccount({ id, name, email, createdAt, suspendedAt }: ModeratedAccount, locale: Locale): Html {
  const texts = OPERATOR_TEXTS[locale];
  const facts = [
    { label: texts.accountEmail, value: email },
    { label: texts.createdAt, value: formatMarketTime(createdAt, locale) },
    { label: texts.suspendedAt, value: suspendedAt && formatMarketTime(suspendedAt, locale) },
  ];
  const actionLink = suspendedAt
    ? html`<a href="/moderation/accounts/${id}/restoration">${texts.actions.restore_account}</a>`
    : html`<a href="/moderation/accounts/${id}/suspension">${texts.actions.suspend_account}</a>`;
  return html`<article class="card">
    <h2><a href="/moderation/accounts/${id}">${name ?? email ?? texts.deletedAccount}</a></h2>
    ${renderFacts(facts)} ${email && html`<nav>${actionLink}</nav>`}
  </article>`;
}

async function buildAccountPage(database: Database, userId: string, locale: Locale): Promise<WebPage> {
  const texts = OPERATOR_TEXTS[locale];
  const [account, offers, actions] = await Promise.all([
    getModeratedAccount(database, userId),
    listNewestOpenOffers(database, userId),
    listActions(database, { userId }),
  ]);
  const offerLinks = offers.map((offer) => html`<a href="/moderation/offers/${offer.id}">${offer.title}</a>`);
  const content = html`
    ${renderAccount(account, locale)}
    ${
      offers.length > 0 &&
      html`<section class="card">
        <h2>${texts.newestOffers}</h2>
        ${offerLinks}
      </section>`
    }
    ${actions.items.map((action) => renderLogEntry(action, locale))}
  `;
  return { locale, title: texts.account, content };
}

export function registerAccountPages(pages: ApiServer, dependencies: Dependencies): void {
  const { database } = dependencies;

  registerListPage(pages, {
    path: '/moderation/accounts',
    section: 'suspendedAccounts',
    listItems: (cursor) => listSuspendedAccounts(database, cursor),
    renderItem: renderAccount,
  });

  pages.get('/moderation/accounts/:id', {
    config: { access: 'public' },
    schema: { params: idParamsSchema },
    handler: async (request, reply) => {
      const page = await buildAccountPage(database, request.params.id, getPageLocale(request));
      return sendPage(reply, addOperatorNavigation(reply, page));
    },
  });

  registerDecisionPage(pages, dependencies, {
    path: '/moderation/accounts/:id/suspension',
    nextPath: '/moderation',
    actionType: 'suspend_account',
    schema: restrictionSchema,
    applyDecision: suspendAccount,
    async loadContent(userId, form) {
      const account = await getModeratedAccount(database, userId);
      const fields = account.email && !account.suspendedAt ? renderRestrictionFields(form, account.locale) : null;
      return { subject: renderAccount(account, form.locale), fields };
    },
  });

  registerDecisionPage(pages, dependencies, {
    path: '/moderation/accounts/:id/restoration',
    nextPath: '/moderation/accounts',
    actionType: 'restore_account',
    schema: decisionSchema,
    applyDecision: restoreAccount,
    async loadContent(userId, form) {
      const account = await getModeratedAccount(database, userId);
      const fields = account.suspendedAt ? renderReasonField(form, account.locale) : null;
      return { subject: renderAccount(account, form.locale), fields };
    },
  });
}
