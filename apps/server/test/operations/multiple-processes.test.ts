import { createTemporaryDatabase, dropDatabase } from '@fach/dev-server/local-databases';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { TASKS } from '../../src/tasks.ts';
import { requestSignInCode } from '../factories/account-factories.ts';
import { createCompany } from '../factories/company-factories.ts';
import { OFFER_INPUT } from '../factories/offer-factories.ts';
import { startProcess } from '../start-process.ts';
import { createDeployment } from './create-deployment.ts';
import { countOutcomes, measureRequest } from './measure-request.ts';

async function createDeploymentWithTwoApis() {
  const deployment = await createDeployment();
  await Promise.all([deployment.startApi(), deployment.startApi()]);
  return deployment;
}

/** Sends `requestCount` requests to each of two API processes, to both at the same time. */
async function sendToBothApis(deployment, { token, requestCount }, sendRequest) {
  const clients = [deployment.createClient(token), deployment.createClient(token)];
  const results = [];
  for (let index = 0; index < requestCount; index++) {
    results.push(...(await Promise.all(clients.map((client) => measureRequest(() => sendRequest(client))))));
  }
  return results;
}

/** Returns an hourly task that was due once in the past hour, and that does not become due during the test. */
function findHourlyTask() {
  return TASKS.find(({ schedule }) => {
    const dueMinute = Number(/^(\d+) \* \* \* \*$/.exec(schedule)?.[1]);
    return (dueMinute - new Date().getUTCMinutes() + 60) % 60 > 10;
  });
}

it('shares a rate limit between two API processes', async () => {
  const deployment = await createDeploymentWithTwoApis();
  const { token } = await createCompany(deployment);

  const results = await sendToBothApis(deployment, { token, requestCount: 55 }, (client) =>
    client.post('/offers', OFFER_INPUT),
  );

  expect(countOutcomes(results)).toEqual({ success: 100, rate_limited: 10 });
});

it('refuses the correct sign-in code after three wrong codes at each of two API processes', async () => {
  const deployment = await createDeploymentWithTwoApis();
  const { challengeId, code } = await requestSignInCode(deployment);
  const wrongCode = code === '000000' ? '111111' : '000000';
  await sendToBothApis(deployment, { requestCount: 3 }, (client) =>
    client.post('/auth/sessions', { challengeId, code: wrongCode }),
  );

  const response = await deployment.createClient().post('/auth/sessions', { challengeId, code });

  expect(response.body.code).toBe('invalid_code');
});

it('accepts a sign-in code once when two API processes receive it at the same time', async () => {
  const deployment = await createDeploymentWithTwoApis();
  const { challengeId, code } = await requestSignInCode(deployment);

  const results = await sendToBothApis(deployment, { requestCount: 1 }, (client) =>
    client.post('/auth/sessions', { challengeId, code }),
  );

  expect(countOutcomes(results)).toEqual({ success: 1, invalid_code: 1 });
});

it('runs a missed scheduled task once when two workers start', async () => {
  const deployment = await createDeployment();
  const task = findHourlyTask();
  await sql`
    insert into graphile_worker._private_known_crontabs (identifier, known_since)
    values (${task.name}, now() - interval '1 day')
  `.execute(deployment.database);

  const workers = await Promise.all([deployment.startWorker(), deployment.startWorker()]);
  const completionPattern = new RegExp(`Completed task \\d+ \\(${task.name},`);
  const countRuns = () =>
    workers.flatMap((worker) => worker.outputLines).filter((line) => completionPattern.test(line)).length;
  await expect.poll(countRuns).toBeGreaterThan(0);
  await Promise.all(workers.map((worker) => worker.stopProcess()));

  expect(countRuns()).toBe(1);
});

it('applies the migrations once when three processes migrate at the same time', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const migrators = Array.from({ length: 3 }, () => startProcess('migrate.ts', { DATABASE_URL: databaseUrl }));
  const exitCodes = await Promise.all(migrators.map((migrator) => migrator.waitForExitCode()));

  expect(exitCodes).toEqual([0, 0, 0]);
  expect(migrators.flatMap((migrator) => migrator.outputLines).sort()).toEqual([
    expect.stringMatching(/^Applied migrations: \d/),
    'Applied migrations: none',
    'Applied migrations: none',
  ]);
});
