import type { NewJobAlert } from '@fach/domain/job-alerts/job-alert-schemas';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { createJobAlert } from '@fach/server/features/job-alerts/save-job-alert';
import { DEMO_EMAILS, type DemoMarketplace } from './demo-marketplace.ts';

const SZCZECIN_LOCALITY_ID = 3083829;

const JOB_ALERTS: NewJobAlert[] = [
  {
    active: false,
    filters: { trade: ['welder', 'pipefitter'], country: 'AT', withAccommodation: true, excludedLanguage: 'de' },
  },
  {
    active: true,
    filters: {
      searchText: 'spawacz TIG',
      localityId: SZCZECIN_LOCALITY_ID,
      radiusKm: 100,
      minHourlyPay: 2000,
      currency: 'EUR',
    },
  },
];

export async function createDemoJobAlerts(
  dependencies: LocalDependencies,
  { tradespeople }: DemoMarketplace,
): Promise<void> {
  for (const tradesperson of tradespeople.filter(({ email }) => email === DEMO_EMAILS.tradesperson)) {
    for (const jobAlert of JOB_ALERTS) {
      await createJobAlert(dependencies, tradesperson.id, jobAlert);
    }
  }
}
