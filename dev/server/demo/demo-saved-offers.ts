import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { saveOffer } from '@fach/server/features/saved-offers/save-offer';
import { DEMO_EMAILS, type DemoMarketplace, setClockHoursAgo } from './demo-marketplace.ts';

/** Saves two recent offers and the oldest one, which the demo data closes afterwards. */
export async function createDemoSavedOffers(
  dependencies: LocalDependencies,
  { tradespeople, offers }: DemoMarketplace,
): Promise<void> {
  for (const tradesperson of tradespeople.filter(({ email }) => email === DEMO_EMAILS.tradesperson)) {
    const tradeOffers = offers.filter((offer) => tradesperson.trades.includes(offer.trade));
    for (const offer of [...tradeOffers.slice(1, 3), ...tradeOffers.slice(-1)]) {
      setClockHoursAgo(dependencies, offer.ageHours - 1);
      await saveOffer(dependencies, tradesperson.id, offer.id);
    }
  }
}
