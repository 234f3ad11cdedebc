import { EXERCISES } from '@athlete/core/exercises/catalogue';
import { equipmentPhrase, listOf, sentences } from '../phrases';
import { exerciseCalled } from '../planning/exerciseChoice';
import type { Wishes } from '../understanding/understand';

/** How to do an exercise, by its name. The first that matches counts. */
// prettier-ignore
const CUES: [name: RegExp, cue: string][] = [
  [/Goblet/, 'Hold the weight at your chest, sit down between your heels, and stand up tall.'],
  [/Split Squat/, 'Stand in a long stride, with the back foot raised for the Bulgarian kind, and lower the back knee straight down.'],
  [/Wall Sit/, 'Lean on a wall with your thighs level, and hold.'],
  [/Leg Press/, 'Lower the sled as far as you can with your hips on the seat, and press through the whole foot.'],
  [/Squat/, 'Stand about shoulder width, brace, and sit down between your heels with your knees following your toes. Go as deep as you can with your whole foot down.'],
  [/Romanian|Good Morning/, 'With soft knees and a long back, push your hips back until the hamstrings are stretched, then stand up by squeezing your glutes.'],
  [/Deadlift/, 'Set the weight over mid-foot, push your hips back to reach it, brace, and drive the floor away with it close to your legs.'],
  [/Bridge|Thrust$/, 'With your knees bent and feet flat, drive your hips up until your body is straight from knees to shoulders, and pause.'],
  [/Swing$/, 'Hike the weight back between your legs and snap your hips forward, so that it floats to chest height on loose arms.'],
  [/Lunge/, 'Take a long step, lower until both knees are near right angles, and push back up through the front foot.'],
  [/Step-Up/, 'Put your whole foot on the step and stand up on that leg, without pushing off the other.'],
  [/Pike Push-Up/, 'With your hips high, lower your head towards the floor just ahead of your hands, and press back up.'],
  [/Push-Up/, 'Keep a straight line from head to heels and lower until your chest is near your hands. Raising your hands makes it easier.'],
  [/Floor Press/, 'Lie on the floor with your knees bent, lower until your upper arms touch it, and press up.'],
  [/Bench Press|Chest Press/, 'Draw your shoulder blades together, lower the weight to your chest with your elbows partly tucked, and press.'],
  [/Pallof/, 'Stand side-on to the anchor, press the band straight out from your chest, and do not let it turn you.'],
  [/Press$/, 'Keep your ribs down and press from your shoulders to straight arms overhead.'],
  [/Dip/, 'Lower until your upper arms are about level, with your shoulders away from your ears, and press up.'],
  [/Row$/, 'Keep your back long and still, pull your elbows past your ribs, and lower all the way.'],
  [/Pull-Up|Chin-Up|Lat Pulldown/, 'Start from straight arms and pull your elbows down to your sides until the bar is below your chin.'],
  [/Face Pull|Pull-Apart|Reverse Fly/, 'With a light load at shoulder height, spread your arms and squeeze your shoulder blades together.'],
  [/Fly|Pec Deck/, 'With your elbows slightly bent, open your arms wide and bring them together again, as if hugging a tree.'],
  [/Lateral Raise|Front Raise/, 'Lift nearly straight arms to shoulder height without swinging, and lower slowly.'],
  [/Y Raise|Snow Angel|Superman/, 'Lie face down, lift your arms a little off the floor, and move slowly with your neck long.'],
  [/Leg Curl|Nordic/, 'Bend your knees against the load with your hips still, and take your time on the way back.'],
  [/Curl/, 'Keep your elbows at your sides, curl without swinging, and lower all the way.'],
  [/Triceps|Pushdown|Skull/, 'Keep your upper arms still and straighten your elbows fully.'],
  [/Calf Raise/, 'Rise as high as you can on the balls of your feet, and lower slowly into a stretch.'],
  [/Side Plank/, 'Lie on your side on one forearm, lift your hips into a straight line, and hold.'],
  [/Plank/, 'Rest on your forearms and toes in a straight line, squeeze your glutes, and keep breathing.'],
  [/Dead Bug/, 'Lie on your back with arms and knees up, and lower one arm and the opposite leg while your lower back stays down.'],
  [/Bird Dog/, 'On hands and knees, reach out one arm and the opposite leg while your hips stay level.'],
  [/Hollow/, 'Lie on your back, press your lower back down, and hold your shoulders and legs just off the floor.'],
  [/Reverse Crunch|Leg Raise|Knee Raise/, 'Curl your hips towards your ribs without swinging, and lower slowly.'],
  [/Crunch|Sit-Up/, 'Curl your ribs towards your hips, without pulling on your neck.'],
  [/Carry/, 'Walk tall with short steps, and do not let the weight tilt you.'],
  [/Burpee/, 'Squat, step or jump back to a plank, come back in, and jump up.'],
  [/Climbers/, 'From a high plank, drive your knees towards your chest in turn.'],
  [/Clamshell/, 'Lie on your side with your knees bent and feet together, and lift the top knee without rolling back.'],
];

const THE_EXERCISE = '(?:an? |the )?#+';
/** Matched against what is unread, where the exercise's name has been blanked out. */
const ASKS = new RegExp(
  [
    `\\b(?:whats?|what is|what are|explain|describe|(?:how (?:do i|do you|to)|way to)(?: do| perform)?) ${THE_EXERCISE}(?: (?:exactly|again|for|good for|properly|correctly))?(?: [,.]|$)`,
    `\\b(?:what|which) muscles?\\b`,
    `\\bwhat (?:do|does) ${THE_EXERCISE} (?:work|train|target|do)\\b`,
    '# (?:form|technique|cues)\\b',
  ].join('|'),
);

/** "What is a bird dog?": how an exercise of the catalogue is done, and what it works. */
export function describeExercise({ unread, exercises }: Wishes): string | undefined {
  const [term] = exercises.named;
  if (!term || !ASKS.test(unread)) return undefined;
  const exercise = exerciseCalled(term, [...EXERCISES]);
  if (!exercise || exercise.pattern === 'cardio') return undefined;
  const { name, muscles, equipment } = exercise;
  return sentences(
    `The ${name} works the ${listOf(muscles)}, and needs ${equipmentPhrase(equipment)}.`,
    CUES.find(([pattern]) => pattern.test(name))?.[1],
  );
}
