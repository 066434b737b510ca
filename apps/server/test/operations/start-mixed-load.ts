import { setTimeout as wait } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { postDocument } from '../factories/file-factories.ts';
import { OFFER_INPUT } from '../factories/offer-factories.ts';
import { insertAlertSubscribers, insertCompanies, insertTradespeople } from './insert-accounts.ts';
import { measureRequest } from './measure-request.ts';

const ACTIONS = ['publish', 'apply', 'decide', 'upload'];
const ACCOUNT_COUNT = 300;
// A tradesperson can store 20 documents.
const MAX_ITERATION_COUNT = ACCOUNT_COUNT * 20;
const MAX_DURATION_MS = 360_000;
const FAILURE_PAUSE_MS = 250;

/** Publishes an offer, applies to it, accepts the application and uploads a document. */
async function runIteration(runAction, company, tradesperson) {
  const offer = await runAction('publish', company, (client) => client.post('/offers', OFFER_INPUT));
  const application =
    offer && (await runAction('apply', tradesperson, (client) => client.post('/applications', { offerId: offer.id })));
  if (application) {
    await runAction('decide', company, (client) =>
      client.patch(`/applications/${application.id}`, { status: 'accepted' }),
    );
  }
  await runAction('upload', tradesperson, (client) => postDocument({ client }));
}

/** Runs `clientCount` clients against `deployment.apiPool`, and resolves when each action has succeeded. No request is retried. */
export async function startMixedLoad(deployment, { clientCount = 4, pauseMs = 50 } = {}) {
  const companies = await insertCompanies(deployment, ACCOUNT_COUNT);
  const tradespeople = await insertTradespeople(deployment, ACCOUNT_COUNT);
  await insertAlertSubscribers(deployment, OFFER_INPUT.trade, 1);
  const results = [];
  const deadline = performance.now() + MAX_DURATION_MS;
  let iterationCount = 0;
  let isStopped = false;

  /** Returns the response body if the request succeeds. */
  async function runAction(action, user, sendRequest) {
    const client = deployment.createClient(user.token);
    const result = await measureRequest(() => sendRequest(client));
    results.push({ action, ...result });
    const isSuccess = result.outcome === 'success';
    await wait(isSuccess ? pauseMs : FAILURE_PAUSE_MS);
    return isSuccess ? result.body : undefined;
  }

  async function runClient() {
    while (!isStopped && iterationCount < MAX_ITERATION_COUNT && performance.now() < deadline) {
      const accountIndex = iterationCount++ % ACCOUNT_COUNT;
      await runIteration(runAction, companies[accountIndex], tradespeople[accountIndex]);
    }
  }

  const completion = Promise.all(Array.from({ length: clientCount }, runClient));
  const load = {
    results,
    listFailures: () => results.filter((result) => result.outcome !== 'success'),

    /** Waits until each of `actions` has had `outcome`, in a request that started after this call. */
    async waitForOutcome(outcome, actions = ACTIONS) {
      const calledAt = performance.now();
      const listMatchingActions = () =>
        results
          .filter((result) => result.startedAt > calledAt && result.outcome === outcome)
          .map((result) => result.action);
      await expect.poll(listMatchingActions).toEqual(expect.arrayContaining(actions));
    },

    async stop() {
      isStopped = true;
      await completion;
    },
  };
  onTestFinished(load.stop);
  await load.waitForOutcome('success');
  return load;
}
