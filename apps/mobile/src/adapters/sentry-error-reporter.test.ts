import { startIngestionServer } from '@fach/server/test/start-ingestion-server';
import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { createSentryErrorReporter } from './sentry-error-reporter.ts';

// Jest has no native module, so the SDK uses its fetch transport.
let sentryServer;

beforeEach(async () => {
  sentryServer = await startIngestionServer();
  jest.spyOn(globalThis, 'fetch').mockImplementation(nodeRuntime.fetch);
  // In development mode, the SDK asks Metro to symbolicate each stack.
  jest.replaceProperty(globalThis, '__DEV__', false);
});

afterEach(async () => {
  await Sentry.close();
  await sentryServer.stopServer();
  jest.restoreAllMocks();
});

function createErrorReporter() {
  return createSentryErrorReporter(sentryServer.sentryDsn, () => Promise.resolve(Sentry));
}

async function receiveEvent() {
  await waitFor(() => expect(sentryServer.listSentryEvents()).toHaveLength(1));
  return sentryServer.listSentryEvents()[0];
}

it('sends the error with the user id', async () => {
  const errorReporter = createErrorReporter();
  errorReporter.setUserId('user-1');

  errorReporter.reportError(new RangeError('pageSize is 0'));

  const event = await receiveEvent();
  expect(event.exception.values).toMatchObject([{ type: 'RangeError', value: 'pageSize is 0' }]);
  expect(event.user).toEqual({ id: 'user-1' });
});

it('sends no user id after sign-out', async () => {
  const errorReporter = createErrorReporter();
  errorReporter.setUserId('user-1');
  errorReporter.setUserId(undefined);

  errorReporter.reportError(new Error('render failed'));

  expect(JSON.stringify(await receiveEvent())).not.toContain('user-1');
});

it('redacts addresses and signed links', async () => {
  const link = 'https://api.example/files/eyJhbGciOiJIUzI1NiJ9.eyJrZXkiOiIxIn0.c2lnbmF0dXJl';

  createErrorReporter().reportError(new Error(`marek@example.com cannot download ${link}`));

  expect((await receiveEvent()).exception.values).toMatchObject([
    { value: '[email] cannot download https://api.example/files/[token]' },
  ]);
});

it('does not load the SDK without a DSN', () => {
  const importSdk = jest.fn();

  createSentryErrorReporter(undefined, importSdk).reportError(new Error('render failed'));

  expect(importSdk).not.toHaveBeenCalled();
});
