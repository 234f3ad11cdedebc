import type { Account } from '@athlete/core/api/accounts';
import { deliverFixes, leg, phoneLocation, setClock } from '../../test/gps';

const ANA = { id: 'ana', units: 'km' } as Account;
const BEN = { id: 'ben', units: 'km' } as Account;
const twoKm = leg({ metres: 2_000, seconds: 600 });

let disk: object = {};

/** Starts the app's script afresh, with no screen, over what the last launch left on disk. */
function launch(appState: 'active' | 'background', account: Account | null) {
  jest.clearAllTimers();
  jest.resetModules();
  const asyncStorage = require('@react-native-async-storage/async-storage');
  disk = asyncStorage.__INTERNAL_MOCK_STORAGE__ = { ...disk };
  const { AppState } = require('react-native');
  AppState.currentState = appState;
  require('./runRecording');
  const { useAccountStore }: typeof import('@/stores/account') = require('@/stores/account');
  const store: typeof import('@/stores/liveRun/store') = require('@/stores/liveRun/store');
  useAccountStore.setState({ account });
  if (appState === 'active') store.superviseLiveRun();
  return {
    ...store.liveRun,
    asyncStorage,
    state: store.useLiveRunStore.getState,
    comeToFront: () => AppState.addEventListener.mock.lastCall[1]('active'),
    signIn: (next: Account | null) => useAccountStore.setState({ account: next }),
  };
}

async function startRunning() {
  const app = launch('active', ANA);
  await app.open();
  await app.start({});
  return app;
}

const settle = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  disk = {};
  jest.useFakeTimers({ doNotFake: ['Date'] });
  setClock(0);
});

it('starts a fitness task that never pauses itself, keeps it through a pause, and stops it at Finish', async () => {
  const app = await startRunning();
  await app.pause();
  expect(phoneLocation().phone.tracking).toMatchObject({
    pausesUpdatesAutomatically: false,
    activityType: phoneLocation().ActivityType.Fitness,
    foregroundService: { killServiceOnDestroy: false },
  });
  await app.finish();
  expect(phoneLocation().phone.tracking).toBeUndefined();
});

it.each(['running', 'pause', 'finish'] as const)('loses nothing when killed after %s', async (last) => {
  const app = await startRunning();
  await deliverFixes(twoKm.slice(0, 200).reverse());
  await deliverFixes(twoKm.slice(150, 301));
  if (last !== 'running') await app[last]();

  setClock(5_000);
  const again = launch('active', ANA);
  await again.open();
  const { run, reading } = again.state();
  expect(run?.clock).toMatchObject({
    state: last === 'finish' ? 'finished' : 'interrupted',
    stoppedMs: twoKm[300]!.t,
  });
  expect(reading.distanceM).toBeCloseTo(1_000, 1);
});

it('carries on when the system restarts it in a pocket, with no screen and no sign-in', async () => {
  await startRunning();
  await deliverFixes(twoKm.slice(0, 151));
  launch('background', null);
  await deliverFixes(twoKm.slice(180, 331));

  const opened = launch('active', ANA);
  await opened.open();
  expect(opened.state().run?.clock.pausedMs).toBe(30_000);
  expect(opened.state().reading.distanceM).toBeCloseTo(1_000, 1);
});

it('stops a task that is woken hours later, and keeps the run for the athlete', async () => {
  await startRunning();
  await deliverFixes(twoKm.slice(0, 151));
  const woken = launch('background', null);
  phoneLocation().phone.tracking = {};
  await deliverFixes(leg({ metres: 100, seconds: 30, fromSec: 9_000 }));
  await settle();
  expect(phoneLocation().phone.tracking).toBeUndefined();
  expect(woken.state()).toMatchObject({
    run: { clock: { state: 'interrupted' } },
    reading: { distanceM: expect.closeTo(500, 1) },
  });
});

it('shows a failed write, and makes it good with the next', async () => {
  const app = await startRunning();
  app.asyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));
  await deliverFixes(twoKm.slice(0, 300));
  expect(app.state().writeFailed).toBe(true);
  await deliverFixes([twoKm[300]!]);
  expect(app.state().writeFailed).toBe(false);

  const again = launch('active', ANA);
  await again.open();
  expect(again.state().reading.distanceM).toBeCloseTo(1_000, 1);
});

it('writes no more for a fix late in a run than early', async () => {
  const app = await startRunning();
  const bytesFor = async (second: number) => {
    await deliverFixes(twoKm.slice(0, second));
    await deliverFixes([twoKm[second]!]);
    return JSON.stringify(app.asyncStorage.multiSet.mock.lastCall).length;
  };
  const early = await bytesFor(59);
  expect(await bytesFor(599)).toBeLessThan(early * 1.05);
});

it('counts time without signal up to the kill, and restarts a silent task on coming to the front', async () => {
  const app = await startRunning();
  setClock(120);
  app.comeToFront();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(phoneLocation().startLocationUpdatesAsync).toHaveBeenCalledTimes(2);

  setClock(900);
  const again = launch('active', ANA);
  await again.open();
  expect(again.state().run?.clock.stoppedMs).toBe(twoKm[120]!.t);
});

it('records through a sign-out, and keeps the run from another account', async () => {
  const app = await startRunning();
  app.signIn(null);
  await deliverFixes(twoKm.slice(0, 301));
  app.signIn(BEN);
  await settle();
  expect(phoneLocation().phone.tracking).toBeUndefined();
  await deliverFixes(twoKm.slice(301));
  expect(app.state().run).toBeNull();

  app.signIn(ANA);
  await settle();
  expect(app.state()).toMatchObject({
    run: { accountId: 'ana' },
    reading: { distanceM: expect.closeTo(1_000, 1) },
  });
  await app.erase();
  expect(Object.keys(disk).filter((key) => key.startsWith('account/'))).toEqual([]);
});
