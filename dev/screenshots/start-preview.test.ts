import { expect, it } from 'vitest';
import { launchChromium } from './launch-chromium.ts';
import { createPreviewPage, exportPreview } from './start-preview.ts';

it('shows the welcome screen in the browser’s language', { timeout: 600_000 }, async () => {
  await using browser = await launchChromium();
  await exportPreview();
  const page = await createPreviewPage(browser, { apiUrl: 'http://127.0.0.1:3000', locale: 'de-AT' });

  await page.goto('/');

  expect(await page.getByRole('heading').textContent()).toBe('Gute Arbeit für Leute vom Fach');
});
