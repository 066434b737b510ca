import type { Locale } from '@fach/domain/locales/locales';
import { REPORT_REASON_LABELS } from '@fach/domain/reports/report-reasons';
import { html } from 'hono/html';
import type { Dependencies } from '../../../dependencies.ts';
import { createNotFoundError } from '../../../http/api-error.ts';
import type { ApiServer } from '../../../http/api-server.ts';
import { type Html, renderFacts, renderMultilineText } from '../../../pages/html.ts';
import { findReport, listOpenReports, type StoredReport } from '../../reports/report-queries.ts';
import { dismissReport } from '../dismiss-report.ts';
import { decisionSchema } from '../moderation-schemas.ts';
import { renderReasonField } from './decision-fields.ts';
import { formatMarketTime } from './operator-layout.ts';
import { OPERATOR_TEXTS, type OperatorTexts } from './operator-texts.ts';
import { registerDecisionPage } from './register-decision-page.ts';
import { registerListPage } from './register-list-page.ts';

function renderReporter({ reporterId, reporterName, reporterEmail }: StoredReport, texts: OperatorTexts): Html {
  return reporterId
    ? html`<a href="/moderation/accounts/${reporterId}">${texts.signedInUser}</a>`
    : html`${reporterName ?? texts.visitor} ${reporterEmail}`;
}

function renderActionLinks(report: StoredReport, texts: OperatorTexts): Html {
  return html`<nav>
    ${report.targetType === 'offer' && html`<a href="/moderation/offers/${report.targetId}">${texts.actions.remove_offer}</a>`}
    <a href="/moderation/accounts/${report.targetUserId}">${texts.openAccount}</a>
    <a href="/moderation/reports/${report.id}">${texts.actions.dismiss_report}</a>
  </nav>`;
}

function renderReport(report: StoredReport, locale: Locale): Html {
  const texts = OPERATOR_TEXTS[locale];
  const facts = [
    { label: texts.createdAt, value: formatMarketTime(report.createdAt, locale) },
    { label: texts.reporter, value: renderReporter(report, texts) },
  ];
  return html`<article class="card">
    <h2>${texts.targetTypes[report.targetType]}: ${REPORT_REASON_LABELS[locale][report.reason]}</h2>
    ${report.details && renderMultilineText(report.details)}
    ${report.goodFaithConfirmed && html`<small>${texts.goodFaithConfirmed}</small>`} ${renderFacts(facts)}
    <blockquote>${renderMultilineText(report.targetText ?? texts.deletedAccount)}</blockquote>
    ${report.actionId === null && renderActionLinks(report, texts)}
  </article>`;
}

export function registerReportPages(pages: ApiServer, dependencies: Dependencies): void {
  registerListPage(pages, {
    path: '/moderation',
    section: 'reports',
    listItems: (cursor) => listOpenReports(dependencies.database, cursor),
    renderItem: renderReport,
  });

  registerDecisionPage(pages, dependencies, {
    path: '/moderation/reports/:id',
    nextPath: '/moderation',
    actionType: 'dismiss_report',
    schema: decisionSchema,
    applyDecision: dismissReport,
    async loadContent(reportId, form) {
      const report = await findReport(dependencies.database, reportId);
      if (!report) {
        throw createNotFoundError('report', reportId);
      }
      const fields = report.actionId === null ? renderReasonField(form, report.locale) : null;
      return { subject: renderReport(report, form.locale), fields };
    },
  });
}
