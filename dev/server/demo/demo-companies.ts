import { companyProfileInputSchema } from '@fach/domain/companies/company-schemas';
import { getRegionCountry } from '@fach/domain/regions/regions';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { saveCompanyProfile } from '@fach/server/features/companies/save-company-profile';
import companies from './companies.json' with { type: 'json' };
import { createDemoUser, type DemoCompany } from './demo-marketplace.ts';

const PHONE_PREFIXES = { PL: '+48 22 100 00', DE: '+49 30 23125 0', AT: '+43 1 555 01' };

export async function createDemoCompanies(dependencies: LocalDependencies): Promise<DemoCompany[]> {
  const demoCompanies: DemoCompany[] = [];
  for (const [index, company] of companies.entries()) {
    const country = getRegionCountry(company.region);
    const email = `${normalizeSearchText(company.name).replaceAll(' ', '.')}@example.com`;
    const user = await createDemoUser(dependencies, { email, role: 'company', locale: country === 'PL' ? 'pl' : 'de' });
    const profile = {
      ...company,
      city: company.cities[0],
      contactEmail: email,
      contactPhone: `${PHONE_PREFIXES[country]}${10 + index}`,
    };
    await saveCompanyProfile(dependencies.database, user.id, companyProfileInputSchema.parse(profile));
    demoCompanies.push({ ...user, ...company });
  }
  return demoCompanies;
}
