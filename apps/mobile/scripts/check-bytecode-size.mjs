import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 8_000_000;
const PLATFORMS = ['android', 'ios'];

const exportDirectory = path.join(import.meta.dirname, '../dist');
const { fileMetadata } = JSON.parse(await readFile(path.join(exportDirectory, 'metadata.json'), 'utf8'));

for (const platform of PLATFORMS) {
  const { size: sizeBytes } = await stat(path.join(exportDirectory, fileMetadata[platform].bundle));
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    console.error(`${platform}: sizeBytes ${sizeBytes} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${sizeBytes} of ${MAX_BYTECODE_BYTES} bytes`);
  }
}
