import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import { launchChromium } from '@fach/screenshots/launch-chromium';

export interface PdfPrinter {
  printPdf: (html: string) => Promise<Buffer>;
  close: () => Promise<void>;
}

export const PLACEHOLDER_PRINTER: PdfPrinter = {
  printPdf: () => Promise.resolve(Buffer.from(createSamplePdf('Printing the demo CVs requires Chromium.'))),
  close: () => Promise.resolve(),
};

export async function createChromiumPrinter(): Promise<PdfPrinter> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  return {
    async printPdf(html) {
      await page.setContent(html);
      return page.pdf({ preferCSSPageSize: true });
    },
    close: () => browser.close(),
  };
}
