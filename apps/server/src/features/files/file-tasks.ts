import { subtractDuration } from '@fach/domain/dates/durations';
import { idSchema } from '@fach/domain/ids/id-schemas';
import { z } from 'zod';
import { defineTask, type Task } from '../../jobs/task.ts';
import { deleteUnreferencedFiles, deleteUnreferencedFilesTask } from './delete-unreferenced-files.ts';

/** An upload stores its file before its row, so a recent file without a row may belong to a running request. */
const MIN_ORPHAN_AGE = { days: 1 };
const BATCH_SIZE = 1000;

/** Deletes the files that an upload left when its process, the database or the store failed. */
const purgeOrphanedFilesTask = defineTask({
  name: 'purge_orphaned_files',
  schedule: '40 2 * * *',
  payloadSchema: z.object({}),
  async run(dependencies) {
    const cutoff = subtractDuration(dependencies.clock.getNow(), MIN_ORPHAN_AGE);
    let fileKeys: string[] = [];
    for await (const { fileKey, modifiedAt } of dependencies.fileStore.listFiles()) {
      // A name that is not a UUID was not written by this server.
      if (modifiedAt < cutoff && idSchema.safeParse(fileKey).success) {
        fileKeys.push(fileKey);
      }
      if (fileKeys.length === BATCH_SIZE) {
        await deleteUnreferencedFiles(dependencies, fileKeys);
        fileKeys = [];
      }
    }
    await deleteUnreferencedFiles(dependencies, fileKeys);
  },
});

export const FILE_TASKS: Task[] = [deleteUnreferencedFilesTask, purgeOrphanedFilesTask];
