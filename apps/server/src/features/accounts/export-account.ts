import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipArchive } from 'archiver';
import type { Dependencies } from '../../dependencies.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits.ts';
import type { FileStore } from '../../ports/file-store.ts';
import { openStoredFile } from '../files/open-stored-file.ts';
import { listUserFiles } from '../files/user-files.ts';
import { getUserById } from './account-queries.ts';
import { listAccountRecords } from './list-account-records.ts';

const EXPORT_LIMIT: RateLimit = { name: 'exports_per_hour', maxCount: 10, window: { hours: 1 } };

/** Storage keys and hashes, which mean nothing outside the server. */
const INTERNAL_COLUMNS = new Set(['contentHash', 'fileKey', 'logoKey', 'thumbnailKey']);

interface ExportContent {
  json: string;
  files: Awaited<ReturnType<typeof listUserFiles>>;
}

async function readExportContent({ config, database }: Dependencies, userId: string): Promise<ExportContent> {
  const user = await getUserById(database, userId);
  const data = {
    // The notice states the purposes, recipients and retention periods that accompany a copy under GDPR Art. 15.
    privacyNoticeUrl: `${config.PUBLIC_URL}/legal/privacy?locale=${user.locale}`,
    user,
    ...(await listAccountRecords(database, user)),
  };
  return {
    json: JSON.stringify(data, (key, value: unknown) => (INTERNAL_COLUMNS.has(key) ? undefined : value), 2),
    files: await listUserFiles(database, userId),
  };
}

/** Has one stored file open at a time, and closes it if the client disconnects. */
async function writeArchive(archive: ZipArchive, fileStore: FileStore, { json, files }: ExportContent): Promise<void> {
  const abortController = new AbortController();
  archive.once('close', () => abortController.abort());

  // The files come first, so that an unavailable store fails the request before its status is sent.
  for (const { fileKey, archivePath } of files) {
    const content = addAbortSignal(abortController.signal, await openStoredFile(fileStore, fileKey));
    archive.append(content, { name: archivePath });
    await finished(content);
  }
  await archive.append(json, { name: 'data.json' }).finalize();
}

/** Returns a ZIP archive of the account's records and files. */
export async function exportAccount(dependencies: Dependencies, userId: string): Promise<Readable> {
  await consumeRateLimit(dependencies.database, EXPORT_LIMIT, userId, dependencies.clock.getNow());
  const content = await readExportContent(dependencies, userId);

  // PDFs and images are already compressed, so a higher level would only cost time.
  const archive = new ZipArchive({ zlib: { level: 1 } });
  writeArchive(archive, dependencies.fileStore, content).catch((error: unknown) => archive.destroy(error as Error));
  return archive;
}
