import * as fc from 'fast-check';
import { afterAll, afterEach, expect, it } from 'vitest';
import { createSnapshot } from '../test/create-snapshot.ts';
import { createFuzzingFixture } from '../test/fuzzing/create-fuzzing-fixture.ts';
import { createInvalidRequestArbitrary, createValidRequestArbitrary } from '../test/fuzzing/request-arbitraries.ts';
import { getPropertyParameters } from '../test/get-property-parameters.ts';
import { createTestServer } from '../test/test-server.ts';
import { createServer } from './create-server.ts';

const RUN_COUNT = 12;
/** The callers that a route admits and treats differently. A public route ignores every token. */
const ADMITTED_CALLER_NAMES = {
  public: ['operator'],
  optional: ['visitor', 'tradesperson', 'company', 'userWithoutRole'],
  session: ['tradesperson', 'company', 'userWithoutRole', 'suspendedCompany'],
  authenticated: ['tradesperson', 'company', 'userWithoutRole'],
  tradesperson: ['tradesperson', 'newTradesperson'],
  company: ['company', 'newCompany'],
};

const server = await createTestServer();
await server.start();
server.clock.setNow('2030-01-15T12:00:00Z');
const { callers, knownValues } = await createFuzzingFixture(server);
const restoreSnapshot = await createSnapshot(server);

const routes = [];
const httpServer = createServer(server.dependencies);
httpServer.addHook('onRoute', (route) => {
  if (route.method !== 'HEAD') routes.push(route);
});
await httpServer.ready();

afterEach(() => {
  server.errorReporter.reports.length = 0;
});

afterAll(async () => {
  await httpServer.close();
  await server.stop();
  await server.destroy();
});

async function expectNoServerError(caller, request) {
  const response = await httpServer.inject({ ...request, headers: { ...caller.headers, ...request.headers } });

  expect(server.errorReporter.reports).toEqual([]);
  expect(response.statusCode).toBeLessThan(500);
}

async function fuzzRoute(route) {
  const validRequest = createValidRequestArbitrary(route, knownValues);
  const anyRequest = fc.oneof(validRequest, createInvalidRequestArbitrary(route, knownValues));
  const admittedCallers = callers.filter(({ name }) => ADMITTED_CALLER_NAMES[route.config.access].includes(name));

  for (const caller of callers) {
    await fc.assert(
      fc.asyncProperty(fc.constant(caller), validRequest, expectNoServerError),
      getPropertyParameters(1, route.url + caller.name),
    );
  }
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...admittedCallers), fc.noBias(anyRequest), expectNoServerError),
    getPropertyParameters(RUN_COUNT, route.url),
  );
}

it.each(routes.filter((route) => route.method === 'GET'))('GET $url causes no server error', fuzzRoute);

it.for(routes.filter((route) => route.method !== 'GET'))(
  '$method $url causes no server error and no failing job',
  async (route, { onTestFinished }) => {
    onTestFinished(restoreSnapshot);

    await fuzzRoute(route);
    await server.runJobs();

    expect(server.errorReporter.reports).toEqual([]);
  },
);
