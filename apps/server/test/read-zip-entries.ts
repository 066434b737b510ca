import { inflateRawSync } from 'node:zlib';

const END_RECORD_BYTES = 22;
const DIRECTORY_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;

function readEntryContent(localEntry) {
  const nameLength = localEntry.readUInt16LE(26);
  const extraFieldLength = localEntry.readUInt16LE(28);
  return inflateRawSync(localEntry.subarray(LOCAL_HEADER_BYTES + nameLength + extraFieldLength));
}

/** Returns the contents by path of a ZIP archive that has deflated entries and no comments. */
export function readZipEntries(archive) {
  const endRecord = archive.subarray(-END_RECORD_BYTES);
  const entries = {};
  let directory = archive.subarray(endRecord.readUInt32LE(16), -END_RECORD_BYTES);
  while (directory.length > 0) {
    const nameEnd = DIRECTORY_HEADER_BYTES + directory.readUInt16LE(28);
    const extraFieldLength = directory.readUInt16LE(30);
    const localEntry = archive.subarray(directory.readUInt32LE(42));
    entries[directory.toString('utf8', DIRECTORY_HEADER_BYTES, nameEnd)] = readEntryContent(localEntry);
    directory = directory.subarray(nameEnd + extraFieldLength);
  }
  return entries;
}
