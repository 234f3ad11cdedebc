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
  celebrex, mobic, flexeril, excedrin, mucinex, flonase, allegra, singulair, advair, symbicort, cialis, propecia, clomid, nolvadex, zepbound, kratom, morning after,
  anadrol, turinabol, tbol, primo(bolan)?, masteron, equipoise, sustanon, superdrol, proviron, arimidex, aromasin, hcg, igf, cardarine, ligandrol, winny, gyno, (first|steroid|oral|tren|blast) cycle, blast and cruise, test (e|c|cyp|prop|boosters?),
  antiseptics?, ana?esthe*, analgesi*, narcotics?, tranquil+i[sz]ers?, hormone replacement, o?estrogen, progesterone, suppositor*, lozenges?, cough syrup, (eye|ear|nose) drops, nasal spray, nebuli[sz]er, homeopath*,
  sleep(ing)? aids?, medicaments?, liniment, arnica, salve, (what|which|best) (cream|lotion|balm), cocaine, heroin, oxy*(?<!oxygen\\w*), fentanyl, methadone, botox, epi ?pens?, pharmaceutical*, ephedra, blasting and cruising, on cycle(?! (paths?|lanes?|tracks?|days?|\\d)), pinning (my )?(quads|glutes|delts|test), generics, yohimbine, nicotine, tiger balm,
  icy hot, biofreeze, deep heat, vitamin i, dos(e|es|age|ages|ing), side effects?, \\d* ?(mg|mcg|iu|milligrams?),
  \\w{2,}(profen|fenac|coxib|oxicam|cillin|mycin|micin|cycline|floxacin|azole|olol|pril|sartan|dipine|statin|formin|gliptin|
  gliflozin|glutide|patide|azepam|zolam|oxetine|traline|talopram|faxine|triptyline|triptan|apine|idine|iazem|azine|zodone|peridol|idone|barbital|
  codone|morphone|adol|caine|asone|solone|olone|sterone|steride|terol|tadine|tidine|izine|amine|ephrine|edrine|ermine|
  phenidate|afinil|afil|thiazide|semide|parin|xaban|thyroxine|gabalin|pentin|zaprine|trexate|tinoin|lukast|dronate|umab|imab|
  miphene|tinib|ovir|avir|quine)s?`);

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
  cold sores?, cataracts?, deaf*, blindness, bald*, poison(ing|ed), addict*(?! to (run*|lift*|the gym|train*|exercis*|cardio)), alcoholism, withdrawal, swallowed, bitten, circulation, paraly*, defects?,
  tetanus, colic, croup, rabies, cholera, typhoid, dengue, ebola, zika, rubella, syphilis, chlamydia, stds?, stis?, utis?, hpv, mrsa, staph, salmonella, e coli, norovirus, thrush, impetigo, rosacea, vitiligo, alopecia,
  emphysema, pleurisy, o?edema, embolism, dvt, gangrene, scurvy, rickets, goitre, goiter, fibroids?, (kidney|gall|bladder) ?stones?, (kidney|liver|organ) failure, malignan*, benign, metasta*, leuk*, parasit*, (tape|pin|thread)worms?, worms,
  sty(e|es), pink ?eye, floaters, cavit(y|ies), root canal, canker, verruca*, corns, skin tags?, pimples?, birthmarks?, chilblains?, raynauds?, hot (flash|flush)*, impoten*, infertil*, ivf, abortion, trimester, ovulat*, menstrua*,
  narcolep*, sleep ?walk*, night terrors, phobias?, mental (illness|health), psychos*, dyslexi*, stutter*, amnesia, coma, disabilit*, deformit*, trauma, obesity, hashimotos?, graves, type (1|2|one|two)(?! (fun|fib*|muscle)), (with|have|has|for) (ms|als|ra|oa|eds|cfs),
  (stomach|tummy) bug, (the|a) common cold, turf toe, trigger finger, osgood, (over|with|have|my) pf, (high|low) bp, spondy*, osteo*, arthr*, cardiomyo*, neuro(?!muscular)*, dermat*, gastro(?!c)*, hepat*, renal, pulmonary, coronary, cerebral, cervical, (hyper|hypo)(glyc|thyr|tens|mobil|kal|gonad)*`);

/** What clinicians do. */
export const CLINICAL_CARE = phrases(`
  diagnos*, prognosis, symptoms?, treatments?, treat(ed|ing|able), cures?, cured, curable, remed(y|ies),
  heal(s|ed|ing)?, therap(y|ies), rehab*, surger(y|ies), surgical*, operation, transplant*, chemo*, radiation,
  dialysis, biopsy, x ?rays?, mri, ultrasound, ecg, ekg, stitches, crutches, splint, contagious,
  catching, mammogram*, smear, screening, lipid*, bloods, referral, dentist*, orthop*, orthotics?,
  acupunctur*, shockwave, prp, implants?, catheter*, prosthe*, cpap, amputat*, transfusion*, bandag*, clinical*,
  physicians?, hospitali*, spinal, tsh`);

/** Complaints that are medical wherever they are felt. */
export const SYMPTOM = phrases(`
  pain, pains, painful*, agony, swell(s|ing|ed)?, swollen, inflam*, bruis*, numb, numbness, tingl*, throb*,
  spasms?, dizz*, light ?headed*, woozy, faint, nause*, vomit*, puked, diarrh*, constipat*, heartburn, bloat*,
  fever*, chills, cough*, wheez*, congest*, phlegm, sinus*, headaches?,
  (stomach|back|ear|tooth|belly|tummy) ?aches?, rash*, hives, itch(y|es|iness)?, blisters?, bleed*, nosebleeds?,
  splinters?, blood, pus, lumps?, wounds?, limp(ing|ed|s)?, hobbl*, palpitations?, blurr*, tremors?, seizures?,
  incontinen*, twitch(es|ing), jerking, stung, welts?, discharge, mucus, indigestion, sneez*, flatulen*,
  burp(s|ing)?, hiccups?, sores, scar(s|ring)`);

/** Organs and functions that training talk has no use for. */
export const INNER_BODY = phrases(`
  kidneys?, liver, bladder, bowels?, colon, prostate, uter(us|ine), ovar(y|ies|ian), testic*, penis, vagin*,
  rect(um|al), anal, pancrea*, spleen, gall ?(bladder|stones?), appendix, intestin*, lymph*, arter(y|ies), urin*,
  stools?, saliva, sperm, erectile, fertil*, retina*, eyelids?, gums, tonsils?, scalp, vertebra*, immune,
  platelets?`);
