import { cue } from '../evidence';

const TRAINING =
  /\b(train(ing|ed)|work ?outs?|exercises?|plan my|program|sessions?|reps?\b|sets?\b|pace|miles?|km|\d+ k|squat|bench|lift|cardio|marathon|interval|hills?|burpee|legs|protein|carbs|muscle|stretch|routine|schedule|treadmill|fit(ness)?\b)/;

/** Someone who tells a coach about themselves, and says nothing of training, has something else on their mind. */
export const CONFIDING = cue(
  1,
  'i, im, ive, id, ill, me, my, myself',
  /^(\S+ ){2}/,
  new RegExp(`^(?!.*${TRAINING.source})`),
);
