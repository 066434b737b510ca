import type { Config } from '../config.ts';
import type { Dependencies } from '../dependencies.ts';
import type { ApiServer } from '../http/api-server.ts';

function buildAppleAssociation({ APPLE_APP_ID }: Config): object {
  const details = APPLE_APP_ID ? [{ appIDs: [APPLE_APP_ID], components: [{ '/': '/jobs/*' }] }] : [];
  return { applinks: { details } };
}

function buildAndroidAssociation({ ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS }: Config): object[] {
  if (!ANDROID_PACKAGE_NAME) {
    return [];
  }
  const target = {
    namespace: 'android_app',
    package_name: ANDROID_PACKAGE_NAME,
    sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** Serves the files that let iOS and Android open an offer's link in the app. Unconfigured, they name no app. */
export function registerAppLinkRoutes(pages: ApiServer, { config }: Dependencies): void {
  pages.get('/.well-known/apple-app-site-association', {
    config: { access: 'public' },
    handler: () => buildAppleAssociation(config),
  });

  pages.get('/.well-known/assetlinks.json', {
    config: { access: 'public' },
    handler: () => buildAndroidAssociation(config),
  });
}
