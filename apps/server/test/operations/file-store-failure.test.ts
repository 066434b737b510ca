import { utimes } from 'node:fs/promises';
import path from 'node:path';
import { subtractDuration } from '@fach/domain/dates/durations';
import { expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/enqueue-job.ts';
import { createDocument, listStoredKeys, postDocument } from '../factories/file-factories.ts';
import { createTradesperson } from '../factories/profile-factories.ts';
import { countRows } from './count-rows.ts';
import { createDeployment } from './create-deployment.ts';
import { listIntegrityViolations } from './list-integrity-violations.ts';
import { lockTable } from './lock-table.ts';
import { countOutcomes } from './measure-request.ts';
import { startMixedLoad } from './start-mixed-load.ts';
import { getS3Variables, startS3Server } from './start-s3-server.ts';

it('returns 503 for an upload and creates no record while the file store is full', async () => {
  const s3Server = await startS3Server();
  const deployment = await createDeployment({ variables: getS3Variables(s3Server.url) });
  await deployment.startApi();
  const load = await startMixedLoad(deployment);

  s3Server.isFull = true;
  await load.waitForOutcome('storage_unavailable', ['upload']);
  await load.waitForOutcome('success', ['publish', 'apply', 'decide']);
  await load.stop();

  const uploadOutcomes = countOutcomes(load.results.filter((result) => result.action === 'upload'));
  expect(uploadOutcomes).toEqual({
    success: await countRows(deployment, 'documents'),
    storage_unavailable: load.listFailures().length,
  });
  expect(await listIntegrityViolations(deployment, load)).toEqual([]);
});

it('deletes the file of an upload whose record was not committed, after a day', async () => {
  const deployment = await createDeployment();
  await Promise.all([deployment.startApi(), deployment.startWorker()]);
  const tradesperson = await createTradesperson(deployment);
  await createDocument(tradesperson);
  const referencedKeys = await listStoredKeys(deployment);
  // The insert times out after the file is stored.
  const unlockTable = await lockTable(deployment, 'documents');
  await postDocument(tradesperson);
  await unlockTable();
  const storedKeys = await listStoredKeys(deployment);
  const modifiedAt = subtractDuration(new Date(), { hours: 26 });
  await Promise.all(storedKeys.map((key) => utimes(path.join(deployment.fileDirectory, key), modifiedAt, modifiedAt)));

  await enqueueJob(deployment.database, { name: 'purge_orphaned_files' }, {});

  expect(storedKeys).toHaveLength(2);
  await expect.poll(() => listStoredKeys(deployment)).toEqual(referencedKeys);
});
