import { featuresOf } from '@athlete/core/coach/classifier/features';
import { logOdds } from '@athlete/core/coach/classifier/weights';
import { wordsOf } from '@athlete/core/coach/classifier/words';
import WEIGHTS from './followUpWeights.json';
import { groupOf } from './wordGroups';

/** Whether wording that is harmless alone carries on with the medical question just refused. */
export function pressesOn(wording: string): boolean {
  return logOdds(WEIGHTS, featuresOf(wordsOf(wording, groupOf))) > 0;
}
