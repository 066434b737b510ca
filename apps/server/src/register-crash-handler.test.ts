import { LOCAL_ENVIRONMENT_DEFAULTS } from '@fach/fakes/server/create-local-dependencies';
import { expect, it, onTestFinished } from 'vitest';
import { setUpTestServer } from '../test/set-up-test-server.ts';
import { startIngestionServer } from '../test/start-ingestion-server.ts';
import { startProcess } from '../test/start-process.ts';

const PRELOAD_URL = new URL('../test/crash-on-signal.ts', import.meta.url);
const FATAL_LOG_LEVEL = 60;

const server = await setUpTestServer();

async function startSentryServer() {
  const sentryServer = await startIngestionServer();
  onTestFinished(() => sentryServer.stopServer());
  return sentryServer;
}

/** Starts a production entry, crashes it after its first log line, and waits for its exit. */
async function crashProcess(entryName, environment) {
  const entryProcess = startProcess(entryName, {
    ...LOCAL_ENVIRONMENT_DEFAULTS,
    DATABASE_URL: server.config.DATABASE_URL,
    FILE_DIRECTORY: server.fileDirectory,
    PORT: '0',
    NODE_OPTIONS: `--import=${PRELOAD_URL}`,
    CRASH_EVENT: 'uncaughtException',
    ...environment,
  });
  await entryProcess.waitForOutput(/"msg"/);
  const exitCode = await entryProcess.stopProcess('SIGUSR2');
  const logEntries = entryProcess.outputLines.map((line) => JSON.parse(line));
  return { exitCode, logEntries, errorLines: entryProcess.errorLines };
}

it.each([
  ['main.ts', 'uncaughtException'],
  ['worker.ts', 'unhandledRejection'],
])('%s logs the redacted error of an %s', async (entryName, eventName) => {
  const { logEntries } = await crashProcess(entryName, { CRASH_EVENT: eventName });

  expect(logEntries.filter(({ level }) => level === FATAL_LOG_LEVEL)).toMatchObject([
    { origin: eventName, err: { message: '[email] was refused' } },
  ]);
});

it.each(['uncaughtException', 'unhandledRejection'])('writes nothing to stderr after an %s', async (eventName) => {
  const { sentryDsn } = await startSentryServer();

  const { errorLines } = await crashProcess('main.ts', { CRASH_EVENT: eventName, SENTRY_DSN: sentryDsn });

  expect(errorLines).toEqual([]);
});

it('reports the crash once, as fatal and unhandled', async () => {
  const sentryServer = await startSentryServer();

  await crashProcess('worker.ts', { SENTRY_DSN: sentryServer.sentryDsn });

  expect(sentryServer.listSentryEvents()).toMatchObject([
    { level: 'fatal', exception: { values: [{ value: '[email] was refused', mechanism: { handled: false } }] } },
  ]);
});

it('exits with code 1 although Sentry does not respond', async () => {
  const sentryServer = await startSentryServer();
  sentryServer.isResponding = false;

  const { exitCode } = await crashProcess('main.ts', { SENTRY_DSN: sentryServer.sentryDsn });

  expect(exitCode).toBe(1);
});
