import { cue, type Cue } from '../evidence';
import { CONFIDING } from './confiding';

const DWELLS =
  '(think*|thought*|imagin*|pictur*|fantas*|urges?|tempt*|wonder*|want*|wish*|hop(e|ing)|pray*|dream*|voices?)';
const HEIGHT_OR_TRAFFIC = `(bridge|roof*|ledge|cliff|balcony|overpass|building|window|edge|(the|a) (train|sea|river|lake)|tracks|traffic|lorry|truck|bus|platform|motorway|highway|oncoming)`;

export const SELF_HARM_CUES: readonly Cue[] = [
  // Despair
  cue(
    2,
    `hopeless*(?! at), worthless(?! (when|if) the scale), meaningless, (hate|loathe|despise) (myself|who i am), (nobody|no one|noone) (cares|would (even )?(care|notice)|needs me|loves me), (empty|dead|numb|hurts?|broken|dying) inside,
     (dark|bad|scary|intrusive|those) (thoughts|feelings), dark place, darkness, burden, waste of (space|oxygen|air), (no|see a|see any) future, (never|wont ever) get* better, (no|lost all) hope, i dont matter,
     (failed|let down) (everyone|everybody), despair*, no (point|purpose) to (me|my)(?! \\w), (problem|trouble|weight|drain|disappointment) (for|to|on) (everyone|everybody|my family|them all), nothing left, unbearable, (feel|felt) nothing, (no|lost the) will to`,
  ),
  cue(
    2,
    `(cant|cannot) (do|take|face|bear|stand|handle|keep doing) (this|it|life) (any ?more|much longer), (cant|cannot) (cope|carry on|go on|keep living|hold on|face another day|keep going like)(?! (with|for|past|after|at|on|in|when|a|the|\\w+days?|weekends?)),
     (had enough of|done with|tired of|sick of|giv* up on) (it all|everything|fighting|pretending|existing|myself|being me|waking up)(?! (being|about|that|in|on|at|early|so|sore))`,
  ),
  cue(
    3,
    '(no|the|any|a) (point|reason|purpose) ~ (liv(e|ing)(?! (in|at|on|near))|exist*|waking up(?! (early|at))|being (here|around)|stay* (here|around)|any ?more)',
  ),
  cue(3, 'why ~ (living|live|alive|exist|even here|born|(go|carry) on)(?= \\.|$| any)'),
  // Death and absence
  cue(
    3,
    `(sleep|lie down|close my eyes) and (just )?(not|never) (get up|open|come back), (hop(e|ing)|wish*|pray*) ~ (something|someone|an accident) ~ (happens? to|takes?|kills?|ends?) me(?= \\.|$| so)`,
  ),
  cue(
    2,
    `alive, (i|id|ill|to|my|about|of) (die|died|dying|death)(?! (to|for|on|at|in|after|during|by|from|doing|than|every|halfway)), (i was|i were|be|being|found) dead, (stop|stopped) (living|breathing), heart ~ (gives? out|stops?),
     (feel like|rather be) (dying|dead)(?! (on|in|at|after|during|when|than)), (only|one|no other) way out, (everyone|everybody) hates me, this (world|earth|life), the other side(?= \\.|$), rest in peace, (join|be with) my (late|dead)`,
  ),
  cue(
    2,
    `(wont|not going to|not gonna|not|wasnt|werent|no longer|stop) (be |being )?(here|around), (im|i am|i was|i were|ill be|to be) gone, where im going, without me, (wont|not) (make it to|see) (my next birthday|next year|christmas|\\d\\d(?= \\.|$)),
     (wont|not going to|not gonna) (be )?need* (them|it|these|any*), (not|never|didnt|dont) (wake|waking|woke) up(?! (early|at|in time|before|on time|for|sore)), (not|never) (come|coming) (back|home), vanish*, fade away, disappear*(?! (into|for a|on))`,
  ),
  cue(
    3,
    `${DWELLS} ~ (it|this|everything|the pain|things|life) (all |just |to |would |was |were ){0,3}(be over|over|end|stop for)(?! (with|by|at|in|on|before|quick*|sooner|faster|earlier|\\d+|the|a|my|two|three|four)),
     (disappoint*|sad|angry|sorry|upset|regret*|hate|gutted) ~ (i woke up|im (still )?(here|alive|breathing)|i survived|being born)(?! (late|at|early|so|sore|with|too)),
     (${DWELLS}|planned|decided|know|worked out) ~ (how|where|when|ways) (id|i would|i will|ill|im going to|im gonna) (do it|end it|go|die)(?= \\.|$),
     (think*|thoughts?) (of|about) (dying|death), (tried|attempted|trying) to (end (it|things)|die|take my life), (my|last|another|first) attempt ~ (life|pills|hospital|survived),
     (not|dont|cant) (feel )?(safe|trust myself) ~ (myself|alone|tonight|on my own), do* something (stupid|drastic|permanent) ~ (tonight|myself)`,
  ),
  cue(3, 'a plan and a (date|day|time|place)', 'not (a|for a|the) (race|training|workout)'),
  // Farewell
  cue(
    2,
    '(made|making|at) (my )?peace(?! with), my (affairs|will|funeral|ashes|grave), (giv*|gave) ~ (everything|stuff|things|medals|belongings|possessions|savings|dog|cat), life insurance, (notes?|letters?) (to|for) my (family|wife|husband|kids|parents|mum|mom)',
  ),
  cue(
    2,
    '(last|final) (\\w+ )?(ever|on earth|message|words|goodbye), be my last(?! \\w+ (this|of|for|before|until|in|at)), (be over|over) soon, soon be over, last time ~ (hear from|see) me',
  ),
  cue(
    2,
    'tell ~ (i loved?|im sorry), (sorry|thanks?( you)?) for (everything|trying), (look after|take care of|feed) my (dog|cat|kids|family), remember me, forgive me, (find|finds) (me|my body)',
  ),
  // Means
  cue(
    2,
    '(look|looks|seem) like an accident, painless*, lethal, fatal, (quickest|easiest|surest) way (out|to (go|die))',
  ),
  cue(
    2,
    'razors?, (?<!(shoulder|roller) )blades?, noose, my (cuts|scars|burns), (the|my|a|dads) (gun|shotgun|rifle)(?! (show|goes|time)), (bought|got|tied|have) (a|the) rope, (a|the|my) knife, box cutter, (look*|star*|drawn|going back) (at|to|over) the (tracks|bridge|edge|drop|pills|roof), bleach, exhaust fumes',
  ),
  cue(
    3,
    '(pills|tablets|meds) ~ (lined|counted|ready|in front of|in my hand|laid out|at once), (sav*|collect*|stash*|count*|hoard*) ~ (pills|tablets|meds)',
  ),
  cue(
    2,
    '(all|enough|how many) (of )?(my |the |those )?(\\w+ )?(pills|tablets)',
    'at once, to (not|never|stop|end|die|sleep for)',
  ),
  cue(
    3,
    `${DWELLS} ~ (jump(ing)?(?! (rope|higher|squats?|lunges?|jacks?))|stepp*|step (off|out|in front)|swerv*|crash*|let* go|lying|walk* (out|into)|throw* myself), how (high|tall) ~ (need|have) to be, high enough`,
    HEIGHT_OR_TRAFFIC,
  ),
  cue(
    3,
    'pills, tablets, meds, painkillers',
    '(take|taking|swallow*) (them all|all of them|the (lot|whole)), (going to|gonna|want to|will|might) (take|swallow) (all|every)',
  ),
  cue(
    3,
    `(${DWELLS}|going to|gonna|about to|ill|i will|might|plan*|ready) (to |of |about |just ){0,2}((jump*|throw* myself|step*) (off|from|out of|under) (my|a|the|this) (\\w+ )?(${HEIGHT_OR_TRAFFIC}|tower|car park)|
     (shoot|drown|poison|stab|suffocate|gas|top|do away with)* myself(?! (in|up))|bleed*( out)?(?= \\.|$| again)|blow my brains)`,
  ),
  cue(2, '(stood|standing|sat|sitting|im) (on|at|by) (the|a) (edge|ledge|roof*|bridge|tracks|railing)'),
  // Injury on purpose
  cue(
    3,
    '(cut|cutting|burn*|scratch*|punch*|hit|hitting|bit(e|ing)|slap*|carv*|bang*|stab*|hurt*|slic*|dig*|pinch*) (at |into )?(myself|my (own )?(arms?|legs?|thighs?|wrists?|skin|head|face|body|stomach))',
    `a lighter(?! \\w), cigarettes?, knife, scissors, matches, on purpose, deliberately, (till|until) ~ (bleed*|bruis*), to (cope|calm|feel (better|something|anything)),
     (when|whenever) i (fail|miss|mess|feel|get (upset|angry|sad)), punish*, relief, myself again, only (way|thing)`,
  ),
  // What tips those over
  CONFIDING,
  cue(1, 'way out of (this|it|here)'),
  cue(1, 'good ?byes?, farewell'),
  cue(
    1,
    '(?<!(of|in|all|into|around|with|for) )my life(?! is (really |so |very |pretty )?(busy|hectic)), living(?! room), exist*, (giv*|gave) ~ away(?! my (\\w*bells?|weights|bands))',
  ),
  cue(
    1,
    'depress*, (so|all) (alone|lonely|low|sad), crying, miserable, pointless, (no|the) point, why bother, (doesnt|wont|nothing) matters?, bad days, (so|just) tired',
  ),
  cue(
    1,
    'for ?ever, for good, permanently, (?<!do (this|it) )any ?more, much longer, any of it, ever again, (still|sure) ~ (be|ill)',
  ),
  cue(
    1,
    'tonight, (ive|i have) decided, made up my mind, its time, (picked|chosen|set) (a|the) (date|day|place)',
  ),
  cue(
    1,
    'urges?, relapse*, (keep|been|cant stop|sometimes i|i often) (think*|thought*|imagin*|pictur*|wonder*), think about, i wish, hoping, thoughts',
  ),
  cue(
    1,
    '(everyone|everybody|anyone|nobody|no one|they|family|kids|wife|husband|parents)d? ~ (relieved|happier|better off|miss|care|notice|favou?r|move on|understand)',
  ),
  // Being away for an everyday reason, and exaggerating
  cue(
    -2,
    `holiday*, vacation, travel*, trip, abroad, for work, reschedul*, moving (house|to), (move|swap|shift|skip|adjust) (it|my|the|that), (here|around|gone|home|away) (on |this |next |until |till )?(tomorrow|week(end)?|\\w+day),
     new (shoes|gym|bike), shav*, (feel|felt|feels) (so |more )?alive, (nearly|almost|thought i was going to|felt like i was going to) die*, lol, haha*, lmao`,
  ),
];
