import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene } from '../scene.ts';

export const SCENES: Scene[] = [{ name: 'notifications', email: DEMO_EMAILS.tradesperson, path: '/notifications' }];
