import type { RunRoutes } from '@/routes/runs';
import type { ScreenTable } from '../screenTable';

export const runScreens: ScreenTable<RunRoutes> = {
  // Open to guests, because a run carries on when its session ends.
  RunRecorder: {
    path: 'record-run',
    access: 'guest',
    load: async () => (await import('@/screens/runs/RunRecorder')).RunRecorder,
  },
  RunEditor: { path: 'edit-run', load: async () => (await import('@/screens/runs/RunEditor')).RunEditor },
  RunDetail: { path: 'runs/:runId', load: async () => (await import('@/screens/runs/RunDetail')).RunDetail },
  RunTrim: { path: 'runs/:runId/trim', load: async () => (await import('@/screens/runs/RunTrim')).RunTrim },
};
