import type { CvUploadFields } from '@fach/domain/cv/cv-file-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { inspectUpload } from '../files/inspect-upload.ts';
import { createFileFromPath } from '../files/new-file.ts';
import { storeUpload } from '../files/store-upload.ts';
import { lockProfile } from '../profiles/lock-profile.ts';
import { deleteCv } from './delete-cv.ts';
import { getOwnCv } from './get-own-cv.ts';

/** Stores the PDF at `uploadPath` in place of the user's previous CV. */
export async function uploadCv(
  dependencies: Dependencies,
  userId: string,
  uploadPath: string,
  fields: CvUploadFields,
): Promise<void> {
  const { sizeBytes } = await inspectUpload(uploadPath, ['application/pdf']);
  const file = createFileFromPath(uploadPath, sizeBytes);
  const generatedAt = dependencies.clock.getNow();

  await storeUpload(dependencies, userId, [file], async (transaction) => {
    // Submitting an application locks the profile too, so it attaches either the previous CV or this one.
    await lockProfile(transaction, userId);
    const currentCv = await getOwnCv({ ...dependencies, database: transaction }, userId);
    const { locale, contentHash = currentCv.contentHash } = fields;
    // Earlier content may list a document that has been restricted since.
    const requiresApplication = contentHash !== currentCv.contentHash;

    await deleteCv(transaction, userId);
    await transaction
      .insertInto('cvFiles')
      .values({ userId, fileKey: file.fileKey, locale, contentHash, requiresApplication, generatedAt })
      .execute();
    return 'saved';
  });
}
