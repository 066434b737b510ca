import { getTradeLabel } from '@fach/domain/trades/trades';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { createEntry } from '@fach/server/features/entries/save-entry';
import { type DemoTradesperson, pickItem } from './demo-marketplace.ts';

const POLISH_TEXTS = {
  employers: ['Montex Przemysł', 'Zakłady Remontowe Delta', 'Polbud Serwis', 'Inter-Technik', 'Grupa Nordmont'],
  school: 'Zespół Szkół Zawodowych nr 2',
  description: 'Samodzielna praca według dokumentacji, na kontraktach w Polsce i w Niemczech.',
};

const GERMAN_TEXTS = {
  employers: ['Hartwig & Söhne', 'Brenner Industrieservice', 'Kollmann GmbH', 'Teuber Montage', 'Werkhof Lindau'],
  school: 'Berufliches Schulzentrum für Technik',
  description: 'Selbstständige Arbeit nach Plan, auf Baustellen und beim Kunden.',
};

/** Gives `tradesperson` a trade school and two consecutive jobs. `index` varies the employers and the years. */
export async function createDemoEntries(
  dependencies: LocalDependencies,
  tradesperson: DemoTradesperson,
  index: number,
): Promise<void> {
  const { id, locale, trades } = tradesperson;
  const { employers, school, description } = locale === 'pl' ? POLISH_TEXTS : GERMAN_TEXTS;
  const jobChangeYear = dependencies.clock.getNow().getFullYear() - pickItem([3, 6, 1, 4], index);
  const graduationYear = jobChangeYear - pickItem([5, 5, 3, 2, 7], index);

  const education = {
    school,
    qualification: getTradeLabel(pickItem(trades, 0), locale),
    startDate: `${graduationYear - 3}-09-01`,
    endDate: `${graduationYear}-06-30`,
  };
  await createEntry(dependencies, 'education', id, education);

  const jobs = [
    { startDate: `${jobChangeYear}-03-01`, endDate: null, description },
    { startDate: `${graduationYear}-08-01`, endDate: `${jobChangeYear}-02-28`, description: '' },
  ];
  for (const [jobIndex, job] of jobs.entries()) {
    const trade = pickItem(trades, jobIndex);
    const experience = {
      ...job,
      trade,
      role: getTradeLabel(trade, locale),
      employer: pickItem(employers, index + jobIndex),
    };
    await createEntry(dependencies, 'experience', id, experience);
  }
}
