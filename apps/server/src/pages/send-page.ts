import { LEGAL_DOCUMENT_NAMES } from '@fach/domain/legal/legal-documents';
import { type Locale, LOCALES } from '@fach/domain/locales/locales';
import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';
import type { Html } from './html.ts';
import { PAGE_TEXTS } from './page-texts.ts';
import { STYLE_ELEMENT } from './stylesheet.ts';

export interface WebPage {
  locale: Locale;
  /** The document's title and its first heading. */
  title: string;
  content: Html;
  /** Metadata for search engines and link previews. A page without it is marked `noindex`. */
  metadata?: Html;
}

const LOGO = html`<svg viewBox="0 0 100 100" width="32" height="32" aria-hidden="true">
  <rect width="100" height="100" rx="24" fill="#14365C" />
  <path d="M50 17 79 33v34L50 83 21 67V33Z" fill="#FFB81C" />
  <path d="M39 34h24v7H47v6h13v7H47v13h-8Z" fill="#14365C" />
</svg>`;

function renderLanguageLinks(currentLocale: Locale): Html {
  const links = LOCALES.map(
    (locale) =>
      html`<a href="?locale=${locale}" aria-current="${String(locale === currentLocale)}">${locale.toUpperCase()}</a>`,
  );
  return html`<nav>${links}</nav>`;
}

function renderLegalLinks(locale: Locale): Html {
  const links = LEGAL_DOCUMENT_NAMES.map(
    (name) => html`<a href="/legal/${name}?locale=${locale}">${PAGE_TEXTS[locale][name]}</a>`,
  );
  return html`<nav>${links}</nav>`;
}

/** Sends `page` in the layout that all server-rendered pages share. */
export async function sendPage(reply: FastifyReply, page: WebPage): Promise<void> {
  const { locale, title, content, metadata = html`<meta name="robots" content="noindex" />` } = page;
  // A language link requests the current URL with GET, which the target of a form may not support.
  const hasLanguageLinks = reply.request.method === 'GET';
  const document = await html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Fach</title>
        ${metadata} ${STYLE_ELEMENT}
      </head>
      <body>
        <header><b class="brand">${LOGO} Fach</b>${hasLanguageLinks && renderLanguageLinks(locale)}</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>${renderLegalLinks(locale)}</footer>
      </body>
    </html>`;

  await reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-language': locale, vary: 'accept-language' })
    .send(document.toString());
}
