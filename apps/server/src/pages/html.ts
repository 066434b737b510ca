import { html } from 'hono/html';

/** Markup built by the `html` tag, which escapes every interpolated string. */
export type Html = ReturnType<typeof html>;

/** Renders a user's text with its line breaks. */
export function renderMultilineText(text: string): Html {
  const [firstLine, ...otherLines] = text.split(/\r?\n/);
  return html`<p>${firstLine}${otherLines.map((line) => html`<br />${line}`)}</p>`;
}

export function renderNotice(tone: 'info' | 'success' | 'warning' | 'danger', text: string): Html {
  return html`<p class="notice ${tone}" role="${tone === 'danger' ? 'alert' : 'status'}">${text}</p>`;
}

export interface Fact {
  label: string;
  value: string | Html | null;
}

/** Leaves out the facts whose `value` is null. */
export function renderFacts(facts: Fact[]): Html {
  const items = facts
    .filter(({ value }) => value !== null)
    .map(
      ({ label, value }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return html`<dl>${items}</dl>`;
}
