import { html } from 'hono/html';
import { getFieldErrorMessage, getProblemMessage } from './error-messages.ts';
import type { FormState } from './handle-form.ts';
import { type Html, renderNotice } from './html.ts';
import { PAGE_TEXTS } from './page-texts.ts';

interface Field {
  /** Also the element's id, so it must be unique in the page. */
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface InputField extends Field {
  type?: 'text' | 'email';
  autocomplete?: string;
  inputMode?: 'text' | 'email' | 'numeric';
}

interface ChoiceField extends Field {
  /** Maps each value to its label. */
  options: Record<string, string>;
}

function findErrorMessage(form: FormState, { name }: Field): string | undefined {
  const fieldError = form.problem?.errors?.find((error) => error.path === name);
  return fieldError && getFieldErrorMessage(fieldError, form.locale);
}

function renderControlAttributes(form: FormState, field: Field): Html {
  const isInvalid = findErrorMessage(form, field) !== undefined;
  return html`name="${field.name}" aria-invalid="${String(isInvalid)}" aria-describedby="${field.name}-description"
  ${!field.isOptional && 'required'}`;
}

function renderDescription(form: FormState, field: Field): Html {
  const errorMessage = findErrorMessage(form, field);
  return html`<div id="${field.name}-description">
    ${errorMessage && html`<p class="field-error">${errorMessage}</p>`}
    ${field.hint && html`<small>${field.hint}</small>`}
  </div>`;
}

function renderLabeledControl(form: FormState, field: Field, control: Html): Html {
  return html`<div class="field">
    <label for="${field.name}">${field.label}</label>
    ${control} ${renderDescription(form, field)}
  </div>`;
}

export function renderInputField(form: FormState, field: InputField): Html {
  const { name, type = 'text', autocomplete = 'off', inputMode = type } = field;
  const input = html`<input
    id="${name}"
    type="${type}"
    inputmode="${inputMode}"
    autocomplete="${autocomplete}"
    value="${form.values[name]}"
    ${renderControlAttributes(form, field)}
  />`;
  return renderLabeledControl(form, field, input);
}

export function renderTextAreaField(form: FormState, field: Field): Html {
  const attributes = renderControlAttributes(form, field);
  const textArea = html`<textarea id="${field.name}" rows="5" ${attributes}>${form.values[field.name]}</textarea>`;
  return renderLabeledControl(form, field, textArea);
}

export function renderChoiceField(form: FormState, field: ChoiceField): Html {
  const attributes = renderControlAttributes(form, field);
  const options = Object.entries(field.options).map(
    ([value, label]) =>
      html`<label class="option">
        <input type="radio" value="${value}" ${attributes} ${form.values[field.name] === value && 'checked'} />
        ${label}
      </label>`,
  );
  return html`<fieldset class="field">
    <legend>${field.label}</legend>
    ${options} ${renderDescription(form, field)}
  </fieldset>`;
}

/** A checked box submits `on`, and an unchecked one no value. */
export function renderCheckboxField(form: FormState, field: Field): Html {
  const isChecked = form.values[field.name] === 'on';
  return html`<div class="field">
    <label class="option">
      <input type="checkbox" ${renderControlAttributes(form, field)} ${isChecked && 'checked'} />
      ${field.label}
    </label>
    ${renderDescription(form, field)}
  </div>`;
}

export function renderEmailField(form: FormState): Html {
  const label = PAGE_TEXTS[form.locale].email;
  return renderInputField(form, { name: 'email', label, type: 'email', autocomplete: 'email' });
}

/** The fields of `sessionInputSchema`. `form.values` must contain `challengeId`. */
export function renderCodeFields(form: FormState): Html {
  const label = PAGE_TEXTS[form.locale].code;
  return html`<input type="hidden" name="challengeId" value="${form.values.challengeId}" />
    ${renderInputField(form, { name: 'code', label, inputMode: 'numeric', autocomplete: 'one-time-code' })}`;
}

/** Says why the last submission failed, if it did. */
export function renderFormError({ problem, locale }: FormState): Html | undefined {
  return problem && renderNotice('danger', getProblemMessage(problem, locale));
}
