import type { Locale } from '@fach/domain/locales/locales';
import { REPORT_REASON_LABELS } from '@fach/domain/reports/report-reasons';
import type { Config } from '../../config.ts';
import type { Email } from '../../ports/mailer.ts';
import type { StoredReport } from '../reports/report-queries.ts';
import type { ModerationAction } from './action-queries.ts';
import { EMAIL_TEXTS } from './email-texts.ts';
import type { Violation } from './moderation-schemas.ts';

/** Returns undefined for a recipient without an address: a deleted account or an anonymous reporter. */
function buildEmail(to: string | null, subject: string, paragraphs: string[]): Email | undefined {
  return to === null ? undefined : { to, subject: `Fach: ${subject}`, text: `${paragraphs.join('\n\n')}\n` };
}

function formatRedress(config: Config, locale: Locale): string {
  return EMAIL_TEXTS[locale].redress(config.SUPPORT_EMAIL ?? `${config.PUBLIC_URL}/legal/imprint?locale=${locale}`);
}

/** With the measure and the reason, these make up the statement of reasons of the Digital Services Act, Article 17. */
function formatViolation(config: Config, { category, ground, provision }: Violation, locale: Locale): string[] {
  const texts = EMAIL_TEXTS[locale];
  return [
    `${texts.category}: ${REPORT_REASON_LABELS[locale][category]}`,
    `${texts.grounds[ground]}: ${provision}`,
    `${texts.terms}: ${config.PUBLIC_URL}/legal/terms?locale=${locale}`,
    texts.automation,
    formatRedress(config, locale),
  ];
}

export function buildActionEmail(config: Config, action: ModerationAction): Email | undefined {
  const { type, userLocale: locale, violation, offerTitle } = action;
  const texts = EMAIL_TEXTS[locale];
  return buildEmail(action.userEmail, texts.subjects[type], [
    texts.measures[type],
    ...(offerTitle === null ? [] : [`${texts.offer}: ${offerTitle}`]),
    `${texts.reason}:\n${action.reason}`,
    ...(violation
      ? [action.followsReport ? texts.afterReport : texts.ownInitiative, ...formatViolation(config, violation, locale)]
      : []),
    `${texts.reference}: ${action.id}`,
  ]);
}

/** A visitor's address is unverified, so the receipt repeats nothing that the reporter typed. */
export function buildReportReceiptEmail(report: StoredReport): Email | undefined {
  const texts = EMAIL_TEXTS[report.locale];
  return buildEmail(report.reporterEmail, texts.receiptSubject, [texts.receipt, `${texts.reference}: ${report.id}`]);
}

export function buildReportDecisionEmail(
  config: Config,
  report: StoredReport,
  action: ModerationAction,
): Email | undefined {
  const texts = EMAIL_TEXTS[report.locale];
  // The reason for a restriction is written to the restricted user, and the reporter does not receive it.
  const outcome =
    action.type === 'dismiss_report'
      ? [texts.measures.dismiss_report, `${texts.reason}:\n${action.reason}`]
      : [action.type === 'remove_offer' ? texts.reportedOfferRemoved : texts.reportedAccountSuspended];
  return buildEmail(report.reporterEmail, texts.subjects.dismiss_report, [
    ...outcome,
    texts.automation,
    formatRedress(config, report.locale),
    `${texts.reference}: ${report.id}`,
  ]);
}
