import { expect, it } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { createDeployment } from './create-deployment.ts';
import { waitForNextPush } from './inspect-pushes.ts';
import { listIntegrityViolations } from './list-integrity-violations.ts';
import { countOutcomes, getMaxDurationMs } from './measure-request.ts';
import { startFaultProxy } from './start-fault-proxy.ts';
import { startMixedLoad } from './start-mixed-load.ts';
import { startPostgresCluster } from './start-postgres-cluster.ts';

async function createDeploymentWithCluster() {
  const cluster = await startPostgresCluster();
  await migrateDatabase(cluster.url);
  return { cluster, deployment: await createDeployment({ databaseUrl: cluster.url }) };
}

it.each([
  { failure: 'crashes', beginOutage: (cluster) => cluster.kill(), endOutage: (cluster) => cluster.start() },
  { failure: 'hangs', beginOutage: (cluster) => cluster.suspend(), endOutage: (cluster) => cluster.resume() },
])(
  'returns 503 within 5 seconds when PostgreSQL $failure, and resumes within 2',
  async ({ beginOutage, endOutage }) => {
    const { cluster, deployment } = await createDeploymentWithCluster();
    const [api, worker] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
    const load = await startMixedLoad(deployment);

    await beginOutage(cluster);
    await load.waitForOutcome('database_unavailable', ['publish', 'upload']);
    await endOutage(cluster);
    const returnedAt = performance.now();
    await load.waitForOutcome('success');
    await waitForNextPush(deployment);
    await load.stop();

    const firstSuccess = load.results.find((result) => result.outcome === 'success' && result.finishedAt > returnedAt);
    expect(countOutcomes(load.listFailures())).toEqual({ database_unavailable: expect.any(Number) });
    expect(getMaxDurationMs(load.listFailures())).toBeLessThan(5000);
    expect(firstSuccess.finishedAt - returnedAt).toBeLessThan(2000);
    expect([api.isRunning(), worker.isRunning()]).toEqual([true, true]);
    expect(await listIntegrityViolations(deployment, load)).toEqual([]);
  },
);

it('resumes jobs after several have failed while PostgreSQL is down', async () => {
  const { cluster, deployment } = await createDeploymentWithCluster();
  const pushProxy = await startFaultProxy(deployment.expoServer.url);
  const [worker] = await Promise.all([deployment.startWorker({ EXPO_BASE_URL: pushProxy.url }), deployment.startApi()]);
  await startMixedLoad(deployment);
  pushProxy.setMode('hang');
  await expect.poll(pushProxy.getFaultCount).toBeGreaterThan(3);
  await cluster.kill();

  pushProxy.setMode('forward');
  await worker.waitForOutput(/Failed to fail jobs/);
  await cluster.start();

  await waitForNextPush(deployment);
  expect(worker.isRunning()).toBe(true);
});
