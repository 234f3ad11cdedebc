export const EQUIPMENT = [
  'barbell',
  'rack',
  'bench',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'band',
  'pullup_bar',
  'medicine_ball',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'hips',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const MUSCLE_GROUPS: Record<string, Muscle[]> = {
  Chest: ['chest'],
  Back: ['back'],
  Shoulders: ['shoulders'],
  Arms: ['biceps', 'triceps', 'forearms'],
  Legs: ['quads', 'hamstrings', 'glutes', 'calves', 'hips'],
  Core: ['core'],
};

/** What a movement loads enough that someone who is sparing that part should leave it out. */
export type Joint = 'neck' | 'shoulder' | 'elbow' | 'wrist' | 'lower_back' | 'hip' | 'knee' | 'ankle';

/** Weight times reps, reps of one's own weight (with any added), or time. */
export type Measure = 'weight' | 'bodyweight' | 'timed';

/** 1 suits a first session, 2 needs some practice, 3 needs coaching or real strength. */
export type SkillLevel = 1 | 2 | 3;

export const COMPOUND_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'carry',
  'power',
] as const;
export type MovementPattern =
  (typeof COMPOUND_PATTERNS)[number] | 'isolation' | 'core' | 'cardio' | 'mobility';

export interface CatalogueExercise {
  name: string;
  aliases: string[];
  /** The main one first. */
  muscles: Muscle[];
  /** All of it is needed. The implement that gives the load comes first; body weight needs none. */
  equipment: Equipment[];
  pattern: MovementPattern;
  measure: Measure;
  compound: boolean;
  level: SkillLevel;
  stresses: Joint[];
}

export type CatalogueRow = [
  name: string,
  measure: Measure,
  level: SkillLevel,
  muscles: Muscle[],
  equipment: Equipment[],
  stresses: Joint[],
  ...aliases: string[],
];
export type CatalogueTable = Partial<Record<MovementPattern, CatalogueRow[]>>;
