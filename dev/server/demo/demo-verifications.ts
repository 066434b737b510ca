import { reportInputSchema } from '@fach/domain/reports/report-schemas';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { submitReport } from '@fach/server/features/reports/submit-report';
import { approveVerification } from '@fach/server/features/verifications/decide-verification';
import { requestVerification } from '@fach/server/features/verifications/request-verification';
import { listPendingVerifications } from '@fach/server/features/verifications/verification-queries';
import { type DemoCompany, type DemoMarketplace, pickItem } from './demo-marketplace.ts';

const APPROVAL_REASONS = {
  pl: 'Zadzwoniliśmy pod numer podany w rejestrze.',
  de: 'Wir haben die im Register genannte Nummer angerufen.',
  en: 'We called the number in the register.',
};

async function requestVerifications(dependencies: LocalDependencies, companies: DemoCompany[]): Promise<void> {
  for (const [index, company] of companies.entries()) {
    const registerNumber = company.locale === 'pl' ? `KRS 99990000${10 + index}` : `HRB 9999${10 + index}`;
    await requestVerification(dependencies, company.id, { registerNumber });
  }
}

async function approvePendingVerifications(dependencies: LocalDependencies): Promise<void> {
  const { items } = await listPendingVerifications(dependencies.database, undefined);
  for (const { id, locale } of items) {
    const reason = APPROVAL_REASONS[locale];
    await approveVerification(dependencies, id, {
      operatorEmail: 'operator@example.com',
      verificationMethod: 'phone',
      reason,
    });
  }
}

/** Verifies two of every three companies, and leaves one entry in each queue of `/moderation`. */
export async function createDemoVerifications(
  dependencies: LocalDependencies,
  { companies, offers }: DemoMarketplace,
): Promise<void> {
  const unverifiedCompanies = companies.filter((_, index) => index % 3 === 2);
  await requestVerifications(
    dependencies,
    companies.filter((company) => !unverifiedCompanies.includes(company)),
  );
  await approvePendingVerifications(dependencies);

  await requestVerifications(dependencies, unverifiedCompanies.slice(0, 1));
  const reportedOffer = pickItem(
    offers.filter((offer) => unverifiedCompanies.includes(offer.company)),
    0,
  );
  const report = reportInputSchema.parse({
    targetType: 'offer',
    targetId: reportedOffer.id,
    reason: 'misleading',
    details: 'Przez telefon podano niższą stawkę niż w ogłoszeniu.',
    goodFaithConfirmed: true,
    locale: 'pl',
  });
  await submitReport(dependencies, { reporter: null, clientAddress: '127.0.0.1' }, report);
}
