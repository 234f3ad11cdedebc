import { phrases } from '@athlete/core/coach/wording';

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
  train*, work* ?outs?, exercis*, gym*, fit, fitness, coach*, plan(s|ned|ning)?, grow*, program*, routines?,
  sessions?, schedul*, splits?, circuits?, drills?, run, runs, running, runners?, ran, jog*, sprint*, race*,
  racing, \\w*marathons?, half, ultra*, miles?, mileage, pace*, pacing, tempo, intervals?, fartlek*, threshold,
  strides?, cadence, hills?, trail*, track, treadmill, parkrun, taper*, vo2*, zones?, aerobic, anaerobic, cardio,
  hiit, endurance, stamina, conditioning, speed*, fast, faster, fastest, fasted, slow*, stitch, chaf*,
  carr(y|ies), farmers?, forearms?, biceps?, triceps?, shoulders?, hamstrings?, calves, posture, lift*,
  \\w*lift(s|ing|er|ers)?, weights?, strength*, strong*, muscles?, hypertrophy, gains?, bulk*, cut, cutting,
  lean*, ton(e|ed|ing), reps?, sets?, \\w*sets, pr, prs, pb, \\d? ?rm, rpe, deload*, overload, plateau*,
  progress*, volume, form, technique, squat*, bench*, press(es|ing|ed)?, rows?, rowing, curls?, lunges?, planks?,
  dips?, (push|pull|chin|sit|muscle|warm) ?ups?, burpees?, swings?, snatch*, cleans?, jerks?, raises?, crunch*,
  \\w*bells?, kbs?, bands?, bars?, machines?, cables?, rings, bodyweight, calisthenics, handstands?, planche,
  levers?, crossfit, hyrox, wod, stretch*, mobility, flexib*, yoga, pilates, cool ?down, rest(s|ing|ed)?,
  recover*, doms, sore*, tired*, fatigue*, motivat*, streak, goals?, swim*, bike*, cycl*, ride, riding, walk*,
  hik*, climb*, triathlon*, sports?, athlet*, jump*, core, abs, legs?, arms?, glutes?, grip, shoes?, protein,
  creatine, carbs?, calori*, macros?, fuel*, hydrat*, nutrition, hrv?, beginners?, easier, harder, lighter,
  (mon|tues|wednes|thurs|fri|satur|sun)days?, turns, lunch, dinner, weekly, weekends?, abdominals?, physique,
  vascular*, shred*, ripped, jacked, swole, aesthetic*, noob*, pumps?, spott(er|ers), racks?, plates?, belts?,
  chalk, mats?, ropes?, sleds?, laps?, pool, freestyle, gait, stride, rerack*, legit, pushing, pulling, holds?,
  hangs?, sits?(?<=l sits?), flags?, pistols?, bridges?, kipping, negatives, isolation, compounds?, accessor*,
  sparring, boxing, wrestling, football, soccer, rugby, basketball, tennis, golf, ski*(?<!skin\\w*)(?<!skip\\w*),
  danc*, bib, corrals?, expo, medals?, pacers?, shorts, tights, headphones, playlists?, insoles, barefoot,
  minimalist, snacks?, breakfast, shakes?, gels,
  ${JARGON.split(/\s+/).join(', ')}`);
