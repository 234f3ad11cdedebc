import type { CoachMemory } from '@athlete/core/api/coachPlan';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ask } from '../../../test/coach/conversation';

const oneOf = (wordings: Record<string, CoachMemory>) => fc.constantFrom(...Object.entries(wordings));

const days = oneOf({
  'four days a week': { daysPerWeek: 4 },
  'I can train three times a week': { daysPerWeek: 3 },
  "I've got time for two sessions": { daysPerWeek: 2 },
  '3x/wk': { daysPerWeek: 3 },
});
const minutes = oneOf({
  '45 mins max': { minutesPerSession: 45 },
  'about half an hour each': { minutesPerSession: 30 },
  "I can't go over 25 minutes": { minutesPerSession: 25 },
});
const equipment = oneOf({
  'dumbbells only': { equipment: ['dumbbell'] },
  "I don't have any equipment": { equipment: [] },
  'at home with a 16kg kettlebell': { equipment: ['kettlebell'], maxLoadKg: 16 },
  "I've got bands and a pull up bar": { equipment: ['band', 'pullup_bar'] },
});
const freeDays = oneOf({
  'no Wednesdays': { freeDays: ['wed'] },
  'weekends are no good': { freeDays: ['sat', 'sun'] },
  'I have football on Thursdays': { freeDays: ['thu'] },
  "Monday doesn't work": { freeDays: ['mon'] },
});
const leftOut = oneOf({
  'I hate lunges': { avoid: ['lunge'] },
  'squats are out': { avoid: ['squat'] },
  'go easy on my knees': { spare: ['knees'] },
  'I have a bad back': { spare: ['back'] },
});
const chatter = oneOf({
  "I'm 42": {},
  'I have two kids': {},
  'my brother trains six days a week': {},
  'I weigh 85 kg': {},
  "I'm not very sporty": {},
});

it('reads each constraint the same in any order and company', () => {
  const clauses = fc
    .tuple(days, minutes, equipment, freeDays, leftOut, chatter)
    .chain((all) => fc.shuffledSubarray(all, { minLength: all.length }));
  fc.assert(
    fc.property(clauses, fc.constantFrom(', ', '. ', '\n'), (said, joint) => {
      const { memory } = ask(said.map(([text]) => text).join(joint));
      for (const [, remembered] of said) expect(memory).toMatchObject(remembered);
    }),
    { seed: 11, numRuns: 300 },
  );
}, 60_000);
