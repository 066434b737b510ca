import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getToday } from '@fach/domain/dates/dates';
import { addDuration } from '@fach/domain/dates/durations';
import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { uploadDocument } from '@fach/server/features/documents/upload-document';
import { uploadLogo } from '@fach/server/features/logos/upload-logo';
import { drawDemoCertificate, drawDemoLogo } from './demo-images.ts';
import { DEMO_EMAILS, type DemoMarketplace, type DemoTradesperson, setClockHoursAgo } from './demo-marketplace.ts';

const FILE_AGE_HOURS = 35 * 24;

interface SamplePaths {
  pdf: string;
  photo: string;
}

async function createTradespersonFiles(
  dependencies: LocalDependencies,
  { id, email, locale }: DemoTradesperson,
  samplePaths: SamplePaths,
): Promise<void> {
  const title = locale === 'pl' ? 'Świadectwo czeladnicze' : 'Gesellenbrief';
  await uploadDocument(dependencies, id, samplePaths.pdf, { kind: 'diploma', title, requiresApplication: false });
  if (email === DEMO_EMAILS.tradesperson) {
    await uploadDocument(dependencies, id, samplePaths.pdf, {
      kind: 'other',
      title: 'Świadectwo pracy',
      requiresApplication: true,
    });
    await uploadDocument(dependencies, id, samplePaths.photo, {
      kind: 'certificate',
      title: 'Certyfikat TIG 141',
      validUntil: getToday(addDuration(new Date(), { days: 613 })),
      requiresApplication: false,
    });
  }
}

export async function createDemoFiles(
  dependencies: LocalDependencies,
  { companies, tradespeople }: DemoMarketplace,
): Promise<void> {
  setClockHoursAgo(dependencies, FILE_AGE_HOURS);
  const directory = await mkdtemp(path.join(tmpdir(), 'fach-demo-'));
  const samplePaths = { pdf: path.join(directory, 'sample.pdf'), photo: path.join(directory, 'photo.jpg') };
  await writeFile(samplePaths.pdf, createSamplePdf('Fach demo file'));
  await writeFile(samplePaths.photo, await drawDemoCertificate());

  for (const tradesperson of tradespeople) {
    await createTradespersonFiles(dependencies, tradesperson, samplePaths);
  }
  // Some companies have no logo, as in a real list.
  for (const [index, company] of companies.slice(0, -5).entries()) {
    const logoPath = path.join(directory, 'logo.png');
    await writeFile(logoPath, await drawDemoLogo(index));
    await uploadLogo(dependencies, company.id, logoPath);
  }
  await rm(directory, { recursive: true });
}
