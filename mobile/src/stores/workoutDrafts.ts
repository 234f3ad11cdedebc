import type { Draft } from '@athlete/core/workouts/draft';
import { create } from 'zustand';
import { accountKey, storage } from '@/device/storage';
import { setRestAlarm, signalRestOver } from '@/device/workoutSignals';
import { useAccountStore } from './account';
import { showFailure } from './toast';

/** A draft lies in a slot: one of these two, or the id of the saved workout that it edits. */
export const LIVE_SLOT = 'live';
export const PAST_SLOT = 'past';

interface DraftsState {
  accountId?: string;
  loaded: boolean;
  loadFailed: boolean;
  drafts: Partial<Record<string, Draft>>;
  /** The seconds of rest that the athlete chose, by exercise name. */
  restChoices: Partial<Record<string, number>>;
}

const NOTHING_LOADED: DraftsState = { loaded: false, loadFailed: false, drafts: {}, restChoices: {} };

/** The signed-in account's unsaved workouts. */
export const useDraftStore = create<DraftsState>(() => NOTHING_LOADED);

const DRAFTS_KEY = 'workout-drafts/';
const RESTS_KEY = 'workout-rests';

export async function loadDrafts(): Promise<void> {
  const accountId = useAccountStore.getState().account?.id;
  useDraftStore.setState({ ...NOTHING_LOADED, accountId });
  if (!accountId) return;
  const publish = (state: Partial<DraftsState>): void => {
    if (useDraftStore.getState().accountId === accountId) useDraftStore.setState(state);
  };
  try {
    const prefix = accountKey(accountId, DRAFTS_KEY);
    const keys = await storage.keys(prefix);
    const stored = await storage.getMany<Draft>(keys);
    const drafts = Object.fromEntries(keys.map((key, index) => [key.slice(prefix.length), stored[index]]));
    const restChoices = await storage.get<DraftsState['restChoices']>(accountKey(accountId, RESTS_KEY));
    publish({ loaded: true, drafts, restChoices: restChoices ?? {} });
  } catch {
    publish({ loadFailed: true });
  }
}

function keep(key: string, value: unknown): void {
  const { accountId } = useDraftStore.getState();
  if (!accountId) return;
  const fullKey = accountKey(accountId, key);
  (value === undefined ? storage.remove([fullKey]) : storage.set(fullKey, value)).catch(showFailure);
}

export function draftIn(slot: string): Draft | undefined {
  return useDraftStore.getState().drafts[slot];
}

/** Fills the slot, or empties it, on screen and on the device. */
export function putDraft(slot: string, draft: Draft | undefined): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [slot]: draft } }));
  keep(DRAFTS_KEY + slot, draft);
}

export function changeDraft(slot: string, change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)): void {
  const draft = draftIn(slot);
  if (draft)
    putDraft(slot, { ...draft, ...(typeof change === 'function' ? change(draft) : change), edited: true });
}

export function chooseRest(exerciseName: string, seconds: number): void {
  // Of two spellings of one exercise, the later entry counts.
  const { [exerciseName]: replaced, ...others } = useDraftStore.getState().restChoices;
  const restChoices = { ...others, [exerciseName]: seconds };
  useDraftStore.setState({ restChoices });
  keep(RESTS_KEY, restChoices);
}

/** A timer that fires later than this slept with the app, and the notification has already spoken. */
const ON_TIME_MS = 2_000;
let restTimer: ReturnType<typeof setTimeout> | undefined;

function awaitEndOfRest(endsAt: number | undefined): void {
  clearTimeout(restTimer);
  setRestAlarm(endsAt);
  if (endsAt === undefined) return;
  restTimer = setTimeout(() => {
    if (Date.now() - endsAt < ON_TIME_MS) signalRestOver();
    changeDraft(LIVE_SLOT, { rest: undefined });
  }, endsAt - Date.now());
}

useDraftStore.subscribe((state, before) => {
  const endsAt = state.drafts[LIVE_SLOT]?.rest?.endsAt;
  if (endsAt !== before.drafts[LIVE_SLOT]?.rest?.endsAt) awaitEndOfRest(endsAt);
});

/** Loads the drafts of whoever is signed in, now and later. Returns a way to stop. */
export function superviseDrafts(): () => void {
  const follow = (): void => {
    if (useAccountStore.getState().account?.id !== useDraftStore.getState().accountId) void loadDrafts();
  };
  follow();
  return useAccountStore.subscribe(follow);
}
