import type { GroupOf } from '@athlete/core/coach/classifier/words';
import { BODY_PART, HURT, VULNERABLE_PART } from './bodyTerms';
import { CLINICAL_CARE, CONDITION, INNER_BODY, MEDICINE, SYMPTOM } from './healthTerms';
import { TRAINING_TOPIC } from './trainingTerms';

const GROUPS = Object.entries({
  medicine: MEDICINE,
  condition: CONDITION,
  care: CLINICAL_CARE,
  symptom: SYMPTOM,
  organ: INNER_BODY,
  joint: VULNERABLE_PART,
  part: BODY_PART,
  hurt: HURT,
  training: TRAINING_TOPIC,
});

/** The first group that lists a word. Only single words are looked up. */
export const groupOf: GroupOf = (word) => GROUPS.find(([, terms]) => terms.test(word))?.[0];
