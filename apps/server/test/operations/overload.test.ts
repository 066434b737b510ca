import { readFile } from 'node:fs/promises';
import { setTimeout as wait } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createDeployment } from './create-deployment.ts';
import { listIntegrityViolations } from './list-integrity-violations.ts';
import { countOutcomes, measureRequest } from './measure-request.ts';
import { startFaultProxy } from './start-fault-proxy.ts';
import { startMixedLoad } from './start-mixed-load.ts';

// Database latency lowers the API's capacity, so that a small machine can generate ten times as much.
const DATABASE_LATENCY_MS = 400;
const CONNECTION_COUNT = 10;
const MAX_SERVED_REQUESTS_PER_SECOND = (CONNECTION_COUNT * 1000) / DATABASE_LATENCY_MS;
const OVERLOAD_SECONDS = 8;

/** Sends requests at a constant rate, whether or not the earlier ones have been answered. */
function sendAtRate(requestsPerSecond, sendRequest) {
  const results = Array.from({ length: requestsPerSecond * OVERLOAD_SECONDS }, async (_, index) => {
    await wait((index * 1000) / requestsPerSecond);
    return measureRequest(sendRequest);
  });
  return Promise.all(results);
}

async function readPeakMemoryMib(pid) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Number(/VmHWM:\s+(\d+) kB/.exec(status)[1]) / 1024;
}

function getMedianDurationMs(results) {
  const durations = results.map((result) => result.durationMs).sort((first, second) => first - second);
  return durations[Math.floor(durations.length / 2)];
}

it('sheds ten times the load that it can serve with quick 503s and bounded memory, and then recovers', async () => {
  const deployment = await createDeployment();
  const databaseUrl = new URL(deployment.environment.DATABASE_URL);
  databaseUrl.port ||= '5432';
  const databaseProxy = await startFaultProxy(databaseUrl);
  const api = await deployment.startApi({ DATABASE_URL: databaseProxy.url });
  const load = await startMixedLoad(deployment);
  const initialMemoryMib = await readPeakMemoryMib(api.pid);

  databaseProxy.setLatency(DATABASE_LATENCY_MS);
  const results = await sendAtRate(10 * MAX_SERVED_REQUESTS_PER_SECOND, () => deployment.createClient().get('/offers'));
  databaseProxy.setLatency(0);
  await load.waitForOutcome('success');
  await load.stop();

  const failures = [...results, ...load.results].filter((result) => result.outcome !== 'success');
  expect(new Set(failures.map((failure) => failure.status))).toEqual(new Set([503]));
  expect(countOutcomes(failures)).toHaveProperty('server_overloaded');
  // Without load shedding, a request would fail only after waiting 3 seconds for a connection.
  expect(getMedianDurationMs(failures)).toBeLessThan(2000);
  expect((await readPeakMemoryMib(api.pid)) - initialMemoryMib).toBeLessThan(300);
  expect(await listIntegrityViolations(deployment, load)).toEqual([]);
});
