import { getToday } from '@fach/domain/dates/dates';
import { addDuration } from '@fach/domain/dates/durations';
import { languageLevelSchema, type LanguageSkill } from '@fach/domain/qualifications/languages';
import { listSuggestedQualifications } from '@fach/domain/qualifications/list-suggested-qualifications';
import type { Qualification } from '@fach/domain/qualifications/qualification-schemas';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { listOwnDocuments } from '@fach/server/features/documents/document-queries';
import { updateProfile } from '@fach/server/features/profiles/update-profile';
import { saveQualification } from '@fach/server/features/qualifications/save-qualification';
import { sendExpiryReminders } from '@fach/server/features/qualifications/send-expiry-reminders';
import {
  DEMO_EMAILS,
  type DemoMarketplace,
  type DemoTradesperson,
  pickItem,
  setClockHoursAgo,
} from './demo-marketplace.ts';

const WELDER_CODE_LISTS = [
  ['iso_9606_1_135', 'iso_9606_1_136'],
  ['iso_9606_1_141', 'iso_9606_1_111', 'scc_operative'],
  ['iso_9606_1_141', 'iso_9606_1_135', 'vca_basic'],
];

function buildQualification(code: string, remainingDayCount?: number): Qualification {
  const validUntil = remainingDayCount ? getToday(addDuration(new Date(), { days: remainingDayCount })) : null;
  return { code, validUntil, scopeText: null, documentId: null };
}

/** The offer "MAG-Schweißer Stahlbau" has one requirement in each of the four statuses for these. */
async function buildDemoAccountQualifications(
  dependencies: LocalDependencies,
  userId: string,
): Promise<Qualification[]> {
  const documents = await listOwnDocuments(dependencies, userId);
  const documentId = documents.find((document) => document.title.includes('TIG'))?.id ?? null;
  return [
    { ...buildQualification('iso_9606_1_141', 613), scopeText: '141 T BW FM5 H-L045', documentId },
    buildQualification('iso_9606_1_135', 26),
    buildQualification('scc_operative', -39),
    buildQualification('udt_forklift', 2100),
  ];
}

function buildTradeQualifications({ trades, locale }: DemoTradesperson, index: number): Qualification[] {
  const remainingDayCount = 200 + 17 * index;
  if (trades.includes('welder')) {
    return pickItem(WELDER_CODE_LISTS, index).map((code) => buildQualification(code, remainingDayCount));
  }
  return listSuggestedQualifications(trades)
    .filter(({ country }) => country === 'EU' || country === locale.toUpperCase())
    .slice(0, 1 + (index % 3))
    .map(({ code, typicalValidityMonths }) =>
      buildQualification(code, typicalValidityMonths ? remainingDayCount : undefined),
    );
}

function buildLanguages({ locale }: DemoTradesperson, index: number): LanguageSkill[] {
  return [
    { language: locale, level: 'fluent' },
    { language: locale === 'de' ? 'en' : 'de', level: pickItem(languageLevelSchema.options, index) },
  ];
}

export async function createDemoQualifications(
  dependencies: LocalDependencies,
  { tradespeople }: DemoMarketplace,
): Promise<void> {
  setClockHoursAgo(dependencies, 3);
  for (const [index, tradesperson] of tradespeople.entries()) {
    await updateProfile(dependencies, tradesperson.id, { languages: buildLanguages(tradesperson, index) });
    const qualifications =
      tradesperson.email === DEMO_EMAILS.tradesperson
        ? await buildDemoAccountQualifications(dependencies, tradesperson.id)
        : buildTradeQualifications(tradesperson, index);
    for (const qualification of qualifications) {
      await saveQualification(dependencies.database, tradesperson.id, qualification);
    }
  }
  await sendExpiryReminders(dependencies);
}
