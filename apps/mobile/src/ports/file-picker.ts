export type FileSource = 'camera' | 'library' | 'files';

export interface PickedFile {
  uri: string;
  sizeBytes: number;
  /** `null` for a photo, whose name means nothing to the user. */
  name: string | null;
  /** What the picker reports. The server detects the real type. */
  mimeType: string | null;
}

export interface FilePicker {
  pickFile: (source: FileSource) => Promise<PickedFile | 'cancelled' | 'permission_denied'>;
  /** Returns, once, the photo of a pick during which Android destroyed the app. */
  takePendingPhoto: () => Promise<PickedFile | null>;
}
