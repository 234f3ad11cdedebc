import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
if (typeof configured !== 'string') {
  throw new Error('Build the app with ATHLETE_SERVER_URL set to the address of your server.');
}

export const serverUrl: string = configured.replace(/\/$/, '');
/** What stands before the app's own paths in a link. */
export const linkBasePath: string | undefined = undefined;
