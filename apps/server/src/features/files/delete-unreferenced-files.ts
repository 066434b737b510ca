import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { defineTask } from '../../jobs/task.ts';

/** Deletes those of `fileKeys` that no row refers to. */
export async function deleteUnreferencedFiles(
  { database, fileStore }: Dependencies,
  fileKeys: string[],
): Promise<void> {
  if (fileKeys.length === 0) {
    return;
  }
  const references = await database
    .selectFrom('fileReferences')
    .select('fileKey')
    .where('fileKey', 'in', fileKeys)
    .execute();
  const referencedKeys = new Set(references.map((reference) => reference.fileKey));
  for (const fileKey of fileKeys) {
    if (!referencedKeys.has(fileKey)) {
      await fileStore.deleteFile(fileKey);
    }
  }
}

export const deleteUnreferencedFilesTask = defineTask({
  name: 'delete_unreferenced_files',
  payloadSchema: z.object({ fileKeys: z.array(z.string()) }),
  run: (dependencies, { fileKeys }) => deleteUnreferencedFiles(dependencies, fileKeys),
});

/** Call it in the transaction that removes references to `removedKeys`, so that a rollback loses no file. */
export async function enqueueFileDeletion(transaction: Database, removedKeys: (string | null)[]): Promise<void> {
  const fileKeys = [...new Set(removedKeys)].filter((fileKey) => fileKey !== null);
  if (fileKeys.length > 0) {
    await enqueueJob(transaction, deleteUnreferencedFilesTask, { fileKeys });
  }
}
