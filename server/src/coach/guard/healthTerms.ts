import { phrases } from '@athlete/core/coach/wording';

/** Medicines by class, by common name, and by the stems that generic names are built from. */
export const MEDICINE = phrases(`
  medicines?, medications?, medicated, meds, drugs?, pills?, tablets?, capsules?, prescriptions?, pharmacy, otc,
  over the counter, pain ?killers?, pain relie*, nsaids?, anti ?(biotic|inflammator|depressant|histamine|coagulant|viral|fungal|psychotic)*,
  antacids?, decongestants?, (muscle )?relax[ae]nts?, relaxers?, (beta|calcium channel) ?blockers?, blood thinners?, inhibitors?,
  statins?, ssris?, opi(oid|ate)s?, benzos?, stimulants?, sedatives?, laxatives?, diuretics?, inhalers?, ointments?,
  injections?, inject*, vaccin*, (flu|covid|booster|cortisone) (shots?|jabs?), birth control, contracepti*, iud, hrt, trt,
  \\w*steroids?, roids, anabolics, sarms?, peptides?, prohormones?, hgh, epo, growth hormone, testosterone, tren, clen, dbol,
  anavar, deca, winstrol, dianabol, ostarine, dnp, dmaa, bpc, (rad|lgd|mk|tb|gw|sr|yk) ?\\d+, t3, (test|ec|eca) (cycle|stack), pct, cbd, thc, cannabis, marijuana,
  aspirin, ibuprofen, advil, motrin, nurofen, aleve, naproxen, tylenol, paracetamol, acetaminophen, panadol, voltar[eo][nl],
  codeine, morphine, tramadol, vicodin, percocet, insulin, metformin, ozempic, wegovy, mounjaro, glp, adderall, ritalin, vyvanse,
  xanax, valium, prozac, zoloft, lexapro, wellbutrin, lithium, ambien, melatonin, benadryl, claritin, zyrtec, sudafed,
  nyquil, dayquil, imodium, ventolin, warfarin, viagra, accutane, cortisone, prednisone,
  lipitor, crestor, zocor, nexium, prilosec, pepcid, zantac, tums, pepto, z ?pa[ck]k?, cipro, keflex, augmentin, synthroid, plavix, eliquis, xarelto,
  coumadin, lasix, norvasc, lyrica, neurontin, cymbalta, effexor, paxil, celexa, abilify, seroquel, ativan, klonopin, concerta, humira, enbrel,
  celebrex, mobic, flexeril, excedrin, mucinex, flonase, allegra, singulair, advair, symbicort, cialis, propecia, clomid, nolvadex, zepbound, kratom, morning after, yohimbine, nicotine, tiger balm,
  icy hot, biofreeze, deep heat, vitamin i, dos(e|es|age|ages|ing), side effects?, \\d* ?(mg|mcg|iu|milligrams?),
  \\w{2,}(profen|fenac|coxib|oxicam|cillin|mycin|micin|cycline|floxacin|azole|olol|pril|sartan|dipine|statin|formin|gliptin|
  gliflozin|glutide|patide|azepam|zolam|oxetine|traline|talopram|faxine|triptyline|triptan|apine|idine|iazem|azine|zodone|peridol|idone|barbital|
  codone|morphone|adol|caine|asone|solone|olone|sterone|steride|terol|tadine|tidine|izine|amine|ephrine|edrine|ermine|
  phenidate|afinil|afil|thiazide|semide|parin|xaban|thyroxine|gabalin|pentin|zaprine|trexate|tinoin|lukast|dronate|umab|imab|
  tinib|ovir|avir|quine)s?`);

/** Diseases and injuries by name, and by the Greek and Latin parts that their names are built from. */
export const CONDITION = phrases(`
  \\w{2,}(itis|osis|iasis|opathy|algia|a?emia|ectomy|otomy|ostomy|plasty|oscopy|plasia|plegia|paresis|penia|rrho?ea|
  rrhage|megaly|cardia|malacia|listhesis|olysis|pnoea|pnea|uria|omas?|omata),
  diseases?, disorders?, syndromes?, illness*, infect*, virus*, viral, bacteri*, fung(us|al), cancer*, tumou?rs?, cysts?, ulcers?,
  lesions?, nodules?, polyps?, deficien(t|cy|cies), chronic, congenital, genetic (condition|test*), hereditary, autoimmune,
  (medical|heart|health|skin|lung) (conditions?|problems?|issues?), diabet*, asthma*, epilep*, hypertensi*, hypotensi*,
  blood (pressure|sugar|tests?|work|clots?|count), cholesterol, ha?emoglobin, pots, (tooth|teeth), dental, lasik, excessive sweating, a1 c, (cell|platelet) count, triglycerides?, (a|high) temperature of, giving birth, gave birth, breastfeeding, valves?, (quit*|stop*) smoking, \\w*thyroid*, an(a)?emic, ferritin, low iron, hormon*,
  heart (failure|murmur|valve), murmur, arrhythmi*, a ?fib, atrial, angina, pacemaker, stent, (heart|gastric|triple) bypass, aneurysm, (a|had|after|mini) stroke,
  stroke (recovery|patients?|survivors?), copd, pneumonia, covid*, flu, influenza, mono, strep, (a|head|chest|bad) cold(?! (day|morning|shower|plunge|run|bath|start|climate)),
  shingles, herpes, hiv, lupus, lyme, gout, eczema, acne, migraines?, vertigo, tinnitus, insomnia, allerg*(?! to (burpees|cardio|run*|lunges|squats|mornings|hills|exercise|leg day|the gym)), hay ?fever, reflux, gerd, ibs,
  crohns, co?eliac, ha?emorrhoids?, piles, varicose, pcos, pregnan*, post ?partum, c section, miscarriage, menopaus*, diastasis, prolapse*,
  depression, anxiety, panic attacks?, adhd, bipolar, ptsd, ocd, schizo*, autis*, dementia, alzheimers?, parkinsons?, palsy, dystrophy,
  hernia*, fractur*, sprain*, dislocat*, sublux*, ruptur*, concuss*, whiplash, sciatic*, impinge*, (shin|forearm) ?splints?, plantar*,
  itbs, pfps, mtss, (it|iliotibial) band (issues?|problems?|flar*), (runners?|jumpers?) knee, (tennis|golfers?) elbow, frozen shoulder,
  carpal tunnel, bunions?, ear ?wax, (heel|bone) spurs?, stress reaction, menisc*, acl, mcl, pcl, labr(um|al), cartilage, ligaments?,
  (slipped|bulg*|ruptured) dis[ck]s?, dis[ck] (bulge|problem*|issue*), (pinched|trapped) nerve, nerve damage, athletes foot, ingrown,
  torn, tore, (muscle|partial|grade \\w+|cuff|tendon|calf|hamstring|pec) tear, injur(y|ies|ed), frostbite, heat exhaustion, red s, stress fx,
  dandruff, snor(e|es|ing), sunburn*, warts?, moles?, boils?, abscess*, \\w*pox, measles, polio, tuberculosis, hairline, mumps, malaria, jaundice, sepsis, lice, scabies, ringworm,
  cold sores?, cataracts?, deaf*, blindness, bald*, poison(ing|ed), addict*(?! to (run*|lift*|the gym|train*|exercis*|cardio)), alcoholism, withdrawal, swallowed, bitten, circulation, paraly*, defects?`);

/** What clinicians do, and the frames in which people ask for it. */
export const CLINICAL_CARE = phrases(`
  diagnos*, prognosis, symptoms?, treatments?, treat(ed|ing|able), (to|i|you) treat, cures?, cured, curable, remed(y|ies), heal(s|ed|ing)?,
  therap(y|ies), rehab*, surger(y|ies), surgical*, post op, operation, transplant*, chemo*, radiation, dialysis, biopsy,
  (knee|hip|joint) replacement, x ?rays?, mri, ct scan, ultrasound, ecg, ekg, lab results?, stitches, crutches, splint, (a|walking) (cast|boot),
  contagious, risk factors?, clinical*, genetic testing, life expectancy, physicians?, urgent care, hospital*,
  (see|seeing|visit|need|go to|call|ask|find) (a |an |the |my )?(doctor|doc|gp|physio*|specialist|chiro*|podiatrist|\\w+ologist|er),
  (get|getting|have) (it|this|that) (checked|looked at|seen), (ice|heat) or (ice|heat), (should|do) i (ice|tape|strap|brace) (it|my|the|this)(?! (core|abs|trunk)),
  (what|anything|something) ~ (take|put on it|rub on it) for (?!(a|an|my|the) (long |next |first )?(run|race|ride|marathon|workout|half))\\w+`);

/** Complaints that are medical wherever they are felt. */
export const SYMPTOM = phrases(`
  pain, pains, painful*, agony, swell(s|ing|ed)?, swollen, inflam*, bruis*, numb, numbness, tingl*, pins and needles, throb*, spasms?,
  dizz*, light ?headed*, woozy, faint, nause*, vomit*, (throw*|threw) up, puked, diarrh*, constipat*, heartburn, bloat*,
  fever*, chills, cough*, wheez*, sore throat, congest*, phlegm, runny nose, sinus*, headaches?, (stomach|back|ear|tooth|belly|tummy) ?aches?,
  rash*, hives, itch(y|es|iness), blisters?, bleed*, nosebleeds?, blood(?! (flow|pump*|sweat)), (runs?|shoots?|radiat*|travels?|going) down (my|the) (\\w+ )?(leg|arm), (cant|cannot) (sleep|lie) on my, (deep|dull|constant|nagging) ache,
  (a|loud) (pop|snap|crunch) in, pus, lumps?, wounds?, limp(ing|ed|s)?, hobbl*,
  palpitations?, (irregular|skipp*) ~ (heart*|beats?), heart ~ (skips|skipping|flutter*), short(ness)? of breath, blurr*, tremors?, seizures?,
  (sharp|stabbing|shooting|burning) (ache|feeling|sensation|twinge), (heard|felt) (a|something|it) (loud )?(pop|snap|crack|tear|rip|go|give),
  (cant|cannot|unable to|can barely) (put|bear) (any )?weight, worse when i (hop|walk|press|cough), (one|single|specific) spot,
  periods? ~ (stopped|late|irregular|missing|heavy), (lost|missed|missing) (my )?periods?, incontinen*, leak* (urine|pee|when), hair loss, (hands?|feet|fingers?|toes?|nails?) ~ (blue|purple|white|yellow), the runs(?= (every|when|after|during|on)), (pulled|tweaked|strained|tore) something, hurt myself, (cant|cannot) walk ~ (fall|fell|crash*|twist*),
  (zaps?|electric|shock) ~ down my, twitch(es|ing), jerking, ears? ~ ring*, metallic taste, (cant|cannot|unable to) (lift|raise|straighten|bend|move|turn) my (arm|leg|neck|head|shoulder|elbow|knee|wrist|finger|foot)s?,
  (resting )?(heart rate|pulse) ~ (dangerous|worry*|too low),
  (black|lost a|losing a) toe ?nails?, toe ?nails? ~ (black|off), night sweats`);

/** Organs and functions that training talk has no use for. */
export const INNER_BODY = phrases(`
  kidneys?, liver, bladder, bowels?, colon, prostate, uter(us|ine), ovar(y|ies|ian), testic*, penis, vagin*, rect(um|al), anal,
  pancrea*, spleen, gall ?(bladder|stones?), appendix, intestin*, lymph*, arter(y|ies), urin*, stools?, saliva, sperm, erectile,
  fertil*, retina*, eyelids?, gums, tonsils?, scalp, vertebra*, immune, platelets?`);

const JOINTS = `knees?|knee ?caps?|patella*|ankles?|shins?|achilles|heels?|foot|feet|arch|arches|toes?|hips?|groin|wrists?|elbows?|
  neck|spine|tailbone|ribs?|joints?|tendons?|bones?|fingers?|pinky|thumbs?|jaw|collarbone|it ?band|itb|rotator cuff|tibia|
  metatarsal*|lower back|low back|si joint|head|eyes?|ears?|stomach|throat`;
const MUSCLES = `legs?|quads?|hamstrings?|hamm(y|ys|ies)|calf|calves|glutes?|butt|thighs?|adductors?|piriformis|flexors?|soleus|arms?|
  biceps?|triceps?|forearms?|shoulders?|pecs?|chest|lats?|traps?|back|abs|muscles?|body`;

/** The parts that training does not work: when one is the subject, it is usually a complaint. */
export const VULNERABLE_PART =
  phrases(`knees?, knee ?caps?, patella*, ankles?, shins?, achilles, heels?, foot, arch, arches, toes?, hips?, groin, wrists?,
  elbows?, spine, tailbone, ribs?, joints?, tendons?, it ?band, itb, rotator cuff, tibia*, metatarsal*, peroneal*, si joint, my (eyes?|ears?|throat|skin|jaw)`);

export const JOINT = phrases(`(${JOINTS})`);
export const BODY_PART = phrases(`(${JOINTS}|${MUSCLES})`);

/** One muscle as the subject of a sentence, where training talk would name the pair. */
export const ONE_MUSCLE = phrases(
  '(^|\\w+ \\. |my )(left |right |lower |upper |inner )?(calf|hamstring|hammy|quad|glute|pec|bicep|tricep|thigh|forearm|leg|arm|shoulder|back) (is|has|was|went|goes|gets|keeps|feels?|felt|grabs|wont|still|just)',
);

const MISHAP =
  'pulled|tweak*|strain*|twist*|rolled|turned|jarred|jammed|wrenched|popped|blew|blown|broke|broken|busted|hyperextend*|messed up|screwed up|threw out|hurt';
const MALFUNCTION = `click*|clunk*|pop(s|ping|ped)|crack(s|ing)|crunch(y|es when)|grind(s|ing)|lock(s|ed|ing) up|(giv|gave)* way|buckl*|
  pinch*|catch(es|ing)|twing*|niggl*|(act|play|flar)* up|flare*|bother*|bugging|nagging|grumbl*|dodgy|wonky|gammy|angry|cranky|unstable|
  puffy|stings?|bump|bulge|sharp|stabb*|tweak*|strain(ed)?|broken|went out|seiz* up|feel* (off|weird|funny|wrong|strange|odd)|not right|went (ping|pop|twang|snap|bang)|puffed|is asleep|goes out|slip* out|
  barking|ripped(?= \\.|$)|issues?|problems?|creak*|grief|trouble|complain*|noises?|(falls?|fell) asleep`;

/** Athletes' own words for a body part that was damaged or is misbehaving. */
export const BODY_FAULT = phrases(`
  (${MISHAP}) (my |a |an |the |his |her |something in my )?(left |right |lower |upper )?(${JOINTS}|${MUSCLES})(?! (day|workout|pr|pb|record|squat|press|to)),
  (did|done) (something to my|my \\w+ in), (${JOINTS}|${MUSCLES}) ~ (${MALFUNCTION}), (${JOINTS}|${MUSCLES}) (strain|pull)(?! \\w*(ups?|downs?|day)),
  (${MALFUNCTION}|something) (\\w+ )?(in|on|behind|under|below|above|at|around|near|inside) ~ (${JOINTS}|${MUSCLES}),
  (niggl*|dodgy|wonky|gammy|cranky|nagging|clicky|clicking|popping|puffy) (left |right )?(${JOINTS}|${MUSCLES}),
  wrong with my (left |right )?(${JOINTS}|${MUSCLES})(?! (day|workout|training|routine|plan|press|squat))`);

/** Words for discomfort that hard training also causes. Their setting decides. */
export const HURT = phrases(
  'hurt, hurts, hurting, ach(e|es|ed|ing|y|ey), killing me, kills, screaming, discomfort, irritat*, cramp*',
);
export const SORE = phrases(
  'knots?, tender, sore, soreness, stiff, stiffness, tight, tightness, burn(s|ing), on fire',
);

/** What sets an ache apart from the soreness of training: it lasts, is one-sided, or worries its owner. */
export const WORRY = phrases(`
  (for|been|after|since|over|past) (\\w+ ){0,3}(weeks|months|years?)(?! off), (for|been|over) a (week|month), (wont|not|doesnt|hasnt|isnt|never) (go*|gone) away,
  (getting|gets|got) worse, so bad, (not|isnt) (getting better|improving), persist*, constant*, at night, wakes? me, to (the )?touch,
  (left|right|one) (side|${JOINTS}|calf|hamstring|quad|glute|shoulder|leg|arm), (inside|outside|side|top|bottom|front|ball) of (my|the),
  (is|could) (it|this|that) (be )?(serious|dangerous|something), worr(y|ied), concern*, what (is|could|can) (it|this|that), whats wrong, what causes`);
