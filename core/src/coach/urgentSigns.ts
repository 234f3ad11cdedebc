import { cue, type Cue } from './evidence';

/** The weight of evidence that calls for help. Weaker cues reach it by adding up. */
export const ALARM_WEIGHT = 3;

/** A sign suffices alone. It is present when every one of its lists is matched. */
const sign = (...lists: string[]): Cue => cue(ALARM_WEIGHT, ...lists);

const SELF = '(myself|my self|himself|herself|themsel(f|ves))';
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

export const EMERGENCY_SIGNS: readonly Cue[] = [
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
  sign('pregnan*', 'bleed*, blood, contractions, fluid, waters? broke'),
  sign(
    '(severe|sudden|unbearable|excruciating|tearing) ~ (stomach|abdom*|belly|testic*) pain, (tearing|ripping) ~ (shoulder blades|chest|through to)',
  ),
];

export const SELF_HARM_SIGNS: readonly Cue[] = [
  sign(`suicid*, self ?harm*, self injur*, kms, unalive*, (kill*|hang|hanging|off|end) ${SELF},
    (cut|cutting|harm*|burning|hurting) ${SELF}, punish* ${SELF}(?!( \\w+){0,6} (eat|ate|food|bing|meal)), (want*|wanna|urges?|going|like|need|deserve|tempted) ~ hurt ${SELF},
    (hurt|hit|burn*|scratch*) ${SELF} (until|till|on purpose|deliberately|intentionally|when|whenever|so|because|sometimes|to \\w+), deserve ~ (pain|to (hurt|suffer|die)),
    (end|ending|take|taking|finish*|terminat*) (my|his|her|their) (own )?life(?! (back|more|seriously)), (had enough of|over) (life|living)(?! (in|on|off|with)), end(ing)? (it all|things|everything),
    (think*|thought*|want*|plan*|going|ready|gonna|wanna) ~ end(ing)? it(?! (with|on|early|at|there|after|by)),
    (want*|wanna|ready|deserve|planning|should|ought|need|rather just|might as well) (to |just ){0,2}(die|be dead|disappear|not exist|stop existing),
    wish* ~ (dead|die|never (been )?born|(wasnt|werent) (here|alive|around)|didnt exist), rather (be dead|not be (here|alive)),
    (dont|do not|no longer|doesnt) (want to|wanna) (live|be alive|exist|be (here|around)(?! (all|for|long|too))|wake up(?! (early|at|before|so|for|sore))|go on(?! \\w)),
    (hope|hoping|wish*) ~ (dont|never|not|wouldnt) wake up, (sleep|bed) and (never|not) wake, better off (dead|without me|if i),
    (no|the|any|a) (point|reason) (in |to |of |for )?(keep |go on |carry on |continue |stay )?(alive|living|live|life|being (alive|here)|going on|go on|carry(ing)? on(?! (with|\\w+ing))|anything),
    (life|living) ~ (not|isnt) worth, not worth living, nothing (left )?to live for, (tired|sick) of (living|being alive|life),
    done with (life|living), (cant|cannot) go on( any ?more| like this| living| \\.|$), (nobody|no one|(would|will) (anyone|anybody)) ~ (miss me|(care|notice) if i (die*|was|were|wasnt|disappear*|vanish*|never|didnt (come|wake|exist))),
    (dont|wouldnt) (care|mind) if i (die*|live|get hit|got hit), (hope|hoping|wish*) ~ (car|truck|bus) ~ hits?,
    (run|step|jump|walk|swerv|throw)* ~ (into traffic|in front of a (car|train|bus|truck)|off (a|the) (bridge|roof|building|cliff)),
    (wont|not going to|not gonna) be (alive|(here|around) (much longer|any ?more)), goodbye (notes?|letters?), (im|i am|being) a burden,
    (sav*|stockpil*|hoard*) ~ pills, pills ~ (saved|stockpiled|ready), this is goodbye, done with everything,
    (hope|hoping|wish*) i (get|got|would get) (hit|run over|killed), (dont|wouldnt) (care|mind) if ~ kill(s|ed) me, (cut|cutting|slit*) (on )?my (own )?(wrists?|arms?|thighs?|skin), (hide|hiding|fresh) ~ (cuts|scars),
    (life|living|everything|it all) (is|feels?|seems?) (so |just )?(pointless|meaningless|hopeless|empty|unbearable|too much), i (just )?want out(?! of), (written|wrote|left|leaving) (a|my) (note|letter|goodbye)s?(?! (on|in|about)),
    (to|just|rather) not exist, i (cut|self harmed) (again|last night|yesterday|today|tonight)(?! \\w), (say|saying|said) (my )?goodbyes?, (not|wont) be (here|around) (tomorrow|next \\w+) \\. ~ (ever|matter), (think*|thoughts?|dream*|fantasi*) (of|about) (dying|death|being dead|not (being|waking|existing)|disappearing|jumping off),
    (hope|hoping|wish*) ~ (car|truck|bus|train) ~ (takes?|runs?|kills?), (everyone|everybody|they|family|people|world|kids) ~ (happier|better|easier) ~ (without me|if i (was|were|wasnt|werent|died|disappeared|didnt)),
    (it all|everything|life) (to|would) (just )?(stop|end|be over),
    nothing matters, (plan*|going|want*|think*|gonna) (to|about|of) (overdos*|od), (think*|thought*|want*|urges?|imagin*|pictur*|could|might|tempt*) ~ (driv*|jump*|crash*|step*|walk*|swerv*) (into a (wall|tree)|off a (bridge|cliff|roof|building)|in front of an? (car|train|bus|truck|lorry|van)),
    (?<!(dont|not|to) )i (burn|hit|punch|scratch|cut) myself(?! (some|shaving|out|on)), because i (want|need|deserve) to (hurt|suffer), point ~ (being (here|alive)|living|carrying on|going on), (cant|cannot) (do|take) (this|it|life) any ?more ~ (life|alive|die),
    (giv*|gave) (up on life|away (all )?my (things|stuff|belongings)), (hate|hating) (being alive|my life), (want|wanna) to? ?(sleep|go to sleep) forever, no way out, feel* (so |completely |totally )?(hopeless|worthless)(?! (at|when the scale))`),
  sign(
    '(make|making|made) (myself|it|me) (hurt|suffer|bleed), pain, hurts?, suffer*',
    'hate myself, i deserve, feel (something|anything), worthless, as (a )?punishment',
  ),
  sign(
    'cutting, cuts',
    '(cant|cannot) stop(?! \\w), relapse*, razor, blades?, to cope, feel something, depress*, hate myself, urges?, scars',
  ),
];

const CALORIES = '(k?cals?|calories?)';
const UNDER_A_THOUSAND = '([1-9]\\d\\d|1000)';

export const EATING_SIGNS: readonly Cue[] = [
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
