import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene, SceneContext } from '../scene.ts';

async function openShortlistedApplication({ page, listItems }: SceneContext): Promise<void> {
  const [application] = await listItems('/applications?status=shortlisted');
  await page.goto(`/applications/${application.id}`);
}

async function openApplySheet({ page, listItems }: SceneContext): Promise<void> {
  const [offer] = await listItems('/offers');
  await page.goto(`/offers/${offer.id}/apply`);
}

export const SCENES: Scene[] = [
  { name: 'apply', email: DEMO_EMAILS.tradesperson, arrange: openApplySheet },
  { name: 'applications', email: DEMO_EMAILS.tradesperson, path: '/applications' },
  { name: 'application', email: DEMO_EMAILS.tradesperson, arrange: openShortlistedApplication },
  {
    name: 'applicants',
    email: DEMO_EMAILS.germanCompany,
    arrange: ({ page }) => page.getByText('WIG-Schweißer').first().click(),
  },
  { name: 'applicant', email: DEMO_EMAILS.germanCompany, arrange: openShortlistedApplication },
];
