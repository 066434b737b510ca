import { LEGAL_DOCUMENT_NAMES } from '@fach/domain/legal/legal-documents';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { IMPRINT } from './imprint.ts';
import { PRIVACY_NOTICE } from './privacy-notice.ts';
import { TERMS } from './terms.ts';

const server = await setUpTestServer({
  environment: {
    OPERATOR_NAME: 'Sowa & Syn',
    OPERATOR_ADDRESS: 'Portowa 1, Gdynia',
    SUPPORT_EMAIL: 'support@fach.example',
  },
});

function listParagraphCounts(document) {
  return document.sections.map((section) => section.paragraphs.length);
}

it.each(LEGAL_DOCUMENT_NAMES)('shows the operator in /legal/%s without a token', async (name) => {
  const response = await server.createClient().get(`/legal/${name}`);

  expect(response.body).toMatch(/Sowa &amp; Syn.*Portowa 1, Gdynia.*mailto:support@fach.example/s);
});

it('uses the reader’s language', async () => {
  const response = await server.createClient().get('/legal/privacy', { 'accept-language': 'de-AT' });

  expect(response.body).toContain('<h1>Datenschutzerklärung</h1>');
});

it('says so when no operator is configured', async () => {
  server.config.OPERATOR_NAME = undefined;

  const response = await server.createClient().get('/legal/imprint?locale=en');

  expect(response.body).toContain('has not yet given its name');
});

it.each([TERMS, PRIVACY_NOTICE, IMPRINT])('has every paragraph of $en.title in each language', ({ en, pl, de }) => {
  expect(listParagraphCounts(pl)).toEqual(listParagraphCounts(en));
  expect(listParagraphCounts(de)).toEqual(listParagraphCounts(en));
});
