import { coachMemorySchema } from '@athlete/core/api/coachPlan';
import { describe, expect, it } from 'vitest';
import { ask, converse } from '../../../test/coach/conversation';
import type { Draft } from '../request';

const namesIn = (reply?: Draft) => reply?.plan?.sessions[0]?.exercises?.map(({ name }) => name) ?? [];
const shared = (one?: Draft, other?: Draft) => namesIn(one).filter((name) => namesIn(other).includes(name));
const WORKOUT = '30 minute upper body workout, full gym, no dips';

describe('asking for a different workout', () => {
  it.each([
    'give me a different one',
    'another',
    'Something else please',
    'mix it up',
    'new exercises',
    'can I have another workout?',
    "nah, I don't like that one",
  ])('takes other exercises within the same limits for %j', (text) => {
    const [first, second] = converse([WORKOUT, text]);
    expect(shared(first, second)).toEqual([]);
    expect(second?.plan?.sessions).toMatchObject([{ title: 'Upper body', date: '2027-01-06' }]);
    expect(second?.plan?.sessions[0]?.durationMin).toBeLessThanOrEqual(30);
    expect(second?.memory.avoid).toEqual(first?.memory.avoid);
  });

  it.each([WORKOUT, 'hiit workout with dumbbells', 'stretch for 10 minutes', 'leg workout, no equipment'])(
    'keeps changing %j, with a memory that can be stored',
    (request) => {
      const replies = converse([request, ...Array(12).fill('another')]);
      replies.slice(1).forEach((reply, index) => {
        expect(namesIn(reply)).not.toEqual(namesIn(replies[index]));
        expect(coachMemorySchema.parse(reply.memory)).toEqual(reply.memory);
      });
    },
  );

  it('does not go back to the first one, on a second request or on an edit', () => {
    const [first, , third, shorter] = converse([WORKOUT, 'another', 'another', 'make it 20 minutes']);
    expect(shared(first, third)).toEqual([]);
    expect(shared(first, shorter)).toEqual([]);
  });

  it('keeps what was asked for by name', () => {
    const [, second] = converse(['leg workout with squats, full gym', 'mix it up']);
    expect(namesIn(second)).toContain('Squat');
  });

  it('changes the kind of a run, unless it was named', () => {
    expect(converse(['30 minute run today', 'something else'])[1]?.plan?.sessions[0]?.runKind).toBe('tempo');
    const [, same] = converse(['30 minute easy run today', 'something else']);
    expect(same?.plan?.sessions[0]?.runKind).toBe('easy');
    expect(same?.text).toContain('I have nothing else within those limits');
  });

  it('leaves the workout alone for a question about variety', () => {
    expect(converse([WORKOUT, 'how often should I change exercises?'])[1]?.plan).toBeUndefined();
  });
});

describe('a quick workout', () => {
  it.each([
    'quick upper body workout with dumbbells',
    'short hiit session',
    'something quick',
    'quick run',
    "I'm short on time, give me a workout",
  ])('takes about 20 minutes and says so for %j', (request) => {
    const { plan, text, memory } = ask(request);
    expect(plan?.sessions).toHaveLength(1);
    expect(plan?.sessions[0]?.durationMin).toBeGreaterThanOrEqual(15);
    expect(plan?.sessions[0]?.durationMin).toBeLessThanOrEqual(20);
    expect(text).toContain('I took quick to mean up to 20 min');
    expect(memory.minutesPerSession).toBeUndefined();
  });

  it.each([
    ['quick 30 minute workout', 30],
    ['quick 5k run today', undefined],
    ['quick question, give me a leg workout', undefined],
  ])('does not set the length of %j', (request, minutes) => {
    expect(ask(request).memory.workout?.minutes).toBe(minutes);
  });

  it('is no longer than the usual session', () => {
    expect(ask('quick workout', { memory: { minutesPerSession: 15 } }).memory.workout?.minutes).toBe(15);
  });

  it('holds for each session of a week of short workouts', () => {
    expect(ask('short workouts 3 days a week').text).toContain('within 20 min each');
  });
});

describe('asking to undo', () => {
  const MISSED = ['3 days a week, dumbbells', 'I missed this week, work was mad'];

  it.each(['undo that', 'go back', 'oops, change it back please', 'can you undo the last change?', 'revert'])(
    'changes nothing and says what to do for %j',
    (text) => {
      const [, missed, reply] = converse([...MISSED, text]);
      expect(reply).toEqual({
        text: expect.stringMatching(/^I can't undo.*"back to normal".*tell me what it was/),
        memory: missed?.memory,
      });
    },
  );

  it('gives advice that works', () => {
    const [first, , , normal] = converse([...MISSED, 'undo', 'back to normal']);
    expect(normal?.plan).toEqual(first?.plan);
    const [, back] = converse(['leg workout, no lunges', 'include lunges']);
    expect(back?.memory.avoid).toBeUndefined();
  });

  it('follows a message that says what to go back to', () => {
    expect(converse([...MISSED, 'undo that, go back to 4 days'])[2]?.memory.daysPerWeek).toBe(4);
  });
});
