import type { Routes } from '../http/routes';

const APP_ID = 'com.athletesocial.fitness';

/** Tell iOS and Android that shared links may open in the phone app. They name no app until they are set up. */
export const linkFileRoutes: Routes = (app, { settings: { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } }) => {
  const options = { config: { access: 'guest', token: 'ignored' } } as const;

  app.get('/.well-known/apple-app-site-association', options, () => ({
    applinks: {
      details: APPLE_TEAM_ID
        ? [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/p/*' }, { '/': '/u/*' }] }]
        : [],
    },
  }));

  app.get('/.well-known/assetlinks.json', options, () =>
    ANDROID_CERT_FINGERPRINTS
      ? [
          {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
              namespace: 'android_app',
              package_name: APP_ID,
              sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.map((fingerprint) =>
                fingerprint.toUpperCase(),
              ),
            },
          },
        ]
      : [],
  );
};
