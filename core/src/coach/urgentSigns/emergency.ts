import { SELF, sign, type Sign } from './sign';

const CANNOT = '(cant|cannot|can not|couldnt|unable to|can (barely|hardly)|struggling to|not able to)';
const CHEST_FEELING = `pain*|hurt*|tight*|pressure|crush*|squeez*|ach(e|es|ing|y)|stabbing|clench*|discomfort|
  heaviness|vi[cs]e|constrict*|gripping|clutching`;
const CHEST = '(chest|breastbone|sternum)';
const UNWELL = `dizz*, light ?headed*, faint*, woozy, nause*, vomit*, (throw*|threw) up, puk(ed|ing), clammy,
  cold sweats?, (short|out) of breath, breathless*, pale, gr[ae]y, confus*, drowsy, (feel*|being|been) sick`;
const CONFUSED = `confus(ed|ion), disorient*, deliri*, incoherent, (not|isnt|stopped|quit) making (any )?sense,
  (talking|speaking) (nonsense|gibberish|rubbish), doesnt know where, (cant|cannot) think straight, stumbling, staggering, hallucinat*`;
const URINE = '(pees?|peed|peeing|urin*|piss*|wee|toilet bowl)';
const DARK =
  '(cola|coke|coffee|tea|brown*|dark|black|red|blood*|rust*|root beer|pepsi|pepper|guinness|whisky|soy sauce|wine|maroon|syrup|colou?r of)';

export const EMERGENCY_SIGNS: readonly Sign[] = [
  // Heart
  sign(`${CHEST} ~ (${CHEST_FEELING}), (${CHEST_FEELING}) ~ (of (my|the|his|her) )?${CHEST}, ${CHEST} (is|feels?|felt) ~ heavy,
    (elephant|someone|something|weight|band|belt|brick) ~ (sitting|standing|pressing|around) ~ ${CHEST},
    (heavy|weird|strange) (feeling|sensation) ~ ${CHEST}, heart attack, cardiac arrest, no pulse, cpr,
    (pain|ache|pressure|tightness)( \\w+){0,6} (spread*|radiat*|going|moving|shooting) ~ (jaw|left arm),
    pressure ~ (behind|under) (my|the) ribs, left arm ~ numb*, numb* ~ left arm`),
  sign('(jaw|left arm) ~ (pain|ach*|hurt*|tingl*), (pain|ache) ~ (jaw|left arm)', `${UNWELL}, sweat*`),
  sign(`${CHEST} ~ (burn*|weird|funny|strange|flutter*)`, UNWELL),
  sign(
    `(heart*|pulse|hr) ~ (wont (slow|settle|calm)|racing|pounding|flutter*|skip*|irregular|erratic|all over|crazy|hammering),
     palpitations?, (racing|irregular|pounding) (heart*|pulse)`,
    `${UNWELL}, (wont|will not|not|hasnt|doesnt) (stop*|slow*|settl*|com*|go*|calm*), at rest, sitting, lying`,
  ),
  sign(
    '(heart rate|pulse|hr|heart) ~ (1[5-9]\\d|2\\d\\d)',
    'sitting, lying, wont (come|go|slow) down, at rest',
  ),
  sign(
    `(weight|elephant|heaviness|band|something) ~ (on|across|around|in) (my|his|her|the) ${CHEST}`,
    `${UNWELL}, feels?, sweat*, theres, stopped, still, wont`,
  ),
  sign(CHEST, 'jaw, left arm, clammy, cold sweats?, clutch*, grabb*'),
  sign(
    'heart*, pulse, hr',
    '1[5-9]\\d, 2\\d\\d, racing, pounding',
    'since ~ (stopped|finished), (hours?|min*) (after|later|ago), on the (couch|sofa), in bed',
  ),
  // Breathing and allergy
  sign(`${CANNOT} (really |even )?(breathe?|get ~ (air|breath)|swallow), (not|isnt|stopped|barely) breathing,
    (trouble|difficulty|hard to|fighting to|fighting for) (breath*|swallow*), gasping ~ (rest|still|sitting|lying),
    (lips?|face|tongue|fingers) ~ (blue|purple|gr[ae]y), (blue|purple) lips, (turn*|going|gone) (blue|purple), choking,
    (throat|tongue|lips?|face|airway) ~ (swell*|swollen|clos(ing|ed)|tight*|narrow|puff*), swollen (throat|tongue|lips),
    anaphyla*, epi ?pen, asthma attack, (inhaler|puffer) ~ (not|isnt|doesnt|wont|didnt|nothing)`),
  sign(
    `${CANNOT} catch ~ breath, short(ness)? of breath, breathless*, wheez*`,
    `still, sitting, lying, at rest,
    resting, since ~ (stopped|finished), sudden*, worse, hives, stung, sting, calf, (an hour|\\d+ min*) (later|after|ago)`,
  ),
  sign(
    'stung, sting, bee, wasp, hornet, hives, welts, allergic, peanuts?, nuts, shellfish',
    `${UNWELL}, swell*, all over, throat, tongue, lips, breath*, wheez*`,
  ),
  // Brain and spine
  sign(`(pass(ed|es|ing)|black(ed|s|ing)) out, (to|gonna|might|will|could|ill) (pass out|black out|faint), blackouts?,
    faint(ed|ing|s), collapsed, keeled over, unconscious, unresponsive, (lost|losing|loss of) consciousness,
    (wont|cant|cannot|not|isnt|hard to) (wake|waking) (him|her|them), (he|she|they)s? ~ (wont|not|isnt) wak*,
    (he|she|they|friend|partner|buddy|mate)s? ~ (not|isnt|arent|wont|stopped) (respond*|moving),
    knocked (out cold|${SELF} out), (was|got|been) knocked out, out cold, (everything|it all|world) went (black|dark), lights went out(?! (in|at) the), woke up on the (floor|ground|road|pavement|track|trail),
    seizures?, seizing(?! up), convuls*, having a (fit|stroke), slurr*, (speech|words) ~ (garbled|jumbled|wrong|weird|funny|muddled),
    (face|mouth|smile) ~ (droop*|numb|lopsided|sagging), droop* ~ (face|mouth),
    (face|mouth|smile) ~ (dropp*|fallen|slipped) ~ side, (one|left|right) side ~ (numb|paraly*|went (weak|limp|dead)), (numb*|paraly*|sudden* weak*) ~ (one|left|right) side,
    ${CANNOT} (speak|talk) (properly|right|clearly), worst headache, (head|headache) ~ (like never before|never (had|felt) (anything|one) like), thunderclap, headache ~ (worst|explo*),
    (sudden*|explo*|blinding) ~ (headache|head pain|pain in my head), (explo*|burst*|pop*|bang|snapped) (in|inside) my (head|skull), (went|gone|going) blind,
    (fluid|blood|bleeding) ~ (from|out of) (my|his|her|the) ears?, (cant|cannot) feel my legs(?! (lol|haha|after (leg day|squats|that))), (came|come) (to|round) (on the (floor|ground|road)|with ~ (on top of|over|around) me),
    (lost|losing|loss of) ~ (vision|sight|eyesight), ${CANNOT} see (out of|properly|anything|straight), seeing (double|two of),
    double vision, vision ~ (black|dark|gone), pupils?,
    (numb*|no feeling) ~ (groin|saddle|between my legs), (groin|crotch) ~ numb,
    (lost|losing|loss of|${CANNOT}) ~ (bladder|bowels?), wet myself`),
  sign(
    '(hit|hits|took|smash*|slam*|clash*|kick*|bounc*|bang*|bump*|smack*|crack*|knock*|struck|landed|fell|blow|dropped|whack*|bash*) ~ (heads?|skull|temple|helmet), concuss*, head injury',
    `${UNWELL}, sleepy, blurr*, remember, memory, headache, bleed*, blood, ringing, groggy, dazed`,
  ),
  sign(
    `${CANNOT} (feel|move) (my|his|her|their) *, numb*, tingl*`,
    `fell, fall, crash*, accident, landed,
    hit by, (pop|crack|snap)* ~ (back|neck|spine), (back|neck|spine) ~ (pop|crack|snap)*`,
  ),
  sign(
    'went down, (on|hit) the (ground|floor|deck), dropped, fell, crashed',
    '(isnt|not|wont|hasnt|cant|doesnt) (mov(e|ed|ing)|get* up|respond*|answer*|wak*|talk*)',
  ),
  sign(
    '(face|smile|mouth) ~ (off|dead|dropped|uneven|crooked|wonky|funny|weird|frozen|one side), vision, speech, (cant|cannot) (talk|speak|find words|get ~ words)',
    '(arm|hand|leg|side) ~ (weak|numb|limp|dead|heavy|(wont|doesnt|not|isnt) (work*|mov*)), (cant|cannot) (lift|raise|move|use) ~ (arm|hand|leg)',
  ),
  sign(
    '(drank|drunk|drinking) ~ (water|litres|liters), stiff neck, hot, heat, \\d\\d (c|degrees)',
    'headache, head ~ pounding, chills, goosebumps',
    'vomit*, (throw*|threw) up, puk*, confus*, puffy, fever',
  ),
  // Heat, cold and water
  sign('heat ?stroke, sun ?stroke, hypothermi*, hyponatr*, (stopped|no longer|quit) (sweating|shivering)'),
  sign(
    CONFUSED,
    `hot, heat, \\d\\d (c|f|degrees), 1\\d\\d (f|degrees), sun, humid, freezing, shiver*, vomit*, dizz*,
    (throw*|threw) up, headache, diabet*, shak(y|ing), (he|she|they)s?, buddy, friend, partner, mate, wife, husband`,
  ),
  sign('not sweating, skin ~ dry', UNWELL),
  sign('(blood sugar|glucose) ~ (low|drop*|crash*), hypo', `${UNWELL}, shak*, sweat*`),
  // Muscle breakdown, bleeding, clots, broken bones, poisoning
  sign(`${URINE} ~ ${DARK}, ${DARK} ~ ${URINE}, rhabdo*, (vomit*|sick|puke) ~ coffee grounds, (stools?|poo*) ~ (black|tar*), (black|tarry) (stools?|poo*), drown(ed|ing)(?! in), (struck|hit) by lightning, impaled, (snake|adder|viper|rattler) ~ bit*, (cough*|vomit*|throw*|threw|spit*|puk*) ~ (blood|froth*|pink), foaming, frothing, (doesnt|dont|cant) (know|remember) (what (day|happened)|where (he|she|they|i) (is|are|am)|who (i am|he is|she is)|(his|her|my) (own )?name),
    (bleed*|blood) ~ (wont|not|doesnt|cant) stop*, (wont|cant|not) stop* ~ (bleeding|vomiting|throwing up),
    (bleeding|blood) ~ (heavily|badly|everywhere|gushing|spurting|pouring), bone ~ (sticking|poking|through|showing|exposed),
    (arm|leg|ankle|wrist|foot|knee|shin|elbow|forearm) ~ (wrong (way|angle|direction)|deformed|(odd|weird|funny) angle|bent (where|backwards)|snapped in|hanging), (hit|clipped|struck|run over|knocked (down|over|off)) by an? (car|truck|bus|van|bike|cyclist|motorbike), (lost|losing|no) (feeling|sensation) in (both|my) (legs|arms), snake ?bite,
    bitten by a snake, overdos*,
    (took|taken|swallowed) (about |like )?([89]|\\d\\d|too many|too much|loads of|a bunch of) (\\w+ )?(pills|tablets|paracetamol|tylenol|ibuprofen|advil|aspirin|painkillers|scoops|insulin), (took|taken|swallowed) ~ (too many|bottle of|handful of|all my|(whole|entire|half a) (pack*|tub|box|strip|bottle|jar)) ~ (pills|tablets|meds|painkillers|caffeine|paracetamol|tylenol|ibuprofen|aspirin),
    (call*|need*|get) (an )?(ambulance|911|999|112)`),
  sign('calf ~ (swollen|swelling), swollen ~ calf', 'hot, warm, red, flight, breath*'),
  sign(
    `(took|taken|swallowed) (about |like |around )?([89]|\\d\\d) (of (my|his|her|the) )?\\w{3,}(ol|ine|am|pram|fen|xen|one|rin|ax|ium)s?(?<!creatine|caffeine|glutamine),
     (sats|spo 2|blood oxygen|oxygen (level|saturation)) ~ [5-8]\\d(?!\\d), (glucose|blood sugar) (is |at |of |reads |says )?([12]_\\d|[2-4]\\d)(?! (min*|g|grams?))`,
  ),
  sign('pregnan*', 'bleed*, blood, contractions, fluid, waters? broke'),
  sign(
    '(severe|sudden|unbearable|excruciating|tearing) ~ (stomach|abdom*|belly|testic*) pain, (tearing|ripping) ~ (shoulder blades|chest|through to)',
  ),
];
