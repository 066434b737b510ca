import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene } from '../scene.ts';

export const SCENES: Scene[] = [
  { name: 'welcome' },
  { name: 'browse', path: '/browse' },
  { name: 'sign-in', path: '/sign-in' },
  { name: 'role', email: 'new.user@example.com' },
  { name: 'settings', email: DEMO_EMAILS.tradesperson, path: '/settings' },
  {
    name: 'update',
    async arrange({ page }) {
      const problem = { status: 426, title: 'Upgrade Required', detail: '', code: 'app_update_required' };
      await page.route('**/offers', (route) => route.fulfill({ status: problem.status, json: problem }));
      await page.goto('/browse');
    },
  },
];
