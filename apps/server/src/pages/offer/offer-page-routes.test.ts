import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPageClient } from '../../../test/create-page-client.ts';
import { createApplication } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { removeOffer, reportOffer, suspendUser } from '../../../test/factories/moderation-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

const PAY = { minAmount: 2150, maxAmount: 2400, currency: 'EUR', period: 'hour', basis: 'gross' };

function getOfferPage(offer, { query = '', headers } = {}) {
  return server.createClient().get(`/jobs/${offer.id}${query}`, headers);
}

async function getJobPosting(offer) {
  const { body } = await getOfferPage(offer);
  return JSON.parse(/<script type="application\/ld\+json">(.*?)<\/script>/.exec(body)[1]);
}

describe('the offer page', () => {
  it.each([
    ['de-AT', '', 'de'],
    ['fr, de;q=0.5, pl;q=0.8', '', 'pl'],
    ['uk', '', 'en'],
    ['de', '?locale=pl', 'pl'],
    ['de', '?locale=xx', 'de'],
  ])('answers Accept-Language "%s" and the query "%s" in %s', async (acceptLanguage, query, expectedLocale) => {
    const response = await getOfferPage(await createOffer(server), {
      query,
      headers: { 'accept-language': acceptLanguage },
    });

    expect(response.body).toContain(`<html lang="${expectedLocale}">`);
  });

  it('has a link preview with the company, the location and the pay', async () => {
    const { body } = await getOfferPage(await createOffer(server, { pay: PAY }));

    expect(body).toContain('property="og:title" content="Welder MIG/MAG"');
    expect(body).toContain('property="og:description" content="Odra Stal · Gdańsk, Pomerania · €21.50–24/hour gross"');
  });

  it("shows neither the company's contact details nor an applicant", async () => {
    const company = await createCompany(server, { contactPhone: '+48221000010' });
    const { offer, tradesperson } = await createApplication(server, { company });

    const { body } = await tradesperson.client.get(`/jobs/${offer.id}`);

    for (const privateText of [company.email, company.profile.contactEmail, '221000010', 'Marek Sowa']) {
      expect(body).not.toContain(privateText);
    }
  });

  it('returns 410 for a closed offer', async () => {
    expect((await getOfferPage(await createOffer(server, { status: 'closed' }))).status).toBe(410);
  });

  it('returns 410 without the text of a removed offer', async () => {
    const offer = await createOffer(server);
    await removeOffer(server, offer);

    expect(await getOfferPage(offer)).toMatchObject({ status: 410, body: expect.not.stringContaining(offer.title) });
  });

  it("returns 404 for a suspended company's offer", async () => {
    const offer = await createOffer(server);
    await suspendUser(server, offer.company);

    expect((await getOfferPage(offer)).status).toBe(404);
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a truncated', '1b9d6bcd-bbfd'],
  ])('returns a 404 page for %s id', async (_description, id) => {
    expect(await getOfferPage({ id })).toMatchObject({ status: 404, body: expect.stringContaining('Page not found') });
  });

  it('is left out of the OpenAPI document', async () => {
    const { paths } = (await server.createClient().get('/openapi.json')).body;

    expect(Object.keys(paths)).not.toContain('/jobs/{id}');
  });
});

describe('the JSON-LD', () => {
  it('has the properties that a JobPosting requires', async () => {
    const offer = await createOffer(server);

    expect(await getJobPosting(offer)).toMatchObject({
      '@context': 'https://schema.org',
      '@type': 'JobPosting',
      title: offer.title,
      description: `<p>${offer.description}</p>`,
      datePosted: offer.publishedAt,
      validThrough: offer.expiresAt,
      hiringOrganization: { '@type': 'Organization', name: 'Odra Stal' },
      jobLocation: { address: { addressLocality: 'Gdańsk', addressCountry: 'PL' } },
    });
  });

  it('states the pay in major units', async () => {
    const { baseSalary } = await getJobPosting(await createOffer(server, { pay: PAY }));

    expect(baseSalary).toMatchObject({ currency: 'EUR', value: { minValue: 21.5, maxValue: 24, unitText: 'HOUR' } });
  });

  it.each([{ period: 'project' }, { basis: 'net' }])('states no salary for pay with %o', async (payFields) => {
    const offer = await createOffer(server, { pay: { ...PAY, ...payFields } });

    expect(await getJobPosting(offer)).not.toHaveProperty('baseSalary');
  });
});

describe('the report form', () => {
  const FIELDS = {
    reason: 'scam',
    details: 'They want a fee.',
    reporterName: '',
    reporterEmail: '',
    goodFaithConfirmed: 'on',
  };

  function submitReportForm(offer, fields = {}) {
    return createPageClient(server.url).postForm(`/report-offer/${offer.id}`, { ...FIELDS, ...fields });
  }

  it('accepts a report without a name or an address', async () => {
    expect((await submitReportForm(await createOffer(server))).body).toContain('We have received your report');
  });

  it('counts a line break as one character', async () => {
    const details = `${'a\r\n'.repeat(999)}aa`;

    expect((await submitReportForm(await createOffer(server), { details })).status).toBe(200);
  });

  it.each([
    [{ reporterEmail: 'not-an-address' }, 'Enter a valid email address.'],
    [{ goodFaithConfirmed: '' }, 'This field is required.'],
    [{ reporterName: 'a'.repeat(121) }, 'Enter at most 120 characters.'],
  ])('keeps the input and shows the error for invalid fields %#', async (fields, expectedMessage) => {
    const { body } = await submitReportForm(await createOffer(server), fields);

    expect(body).toContain(expectedMessage);
    expect(body).toContain(FIELDS.details);
  });

  it('shares the rate limit of the API, and keeps the input past it', async () => {
    const offer = await createOffer(server);
    for (let index = 0; index < 20; index++) {
      await reportOffer(server, offer);
    }

    expect(await submitReportForm(offer)).toMatchObject({ status: 429, body: expect.stringContaining(FIELDS.details) });
  });
});
