import { renderCvHtml } from '@fach/domain/cv/template/render-cv-html';
import { FIFTEEN_JOB_CV, SPARSE_CV, TYPICAL_CV } from '@fach/fakes/phone/sample-cv-contents';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, expect, it } from 'vitest';
import { launchChromium } from './launch-chromium.ts';

const MILLIMETERS_PER_POINT = 25.4 / 72;

const browser = await launchChromium();

afterAll(() => browser.close());

async function printCv(content) {
  await using page = await browser.newPage();
  await page.setContent(renderCvHtml(content, 'de'));
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const { text: pageTexts } = await extractText(pdf);
  return { pageTexts, sizeMillimeters: [width, height].map((points) => Math.round(points * MILLIMETERS_PER_POINT)) };
}

it('prints on A4', async () => {
  expect((await printCv(TYPICAL_CV)).sizeMillimeters).toEqual([210, 297]);
});

it.each([
  ['sparse', SPARSE_CV],
  ['typical', TYPICAL_CV],
])('fits a %s profile on one page', async (_description, content) => {
  expect((await printCv(content)).pageTexts).toHaveLength(1);
});

it('prints every Polish and German letter as selectable text', async () => {
  const headline = 'ąćęłńóśźżĄĆĘŁŃÓŚŹŻäöüßÄÖÜ';

  const { pageTexts } = await printCv({ ...SPARSE_CV, headline });

  expect(pageTexts[0]).toContain(headline);
});

it('splits none of 15 jobs across pages', async () => {
  const experienceEntries = FIFTEEN_JOB_CV.experienceEntries.map((entry) => ({
    ...entry,
    role: 'BEGIN',
    description: `${entry.description} END`,
  }));

  const { pageTexts } = await printCv({ ...FIFTEEN_JOB_CV, experienceEntries });

  const wholeEntries = pageTexts.flatMap((pageText) => pageText.match(/BEGIN.*?END/gs) ?? []);
  expect(pageTexts.length).toBeGreaterThan(1);
  expect(wholeEntries).toHaveLength(15);
});
