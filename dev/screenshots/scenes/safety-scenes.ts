import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene, SceneContext } from '../scene.ts';

const PENDING_COMPANY_EMAIL = 'metal.konstrukt@example.com';
const UNVERIFIED_COMPANY_EMAIL = 'traunfeld.metallbau@example.com';

async function openSafetyMenu({ page, listItems }: SceneContext): Promise<void> {
  const [offer] = await listItems('/offers?country=AT');
  await page.goto(`/offers/${offer.id}`);
  await page.getByRole('button', { name: /Więcej opcji|Weitere Optionen|More options/ }).click();
}

async function openReportForm(context: SceneContext): Promise<void> {
  await openSafetyMenu(context);
  await context.page.getByRole('button', { name: /Zgłoś|melden|Report/ }).click();
}

async function blockCompany(context: SceneContext): Promise<void> {
  const { page } = context;
  await openSafetyMenu(context);
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('button', { name: /Zablokuj|blockieren|Block/ }).click();
  await page.waitForURL('/jobs');
  await page.goto('/blocks');
}

export const SCENES: Scene[] = [
  { name: 'safety-menu', email: DEMO_EMAILS.tradesperson, arrange: openSafetyMenu },
  { name: 'report', email: DEMO_EMAILS.tradesperson, arrange: openReportForm },
  { name: 'blocks', email: DEMO_EMAILS.tradesperson, arrange: blockCompany },
  { name: 'verification', email: UNVERIFIED_COMPANY_EMAIL, path: '/company/verification' },
  { name: 'verification-pending', email: PENDING_COMPANY_EMAIL, path: '/company/verification' },
];
