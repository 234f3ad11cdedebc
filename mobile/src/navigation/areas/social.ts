import type { SocialRoutes } from '@/routes/social';
import type { ScreenTable } from '../screenTable';

export const socialScreens: ScreenTable<SocialRoutes> = {
  Post: {
    path: 'p/:postId',
    access: 'guest',
    load: async () => (await import('@/screens/feed/PostPage')).PostPage,
  },
  Profile: {
    path: 'u/:handle',
    access: 'guest',
    load: async () => (await import('@/screens/people/AthletePage')).AthletePage,
  },
  Search: {
    path: 'search',
    access: 'guest',
    load: async () => (await import('@/screens/people/AthleteSearch')).AthleteSearch,
  },
  CreatePost: {
    path: 'new-post',
    load: async () => (await import('@/screens/feed/PostDraftPage')).PostDraftPage,
  },
  Conversation: {
    path: 'messages/:conversationId',
    load: async () => (await import('@/screens/chat/ConversationPage')).ConversationPage,
  },
  Settings: {
    path: 'settings',
    load: async () => (await import('@/screens/account/Preferences')).Preferences,
  },
  EditProfile: {
    path: 'settings/profile',
    load: async () => (await import('@/screens/account/ProfileEditor')).ProfileEditor,
  },
  Blocked: {
    path: 'settings/blocked',
    load: async () => (await import('@/screens/people/BlockedAthletes')).BlockedAthletes,
  },
  ModerationQueue: {
    path: 'moderation',
    access: 'moderator',
    load: async () => (await import('@/screens/moderation/ReportQueue')).ReportQueue,
  },
  ReportDetail: {
    path: 'moderation/:reportId',
    access: 'moderator',
    load: async () => (await import('@/screens/moderation/ReportPage')).ReportPage,
  },
};
