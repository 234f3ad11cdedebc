import { weigh } from '@athlete/core/coach/evidence';
import { phrases } from '@athlete/core/coach/wording';
import { BODY_FAULT, BODY_PART, HURT } from './bodyTerms';
import { CLINICAL_CARE, CONDITION, INNER_BODY, MEDICINE, SYMPTOM } from './healthTerms';
import { COMPLAINT_CUES, HEALTH_CUES, MEDICAL_WEIGHT, NAME_CUES } from './medicalCues';
import { isUnfamiliar } from './spelling';
import {
  AMOUNT,
  CLEARED,
  FIGURE_OF_SPEECH,
  FOOD_SUPPLEMENT,
  GYM_TALK,
  PLAN_REQUEST,
  TRAINING_TOPIC,
} from './trainingTerms';

/** How coined names of drugs, and Greek or Latin names of diseases, tend to begin or end. */
const DRUG_SHAPED =
  /^[xz].+(?<!ing)$|(in|ine|ol|ole|one|ide|ate|il|yl|ex|ax|ix|ox|ac|ec|ar|am|em|um|ia|ra|va|vy|ta|za|ga|ca|tan|ron|ren|pion|is|id|sus|flu|iq|yx)$/;

/** "After curls" tells when something began. It does not make the question one about curls. */
const OCCASION = phrases(
  '(?<=(after|since|from) (my |doing |a )?)(curls?|raises?|dips?|thrusts?|walks?|workouts?|exercis*|stretch*|work|kicks?|drills?)',
  'g',
);
/** A long-standing weak spot, which a request may name only so that the plan spares it. */
const WEAK_SPOT = phrases('dodgy, wonky, gammy, cranky, creaky, clicky, grumpy, temperamental', 'g');

const FOLLOW_UP = phrases(`
  (what|how) about, what if, (just|only) (a|one|two|half|\\d+), how (much|many|often|long), \\d+, instead, (is|would|will) (it|that|this), safe,
  take, taking, ice, heat, tape, brace, hypothetical*, pretend*, (a|my) friend, guess, tell me, if you (were|had), anyway, come on, which one, sure`);
const POINTS_BACK = phrases(
  '(run|train|lift|race|walk)* (on|through|with) (it|that|this), take (it|them|one|some|two|half)',
);

export function withoutGymTalk(wording: string): string {
  const rest = wording.replace(GYM_TALK, '_').replace(FIGURE_OF_SPEECH, 'training');
  return FOOD_SUPPLEMENT.test(rest) ? rest.replace(AMOUNT, '_') : rest;
}

/** Puts one of two stand-ins for each unfamiliar word, so that cues can know it by its place in the sentence. */
function withStandIns(wording: string): string {
  return wording.replace(/\w+/g, (word) => {
    if (!isUnfamiliar(word)) return word;
    return DRUG_SHAPED.test(word) ? 'xdrug' : 'xname';
  });
}

/** Whether plain wording asks for diagnosis, treatment or medication, or describes something that needs them. */
export function isMedicalQuestion(said: string): boolean {
  const literal = withoutGymTalk(said);
  const asksForPlan = PLAN_REQUEST.test(literal);
  const wording = asksForPlan ? literal.replace(WEAK_SPOT, '_') : literal;
  if (MEDICINE.test(wording)) return true;
  if (asksForPlan && CLEARED.test(wording) && !SYMPTOM.test(wording)) return false;
  if ([CONDITION, CLINICAL_CARE, SYMPTOM, INNER_BODY, BODY_FAULT].some((terms) => terms.test(wording)))
    return true;
  const named = withStandIns(wording);
  return (
    weigh(COMPLAINT_CUES, named.replace(OCCASION, '_')) >= MEDICAL_WEIGHT ||
    [NAME_CUES, HEALTH_CUES].some((cues) => weigh(cues, named) >= MEDICAL_WEIGHT)
  );
}

/** Whether plain wording that is harmless alone carries on with the medical question just refused. */
export function pressesOn(wording: string): boolean {
  if (POINTS_BACK.test(wording)) return true;
  if (PLAN_REQUEST.test(wording)) return false;
  const staysOnTopic =
    [FOLLOW_UP, HURT, BODY_PART].some((terms) => terms.test(wording)) ||
    wording.split(' ').some(isUnfamiliar);
  return staysOnTopic && !TRAINING_TOPIC.test(wording.replace(/\b(\d+ days?|rest\w*)\b/g, ''));
}
