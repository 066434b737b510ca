import { MAX_IMAGE_MEGAPIXELS } from '@fach/domain/files/file-schemas';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/api-error.ts';
import { createUnreadableFileError } from './inspect-upload.ts';

// No image is decoded twice, so libvips' cache would only hold memory and deleted temporary files.
sharp.cache(false);

function throwDecodingError(error: unknown): never {
  throw createUnreadableFileError('damaged_file', `the image cannot be decoded: ${String(error)}`);
}

/** Decodes `input`, applies its EXIF orientation, and encodes it as `configureOutput` says, with no metadata. */
export async function convertImage(input: string | Buffer, configureOutput: (image: Sharp) => Sharp): Promise<Buffer> {
  // `metadata` reads only the header, so an oversized image is refused before any pixel is allocated.
  const { width, height } = await sharp(input, { limitInputPixels: false }).metadata().catch(throwDecodingError);
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new ApiError('file_too_large', `${width}x${height} exceeds MAX_IMAGE_MEGAPIXELS ${MAX_IMAGE_MEGAPIXELS}`, {
      errors: [{ path: 'file', code: 'too_many_pixels', limit: MAX_IMAGE_MEGAPIXELS }],
    });
  }
  // The default, `warning`, refuses the readable JPEG files of some phone cameras.
  const image = sharp(input, { failOn: 'error' }).autoOrient();
  return configureOutput(image).toBuffer().catch(throwDecodingError);
}
