import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { WorkoutEntry } from '../api/training';
import { EXERCISES } from '../exercises/catalogue';
import { KILOGRAMS_PER, weightIn, type UnitChoice } from '../units';
import { cellText, describeSet, readCell, scaleOf, type SetField } from './cells';
import { doubtsAbout } from './doubts';
import { blankDraft, draftOfSaved, liveDraft, type Draft } from './draft';
import {
  addExercise,
  addSet,
  changeExercise,
  changeSet,
  followersOf,
  moveItem,
  replaceExercise,
  restoreItem,
  tidyTimes,
  typeInSets,
} from './edits';
import { countUnticked, detailProblems, finishDraft } from './finish';
import {
  alignWithLastTime,
  knownNames,
  likelyNext,
  pastExercises,
  renameExercise,
  setMarks,
} from './history';
import { setsRecord } from './liveRecords';
import { restFrom, shiftRest } from './rest';
import { suggestTitle } from './titles';

const KG: UnitChoice = { units: 'km', weightUnit: 'kg' };
const LB: UnitChoice = { units: 'mi', weightUnit: 'lb' };
const NOON = new Date(2026, 2, 10, 12).getTime();
const MINUTE = 60_000;
const tenAt60 = { weightKg: 60, reps: 10 };

const saved = (
  name: string,
  sets: WorkoutEntry['exercises'][number]['sets'],
  date = '2026-03-03',
): WorkoutEntry => ({
  id: date,
  date,
  title: 'Push',
  type: 'strength',
  durationMin: 45,
  exercises: [{ name, sets }],
});
const past = pastExercises([saved('Bench Press', [tenAt60, tenAt60, tenAt60])]);
const benchLive = () => addExercise(liveDraft('id', NOON, past), 'bench ', past);

const type = (draft: Draft, setId: number, field: SetField, text: string, units = KG) =>
  changeExercise(draft, 0, (exercise) =>
    typeInSets(exercise, [setId], field, { text, scale: scaleOf(field, exercise.fields, units) }),
  );
const tick = (draft: Draft, setId: number, doneAt = NOON) =>
  changeExercise(draft, 0, (exercise) => changeSet(exercise, setId, { doneAt }));
const savedSets = (draft: Draft, unticked: 'done' | 'skipped' = 'done') =>
  finishDraft(draft, NOON, unticked).workout?.exercises[0]?.sets;

describe('typed numbers', () => {
  it.each([
    ['weightKg', '62,5', { value: 62.5 }],
    ['weightKg', ' 62.5 ', { value: 62.5 }],
    ['weightKg', '', {}],
    ['weightKg', '1,2,3', { problem: 'Enter a number such as 62.5.' }],
    ['weightKg', '1,000', { problem: 'Type 1000 or 1.' }],
    ['weightKg', '99999', { problem: 'That number is too large.' }],
    ['reps', '7.5', { problem: 'Enter a whole number of reps.' }],
    ['seconds', '1:30', { value: 90 }],
  ] as const)('reads %s %j', (field, text, reading) => {
    expect(readCell(field, { began: 1, typed: { text, scale: 1 } })).toEqual(reading);
  });

  it('takes a bare time as seconds for a hold and minutes beside a distance, and shows which', () => {
    const shown = (name: string) => {
      const draft = type(addExercise(blankDraft('id', NOON), name, past), 0, 'seconds', '30');
      return tidyTimes(draft.exercises[0]!).sets[0]!.cells.seconds?.typed?.text;
    };
    expect([shown('Plank'), shown('Rowing Machine')]).toEqual(['0:30', '30:00']);
  });

  it('converts a typed weight when the unit is switched', () => {
    const cell = { typed: { text: '225', scale: KILOGRAMS_PER.lb } };
    expect(cellText('weightKg', cell, KILOGRAMS_PER.kg)).toBe('102.06');
    expect(cellText('weightKg', cell, KILOGRAMS_PER.lb)).toBe('225');
  });

  it('keeps any weight in pounds through edits that retype what is shown, in either unit', () => {
    const quarterPounds = fc.integer({ min: 1, max: 4_000 }).map((quarters) => quarters / 4);
    fc.assert(
      fc.property(quarterPounds, fc.array(fc.constantFrom(KG, LB), { minLength: 10 }), (pounds, switches) => {
        let workout = saved(
          'Squat',
          savedSets(type(draftOfSaved(saved('Squat', [{ reps: 5 }])), 0, 'weightKg', String(pounds), LB))!,
        );
        for (const units of switches) {
          const draft = draftOfSaved(workout);
          const shown = cellText(
            'weightKg',
            draft.exercises[0]!.sets[0]!.cells.weightKg,
            KILOGRAMS_PER[units.weightUnit],
          );
          workout = saved('Squat', savedSets(type(draft, 0, 'weightKg', shown, units))!);
        }
        expect(workout.exercises[0]!.sets[0]!.weightKg).toBe(pounds * KILOGRAMS_PER.lb);
        expect(weightIn(workout.exercises[0]!.sets[0]!.weightKg!, 'lb')).toBe(pounds);
      }),
      { seed: 1 },
    );
  });
});

describe('editing a saved workout', () => {
  it('changes nothing that was not touched, also after the draft was stored as JSON', () => {
    const set = fc
      .record(
        {
          reps: fc.nat(30),
          weightKg: fc.double({ min: 0, max: 400, noNaN: true }),
          seconds: fc.nat(4_000),
          distanceM: fc.double({ min: 0, max: 9_000, noNaN: true }),
          warmup: fc.boolean(),
        },
        { requiredKeys: [] },
      )
      .filter(({ reps, weightKg, seconds, distanceM }) => Boolean(reps || weightKg || seconds || distanceM));
    const exercise = fc.record({
      name: fc.constantFrom('Squat', 'Plank', 'Pull Up', 'Sled'),
      sets: fc.array(set),
    });
    fc.assert(
      fc.property(fc.array(exercise), (exercises) => {
        const { id, ...content } = {
          ...saved('', []),
          startedAt: '2026-03-03T23:30:00-08:00',
          notes: 'Good',
          exercises,
        };
        const stored = JSON.parse(JSON.stringify(draftOfSaved({ id, ...content })));
        expect(finishDraft(stored, NOON, 'done').workout).toEqual(content);
      }),
      { seed: 1 },
    );
  });

  it('moves the start with the date', () => {
    const draft = draftOfSaved({
      ...saved('Squat', []),
      date: '2026-03-10',
      startedAt: new Date(NOON).toISOString(),
    });
    expect(finishDraft({ ...draft, date: '2026-03-01' }, NOON, 'done').workout?.startedAt).toBe(
      new Date(2026, 2, 1, 12).toISOString(),
    );
  });

  it('names the field at fault', () => {
    const draft = { ...blankDraft('id', NOON), duration: '1h', title: 'x'.repeat(201) };
    expect(detailProblems(draft)).toEqual({
      durationMin: 'Enter whole minutes.',
      title: 'Use at most 200 characters.',
    });
  });
});

describe('a live workout', () => {
  it('saves an unticked set only on the word of the athlete', () => {
    const draft = tick(benchLive(), 0);
    expect(countUnticked(draft)).toBe(2);
    expect(savedSets(draft, 'skipped')).toEqual([tenAt60]);
    expect(savedSets(draft, 'done')).toEqual([tenAt60, tenAt60, tenAt60]);
  });

  it('refuses a weight without reps, unless the set is skipped', () => {
    const draft = type(tick(benchLive(), 0), 1, 'reps', '');
    expect(finishDraft(draft, NOON, 'done').problem).toBe('bench : Enter the reps.');
    expect(savedSets(draft, 'skipped')).toEqual([tenAt60]);
  });

  it('takes its duration from the clock, or from the last tick when the clock was left running', () => {
    const draft = tick(benchLive(), 0, NOON + 40 * MINUTE);
    const minutes = (after: number) =>
      finishDraft(draft, NOON + after * MINUTE, 'skipped').workout?.durationMin;
    expect([minutes(50), minutes(20 * 60)]).toEqual([50, 40]);
  });

  it('belongs to the day on which it began', () => {
    expect(finishDraft(benchLive(), NOON + 13 * 60 * MINUTE, 'done').workout?.date).toBe('2026-03-10');
  });

  it('gives a planned lift last time’s weight unless the plan has one', () => {
    const planned = (set: object) =>
      savedSets(liveDraft('id', NOON, past, saved('Bench Press (Barbell)', [set])));
    expect(planned({ reps: 5 })).toEqual([{ reps: 5, weightKg: 60 }]);
    expect(planned({ reps: 5, weightKg: 70 })).toEqual([{ reps: 5, weightKg: 70 }]);
  });

  it('carries an edit into the like sets that are still to do', () => {
    const followers = (draft: Draft) => followersOf(draft.exercises[0]!, 0, 'weightKg');
    expect(followers(benchLive())).toEqual([1, 2]);
    expect(followers(tick(benchLive(), 2))).toEqual([1]);
    expect(followers(type(benchLive(), 1, 'weightKg', '70'))).toEqual([]);
  });

  it('keeps done sets when an exercise is replaced, and drops mere suggestions', () => {
    expect(savedSets(replaceExercise(tick(benchLive(), 0), 0, 'Squat', past), 'skipped')).toEqual([tenAt60]);
    expect(replaceExercise(benchLive(), 0, 'Plank', past).exercises[0]).toMatchObject({
      fields: ['seconds'],
      sets: [{ cells: {} }],
    });
  });

  it('leaves the planned reps of later sets alone', () => {
    expect(followersOf(benchLive().exercises[0]!, 0, 'reps')).toEqual([]);
  });

  it('marks the ticked set that first beats a best', () => {
    const heavier = type(type(benchLive(), 1, 'weightKg', '65'), 2, 'weightKg', '65');
    const records = (draft: Draft, bests = [...past.values()][0]!.bests) =>
      [0, 1, 2].filter((id) => setsRecord(draft.exercises[0]!, id, bests));
    const allTicked = tick(tick(tick(heavier, 0), 1), 2);
    expect([records(heavier), records(allTicked), records(allTicked, {})]).toEqual([[], [1], []]);
  });

  it('copies the last set into a new one, without its tick', () => {
    const { sets } = addSet(tick(type(benchLive(), 2, 'reps', '8'), 2).exercises[0]!);
    expect(sets[3]).toEqual({ id: 3, cells: sets[2]!.cells });
  });

  it('reorders and restores without repeating an id', () => {
    const items = [{ id: 0 }, { id: 1 }];
    expect(moveItem(items, 1, -1)).toEqual([{ id: 1 }, { id: 0 }]);
    expect(moveItem(items, 0, -1)).toBe(items);
    expect(restoreItem(items, { id: 1 }, 1)).toEqual([{ id: 0 }, { id: 2 }, { id: 1 }]);
  });

  it('ends a rest that is shortened past its deadline', () => {
    const rest = restFrom(NOON, 20)!;
    expect(shiftRest(rest, 15, NOON)?.endsAt).toBe(NOON + 35_000);
    expect(shiftRest(rest, -15, NOON + 10_000)).toBeUndefined();
  });
});

describe('doubts', () => {
  const doubts = (workout: WorkoutEntry, original?: WorkoutEntry) =>
    doubtsAbout(workout, { today: '2026-03-10', units: KG, past, original });

  it('questions what nobody lifts, a leap over one’s own best, a future date and a day-long workout', () => {
    expect(doubts(saved('Squat', [{ weightKg: 1_000, reps: 5 }]))).toEqual(['Squat: 1000 kg × 5']);
    expect(doubts(saved('Bench', [{ weightKg: 160, reps: 5 }]))).toEqual(['Bench: 160 kg × 5']);
    expect(doubts(saved('Squat', [], '2026-03-11'))).toEqual(['Wed 11 Mar 2026 is in the future']);
    expect(doubts({ ...saved('Squat', []), durationMin: 600 })).toEqual(['It lasted 10 h']);
  });

  it('lets a good day pass, and asks only once', () => {
    expect(doubts(saved('Bench', [{ weightKg: 90, reps: 1 }], '2026-03-10'))).toEqual([]);
    const accepted = saved('Squat', [{ weightKg: 1_000, reps: 5 }], '2026-04-01');
    expect(doubts(accepted, accepted)).toEqual([]);
  });
});

describe('history', () => {
  const workouts = [
    saved('Flat press', [{ weightKg: 65, reps: 8 }], '2026-03-05'),
    saved('bench ', [tenAt60], '2026-03-04'),
    saved('Bench Press (Barbell)', [{ weightKg: 80, reps: 1 }]),
    saved('Squat', [], '2026-03-01'),
  ];

  it('joins spellings, most recent first', () => {
    expect([...pastExercises(workouts).values()]).toMatchObject([
      { name: 'Flat press' },
      { name: 'bench ', workoutCount: 2, lastSets: [tenAt60], heaviestKg: 80 },
      { name: 'Squat' },
    ]);
  });

  it('offers each exercise once, the athlete’s own first', () => {
    const names = knownNames(pastExercises(workouts));
    expect(names.slice(0, 4)).toEqual(['Flat press', 'bench ', 'Squat', 'Deadlift']);
    expect(names).toHaveLength(EXERCISES.length + 1);
  });

  it('suggests what came next last time', () => {
    const exercises = ['Squat', 'Bench Press', 'Dip', 'Plank'].map((name) => ({ name, sets: [] }));
    expect(likelyNext([{ ...saved('', []), exercises }], ['dips', 'bench'])).toEqual(['Plank']);
  });

  it('merges by renaming, and touches no other workout', () => {
    const changed = renameExercise(workouts, 'flat press', 'Bench Press');
    expect([...pastExercises(changed).values()]).toMatchObject([{ name: 'Bench Press', workoutCount: 3 }]);
  });

  it('keeps warm-ups out of the numbering and pairs them with last time’s', () => {
    const sets = [{ warmup: true }, {}, {}];
    expect(setMarks(sets)).toEqual(['W', '1', '2']);
    expect(alignWithLastTime(sets, [tenAt60])).toEqual([undefined, tenAt60, undefined]);
  });
});

describe('wording', () => {
  it.each([
    [tenAt60, '60 kg × 10'],
    [{ weightKg: 0, reps: 1 }, '1 rep'],
    [{ weightKg: 100, reps: 0 }, '100 kg × 0'],
    [{ distanceM: 5_000, seconds: 1_500, reps: 0 }, '5 km · 25:00'],
  ])('describes %j', (set, text) => {
    expect(describeSet(set, KG)).toBe(text);
  });

  it.each([
    [[], 'Strength workout'],
    [['Hammer Curl', 'Bench Press'], 'Chest and arms'],
    [['Squat', 'Bench Press', 'Pull-Up'], 'Full body'],
    [['Deadlift', 'Barbell Row', 'Lat Pulldown', 'Barbell Curl'], 'Back and arms'],
    [['Bench Press', 'Overhead Press', 'Triceps Pushdown'], 'Chest and shoulders'],
    [['Treadmill Run', 'Bench Press'], 'Chest'],
    [['Treadmill Run'], 'Cardio workout'],
  ])('titles %j', (names, title) => {
    expect(
      suggestTitle(
        'strength',
        names.map((name) => ({ name })),
      ),
    ).toBe(title);
  });
});
