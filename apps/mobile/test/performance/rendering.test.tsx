import { createApplication } from '@fach/server/test/factories/application-factories';
import { createMessage } from '@fach/server/test/factories/message-factories';
import { createOffer } from '@fach/server/test/factories/offer-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { createSentryErrorReporter } from '../../src/adapters/sentry-error-reporter.ts';
import * as bubbleModule from '../../src/features/messages/message-bubble.tsx';
import * as fieldModule from '../../src/ui/forms/field.tsx';
import { createTestDevice } from '../create-test-device.tsx';
import { waitForStoredCache } from '../offline-actions.ts';
import { renderApp } from '../render-app.tsx';
import { setUpTestServer } from '../set-up-test-server.ts';
import { fillField } from '../user-actions.ts';
import { waitForResponses } from '../wait-for-responses.ts';

const MAX_MOUNTED_ROW_COUNT = 20;
// FlashList's Jest set-up gives every row and list these sizes.
const ROW_HEIGHT = 100;
const LIST_SIZE = { width: 400, height: 900 };

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

function createPendingPromise() {
  return new Promise(() => undefined);
}

async function renderOfferList(offerCount) {
  const offer = await createOffer(server);
  const items = Array.from({ length: offerCount }, (_, index) => ({
    ...offer,
    id: `${index}`,
    title: `Offer ${index}`,
  }));
  const device = createTestDevice(server);
  device.interceptors.set('GET /offers?trade=welder', () => ({ status: 200, text: () => JSON.stringify({ items }) }));
  await renderApp(server, { device, user: await createTradesperson(server) });
  await screen.findByText('Offer 0');
}

function countMountedRows() {
  return screen.getAllByText(/^Offer \d+$/, { includeHiddenElements: true }).length;
}

it('draws a returning user’s list while neither the server nor the monitoring SDK responds', async () => {
  const offer = await createOffer(server);
  const user = await createTradesperson(server);
  const { device, unmount } = await renderApp(server, { user });
  await waitForStoredCache(device, user, offer.title);
  await unmount();
  device.fetch = createPendingPromise;
  device.errorReporter = createSentryErrorReporter('https://key@sentry.example/1', createPendingPromise);

  await renderApp(server, { device });

  expect(await screen.findByText(offer.title)).toBeVisible();
});

it('mounts at most 20 of 500 rows', async () => {
  await renderOfferList(500);

  expect(countMountedRows()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

it('mounts at most 20 of 500 rows after scrolling to the middle', async () => {
  await renderOfferList(500);
  const [list] = screen.root.queryAll(({ type, props }) => type === 'RCTScrollView' && !props.horizontal);

  await fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: 250 * ROW_HEIGHT },
      contentSize: { ...LIST_SIZE, height: 500 * ROW_HEIGHT },
      layoutMeasurement: LIST_SIZE,
    },
  });

  await screen.findByText('Offer 250');
  expect(countMountedRows()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

it.each([
  ['Title', 'company', '/offers/new'],
  ['Description', 'company', '/offers/new'],
  ['Full name', 'tradesperson', '/profile/edit'],
])('renders only the field "%s" when a %s types a character into it', async (label, role, path) => {
  const records = await createApplication(server);
  const renderField = jest.spyOn(fieldModule, 'Field');
  const { services } = await renderApp(server, { user: records[role], path });
  await screen.findByLabelText(label);
  await waitForResponses(services);
  renderField.mockClear();

  await fillField(label, 'W');

  expect(new Set(renderField.mock.calls.map(([props]) => props.label))).toEqual(new Set([label]));
});

it('renders no message when a character is typed into the composer', async () => {
  const { application, tradesperson } = await createApplication(server);
  const message = await createMessage(tradesperson, application);
  const renderBubble = jest.spyOn(bubbleModule, 'MessageBubble');
  const path = `/applications/${application.id}/messages`;
  const { services } = await renderApp(server, { user: tradesperson, path });
  await screen.findByText(message.text);
  await waitForResponses(services);
  renderBubble.mockClear();

  await fillField('Write a message', 'W');

  expect(renderBubble).not.toHaveBeenCalled();
});
