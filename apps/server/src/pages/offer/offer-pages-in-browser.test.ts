import { launchChromium } from '@fach/screenshots/launch-chromium';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { readSignInCode } from '../../../test/factories/account-factories.ts';
import { createCompany } from '../../../test/factories/company-factories.ts';
import { OPERATOR_EMAIL, reportOffer, requestVerification } from '../../../test/factories/moderation-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const server = await setUpTestServer({ environment: { OPERATOR_EMAILS: OPERATOR_EMAIL } });
const browser = await launchChromium();
afterAll(() => browser.close());

/** Unescaped, the text ends an attribute, a script, a text area or the title, and adds a `mark` element. */
function addMarkup(text) {
  return `${text} "'></script></textarea></title><mark>&amp;<!--`;
}

async function openPage(path) {
  const page = await browser.newPage({ baseURL: server.url, locale: 'en-GB', viewport: { width: 320, height: 640 } });
  onTestFinished(() => page.close());
  await page.goto(path);
  return page;
}

async function createOfferWithMarkup() {
  const company = await createCompany(server, { name: addMarkup('Name'), city: addMarkup('Seat') });
  const offer = await createOffer(server, {
    company,
    title: addMarkup('Title'),
    description: addMarkup('Description'),
    requirements: addMarkup('Requirements'),
    city: addMarkup('City'),
    payText: addMarkup('Pay'),
  });
  return { company, offer };
}

async function expectLiteralTexts(page, texts) {
  const pageText = await page.locator('main').innerText();
  for (const text of texts) {
    expect(pageText).toContain(addMarkup(text));
  }
  expect(await page.locator('mark').count()).toBe(0);
}

/** Presses a link or a submit button, and waits for the page that it loads. */
async function followControl(page, role, name) {
  await Promise.all([page.waitForEvent('load'), page.getByRole(role, { name }).click()]);
}

async function signInAsOperator() {
  const page = await openPage('/moderation');
  await page.getByLabel('Email address').fill(OPERATOR_EMAIL);
  await followControl(page, 'button', 'Send code');
  await page.getByLabel('Code from the email').fill(readSignInCode(server, OPERATOR_EMAIL));
  await followControl(page, 'button', 'Sign in');
  return page;
}

async function sendReport(page, { reporterName = addMarkup('Reporter') } = {}) {
  await followControl(page, 'link', 'Report this offer');
  await page.getByLabel('Scam').check();
  await page.getByLabel('Details', { exact: true }).fill(addMarkup('Details'));
  await page.getByLabel('Your name').fill(reporterName);
  await page.getByLabel('Your email address').fill("o'neill@example.com");
  await page.getByLabel('This report is accurate').check();
  await followControl(page, 'button', 'Send report');
}

async function removeReportedOffer(page) {
  await followControl(page, 'link', 'Remove offer');
  await page.getByLabel('Scam').check();
  await page.getByLabel('Our terms').check();
  await page.getByLabel('Clause or statute').fill(addMarkup('Provision'));
  await page.getByLabel('Explanation').fill(addMarkup('Reason'));
  await followControl(page, 'button', 'Remove offer');
}

it("takes a report from the public page to the offer's removal", async () => {
  const { offer } = await createOfferWithMarkup();
  const visitorPage = await openPage(`/jobs/${offer.id}`);

  await sendReport(visitorPage);
  await removeReportedOffer(await signInAsOperator());

  expect((await visitorPage.goto(`/jobs/${offer.id}`)).status()).toBe(410);
});

it("shows the offer's markup as text", async () => {
  const { offer } = await createOfferWithMarkup();

  const page = await openPage(`/jobs/${offer.id}`);

  await expectLiteralTexts(page, ['Name', 'Title', 'Description', 'Requirements', 'City', 'Pay']);
});

it('keeps markup intact in the title, the link preview and the JSON-LD', async () => {
  const { offer } = await createOfferWithMarkup();

  const page = await openPage(`/jobs/${offer.id}`);

  expect(await page.title()).toBe(`${offer.title} · Fach`);
  expect(await page.locator('meta[property="og:title"]').getAttribute('content')).toBe(offer.title);
  expect(JSON.parse(await page.locator('script').textContent())).toMatchObject({
    title: offer.title,
    description: expect.not.stringContaining('<mark>'),
    hiringOrganization: { name: offer.company.name },
  });
});

it('applies the stylesheet under the content security policy, so a long word fits a width of 320', async () => {
  const offer = await createOffer(server, { title: 'W'.repeat(120) });

  const page = await openPage(`/jobs/${offer.id}?locale=de`);

  expect(await page.locator('html').evaluate((element) => element.scrollWidth)).toBe(320);
});

it('returns typed markup unchanged in a refused report form', async () => {
  const page = await openPage(`/jobs/${(await createOffer(server)).id}`);
  const tooLongName = addMarkup('a'.repeat(120));

  await sendReport(page, { reporterName: tooLongName });

  expect(await page.getByLabel('Your name').inputValue()).toBe(tooLongName);
  expect(await page.getByLabel('Details', { exact: true }).inputValue()).toBe(addMarkup('Details'));
  expect(await page.getByLabel('Scam').isChecked()).toBe(true);
});

it("shows a report's markup as text in the queue", async () => {
  const { offer } = await createOfferWithMarkup();
  await sendReport(await openPage(`/jobs/${offer.id}`));

  const page = await signInAsOperator();

  await expectLiteralTexts(page, ['Details', 'Reporter', 'Title', 'Description', 'Requirements', 'Pay']);
});

it("shows the offer's markup as text on the removal page", async () => {
  await reportOffer(server, (await createOfferWithMarkup()).offer);
  const page = await signInAsOperator();

  await followControl(page, 'link', 'Remove offer');

  await expectLiteralTexts(page, ['Name', 'Title', 'Description', 'Requirements', 'City', 'Pay']);
});

it("shows the operator's markup as text in the account's history", async () => {
  const { company, offer } = await createOfferWithMarkup();
  await reportOffer(server, offer);
  const page = await signInAsOperator();
  await removeReportedOffer(page);

  await page.goto(`/moderation/accounts/${company.id}`);

  await expectLiteralTexts(page, ['Name', 'Title', 'Provision', 'Reason']);
});

it("shows a company's markup as text in the verification queue", async () => {
  const { company } = await createOfferWithMarkup();
  await requestVerification(server, company, addMarkup('Number'));
  const page = await signInAsOperator();

  await followControl(page, 'link', 'Verifications');

  await expectLiteralTexts(page, ['Name', 'Seat', 'Number']);
});
