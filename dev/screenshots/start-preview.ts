import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Session } from '@fach/domain/sign-in/sign-in-schemas';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../preview');
// No server listens here: the page's requests are answered from the exported files.
const PREVIEW_ORIGIN = 'http://localhost:8083';

export async function exportPreview(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'export'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

function findExportedFile(url: string): string {
  const filePath = path.join(PREVIEW_DIRECTORY, 'dist', decodeURIComponent(new URL(url).pathname));
  return path.extname(filePath) && existsSync(filePath) ? filePath : path.join(PREVIEW_DIRECTORY, 'dist/index.html');
}

interface PreviewOptions extends BrowserContextOptions {
  apiUrl: string;
  session?: Session;
}

/** Opens a page that loads the exported preview, signed in if `session` is given. */
export async function createPreviewPage(
  browser: Browser,
  { apiUrl, session, ...options }: PreviewOptions,
): Promise<Page> {
  const localStorage = [{ name: 'api-url', value: apiUrl }];
  if (session) {
    localStorage.push(
      { name: 'session-token', value: session.token },
      { name: 'session-user', value: JSON.stringify(session.user) },
    );
  }
  const page = await browser.newPage({
    ...options,
    baseURL: PREVIEW_ORIGIN,
    permissions: ['local-network-access'],
    storageState: { cookies: [], origins: [{ origin: PREVIEW_ORIGIN, localStorage }] },
  });
  await page.route(`${PREVIEW_ORIGIN}/**`, (route) => route.fulfill({ path: findExportedFile(route.request().url()) }));
  return page;
}
