import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene, SceneContext } from '../scene.ts';

async function openOfferWithAllStatuses({ page, listItems }: SceneContext): Promise<void> {
  const [offer] = await listItems('/offers?searchText=MAG+Stahlbau+Uckermark');
  await page.goto(`/offers/${offer.id}`);
  await page.getByText(/^Staplerschein/).click();
}

export const SCENES: Scene[] = [
  { name: 'requirements', email: DEMO_EMAILS.tradesperson, arrange: openOfferWithAllStatuses },
  { name: 'qualification', email: DEMO_EMAILS.tradesperson, path: '/qualifications/iso_9606_1_141' },
  {
    name: 'qualification-picker',
    email: DEMO_EMAILS.tradesperson,
    path: '/profile',
    arrange: ({ page }) =>
      page
        .getByLabel(/Add a qualification|Dodaj uprawnienie|Nachweis hinzufügen/)
        .last()
        .click(),
  },
];
