import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene } from '../scene.ts';

export const SCENES: Scene[] = [
  { name: 'welcome' },
  { name: 'sign-in', path: '/sign-in' },
  { name: 'role', email: 'new.user@example.com' },
  { name: 'settings', email: DEMO_EMAILS.tradesperson, path: '/settings' },
];
