import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { renderCvHtml } from '@fach/domain/cv/template/render-cv-html';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { attachCv } from '@fach/server/features/cv/cv-queries';
import { getOwnCv } from '@fach/server/features/cv/get-own-cv';
import { uploadCv } from '@fach/server/features/cv/upload-cv';
import { type DemoMarketplace, setClockHoursAgo } from './demo-marketplace.ts';
import type { PdfPrinter } from './pdf-printers.ts';

const CV_AGE_HOURS = 34 * 24;

/** Must run after everything that a CV shows has been created, or the CVs are outdated. */
export async function createDemoCvs(
  dependencies: LocalDependencies,
  { tradespeople, applications }: DemoMarketplace,
  printer: PdfPrinter,
): Promise<void> {
  setClockHoursAgo(dependencies, CV_AGE_HOURS);
  const directory = await mkdtemp(path.join(tmpdir(), 'fach-demo-'));
  const uploadPath = path.join(directory, 'cv.pdf');
  for (const { id, locale } of tradespeople) {
    const { content } = await getOwnCv(dependencies, id);
    await writeFile(uploadPath, await printer.printPdf(renderCvHtml(content, locale)));
    await uploadCv(dependencies, id, uploadPath, { locale });
  }
  await rm(directory, { recursive: true });

  for (const { id, tradesperson } of applications) {
    await attachCv(dependencies.database, id, tradesperson.id);
  }
}
