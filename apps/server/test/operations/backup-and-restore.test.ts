import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDatabase, dropDatabase } from '@fach/dev-server/local-databases';
import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import { expect, it, onTestFinished } from 'vitest';
import { createDocument, createLink } from '../factories/file-factories.ts';
import { createTradesperson } from '../factories/profile-factories.ts';
import { REPOSITORY_DIRECTORY } from '../start-process.ts';
import { createDeployment, createTemporaryDirectory } from './create-deployment.ts';
import { waitForNextPush } from './inspect-pushes.ts';
import { listIntegrityViolations } from './list-integrity-violations.ts';
import { startMixedLoad } from './start-mixed-load.ts';

/** Runs the first shell block under `heading` in docs/operations.md. */
async function runDocumentedCommands(heading, variables) {
  const manual = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/operations.md'), 'utf8');
  const [, section] = manual.split(`# ${heading}\n`);
  const [, script] = /```sh\n(.*?)```/s.exec(section);
  await promisify(execFile)('sh', ['-euc', script], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...variables },
  });
}

/** Backs up `deployment`, and returns a new deployment that is restored from the backup. */
async function backUpAndRestore(deployment) {
  const BACKUP_DIRECTORY = await createTemporaryDirectory();
  await runDocumentedCommands('Backup', { ...deployment.environment, BACKUP_DIRECTORY });

  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const restoredDeployment = await createDeployment({ databaseUrl });
  await runDocumentedCommands('Restore', { ...restoredDeployment.environment, BACKUP_DIRECTORY });
  return restoredDeployment;
}

it('serves a document to an existing session after a restore', async () => {
  const deployment = await createDeployment();
  await deployment.startApi();
  const tradesperson = await createTradesperson(deployment);
  const content = createSamplePdf('Welding certificate');
  const document = await createDocument(tradesperson, { content });

  const restoredDeployment = await backUpAndRestore(deployment);

  await restoredDeployment.startApi();
  const client = restoredDeployment.createClient(tradesperson.token);
  const link = await createLink({ client }, `/documents/${document.id}`);
  expect(await client.get(new URL(link.url).pathname)).toMatchObject({ status: 200, body: content });
});

it('restores every earlier write and the queued jobs from a backup that was taken under load', async () => {
  const deployment = await createDeployment();
  await deployment.startApi();
  const load = await startMixedLoad(deployment);
  const resultsBeforeBackup = [...load.results];

  const restoredDeployment = await backUpAndRestore(deployment);

  expect(await listIntegrityViolations(restoredDeployment, { results: resultsBeforeBackup })).toEqual([]);
  await Promise.all([waitForNextPush(restoredDeployment), restoredDeployment.startWorker()]);
});
