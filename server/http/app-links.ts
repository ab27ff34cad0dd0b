import app from '@/lib/domain/app-links.json' with { type: 'json' };

import { type Api, httpRefusal } from './api';

interface AppIdentity {
  APP_ID: string;
  APPLE_TEAM_ID?: string;
  ANDROID_CERT_SHA256?: string[];
}

/** Vouches for the phone app, so that iOS and Android open this server's links in it. */
export function registerAppLinks(api: Api, { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: AppIdentity): void {
  const serve = (name: string, document: object | '' | undefined): void => {
    api.get(`/.well-known/${name}`, { schema: { hide: true } }, () => document || Promise.reject(httpRefusal(404)));
  };
  const appIDs = [`${APPLE_TEAM_ID}.${APP_ID}`];
  serve(
    'apple-app-site-association',
    APPLE_TEAM_ID && {
      applinks: { details: [{ appIDs, components: app.paths.map((path) => ({ '/': path })) }] },
    },
  );
  serve(
    'assetlinks.json',
    ANDROID_CERT_SHA256 && [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: ANDROID_CERT_SHA256 },
      },
    ],
  );
}
