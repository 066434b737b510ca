import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene, SceneContext } from '../scene.ts';

async function openExperienceForm({ page, listItems }: SceneContext): Promise<void> {
  const [entry] = await listItems('/me/experience-entries');
  await page.goto(`/profile/experience/${entry.id}`);
}

async function openEducationForm({ page, listItems }: SceneContext): Promise<void> {
  const [entry] = await listItems('/me/education-entries');
  await page.goto(`/profile/education/${entry.id}`);
}

async function openSavedCandidate({ page, listItems }: SceneContext): Promise<void> {
  const [candidate] = await listItems('/saved-candidates');
  await page.goto(`/candidates/${candidate.id}`);
}

export const SCENES: Scene[] = [
  { name: 'profile', email: DEMO_EMAILS.tradesperson, path: '/profile' },
  { name: 'profile-form', email: DEMO_EMAILS.tradesperson, path: '/profile/edit' },
  { name: 'languages-form', email: DEMO_EMAILS.tradesperson, path: '/profile/languages' },
  { name: 'experience-form', email: DEMO_EMAILS.tradesperson, arrange: openExperienceForm },
  { name: 'education-form', email: DEMO_EMAILS.tradesperson, arrange: openEducationForm },
  { name: 'visibility', email: DEMO_EMAILS.tradesperson, path: '/profile/visibility' },
  { name: 'candidate-search', email: DEMO_EMAILS.germanCompany, path: '/search' },
  { name: 'candidate', email: DEMO_EMAILS.germanCompany, arrange: openSavedCandidate },
  { name: 'saved-candidates', email: DEMO_EMAILS.germanCompany, path: '/saved-candidates' },
];
