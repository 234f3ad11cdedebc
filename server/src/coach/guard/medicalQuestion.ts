import { passagesOf, strongestOdds } from '@athlete/core/coach/classifier/passages';
import { MEDICINE } from './healthTerms';
import WEIGHTS from './medicalWeights.json';
import { groupOf } from './wordGroups';

/** Just below even odds, which best balanced the two kinds of mistake on held-out questions. */
const REFUSAL_ODDS = -0.5;
/** A medicine named in passing would otherwise be outweighed by the training talk around it. */
const ODDS_OF_A_MEDICINE = 1;

/** Whether wording asks for diagnosis, treatment or medication, or describes something that needs them. */
export function isMedicalQuestion(wording: string): boolean {
  const odds = strongestOdds(WEIGHTS, passagesOf(wording, groupOf));
  return odds + (MEDICINE.test(wording) ? ODDS_OF_A_MEDICINE : 0) > REFUSAL_ODDS;
}
