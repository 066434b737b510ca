import { applicationInputSchema } from '@fach/domain/applications/application-schemas';
import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { saveCompanyNote } from '@fach/server/features/applications/application-queries';
import { changeApplicationStatus } from '@fach/server/features/applications/change-application-status';
import { markApplicationOpened } from '@fach/server/features/applications/mark-application-opened';
import { submitApplication } from '@fach/server/features/applications/submit-application';
import {
  type DemoApplication,
  type DemoOffer,
  type DemoTradesperson,
  pickItem,
  setClockHoursAgo,
} from './demo-marketplace.ts';

const STATUS_SEQUENCES: ApplicationStatus[][] = [
  ['shortlisted'],
  [],
  ['shortlisted', 'accepted'],
  [],
  ['rejected'],
  ['withdrawn'],
  [],
];
const POLISH_COVER_NOTES = [
  'Dzień dobry, mam aktualne uprawnienia i własny samochód. Proszę o telefon po 15:00.',
  null,
];
const GERMAN_COVER_NOTES = [
  'Guten Tag, die Stelle passt gut zu meiner Erfahrung. Sie erreichen mich am besten ab 16 Uhr.',
  null,
];

async function createDemoApplication(
  dependencies: LocalDependencies,
  offer: DemoOffer,
  tradesperson: DemoTradesperson,
  index: number,
): Promise<DemoApplication> {
  const coverNote = pickItem(tradesperson.locale === 'pl' ? POLISH_COVER_NOTES : GERMAN_COVER_NOTES, index);
  setClockHoursAgo(dependencies, offer.ageHours * 0.8);
  const id = await submitApplication(
    dependencies,
    tradesperson.id,
    applicationInputSchema.parse({ offerId: offer.id, coverNote }),
  );

  const statuses = pickItem(STATUS_SEQUENCES, index);
  if (statuses.includes('shortlisted')) {
    setClockHoursAgo(dependencies, offer.ageHours * 0.6);
    await markApplicationOpened(dependencies, offer.company, id);
    const note = offer.company.locale === 'pl' ? 'Zapytać o termin rozpoczęcia' : 'Nach dem Starttermin fragen';
    await saveCompanyNote(dependencies.database, offer.company.id, id, note);
  }
  for (const [stepIndex, toStatus] of statuses.entries()) {
    setClockHoursAgo(dependencies, offer.ageHours / (stepIndex + 2));
    const user = toStatus === 'withdrawn' ? tradesperson : offer.company;
    await changeApplicationStatus(dependencies, { applicationId: id, user, toStatus });
  }
  return { id, offer, tradesperson, status: statuses.at(-1) ?? 'submitted' };
}

/** Each tradesperson applies to two of three offers in their trades. */
export async function createDemoApplications(
  dependencies: LocalDependencies,
  offers: DemoOffer[],
  tradespeople: DemoTradesperson[],
): Promise<DemoApplication[]> {
  const applications: DemoApplication[] = [];
  for (const [offerIndex, offer] of offers.entries()) {
    const applicants = tradespeople
      .filter((tradesperson) => tradesperson.trades.includes(offer.trade))
      .filter((_, index) => (index + offerIndex) % 3 !== 0);
    for (const tradesperson of applicants) {
      // Each tradesperson passes through all of STATUS_SEQUENCES, starting at a different index.
      const earlierCount = applications.filter((application) => application.tradesperson === tradesperson).length;
      const sequenceIndex = tradespeople.indexOf(tradesperson) + earlierCount;
      applications.push(await createDemoApplication(dependencies, offer, tradesperson, sequenceIndex));
    }
  }
  return applications;
}
