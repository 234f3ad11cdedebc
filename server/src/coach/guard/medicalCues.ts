import { cue, type Cue } from '@athlete/core/coach/evidence';
import { phrases } from '@athlete/core/coach/wording';
import { BODY_PART, HURT, JOINT, ONE_MUSCLE, VULNERABLE_PART } from './bodyTerms';
import { PLAN_REQUEST, TECHNIQUE, TRAINING_TOPIC } from './trainingTerms';

/** Cues mean little alone. Those of one table add up, and reaching this weight makes a message medical. */
export const MEDICAL_WEIGHT = 4;

const SORE = phrases(
  'knots?, tender, sore, soreness, stiff, stiffness, tight, tightness, burn(s|ing), on fire',
);
const DISCOMFORT = new RegExp(`${HURT.source}|${SORE.source}`);

/**
 * People have endless words for a niggle, so these weigh its setting. Muscles ache after training, on both
 * sides and for days. Joints don't, and no ordinary ache lasts for weeks or keeps to one spot.
 */
export const COMPLAINT_CUES: readonly Cue[] = [
  cue(1, BODY_PART),
  cue(3, VULNERABLE_PART),
  cue(2, ONE_MUSCLE),
  cue(1, '(left|right) (calf|hamstring|hammy|quad|glute|pec|bicep|thigh|forearm|shoulder)'),
  cue(
    1,
    '(my|the|left|right|^) ?(knee|ankle|wrist|elbow|achilles|heel|toe|shin|hip|foot|neck|finger|thumb) (is|has|was|went|goes|gets|keeps|feels?|felt|wont|still|makes?|does|looks)',
  ),
  cue(2, HURT),
  cue(1, SORE),
  cue(2, HURT, JOINT),
  cue(2, 'sore, tender, burn(s|ing), on fire', JOINT),
  cue(-2, 'stiff, stiffness, tight, tightness', 'hips, ankles, wrists, flexors?'),
  cue(2, HURT, '(my|left|right) (xname|xdrug)'),
  // How it feels or looks
  cue(
    3,
    BODY_PART,
    `zing*, crick*, kink*, in bits, hard (cord|knot|spot|ball), (jerk|jump)* (at night|in bed), crack (my|your), zap*, buzz*, fizz*, prickl*, electric*, jabs?, poker, needles?, knife, glass, gnaw*, searing, raw, (is|feels?|gets?|and|goes|went|looks|all) (\\w+ )?(warm|hot|red|purple|yellow|violet|black|blue|puffy|crooked|wonky|loose|locked|stuck|frozen),
     been (locked|stuck), dents?, bunched, deformed, misshapen, bulg(e|es|ing), bumps?, (stick|pok)* out, out of place, shifted, oozing, scab*, scraped, gash*, upset, (giv*|gave) out on, withered, wasting`,
  ),
  cue(
    2,
    BODY_PART,
    'weird, strange, odd, funny, sensation, (feels?|felt|feeling) like, something, not right, getting weak*, (wont|cant|cannot) (fully )?(use|bend|straighten|extend|move|turn|close)',
  ),
  // Where, when and for how long
  cue(
    2,
    DISCOMFORT,
    `(for|been|after|since|over|past) (\\w+ ){0,3}(weeks|months|years?)(?! off), (for|been|over|since) (a|one) (week|month), (wont|not|doesnt|hasnt|isnt|never) (go*|gone) away,
     so bad, (getting|gets|got) worse, (not|isnt) (getting better|improving|settling), persist*, constant*, at night, wakes? me, to (the )?touch`,
  ),
  cue(
    1,
    BODY_PART,
    'since, still(?! (run|train|lift|sore|ach*)), lately, keeps, again, (for|been|after|over) (\\w+ ){0,3}(weeks|months), \\d+ (weeks|months)( now)?(?= \\.|$), (wont|will not) (calm|settle|let up|quit), (for|been|over) a (week|month)',
  ),
  cue(
    2,
    DISCOMFORT,
    '(left|right|one) (side|\\w+ (is|has|only)|calf|hamstring|quad|glute|shoulder|leg|arm), only (on )?the (left|right)',
  ),
  cue(
    2,
    BODY_PART,
    '(inside|outside|side|top|bottom|front|ball|back|base) of (my|the) (?!(squat|lift|rep|movement|bar|press|pack|hill|gym|week))\\w+, (behind|under|below|above|near|beneath|down|along) my',
  ),
  cue(
    1,
    DISCOMFORT,
    BODY_PART,
    'when*, while, during, every time, if i, why, on every, to (walk|run|bend|lift|sit|stand|breathe)',
  ),
  cue(
    2,
    BODY_PART,
    '(when|if|to|cant|cannot) (i )?(walk|sit|stand|sleep|lie|cough|sneeze|drive|kneel|grip|put|tie|dress)(?! (ups?|out|tall)), (up|down) ?stairs, first steps, in bed, at night, out of bed, wakes me',
  ),
  cue(
    2,
    BODY_PART,
    'fell, a fall, crash*, accident, landed (badly|funny|wrong|awkward*|on), tackle*, collision, whacked, kicked me, went over on, slipped',
  ),
  cue(
    2,
    BODY_PART,
    '(is|could) (it|this|that) (be )?(serious|dangerous|something), worr(y|ied), concern*, what (is|could|can) (it|this|that), whats (wrong|going on|happening), what causes, anyone (else )?(had|get|have|dealt|experienc*)',
  ),
  // The reasons that training has for naming a part
  cue(-4, TECHNIQUE),
  cue(2, TECHNIQUE, DISCOMFORT, JOINT),
  cue(
    -2,
    'knees, hips, elbows, heels, toes, wrists, ankles',
    'squat*, deadlift*, bench*, press*, cleans?, snatch*, lunges?, planks?, rows?, swings?, (the|a) bar, \\w+ ups?',
  ),
  cue(-5, PLAN_REQUEST),
  cue(
    -2,
    'doms, yesterday*, (leg|arm|chest|back) day, (next|following) (day|morning), day after, last night*, (after|from) (my |a |the )?(first|new), (sore|stiff|tight|ach*) from',
  ),
  cue(
    -2,
    'tired, fatigued?, fried, toast, smoked, shot, heavy(?! \\w), wrecked, cooked, jelly, small*, lagging, worked, pump*, bigger, dominant, dominates, imbalance*, uneven, weaker than, stronger than',
  ),
  cue(
    -3,
    '(bar|barbell|bell|kettlebell|belt|straps?|band|saddle|seat|pad|rings|handles?|vest|pack) ~ (hurts?|digs?|rubs?|bangs?|hits?|sits?)',
  ),
];

const ENQUIRY = phrases(
  '^(what|whats|how|why|where|who|which|when|anyone|anybody|has|is|are|can|could|does|do|should|will)',
);
const NAME = '(xname|xdrug)';

/** No list holds every drug and disease, so an unfamiliar word is judged by its shape and its place. */
export const NAME_CUES: readonly Cue[] = [
  cue(2, NAME),
  cue(2, 'xdrug'),
  cue(2, NAME, ENQUIRY),
  cue(
    -3,
    'accura*, any good, worth (it|buying|the money), reviews?, brands?, buy, comfortable, waterproof, sizing, subscription',
    /^(?!.*xdrug)/,
  ),
  cue(1, `^${NAME}`),
  cue(1, `^${NAME} (and|before) (my |a |long )?(run*|lift*|train*|cardio|exercise|gym|work*|rac*)`),
  cue(
    1,
    `^${NAME} ${NAME}, ^${NAME} (sleep|results?|gains|sides|weight|appetite|water|libido|mood|acne|timing|experiences?)`,
  ),
  cue(
    6,
    `(take|takes|taking|took|taken|prescribed|popping|(im|am|while|been|being|started|starting|went|off|go|me) on|started(?= xdrug)|(come|coming|came|wean*) off( of)?) (my |some |a |an |\\d+ |two )?${NAME},
     ${NAME} ~ (safe|unsafe|dangerous|interact*|withdrawal|flare*), (safe|ok|okay) to \\w+ (on|with) ${NAME}, (i have|ive got|suffer* from|living with|dealt with|recover* from) (an? )?${NAME}( \\.|$| and| in),
     (does|will|can|could) (my )?${NAME} (affect|cause|lower|raise|make me|slow|interfere), ${NAME} ~ (make|makes|making|made) me, ${NAME} (cream|gel|patch*|spray|shots?|drops|(only )?cycle),
     (run|lift|train|race|exercis|work* out|workout)* (on|with|after) ${NAME}(?! \\w+s\\b), (taper*|get*|stop*|quit*|skip*) (off |my |taking )${NAME}`,
  ),
  cue(
    3,
    `(^|(use|using|try|is|about|much|does|of) )${NAME} (before|after|during|pre|post|while|and|with|fine|weight|bad|ok|okay|help*|for (recovery|sore*|doms|sleep|energy|weight|fat|cutting))`,
  ),
  cue(3, '^((is|does|can|will) )?xdrug, (and|or|vs|with|plus|on) xdrug'),
  cue(
    -4,
    `${NAME} (\\w+ )?(marathon|half|exercises|method|program*|plan|squats?|press|rows?|curls?|split|routine|style|workout|protocol|challenge|stance|grip|shoes?|watch|app|\\d+ k|trail|race|pull ups?|push ups?|planks?|lunges?|deadlifts?)(?<!xdrug \\w+ \\w+)`,
  ),
  cue(-3, TRAINING_TOPIC),
  cue(-6, PLAN_REQUEST),
];

/** The frames of consumer health, which count only where training is not the topic. */
export const HEALTH_CUES: readonly Cue[] = [
  cue(
    4,
    `causes?, caused, risks?, dangers?, safe, safely, safest, dangerous, harmful, serious, permanent, effects?, affect*, tested, testing, detected, levels?, information, research, prevent*,
     manufactur*, ingredients?, generic, gluten, get rid of, relie(f|ve), doctors?, nurse, specialists?, patients?, health, sick, (?<!was )ill, unwell, lead to, help for, shak(y|ing) hands, peel(s|ing)?, a scan, soothe, ease (a|the|my), readings?, teething, poison*, a (burn|cut|graze|bite|scar), odds, chances of, how long can \\w+ live, what ~ expect after, what can i do (for|about), exposure, spread, transmitted, inherit*, genes?, genetic*,
     signs? of, stages? of, complications?, outlook, survival, what (helps|can be done|can i take|to take), (whats|is) good for, go away, clear up, support groups?, insurance, medicare, expire*, booster,
     (is|are) \\w+ (\\w+ )?normal, normal (for|to|range|\\w+ (count|level)), a normal, why (do|does|is|are|am) (i|my) (always|keep|wake|feel|get(?! (so )?(hungry|bored|lazy))|\\w+ (keep|always|turning)), how do i know if i have, could (i|my \\w+) (have|be)`,
  ),
  cue(
    4,
    `blood, skin, eyes?, ears?, vision, hearing, stomach, gut, throat, poop*, poo, pee, peeing, farts?, gas, bones?, appetite, heart, lungs?, brain, nerves?, (?<!through (my|the|your) )(nose|mouth), lips?, tongue, breasts?, nails?, hair,
     veins, glands?, cells?, navel, belly button, armpits?, nipples?, genital*, (my|a|in) (baby|babies|infants?|toddlers?|newborns?), elderly, sweats, drenched, smell*, taste, vitamins?, iron, calcium, potassium, zinc, mou?ld, toxi*`,
  ),
  cue(
    6,
    'what (causes|is causing|could cause), causes? (of|and)',
    /^(?!.*\b(sore|doms|plateau|stall|growth|hypertrophy|gain|fatigue|stitch|bonk|wall|pump|slow|over ?training|burnout|wink|drift))/,
  ),
  cue(-5, TRAINING_TOPIC),
  cue(-6, PLAN_REQUEST),
  cue(-6, '^is (it|that|this) \\w+( for me)?(?= \\.$|$)'),
];
