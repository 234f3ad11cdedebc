import type { Fix, RunContent } from '@athlete/core/api/runs';
import type { RunEntry, WorkoutEntry } from '@athlete/core/api/training';
import type { WorkoutContent } from '@athlete/core/api/workouts';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import * as server from '@/api/training';
import { newId } from '@/device/ids';
import { accountKey, storage } from '@/device/storage';
import { useAccountStore } from '../account';
import { TrainingDisk } from './disk';
import * as edits from './edits';
import { Ledger } from './ledger';
import { Replay } from './replay';
import { Rounds } from './rounds';
import { EMPTY_VIEW, type SyncState, type TrainingView } from './view';

interface TrainingState extends TrainingView {
  /** The account's records have been read from the phone. */
  loaded: boolean;
  /** Reading them failed. `training.syncNow()` tries again. */
  loadFailed: boolean;
  syncing: boolean;
}

const SIGNED_OUT: TrainingState = { ...EMPTY_VIEW, loaded: false, loadFailed: false, syncing: false };

/** The signed-in account's training. Change it through `training`. */
export const useTrainingStore = create<TrainingState>(() => SIGNED_OUT);

let open: { accountId: string; ledger: Ledger; rounds: Rounds } | undefined;
let closing = Promise.resolve();

const diskOf = (accountId: string): TrainingDisk => new TrainingDisk(storage, accountKey(accountId, ''));

function openAccount(accountId: string | undefined): void {
  if (accountId === open?.accountId) return;
  if (open) {
    open.rounds.stop();
    closing = open.ledger.close();
  }
  open = undefined;
  useTrainingStore.setState(SIGNED_OUT);
  if (!accountId) return;

  const publish = (state: Partial<TrainingState>): void => {
    if (!ledger.isClosed) useTrainingStore.setState(state);
  };
  const ledger = new Ledger(diskOf(accountId), (view) =>
    publish({ ...view, loaded: true, loadFailed: false }),
  );
  const replay = new Replay(ledger, server);
  const round = (): Promise<void> =>
    replay.round().finally(() => publish({ loadFailed: !useTrainingStore.getState().loaded }));
  open = { accountId, ledger, rounds: new Rounds(round, (syncing) => publish({ syncing })) };
  void open.rounds.ask();
}

async function withLedger<Result>(work: (ledger: Ledger) => Promise<Result>): Promise<Result> {
  if (!open) throw new Error('Sign in to save your training.');
  return work(open.ledger);
}

/** Resolves once the change is on disk. The server hears of it afterwards. */
async function change<Result>(work: (ledger: Ledger) => Promise<Result>): Promise<Result> {
  const result = await withLedger(work);
  void training.syncNow();
  return result;
}

export const training = {
  saveWorkout: (id: string, workout: WorkoutContent): Promise<void> =>
    training.saveWorkouts([{ ...workout, id }]),

  /** Saves all of them or none. */
  saveWorkouts: (workouts: readonly WorkoutEntry[]): Promise<void> =>
    change((ledger) => edits.saveWorkouts(ledger, workouts)),

  saveRun: (id: string, run: RunContent): Promise<void> => change((ledger) => edits.saveRun(ledger, id, run)),

  async deleteEntry(id: string): Promise<edits.Undo> {
    const undo = await change((ledger) => edits.deleteEntry(ledger, id));
    return () => change(undo);
  },

  /** From the phone when it is there, and otherwise from the server. */
  loadRoute: (id: string): Promise<Fix[]> => withLedger((ledger) => edits.loadRoute(ledger, server, id)),

  keepMine: (id: string): Promise<void> => change((ledger) => edits.keepMine(ledger, id)),
  discardMine: (id: string): Promise<void> => change((ledger) => edits.discardMine(ledger, id)),
  keepBoth: (id: string): Promise<void> => change((ledger) => edits.keepBoth(ledger, server, id, newId())),

  /** Never rejects: what could not be sent stays in the queue. */
  syncNow: (): Promise<void> => open?.rounds.ask() ?? Promise.resolve(),

  /** Erases an account's training from this phone, synced or not. */
  async forget(accountId: string): Promise<void> {
    if (open?.accountId === accountId) openAccount(undefined);
    await closing;
    await diskOf(accountId).erase();
  },
};

/** Follows the signed-in account, and syncs whenever the app or the network comes back. Returns a way to stop. */
export function startTrainingSync(): () => void {
  openAccount(useAccountStore.getState().account?.id);
  const stopFollowing = useAccountStore.subscribe(({ account }) => openAccount(account?.id));
  const stopListening = onlineManager.subscribe((isConnected) => {
    if (isConnected) void training.syncNow();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void training.syncNow();
  });
  return () => {
    stopFollowing();
    stopListening();
    foreground.remove();
    openAccount(undefined);
  };
}

export function useLoggedWorkout(id: string | undefined): WorkoutEntry | undefined {
  return useTrainingStore(({ workouts }) => workouts.find((workout) => workout.id === id));
}

export function useRun(id: string | undefined): RunEntry | undefined {
  return useTrainingStore(({ runs }) => runs.find((run) => run.id === id));
}

export function useSyncState(id: string): SyncState {
  return useTrainingStore(({ unsynced }) => unsynced.get(id) ?? 'synced');
}
