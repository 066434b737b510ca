import type { Locale } from '@fach/domain/locales/locales';
import { REPORT_REASON_LABELS } from '@fach/domain/reports/report-reasons';
import { html } from 'hono/html';
import { renderChoiceField, renderInputField, renderTextAreaField } from '../../../pages/form-fields.ts';
import type { FormState } from '../../../pages/handle-form.ts';
import type { Html } from '../../../pages/html.ts';
import { OPERATOR_TEXTS } from './operator-texts.ts';

/** The field of `decisionSchema`. */
export function renderReasonField(form: FormState, recipientLocale: Locale): Html {
  const texts = OPERATOR_TEXTS[form.locale];
  return renderTextAreaField(form, { name: 'reason', label: texts.reason, hint: texts.reasonHints[recipientLocale] });
}

/** The fields of `restrictionSchema`. */
export function renderRestrictionFields(form: FormState, recipientLocale: Locale): Html {
  const texts = OPERATOR_TEXTS[form.locale];
  return html`
    ${renderChoiceField(form, { name: 'category', label: texts.category, options: REPORT_REASON_LABELS[form.locale] })}
    ${renderChoiceField(form, { name: 'ground', label: texts.ground, options: texts.grounds })}
    ${renderInputField(form, { name: 'provision', label: texts.provision })} ${renderReasonField(form, recipientLocale)}
  `;
}

/** The fields of `approvalSchema`. */
export function renderApprovalFields(form: FormState, recipientLocale: Locale): Html {
  const { method, methodHint, methods } = OPERATOR_TEXTS[form.locale];
  return html`
    ${renderChoiceField(form, { name: 'verificationMethod', label: method, hint: methodHint, options: methods })}
    ${renderReasonField(form, recipientLocale)}
  `;
}
