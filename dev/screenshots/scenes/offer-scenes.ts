import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene } from '../scene.ts';

export const SCENES: Scene[] = [
  {
    name: 'offer',
    email: DEMO_EMAILS.tradesperson,
    arrange: ({ page }) => page.getByText('Odra Stal').first().click(),
  },
  { name: 'own-offers', email: DEMO_EMAILS.germanCompany },
  { name: 'offer-form', email: DEMO_EMAILS.germanCompany, path: '/offers/new' },
  { name: 'company-profile', email: DEMO_EMAILS.germanCompany, path: '/company' },
  { name: 'company-form', email: DEMO_EMAILS.germanCompany, path: '/company/edit' },
];
