import type { Locale } from '@fach/domain/locales/locales';
import type { Offer } from '@fach/domain/offers/offer-schemas';
import { REPORT_REASON_LABELS } from '@fach/domain/reports/report-reasons';
import { html } from 'hono/html';
import {
  renderCheckboxField,
  renderChoiceField,
  renderFormError,
  renderInputField,
  renderTextAreaField,
} from '../form-fields.ts';
import type { FormState } from '../handle-form.ts';
import { renderNotice } from '../html.ts';
import type { WebPage } from '../send-page.ts';
import { OFFER_PAGE_TEXTS } from './offer-page-texts.ts';

/** The form asks for the elements of a notice under the Digital Services Act, Article 16. */
export function buildReportPage(offer: Offer, form: FormState): WebPage {
  const texts = OFFER_PAGE_TEXTS[form.locale].report;
  const fields = [
    renderChoiceField(form, { name: 'reason', label: texts.reason, options: REPORT_REASON_LABELS[form.locale] }),
    renderTextAreaField(form, { name: 'details', label: texts.details, hint: texts.detailsHint, isOptional: true }),
    renderInputField(form, { name: 'reporterName', label: texts.reporterName, autocomplete: 'name', isOptional: true }),
    renderInputField(form, {
      name: 'reporterEmail',
      label: texts.reporterEmail,
      hint: texts.emailHint,
      type: 'email',
      autocomplete: 'email',
      isOptional: true,
    }),
    renderCheckboxField(form, { name: 'goodFaithConfirmed', label: texts.goodFaith }),
  ];
  const content = html`
    <p><b>${offer.title}</b><br />${offer.company.name}</p>
    <form class="card" method="post">${renderFormError(form)} ${fields} <button>${texts.send}</button></form>
  `;
  return { locale: form.locale, title: texts.title, content };
}

export function buildReportReceiptPage(reportId: string, locale: Locale): WebPage {
  const texts = OFFER_PAGE_TEXTS[locale].report;
  const content = html`${renderNotice('success', texts.received)} <small>${texts.reference}: ${reportId}</small>`;
  return { locale, title: texts.title, content };
}
