import type { Fix, RunContent } from '@athlete/core/api/runs';
import { localDateOf } from '@athlete/core/calendar';
import { clockStartingAt, type RunClock } from '@athlete/core/track/recording';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { newId } from '@/device/ids';
import { location } from '@/device/location';
import { storage } from '@/device/storage';
import { say } from '@/device/voice';
import { useAccountStore } from '../account';
import { RunJournal, type LiveRun, type Rival, type SummaryDraft } from './journal';
import { useRunOptions } from './options';
import { RunSession, type LiveReading } from './session';

/** Notes on disk that the clock is running even while no fixes come. */
const HEARTBEAT_MS = 5_000;
/** With no fix for this long, the athlete is warned. */
export const SILENCE_MS = 20_000;

interface LiveRunState {
  /** Until the disk has been read, nobody knows whether a run is waiting there, and none may start. */
  disk: 'unread' | 'read' | 'unreadable';
  run: LiveRun | null;
  reading: LiveReading;
  writeFailed: boolean;
  trackingFailed: boolean;
}

const NO_RUN = {
  run: null,
  reading: { track: [], distanceM: 0, heardMs: 0, usableMs: 0 },
  writeFailed: false,
  trackingFailed: false,
};

/** The one run in progress. Change it through `liveRun`. */
export const useLiveRunStore = create<LiveRunState>(() => ({ ...NO_RUN, disk: 'unread' }));

let session: RunSession | undefined;
let opening: Promise<void> | undefined;
let trackingChanges = Promise.resolve();
let heartbeat: ReturnType<typeof setInterval> | undefined;

function show(): void {
  useLiveRunStore.setState(session ? { run: session.run, reading: session.reading() } : NO_RUN);
  const isTicking = session?.needsLocation ?? false;
  if (isTicking) heartbeat ??= setInterval(() => void save(), HEARTBEAT_MS);
  else {
    clearInterval(heartbeat);
    heartbeat = undefined;
  }
}

async function save(): Promise<void> {
  const writeFailed = await session?.save().then(
    () => false,
    () => true,
  );
  useLiveRunStore.setState({ writeFailed: writeFailed ?? false });
}

/** Starts the location task afresh, or stops it, as the run now needs. */
function alignTracking(): Promise<void> {
  trackingChanges = trackingChanges
    .then(() => (session?.needsLocation ? location.startTracking() : location.stopTracking()))
    .then(
      () => useLiveRunStore.setState({ trackingFailed: false }),
      () => useLiveRunStore.setState({ trackingFailed: true }),
    );
  return trackingChanges;
}

async function change(work: (current: RunSession) => void): Promise<void> {
  if (!session) return;
  const neededLocation = session.needsLocation;
  work(session);
  show();
  await Promise.all([save(), session.needsLocation !== neededLocation && alignTracking()]);
}

/** Loads the run of `accountId`, or the one last recorded. Another account's run is stopped and left on disk. */
async function openRunOf(accountId: string | undefined): Promise<void> {
  if (session && accountId === session.run.accountId) return;
  try {
    await change((current) => current.recording.halt('interrupted', Date.now()));
    session = undefined;
    useLiveRunStore.setState({ ...NO_RUN, disk: 'unread' });
    await useRunOptions.persist.rehydrate();
    const owner = accountId ?? (await RunJournal.lastOwner(storage));
    session = owner ? await RunSession.recover(new RunJournal(storage, owner)) : undefined;
    show();
    useLiveRunStore.setState({ disk: 'read' });
  } catch {
    useLiveRunStore.setState({ disk: 'unreadable' });
  }
}

interface RunPlan {
  title?: string;
  targetM?: number;
  rival?: Rival;
}

export const liveRun = {
  /** Reads the disk for the signed-in account's run, after any reading that is under way. */
  open(): Promise<void> {
    const accountId = useAccountStore.getState().account?.id;
    return (opening = (opening ?? Promise.resolve()).then(() =>
      openRunOf(accountId ?? session?.run.accountId),
    ));
  },

  async start({ title = '', ...plan }: RunPlan): Promise<void> {
    const { account } = useAccountStore.getState();
    if (!account || session || useLiveRunStore.getState().disk !== 'read') return;
    const nowMs = Date.now();
    const draft = { title, notes: '', distance: '' };
    const run = {
      ...plan,
      id: newId(),
      accountId: account.id,
      unit: account.units,
      clock: clockStartingAt(nowMs),
      draft,
    };
    session = new RunSession(new RunJournal(storage, account.id), { run, fixes: [] });
    await Promise.all([change((current) => current.resume(nowMs)), alignTracking()]);
  },

  pause: (): Promise<void> => change((current) => current.recording.halt('paused', Date.now())),
  resume: (): Promise<void> => change((current) => current.resume(Date.now())),
  finish: (): Promise<void> => change((current) => current.recording.halt('finished', Date.now())),
  setDraft: (draft: SummaryDraft): Promise<void> => change((current) => current.setDraft(draft)),
  restartTracking: alignTracking,

  /** What has been recorded, ready to be measured or saved. */
  content(clock: RunClock): RunContent {
    return {
      source: 'gps',
      date: localDateOf(clock.startMs),
      startedAt: new Date(clock.startMs).toISOString(),
      endedAt: new Date(clock.stoppedMs ?? Date.now()).toISOString(),
      route: [...(session?.recording.fixes ?? [])],
      pauses: clock.pauses,
    };
  },

  /** Removes the run in progress for good: once it is in the log, or on a confirmed Discard. */
  async erase(): Promise<void> {
    const ending = session;
    session = undefined;
    try {
      await ending?.erase();
    } catch (failure) {
      session = ending;
      throw failure;
    }
    show();
    void alignTracking();
  },

  /** For an account that is being deleted. */
  async forget(accountId: string): Promise<void> {
    if (session?.run.accountId === accountId) await liveRun.erase();
  },

  /** The location task. It resolves once the fixes are on disk, and needs no screen and no sign-in. */
  async receive(fixes: Fix[]): Promise<void> {
    await (opening ?? liveRun.open());
    if (AppState.currentState === 'background') session?.revive(fixes, Date.now());
    // A run that could not be read may still be there, and its task must outlive the fault.
    if (useLiveRunStore.getState().disk === 'unreadable') return liveRun.open();
    if (!session?.needsLocation) void alignTracking();
    if (!session) return;

    const { autoPause, spokenSplits } = useRunOptions.getState();
    const saving = change((current) => current.take(fixes, Date.now(), autoPause));
    const news = session.news(useLiveRunStore.getState().reading);
    if (news && spokenSplits) say(news);
    await saving;
  },
};

/** Follows the signed-in account, and restarts a silent location task on coming to the front. Returns a way to stop. */
export function superviseLiveRun(): () => void {
  void liveRun.open();
  const stopFollowing = useAccountStore.subscribe(({ account }, before) => {
    if (account && account.id !== before.account?.id) void liveRun.open();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    const isSilent = Date.now() - useLiveRunStore.getState().reading.heardMs > SILENCE_MS;
    if (state === 'active' && session?.needsLocation && isSilent) void alignTracking();
  });
  return () => {
    stopFollowing();
    foreground.remove();
  };
}
