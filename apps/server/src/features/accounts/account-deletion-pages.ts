import type { Locale } from '@fach/domain/locales/locales';
import { html } from 'hono/html';
import { renderCheckboxField, renderCodeFields, renderEmailField, renderFormError } from '../../pages/form-fields.ts';
import type { FormState } from '../../pages/handle-form.ts';
import { renderNotice } from '../../pages/html.ts';
import type { WebPage } from '../../pages/send-page.ts';
import { ACCOUNT_DELETION_TEXTS } from './account-deletion-texts.ts';

export function buildEmailPage(form: FormState): WebPage {
  const { locale } = form;
  const texts = ACCOUNT_DELETION_TEXTS[locale];
  const content = html`<p>${texts.introduction}</p>
    <section class="card">
      <h2>${texts.deletedHeading}</h2>
      <p>${texts.deletedData}</p>
      <h2>${texts.retainedHeading}</h2>
      <p>${texts.retainedData}</p>
    </section>
    <form method="post" action="/account-deletion?locale=${locale}">
      ${renderFormError(form)} ${renderEmailField(form)}
      <button>${texts.sendCode}</button>
    </form>`;
  return { locale, title: texts.title, content };
}

export function buildConfirmationPage(form: FormState): WebPage {
  const { locale } = form;
  const texts = ACCOUNT_DELETION_TEXTS[locale];
  const content = html`<p>${texts.codeSent}</p>
    <form method="post" action="/account-deletion/confirmation?locale=${locale}">
      ${renderFormError(form)} ${renderCodeFields(form)}
      ${renderCheckboxField(form, { name: 'confirmation', label: texts.confirmation })}
      <button>${texts.deleteAccount}</button>
    </form>
    <p><a href="/account-deletion?locale=${locale}">${texts.requestNewCode}</a></p>`;
  return { locale, title: texts.title, content };
}

export function buildResultPage(locale: Locale, hadAccount: boolean): WebPage {
  const texts = ACCOUNT_DELETION_TEXTS[locale];
  const content = hadAccount ? renderNotice('success', texts.deleted) : renderNotice('info', texts.noAccount);
  return { locale, title: texts.title, content };
}
