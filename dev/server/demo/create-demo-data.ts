import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { createDemoApplications } from './demo-applications.ts';
import { createDemoCandidateActivity } from './demo-candidate-activity.ts';
import { createDemoCompanies } from './demo-companies.ts';
import { createDemoCvs } from './demo-cvs.ts';
import { createDemoFiles } from './demo-files.ts';
import { createDemoJobAlerts } from './demo-job-alerts.ts';
import { setClockHoursAgo } from './demo-marketplace.ts';
import { createDemoMessages } from './demo-messages.ts';
import { closeOldestDemoOffers, createDemoOffers } from './demo-offers.ts';
import { createDemoQualifications } from './demo-qualifications.ts';
import { createDemoSavedOffers } from './demo-saved-offers.ts';
import { createDemoTradespeople } from './demo-tradespeople.ts';
import { createDemoVerifications } from './demo-verifications.ts';
import { PLACEHOLDER_PRINTER } from './pdf-printers.ts';

const ACCOUNT_AGE_HOURS = 40 * 24;

/** Fills an empty database with an invented marketplace, through the server's own use cases. */
export async function createDemoData(dependencies: LocalDependencies, printer = PLACEHOLDER_PRINTER): Promise<void> {
  setClockHoursAgo(dependencies, ACCOUNT_AGE_HOURS);
  const companies = await createDemoCompanies(dependencies);
  const tradespeople = await createDemoTradespeople(dependencies);
  const offers = await createDemoOffers(dependencies, companies);
  const applications = await createDemoApplications(dependencies, offers, tradespeople);

  const marketplace = { companies, tradespeople, offers, applications };
  await createDemoVerifications(dependencies, marketplace);
  await createDemoCandidateActivity(dependencies, marketplace);
  await createDemoFiles(dependencies, marketplace);
  await createDemoQualifications(dependencies, marketplace);
  await createDemoCvs(dependencies, marketplace, printer);
  await createDemoSavedOffers(dependencies, marketplace);
  await createDemoJobAlerts(dependencies, marketplace);
  await createDemoMessages(dependencies, marketplace);
  await closeOldestDemoOffers(dependencies, offers);
  setClockHoursAgo(dependencies, 0);
}
