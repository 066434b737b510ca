import type { Locale } from '@fach/domain/locales/locales';
import { formatLocation } from '@fach/domain/regions/regions';
import { html } from 'hono/html';
import type { Dependencies } from '../../../dependencies.ts';
import type { ApiServer } from '../../../http/api-server.ts';
import { type Html, renderFacts } from '../../../pages/html.ts';
import { approveVerification, rejectVerification } from '../../verifications/decide-verification.ts';
import {
  getPendingVerification,
  listPendingVerifications,
  type PendingVerification,
} from '../../verifications/verification-queries.ts';
import { approvalSchema, decisionSchema } from '../moderation-schemas.ts';
import { renderApprovalFields, renderReasonField } from './decision-fields.ts';
import { formatMarketTime } from './operator-layout.ts';
import { OPERATOR_TEXTS } from './operator-texts.ts';
import { registerDecisionPage } from './register-decision-page.ts';
import { registerListPage } from './register-list-page.ts';

/** It leaves out the profile's contact details: the operator must find those independently. */
function renderVerification(verification: PendingVerification, locale: Locale): Html {
  const texts = OPERATOR_TEXTS[locale];
  const facts = [
    { label: texts.taxId, value: verification.taxId },
    { label: texts.registerNumber, value: verification.registerNumber },
    { label: texts.location, value: formatLocation(verification, locale) },
    { label: texts.accountEmail, value: verification.email },
    { label: texts.createdAt, value: formatMarketTime(verification.createdAt, locale) },
  ];
  return html`<article class="card">
    <h2>${verification.name}</h2>
    ${renderFacts(facts)}
    <nav>
      <a href="/moderation/verifications/${verification.id}/approval">${texts.actions.approve_verification}</a>
      <a href="/moderation/verifications/${verification.id}/rejection">${texts.actions.reject_verification}</a>
      <a href="/moderation/accounts/${verification.companyId}">${texts.openAccount}</a>
    </nav>
  </article>`;
}

export function registerVerificationPages(pages: ApiServer, dependencies: Dependencies): void {
  const { database } = dependencies;

  registerListPage(pages, {
    path: '/moderation/verifications',
    section: 'verifications',
    listItems: (cursor) => listPendingVerifications(database, cursor),
    renderItem: renderVerification,
  });

  registerDecisionPage(pages, dependencies, {
    path: '/moderation/verifications/:id/approval',
    nextPath: '/moderation/verifications',
    actionType: 'approve_verification',
    schema: approvalSchema,
    applyDecision: approveVerification,
    async loadContent(requestId, form) {
      const verification = await getPendingVerification(database, requestId);
      return {
        subject: renderVerification(verification, form.locale),
        fields: renderApprovalFields(form, verification.locale),
      };
    },
  });

  registerDecisionPage(pages, dependencies, {
    path: '/moderation/verifications/:id/rejection',
    nextPath: '/moderation/verifications',
    actionType: 'reject_verification',
    schema: decisionSchema,
    applyDecision: rejectVerification,
    async loadContent(requestId, form) {
      const verification = await getPendingVerification(database, requestId);
      return {
        subject: renderVerification(verification, form.locale),
        fields: renderReasonField(form, verification.locale),
      };
    },
  });
}
