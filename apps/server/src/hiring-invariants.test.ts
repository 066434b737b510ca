import * as fc from 'fast-check';
import { it } from 'vitest';
import { createSnapshot } from '../test/create-snapshot.ts';
import { getPropertyParameters } from '../test/get-property-parameters.ts';
import {
  ACCOUNT_COUNT_PER_ROLE,
  createHiringAccounts,
  OFFER_COUNT_PER_COMPANY,
} from '../test/hiring-model/create-hiring-accounts.ts';
import { HIRING_ACTIONS } from '../test/hiring-model/hiring-actions.ts';
import {
  checkApplicantCounts,
  checkApplication,
  checkApplicationList,
  checkParties,
  checkUnreadCount,
} from '../test/hiring-model/hiring-invariants.ts';
import { createModel, ROLES } from '../test/hiring-model/hiring-model.ts';
import { setUpTestServer } from '../test/set-up-test-server.ts';

const PARAMETERS = getPropertyParameters(4, 'hiring');
const TIMEOUT_MS = PARAMETERS.numRuns * 60_000;
const MAX_COMMAND_COUNT = 100;

const server = await setUpTestServer();

/** Replaces the indexes in `input` with the records that they select. An action on an application is by its parties. */
function createActionContext(model, { companies, tradespeople }, input) {
  const application = model.applications[input.applicationIndex % model.applications.length];
  const company = application?.company ?? companies[input.companyIndex];
  const tradesperson = application?.tradesperson ?? tradespeople[input.tradespersonIndex];
  const offer = company.offers[input.offerIndex];
  const [actor, otherParty] = input.actorRole === 'company' ? [company, tradesperson] : [tradesperson, company];
  return { ...input, server, company, tradesperson, offer, application, actor, otherParty };
}

function createCommandArbitrary(name, action) {
  const inputArbitrary = fc.record({
    actorRole: fc.constantFrom(...ROLES),
    companyIndex: fc.nat(ACCOUNT_COUNT_PER_ROLE - 1),
    tradespersonIndex: fc.nat(ACCOUNT_COUNT_PER_ROLE - 1),
    offerIndex: fc.nat(OFFER_COUNT_PER_COMPANY - 1),
    ...action.parameters,
  });
  return inputArbitrary.map((input) => ({
    check: ({ model, accounts }) => action.canRun(model, createActionContext(model, accounts, input)),
    async run({ model, accounts }) {
      const context = createActionContext(model, accounts, input);
      await action.run(model, context);
      await checkParties(model, context);
    },
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}

async function checkAllAccounts(model, { companies, tradespeople }) {
  for (const company of companies) {
    for (const tradesperson of tradespeople) await checkParties(model, { company, tradesperson });
  }
  for (const user of [...companies, ...tradespeople].filter(({ id }) => !model.suspendedUserIds.has(id))) {
    for (const application of model.applications) await checkApplication(model, application, user);
    await checkApplicationList(model, user);
    await checkUnreadCount(user);
    if (user.role === 'company') await checkApplicantCounts(model, user);
  }
}

it('agrees with the model on events, counts and access after any actions', { timeout: TIMEOUT_MS }, async () => {
  const accounts = await createHiringAccounts(server);
  const restoreSnapshot = await createSnapshot(server);
  const commandArbitrary = fc.oneof(
    ...Object.entries(HIRING_ACTIONS).map(([name, action]) => ({
      arbitrary: createCommandArbitrary(name, action),
      weight: action.weight ?? 1,
    })),
  );
  const commandsArbitrary = fc.noBias(fc.commands([commandArbitrary], { maxCommands: MAX_COMMAND_COUNT, size: 'max' }));

  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    await restoreSnapshot();
    server.clock.setNow(new Date());
    const model = createModel();

    await fc.asyncModelRun(() => ({ model: { model, accounts }, real: server }), commands);

    await checkAllAccounts(model, accounts);
  });

  await fc.assert(property, PARAMETERS);
});
