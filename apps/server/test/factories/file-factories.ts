import { readdir } from 'node:fs/promises';
import { createSamplePdf } from '@fach/fakes/phone/create-sample-pdf';
import { getSuccessBody } from './get-success-body.ts';

// In a phone test these globals are React Native's, which Node's HTTP client does not accept.
const { Blob, fetch, FormData } = globalThis.nodeRuntime ?? globalThis;

/** The file part always claims to be a PDF, whatever `content` is. */
export function createUploadBody(content, fields = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    body.append(name, value);
  }
  body.append('file', new Blob([content], { type: 'application/pdf' }), 'upload.pdf');
  return body;
}

export function postDocument(user, { content = createSamplePdf(), ...fields } = {}) {
  const body = createUploadBody(content, { kind: 'certificate', title: 'TIG certificate', ...fields });
  return user.client.post('/documents/upload', body);
}

export function createDocument(user, options?) {
  return getSuccessBody(postDocument(user, options));
}

export function putCv(user, { content = createSamplePdf(), ...fields } = {}) {
  return user.client.put('/me/cv', createUploadBody(content, { locale: 'pl', ...fields }));
}

export function createCv(user, options?) {
  return getSuccessBody(putCv(user, options));
}

export async function listDocuments(user) {
  return (await getSuccessBody(user.client.get('/documents'))).items;
}

export function createLink(user, resourcePath) {
  return getSuccessBody(user.client.post(`${resourcePath}/download-link`));
}

/** Sends no token. */
export async function downloadUrl(url) {
  const response = await fetch(url);
  return { status: response.status, headers: response.headers, content: Buffer.from(await response.arrayBuffer()) };
}

export async function downloadFile(user, resourcePath) {
  return downloadUrl((await createLink(user, resourcePath)).url);
}

export function listStoredKeys(server) {
  return readdir(server.fileDirectory);
}

export function putLogo(company, content) {
  return company.client.put('/me/company-logo', createUploadBody(content));
}
