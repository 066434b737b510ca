import sharp from 'sharp';

/** Returns a sharp pipeline of one colour; the caller chooses the format. */
export function createTestImage(width = 400, height = 200, background = 'gray') {
  return sharp({ create: { width, height, channels: 4, background } });
}
