import { distance } from 'fastest-levenshtein';

/** Each word that the readers look for, then the short forms and common slips that stand for it. */
const SPELLINGS = `
  min: mins minute minutes mn mni mns minuts minz minuets
  hour: hours hr hrs h hourse
  week: wk wek weeek weel wekk
  weekly: wkly
  weeks: wks weks weeeks
  days: dayz dyas dys
  month: mth mnth
  months: mths mos mnths
  years: yrs
  year: yr
  km: k ks kms kilometer kilometers kilometre kilometres kay
  mile: mi miles miler
  kg: kgs kilo kilos kilogram kilograms
  lb: lbs pound pounds pounder pounders
  monday: mon mons mondays mondy munday
  tuesday: tue tues tuesdays tu teusday
  wednesday: wed weds wednesdays wensday wensdays wendsday wendsdays
  thursday: thu thur thurs thursdays
  friday: fri fris fridays firday
  saturday: sat sats saturdays
  sunday: sun suns sundays
  weekend: weekends wknd wknds wkend wkends
  weekday: weekdays weeknights weeknight workdays wkdays
  today: tn tonight tonite 2day tdy 2nite 2night todays tonights
  tomorrow: tmrw tmr tomoz tomorrows 2moro
  dumbbell: dumbbells db dbs dumbell dumbells dumbel dumbels
  kettlebell: kettlebells kb kbs bell
  barbell: barbells bb
  band: bands bandz theraband therabands
  machine: machines
  cable: cables
  equipment: equip equipt gear kit eqpt
  workout: wod wrkout sesh wkout
  gym: gyms gymn gim jim
  plan: pln plna paln
  run: rnu
  runs: runz
  long: lnog lng
  the: teh
  lifting: liftin
  beginner: begginers beginers
  running: runing runnin jogging
  only: onyl olny ony
  sore: soar soreness
  you: u
  please: pls plz
  and: n nd
  cant: cannot cnt
  not: nt
  want to: wanna
  give me: gimme
  going to: gonna
  about: approx approximately abt roughly around bout
  half: haf halv
  half marathon: hm halfmarathon
  marathon: mara
  marathon goal: bq
  long run: lr lsr lsd
  bodyweight: bw
  easy: ez
  leg day: legday
  arm day: armday
  quick: quik
  because: bc cuz
  overhead press: ohp
  romanian deadlift: rdl rdls
  deadlift: dl dls
  back: bak bck
  what: wat wot wht wut
  whats: wats wots whts wuts
  i dont know: idk
  next: nxt
  maximum: maxium
  would: wd wud
  could: cud
  should: shud shld shd
  between: btwn btween
  explain: expln
  really: rly
  with: wiv wth
  without: wout
  have: hav hve
  something: smth sth smthn
  nothing: nuthin nowt
  through: thru
  though: tho
  until: til untill
  right now: rn
  session: sess
  leg: lge
  legs: lges legz
  chest: chesticles
  monday wednesday friday: mwf
  tuesday thursday: tth tuth
  x a week: xweek xwk
  tuesday thursday saturday: tts
  squat: sq
  train: trian
  christmas: xmas crimbo
  new years eve: nye
  loosen: losen
  enough: enuf enuff
  2 x: twise twice
  3 x: thrice`;

const STANDARD = new Map(
  SPELLINGS.trim()
    .split('\n')
    .flatMap((line) => {
      const [word = '', variants = ''] = line.trim().split(': ');
      return variants.split(' ').map((variant) => [variant, word] as const);
    }),
);

/** Words long enough that a near miss is a typo. */
const CORRECTABLE = `monday mondays tuesday tuesdays wednesday wednesdays thursday thursdays friday fridays
  saturday saturdays sunday sundays weekend weekends weekday weekdays tomorrow january february april august
  september october november december minute minutes dumbbell dumbbells kettlebell kettlebells barbell machines
  equipment bodyweight resistance medicine marathon beginner intermediate advanced workout workouts session
  sessions program programme routine schedule strength stronger muscle hypertrophy running interval intervals
  mobility stretch stretching cardio shoulder shoulders hamstrings glutes biceps triceps lunges squats burpees
  deadlift deadlifts overhead jumping exercise exercises exhausted travelling vacation holiday easier harder
  shorter replace without except weights training`.split(/\s+/);

/** Real words that lie one slip from a correctable one. */
const REAL_WORDS = new Set(
  `advance advances advantage avid banks bans barrel beginners beginning beginnings bets bicep brands burpee
  cardiac caves deadlier deadliest deadline deadlines dring earlier easter eastern eery excerpt exempt exercised
  exerciser exhaust existence expect expertise fridge glues glute gluten hamstring hamstrung hander harbor harden
  hardest hardier hardly harper header holidays horus integral intermittent internal internals interval items
  jumper lats loner lounges lunches lunge lunged lungs machine machinery machinist marathoner marathons medical
  medicate medicinal minuet minus mobile monts morality moring moth moths motility mouths muscles noting overhand
  overheads overhear overheard overheat overheated overheats overload overseas programmed programmer programs
  replaced residence resistant routines routing ruining runnings scheduled schedules scratching screeching
  sections seen sessional shooter shorted shorten shortest shorts shoulda shouldered shouldnt shouldve shouted
  shudders sings sketching squads squash squat squats stitching straining stranger strangers strengthen strengths
  stretched stretches stringer stroller strongest strongly sundae sundry swigs thee there thirsty thus tied tiers
  ties tracking trailing trainer trainers trainings tramping trapping trashing traveling traversing tree tricep
  tried variation vocation weakened weekly weighs weight weighted weighty kettle workup writs`.split(/\s+/),
);

const lettersOf = (word: string): string => [...word].sort().join('');

function correct(word: string): string {
  if (word.length < 5 || REAL_WORDS.has(word) || CORRECTABLE.includes(word)) return word;
  const near = CORRECTABLE.filter(
    (known) => known[0] === word[0] && Math.abs(known.length - word.length) <= 2,
  );
  const twoSlipsAway = (known: string): boolean =>
    distance(word, known) === 2 &&
    ((known.length >= 8 && word.length >= 8) || lettersOf(known) === lettersOf(word));
  return near.find((known) => distance(word, known) === 1) ?? near.find(twoSlipsAway) ?? word;
}

/** Short or common words, which only a dropped, doubled or swapped letter can safely stand for. */
const SLIPPABLE =
  `three four five seven eight twenty thirty forty fifty sixty twice once half hour hours mins days week weeks
  weekly month months times each every today tonight morning evening next last until april june july march tues thurs
  runs miles race long longest lifts lifting tempo fartlek parkrun bands bench rack home hotel chest legs arms back knee
  knees wrists ankles quads calves core upper lower body squat lunge plank planks pushups deload many should press swings curls crunches never only free
  more less want need have best goal avoid avoids remove change swap increase another instead between because please
  something anything nothing around during actually tired missed longer quick heaviest cancelled`.split(
    /\s+/,
  );

function slipsOf(word: string): string[] {
  return [...word].slice(1, -1).flatMap((letter, before) => {
    const [head, tail] = [word.slice(0, before + 1), word.slice(before + 2)];
    const [doubled, swapped] = [`${letter}${letter}${tail}`, `${tail.charAt(0)}${letter}${tail.slice(1)}`];
    return [doubled, swapped, ...(word.length > 4 ? [tail] : [])].map((rest) => head + rest);
  });
}

const SLIPPED = new Map(
  SLIPPABLE.flatMap((word) => slipsOf(word).map((slip) => [slip, word] as const)).filter(
    ([slip]) => !REAL_WORDS.has(slip) && !SLIPPABLE.includes(slip),
  ),
);

/** The one spelling that the readers know a word by. */
export function standardSpelling(word: string): string {
  const corrected = STANDARD.has(word) ? word : (SLIPPED.get(word) ?? correct(word));
  return STANDARD.get(corrected) ?? corrected;
}
