import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

const APP_ID = 'com.athletesocial.fitness';
const PAGE_COLOR = '#0f172a';
const LOCATION_REASON = 'Your location measures the distance, pace and route of your runs.';

const serverUrl = process.env.ATHLETE_SERVER_URL;
// Both platforms verify shared links over HTTPS only.
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).host : undefined;

/** AsyncStorage stops at 6 MB on Android, which is about twenty hours of routes. */
const withRoomForTraining: ConfigPlugin = (app) =>
  withGradleProperties(app, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '1024',
    );
    return gradle;
  });

/** expo-notifications asks for the push entitlement, but the rest timer's notifications are local. */
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const config: ExpoConfig = {
  name: 'Athlete',
  slug: 'athlete',
  scheme: 'athlete',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // Splits are spoken while the screen is off.
    infoPlist: { UIBackgroundModes: ['audio'] },
    // Even an empty list asks for a capability that a free Apple account cannot sign.
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE_COLOR },
    permissions: [
      // The task manager schedules persisted jobs without declaring this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // The rest timer is late without them. Android 12 grants the first by itself, and later versions the second.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/p/', '/u/'].map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: PAGE_COLOR },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: `${LOCATION_REASON} It keeps recording while the screen is off.`,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo or video for a post or your profile.',
        cameraPermission: 'Take a photo or video for a post or your profile.',
        microphonePermission: 'Record sound with the videos that you post.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE_COLOR }],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    // The app is in English, and a mirrored layout would part a chart's labels from its drawing.
    ['expo-localization', { supportsRTL: false }],
    // Android shows only an icon's outline, also on the notice of a run being recorded.
    ['expo-notifications', { icon: './assets/mark.png' }],
    'expo-video',
    'react-native-compressor',
  ],
};

export default withoutPush(withRoomForTraining(config));
