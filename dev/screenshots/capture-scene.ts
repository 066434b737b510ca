import type { Locale } from '@fach/domain/locales/locales';
import type { Dependencies } from '@fach/server/dependencies';
import { createSession } from '@fach/server/features/sign-in/create-session';
import type { Browser } from 'playwright-core';
import type { Scene } from './scene.ts';
import { createPreviewPage } from './start-preview.ts';

const RENDER_DELAY_MS = 1000;

export interface CaptureOptions {
  locale: Locale;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
}

/** Writes the scene to a PNG file and returns the file's path. */
export async function captureScene(
  browser: Browser,
  dependencies: Dependencies,
  scene: Scene,
  options: CaptureOptions,
): Promise<string> {
  const { locale, colorScheme } = options;
  const apiUrl = dependencies.config.PUBLIC_URL;
  const session = scene.email ? await createSession(dependencies, { email: scene.email, locale }) : undefined;
  await using page = await createPreviewPage(browser, { ...options, apiUrl, session, deviceScaleFactor: 2 });
  page.on('pageerror', (error) => console.error(`Scene ${scene.name}:`, error));

  async function listItems<Item>(path: string): Promise<[Item, ...Item[]]> {
    const response = await fetch(apiUrl + path, {
      headers: session ? { authorization: `Bearer ${session.token}` } : {},
    });
    return ((await response.json()) as { items: [Item, ...Item[]] }).items;
  }

  await page.goto(scene.path ?? '/');
  await scene.arrange?.({ page, locale, listItems });
  await page.getByText(/\S/).filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  const path = `screenshots/${scene.name}-${locale}-${colorScheme}.png`;
  await page.screenshot({ path });
  return path;
}
