import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { DeviceFiles } from '../ports/device-files.ts';

const CACHE_DIRECTORY_NAME = 'account-files';
/** The library leaves these unencoded in a file's URI, which Android's URI parser then rejects. */
const INVALID_URI_CHARACTER_PATTERN = /[[\]^]/g;

const A4_SIZE_POINTS = { width: 595, height: 842 };
const IOS_MARGINS_POINTS = { top: 45, right: 45, bottom: 45, left: 45 };
/** iOS takes its margins from the options, and must not add those of the style sheet, which Android uses. */
const IOS_PAGE_STYLE = '<style>@page { margin: 0; }</style>';

/** Each file has a directory of its own, because two files can have the same name. */
function createCacheDestination(fileName: string): File {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName.replace(INVALID_URI_CHARACTER_PATTERN, '_'));
}

export function createExpoDeviceFiles(): DeviceFiles {
  return {
    uploadFile: ({ method, url, headers, fileUri, fields, signal, onProgress }) =>
      new File(fileUri).upload(url, {
        httpMethod: method,
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: fields,
        headers,
        signal,
        // A background session would wait for days for a lost connection, instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),

    async saveResponse(response, fileName) {
      const file = createCacheDestination(fileName);
      file.create();
      await response.body?.pipeTo(file.writableStream());
      return file.uri;
    },

    async printPdf(html, fileName) {
      const platformOptions =
        Platform.OS === 'ios' ? { html: html + IOS_PAGE_STYLE, margins: IOS_MARGINS_POINTS } : { html, textZoom: 100 };
      const { uri } = await printToFileAsync({ ...A4_SIZE_POINTS, ...platformOptions });
      const destination = createCacheDestination(fileName);
      await new File(uri).move(destination);
      return destination.uri;
    },

    async openFile(fileUri, mimeType) {
      const file = new File(fileUri);
      // An Android phone may have no app that displays this type.
      const canPreview = await file.canPreview({ mimeType });
      await (canPreview ? file.preview({ mimeType }) : shareAsync(fileUri, { mimeType }));
    },

    shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),

    deleteCachedFiles() {
      const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}
