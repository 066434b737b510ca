import { getToday } from '@fach/domain/dates/dates';
import { addDuration } from '@fach/domain/dates/durations';
import type { NewMessage } from '@fach/domain/messages/message-schemas';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { createCandidateViewer, selectCandidateSummaries } from '@fach/server/features/candidates/candidate-queries';
import { declineInvitation } from '@fach/server/features/invitations/decline-invitation';
import { inviteCandidate } from '@fach/server/features/invitations/invite-candidate';
import { sendMessage } from '@fach/server/features/messages/send-message';
import { DEMO_EMAILS, type DemoApplication, type DemoMarketplace, setClockHoursAgo } from './demo-marketplace.ts';

const INVITING_OFFER_COUNT = 2;

function getFutureDate(days: number): string {
  return getToday(addDuration(new Date(), { days }));
}

/** The company and the tradesperson send in turn, the company first. */
function buildConversation({ status, offer }: DemoApplication): NewMessage[] {
  const greeting =
    offer.company.locale === 'pl'
      ? 'Dzień dobry, dziękujemy za aplikację.'
      : 'Guten Tag, vielen Dank für Ihre Bewerbung.';
  if (status === 'shortlisted') {
    return [
      { text: greeting },
      { template: 'ask_room_occupancy', parameters: {} },
      { template: 'propose_call', parameters: { date: getFutureDate(3), time: '16:00' } },
    ];
  }
  if (status === 'accepted') {
    return [
      { template: 'propose_start_date', parameters: { date: getFutureDate(24) } },
      { template: 'confirm_start_date', parameters: { date: getFutureDate(24) } },
    ];
  }
  return [];
}

async function createDemoInvitations(dependencies: LocalDependencies, marketplace: DemoMarketplace): Promise<void> {
  setClockHoursAgo(dependencies, 2);
  for (const offer of marketplace.offers.slice(0, INVITING_OFFER_COUNT)) {
    const viewer = createCandidateViewer(offer.company.id, dependencies.clock.getNow());
    const visibleCandidates = await selectCandidateSummaries(dependencies.database, viewer).execute();
    const applications = marketplace.applications.filter((application) => application.offer === offer);
    const candidates = marketplace.tradespeople
      .filter(({ trades }) => trades.includes(offer.trade))
      .filter(({ id }) => visibleCandidates.some(({ summary }) => summary.id === id))
      .filter(({ id }) => !applications.some(({ tradesperson }) => tradesperson.id === id));

    for (const [index, { id: candidateId }] of candidates.entries()) {
      const invitationId = await inviteCandidate(dependencies, offer.company.id, { offerId: offer.id, candidateId });
      if (index % 2 === 1) {
        await declineInvitation(dependencies, candidateId, invitationId);
      }
    }
  }
}

/** Adds conversations to the demo tradesperson's applications, and invitations to the newest offers. */
export async function createDemoMessages(dependencies: LocalDependencies, marketplace: DemoMarketplace): Promise<void> {
  const applications = marketplace.applications.filter(
    ({ tradesperson }) => tradesperson.email === DEMO_EMAILS.tradesperson,
  );
  for (const application of applications) {
    for (const [index, message] of buildConversation(application).entries()) {
      setClockHoursAgo(dependencies, application.offer.ageHours / (index + 4));
      const sender = index % 2 === 0 ? application.offer.company : application.tradesperson;
      await sendMessage(dependencies, sender, application.id, message);
    }
  }
  await createDemoInvitations(dependencies, marketplace);
}
