import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { createDemoApplications } from './demo-applications.ts';
import { createDemoCompanies } from './demo-companies.ts';
import { setClockHoursAgo } from './demo-marketplace.ts';
import { closeOldestDemoOffers, createDemoOffers } from './demo-offers.ts';
import { createDemoTradespeople } from './demo-tradespeople.ts';

const ACCOUNT_AGE_HOURS = 40 * 24;

/** Fills an empty database with an invented marketplace, through the server's own use cases. */
export async function createDemoData(dependencies: LocalDependencies): Promise<void> {
  setClockHoursAgo(dependencies, ACCOUNT_AGE_HOURS);
  const companies = await createDemoCompanies(dependencies);
  const tradespeople = await createDemoTradespeople(dependencies);
  const offers = await createDemoOffers(dependencies, companies);
  await createDemoApplications(dependencies, offers, tradespeople);
  await closeOldestDemoOffers(dependencies, offers);
  setClockHoursAgo(dependencies, 0);
}
