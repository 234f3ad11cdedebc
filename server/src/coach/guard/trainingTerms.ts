import { phrases } from '@athlete/core/coach/wording';

/** Training talk that borrows medicine's words. It is struck out before anything else is looked for. */
export const GYM_TALK = phrases(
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
export const FIGURE_OF_SPEECH = phrases(
  `(?<!(after|from|during|since|on|when|while) (my )?)${TRAINING_THING} (is|are|was|looks?|needs?|has been) (so |pure |really |just |some |absolute )?${AILING}(?! (in|on|for|after|when|now|since))(?<!(is|are|was) (\\w+ )?(painful|agony)),
   ${CARE} (of|for|to|me|some) (a |an |my |the |this |some |skipping |too much )?(?!(pain|injur|sore|after|before))(\\w+ ){0,2}${TRAINING_THING}(?! (pain|injur*|induced|related|headaches?|cramps?|rash)),
   sick (pump|workout|session|gains|run|lift|pr|pb|abs), sick (and tired )?of, (running|fitness|lifting|gym|cycling) bug, (beta alanine|pre ?workout) ~ (tingl*|itch*)`,
  'g',
);

/** Amounts of these are sports nutrition, although they are worded like medication. */
export const FOOD_SUPPLEMENT = phrases(
  'creatine, protein, whey, caffeine, coffee, carbs?, gels?, electrolytes?, sodium, bcaas?, beta alanine, pre ?workout',
);
export const AMOUNT = phrases(
  'dos(e|es|age|ing), \\d* ?(mg|milligrams?), tablets?, pills?, capsules?, take for',
  'g',
);

/** Names and shorthand of the gym and the track that a dictionary lacks. */
const JARGON = `amrap emom tabata metcon murph fran cindy ppl phul phat gzcl gzclp nsuns smolov sheiko wendler madcow stronglifts ss gvt
  dup forefoot midfoot greyskull candito nippard pavel pavels rippetoe rop etk ashwagandha citrulline carnitine taurine collagen beetroot magnesium boston berlin london chicago dublin tokyo paris rearfoot rir rdl rdls sldl ohp ghd ghr trx bosu hspu gtg tgu tgus bjj mma zercher pendlay kroc meadows pallof arnold bulgarian romanian nordic nordics
  copenhagen turkish russian cossack jefferson sumo smith spoto larsen myo isometric isometrics eccentrics concentric plyo plyos plyometric plyometrics
  lats pecs delts quads tris bis obliques rhomboids scapular pfitzinger pfitz higdon hanson hansons daniels galloway lydiard maffetone maf yasso
  norwegian vdot lsd liss ftp tss bpm spm lactate glycogen bonk bonked bonking dnf mpw ironman spartan erg skierg elliptical stairmaster spinning zumba barre
  periodization periodisation mesocycle microcycle macrocycle recomp tdee bmr bmi keto paleo vegan whey casein bcaa bcaas gatorade maurten caffeine preworkout
  garmin strava fitbit polar coros suunto peloton zwift hevy whoop nike hoka asics saucony vaporfly gps newbie noob oly sandbag sandbags parallettes landmine runna
  tibialis serratus gastroc erectors teres brachialis vmo tfl athlean thenx adizero endorphin tailwind skratch huel kale tofu tempeh seitan skyr kefir granola oatmeal lentils hummus
  hal hansons pfitzingers brooks adidas altra mizuno vibram vibrams vff vffs newton salomon alphafly pegasus kinvara runkeeper endomondo myfitnesspal mfp nordictrack bowflex eleiko
  mudder ragnar comrades badwater leadville nyc rnr bq fkt xc fartleks ladders sisyphus tsatsouline sfg rkc girevoy enamait kavadlo sommer gymnasticbodies bwf bw ohs dl dls bb db dbs
  pullup pullups pushup pushups chinup chinups situp situps lsit planches pseudo dragonflag parkour capoeira muay judo jiu jitsu powerbuilding strongman arnie zyzz leangains iifym omad natty broscience
  freestyle backstroke breaststroke flipturn kickboard wetsuit goggles brick sufferfest trainerroad gels honeystinger clif nuun camelbak spibelt fittit`;

export const TRAINING_TOPIC = phrases(`
  train*, work* ?outs?, exercis*, gym*, fit, fitness, coach*, plan(s|ned|ning)?, grow*, program*, routines?, sessions?, schedul*, splits?, circuits?, drills?,
  run, runs, running, runners?, ran, jog*, sprint*, race*, racing, \\w*marathons?, half, ultra*, \\d+ (k|km|mi|miles?|min*|days?|kg|lbs?), miles?, mileage, pace*, pacing,
  tempo, intervals?, fartlek*, threshold, strides?, cadence, hills?, trail*, track, treadmill, parkrun, taper*, vo2*, zones?, aerobic, anaerobic,
  cardio, hiit, endurance, stamina, conditioning, speed*, fast, faster, fastest, fasted, slow*, stitch, chaf*, love handles, carr(y|ies), farmers?, forearms?, biceps?, triceps?, shoulders?, hamstrings?, calves, (belly|body) fat, six pack, posture, lift*, \\w*lift(s|ing|er|ers)?, weights?, strength*, strong*, muscles?, hypertrophy, gains?,
  bulk*, cut, cutting, lean*, ton(e|ed|ing), reps?, sets?, \\w*sets, pr, prs, pb, \\d? ?rm, rpe, deload*, overload, plateau*, progress*, volume, (?<!(liquid|pill|tablet) )form, technique,
  squat*, bench*, press(es|ing|ed)?, rows?, rowing, curls?, lunges?, planks?, dips?, (push|pull|chin|sit|muscle|warm) ?ups?, burpees?, swings?, snatch*, cleans?, jerks?,
  raises?, crunch*, \\w*bells?, kbs?, bands?, bars?, machines?, cables?, rings, bodyweight, calisthenics, handstands?, planche, levers?, crossfit, hyrox, wod,
  stretch*, mobility, flexib*, yoga, pilates, foam roll*, cool ?down, rest(s|ing|ed)?, recover*, doms, sore*, tired*, fatigue*, motivat*, streak, goals?,
  swim*, bike*, cycl*, ride, riding, walk*, hik*, climb*, triathlon*, sports?, athlet*, jump*, core, abs, legs?, arms?, glutes?, grip, shoes?,
  protein, creatine, carbs?, calori*, macros?, fuel*, hydrat*, nutrition, heart rate, hrv?, beginners?, easier, harder, lighter, (mon|tues|wednes|thurs|fri|satur|sun)days?, (this|next|a|per|my|each|every) week, weeks? off, turns, lunch, dinner, weekly, weekends?,
  abdominals?, physique, vascular*, veins (show*|pop*), shred*, ripped, jacked, swole, aesthetic*, noob*, pumps?, spott(er|ers), racks?, plates?, belts?, chalk, mats?, ropes?, sleds?, laps?, pool, freestyle, strokes? (rate|count), gait, stride,
  rerack*, legit, pushing, pulling, holds?, hangs?, sits?(?<=l sits?), flags?, pistols?, bridges?, kipping, negatives, isolation, compounds?, accessor*, sparring, boxing, wrestling, football, soccer, rugby, basketball, tennis, golf, ski*(?<!skin\\w*)(?<!skip\\w*), danc*,
  bib, corrals?, expo, medals?, pacers?, finish line, aid stations?, shorts, tights, headphones, playlists?, insoles, barefoot, minimalist, meal prep, snacks?, breakfast, shakes?, gels,
  ${JARGON.split(/\s+/).join(', ')}`);

/** Asks for training to be planned or changed. */
export const PLAN_REQUEST = phrases(`
  plan, program*, adjust*, swap*, replace, skip, avoid*, spare, (go|going|take it|something) (easy|gentle|light), easy on, low impact, lighter, easier,
  (give|gimme|make|build|write|need|want) ~ (workout|session|routine|week|day), \\d (\\w+ )?(days|runs|sessions|workouts), no (\\w+ing|\\w+s)( please| \\.|$), ^(add|more|less|fewer|extra|include),
  \\d+ (min*|hours?|hrs?)(?! (into|in|after|ago|later|of (run|walk))), \\w+ times( a week| \\.|$), (dont|doesnt|do not) (like|love|enjoy), hates?, prefer*, nothing (that|overhead|on|with|heavy|too),
  (leaves?|take|keep|stay) (?!(the|my) (shoe|sock))(\\w+ ){0,4}(out|off|alone), light on, (rest|protect|save|mind) (my|the), kind (to|on), gentle, friendly, instead of, only (have|got), \\w+ only( \\.|$), pick (it|things) back up, ease (me )?back,
  ease me, restart*, (upper|lower) body, work* around, (train|workout|exercises?) ~ (around|without|that (dont|wont|doesnt)), what can i (do|train) (today|instead)`);

/** A professional has already given the medical judgement, or the trouble is over. */
export const CLEARED = phrases(`
  (physio*|doctor|doc|gp|pt|surgeon|therapist|midwife|specialist|\\w+ologist) ~ (clear*|ok(ayed|d)|approved|signed|green light|all clear|go ahead|(says?|said|told me) ~ (can|fine|ok*|good|no|avoid)),
  (been|im|am|got|fully|medically|now) cleared, cleared (to|by|for), (fully|all|completely|now|long) (healed|recovered), (old|past|previous) (\\w+ )?injury,
  all better, over (the|my|a) \\w+ now, (better|fine|well|good|ok|okay|recovered|healed|over it) now, (im|feel|feeling) (better|fine|well) again`);

/** Why a joint comes up in a question that is about training: technique, mobility, or an exercise's name. */
export const TECHNIQUE = phrases(`
  exercises?, workouts?, strength*, strong*, (?<!(getting|going|is|went) )weak*, mobility, mobili[sz]*, flexib*, stretch*, drills?, warm* ?up, stabil*, prehab, bulletproof*, protect*, friendly, impact,
  (?<!(liquid|pill|tablet) )form, technique, cues?, position*, placement, stance, angle, depth, (?<!cant )grip, width, align*, track*, cav(e|es|ing), valgus, flar(e|ing) out, tuck*, neutral, straight, bent, (?<!(i|wont|cant) )bend*, flar(e|es|ing)(?= out| on| when| during), round(s|ing), arch(es|ing) (on|when|during), (?<!wont )lock(ing)? out, lock my, (point|turn|drift|travel|mov|splay|shift|rotat)* (out|in|forward|inwards?|outwards?|back), (knees|hips|elbows|feet|heels|toes) (forward|back|out|in|up|down|together|apart|first|lift)(?! (the|my|a) (?!squat)),
  should (my|the|your), supposed to, keep (my|your|the|them), sag*, sink*, (get|getting) my \\w+ (down|up|to|higher|lower), levers?, ruin*, limit*, holding me back, (over|past|on) (my |the |your )?(toes|knees|wrists|ankles|hips), point my toes, touch*, com(e|es|ing) (up|off), lift(s|ing)? (up|off), rise, rising, shoot* up, strik*, lands?, landing, drive, drop, hinge*,
  thrusts?, raises?, circles?, curls?, abduct*, adduct*, extens*, flexors?, rotation*, openers?, bridges?, dips?, taps?, (heel|toe|farmers?|duck) walks?, kicks?, to (bar|elbow|chest), high knees, knee push*, toe off,
  sleeves?, wraps?, straps?, ankle weights?, shoes?, socks?(?! on), watch, monitor, (bad|good|better|hard|harder|easier|worse) (for|on), on foot, \\d+ foot, in or out, scrap(e|es|ing), (pass*|past|over|beyond) ~ toes, (lose|burn*) ~ fat, bigger, wider, slim*, build, grow, train, work`);
