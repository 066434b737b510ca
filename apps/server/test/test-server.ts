import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { dropDatabase } from '@fach/dev-server/local-databases';
import { createLocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { createServer } from '../src/create-server.ts';
import { createConnectionPool, createDatabase } from '../src/database/database.ts';
import { createRunnerOptions } from '../src/jobs/create-runner-options.ts';
import { createLogger } from '../src/logging/create-logger.ts';
import { TASKS } from '../src/tasks.ts';
import { createTestClient } from './create-test-client.ts';
import { copyTemplateDatabase } from './template-database.ts';

// Longer than in production, so that a busy machine causes no 503.
const DATABASE_TIMEOUT_SECONDS = 20;
const HANDLER_TIMEOUT_MS = 3000;

async function listEmptyTables(database) {
  const { rows } = await sql`
    select tablename from pg_tables where schemaname = 'public' and pg_relation_size(format('%I.%I', schemaname, tablename)) = 0
  `.execute(database);
  return rows.map((row) => row.tablename);
}

/** Foreign keys are checked at the end of a statement, so one statement can empty the tables in any order. */
async function deleteAllRows(database, tableNames) {
  const deletions = tableNames.map((name) => sql`${sql.id(`deleted_${name}`)} as (delete from ${sql.id(name)})`);
  await sql`with ${sql.join(deletions)} delete from graphile_worker._private_jobs`.execute(database);
}

async function hasDueJobs(database) {
  const { rows } = await sql`
    select id from graphile_worker.jobs where run_at <= now() and locked_at is null and attempts < max_attempts
  `.execute(database);
  return rows.length > 0;
}

/** A handler keeps running after its connection is closed. The returned function waits for those still running. */
function trackHandlers(httpServer) {
  const pendingRequests = new Set();
  httpServer.addHook('onRequest', async (request) => void pendingRequests.add(request));
  httpServer.addHook('onSend', async (request) => void pendingRequests.delete(request));
  return async () => {
    const timeoutSignal = AbortSignal.timeout(HANDLER_TIMEOUT_MS);
    while (pendingRequests.size > 0 && !timeoutSignal.aborted) {
      await wait(5);
    }
  };
}

/**
 * The real server on a loopback port, with a database of its own and fakes for the other services.
 * `start` and `stop` surround each test; `start` also sets the dependencies (`clock`, `mailer`, …) as properties.
 */
export async function createTestServer({ environment = {}, databaseTimeoutSeconds = DATABASE_TIMEOUT_SECONDS } = {}) {
  const databaseUrl = await copyTemplateDatabase();
  const database = createDatabase(createConnectionPool(databaseUrl, { timeoutSeconds: databaseTimeoutSeconds }));
  // The tables that a migration fills keep their rows between tests.
  const dataTableNames = await listEmptyTables(database);
  let httpServer;
  let waitForHandlers;

  const server = {
    async start() {
      const fileDirectory = await mkdtemp(path.join(tmpdir(), 'fach-files-'));
      const logLines = [];
      const dependencies = {
        ...createLocalDependencies(
          { DATABASE_URL: databaseUrl, FILE_DIRECTORY: fileDirectory, ...environment },
          database,
        ),
        logger: createLogger('info', { write: (line) => logLines.push(line) }),
      };
      httpServer = createServer(dependencies);
      waitForHandlers = trackHandlers(httpServer);
      const url = await httpServer.listen({ host: '127.0.0.1', port: 0 });
      dependencies.config.PUBLIC_URL = url;
      Object.assign(server, dependencies, { dependencies, url, fileDirectory, logLines });
    },

    async stop() {
      httpServer.server.closeAllConnections();
      await httpServer.close();
      await waitForHandlers();
      await deleteAllRows(database, dataTableNames);
      await rm(server.fileDirectory, { recursive: true, force: true });
    },

    async destroy() {
      await database.destroy();
      await dropDatabase(databaseUrl);
    },

    createClient: (token?) => createTestClient(server.url, token),

    /** Runs every job that is due on `server.clock`, and the jobs that those enqueue. */
    async runJobs() {
      await sql`update graphile_worker._private_jobs set run_at = least(run_at, now()) where run_at <= ${server.clock.getNow()}`.execute(
        database,
      );
      // runOnce can stop early, because it requests the next job before the previous one has unlocked its named queue.
      while (await hasDueJobs(database)) {
        await runOnce(createRunnerOptions(server.dependencies));
      }
    },

    /** Runs a scheduled task once. */
    runTask: (taskName) => TASKS.find((task) => task.name === taskName).run(server.dependencies, {}),
  };
  return server;
}
