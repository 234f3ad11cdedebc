import type { LinkingOptions } from '@react-navigation/native';
import { linkBasePath, serverUrl } from '@/device/serverAddress';
import type { Routes } from '@/routes';
import { stackedScreens } from './stackedScreens';

export const linking: LinkingOptions<Routes> = {
  prefixes: ['athlete://', serverUrl],
  config: {
    path: linkBasePath,
    // The tabs lie under whatever a link opens, so Back leads to Feed.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Feed: 'feed', Train: 'train', Coach: 'coach', Messages: 'messages' } },
      SignIn: 'sign-in',
      ProfileSetup: 'welcome',
      ...Object.fromEntries(stackedScreens.map(({ name, path }) => [name, path])),
    },
  },
};
