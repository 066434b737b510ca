import { createApplication } from '@fach/server/test/factories/application-factories';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { createInvitation } from '@fach/server/test/factories/invitation-factories';
import { createMessage } from '@fach/server/test/factories/message-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { pickDate, pressButton, pressControl } from '../../../test/user-actions.ts';

// The steps of one journey between a German company and a Polish tradesperson, in which nobody types.

const server = setUpTestServer();

const CALL_TIME = { date: '2099-01-12', time: '16:00' };

async function createParties() {
  const company = await createCompany(server, { locale: 'de', name: 'Uckermark Rohrbau' });
  const offer = await createOffer(server, { company, title: 'WIG-Schweißer' });
  return { company, offer, tradesperson: await createTradesperson(server, { locale: 'pl', visibleInSearch: true }) };
}

/** Opens the application as `readerRole`, after the other party has sent `content`. */
async function openApplication(readerRole, content?) {
  const { application, company, tradesperson } = await createApplication(server, await createParties());
  const [reader, sender] = readerRole === 'company' ? [company, tradesperson] : [tradesperson, company];
  if (content) {
    await createMessage(sender, application, content);
  }
  await renderApp(server, { user: reader, path: `/applications/${application.id}` });
}

it('the company invites a candidate to an open offer', async () => {
  const { company, tradesperson } = await createParties();
  await renderApp(server, { user: company, path: `/candidates/${tradesperson.id}` });

  await pressButton('Zur Bewerbung einladen');
  await pressButton('Einladen');

  expect(await screen.findByText('Eingeladen, noch keine Antwort')).toBeVisible();
});

it('the tradesperson applies from the invitation, which the application then replaces', async () => {
  const { tradesperson } = await createInvitation(server, await createParties());
  await renderApp(server, { user: tradesperson, path: '/applications' });

  await pressButton('Aplikuj');
  await pressButton('Wyślij aplikację');

  expect(await screen.findByText('Wysłana')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Zaproszenia')).toBeNull());
});

it('the tradesperson can decline the invitation instead', async () => {
  const { tradesperson } = await createInvitation(server, await createParties());
  await renderApp(server, { user: tradesperson, path: '/applications' });

  await pressButton('Odrzuć');

  await waitFor(() => expect(screen.queryByText('Zaproszenia')).toBeNull());
});

it('the company sees that the invited candidate has applied', async () => {
  const parties = await createParties();
  await createInvitation(server, parties);
  await createApplication(server, parties);
  await renderApp(server, { user: parties.company, path: `/offers/${parties.offer.id}/manage` });

  await pressControl('radio', 'Einladungen');

  expect(await screen.findByRole('button', { name: /Marek Sowa/ })).toHaveTextContent(/Beworben/);
});

it('the company proposes a call', async () => {
  await openApplication('company');

  await pressButton('Nachrichten');
  await pressButton('Vorlagen');
  await pressButton('Telefonat vorschlagen');
  await pickDate('Tag', CALL_TIME.date);
  await pressControl('radio', CALL_TIME.time);
  await pressButton('Senden');

  await screen.findByText('Wird auf Polnisch angezeigt');
  expect(screen.getByText('Können wir am Montag, 12. Januar 2099 um 16:00 Uhr telefonieren?')).toBeVisible();
});

it('the tradesperson confirms the call in Polish', async () => {
  await openApplication('tradesperson', { template: 'propose_call', parameters: CALL_TIME });

  await pressButton('Pasuje');

  await screen.findByText('Odbiorca czyta to po niemiecku');
  expect(screen.getByText('Pasuje. Termin rozmowy: poniedziałek, 12 stycznia 2099, godz. 16:00.')).toBeVisible();
});

it('the tradesperson asks about accommodation', async () => {
  await openApplication('tradesperson');

  await pressButton('Gotowe wiadomości');
  await pressButton('Czy firma zapewnia nocleg?');

  await screen.findByText('Odbiorca czyta to po niemiecku');
  expect(screen.getByText('Czy firma zapewnia nocleg?')).toBeVisible();
});

it('the company reads the question in German and answers with a button', async () => {
  await openApplication('company', { template: 'ask_accommodation' });

  await pressButton(/1 neue Nachricht/);
  await screen.findByText('Stellen Sie eine Unterkunft?');
  await pressButton('Ja, kostenlos');

  await screen.findByText('Wird auf Polnisch angezeigt');
  expect(screen.getByText('Wir stellen eine kostenlose Unterkunft.')).toBeVisible();
});

it('the company proposes a start date', async () => {
  await openApplication('company');

  await pressButton('Nachrichten');
  await pressButton('Vorlagen');
  await pressButton('Arbeitsbeginn vorschlagen');
  await pickDate('Erster Arbeitstag', '2099-02-02');
  await pressButton('Senden');

  await screen.findByText('Wird auf Polnisch angezeigt');
  expect(screen.getByText('Passt Ihnen Montag, 2. Februar 2099 als erster Arbeitstag?')).toBeVisible();
});

it('the tradesperson proposes another start date', async () => {
  await openApplication('tradesperson', { template: 'propose_start_date', parameters: { date: '2099-02-02' } });

  await pressButton('Inny termin');
  await pickDate('Pierwszy dzień pracy', '2099-02-09');
  await pressButton('Wyślij');

  await screen.findByText('Odbiorca czyta to po niemiecku');
  expect(screen.getByText('Czy poniedziałek, 9 lutego 2099 pasuje jako pierwszy dzień pracy?')).toBeVisible();
});

it('the company confirms that start date', async () => {
  await openApplication('company', { template: 'propose_start_date', parameters: { date: '2099-02-09' } });

  await pressButton(/^Nachrichten/);
  await pressButton('Passt');

  await screen.findByText('Wird auf Polnisch angezeigt');
  expect(screen.getByText('Abgemacht: Der erste Arbeitstag ist Montag, 9. Februar 2099.')).toBeVisible();
});

it('the tradesperson reads the agreed start date in Polish', async () => {
  await openApplication('tradesperson', { template: 'confirm_start_date', parameters: { date: '2099-02-09' } });

  expect(await screen.findByText('Ustalone: pierwszy dzień pracy to poniedziałek, 9 lutego 2099.')).toBeVisible();
});
