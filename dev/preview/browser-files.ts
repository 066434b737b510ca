import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import type { DeviceFiles } from '@fach/mobile/src/ports/device-files.ts';
import type { FilePicker, PickedFile } from '@fach/mobile/src/ports/file-picker.ts';

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), sizeBytes: file.size, name: file.name, mimeType: file.type };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.oncancel = () => resolve('cancelled');
        input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : 'cancelled');
        input.click();
      }),
    takePendingPhoto: () => Promise.resolve(null),
  };
}

async function readBlob(fileUri: string): Promise<Blob> {
  const response = await fetch(fileUri);
  return response.blob();
}

function openInNewTab(fileUri: string): Promise<void> {
  window.open(fileUri);
  return Promise.resolve();
}

export function createBrowserDeviceFiles(): DeviceFiles {
  return {
    async uploadFile({ method, url, headers, fileUri, fields = {}, signal }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        body.append(name, value);
      }
      body.append('file', await readBlob(fileUri));
      const response = await fetch(url, { method, headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
    saveResponse: async (response) => URL.createObjectURL(await response.blob()),
    printPdf() {
      const content = createSamplePdf('The browser preview cannot print to a file.');
      return Promise.resolve(URL.createObjectURL(new Blob([content], { type: 'application/pdf' })));
    },
    openFile: openInNewTab,
    shareFile: openInNewTab,
    deleteCachedFiles: () => undefined,
  };
}
