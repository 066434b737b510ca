import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene } from '../scene.ts';

export const SCENES: Scene[] = [
  { name: 'profile', email: DEMO_EMAILS.tradesperson, path: '/profile' },
  { name: 'profile-form', email: DEMO_EMAILS.tradesperson, path: '/profile/edit' },
];
