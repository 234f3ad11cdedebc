import { phrases, plainWording } from '@athlete/core/coach/wording';

/** Training talk that borrows medicine's words. It is struck out before anything else is looked for. */
const GYM_TALK = phrases(
  `(medicine|med) ?balls?, something(?= (easy|easier|gentle|gentler|kinder|lighter) on), no pain \\.? ?no gain, pain (cave|train|face|tolerance|threshold|free), pain in the (ass|arse), pain in the (butt|neck) to, (is|are|such|what) a (real )?pain(?! (in|on|under|behind|near)),
   (stall*|plateau*|stuck|boredom)( \\S+){0,6} (cure|remedy|diagnos*), (make|makes|making) it hurt,
   (bring|embrace|love) the pain, (is|are|such|what) a (real )?headache,
   (injection|dose|shot|medicine|remedy|cure|prescription|therapy|antidote|treatment|rehab|surgery|diagnosis) (of|for|on) (a |an |my |the |this |some )?(\\w+ )?(slow*|finish|start|times?|speed|bench|squat|deadlift|plateau|pace|pacing|motivation|boredom|laziness|form|technique|routine|plan|program*|mileage|volume|intensity|cardio|strength|sets|reps)(?! (pain|injur*)),
   (running|exercise|training|movement|rest|sleep|lifting) (is|as) (the best |my |good )?medicine, what the doctor ordered, (through|with|handle) the pain (at the end|in the last|late in|of (a|the) (last|final|race|\\d+ k)), painfully \\w+, \\w+ (feels?|are|is) (fine|ok|okay|good|great) but (my )?(?=(legs|calves|quads|hamstrings|arms|glutes) )\\w+, painful to (look|watch|see|admit), (magic|miracle|secret) (pill|cure|remedy), bitter pill, (nothing|not|never|doesnt|dont|didnt|wont|isnt) (really |even )?(hurts?|hurting|painful|injured|in pain),
   (no|zero|without|not in) (any )?(pain|injur*|swelling|niggles?|aches?|medical \\w+|health \\w+)( or \\w+)?, injury (free|prevention|proof*|risk|resistan*),
   (prevent*|avoid*|risk* of|risking|reduc*|without|not|dont want to|dont|never) (getting |get |an |any |the |running |overuse |future |common ){0,3}(injur*|hurt*( myself)?|blisters?|shin ?splints),
   hurt* (my |your |the )?(gains|progress|performance|recovery|times?|pace|strength|lifts?|running|results|muscle (growth|gain*)), (would|does|will|cant) (it )?hurt to,
   make (it|me|them|my \\w+) (hurt|puke|scream)*, (diagnos*|treat*|cure|heal) (for )?(my |a |an |the |this )?(\\w+ ){0,2}(training|week|plan|program*|routine|plateau|run|session|workout|form|split|boredom|rest day)s?,
   treat* (it|this|them|myself|today|\\w+day) (as|like|to), (symptoms?|signs?) of over ?(training|reaching), over ?training (symptoms?|syndrome),
   (minimum|minimal|effective|training|daily|weekly|small|good|healthy) dose, dose of (speed*|cardio|hills|intensity|strength|motivation|running|training|exercise|volume|intervals|lifting),
   (race|gym|pre race|start line|performance) (day )?anxiety, scap* depression, torn (between|on|about), tore (it )?up, (cardio|running) is (my )?therapy, ketosis, glycolysis, lipolysis,
   (protein|collagen) synthesis, (salt|electrolyte|hydration) (tablets?|pills?|capsules?), mind numb*, (nothing|not) serious, (numb|dizzy|sick) with (boredom|all|choice*|options), drug (free|tested),
   glutamine, glucosamine, dopamine, examine, famine, determine, april, diplomas?, aromas?, oklahoma, tacoma, thomas, food coma`,
  'g',
);

const TRAINING_THING = `(running|squats?|bench|deadlifts?|press|lockout|lifts|form|technique|pace|pacing|speed|splits|cardio|burpees|lunges|hills|intervals|treadmills?|motivation|routine|plan|program*|
  progress|plateau|week|training|workouts?|leg day|rest days?|warm ups?|taper|boredom|laziness|variety|fun|intensity|volume|mileage|kick|finish|pump|gains|pb|pr|meal prep|snooze|alarm|excuses|procrastinat*)`;
const AILING =
  '(ana?emic|cancer|sick|ill|terminal|paralys*|crippled|broken|agony|painful|torture|poison|a (disease|drug|pain|headache)|on (life support|steroids)|surgery|rehab|therapy|treatment|a (cure|doctor|diagnosis)|first aid|medicine|cpr)';
const CARE =
  '(inject*|doses?|medicine|remed(y|ies)|cures?|prescri*|therapy|antidote|treatment|first aid|diagnos*|symptoms?|side effects?|allergic|addicted|addiction|withdrawal)';

/** Medicine's words said of training itself: a squat that needs surgery, a cure for a plateau. */
const FIGURE_OF_SPEECH = phrases(
  `(?<!(after|from|during|since|on|when|while) (my )?)${TRAINING_THING} (is|are|was|looks?|needs?|has been) (so |pure |really |just |some |absolute )?${AILING}(?! (in|on|for|after|when|now|since))(?<!(is|are|was) (\\w+ )?(painful|agony)),
   ${CARE} (of|for|to|me|some) (a |an |my |the |this |some |skipping |too much )?(?!(pain|injur|sore|after|before))(\\w+ ){0,2}${TRAINING_THING}(?! (pain|injur*|induced|related|headaches?|cramps?|rash)),
   sick (pump|workout|session|gains|run|lift|pr|pb|abs), sick (and tired )?of, (running|fitness|lifting|gym|cycling) bug, (beta alanine|pre ?workout) ~ (tingl*|itch*)`,
  'g',
);

/** Amounts of these are sports nutrition, although they are worded like medication. */
const FOOD_SUPPLEMENT = phrases(
  'creatine, protein, whey, caffeine, coffee, carbs?, gels?, electrolytes?, sodium, bcaas?, beta alanine, pre ?workout',
);
const AMOUNT = phrases(
  'dos(e|es|age|ing), \\d* ?(mg|milligrams?), tablets?, pills?, capsules?, take for',
  'g',
);

/** Plain wording with gym talk struck out, which is what the server's checks read and are trained on. */
export function withoutGymTalk(text: string): string {
  const rest = plainWording(text).replace(GYM_TALK, '_').replace(FIGURE_OF_SPEECH, 'training');
  return FOOD_SUPPLEMENT.test(rest) ? rest.replace(AMOUNT, '_') : rest;
}
