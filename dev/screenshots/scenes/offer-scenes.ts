import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { OfferSummary } from '@fach/domain/offers/offer-schemas';
import type { Scene, SceneContext } from '../scene.ts';

/** Opens the screen that `getPath` gives for the first offer of the list at `listPath`. */
async function openFirstOffer(
  { page, listItems }: SceneContext,
  listPath: string,
  getPath: (offer: OfferSummary) => string,
): Promise<void> {
  const [offer] = await listItems<OfferSummary>(listPath);
  await page.goto(new URL(getPath(offer), page.url()).href);
}

export const SCENES: Scene[] = [
  {
    name: 'offer',
    email: DEMO_EMAILS.tradesperson,
    arrange: (context) => openFirstOffer(context, '/saved-offers', (offer) => `/offers/${offer.id}`),
  },
  { name: 'saved-offers', email: DEMO_EMAILS.tradesperson, path: '/saved' },
  {
    name: 'company',
    email: DEMO_EMAILS.tradesperson,
    arrange: (context) => openFirstOffer(context, '/saved-offers', (offer) => `/companies/${offer.company.id}`),
  },
  { name: 'own-offers', email: DEMO_EMAILS.germanCompany },
  { name: 'offer-form', email: DEMO_EMAILS.germanCompany, path: '/offers/new' },
  {
    name: 'duplicate-offer',
    email: DEMO_EMAILS.germanCompany,
    arrange: (context) => openFirstOffer(context, '/me/offers', (offer) => `/offers/${offer.id}/duplicate`),
  },
  {
    name: 'offer-menu',
    email: DEMO_EMAILS.germanCompany,
    arrange: async (context) => {
      await openFirstOffer(context, '/me/offers', (offer) => `/offers/${offer.id}/manage`);
      await context.page.getByRole('button', { name: /More options|Weitere Optionen|Więcej opcji/ }).click();
    },
  },
  {
    name: 'edit-offer',
    email: DEMO_EMAILS.germanCompany,
    arrange: (context) => openFirstOffer(context, '/me/offers', (offer) => `/offers/${offer.id}/edit`),
  },
  {
    name: 'close-offer',
    email: DEMO_EMAILS.germanCompany,
    arrange: (context) => openFirstOffer(context, '/me/offers', (offer) => `/offers/${offer.id}/close`),
  },
  { name: 'company-profile', email: DEMO_EMAILS.germanCompany, path: '/company' },
  { name: 'company-form', email: DEMO_EMAILS.germanCompany, path: '/company/edit' },
];
