import { createCompany } from '@fach/server/test/factories/company-factories';
import { rejectVerification, verifyCompany } from '@fach/server/test/factories/moderation-factories';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, pressButton } from '../../../test/user-actions.ts';

const server = setUpTestServer();

async function openVerification(company) {
  await renderApp(server, { user: company, path: '/company' });
  await pressButton(/^Verification/);
}

it('requests verification with a register number', async () => {
  await openVerification(await createCompany(server));

  await fillField('Register number', 'KRS 0000123456');
  await pressButton('Request verification');

  expect(await screen.findByRole('button', { name: /We are checking your request/ })).toBeVisible();
});

it('requests verification with only the tax ID', async () => {
  await openVerification(await createCompany(server, { taxId: 'PL1234563218' }));

  await pressButton('Request verification');

  expect(await screen.findByRole('button', { name: /We are checking your request/ })).toBeVisible();
});

it('shows the reason for a rejection', async () => {
  const company = await createCompany(server);
  await rejectVerification(server, company, 'Nobody answered.');

  await openVerification(company);

  expect(await screen.findByText('We could not verify your company: Nobody answered.')).toBeVisible();
});

it('shows that a new name has ended the verification', async () => {
  const company = await createCompany(server);
  await verifyCompany(server, company);
  await renderApp(server, { user: company, path: '/company' });
  await screen.findByText('Your company is verified');

  await pressButton('Edit company profile');
  await fillField('Company name', 'Other Name');
  await pressButton('Save');

  expect(await screen.findByText('Get the badge and reach more candidates')).toBeVisible();
});
