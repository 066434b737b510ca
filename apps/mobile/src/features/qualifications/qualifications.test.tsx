import { createApplication } from '@fach/server/test/factories/application-factories';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { createDocument } from '@fach/server/test/factories/file-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { addQualification } from '@fach/server/test/factories/qualification-factories';
import { screen } from '@testing-library/react-native';
import { fillRequiredOfferFields } from '../../../test/fill-required-offer-fields.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, pickDate, pickOption, pressButton, pressControl } from '../../../test/user-actions.ts';

const server = setUpTestServer();
const BASIC_GERMAN = { language: 'de', level: 'basic' };

describe('a Polish welder and a German company', () => {
  let welder;
  let company;

  function createWeldingOffer(requiredQualifications = ['iso_9606_1_141', 'staplerschein']) {
    return createOffer(server, { company, requiredQualifications, requiredLanguages: [BASIC_GERMAN] });
  }

  beforeEach(async () => {
    company = await createCompany(server, { locale: 'de' });
    welder = await createTradesperson(server, { locale: 'pl', languages: [BASIC_GERMAN], visibleInSearch: true });
    await addQualification(welder, 'iso_9606_1_141');
    await addQualification(welder, 'udt_forklift');
    await addQualification(welder, 'scc_supervisor', { validUntil: '2020-11-30' });
  });

  it('the welder reads the match on the offer card in Polish', async () => {
    await createWeldingOffer();

    await renderApp(server, { user: welder });

    expect(await screen.findByText('Spełniasz 2 z 3')).toBeVisible();
    expect(screen.getByText('Zbliżone: Staplerschein (wózki widłowe, Niemcy)')).toBeVisible();
  });

  it('the company reads the same match on the applicant in German', async () => {
    const offer = await createWeldingOffer();
    await createApplication(server, { company, offer, tradesperson: welder });

    await renderApp(server, { user: company, path: `/offers/${offer.id}/manage` });

    expect(await screen.findByText('Erfüllt 2 von 3')).toBeVisible();
    expect(screen.getByText('Vergleichbar: Staplerschein (Deutschland)')).toBeVisible();
  });

  it('the offer card names no expired requirement', async () => {
    await createWeldingOffer(['scc_operative']);

    await renderApp(server, { user: welder });

    expect(await screen.findByText('Spełniasz 1 z 2')).toBeVisible();
    expect(screen.queryByText(/SCC/)).toBeNull();
  });

  it('the applicant card names an expired requirement', async () => {
    const offer = await createWeldingOffer(['scc_operative']);
    await createApplication(server, { company, offer, tradesperson: welder });

    await renderApp(server, { user: company, path: `/offers/${offer.id}/manage` });

    expect(await screen.findByText(/^Abgelaufen: SCC/)).toBeVisible();
  });

  it('the welder reads all four statuses on the offer in Polish', async () => {
    const offer = await createWeldingOffer(['iso_9606_1_141', 'staplerschein', 'scc_operative', 'vt2']);

    await renderApp(server, { user: welder, path: `/offers/${offer.id}` });

    expect(await screen.findByRole('button', { name: /^Spawanie TIG 141/ })).toHaveTextContent(/Spełnione/);
    expect(screen.getByRole('button', { name: /^Staplerschein/ })).toHaveTextContent(/Zbliżone: UDT wózki widłowe/);
    expect(screen.getByRole('button', { name: /^SCC dla pracowników/ })).toHaveTextContent(/Wygasło/);
    expect(screen.getByRole('button', { name: /^Badania wizualne/ })).toHaveTextContent(/Brak/);
  });

  it('the company reads all four statuses on the application in German', async () => {
    const offer = await createWeldingOffer(['iso_9606_1_141', 'staplerschein', 'scc_operative', 'vt2']);
    const { application } = await createApplication(server, { company, offer, tradesperson: welder });

    await renderApp(server, { user: company, path: `/applications/${application.id}` });

    expect(await screen.findAllByText('Erfüllt')).toHaveLength(2);
    expect(screen.getByRole('button', { name: /^Staplerschein/ })).toHaveTextContent(/Vergleichbar: UDT Gabelstapler/);
    expect(screen.getByRole('button', { name: /^SCC für Mitarbeitende/ })).toHaveTextContent(/Abgelaufen/);
    expect(screen.getByRole('button', { name: /^Sichtprüfung/ })).toHaveTextContent(/Fehlt/);
  });

  it('the company reads the explanation of a self-declared Polish qualification', async () => {
    await addQualification(welder, 'sep_g1_e');
    await renderApp(server, { user: company, path: `/candidates/${welder.id}` });

    await pressButton(/SEP G1 E/);

    expect(await screen.findByText(/^Polnischer Prüfungsnachweis für Bedienung/)).toBeVisible();
    expect(screen.getByText(/^Selbstauskunft/)).toBeVisible();
  });

  it('the welder renews the expired qualification that implies a requirement', async () => {
    const offer = await createWeldingOffer(['scc_operative']);
    await renderApp(server, { user: welder, path: `/offers/${offer.id}` });

    await pressButton(/^Zaktualizuj: SCC/);
    await pickDate('Ważne do', '2099-01-31');
    await pressButton('Zapisz');

    expect(await screen.findByText('Spełniasz 2 z 2')).toBeVisible();
  });
});

it('adds a missing qualification from the offer', async () => {
  const offer = await createOffer(server, { requiredQualifications: ['vt2'] });
  await renderApp(server, { user: await createTradesperson(server), path: `/offers/${offer.id}` });

  await pressButton(/^Add: Visual testing/);
  await pressButton('Save');

  expect(await screen.findByText('You meet 1 of 1')).toBeVisible();
});

it('adds a missing language from the offer', async () => {
  const offer = await createOffer(server, { requiredLanguages: [BASIC_GERMAN] });
  await renderApp(server, { user: await createTradesperson(server), path: `/offers/${offer.id}` });

  await pressButton('Add: German (Basic)');

  expect(await screen.findByText('You meet 1 of 1')).toBeVisible();
});

it('allows applying with no requirement met', async () => {
  const offer = await createOffer(server, { requiredQualifications: ['vt2'] });
  await renderApp(server, { user: await createTradesperson(server), path: `/offers/${offer.id}` });

  await pressButton('Apply');
  await pressButton('Send application');

  expect(await screen.findByRole('button', { name: 'Applied' })).toBeVisible();
});

it('shows no badge on an offer without requirements', async () => {
  await createOffer(server);

  await renderApp(server, { user: await createTradesperson(server) });

  expect(await screen.findByRole('button', { name: /Welder MIG\/MAG/ })).not.toHaveTextContent(/You meet/);
});

it('adds a qualification with its expiry date, scope and document from the profile', async () => {
  const user = await createTradesperson(server);
  await createDocument(user, { title: 'TIG certificate' });
  await renderApp(server, { user, path: '/profile' });

  await pickOption('Add a qualification', 'TIG welding 141 (EN ISO 9606-1)');
  await pickDate('Valid until', '2099-09-12');
  await fillField('Scope', '141 T BW FM5 H-L045');
  await pickOption('Document', 'TIG certificate');
  await pressButton('Save');

  expect(await screen.findByText('Valid until 12 September 2099')).toBeVisible();
  expect(screen.getByText('141 T BW FM5 H-L045')).toBeVisible();
  expect(screen.getByText('Document attached')).toBeVisible();
});

it('finds a qualification by a common wording that its label lacks', async () => {
  await renderApp(server, { user: await createTradesperson(server), path: '/profile' });
  await pressButton('Add a qualification');

  await fillField('Search', 'SEP E do 1 kV');

  expect(await screen.findByText('SEP G1 E (electrical, operation)')).toBeVisible();
});

it('deletes an edited qualification after one confirmation', async () => {
  const user = await createTradesperson(server);
  await addQualification(user, 'vt2');
  const { device } = await renderApp(server, { user, path: '/profile' });
  await pressButton(/^Visual testing/);
  await fillField('Scope', 'Welds');

  await pressButton('Delete');

  expect(await screen.findByText(/^Add your licences and certificates/)).toBeVisible();
  expect(device.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

it('publishes an offer with a required qualification and language', async () => {
  const company = await createCompany(server);
  await renderApp(server, { user: company, path: '/offers/new' });
  await fillRequiredOfferFields();

  await pickOption('Required qualifications', 'TIG welding 141 (EN ISO 9606-1)', 'checkbox');
  await pressControl('checkbox', 'German');
  await pressControl('radio', 'German (Basic)');
  await pressButton('Publish offer');
  await screen.findByText('Your offer is published.');

  const [{ id }] = (await company.client.get('/me/offers')).body.items;
  const response = await company.client.get(`/offers/${id}`);
  expect(response.body).toMatchObject({
    requiredQualifications: ['iso_9606_1_141'],
    requiredLanguages: [BASIC_GERMAN],
  });
});
