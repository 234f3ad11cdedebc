import { distance } from 'fastest-levenshtein';

/** Each word that the readers look for, then the short forms and common slips that stand for it. */
const SPELLINGS = `
  min: mins minute minutes mn mns minuts minz minuets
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
  today: tonight tonite 2day tdy 2nite 2night todays tonights
  tomorrow: tmrw tmr tomoz tomorrows 2moro
  dumbbell: dumbbells db dbs dumbell dumbells dumbel dumbels
  kettlebell: kettlebells kb kbs bell kettle
  barbell: barbells bb
  band: bands bandz theraband therabands
  machine: machines
  cable: cables
  equipment: equip equipt gear kit eqpt
  workout: wod wrkout sesh wkout
  gym: gyms gymn gim
  plan: pln plna paln
  run: rnu
  runs: rnus runz
  long: lnog lng
  the: teh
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
  about: approx approximately abt roughly around
  half marathon: hm halfmarathon
  marathon: mara
  long run: lr lsr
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
  what: wat wot wht
  next: nxt
  maximum: maxium
  would: wd wud
  could: cud
  should: shud shld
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
  monday wednesday friday: mwf
  tuesday thursday: tth tuth
  2 x: twice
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
  `weakened minuet barrel marathoner marathons beginners beginning advance advances workup programs programmed
  routines scheduled runnings stranger strongest strongly strengthen strengths muscles ruining internal internals interval
  morality motility stretched stretches cardiac hamstring glute bicep tricep lunge lunged lunches lungs lounges
  squat squads squash squats burpee overheat overheard overheads exercised exhaust traveling vocation holidays
  easter eastern earlier harden hardest harper hardly shorten shorts shortest shooter shouted replaced expect
  excerpt exempt weight weighs weighted trailing trainings sundae sundry fridge beginnings advantage machine
  existence residence resistant medical medicinal schedules sessional shoulda intermittent weekly trainer
  trainers straining tracking thirsty harbor stringer jumper minus mobile hander header
  deadline deadlines expertise gluten integral machinery overhand overload overheated overseas sections
  noting moring loner writs tried tiers items horus mouths moths monts dring brands banks scratching stroller strangers variation shorted tramping trashing`.split(
    /\s+/,
  ),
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

/** Short words, which only a dropped, doubled or swapped letter can safely stand for. */
const SLIPPED = new Map(
  `another instead between because remove change please something anything nothing around during morning evening hotel
  weekly month months hours times weeks bands bench chest knees wrists ankles tired missed longer quick squat lunge plank`
    .split(/\s+/)
    .flatMap((word) =>
      [...word].slice(1, -1).flatMap((letter, before) => {
        const [head, tail] = [word.slice(0, before + 1), word.slice(before + 2)];
        const slips = [
          `${head}${letter}${letter}${tail}`,
          `${head}${tail.charAt(0)}${letter}${tail.slice(1)}`,
        ];
        if (word.length > 5) slips.push(`${head}${tail}`);
        return slips.filter((slip) => !REAL_WORDS.has(slip)).map((slip) => [slip, word] as const);
      }),
    ),
);

/** The one spelling that the readers know a word by. */
export function standardSpelling(word: string): string {
  const corrected = STANDARD.has(word) ? word : (SLIPPED.get(word) ?? correct(word));
  return STANDARD.get(corrected) ?? corrected;
}
