import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createS3FileStore } from '../../src/adapters/s3-file-store.ts';
import { defineFileStoreContractTests } from '../file-store-contract.ts';
import { startSeaweedFs } from './start-seaweedfs.ts';

const { config, stopServer } = await startSeaweedFs();

afterAll(stopServer);

defineFileStoreContractTests(createS3FileStore(config));

/** Returns the URL of a server that accepts requests and never responds. */
async function startUnresponsiveServer() {
  const httpServer = createServer((request) => request.resume()).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return `http://127.0.0.1:${httpServer.address().port}`;
}

it('does not report refused credentials as a missing file', async () => {
  const fileStore = createS3FileStore({ ...config, S3_SECRET_ACCESS_KEY: 'wrong-secret-key' });

  await expect(fileStore.getFile(randomUUID())).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
});

it.each([
  ['putFile', (fileStore) => fileStore.putFile(randomUUID(), Readable.from('content'), 7)],
  ['getFile', (fileStore) => fileStore.getFile(randomUUID())],
])('rejects %s with a timeout when the service does not respond', async (_methodName, callStore) => {
  const fileStore = createS3FileStore({ ...config, S3_ENDPOINT: await startUnresponsiveServer() });

  await expect(callStore(fileStore)).rejects.toMatchObject({ name: 'TimeoutError' });
});
