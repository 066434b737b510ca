import { expect, it } from 'vitest';
import { createCompany } from '../../../../test/factories/company-factories.ts';
import { createOperator } from '../../../../test/factories/moderation-factories.ts';
import { createOffer } from '../../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

async function submitSearch(searchText) {
  const operator = await createOperator(server);
  return operator.submitForm('/moderation/search', { searchText });
}

it('finds an account by its email address in any case', async () => {
  const company = await createCompany(server);

  const response = await submitSearch(company.email.toUpperCase());

  expect(response.headers.get('location')).toBe(`/moderation/accounts/${company.id}`);
});

it('finds an offer by its public link', async () => {
  const offer = await createOffer(server);

  const response = await submitSearch(`${server.url}/jobs/${offer.id}?locale=de`);

  expect(response.headers.get('location')).toBe(`/moderation/offers/${offer.id}`);
});

it('says so when nothing matches', async () => {
  expect((await submitSearch('unknown@example.com')).body).toContain('No account or offer matches.');
});
