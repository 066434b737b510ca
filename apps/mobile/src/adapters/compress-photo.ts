import { File } from 'expo-file-system';
import { Image } from 'react-native-compressor';
import type { PickedFile } from '../ports/file-picker.ts';

/** About 200 dpi on an A4 page, which keeps small print readable. The library's default gives 110. */
const MAX_SIDE_PIXELS = 2400;

export async function compressPhoto(photo: PickedFile): Promise<PickedFile> {
  const uri = await Image.compress(photo.uri, {
    // The manual method would enlarge a smaller photo.
    compressionMethod: 'auto',
    maxWidth: MAX_SIDE_PIXELS,
    maxHeight: MAX_SIDE_PIXELS,
  });
  // On Android the compressor returns `file:/…`, which `File` normalizes to `file:///…`.
  const file = new File(uri);
  return { ...photo, uri: file.uri, sizeBytes: file.size };
}
