import { MAX_IMAGE_MEGAPIXELS } from '@fach/domain/files/file-schemas';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError } from '../../http/api-error.ts';
import { createUnreadableFileError } from './inspect-upload.ts';

/** An interlaced image is decoded whole, at up to 8 bytes a pixel. Any other is decoded a few rows at a time. */
const MAX_INTERLACED_MEGAPIXELS = 13;
/** The decoder's buffers grow with the length of a row: a PNG of 10,000,000x5 pixels would take 7 GB. */
const MAX_SIDE_PIXELS = 20_000;

// No image is decoded twice, so libvips' cache would only hold memory and deleted temporary files.
sharp.cache(false);

function throwDecodingError(error: unknown): never {
  throw createUnreadableFileError('damaged_file', `the image cannot be decoded: ${String(error)}`);
}

function enforcePixelLimit({ width, height, isProgressive }: Metadata): void {
  const limit = isProgressive ? MAX_INTERLACED_MEGAPIXELS : MAX_IMAGE_MEGAPIXELS;
  if (width * height > limit * 1_000_000 || Math.max(width, height) > MAX_SIDE_PIXELS) {
    const detail = `image size ${width}x${height} exceeds ${limit} megapixels or MAX_SIDE_PIXELS ${MAX_SIDE_PIXELS}`;
    throw new ApiError('file_too_large', detail, {
      errors: [{ path: 'file', code: 'too_many_pixels', limit }],
    });
  }
}

/** Decodes `input`, applies its EXIF orientation, and encodes it as `configureOutput` says, with no metadata. */
export async function convertImage(input: string | Buffer, configureOutput: (image: Sharp) => Sharp): Promise<Buffer> {
  // `metadata` reads only the header, so an oversized image is refused before any pixel is allocated.
  enforcePixelLimit(await sharp(input, { limitInputPixels: false }).metadata().catch(throwDecodingError));
  // The default, `warning`, refuses the readable JPEG files of some phone cameras.
  const image = sharp(input, { failOn: 'error' }).autoOrient();
  return configureOutput(image).toBuffer().catch(throwDecodingError);
}
