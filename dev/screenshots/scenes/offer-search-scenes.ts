import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Page } from 'playwright-core';
import type { Scene } from '../scene.ts';

/** An icon identifies a control in every language. */
function pressIcon(page: Page, iconName: string): Promise<void> {
  return page.locator(`.lucide-${iconName}:visible`).first().click();
}

export const SCENES: Scene[] = [
  {
    name: 'jobs',
    email: DEMO_EMAILS.tradesperson,
    arrange: async ({ page }) => {
      await pressIcon(page, 'locate-fixed');
      await page
        .getByText(/· \d+\skm/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'jobs-empty',
    email: DEMO_EMAILS.tradesperson,
    arrange: async ({ page }) => {
      await pressIcon(page, 'locate-fixed');
      await page.getByText('Szczecin +50 km').waitFor();
      await pressIcon(page, 'sliders-horizontal');
      await page.getByRole('dialog').getByRole('textbox').first().fill('150');
      await page.getByRole('dialog').getByRole('button').last().click();
      await page.locator('.lucide-search-x').waitFor();
    },
  },
  {
    name: 'job-filters',
    email: DEMO_EMAILS.tradesperson,
    arrange: ({ page }) => pressIcon(page, 'sliders-horizontal'),
  },
  {
    name: 'job-location',
    email: DEMO_EMAILS.tradesperson,
    arrange: async ({ page }) => {
      await pressIcon(page, 'chevron-down');
      await page.getByRole('dialog').getByRole('textbox').fill('Frankfurt');
      await page.getByText('Frankfurt (Oder)').waitFor();
    },
  },
  { name: 'job-alerts', email: DEMO_EMAILS.tradesperson, path: '/saved?section=alerts' },
];
