import { createUser } from '@fach/server/test/factories/account-factories';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { createOffer, HOURLY_PAY, WORK_CONDITIONS } from '@fach/server/test/factories/offer-factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillRequiredOfferFields } from '../../../test/fill-required-offer-fields.ts';
import { pickLocality } from '../../../test/pick-locality.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, navigateBack, pressButton, pressControl } from '../../../test/user-actions.ts';
import * as fieldModule from '../../ui/forms/field.tsx';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

async function fillNewOffer(companyFields = {}) {
  const company = await createCompany(server, companyFields);
  const app = await renderApp(server, { user: company, path: '/offers/new' });
  await fillRequiredOfferFields();
  return { ...app, company };
}

/** Submits the form, and returns the company's newest offer as the server stores it. */
async function publishOffer({ client }) {
  await pressButton('Publish offer');
  await screen.findByText('Your offer is published.');
  const [newestOffer] = (await client.get('/me/offers')).body.items;
  return (await client.get(`/offers/${newestOffer.id}`)).body;
}

it('leads a company without a profile through its set-up to the offer form', async () => {
  await renderApp(server, { user: await createUser(server, { role: 'company' }), path: '/offers/new' });

  await pressButton('Set up company profile');
  await fillField('Company name', 'Odra Stal');
  await pickLocality('Gdańsk');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Publish offer' })).toBeVisible();
});

it('hides the validation notice when every field is corrected', async () => {
  await fillNewOffer();
  await fillField('Title', '');
  await pressButton('Publish offer');
  await screen.findByText('Check the marked fields.');

  await fillField('Title', 'Welder TIG');

  await waitFor(() => expect(screen.queryByText('Check the marked fields.')).toBeNull());
});

it('names the limit under a title that is too short', async () => {
  await fillNewOffer();
  await fillField('Title', 'TIG');

  await pressButton('Publish offer');

  expect(await screen.findByText('Enter at least 5 characters.')).toBeVisible();
});

it('publishes amounts as people type them', async () => {
  const { company } = await fillNewOffer();
  await fillField('Amount', '4 500');
  await fillField('Up to', '5.200,50');
  await pressControl('radio', 'Month');

  const offer = await publishOffer(company);

  expect(offer.pay).toEqual({
    minAmount: 450_000,
    maxAmount: 520_050,
    currency: 'PLN',
    period: 'month',
    basis: 'gross',
  });
});

it('publishes an allowance in its own currency', async () => {
  const { company } = await fillNewOffer();
  await pressButton('Hours, allowance, rotation…');
  await fillField('Daily allowance', '28');
  await pressControl('radio', 'Daily allowance in EUR');

  const offer = await publishOffer(company);

  expect(offer.workConditions.dailyAllowance).toEqual({ amount: 2800, currency: 'EUR' });
});

it('refuses an ambiguous amount', async () => {
  await fillNewOffer();
  await fillField('Amount', '4.500');

  await pressButton('Publish offer');

  expect(await screen.findByText(/can be read in two ways/)).toBeVisible();
});

it('asks for the pay of a job in Austria', async () => {
  await fillNewOffer({ region: 'AT-4', city: 'Linz' });

  await pressButton('Publish offer');

  expect(await screen.findByText('A job in Austria must state its gross pay.')).toBeVisible();
});

it('duplicates an offer with all its terms', async () => {
  const terms = { pay: HOURLY_PAY, workConditions: WORK_CONDITIONS, requiredQualifications: ['scc_operative'] };
  const company = await createCompany(server);
  const original = await createOffer(server, { company, ...terms });
  await renderApp(server, { user: company, path: `/offers/${original.id}/manage` });

  await pressButton('More options');
  await pressButton('Duplicate offer');
  const copy = await publishOffer(company);

  expect(copy.id).not.toBe(original.id);
  expect(copy).toMatchObject(terms);
});

it('renders only the field that is typed in again', async () => {
  const renderField = jest.spyOn(fieldModule, 'Field');
  await fillNewOffer({ city: 'Unlisted village' }); // A listed one loads its locality in the background.
  renderField.mockClear();

  await fillField('Amount', '4');

  expect(renderField.mock.calls.map(([props]) => props.label)).toEqual(['Amount']);
});

it('sends one request for a double tap', async () => {
  const { device } = await fillNewOffer();
  const publishButton = screen.getByRole('button', { name: 'Publish offer' });

  await fireEvent.press(publishButton);
  await fireEvent.press(publishButton);
  await screen.findByText('Your offer is published.');

  expect(device.requests.filter((request) => request === 'POST /offers')).toHaveLength(1);
});

it('publishes one offer, with the latest edits, after a lost response', async () => {
  const { device, company } = await fillNewOffer();
  device.dropNextResponse('POST /offers');
  await pressButton('Publish offer');
  await screen.findByText(/No connection to the server/);
  await fillField('Title', 'Welder TIG');

  await pressButton('Publish offer');
  await screen.findByText('Your offer is published.');

  expect((await company.client.get('/me/offers')).body.items).toMatchObject([{ title: 'Welder TIG' }]);
});

it('keeps the input through a restart', async () => {
  const { device, unmount } = await fillNewOffer();
  await unmount();

  await renderApp(server, { device, path: '/offers/new' });

  expect(await screen.findByDisplayValue('Welder MIG/MAG')).toBeVisible();
});

it('starts empty after an offer was published', async () => {
  await fillNewOffer();
  await pressButton('Publish offer');

  await pressButton('New offer');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

it('stays open when the user declines to discard the input', async () => {
  const { device } = await fillNewOffer();
  device.dialogs.requestConfirmation.mockResolvedValue(false);

  await navigateBack();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Welder MIG/MAG');
});

it('starts empty after the input was discarded', async () => {
  await fillNewOffer();

  await navigateBack();
  await pressButton('New offer');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

it('shows an edit in the list after going back', async () => {
  const company = await createCompany(server);
  await createOffer(server, { company });
  await renderApp(server, { user: company });
  await pressButton(/Welder MIG\/MAG/);
  await pressButton('Edit offer');

  await fillField('Title', 'Welder TIG');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit offer' });
  await navigateBack();

  expect(await screen.findByRole('button', { name: /Welder TIG/ })).toBeVisible();
});
