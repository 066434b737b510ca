import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const server = await setUpTestServer();

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

it('associates offer links with the configured iOS app', async () => {
  server.config.APPLE_APP_ID = 'ABCDE12345.app.fach.mobile';

  const response = await server.createClient().get(APPLE_PATH);

  expect(response.body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.fach.mobile'], components: [{ '/': '/jobs/*' }] },
  ]);
});

it('associates the host with the configured Android app', async () => {
  Object.assign(server.config, {
    ANDROID_PACKAGE_NAME: 'app.fach.mobile',
    ANDROID_CERTIFICATE_FINGERPRINTS: ['AB:CD'],
  });

  const response = await server.createClient().get(ANDROID_PATH);

  expect(response.body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: 'app.fach.mobile', sha256_cert_fingerprints: ['AB:CD'] },
    },
  ]);
});

it.each([
  [APPLE_PATH, { applinks: { details: [] } }],
  [ANDROID_PATH, []],
])('names no app in %s without configuration', async (path, expectedBody) => {
  expect((await server.createClient().get(path)).body).toEqual(expectedBody);
});
