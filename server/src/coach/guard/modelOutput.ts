import { phrases } from '@athlete/core/coach/wording';
import { withoutGymTalk } from './gymTalk';
import { CONDITION, MEDICINE } from './healthTerms';

const TREATMENT = phrases(`
  (apply|use|try) (some |an? )?(ice|heat|cold|compress*|brace|splint), ice (it|the|your), rest \\.? ?ice, (tape|strap|immobili[sz]e|elevate) (it|the (ankle|knee|joint|area)),
  (push|run|train|work) through (the |any )?pain, (no need|dont need) to see a, nothing serious, (to|will|can) (treat|cure|heal), rehab*,
  (eat|eating|only|under|below) [1-9]\\d\\d (k?cals?|calories) (a|per) day`);

/** Advice to avoid injury, or to take one to a professional, names no condition. */
const ANY_INJURY = phrases('injur(y|ies|ed)', 'g');

/** Whether a model's reply names a medicine or a condition, or recommends a treatment. */
export function givesMedicalAdvice(text: string): boolean {
  const wording = withoutGymTalk(text).replace(ANY_INJURY, '_');
  return [MEDICINE, CONDITION, TREATMENT].some((terms) => terms.test(wording));
}
