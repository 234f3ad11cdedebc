import type { SocialRoutes } from '@/routes/social';
import type { ScreenTable } from '../screenTable';

export const socialScreens: ScreenTable<SocialRoutes> = {
  Settings: {
    path: 'settings',
    load: async () => (await import('@/screens/account/Preferences')).Preferences,
  },
  EditProfile: {
    path: 'settings/profile',
    load: async () => (await import('@/screens/account/ProfileEditor')).ProfileEditor,
  },
};
