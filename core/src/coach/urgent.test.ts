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
});
