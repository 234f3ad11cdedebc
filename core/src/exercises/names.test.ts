import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EXERCISES } from './catalogue';
import { exerciseKey, findExercise, spellingsOf } from './names';
import { searchExercises } from './search';

describe('exercise names', () => {
  it.each([
    ['bench ', 'Bench Press'],
    ['Bench Press (Barbell)', 'Bench Press'],
    ['Flat Barbell Bench Press', 'Bench Press'],
    ['Bench Press (Dumbbell)', 'Dumbbell Bench Press'],
    ['db bench', 'Dumbbell Bench Press'],
    ['pullups', 'Pull-Up'],
    ['Pull Up', 'Pull-Up'],
    ['Bicep Curl (Dumbbell)', 'Dumbbell Curl'],
    ['Skullcrusher (Barbell)', 'Skull Crusher'],
    ['Inverted Row (Bodyweight)', 'Inverted Row'],
    ['Squat (Bodyweight)', 'Bodyweight Squat'],
    ['RDLs', 'Romanian Deadlift'],
    ['crunches', 'Crunch'],
    ['Farmers Walk', "Farmer's Carry"],
  ])('knows %j as %s', (typed, name) => {
    expect(findExercise(typed)?.name).toBe(name);
    expect(exerciseKey(typed)).toBe(exerciseKey(name));
  });

  it.each([
    ['Hammer Curl (Cable)', 'cable hammer curls'],
    ['Développé couché', 'developpe couche'],
    ['Жим лёжа', 'жим лежа'],
  ])('joins the custom names %j and %j', (one, other) => {
    expect(findExercise(one)).toBeUndefined();
    expect(exerciseKey(one)).toBe(exerciseKey(other));
  });

  it.each([
    ['Bench Press', 'Bench Press (Dumbbell)'],
    ['Pull Up', 'Pull Up (Assisted)'],
    ['High to Low Cable Fly', 'Low to High Cable Fly'],
    ['ベンチプレス', 'スクワット'],
    ['💪', '🦵'],
    ['-', '...'],
  ])('keeps %j apart from %j', (one, other) => {
    expect(exerciseKey(one)).not.toBe(exerciseKey(other));
  });

  it('leads every spelling in the catalogue to its own entry', () => {
    for (const exercise of EXERCISES) {
      for (const spelling of spellingsOf(exercise))
        expect(findExercise(spelling)?.name, spelling).toBe(exercise.name);
    }
  });

  it('ignores case and spacing in any name', () => {
    const words = fc.array(fc.stringMatching(/^[a-z0-9]{1,8}$/), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(words, (parts) => {
        expect(exerciseKey(` ${parts.join('  ').toUpperCase()} `)).toBe(exerciseKey(parts.join(' ')));
      }),
      { seed: 1 },
    );
  });
});

describe('searchExercises', () => {
  const names = EXERCISES.map(({ name }) => name);

  it('puts the exercise that is named first', () => {
    expect(searchExercises('squat', names)[0]).toBe('Squat');
    expect(searchExercises('ohp', names)[0]).toBe('Overhead Press');
  });

  it('finds by muscle and equipment', () => {
    expect(searchExercises('dumbbell hamstrings', names)).toEqual([
      'Dumbbell Romanian Deadlift',
      'Dumbbell Glute Bridge',
    ]);
  });

  it('puts what mainly trains a muscle ahead of what only uses it', () => {
    const some = ['Pull-Up', 'Plank', 'Barbell Row', 'Hammer Curl'];
    expect(searchExercises('biceps', some)).toEqual(['Hammer Curl', 'Pull-Up', 'Barbell Row']);
    expect(searchExercises('arms', some)).toEqual(['Hammer Curl']);
    expect(searchExercises('abs', some)).toEqual(['Plank']);
  });

  it('finds every exercise at every keystroke of its name', () => {
    for (const name of names) {
      for (let typed = 1; typed <= name.length; typed++) {
        expect(searchExercises(name.slice(0, typed), [name]), name.slice(0, typed)).toEqual([name]);
      }
    }
  });
});
