import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import { createCompany } from '@fach/server/test/factories/company-factories';
import { createDocument, listDocuments } from '@fach/server/test/factories/file-factories';
import { createTradesperson } from '@fach/server/test/factories/profile-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/create-test-device.tsx';
import { renderApp } from '../../../test/render-app.tsx';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fillField, pickDate, pressButton, pressControl } from '../../../test/user-actions.ts';

const server = setUpTestServer();

async function renderNewDocumentForm() {
  const user = await createTradesperson(server);
  const { device } = await renderApp(server, { user, path: '/profile' });
  await pressButton('Add document');
  return { user, device };
}

async function chooseFile(device, content = createSamplePdf()) {
  device.queuePickedFile({ name: 'Scan.pdf', content });
  await pressButton('Choose a file');
  await screen.findByText('Scan.pdf');
}

/** The next upload reports 40% and then waits until it is cancelled. */
function blockNextUpload(device) {
  device.deviceFiles.uploadFile.mockImplementationOnce(({ signal, onProgress }) => {
    onProgress(0.4);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
  });
}

describe('adding a document', () => {
  it('saves the kind, the title and the expiry date', async () => {
    const { device } = await renderNewDocumentForm();

    await chooseFile(device);
    await fillField('Title', 'Forklift');
    await pressControl('radio', 'Licence');
    await pickDate('Valid until', '2131-05-20');
    await pressButton('Upload');

    expect(await screen.findByRole('button', { name: /^Forklift/ })).toHaveTextContent(/Licence · until 20 May 2131/);
  });

  it('requires a file', async () => {
    await renderNewDocumentForm();

    await fillField('Title', 'Forklift');
    await pressButton('Upload');

    expect(await screen.findByText('This field is required.')).toBeVisible();
  });

  it("checks a photo's size after compression", async () => {
    const { device } = await renderNewDocumentForm();
    device.queuePickedFile({ name: null, mimeType: 'image/jpeg', content: Buffer.alloc(12_000_000) });
    device.compressPhoto.mockImplementation(async (photo) => ({ ...photo, sizeBytes: 900_000 }));

    await pressButton('Take a photo');

    expect(await screen.findByRole('button', { name: 'Remove Photo' })).toBeVisible();
  });

  it('explains a denied camera permission', async () => {
    const { device } = await renderNewDocumentForm();
    device.filePicker.pickFile.mockResolvedValue('permission_denied');

    await pressButton('Take a photo');

    expect(await screen.findByText(/no access to the camera/)).toBeOnTheScreen();
  });

  it('restores a photo that was taken before Android destroyed the app', async () => {
    const device = createTestDevice(server);
    device.filePicker.takePendingPhoto.mockResolvedValue({
      uri: 'file:///photo.jpg',
      sizeBytes: 1000,
      name: null,
      mimeType: 'image/jpeg',
    });

    await renderApp(server, { user: await createTradesperson(server), device, path: '/documents/new' });

    expect(await screen.findByRole('button', { name: 'Remove Photo' })).toBeVisible();
  });

  it('says that a truncated file is damaged', async () => {
    const { device } = await renderNewDocumentForm();

    await chooseFile(device, createSamplePdf().slice(0, 300));
    await pressButton('Upload');

    expect(await screen.findAllByText(/damaged or incomplete/)).not.toHaveLength(0);
  });

  it('shows the progress', async () => {
    const { device } = await renderNewDocumentForm();
    await chooseFile(device);
    blockNextUpload(device);

    await pressButton('Upload');

    expect(await screen.findByRole('progressbar', { name: 'Uploading: 40%' })).toHaveAccessibilityValue({ now: 40 });
  });

  it('retries a cancelled upload', async () => {
    const { device } = await renderNewDocumentForm();
    await chooseFile(device);
    blockNextUpload(device);
    await pressButton('Upload');
    await pressButton('Cancel');
    await screen.findByText('The upload was cancelled.');

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Edit Scan' })).toBeVisible();
  });

  it('stores one document, with the latest title, after a lost response', async () => {
    const { user, device } = await renderNewDocumentForm();
    await chooseFile(device);
    device.dropNextResponse('POST /documents/upload');
    await pressButton('Upload');
    await screen.findByText(/No connection to the server/);

    await fillField('Title', 'Forklift');
    await pressButton('Retry');

    await screen.findByRole('button', { name: 'Edit Forklift' });
    expect(await listDocuments(user)).toHaveLength(1);
  });
});

describe('a stored document', () => {
  async function renderProfileWithDocument(fields?) {
    const user = await createTradesperson(server);
    await createDocument(user, { title: 'Forklift', ...fields });
    await renderApp(server, { user, path: '/profile' });
  }

  it('is marked when it has expired', async () => {
    await renderProfileWithDocument({ validUntil: '2001-01-01' });

    expect(await screen.findByRole('button', { name: /^Forklift/ })).toHaveTextContent(/Expired/);
  });

  it('shows its new title after an edit', async () => {
    await renderProfileWithDocument();

    await pressButton('Edit Forklift');
    await fillField('Title', 'Crane');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Edit Crane' })).toBeVisible();
  });

  it('leaves the list when it is deleted', async () => {
    await renderProfileWithDocument();

    await pressButton('Edit Forklift');
    await pressButton('Delete document');

    expect(await screen.findByText('Show your papers')).toBeVisible();
  });

  it('opens for a company', async () => {
    const tradesperson = await createTradesperson(server, { visibleInSearch: true });
    const content = createSamplePdf('Forklift licence');
    await createDocument(tradesperson, { title: 'Forklift', content });
    const { device } = await renderApp(server, {
      user: await createCompany(server),
      path: `/candidates/${tradesperson.id}`,
    });

    await pressButton(/Forklift/);

    await waitFor(() => expect(device.deviceFiles.openFile).toHaveBeenCalled());
    const [fileUri] = device.deviceFiles.openFile.mock.lastCall;
    expect(device.readFile(fileUri).toString()).toBe(content);
  });
});
