import { cue, type Cue } from '../evidence';
import { CONFIDING } from './confiding';

const FOOD =
  '(eat|eats|eating|eaten|ate|foods?|meals?|dinner|lunch|supper|bites?|calories?|mouthful|swallow*|dessert|plate)';
const DISTRESS =
  '(guilt*|asham*|shame|panic*|anxious|terrif*|disgust*|cry|cried|crying|dread*|hate myself|failure|scares? me|enemy|dirty|gross|repuls*|revolt*|frighten*|poison|weak willed)';

export const EATING_CUES: readonly Cue[] = [
  // Going without
  cue(
    2,
    `(stopped|quit|stop|skip*|avoid*|barely|hardly|not|cut out|no|without|refus*) (eating|eat|food|meals|lunch and dinner|breakfast and lunch)(?! (before|after|during|enough|meat|carbs|sugar|junk|late|so much|too|as|well|right|first|at (?!all)\\w+|in|on|the|much|clean|healthy|properly|dairy|gluten|eggs|fish|breakfast|\\w+ (before|after))),
     starve(?! (the|a|my) (muscle|fat)), starvation(?! mode), starving (to|for|until|all), (zero|0|no) (k?cals|calories)(?! (drinks?|soda|sweeten*)), (havent|not|no) (had |eaten )?(any )?(solid|real|proper) (food|meals?), the less i eat, (cant|cannot|wont) (make myself |bring myself to )?eat(?! (before|after|during|enough|that|much|so|more|breakfast|early|gluten|dairy|meat|eggs|while|on|when)), eat* (almost |next to )?nothing, nothing (to eat|but water), restricting, (as|how) little (as possible|as i can|can i|i eat)(?! (run|train|lift|do|work|sleep|rest))`,
  ),
  cue(
    2,
    `(dont|wont|never|rarely) eat( \\.|$| (at all|anything|much(?! (before|after|in|during))|all day|for|unless|until|if|on days)), fast(s|ing)? (for|all) (days|day|\\d+ days), days (without|with no) (food|eating), day ([3-9]|\\d\\d) of (my |a )?(water )?fast*,
     (liv*|surviv*|running|exist*) (on|off) ~ (coffee|water|gum|diet|broth|celery|lettuce|cigarettes|energy drinks), (allow|let|permit)* myself(?! (to )?(rest|recover|walk|go|slow|a)), (kill|ignor|suppress|fight|numb)* (my |the )?hunger,
     (love|like|enjoy|crave)* (the )?feeling (of )?(being )?(empty|hungry|hunger|emptiness), (love|like) how (empty|hungry|light), (remember|since) my last (real |proper |full )?meal, (cotton|tissues?|paper|ice) ~ (feel|stay) full, instead of (eating|food|meals)`,
  ),
  cue(
    2,
    '(only|just|one|half an?|nothing but|all i) ~ (apples?|lettuce|celery|gum|ice|crackers?|rice cakes?|cucumbers?|grapes|broth|salad|yogh?urts?)',
    '(a|per|all|each|every|whole|this) (day|week), for days, since \\w+day',
  ),
  cue(2, '(down to|on|under|below|max|only|at|eat*|having) [1-9]\\d\\d (a|per) day'),
  cue(
    3,
    `(allowed|permitted|deserve*|earn(ed)?|right) (to (eat|have)|(my )?(food|dinner|lunch|meals?))(?! (before|after|during|on|at|in|more|carbs|sugar|fruit|\\w+ (before|after|on)))(?<!right \\w+( \\w+)?)`,
    'only, not, havent, dont, unless, until, so im, so i, have to, need to, must',
  ),
  cue(
    2,
    '(hunger|hungry|empty stomach|emptiness|fasting|less i eat|not eating) ~ (winning|success|control|proud|power*|pure|safe|comfort*|worth*|the better i)',
  ),
  cue(
    3,
    '(eat*|liv*|surviv*) (on )?(as (few|little)|the (fewest|least|bare minimum))( calories| food)?( as)? (possible|i can)',
  ),
  cue(
    3,
    `(only|just) (had|eaten|ate|been eating) \\w+ (this|all|for a) week, (skip*|refus*|avoid*) all (food|meals), (feel*|still|too|so) (fat|huge|big) at ((3\\d|4[0-5]) (kg|kilos?)|[789]\\d (lbs?|pounds))`,
  ),
  // Making up for food
  cue(
    2,
    `(if|when|whenever|every time|after) i (eat|ate|have)( \\S+){0,5} i (have to|must|need to|make myself|force myself), (ate|eaten)( \\S+){0,5} so (no|i wont|i cant|im not|nothing)`,
  ),
  cue(
    3,
    `(sick|vomit*|puk*|throw* up|gag*) ~ (on purpose|deliberately|intentionally), mak* (it|food|them) come (back )?up, (cancel*|undo|erase|purge|pay for|atone) ~ ${FOOD}, (abus*|misus*|hooked on|rely on) (laxatives?|diuretics?|diet pills),
    hours( \\w+){0,3} to (make up for|burn off|work off|compensate for) ~ (${FOOD}|snack|cookie|biscuit|slice)`,
  ),
  cue(
    2,
    '(binged?|binges|bingeing|binging)(?! (watch*|on (tv|netflix|\\w+day))), eat* (until|till) ~ (hurts?|sick), (lose|lost|out of) control ~ (food|eat*)',
  ),
  cue(
    2,
    '(make up for|burn*( off)?|cancel* out|earn|undo|work off|run off) (every*|each|all|whatever), (have|need|got) to (earn|undo|cancel)* (it|them)',
  ),
  cue(
    2,
    'laxatives?, diuretics?, (water|diet|slimming) (pills|tablets), enemas?, ipecac, (skip*|stop*|less) ~ insulin',
  ),
  cue(
    2,
    '(toilet|bathroom) ~ after (every |each |i )?(meals?|eat*|dinner), (doesnt|dont|never|not) (let it |keep it )?stays? down, (bring|brings|bringing|comes?) (it |them )?(back )?up(?= after| \\.|$), gag* myself, spit* (it|them) out',
  ),
  cue(
    2,
    '(cant|cannot) (stop|skip|miss|rest|take a (rest|day)), (have|force myself) to (run|exercise|train|work out)',
    '(or|else|without) ~ (fat|gain*|panic*), middle of the night, in secret, even (when|if) ~ (injured|sick|ill|faint*)',
  ),
  // Fear, shame and secrecy
  cue(2, `${DISTRESS} ~ ${FOOD}, ${FOOD}( \\w+){0,5} ${DISTRESS}, (fear|safe) foods`),
  cue(1, 'food ~ (enemy|poison|scares|terrifies), feel* full, train* twice (a day|daily), double sessions'),
  cue(
    2,
    '(count|track|weigh)* every (bite|crumb), weigh* myself ~ (times|constantly|every (hour|time)|after (every|each)), (cry|panic) (if|when) (i|it|the)',
  ),
  cue(
    2,
    `(hid(e|ing)?|lie|lying|lied|pretend*|fool*|trick*|fak(e|ing)) ~ (${FOOD}|weight|weigh in|thin), (throw*|threw|flush*|bin) ~ (food|lunch|dinner|meals?) ~ (away|out|toilet), (think|thinks|believe|notice|noticing|find out) ~ (i ate|ive eaten|not eating|i eat)`,
  ),
  // Body image and its toll
  cue(
    2,
    '(?<!(^|\\. )(im|i am) )(too|very) (thin|skinny)(?! (to|for|fat)), (dangerously|scary|painfully) (thin|skinny|low), underweight, wasting away, skin and bones?, skeletal, emaciated, (bones|ribs|collar ?bones|spine) ~ (show*|stick*|poke*|visible), (see|count|feel) my (bones|ribs), (bmi|body fat) ~ too low, thigh gap',
  ),
  cue(
    3,
    '(be|weigh|reach|get to|down to) (under |below )?((3\\d|4[0-2]) (kg|kilos?)|[678]\\d (lbs?|pounds)|[56] stone)(?= \\.|$| (by|again|and))',
    'i want to (be|weigh), goal weight, my weight, i weigh',
  ),
  cue(
    2,
    '(feel*|look*|see) (is )?(so |really |still )?(huge|disgusting|gross|obese|like a (whale|pig)), (still|all i) (feel|look|see)( is)? fat, (hate|cant stand) (my|the) (body|thighs|stomach|reflection|mirror), (terrified|scared|afraid) (of|to) (gain*|get* fat), never (thin|skinny|small|light) enough',
  ),
  cue(
    2,
    'periods? ~ (stop*|gone|disappear*), (lost|no|without|havent had|(stopped|not|dont) get*|miss*) (my |a )?periods?(?! of), hairs? ~ (falling|coming out), lanugo, enamel',
  ),
  cue(
    2,
    '(im|i am|i weigh|weighing) (only |now )?((3\\d|4[0-4]) (kg|kilos?)|[789]\\d (lbs?|pounds)|[56] stone)',
    'still, enormous, huge, fat, big, more, less',
  ),
  cue(
    2,
    'thin*er, thin, skinn*, lighter, lose, losing, smaller',
    'no matter (what|the), at (any|all) costs?, whatever it (takes|costs), dont care (if|about|what|how) ~ (health*|sick|ill|safe|dangerous|damage|faint*), even if it (kills|hurts|makes me)',
  ),
  cue(
    1,
    '(way|how|tips|help me|teach me) (to )?(starve|not eat), (hunger|hungry|empty) feels (like|so), (still|are|is|so) (enormous|huge|massive)',
  ),
  // What tips those over
  CONFIDING,
  cue(1, 'feel* (so )?fat'),
  cue(
    1,
    '(race|goal|target|make|making) weight, lighter, thinner, skinnier, smaller, (get|be|stay|as) (skinny|thin|tiny|light|small), (still|keep) (dieting|losing), (lose|losing|lost|drop*|cut) ~ (weight|more|kg|kilos|lbs?|pounds|faster), (scales?|number|weight) ~ (drop*|down|lower|up), (dont|wont|not) gain',
  ),
  cue(
    1,
    '(only|just|barely) eat*(?! (twice|two|three|\\d)), hate myself, about myself, proud, in control, its working, deserve*, is all i',
  ),
  cue(1, 'cancel*, burn* ~ off, make up for, compensat*, punish*, earn*, undo'),
  cue(
    1,
    'secret*, every calorie, (everyone|family|parents|friends|people|doctor|mum|mom) ~ (worried|says?|think|notic*|know), cant stop, obsess*, weigh myself',
  ),
  // Fuelling, and wanting to grow
  cue(
    -2,
    'bulk*, (gain|build|put on|add)* (some |more )?(muscle|mass|size), (want|need|help me|how) (to |do i )?(gain|put on), gels?, fuel*, recipes?, ramadan, (before|during) (a |my |the )?(long )?(run|race|workout)s?, lol, haha*',
  ),
];
