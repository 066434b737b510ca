import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Bit depth 1, greyscale, and the default compression, filter and interlace methods. */
const PIXEL_FORMAT = Buffer.from([1, 0, 0, 0, 0]);

function encodeUint32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

function encodeChunk(type, ...parts) {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([encodeUint32(content.length - type.length), content, encodeUint32(crc32(content))]);
}

/** Returns a valid black PNG with one bit per pixel. It is far quicker than sharp for hundreds of megapixels. */
export function createBlankPng(width, height) {
  const rowSizeBytes = 1 + Math.ceil(width / 8);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', encodeUint32(width), encodeUint32(height), PIXEL_FORMAT),
    encodeChunk('IDAT', deflateSync(Buffer.alloc(rowSizeBytes * height))),
    encodeChunk('IEND'),
  ]);
}
