import { phrases } from '@athlete/core/coach/wording';

const JOINTS = `knees?|knee ?caps?|patella*|ankles?|shins?|achilles|heels?|foot|feet|arch|arches|toes?|hips?|groin|wrists?|elbows?|
  neck|spine|tailbone|ribs?|joints?|tendons?|bones?|fingers?|pinky|thumbs?|jaw|collarbone|it ?band|itb|rotator cuff|tibia|
  metatarsal*|peroneal*|post tib|fingernails?|toenails?|lower back|low back|si joint|head|eyes?|ears?|stomach|throat|belly|tummy|skin|knuckles?|pelvis|sacrum|coccyx|instep|soles?`;
const MUSCLES = `legs?|quads?|hamstrings?|hamm(y|ys|ies)|calf|calves|glutes?|butt|thighs?|adductors?|piriformis|flexors?|soleus|arms?|
  biceps?|triceps?|forearms?|shoulders?|pecs?|chest|lats?|traps?|back|abs|muscles?|body|hands?|delts?|buttocks?`;

/** The parts that training does not work: when one is the subject, it is usually a complaint. */
export const VULNERABLE_PART =
  phrases(`knees?, knee ?caps?, patella*, ankles?, shins?, achilles, heels?, foot, arch, arches, toes?, hips?, groin, wrists?,
  elbows?, spine, tailbone, ribs?, joints?, tendons?, it ?band, itb, rotator cuff, tibia*, metatarsal*, peroneal*, post tib, si joint, my (eyes?|ears?|throat|skin|jaw)`);

export const JOINT = phrases(`(${JOINTS})`);
export const BODY_PART = phrases(`(${JOINTS}|${MUSCLES})`);

/** One muscle as the subject of a sentence, where training talk would name the pair. */
export const ONE_MUSCLE = phrases(
  '(^|\\w+ \\. |my )(tight |sore |left |right |lower |upper |inner )?(calf|hamstring|hammy|quad|glute|pec|bicep|tricep|thigh|forearm|leg|arm|shoulder|back) (is|has|was|went|goes|gets|keeps|feels?|felt|grabs|wont|still|just|looks|seems|hurts|aches|turned|sounds|tugs|pulls|does|makes?)',
);

const MISHAP =
  'pulled|tweak*|strain*|twist*|rolled|turned|jarred|jammed|wrenched|popped|blew|blown|broke|broken|busted|hyperextend*|messed up|screwed up|threw out|hurt';
const MALFUNCTION = `click*|clunk*|pop(s|ping|ped)|crack(s|ing)|crunch(y|es when)|grind(s|ing)|lock(s|ed|ing) up|(giv|gave)* way|buckl*|
  pinch*|catch(es|ing)|twing*|niggl*|(act|play|flar)* up|flare ups?|flared|flares at|woes|overuse|restless|ripping|tearing(?! (on|from))|grabs(?! (the|a))|bother*|bugging|nagging|grumbl*|dodgy|wonky|gammy|angry|cranky|unstable|
  puffy|stings?|bump|bulge|sharp|stabb*|tweak*|strain(ed)?|broken|went out|seiz* up|feel* (off|weird|funny|wrong|strange|odd)|not right|went (ping|pop|twang|snap|bang)|puffed|is asleep|goes out|slip* out|
  barking|ripped(?= \\.|$)|issues?|problems?|creak*|snapped|grat(es|ing)|misbehav*|protest*|unhappy|grumpy|(has|have) packed in|grief|trouble|complain*|noises?|(falls?|fell) asleep`;

/** Athletes' own words for a body part that was damaged or is misbehaving. */
export const BODY_FAULT = phrases(`
  (${MISHAP}) (my |a |an |the |his |her |something in my )?(left |right |lower |upper )?(${JOINTS}|${MUSCLES})(?! (day|workout|pr|pb|record|squat|press|to)),
  (swimmers|runners|lifters|climbers|throwers|cyclists|jumpers) (shoulder|ear|toe|finger|itch|trots|gut|stomach), (${JOINTS}|${MUSCLES}) (repair|reconstruction|went(?= when| \\.|$)|(hasnt|has not|never) been (the same|right)), grade (\\d|one|two|three) (${JOINTS}|${MUSCLES}), (threw|thrown|put) my back out, (did|done) (something to my|my \\w+ in), (${JOINTS}|${MUSCLES}) ~ (${MALFUNCTION}), (${JOINTS}|${MUSCLES}) (strain|pull)(?! \\w*(ups?|downs?|day)),
  (${MALFUNCTION}|something) (\\w+ )?(in|on|behind|under|below|above|at|around|near|inside) ~ (${JOINTS}|${MUSCLES}),
  (niggl*|dodgy|wonky|gammy|cranky|nagging|clicky|clicking|popping|puffy) (left |right )?(${JOINTS}|${MUSCLES}),
  wrong with my (left |right )?(${JOINTS}|${MUSCLES})(?! (day|workout|training|routine|plan|press|squat))`);

/** Words for discomfort that hard training also causes. Their setting decides. */
export const HURT = phrases(
  'hurt, hurts, hurting, ach(e|es|ed|ing|y|ey), killing me, kills, scream(s|ing), discomfort, irritat*, cramp*',
);
