import type { RunEntry } from '@athlete/core/api/training';
import { applyRunEdit } from '@athlete/core/runEdit';
import { isShortRun } from '@athlete/core/track/measureRun';
import { clockSeconds } from '@athlete/core/track/recording';
import type { Mark } from '@athlete/core/track/timeline';
import { readRunDistance, runWordsSchema } from '@athlete/core/typedRun';
import type { DistanceUnit } from '@athlete/core/units';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccountStore } from '@/stores/account';
import { ask, confirmDanger } from '@/stores/dialog';
import { openSignIn } from '@/stores/gate';
import type { LiveRun, SummaryDraft } from '@/stores/liveRun/journal';
import { liveRun, useLiveRunStore } from '@/stores/liveRun/store';
import { showToast } from '@/stores/toast';
import { training } from '@/stores/training/store';

/** Asks about a short run, and passes any other. Null means that the athlete went back. */
export async function askIfShort(totals: Mark): Promise<'keep' | 'discard' | null> {
  if (!isShortRun(totals)) return 'keep';
  return ask({
    title: 'Discard short run?',
    message: 'It is under 100 m or under a minute.',
    choices: [
      { answer: 'discard', label: 'Discard', look: 'danger' },
      { answer: 'keep', label: 'Save anyway', look: 'secondary' },
    ],
  });
}

interface RunSummaryState {
  /** The run as the log would show it. */
  entry: RunEntry;
  problems: Partial<SummaryDraft>;
  /** Saves or discards the run, after any question, and calls `onClosed` if it did. */
  close: UseMutationResult<void, Error, 'save' | 'discard'>;
}

export function useRunSummary(run: LiveRun, unit: DistanceUnit, onClosed: () => void): RunSummaryState {
  const { id, clock, draft } = run;
  const measuredM = useLiveRunStore((state) => state.reading.distanceM);
  const distance = draft.distance.trim()
    ? readRunDistance(draft.distance, unit, clockSeconds(clock, 0))
    : undefined;
  const typedM = distance?.value;
  // `measuredM` changes when a late fix arrives.
  const content = useMemo(
    () => ({ ...liveRun.content(clock), distanceM: typedM ?? measuredM }),
    [clock, typedM, measuredM],
  );
  const entry = useMemo(() => ({ ...applyRunEdit(content).summary, id }), [content, id]);

  const words = runWordsSchema.safeParse(draft);
  const problemWith = (field: string): string | undefined =>
    words.error?.issues.find(({ path }) => path[0] === field)?.message;
  const problems = { distance: distance?.problem, title: problemWith('title'), notes: problemWith('notes') };

  async function save(): Promise<boolean> {
    const problem = problems.distance ?? problems.title ?? problems.notes;
    if (!words.success || problem) throw new Error(problem);
    if (useAccountStore.getState().account?.id !== run.accountId) {
      openSignIn();
      return false;
    }
    const answer = await askIfShort(entry);
    if (answer === 'keep') {
      await training.saveRun(id, {
        ...content,
        title: words.data.title || undefined,
        notes: words.data.notes || undefined,
      });
      showToast({ message: 'Run saved' });
    }
    return answer !== null;
  }

  const close = useMutation({
    mutationFn: async (how: 'save' | 'discard') => {
      const isDone = await (how === 'save'
        ? save()
        : confirmDanger('Discard this run?', 'Its route and time cannot be brought back.', 'Discard run'));
      if (!isDone) return;
      await liveRun.erase();
      onClosed();
    },
  });
  return { entry, problems, close };
}
