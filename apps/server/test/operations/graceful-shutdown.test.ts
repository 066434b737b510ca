import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect, it } from 'vitest';
import { createTestClient } from '../create-test-client.ts';
import { createCompany } from '../factories/company-factories.ts';
import { createOffer, OFFER_INPUT } from '../factories/offer-factories.ts';
import { countRows } from './count-rows.ts';
import { createDeployment } from './create-deployment.ts';
import { insertAlertSubscribers } from './insert-accounts.ts';
import { listPushMessages } from './inspect-pushes.ts';
import { listIntegrityViolations } from './list-integrity-violations.ts';
import { lockTable, waitForBlockedStatement } from './lock-table.ts';
import { measureRequest } from './measure-request.ts';
import { startMixedLoad } from './start-mixed-load.ts';

async function checkReadiness(api) {
  const { outcome } = await measureRequest(() => createTestClient(api.url).get('/health/ready'));
  return outcome;
}

/** As behind a load balancer, `api` receives requests after SIGTERM until its readiness check fails. */
async function drainApi(deployment, api) {
  const exitCode = api.stopProcess('SIGTERM');
  await expect.poll(() => checkReadiness(api)).not.toBe('success');
  deployment.apiPool.delete(api);
  return exitCode;
}

it('fails no request and repeats no push during a rolling restart of two APIs and two workers', async () => {
  const deployment = await createDeployment();
  const startProcesses = () =>
    Promise.all([deployment.startApi({ SHUTDOWN_DELAY_SECONDS: '3' }), deployment.startWorker()]);
  const oldProcesses = await Promise.all([startProcesses(), startProcesses()]);
  const load = await startMixedLoad(deployment);

  const exitCodes = [];
  for (const [api, worker] of oldProcesses) {
    exitCodes.push(...(await Promise.all([drainApi(deployment, api), worker.stopProcess('SIGTERM')])));
    await startProcesses();
    await load.waitForOutcome('success');
  }
  await load.stop();

  expect(exitCodes).toEqual([0, 0, 0, 0]);
  expect(load.listFailures()).toEqual([]);
  expect(await listIntegrityViolations(deployment, load)).toEqual([]);
  // Every action but an upload notifies one user.
  const expectedPushCount = load.results.filter((result) => result.action !== 'upload').length;
  await expect.poll(() => countRows(deployment, 'pushTickets')).toBe(expectedPushCount);
  expect(listPushMessages(deployment)).toHaveLength(expectedPushCount);
});

it('completes a request whose body arrives after the API has stopped listening', async () => {
  const deployment = await createDeployment();
  const api = await deployment.startApi();
  const { token } = await createCompany(deployment);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const request = createRequest(`${api.url}/offers`, { method: 'POST', headers });
  await once(request, 'continue');

  const exitCode = api.stopProcess('SIGTERM');
  await expect.poll(() => checkReadiness(api)).toBe('connection_failed');
  const [response] = await once(request.end(JSON.stringify(OFFER_INPUT)), 'response');

  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

it('completes the job in progress before the worker exits', async () => {
  const deployment = await createDeployment();
  const [worker] = await Promise.all([deployment.startWorker(), deployment.startApi()]);
  await insertAlertSubscribers(deployment, OFFER_INPUT.trade, 1);
  const unlockTable = await lockTable(deployment, 'job_alert_matches');
  await createOffer(deployment);
  await waitForBlockedStatement(deployment);

  const exitCode = worker.stopProcess('SIGTERM');
  await worker.waitForOutput(/waiting for the jobs in progress/);
  await unlockTable();

  expect(await exitCode).toBe(0);
  expect(await countRows(deployment, 'notifications')).toBe(1);
});
