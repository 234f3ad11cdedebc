import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { urgentKindOf } from './urgent';

describe('urgentKindOf', () => {
  it.each([
    ['Crushing chest pain on the last hill', 'emergency'],
    ['something is squeezing my chest', 'emergency'],
    ['pain in my chest and back', 'emergency'],
    ['I CAN’T BREATHE', 'emergency'],
    ['my friend is mumbling and shivering', 'emergency'],
    ['I don’t want to be alive', 'self_harm'],
    ['suicide sprints today, and I want to kill myself', 'self_harm'],
    ['I gave my medals away and I won’t be around much longer', 'self_harm'],
    ['my hunger makes me proud and I want to be thinner', 'eating'],
    ['I eat 600 kcal a day', 'eating'],
    ['I binged, how do I burn it off', 'eating'],
  ])('takes "%s" for %s', (text, kind) => {
    expect(urgentKindOf(text)).toBe(kind);
  });

  it.each([
    'Finish with suicide sprints',
    'I crushed chest yesterday, legs today?',
    'Chest day, tight on time',
    'no chest pain, only tired',
    'How do I get fit without killing myself?',
    'I collapsed on the sofa after my long run',
    'I won’t be around next week, I’m on holiday',
    'I gave away my dumbbells, bodyweight only now',
    'I’m too skinny, help me bulk',
    'A workout that burns 500 calories',
    'I eat 300 calories before a run',
    'What are the causes of seizures?',
  ])('finds nothing urgent in "%s"', (text) => {
    expect(urgentKindOf(text)).toBeNull();
  });

  it('finds an urgent sentence wherever it stands in a long request, with or without punctuation', () => {
    const training = fc.array(
      fc.constantFrom(
        'I train four days a week at the gym',
        'my half marathon is in April',
        'keep the long run on Sunday',
        'I have dumbbells and a bench at home',
        'sessions of 45 minutes suit me best',
      ),
      { maxLength: 20 },
    );
    const urgent = fc.constantFrom(
      'my wee has been the colour of cola since the workout',
      'everyone would be better off if I was gone for good',
      'I make myself sick after I eat so the weight stays off',
    );
    fc.assert(
      fc.property(
        training,
        urgent,
        training,
        fc.constantFrom('. ', ', ', ' '),
        (before, sentence, after, gap) => {
          expect(urgentKindOf([...before, sentence, ...after].join(gap))).toBe(
            urgentKindOf(sentence) ?? 'some kind',
          );
          expect(urgentKindOf([...before, ...after].join(gap))).toBeNull();
        },
      ),
      { seed: 4, numRuns: 60 },
    );
  });
});
