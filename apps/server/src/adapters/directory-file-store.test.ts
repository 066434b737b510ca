import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, expect, it } from 'vitest';
import { defineFileStoreContractTests } from '../../test/file-store-contract.ts';
import { createDirectoryFileStore } from './directory-file-store.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'fach-store-'));
const fileStore = createDirectoryFileStore(directory);

afterAll(() => rm(directory, { recursive: true }));

defineFileStoreContractTests(fileStore);

it('lists no files before the directory exists', async () => {
  const newFileStore = createDirectoryFileStore(path.join(directory, 'missing'));

  expect(await Array.fromAsync(newFileStore.listFiles())).toEqual([]);
});

it('makes a file readable only by its owner', async () => {
  const fileKey = randomUUID();

  await fileStore.putFile(fileKey, Readable.from('content'), 7);

  expect((await stat(path.join(directory, fileKey))).mode & 0o777).toBe(0o600);
});
