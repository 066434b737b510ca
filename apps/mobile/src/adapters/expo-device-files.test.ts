import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createExpoDeviceFiles } from './expo-device-files.ts';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/print.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MockEntry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create() {}
  }
  for (const methodName of ['canPreview', 'move', 'preview', 'upload', 'writableStream']) {
    MockEntry.prototype[methodName] = jest.fn();
  }
  return { Directory: MockEntry, File: MockEntry, Paths: { cache: 'file:///cache' }, UploadType: { MULTIPART: 1 } };
});

const deviceFiles = createExpoDeviceFiles();

beforeEach(() => jest.clearAllMocks());

it('prints on A4', async () => {
  await deviceFiles.printPdf('<p>CV</p>', 'CV.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
});

it('passes margins only on iOS', async () => {
  await deviceFiles.printPdf('<p>CV</p>', 'CV.pdf');

  const [options] = printToFileAsync.mock.lastCall;
  expect('margins' in options).toBe(Platform.OS === 'ios');
});

it('moves the printed file to the requested name', async () => {
  const fileUri = await deviceFiles.printPdf('<p>CV</p>', 'CV Marek Sowa.pdf');

  expect(fileUri).toMatch(/\/CV Marek Sowa\.pdf$/);
  expect(File.prototype.move).toHaveBeenCalledWith({ uri: fileUri });
});

it('replaces the characters of a file name that Android rejects in a URI', async () => {
  const fileUri = await deviceFiles.printPdf('<p>CV</p>', 'CV Marek [TIG].pdf');

  expect(fileUri).toMatch(/\/CV Marek _TIG_\.pdf$/);
});

it('streams a response into the file', async () => {
  const fileStream = Symbol('fileStream');
  const response = { body: { pipeTo: jest.fn() } };
  File.prototype.writableStream.mockReturnValue(fileStream);

  await deviceFiles.saveResponse(response, 'scan.pdf');

  expect(response.body.pipeTo).toHaveBeenCalledWith(fileStream);
});

it('uploads the fields in a multipart body', async () => {
  await deviceFiles.uploadFile({
    method: 'PUT',
    url: 'https://api.example/me/cv',
    fileUri: 'file:///cv.pdf',
    fields: { locale: 'de' },
  });

  expect(File.prototype.upload).toHaveBeenCalledWith(
    'https://api.example/me/cv',
    expect.objectContaining({ httpMethod: 'PUT', uploadType: 1, parameters: { locale: 'de' } }),
  );
});

it('previews a file that the phone can display', async () => {
  File.prototype.canPreview.mockResolvedValue(true);

  await deviceFiles.openFile('file:///scan.pdf', 'application/pdf');

  expect(File.prototype.preview).toHaveBeenCalledWith({ mimeType: 'application/pdf' });
});

it('shares a file that the phone cannot display', async () => {
  File.prototype.canPreview.mockResolvedValue(false);

  await deviceFiles.openFile('file:///scan.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///scan.pdf', { mimeType: 'application/pdf' });
});
