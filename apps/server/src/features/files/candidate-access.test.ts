import { describe, expect, it } from 'vitest';
import { createUser } from '../../../test/factories/account-factories.ts';
import { createApplication, setApplicationStatus } from '../../../test/factories/application-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { createCv, createDocument, createLink } from '../../../test/factories/file-factories.ts';
import { getSuccessBody } from '../../../test/factories/get-success-body.ts';
import { suspendUser, verifyCompany } from '../../../test/factories/moderation-factories.ts';
import { createTradesperson } from '../../../test/factories/profile-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer();

const VISIBILITIES = {
  hidden: { visibleInSearch: false },
  verifiedOnly: { visibleInSearch: true, verifiedCompaniesOnly: true },
  visible: { visibleInSearch: true },
};

const ALL = { profile: 200, cv: 200, document: 200, restrictedDocument: 200, attachedCv: 200 };
const SEARCH = { profile: 200, cv: 200, document: 200, restrictedDocument: 404, attachedCv: 404 };
const SEARCH_AND_ATTACHED = { ...SEARCH, attachedCv: 200 };
const NONE = { profile: 404, cv: 404, document: 404, restrictedDocument: 404, attachedCv: 404 };
const WRONG_ROLE = { ...NONE, profile: 403, cv: 403 };
const SUSPENDED = { profile: 403, cv: 403, document: 403, restrictedDocument: 403, attachedCv: 403 };
const NO_TOKEN = { profile: 401, cv: 401, document: 401, restrictedDocument: 401, attachedCv: 401 };

// The expected statuses when the profile is hidden, visible to verified companies, and visible to all.
const ACCESS_TABLE = [
  ['otherTradesperson', WRONG_ROLE, WRONG_ROLE, WRONG_ROLE],
  ['unauthenticated', NO_TOKEN, NO_TOKEN, NO_TOKEN],
  ['unverifiedCompany', NONE, NONE, SEARCH],
  ['verifiedCompany', NONE, SEARCH, SEARCH],
  ['companyAppliedTo', ALL, ALL, ALL],
  ['companyAfter179Days', ALL, ALL, ALL],
  ['companyAfter181Days', NONE, NONE, SEARCH_AND_ATTACHED],
  ['companyAfterWithdrawal', NONE, NONE, SEARCH_AND_ATTACHED],
  ['blockedCompany', NONE, NONE, NONE],
  ['blockingCompany', NONE, NONE, NONE],
  ['companyOfSuspendedApplicant', NONE, NONE, NONE],
  ['suspendedCompany', SUSPENDED, SUSPENDED, SUSPENDED],
];

/** Signs in again, because a session lasts 180 days too. */
function signInAfterDays(company, days) {
  server.clock.advanceTime({ days });
  return createUser(server, { email: company.email });
}

/** Each function arranges one kind of caller and returns it. `company` has received `application`. */
const CALLER_FACTORIES = {
  otherTradesperson: () => createTradesperson(server),
  unauthenticated: () => ({ client: server.createClient() }),
  unverifiedCompany: () => createCompany(server),
  async verifiedCompany() {
    const company = await createCompany(server);
    await verifyCompany(server, company);
    return company;
  },
  companyAppliedTo: ({ company }) => company,
  companyAfter179Days: ({ company }) => signInAfterDays(company, 179),
  companyAfter181Days: ({ company }) => signInAfterDays(company, 181),
  async companyAfterWithdrawal({ tradesperson, application, company }) {
    await setApplicationStatus(tradesperson, application, 'withdrawn');
    return company;
  },
  async blockedCompany({ tradesperson, company }) {
    await getSuccessBody(tradesperson.client.put(`/blocks/${company.id}`));
    return company;
  },
  async blockingCompany({ tradesperson, company }) {
    await getSuccessBody(company.client.put(`/blocks/${tradesperson.id}`));
    return company;
  },
  async companyOfSuspendedApplicant({ tradesperson, company }) {
    await suspendUser(server, tradesperson);
    return company;
  },
  async suspendedCompany({ company }) {
    await suspendUser(server, company);
    return company;
  },
};

async function createApplicantWithFiles(visibility) {
  const tradesperson = await createTradesperson(server, VISIBILITIES[visibility]);
  const document = await createDocument(tradesperson, { title: 'TIG certificate' });
  const restrictedDocument = await createDocument(tradesperson, { title: 'Medical report', requiresApplication: true });
  await createCv(tradesperson);
  const { application, company } = await createApplication(server, { tradesperson, attachCv: true });
  const paths = {
    profile: `/candidates/${tradesperson.id}`,
    cv: `/candidates/${tradesperson.id}/cv`,
    document: `/documents/${document.id}`,
    restrictedDocument: `/documents/${restrictedDocument.id}`,
    attachedCv: `/applications/${application.id}/cv`,
  };
  return { tradesperson, company, application, document, paths };
}

async function getStatuses({ client }, { profile: profilePath, ...filePaths }) {
  const statuses = { profile: (await client.get(profilePath)).status };
  for (const [resourceName, filePath] of Object.entries(filePaths)) {
    statuses[resourceName] = (await client.post(`${filePath}/download-link`)).status;
  }
  return statuses;
}

describe.each(Object.keys(VISIBILITIES))('with a %s profile', (visibility) => {
  it('gives the owner every resource', async () => {
    const { tradesperson, paths } = await createApplicantWithFiles(visibility);

    const statuses = await getStatuses(tradesperson, { ...paths, profile: '/me/tradesperson-profile', cv: '/me/cv' });

    expect(statuses).toEqual(ALL);
  });

  it.each(ACCESS_TABLE)('answers %s as the table says', async (callerName, hidden, verifiedOnly, visible) => {
    const applicant = await createApplicantWithFiles(visibility);
    const caller = await CALLER_FACTORIES[callerName](applicant);

    const statuses = await getStatuses(caller, applicant.paths);

    expect(statuses).toEqual({ hidden, verifiedOnly, visible }[visibility]);
  });
});

it.each([
  ['unverifiedCompany', ['TIG certificate']],
  ['companyAppliedTo', ['Medical report', 'TIG certificate']],
])('lists for %s the documents %j', async (callerName, expectedTitles) => {
  const applicant = await createApplicantWithFiles('visible');
  const caller = await CALLER_FACTORIES[callerName](applicant);

  const candidate = await getSuccessBody(caller.client.get(applicant.paths.profile));

  expect(candidate.documents.map((document) => document.title).sort()).toEqual(expectedTitles);
});

it('records a download link as a profile view', async () => {
  const { tradesperson, document, paths } = await createApplicantWithFiles('visible');
  const company = await createCompany(server);

  await createLink(company, paths.document);

  const views = await getSuccessBody(tradesperson.client.get('/me/profile-views'));
  expect(views.items).toMatchObject([{ company: { id: company.id }, documentId: document.id }]);
});

it("refuses download links for a company's 51st candidate of the day", async () => {
  const { paths } = await createApplicantWithFiles('visible');
  const company = await createCompany(server);
  for (let candidateCount = 0; candidateCount < 50; candidateCount++) {
    const candidate = await createTradesperson(server, VISIBILITIES.visible);
    await getSuccessBody(company.client.get(`/candidates/${candidate.id}`));
  }

  expect(await getStatuses(company, paths)).toMatchObject({ cv: 429, document: 429 });
});
