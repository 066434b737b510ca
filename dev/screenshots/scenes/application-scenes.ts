import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene, SceneContext } from '../scene.ts';

async function openShortlistedApplication({ page, listItems }: SceneContext, subpath = ''): Promise<void> {
  const applications = await listItems<{ id: string; applicantName: string }>('/applications?status=shortlisted');
  const application = applications.find(({ applicantName }) => applicantName === 'Marek Sowa') ?? applications[0];
  await page.goto(`/applications/${application.id}${subpath}`);
}

function openThread(context: SceneContext): Promise<void> {
  return openShortlistedApplication(context, '/messages');
}

async function openApplySheet({ page, listItems }: SceneContext): Promise<void> {
  const [offer] = await listItems('/offers');
  await page.goto(`/offers/${offer.id}/apply`);
}

async function openApplicants({ page, listItems }: SceneContext, filter = 'all'): Promise<void> {
  const [offer] = await listItems('/me/offers?status=open');
  await page.goto(`/offers/${offer.id}/manage?filter=${filter}`);
}

async function openInvitedCandidate({ page, listItems }: SceneContext): Promise<void> {
  const [invitation] = await listItems<{ candidateId: string }>('/invitations');
  await page.goto(`/candidates/${invitation.candidateId}`);
}

/** Returns an `arrange` function that calls `openScreen` and then presses a button for each of `buttonNames`. */
function withButtonPresses(
  openScreen: (context: SceneContext) => Promise<void>,
  ...buttonNames: RegExp[]
): Scene['arrange'] {
  return async (context) => {
    await openScreen(context);
    for (const name of buttonNames) {
      await context.page.getByRole('button', { name }).first().click();
    }
  };
}

const TEMPLATES_BUTTON = /Ready messages|Vorlagen|Gotowe wiadomości/;
const { tradesperson, germanCompany } = DEMO_EMAILS;

export const SCENES: Scene[] = [
  { name: 'apply', email: tradesperson, arrange: openApplySheet },
  { name: 'applications', email: tradesperson, path: '/applications' },
  { name: 'application', email: tradesperson, arrange: openShortlistedApplication },
  { name: 'applicants', email: germanCompany, arrange: openApplicants },
  {
    name: 'applicant-selection',
    email: germanCompany,
    arrange: withButtonPresses(
      openApplicants,
      /Select several|Mehrere|Zaznacz kilka/,
      /Select all|Alle auswählen|Zaznacz wszystkie/,
    ),
  },
  { name: 'applicant', email: germanCompany, arrange: openShortlistedApplication },
  {
    name: 'rejection',
    email: germanCompany,
    arrange: withButtonPresses(openShortlistedApplication, /Reject|Absagen|Odrzuć/),
  },
  { name: 'applicant-note', email: germanCompany, arrange: (context) => openShortlistedApplication(context, '/note') },
  { name: 'thread', email: germanCompany, arrange: openThread },
  { name: 'templates', email: tradesperson, arrange: withButtonPresses(openThread, TEMPLATES_BUTTON) },
  {
    name: 'call-proposal',
    email: germanCompany,
    arrange: withButtonPresses(openThread, TEMPLATES_BUTTON, /Propose a call|Telefonat vorschlagen|Zaproponuj rozmowę/),
  },
  { name: 'invite', email: germanCompany, arrange: withButtonPresses(openInvitedCandidate, /Invite|einladen|Zaproś/) },
  { name: 'invitations', email: germanCompany, arrange: (context) => openApplicants(context, 'invited') },
];
