import { createUser, readSignInCode } from '@fach/server/test/factories/account-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillProfileForm } from '../../../test/fill-profile-form.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, navigateBack, pressButton, pressControl } from '../../../test/user-actions.ts';

const server = setUpTestServer();
const EMAIL = 'marek@example.com';
const PUBLIC_REQUEST_PATTERN = /^GET \/(offers|companies)/;

async function openOfferAsVisitor() {
  const offer = await createOffer(server);
  const { device } = await renderApp(server);
  await pressButton('Browse offers first');
  await pressButton(/Welder MIG\/MAG/);
  await screen.findByText(offer.description);
  return { offer, device };
}

async function signIn() {
  await fillField('Email address', EMAIL);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  await fillField('Code', readSignInCode(server, EMAIL));
}

it('shows a visitor the list and an offer without a request that needs a token', async () => {
  const { device } = await openOfferAsVisitor();

  expect(device.requests.filter((request) => !PUBLIC_REQUEST_PATTERN.test(request))).toEqual([]);
});

it('leads a new user from Apply through the role and the profile back to the offer', async () => {
  const { offer } = await openOfferAsVisitor();

  await pressButton('Apply');
  await signIn();
  await pressControl('radio', 'Tradesperson');
  await pressControl('checkbox', 'I understand and accept this');
  await pressButton('Continue');
  await fillProfileForm();
  await pressButton('Save');

  expect(await screen.findByText(offer.description)).toBeVisible();
});

it('leads a returning tradesperson from Apply back to the offer, above the Jobs tab', async () => {
  await createTradesperson(server, { email: EMAIL });
  const { offer } = await openOfferAsVisitor();

  await pressButton('Apply');
  await signIn();
  await screen.findByText(offer.description);
  await navigateBack();

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeVisible();
  expect(router.canGoBack()).toBe(false);
});

it('saves the offer after a visitor’s Save and sign-in', async () => {
  const tradesperson = await createTradesperson(server, { email: EMAIL });
  const { offer } = await openOfferAsVisitor();

  await pressButton('Save offer');
  await signIn();

  expect(await screen.findByText(offer.description)).toBeVisible();
  expect((await tradesperson.client.get('/saved-offers')).body.items).toMatchObject([{ id: offer.id }]);
});

it('leads a company from Apply to its own offers', async () => {
  await createUser(server, { email: EMAIL, role: 'company' });
  await openOfferAsVisitor();

  await pressButton('Apply');
  await signIn();

  expect(await screen.findByText('No open offers')).toBeVisible();
});

it('forgets the offer when the visitor leaves sign-in', async () => {
  await createTradesperson(server, { email: EMAIL });
  await openOfferAsVisitor();
  await pressButton('Apply');
  await screen.findByText(/Sign in to apply/);
  await navigateBack();
  await navigateBack();

  await pressButton('Sign in');
  await signIn();

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeVisible();
});
