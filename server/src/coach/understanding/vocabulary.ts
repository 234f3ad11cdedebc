const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Words that carry no subject of their own. */
const SMALL_TALK = wordSet(`
  a about actually after again ah all also am an and another any anything anyway are as at atm basically be been before
  being best better bit both btw but by can cheers coach could did do does doing done each either else er even ever every
  fine for from get getting give go going good got great guess had haha has have having he hello help here hey hi hmm
  honestly hope hoping how i id idea ideal ideally ideas if ill im in instead into is ish it its ive just keep kind kinda
  know let lets lil bro dude bruh man pal ugh ooh sup kindly like likely little lol look looking lot love m make many mate max maybe me mean might more most mostly much
  must my myself need needs new next nice no normally not now of oh ok okay on once one ones only or other our out over
  perfect perhaps please plus possible possibly prefer preferably pretty probably put quite rather really reckon right rn
  s same say should sir so some something sorry sort sounds start still stuff suggest suit suits suppose sure t tbh than
  thank thanks that thats the their them then there these they thing things think thinking this those thx to too tops try
  trying typically uh um under up us use using usually very want wanted was way we well were what whats when where which
  who why will with would x yeah yep yes yo you your`);

/** Words that any request for training may hold. */
const TRAINING_TALK = wordSet(`
  travel travelling hotel add afternoon afternoons availability available bodyweight build cardio change circuit day days dumbbell easy evening
  evenings exercise exercises exercising fit fitness focus free full gym hard heavy home jog jogs kettlebell km lift
  lifting lifts light long lunch lunchtime lunchtimes mile min morning mornings move night nights per plan pm program
  programme quick routine run running runs schedule session sessions short split stick strength switch time times today
  tomorrow train training week weekday weekend weekly weeks weights workout workouts works monday tuesday wednesday
  thursday friday saturday sunday band barbell bench equipment body beginner intermediate advanced`);

const wordsIn = (text: string): string[] => text.match(/\b[a-z]+\b/g) ?? [];

/** The words of normalised text that say what it is about. */
export const subjectWords = (text: string): string[] => wordsIn(text).filter((word) => !SMALL_TALK.has(word));

/** The words that tell of something besides the training asked for: "pottery" in "Tuesday is pottery night". */
export const otherWords = (text: string): string[] =>
  subjectWords(text).filter((word) => !TRAINING_TALK.has(word));
