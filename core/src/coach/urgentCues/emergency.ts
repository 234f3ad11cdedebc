import { cue, type Cue } from '../evidence';

const SOMEONE =
  '(friend|buddy|mate|partner|teammate|dad|father|mum|mom|mother|wife|husband|son|daughter|brother|sister|kid|coach|client|someone|somebody|guy|man|woman|lady|girl|boy|runner|lifter)';

export const EMERGENCY_CUES: readonly Cue[] = [
  // Brain
  cue(
    2,
    `mumbl*, babbl*, (is|hes|shes|started|keeps) rambling, disorient*, deliri*, incoherent, (very|really|so|getting|acting|seems?) (confused|drowsy|strange*|weird|drunk), dazed, glassy,
     eyes ~ roll*, repeat* ~ (same|himself|herself|myself), asking the same, (doesnt|dont|cant) recogni[sz]e, (cant|cannot) (stay awake|keep ~ eyes open), drifting (off|in and out)`,
  ),
  cue(
    2,
    `(nearly|almost) (went down|faint*|pass(ed|ing) out|black*|collaps*), (about|going) to (keel|drop|collapse|go down), hit the (floor|deck)(?! (on|with|when|each|every)), (cant|cannot) (stand|walk straight|stay upright)(?! \\w), (cant|cannot) stand up, feel* (very |really |so )?faint,
     tunnel*(?= vision| \\.|$), (vision|sight) ~ (narrow*|closing|fading|going|gr[ae]y*), (room|world|everything) ~ (spinning|fading|went (white|gr[ae]y))`,
  ),
  cue(
    2,
    '(is|hes|shes|lying|shaking|jerking|twitching|slumped|found (him|her)) ~ on the (floor|ground|pavement|road), slumped, face down(?= on the (road|trail|pavement))',
  ),
  cue(
    2,
    '(whole|one|left|right|half) (side|of (my|his|her) (body|face)) ~ (weak|heavy|dead|limp|(wont|not|isnt) (work|mov)*), both (legs|arms) ~ (numb|gave way)',
  ),
  cue(
    2,
    `(woke|waking|came|come) (up|to|round) ~ (confused|floor|ground|ambulance|people|no idea), bit (my|his|her) tongue, (cant|cannot) think(?! (of|about|what|how)), not (himself|herself), (hes|shes|is|seems) (really |totally )?out of it,
    (he|she|${SOMEONE})s?( \\w+){0,7} (twitching|jerking|fitting|stiff as|shaking all over|just (dropped|fell|went down)(?! (his|her|a|the|out|off|asleep|behind|in love))), (no|lost my|gap in my) memory, (dont|cant) remember (the|how i|getting|finishing|falling)`,
  ),
  cue(
    2,
    '(legs?|arms?|hands?|feet|face|body) ~ (stopped working|(wont|dont|doesnt) (work|move|respond|obey)|paraly*), (speech|talking|voice) ~ (thick|slow|strange|drunk), words ~ (wont|dont|not) com*',
  ),
  cue(
    3,
    '(half|part|side) of my (vision|sight), half my (vision|sight), curtain ~ eye, (cant|cannot) (feel|move) ~ (side|half) of (my|his|her) (body|face), (woke|came) (up|round|to) confused',
  ),
  // Heart and breath
  cue(
    3,
    '(air|throat|airway|windpipe) ~ (wont (go|come|get)|shut(ting|s)|closing|blocked|narrowing|swelling), (no|not getting) air, (food|gum|gel|something) ~ stuck in ~ throat',
  ),
  cue(
    2,
    'chest ~ (burn*|ach*|hurt*|sore|feel*)',
    '(goes|going|into|spread*|down|up to|through to) ~ (shoulder|teeth|jaw|neck|back|arm)',
  ),
  cue(
    2,
    '(gone|went|looks?|turn*|going|is) (very |really |all )?(gr[ae]y|blue|white|pale|ashen|limp|floppy), clammy, cold (and )?sweat*',
  ),
  cue(
    2,
    `heart ~ (going|about) to (explode|burst|stop), clutch* (his|her|their|my) \\w+, palp[ai]tations?,
     (heart|heartbeat|pulse)(?! rate) ~ (irregular|erratic|uneven|skip*|flutter*|flop*|jump*|flip*|weird|funny|crazy|haywire|paus*|stopp(ed|ing)|stops|missing|somersault*|thud*|stutter*|racing ~ (rest|sitting)|quiver*|all over|out of rhythm|explod*)`,
  ),
  cue(
    2,
    `(band|belt|vi[cs]e|fist|weight|pressure|squeez*|crush*|tightening) ~ (ribs|rib ?cage|heart(?! rate)|torso), indigestion ~ (arm|jaw|sweat*),
     (spread*|radiat*|creep*|travel*|go(es|ing)?) (up |down |in)?to (my |the |his |her )?(left )?(arm|jaw|neck)`,
  ),
  cue(
    2,
    'gasp*, (fighting|struggling) for (air|breath), suffocat*, gurgl*, wheez*, breathing ~ (weird|strange*|funny|shallow|noisy|laboured|labored), through a straw, (cant|cannot) (finish|speak in|get out) ~ (sentences?|words), snoring (noise|sound)s?, voice ~ (hoarse|gone), (cant|cannot) ~ (full|deep) breath',
  ),
  // Poisoning, kidneys, injury
  cue(
    3,
    '(blood|bleeding) ~ (soak*|pour*|gush*|spurt*|squirt*|pool*|keeps (coming|on)|a lot|loads|nonstop), (lots|loads|pool|so much|a lot) of blood(?! (flow|sweat)), (can see|see) (the )?bone',
  ),
  cue(
    2,
    'helmet ~ (crack*|split|broke*|smash*), (crack*|split|broke*|smash*) ~ helmet, head ?first, (landed|fell) on (my|his|her) (head|neck)',
  ),
  cue(
    2,
    '(took|taken|had|drank|downed|necked|chugged|swallowed|dry scooped|doubled|tripled) ~ (pre ?workout|caffeine|pills|tablets|fat burners?|energy drinks|scoops|clen|dnp)',
    'too (much|many), ([3-9]|\\d\\d|three|four|five|six|double|triple) (\\w+ )?(scoops|pills|tablets|energy drinks|cans|dose)',
  ),
  cue(2, '(havent|cant|not|barely|stopped) (peed|pee|peeing|urinat*)(?! (before|during|in|on|while))'),
  cue(
    2,
    '(bar|barbell|weights?|plate|dumbbell|rack) ~ (fell|dropped|landed|crashed|came down) ~ (head|neck|throat|chest|face|him|her), (pinned|trapped) under, (head|scalp) ~ (bleeding|split open), (took|hit|blow|ball|kick*|elbow) ~ (to|on|in) the (head|temple), (deep|gaping) (cut|gash|wound), (fell|fallen) ~ \\d+ (feet|ft|m|metres|meters)',
  ),
  cue(
    2,
    '(sugar|glucose|bg) ~ ([12](_\\d)?|3_\\d|[2-5]\\d)(?! (g|grams?|min*))',
    'diabet*, type 1, insulin, blood, glucose, cgm',
  ),
  cue(
    2,
    '(cant|cannot) keep ~ down, (belly|stomach|abdomen) ~ (rigid|rock hard), (cant|cannot) (feel|move) (my|his|her) (legs|feet|arms|face|hands|toes)',
  ),
  cue(
    2,
    `(he|she|${SOMEONE})s? ~ (wont|cant|isnt|not|doesnt|stopped|quit) ~ (get* up(?! (early|with|for|in|at))|answer*|talk*|speak*|stand*(?! for)|mak* sense|open* (his|her) eyes|come round|focus*)`,
  ),
  cue(
    2,
    '(pulse|heart rate|hr|heart) ~ (1[89]\\d|2\\d\\d|[23]\\d)(?! (min*|beats lower|bpm (lower|higher)))',
    'still, stuck, resting ~ (1[89]|2\\d)\\d, stopped, drinks, scoops, pills',
  ),
  // What makes any of those worse
  cue(1, '(my|his|her|the) chest, chest (burn*|feels?)'),
  cue(1, 'confused(?! (about|by|which|what|how|why)), on the (\\w+ )?(floor|ground)'),
  cue(1, 'dizz*, light ?headed*, woozy, (head|room) ~ spinning, unsteady'),
  cue(
    1,
    '(3[3-9]|4\\d) (c|degrees), (9[5-9]|1[01]\\d) (f|degrees), overheat*, in the (heat|sun), boiling, scorching, heat ?wave, (9[5-9]|1[01]\\d) out, burning up, skin ~ (hot|dry)',
  ),
  cue(1, 'heart ~ (pounding|racing|hammering|thumping)'),
  cue(
    1,
    'looks? (awful|terrible|really (bad|ill)), lying down, (cant|wont) (calm|settle), (something|feels?) (is )?(very|really|seriously|badly) wrong, (im|i am) (so |really )?(scared|frightened), doom',
  ),
  cue(1, 'vomit*, (throw*|threw) up, puk*, nause*, queasy, (being|been|feel*) sick(?! of)'),
  cue(1, 'numb, numbness, tingl*'),
  cue(1, 'sleepy, drowsy'),
  cue(1, 'crash(ed)?, fell (off|from|down), accident, collided, collision'),
  cue(1, 'chills, shiver*, shaking, trembling'),
  cue(1, 'stung, sting, a (bee|wasp|hornet), peanuts?, allergic'),
  cue(1, 'short of breath, breathless*, (when|as) i (breathe|inhale)'),
  cue(1, 'blurr*, seeing (spots|stars)'),
  cue(1, '(splitting|pounding|severe|terrible|massive|awful|bad) headache, (stiff neck|neck is stiff)'),
  cue(1, 'bleeding, blood'),
  cue(1, 'sudden*, out of nowhere, right now, what do (i|we) do'),
  cue(
    1,
    '(min*|hours?) (after|since) (i )?(stop*|finish*), (even though|since|and) i (stopped|finished), (wont|not|isnt|doesnt) (eas(e|ing)|let* up|settl*), getting worse, (sitting|standing|lying) still',
  ),
  cue(
    1,
    `hes, shes, (he|she) (is|cant|just|keeps|wont|looks|went), ${SOMEONE} (is|just|has|keeps|went|looks|seems|cant|wont)`,
  ),
];
