import { randomUUID } from 'node:crypto';
import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import { createUploadBody } from '@fach/server/test/factories/file-factories';

/** The file ports of one simulated phone. Files are in memory, and uploads go through `fetch`. */
export function createTestFiles(fetch) {
  const contentsByUri = new Map();
  const pickFile = jest.fn(() => Promise.resolve('cancelled'));

  function writeFile(fileName, content) {
    const uri = `file:///cache/${randomUUID()}/${fileName}`;
    contentsByUri.set(uri, Buffer.from(content));
    return uri;
  }

  return {
    readFile: (uri) => contentsByUri.get(uri),

    /** Makes the next pick return this file. */
    queuePickedFile({ name, content, mimeType = 'application/pdf' }) {
      pickFile.mockResolvedValueOnce({ uri: writeFile('picked', content), sizeBytes: content.length, name, mimeType });
    },

    filePicker: {
      pickFile,
      takePendingPhoto: jest.fn(() => Promise.resolve(null)),
    },
    compressPhoto: jest.fn((photo) => Promise.resolve(photo)),

    deviceFiles: {
      uploadFile: jest.fn(async ({ method, url, headers, fileUri, fields }) => {
        const response = await fetch(url, {
          method,
          headers,
          body: createUploadBody(contentsByUri.get(fileUri), fields),
        });
        return { status: response.status, body: await response.text() };
      }),
      saveResponse: async (response, fileName) => writeFile(fileName, await response.bytes()),
      printPdf: jest.fn((_html, fileName) => Promise.resolve(writeFile(fileName, createSamplePdf()))),
      openFile: jest.fn(() => Promise.resolve()),
      shareFile: jest.fn(() => Promise.resolve()),
      deleteCachedFiles: jest.fn(() => contentsByUri.clear()),
    },
  };
}
