import type { Dependencies } from '../../dependencies.ts';
import { convertImage } from '../files/convert-image.ts';
import { inspectUpload } from '../files/inspect-upload.ts';
import { createFileFromBuffer } from '../files/new-file.ts';
import { storeUpload } from '../files/store-upload.ts';
import { setLogoKey } from './set-logo-key.ts';

/** The app's 44-point avatar on a screen with 3 pixels per point. */
const LOGO_SIDE_PIXELS = 132;

export async function uploadLogo(dependencies: Dependencies, companyId: string, uploadPath: string): Promise<void> {
  await inspectUpload(uploadPath, ['image/jpeg', 'image/png']);
  // A wide logo is padded and never cropped. The white background keeps a dark logo visible in dark mode.
  const content = await convertImage(uploadPath, (image) =>
    image
      .resize(LOGO_SIDE_PIXELS, LOGO_SIDE_PIXELS, { fit: 'contain', background: 'white' })
      .flatten({ background: 'white' })
      .webp({ preset: 'icon', quality: 90 }),
  );
  const file = createFileFromBuffer(content);
  await storeUpload(dependencies, companyId, [file], async (transaction) => {
    await setLogoKey(transaction, companyId, file.fileKey);
    return 'saved';
  });
}
