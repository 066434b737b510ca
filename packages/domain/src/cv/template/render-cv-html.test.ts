import { SPARSE_CV, TYPICAL_CV } from '@fach/fakes/phone/sample-cv-contents';
import { expect, it } from 'vitest';
import { getQualificationLabel } from '../../qualifications/qualification-catalogue.ts';
import { renderCvHtml } from './render-cv-html.ts';

it.each([
  ['headings', 'Berufserfahrung'],
  ['trades', 'Stocznia Północ · Schweißer'],
  ['regions', 'Szczecin, Westpommern, Polen'],
  ['periods', '04/2021 – heute'],
  ['expiry dates', 'gültig bis 12.09.2028'],
  ['language levels', 'Gute Kenntnisse'],
  ['qualifications', getQualificationLabel('udt_forklift', 'de')],
])('translates %s', (_subject, expectedText) => {
  expect(renderCvHtml(TYPICAL_CV, 'de')).toContain(expectedText);
});

it("shows a qualification's original name in another language's CV", () => {
  expect(renderCvHtml(TYPICAL_CV, 'de')).toContain(getQualificationLabel('udt_forklift', 'pl'));
});

it('has no empty section', () => {
  expect(renderCvHtml(SPARSE_CV, 'en')).not.toContain('<h2>');
});

it('shows no placeholder for a missing value', () => {
  const emptyContent = { ...SPARSE_CV, displayName: null, trades: [], region: null, city: null, availability: null };

  expect(renderCvHtml(emptyContent, 'en')).not.toMatch(/null|undefined|false/);
});

it("escapes the user's text", () => {
  const text = '</title><script>alert("x")</script>';
  const experienceEntries = [{ ...TYPICAL_CV.experienceEntries[0], role: text, employer: text, description: text }];

  const html = renderCvHtml(
    { ...SPARSE_CV, displayName: text, headline: text, city: text, skills: [text], experienceEntries },
    'en',
  );

  expect(html).not.toContain('<script>');
});
