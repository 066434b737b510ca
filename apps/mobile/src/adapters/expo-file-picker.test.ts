import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { createExpoFilePicker } from './expo-file-picker.ts';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 2048;
  },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };
const { pickFile, takePendingPhoto } = createExpoFilePicker();

beforeEach(() => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it.each(['camera', 'library', 'files'])('reports a cancelled pick from the source %s', async (source) => {
  expect(await pickFile(source)).toBe('cancelled');
});

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickFile('camera')).toBe('permission_denied');
});

it('asks the photo library for a compatible format', async () => {
  await pickFile('library');

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

it('reads the size from the file when the picker omits it', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///scan.pdf', name: 'scan.pdf' }] });

  expect(await pickFile('files')).toEqual({
    uri: 'file:///scan.pdf',
    name: 'scan.pdf',
    sizeBytes: 2048,
    mimeType: null,
  });
});

it('returns no pending photo after a failed pick', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED', message: 'failed' });

  expect(await takePendingPhoto()).toBeNull();
});
