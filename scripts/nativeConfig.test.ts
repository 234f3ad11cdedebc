import { expect, test } from 'vitest';
import { expo } from './expo';

const builtFor = (serverUrl: string) =>
  JSON.parse(expo(['config', '--type', 'introspect', '--json'], { ATHLETE_SERVER_URL: serverUrl }))._internal
    .modResults;
const { ios, android } = builtFor('https://club.example');
const development = builtFor('http://192.168.1.20:3000');

test('iOS may record in the background, and says why it asks for each permission', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
  expect(ios.infoPlist).toMatchObject({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('runs'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('screen is off'),
    NSCameraUsageDescription: expect.stringContaining('post'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('post'),
    NSMicrophoneUsageDescription: expect.stringContaining('post'),
  });
});

test('iOS asks for no push entitlement, since notifications are local only', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test('a development build asks for no entitlement, so a free Apple account can sign it', () => {
  expect(development.ios.entitlements).toEqual({});
});

test('Android may record in the background and has room for years of routes', () => {
  const permissions = android.manifest.manifest['uses-permission'].map(
    ({ $ }: { $: Record<string, string> }) => $['android:name']!.replace('android.permission.', ''),
  );
  expect(permissions).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
      'USE_EXACT_ALARM',
    ]),
  );
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('shared links open the app on both platforms', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:club.example']);
  const filters = JSON.stringify(android.manifest.manifest.application[0].activity[0]['intent-filter']);
  for (const prefix of ['/p/', '/u/'])
    expect(filters).toContain(`"android:host":"club.example","android:pathPrefix":"${prefix}"`);
});
