import * as Sentry from '@sentry/node';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startIngestionServer } from '../../test/start-ingestion-server.ts';
import { createSentryErrorReporter } from './sentry-error-reporter.ts';

const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl';
let sentryServer;

beforeEach(async () => {
  sentryServer = await startIngestionServer();
});

afterEach(async () => {
  await sentryServer.stopServer();
  await Sentry.close();
});

function reportAndReceiveEvent(error, context = {}) {
  createSentryErrorReporter(sentryServer.sentryDsn).reportError(error, context);
  return vi.waitUntil(() => sentryServer.listSentryEvents()[0], { timeout: 30_000 });
}

it('sends the error with the user id and the task name', async () => {
  const event = await reportAndReceiveEvent(new RangeError('pageSize is 0'), { userId: 'user-1', taskName: 'purge' });

  expect(event.exception.values).toMatchObject([{ type: 'RangeError', value: 'pageSize is 0' }]);
  expect(event.user).toEqual({ id: 'user-1' });
  expect(event.tags).toEqual({ taskName: 'purge' });
});

it('redacts addresses and tokens in an error and in its cause', async () => {
  const error = new Error(`GET /files/${TOKEN} failed`, { cause: new Error('marek@example.com was refused') });

  const event = await reportAndReceiveEvent(error);

  expect(event.exception.values).toMatchObject([
    { value: '[email] was refused' },
    { value: 'GET /files/[token] failed' },
  ]);
});

it('omits the property values of a thrown object', async () => {
  const event = await reportAndReceiveEvent({ displayName: 'Marek Sowa' });

  expect(JSON.stringify(event)).not.toContain('Marek Sowa');
});

it('drops the report when Sentry refuses the connection', async () => {
  const errorReporter = createSentryErrorReporter(sentryServer.sentryDsn);
  await sentryServer.stopServer();

  errorReporter.reportError(new Error('query failed'), {});

  await expect(errorReporter.flushReports()).resolves.toBeUndefined();
});

it('stops flushing when Sentry does not respond', async () => {
  const errorReporter = createSentryErrorReporter(sentryServer.sentryDsn);
  sentryServer.isResponding = false;

  errorReporter.reportError(new Error('query failed'), {});

  await expect(errorReporter.flushReports()).resolves.toBeUndefined();
});
