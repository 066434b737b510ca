import { MAX_IMAGE_MEGAPIXELS } from '@fach/domain/files/file-schemas';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError } from '../../http/api-error.ts';
import { createUnreadableFileError } from './inspect-upload.ts';

/** JPEG's own limit. The decoder's buffers grow with the length of a row: a PNG of 10,000,000x5 pixels takes 7 GB. */
const MAX_SIDE_PIXELS = 65_500;
/** Includes every photo that the app has compressed. A larger image can take 500 MB, so it waits in the queue. */
const MAX_UNQUEUED_PIXEL_COUNT = 6_000_000;

/** Settles when the last queued conversion has ended. There is one queue per process, whose memory it bounds. */
let conversionQueue: Promise<unknown> = Promise.resolve();

// No image is decoded twice, so libvips' cache would only hold memory and deleted temporary files.
sharp.cache(false);

function throwDecodingError(error: unknown): never {
  throw createUnreadableFileError('damaged_file', `the image cannot be decoded: ${String(error)}`);
}

function enforcePixelLimit({ width, height }: Metadata): void {
  const limit = MAX_IMAGE_MEGAPIXELS;
  if (width * height > limit * 1_000_000 || Math.max(width, height) > MAX_SIDE_PIXELS) {
    const detail = `image size ${width}x${height} exceeds ${limit} megapixels or MAX_SIDE_PIXELS ${MAX_SIDE_PIXELS}`;
    throw new ApiError('file_too_large', detail, {
      errors: [{ path: 'file', code: 'too_many_pixels', limit }],
    });
  }
}

function enqueueConversion(image: Sharp): Promise<Buffer> {
  const conversion = conversionQueue.then(() => image.toBuffer());
  conversionQueue = Promise.allSettled([conversion]);
  return conversion;
}

/** Decodes `input`, applies its EXIF orientation, and encodes it as `configureOutput` says, with no metadata. */
export async function convertImage(input: string | Buffer, configureOutput: (image: Sharp) => Sharp): Promise<Buffer> {
  // `metadata` reads only the header, so an oversized image is refused before any pixel is allocated.
  const metadata = await sharp(input, { limitInputPixels: false }).metadata().catch(throwDecodingError);
  enforcePixelLimit(metadata);
  // The default, `warning`, refuses the readable JPEG files of some phone cameras.
  const image = configureOutput(sharp(input, { failOn: 'error' }).autoOrient());
  const isLarge = metadata.width * metadata.height > MAX_UNQUEUED_PIXEL_COUNT;
  const conversion = isLarge ? enqueueConversion(image) : image.toBuffer();
  return conversion.catch(throwDecodingError);
}
