import { mimeTypeSchema } from '@fach/domain/files/file-schemas';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../ports/file-picker.ts';

// Both pickers may omit the size, so it is read from the file.

function toPickedPhoto({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  const asset = assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, sizeBytes: new File(asset.uri).size, name: null, mimeType: asset.mimeType ?? 'image/jpeg' };
}

async function takePhoto(): Promise<PickedFile | 'permission_denied' | null> {
  const { granted: isGranted } = await ImagePicker.requestCameraPermissionsAsync();
  return isGranted ? toPickedPhoto(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })) : 'permission_denied';
}

/** The system photo picker needs no permission. */
async function pickPhoto(): Promise<PickedFile | null> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    // Otherwise iOS returns HEIC, which the server refuses.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return toPickedPhoto(result);
}

async function pickDocument(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypeSchema.options, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, sizeBytes: new File(asset.uri).size, name: asset.name, mimeType: asset.mimeType ?? null };
}

const PICKERS = { camera: takePhoto, library: pickPhoto, files: pickDocument };

export function createExpoFilePicker(): FilePicker {
  return {
    pickFile: async (source) => (await PICKERS[source]()) ?? 'cancelled',
    async takePendingPhoto() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? toPickedPhoto(result) : null;
    },
  };
}
