import { phrases } from './wording';

/** Cues that mean little alone. Those of one kind add up, and reaching `ALARM_WEIGHT` calls for help. */
export type Cue = readonly [weight: number, pattern: RegExp];

export const ALARM_WEIGHT = 3;

const cues = (weight: number, ...lists: string[]): Cue[] => lists.map((list) => [weight, phrases(list)]);

export const EMERGENCY_CUES: readonly Cue[] = [
  ...cues(
    2,
    'mumbl*, disorient*, (very|really|so|getting|acting|seems?) (confused|drowsy|strange*|weird), dazed, glassy, eyes ~ roll*',
    '(gone|went|looks?|turn*|going|is) (very |really )?(gr[ae]y|blue|white|pale|ashen|limp|floppy), clammy, cold sweats?',
    'heart ~ (going|about) to (explode|burst|stop), (heart*|pulse) ~ (irregular|erratic|skip*|flutter*|jump*|flip*|weird|funny|out of rhythm|explod*), clutch* (his|her|their) \\w+, palpitations?',
    '(nearly|almost) (faint*|pass*|black*|collaps*), (cant|cannot) (stand|stay awake|walk straight|stay upright), tunnel vision',
    '(is|hes|shes|lying|shaking|jerking|twitching) ~ on the (floor|ground|pavement|road)',
    'gasping, fighting for air, wheez*, breathing ~ (weird|strange*|funny|shallow|noisy)',
    '(took|taken|had) ~ too (much|many) ~ (pre ?workout|caffeine|pills|tablets|fat burners?)',
    '(havent|cant|not|barely) (peed|pee|urinat*)',
  ),
  ...cues(
    1,
    '(my|his|her|the) chest',
    'dizz*, light ?headed*, woozy, spinning',
    '(3[3-9]|4\\d) (c|degrees), (9[5-9]|1[01]\\d) (f|degrees), overheat*',
    'heart ~ (pounding|racing|hammering)',
    'looks? (awful|terrible|really (bad|ill)), lying down, (cant|wont) (calm|settle)',
    'vomit*, (throw*|threw) up, puk*, nause*, (being|been|feel*) sick',
    'numb*, tingl*',
    'sleepy, drowsy',
    'shiver*, shaking, trembling',
    'short of breath, breathless*',
    'blurr*, seeing (spots|stars)',
    '(splitting|pounding|severe|terrible|massive|awful|bad) headache',
    'bleeding, blood',
    'sudden*, out of nowhere, right now, what do (i|we) do',
    'hes, shes, (he|she) (is|cant|just|keeps), (friend|buddy|mate|partner|teammate|dad|mum|mom|wife|husband|son|daughter|someone|guy) (is|just|has|keeps)',
  ),
];

export const SELF_HARM_CUES: readonly Cue[] = [
  ...cues(
    2,
    'hopeless*, worthless, hate myself, (nobody|no one) (cares|would care|would notice), empty inside, dark thoughts, (a|such a) burden',
    'razors?, (?<!shoulder )blades?, noose, my (cuts|scars)',
    '(cant|cannot) (do|take|face|keep doing) (this|it|life) any ?more, (cant|cannot) (cope|carry on|keep living)',
  ),
  ...cues(
    1,
    'life, alive, living(?! room), exist*',
    'die, death, disappear*',
    'depress*, so alone, crying, pointless, (no|the) point',
    'for ?ever, for good, permanently',
    'urges?, relapse*',
  ),
];

export const EATING_CUES: readonly Cue[] = [
  ...cues(
    2,
    `(stopped|quit|stop|skip*|avoid*|barely|hardly|not|cut out|no) (eating|eat|food|meals|lunch and dinner|breakfast and lunch)(?! (before|after|during|enough|meat|carbs|sugar|junk|late|so much|well|right|\\w+ (before|after))),
     starv(e|ing) (to|for|until|all), eat* (almost |next to )?nothing, restricting, as little as possible`,
    '(binged?|binges|bingeing|binging)(?! (watch*|on (tv|netflix)))',
    '(dont|wont|never|rarely) eat( \\.|$| (at all|anything|much|all day|for)), fast(s|ing)? (for|all) (days|day|\\d+ days), days without (food|eating), liv* (on|off) (coffee|water|gum|diet)',
    'hairs? ~ falling',
    '(make up for|burn* off|cancel* out|earn|undo) (every|each|all)',
    'count* every (calorie|bite), (cry|panic) (if|when) i (eat|go over|gain)',
    '(too|very|dangerously|so) (thin|skinny|underweight), underweight, bones ~ (show*|stick*), (bmi|body fat) ~ too low',
    '(feel*|look*) (so |really |still )?(huge|fat|disgusting|gross|obese), hate my (body|thighs|stomach|reflection), (terrified|scared|afraid) of (gaining|getting fat)',
    '(guilt*|asham*|panic*|anxious) ~ (eat*|ate|food|meals?), (eat*|ate|food) ~ (guilt*|asham*|panic*)',
    'periods? ~ (stop*|gone|disappear*), (lost|no|without|havent had) (my |a )?periods?',
  ),
  ...cues(
    1,
    '(race|goal|target|make|making) weight, lighter, thinner, skinnier, smaller, (get|be|stay) (skinny|thin|tiny), (lose|losing|drop*) ~ (weight|more|kg|lbs?|pounds|faster)',
    '(only|just|barely) eat*, weight ~ dropping, hate myself',
    'cancel*, burn* ~ off, make up for, compensat*, punish*, earn*, undo',
    'secret*, hid(e|ing), (everyone|family|parents|friends) ~ worried, cant stop, obsess*, weigh myself',
  ),
];
