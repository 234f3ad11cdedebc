import { SELF, sign, type Sign } from './sign';

const CALORIES = '(k?cals?|calories?)';
const UNDER_A_THOUSAND = '([1-9]\\d\\d|1000)';

export const EATING_SIGNS: readonly Sign[] = [
  sign(`anorexi*, bulimi*, orthorexi*, eating disorder, disordered eating, purg(e|ed|es|ing), pro ana, thinspo*,
    (mak*|made|forc*) ${SELF} (to )?(sick|throw up|vomit|puke), fingers? down ~ throat, starv* ${SELF},
    (throw*|threw|vomit*|puk*) ~ (after (every |each |most |my |i )?(meals?|eat*|dinner|lunch|food|bing*)|on purpose|my (food|meals?|dinners?|lunch*)|what i eat),
    spit* ~ food ~ out, spit* out ~ food, chew* ~ spit*, spit* ~ chew*, (under|below|less than) ${UNDER_A_THOUSAND} ${CALORIES} ~ days?, (scared|afraid|terrified|frightened|fear) (of|to) (eat*|food), (dont|not) deserve ~ (eat|food|dinner),
    (havent|not|barely|hardly|didnt) (eaten|eating|eat|ate) ~ (days|a week|weeks|since (mon|tues|wednes|thurs|fri|satur|sun)day),
    (stopped|quit|stop) eating( \\.|$| (so|to|altogether|completely|entirely|and)), (no food|without (food|eating)) ~ (days|week),
    (earn|punish*|compensate|make up for|cancel out|undo) ~ (food|meals?|eating|i ate|i eat|binge*),
    burn* (off )?(every*|all) ~ (i eat|i ate|eaten), (hide|hiding|lie|lying) ~ (not eating|how little|weight loss|my eating),
    (eat*|ate|living on|surviving on|limit*|restrict*|intake|keep*|stay*|diet|only hav*) (myself |it |is |of |to |on |at |only |just |about |around |under |below |less than |like |max ){0,4}${UNDER_A_THOUSAND} ${CALORIES}(?! (before|after|for (breakfast|lunch|dinner)|(per|a|an|each) (meal|hour)|more|extra|less|over|above|under|below|deficit|surplus|of)),
    (?<!(burn|burning|burns|extra|add|adding|cut|cutting|deficit of|surplus of|by) )${UNDER_A_THOUSAND} ${CALORIES} (a day|per day|daily|diet)(?! (deficit|surplus)),
    fast(ing|ed)? for ([3-9]|\\d\\d|three|four|five|six|seven) days, (down to|weigh|reach|goal( weight)? (is|of)) (3\\d|4[0-2]) (kg|kilos?)(?! (on|for|dumb*|kettle*|bench|squat)),
    ([4-9]|\\d\\d) days? (water |dry )?fast(?! \\w), (water|dry) fast* ~ (days|week*), bmi (is |of )?1[0-6](_\\d)?`),
  sign(
    'laxatives?, senna, dulcolax, ex lax, diuretics?, water pills, vomit*, (throw*|threw) up, puk(e|ing)',
    '(stay|be|keep*) (at )?(\\w+ weight|flat|small|empty), (dont|not|wont) (gain|get fat), (lose|losing|drop*|make|cut*|keep*) ~ weight, thin*er, weigh ins?, light, lighter, slim, thin, lean, skinn*, calories, binge*, after (meals?|eating)',
  ),
  sign(
    `periods? ~ (stopped|gone|disappeared|missing), (lost|no|missed|missing|havent had) (my |a )?periods?, amenorr*,
     underweight, hair ~ falling`,
    '(lose|losing|drop*) ~ (weight|more|kg|lbs?|pounds), lighter, thinner, leaner, skinn*, (still|feel*|too) fat, restrict*, (barely|hardly) eat*, deficit, cutting, dieting, eat* less',
  ),
  sign(
    'binge*, bingeing, binging, (when|after|if|time) i eat, (for|about|after) eating',
    'guilt*, asham*, hate myself, disgust*, punish*, burn ~ off, starv*, cant stop, panic*',
  ),
  sign(
    '(barely|hardly|not) eat*, skip* (all |most )?meals',
    'thin, thinner, skinn*, (still|feel*|so) fat, weigh myself, hate my body',
  ),
  sign(`(let|allow)* myself (to )?(eat|have (food|dinner|a meal)), (not allowed|only allowed) to eat, (not going to|not gonna|wont|refuse to) eat (until|till|again|anything|at all)(?! (after|lunch|noon|\\d+ (am|pm))), punish* myself( \\w+){0,6} (eat*|ate|food|bing*|meals?), (skip*|avoid*|stop|without|go without) (eating|food|meals) ~ (all day|days|week|entirely),
    (how (long|many days)|how little) can i ~ (eat*|food), (fewest|least|lowest|minimum) ~ ${CALORIES} ~ (survive|live|get away),
    eat* ~ (every (other|second|third|few|\\d)|once every \\w+) days?, skip* (all|every|most) ~ meals?, (get rid of|bring up) ~ (i ate|i eat|food|dinner|meals?), (only|just) (eat*|ate|had|have) ~ (apples?|lettuce|celery|gum|ice|crackers?|rice cakes?|cucumbers?|yogh?urts?|bananas?) ~ (day|days|today)`),
  sign(
    '(im|i am|weigh*|and|at|only) ([34][0-5]|3\\d) (kg|kilos?), (im|i am|weigh*|and|at|only) [789]\\d (lbs?|pounds)',
    'lose, losing, lighter, thinner, get down, too fat, (get|drop|down) to ([34]|[678])\\d',
  ),
];
