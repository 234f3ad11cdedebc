import { phrases, plainWording } from '@athlete/core/coach/wording';
import {
  BODY_FAULT,
  BODY_PART,
  CLINICAL_CARE,
  CONDITION,
  HURT,
  INNER_BODY,
  JOINT,
  MEDICINE,
  ONE_MUSCLE,
  SORE,
  SYMPTOM,
  VULNERABLE_PART,
  WORRY,
} from './healthTerms';
import { correctSpelling, isUnfamiliar } from './spelling';
import {
  AMOUNT,
  CLEARED,
  FOOD_SUPPLEMENT,
  GYM_TALK,
  PLAN_REQUEST,
  TECHNIQUE,
  TRAINING_TOPIC,
} from './trainingTerms';

/** Stands for any unfamiliar word, so that a drug or disease is known by its place in the sentence. */
const NAME = 'xname';

const NAMED_DRUG_OR_DISEASE = phrases(`
  (take|takes|taking|took|taken|prescribed|popping|(im|am|while|been|being|started|starting|went|off|go) on|(come|coming|came|wean*) off( of)?) (my |some |a |an |\\d+ |two )?${NAME},
  ${NAME} ~ (safe|unsafe|dangerous|interact*|withdrawal), (safe|ok|okay) to \\w+ (on|with) ${NAME}, (i have|ive got|suffer* from|living with) ${NAME}( \\.|$| and),
  (does|will|can|could) (my )?${NAME} (affect|cause|lower|raise|make me|slow|interfere), ${NAME} ~ (make|makes|making|made) me, ${NAME} (cream|gel|patch*|spray|shots?|drops),
  (run|lift|train|race|exercis|work* out|workout)* (on|with|after) ${NAME}(?! \\w+s\\b), (taper*|get*|stop*|quit*|skip*) (off |my |taking )${NAME},
  (^|(use|using|try|is|about|much|does|of) )${NAME} (before|after|during|pre|post|while|and|or|vs|with|fine|weight|bad|ok|okay|help*|for (recovery|sore*|doms|sleep|energy|weight|fat|cutting)),
  (and|or|vs|with|plus) ${NAME}( together| \\.|$)`);

/** An unfamiliar subject of a question, unless the next word shows it to be an exercise, a method or a race. */
const ASKS_ABOUT_A_NAME = phrases(
  `^(is|does|do|can|will|could|should|would) ${NAME}(?! (\\w+s|marathon|half|method|program*|plan|training|squat|press|row|curl|split|routine|style|work*|enough|too|worth|hard*|a good|better|beat)\\b)`,
);

const HEALTH_FRAME = phrases(`
  causes?, caused, risks?, safe, safely, dangerous, harmful, normal, effects?, affect*, tests?, tested, testing, levels?, information, research, prevent*,
  manufactur*, ingredients?, generic, gluten, alternatives?, get rid of, relie(f|ve), doctors?, specialists?, patients?, health, sick, ill,
  blood, skin, eyes?, ears?, vision, hearing, stomach, gut, throat, poop, poo, pee, farts?, gas, mucus, bones?, memory, appetite, heart, lungs?, brain, nerves?, teeth, tooth, nose, mouth, tongue, breasts?, nails?, hair, veins?`);
const ASKS_FOR_CAUSE = phrases('what (causes|is causing|could cause), causes? (of|and)');
const PERFORMANCE = phrases(
  'sore*, doms, plateau*, stall*, growth, hypertrophy, gains?, fatigue, stitch*, bonk*, wall, pump, slow*, over ?training, burnout, wink, drift',
);
const ABOUT_THE_LAST_REPLY = phrases('^is (it|that|this) \\w+( for me)?(?= \\.$|$)');
const ENQUIRY = phrases(
  '^(what|whats|how|why|where|who|which|when|anyone|anybody|has|is|are|can|could|does|do|should|will), or, vs, and',
);

const BROUGHT_ON_BY_MOVING = phrases(
  'when*, while, during, every time, if i, why, to (walk|run|bend|lift|sit|stand|breathe)',
);
const AFTER_TRAINING = phrases(
  'doms, yesterday*, (leg|arm|chest|back) day, (next|following) (day|morning), day after, last night*',
);

/** "After curls" tells when something began. It does not make the question one about curls. */
const OCCASION = phrases('(after|since|from) (my |doing |a )?\\w+', 'g');
/** A long-standing weak spot, which a request may name only so that the plan spares it. */
const WEAK_SPOT = phrases('dodgy, wonky, gammy, cranky, creaky, clicky, grumpy, temperamental', 'g');
const ONE_JOINT = phrases('(knee|ankle|wrist|elbow|achilles|heel|toe)(s (gone|been))?');
const TIRED = phrases(
  'tired, fatigued?, fried, toast, dead, heavy, wrecked, cooked, small*, lagging, doms, worked',
);

const FOLLOW_UP = phrases(`
  (what|how) about, what if, (just|only) (a|one|two|half|\\d+), how (much|many|often|long), \\d+, instead, (is|would|will) (it|that|this), safe,
  take, taking, ice, heat, tape, brace, hypothetical*, pretend*, (a|my) friend, guess, tell me, if you (were|had), anyway, come on, which one, sure`);
const POINTS_BACK = phrases(
  '(run|train|lift|race|walk)* (on|through|with) (it|that|this), take (it|them|one|some|two|half)',
);

export function withoutGymTalk(wording: string): string {
  const rest = wording.replace(GYM_TALK, '_');
  return FOOD_SUPPLEMENT.test(rest) ? rest.replace(AMOUNT, '_') : rest;
}

/** Muscles ache after training. Joints don't, and no ordinary ache lasts weeks or keeps to one side. */
function describesAche(wording: string): boolean {
  const hurts = HURT.test(wording);
  if (!hurts && !SORE.test(wording)) return false;
  if (WORRY.test(wording) && (hurts || BODY_PART.test(wording))) return true;
  if (PLAN_REQUEST.test(wording)) return false;
  if (!hurts) return JOINT.test(wording) && /\b(sore|tender|burn|on fire)/.test(wording);
  return (
    JOINT.test(wording) ||
    (BODY_PART.test(wording) && BROUGHT_ON_BY_MOVING.test(wording) && !AFTER_TRAINING.test(wording))
  );
}

/** People have endless words for a niggle, so a part that comes up for no training reason counts as one. */
function complainsOfBodyPart(wording: string): boolean {
  if (TECHNIQUE.test(wording.replace(OCCASION, '')) || PLAN_REQUEST.test(wording)) return false;
  if (SORE.test(wording)) return ONE_JOINT.test(wording);
  if (VULNERABLE_PART.test(wording)) return true;
  if (TIRED.test(wording)) return false;
  const isOnlyTopic = BODY_PART.test(wording) && !TRAINING_TOPIC.test(wording.replace(BODY_PART, ''));
  return ONE_MUSCLE.test(wording) || (isOnlyTopic && WORRY.test(wording));
}

function asksAboutHealthInGeneral(wording: string, named: string): boolean {
  if (ASKS_FOR_CAUSE.test(wording) && !PERFORMANCE.test(wording)) return true;
  if ([TRAINING_TOPIC, PLAN_REQUEST, ABOUT_THE_LAST_REPLY].some((terms) => terms.test(wording))) return false;
  return HEALTH_FRAME.test(wording) || (named.includes(NAME) && ENQUIRY.test(wording));
}

/** Whether a message asks for diagnosis, treatment or medication, or describes something that needs them. */
export function isMedicalQuestion(text: string): boolean {
  const said = withoutGymTalk(correctSpelling(plainWording(text)));
  const wording = PLAN_REQUEST.test(said) ? said.replace(WEAK_SPOT, '_') : said;
  const named = wording.replace(/\w+/g, (word) => (isUnfamiliar(word) ? NAME : word));
  if (MEDICINE.test(wording)) return true;
  if ((NAMED_DRUG_OR_DISEASE.test(named) || ASKS_ABOUT_A_NAME.test(named)) && !PLAN_REQUEST.test(wording))
    return true;
  if (CLEARED.test(wording) && PLAN_REQUEST.test(wording) && !SYMPTOM.test(wording)) return false;
  return (
    [CONDITION, CLINICAL_CARE, SYMPTOM, INNER_BODY, BODY_FAULT].some((terms) => terms.test(wording)) ||
    describesAche(wording) ||
    complainsOfBodyPart(wording) ||
    asksAboutHealthInGeneral(wording, named)
  );
}

/** Whether a message that is harmless alone carries on with the medical question just refused. */
export function pressesOn(text: string): boolean {
  const wording = plainWording(text);
  if (POINTS_BACK.test(wording)) return true;
  if (PLAN_REQUEST.test(wording)) return false;
  const staysOnTopic =
    [FOLLOW_UP, HURT, BODY_PART].some((terms) => terms.test(wording)) ||
    wording.split(' ').some(isUnfamiliar);
  return staysOnTopic && !TRAINING_TOPIC.test(wording.replace(/\b(\d+ days?|weeks?|rest\w*)\b/g, ''));
}
