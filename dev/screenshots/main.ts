import { mkdtempDisposable, readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createDevServer } from '@fach/dev-server/create-dev-server';
import { createDemoData } from '@fach/dev-server/demo/create-demo-data';
import { createTemporaryDatabase, dropDatabase } from '@fach/dev-server/local-databases';
import { localeSchema } from '@fach/domain/locales/locales';
import { createLocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { migrateDatabase } from '@fach/server/database/migrate-database';
import { type CaptureOptions, captureScene } from './capture-scene.ts';
import { launchChromium } from './launch-chromium.ts';
import type { Scene } from './scene.ts';
import { exportPreview } from './start-preview.ts';

async function loadScenes(): Promise<Scene[]> {
  const fileNames = await readdir(path.join(import.meta.dirname, 'scenes'));
  const modules = await Promise.all(
    fileNames.map((fileName) => import(`./scenes/${fileName}`) as Promise<{ SCENES: Scene[] }>),
  );
  return modules.flatMap((module) => module.SCENES);
}

const { values, positionals: sceneNames } = parseArgs({
  allowPositionals: true,
  options: {
    locale: { type: 'string', default: 'pl' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '800' },
    dark: { type: 'boolean' },
    'skip-export': { type: 'boolean' },
  },
});
const options: CaptureOptions = {
  locale: localeSchema.parse(values.locale),
  colorScheme: values.dark ? 'dark' : 'light',
  viewport: { width: Number(values.width), height: Number(values.height) },
};

await using resources = new AsyncDisposableStack();
const databaseUrl = resources.adopt(await createTemporaryDatabase(), dropDatabase);
const fileDirectory = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'fach-files-')));
const dependencies = createLocalDependencies({ DATABASE_URL: databaseUrl, FILE_DIRECTORY: fileDirectory.path });
resources.use(dependencies.database);
await migrateDatabase(databaseUrl);
await createDemoData(dependencies);
if (!values['skip-export']) {
  await exportPreview();
}
dependencies.config.PUBLIC_URL = await resources
  .use(createDevServer(dependencies))
  .listen({ host: '127.0.0.1', port: 0 });

const browser = resources.use(await launchChromium());
for (const scene of await loadScenes()) {
  if (sceneNames.length === 0 || sceneNames.includes(scene.name)) {
    console.log(await captureScene(browser, dependencies, scene, options));
  }
}
