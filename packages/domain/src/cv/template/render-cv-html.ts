import { html, raw } from 'hono/html';
import type { HtmlEscapedString } from 'hono/utils/html';
import type { Locale } from '../../locales/locales.ts';
import { getTradeLabel } from '../../trades/trades.ts';
import type { CvContent } from '../cv-schemas.ts';
import { buildCvFacts } from './build-cv-facts.ts';
import { buildCvSections, type CvEntry, type CvSection } from './build-cv-sections.ts';
import { CV_STYLE_SHEET } from './cv-style-sheet.ts';
import { CV_TEXTS } from './cv-texts.ts';

type Markup = ReturnType<typeof html>;

function renderEntry({ label, title, details = [], text }: CvEntry): Markup {
  const detailLine = details.filter(Boolean).join(' · ');
  return html`
    <div class="${title ? 'entry titled' : 'entry'}">
      ${label !== undefined && html`<p class="label">${label}</p>`}
      <div>
        ${title && html`<h3>${title}</h3>`} ${detailLine && html`<p class="details">${detailLine}</p>`}
        ${text && html`<p class="text">${text}</p>`}
      </div>
    </div>
  `;
}

/** A page never breaks inside an article. The heading is in the first one, because WebKit ignores `break-after`. */
function renderSection({ heading, entries }: CvSection): Markup {
  const articles = entries.map(
    (entry, index) => html`<article>${index === 0 && html`<h2>${heading}</h2>`}${renderEntry(entry)}</article>`,
  );
  return html`<section>${articles}</section>`;
}

/** Returns the document that is both previewed and printed. The `html` tag escapes every value. */
export function renderCvHtml(content: CvContent, locale: Locale): string {
  const { title } = CV_TEXTS[locale];
  const facts = buildCvFacts(content, locale).map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  const page = html`
    <!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title} ${content.displayName}</title>
        <style>
          ${raw(CV_STYLE_SHEET)}
        </style>
      </head>
      <body>
        <header>
          <h1>${content.displayName ?? title}</h1>
          <p class="trades">${content.trades.map((trade) => getTradeLabel(trade, locale)).join(' · ')}</p>
          <p class="headline">${content.headline}</p>
        </header>
        <dl>${facts}</dl>
        ${buildCvSections(content, locale).map(renderSection)}
      </body>
    </html>
  `;
  // `html` returns a promise only if one of its values is a promise.
  return (page as HtmlEscapedString).toString();
}
