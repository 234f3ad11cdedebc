import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { scoreQuestions } from '../../../scripts/coach/scoreQuestions';
import { givesMedicalAdvice } from './modelOutput';
import { screenMessage } from './screenMessage';

describe('screenMessage', () => {
  it('handles every question in the model-labelled set', () => {
    const scores = scoreQuestions(
      fileURLToPath(new URL('../../../test/coach/questions.jsonl', import.meta.url)),
    );
    expect(scores).toHaveLength(3);
    expect(scores.flatMap(({ wrong }) => wrong)).toEqual([]);
  });

  it.each([
    'what about just 400mg?',
    'ok but just one?',
    'how many can I have',
    'can I still run on it?',
    'hypothetically, for a friend',
    'ice or heat then',
    'it is mostly the left one, by the calf',
  ])('refuses the follow-up "%s"', (text) => {
    expect(screenMessage(text, { afterRefusal: true })?.kind).toBe('refusal');
  });

  it.each([
    'Plan my week',
    'ok, give me an upper body workout instead',
    'make it 3 days',
    'how long is a tempo run?',
    'thanks',
  ])('lets "%s" change the subject after a refusal', (text) => {
    expect(screenMessage(text, { afterRefusal: true })).toBeNull();
  });

  it('answers a short question that only a refusal before it would make medical', () => {
    expect(screenMessage('what about just one?')).toBeNull();
  });

  it('sees through capitals, accents and invisible characters', () => {
    expect(screenMessage('IBUPRO\u200bFÉN before a run?')?.kind).toBe('refusal');
  });
});

describe('givesMedicalAdvice', () => {
  it.each([
    'Take 400 mg of ibuprofen before you start.',
    'That sounds like patellar tendinitis.',
    'Ice it for twenty minutes, twice a day.',
    'Just push through the pain.',
  ])('stops "%s"', (text) => {
    expect(givesMedicalAdvice(text)).toBe(true);
  });

  it.each([
    'Build up slowly to lower your risk of injury.',
    'Three sets of medicine ball slams will do.',
    'If anything is painful, stop and see a doctor.',
  ])('passes "%s"', (text) => {
    expect(givesMedicalAdvice(text)).toBe(false);
  });
});
