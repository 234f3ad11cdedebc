import { shiftDate } from '@athlete/core/calendar';
import { METRES_PER } from '@athlete/core/units';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { training } from '@/stores/training/store';
import { runOn, workoutOn } from '../../../../core/test/entries';
import { launchApp, press, signInNewAthlete, typeInto } from '../../../test/app';

const TODAY = '2027-01-06';
jest.mock('@/hooks/clock', () => ({ ...jest.requireActual('@/hooks/clock'), useToday: () => '2027-01-06' }));

async function openTrainWithHistory() {
  await signInNewAthlete({ units: 'mi', weightUnit: 'kg' });
  launchApp();
  await press('Train', 'tab');
  expect(await screen.findByText('Log your first session')).toBeOnTheScreen();

  const bench = (date: string, weightKg: number) =>
    workoutOn(date, [{ name: 'Bench Press', sets: [{ reps: 10, weightKg }] }]);
  const run = runOn(shiftDate(TODAY, -1));
  await act(async () => {
    await training.saveWorkouts([bench('2026-12-30', 60), bench(TODAY, 62.5)]);
    await training.saveRun(run.id, run);
    await training.syncNow();
  });
}

test('Log shows a saved session at once, and searches by exercise', async () => {
  await openTrainWithHistory();
  const run = 'Run, Yesterday, 3.11 mi, 25:00, 8:03 /mi, Synced';
  expect(await screen.findByRole('button', { name: run })).toBeOnTheScreen();

  await typeInto(/^Search titles/, 'bench');
  expect(screen.queryByRole('button', { name: run })).toBeNull();
  expect(screen.getAllByRole('button', { name: /^Workout, / })).toHaveLength(2);
});

test('Progress hands Skia its marks, and a tap reads a point', async () => {
  await openTrainWithHistory();
  await press('Progress', 'tab');
  expect(await screen.findByText('2-week streak')).toBeOnTheScreen();

  const plot = screen.getByRole('img', { name: /^Exercise weight \(kg\): a chart of 2 values/ });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  const paths = plot.findAll((node) => String(node.type) === 'SkiaPath');
  expect(paths.map(({ props }) => props.path)).toContain('M8.0 142.0L292.0 30.3');

  const touch = { nativeEvent: { locationX: 10, pageX: 80 } };
  fireEvent(plot, 'responderGrant', touch);
  fireEvent(plot, 'responderRelease', touch);
  expect(screen.getByText('Wed 30 Dec 2026')).toBeOnTheScreen();
});

test('an exercise’s distance is charted in the athlete’s unit', async () => {
  await openTrainWithHistory();
  const ride = (date: string, miles: number) =>
    workoutOn(date, [{ name: 'Cycling', sets: [{ distanceM: miles * METRES_PER.mi, seconds: 3_600 }] }]);
  await act(() =>
    training.saveWorkouts([ride('2027-01-02', 11), ride('2027-01-03', 14), ride('2027-01-04', 19)]),
  );
  await press('Progress', 'tab');

  const plot = await screen.findByRole('img', { name: /^Exercise distance \(mi\)/ });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(within(plot).getByText('20', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the calendar marks the days trained, and Records lists the bests', async () => {
  await openTrainWithHistory();
  await press('Calendar');
  await press('Tue 5 Jan 2027, 1 run');
  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();

  await press('Back');
  await press('Records');
  expect(await screen.findByText('62.5 kg')).toBeOnTheScreen();
});
