import { type MimeType, mimeTypeSchema } from '@fach/domain/files/file-schemas';
import { convertImage } from '../files/convert-image.ts';
import { inspectUpload } from '../files/inspect-upload.ts';
import { createFileFromBuffer, createFileFromPath, type NewFile } from '../files/new-file.ts';

/** 300 dpi on an A4 page. */
const MAX_IMAGE_SIDE_PIXELS = 3508;
const THUMBNAIL_SIDE_PIXELS = 128;
const JPEG_QUALITY = 85;

interface DocumentFiles {
  mimeType: MimeType;
  file: NewFile;
  thumbnail?: NewFile;
}

/** Leaves a PDF unchanged. An image is encoded again, upright and without metadata, and gets a thumbnail. */
export async function prepareDocumentFiles(uploadPath: string): Promise<DocumentFiles> {
  const { mimeType, sizeBytes } = await inspectUpload(uploadPath, mimeTypeSchema.options);
  if (mimeType === 'application/pdf') {
    return { mimeType, file: createFileFromPath(uploadPath, sizeBytes) };
  }

  const content = await convertImage(uploadPath, (image) => {
    image.resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true });
    return mimeType === 'image/png' ? image.png() : image.jpeg({ quality: JPEG_QUALITY });
  });
  const thumbnail = await convertImage(content, (image) =>
    image
      .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, { fit: 'inside' })
      .flatten({ background: 'white' })
      .jpeg(),
  );
  return { mimeType, file: createFileFromBuffer(content), thumbnail: createFileFromBuffer(thumbnail) };
}
