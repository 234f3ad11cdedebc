import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '../persisted';

interface RunOptions {
  spokenSplits: boolean;
  autoPause: boolean;
}

export const useRunOptions = create<RunOptions>()(
  persist(
    (): RunOptions => ({ spokenSplits: false, autoPause: false }),
    keptOnDevice('runOptions', (options: RunOptions) => options),
  ),
);
