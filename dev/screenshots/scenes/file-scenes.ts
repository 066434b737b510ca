import { DEMO_EMAILS } from '@fach/dev-server/demo/demo-marketplace';
import type { Scene, SceneContext } from '../scene.ts';

async function openDocumentForm({ page, listItems }: SceneContext): Promise<void> {
  const [document] = await listItems('/documents');
  await page.goto(`/documents/${document.id}`);
}

export const SCENES: Scene[] = [
  { name: 'cv', email: DEMO_EMAILS.tradesperson, path: '/cv' },
  { name: 'new-document', email: DEMO_EMAILS.tradesperson, path: '/documents/new' },
  { name: 'edit-document', email: DEMO_EMAILS.tradesperson, arrange: openDocumentForm },
];
