import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '@fach/domain/files/file-schemas';
import { expect, it } from 'vitest';

/** Defines the tests that every `FileStore` must pass. */
export function defineFileStoreContractTests(fileStore) {
  async function storeContent(content = Buffer.from('content')) {
    const fileKey = randomUUID();
    await fileStore.putFile(fileKey, Readable.from(content), content.length);
    return fileKey;
  }

  it.each([1, MAX_FILE_BYTES])('returns the %i bytes that it stored', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);

    const fileKey = await storeContent(content);

    expect(content.equals(await buffer(await fileStore.getFile(fileKey)))).toBe(true);
  });

  it('returns null for an unknown key', async () => {
    expect(await fileStore.getFile(randomUUID())).toBeNull();
  });

  it('stores nothing when the content stream fails', async () => {
    async function* generateChunks() {
      yield Buffer.alloc(100_000);
      throw new Error('the source failed');
    }
    const fileKey = randomUUID();

    await expect(fileStore.putFile(fileKey, Readable.from(generateChunks()), 200_000)).rejects.toThrow();

    expect(await fileStore.getFile(fileKey)).toBeNull();
  });

  it('deletes a file', async () => {
    const fileKey = await storeContent();

    await fileStore.deleteFile(fileKey);

    expect(await fileStore.getFile(fileKey)).toBeNull();
  });

  it('accepts the deletion of an unknown key', async () => {
    await expect(fileStore.deleteFile(randomUUID())).resolves.toBeUndefined();
  });

  it('lists a file with its modification time', async () => {
    const fileKey = await storeContent();

    expect(await Array.fromAsync(fileStore.listFiles())).toContainEqual({ fileKey, modifiedAt: expect.any(Date) });
  });
}
