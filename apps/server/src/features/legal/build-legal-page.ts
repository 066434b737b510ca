import type { LegalDocumentName } from '@fach/domain/legal/legal-documents';
import type { Locale, LocalizedText } from '@fach/domain/locales/locales';
import { html } from 'hono/html';
import type { Config } from '../../config.ts';
import { type Html, renderMultilineText, renderNotice } from '../../pages/html.ts';
import type { WebPage } from '../../pages/send-page.ts';
import { IMPRINT } from './imprint.ts';
import type { LegalDocument } from './legal-document.ts';
import { PRIVACY_NOTICE } from './privacy-notice.ts';
import { TERMS } from './terms.ts';

const DOCUMENTS: Record<LegalDocumentName, Record<Locale, LegalDocument>> = {
  terms: TERMS,
  privacy: PRIVACY_NOTICE,
  imprint: IMPRINT,
};

const MISSING_OPERATOR_TEXT: LocalizedText = {
  pl: 'Operator tego serwera nie podał jeszcze swojej nazwy.',
  de: 'Der Betreiber dieses Servers hat seinen Namen noch nicht angegeben.',
  en: 'The operator of this server has not yet given its name.',
};

function renderOperator({ OPERATOR_NAME, OPERATOR_ADDRESS, SUPPORT_EMAIL }: Config, locale: Locale): Html {
  const name = OPERATOR_NAME
    ? html`<p><b>${OPERATOR_NAME}</b></p>`
    : renderNotice('warning', MISSING_OPERATOR_TEXT[locale]);
  const address = OPERATOR_ADDRESS && renderMultilineText(OPERATOR_ADDRESS);
  const email = SUPPORT_EMAIL && html`<p><a href="mailto:${SUPPORT_EMAIL}">${SUPPORT_EMAIL}</a></p>`;
  return html`${name}${address}${email}`;
}

function renderSection({ heading, paragraphs }: LegalDocument['sections'][number]): Html {
  return html`<section>
    <h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
  </section>`;
}

export function buildLegalPage(config: Config, name: LegalDocumentName, locale: Locale): WebPage {
  const { title, operatorHeading, sections } = DOCUMENTS[name][locale];
  const content = html`<section class="card">
      <h2>${operatorHeading}</h2>
      ${renderOperator(config, locale)}
    </section>
    ${sections.map(renderSection)}`;
  return { locale, title, content };
}
