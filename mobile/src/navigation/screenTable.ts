import type { ComponentType } from 'react';
import type { Routes, ScreenProps, StackedRoutes } from '@/routes';

interface ScreenEntry<Name extends keyof Routes> {
  /** The screen's address in a link or the browser's bar, such as `p/:postId`. */
  path: string;
  /** Athletes only, unless it says otherwise. */
  access?: 'guest' | 'moderator';
  /** Imported when first opened, so the browser fetches only the screens that are used. */
  load: () => Promise<ComponentType<ScreenProps<Name>>>;
}

export const SCREEN_TABLE: { [Name in keyof StackedRoutes]: ScreenEntry<Name> } = {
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

  LiveWorkout: {
    path: 'workout/live',
    load: async () => (await import('@/screens/workouts/LiveWorkout')).LiveWorkout,
  },
  WorkoutEditor: {
    path: 'workout/edit/:workoutId?',
    load: async () => (await import('@/screens/workouts/WorkoutEditor')).WorkoutEditor,
  },
  Workout: {
    path: 'workouts/:workoutId',
    load: async () => (await import('@/screens/workouts/WorkoutPage')).WorkoutPage,
  },
  ExercisePicker: {
    path: 'workout/pick/:slot',
    load: async () => (await import('@/screens/workouts/ExercisePicker')).ExercisePicker,
  },
  Exercises: {
    path: 'exercises',
    load: async () => (await import('@/screens/workouts/Exercises')).Exercises,
  },

  // Open to guests, because a run carries on when its session ends.
  RunRecorder: {
    path: 'record-run',
    access: 'guest',
    load: async () => (await import('@/screens/runs/RunRecorder')).RunRecorder,
  },
  RunEditor: {
    path: 'run/edit/:runId?',
    load: async () => (await import('@/screens/runs/RunEditor')).RunEditor,
  },
  RunDetail: { path: 'runs/:runId', load: async () => (await import('@/screens/runs/RunDetail')).RunDetail },
  RunTrim: { path: 'runs/:runId/trim', load: async () => (await import('@/screens/runs/RunTrim')).RunTrim },

  Records: { path: 'records', load: async () => (await import('@/screens/progress/Records')).Records },
  TrainingCalendar: {
    path: 'calendar',
    load: async () => (await import('@/screens/progress/TrainingCalendar')).TrainingCalendar,
  },
  TrainingWeek: {
    path: 'week/:start',
    load: async () => (await import('@/screens/progress/TrainingWeek')).TrainingWeek,
  },

  PlanNote: {
    path: 'plans/:noteId',
    load: async () => (await import('@/screens/coach/PlanNotePage')).PlanNotePage,
  },
  CoachMemory: {
    path: 'coach/memory',
    load: async () => (await import('@/screens/coach/MemoryPage')).MemoryPage,
  },

  Import: { path: 'import', load: async () => (await import('@/screens/history/ImportScreen')).ImportScreen },
};
