import { coachMemorySchema, type CoachMemory } from '@athlete/core/api/coachPlan';
import { daysBetween, shiftDate, type LocalDate } from '@athlete/core/calendar';
import { exerciseKey, findExercise } from '@athlete/core/exercises/names';
import { EQUIPMENT } from '@athlete/core/exercises/traits';
import type { Brief } from '../planning/brief';
import { affectsRunning } from '../planning/limits';
import type { Span } from '../understanding/spans';
import type { Wishes } from '../understanding/understand';
import { anyOf } from '../understanding/wording';
import {
  activityAfter,
  equipmentAfter,
  minutesAfter,
  quickMinutes,
  union,
  workoutKind,
} from './afterMessage';
import { rememberDays, rememberRace, type Update } from './rememberSchedule';

export interface Situation {
  today: LocalDate;
  /** One workout is being made or edited, so its length and focus are not for keeps. */
  isSingle: boolean;
  /** The memory behind the plan being edited, with its assumptions filled in. */
  now?: Brief['memory'];
  /** The length of the next session of that plan. */
  nowMinutes?: number;
  nextDate?: LocalDate;
  hasLoggedLifts?: boolean;
}

const SORE_DAYS = 3;
const TIRED_DAYS = 2;
const NO_GYM = /\b(?:home|house|garage|garden|flat|room|own|afford|nothing)\b/;
/** "Two short sessions and a long one" sets no length for them all. */
const ALL_QUICK = /^(?!.*\blong).*\b(?:quick|short|brief) (?:\w+ ){0,2}(?:workouts|sessions)\b/;
const LIFTING = /\b(?:lift|lifts|lifting|powerlifting|bodybuilding)\b/;

/** The memory without what has run out. */
export function stillTrue({ race, temporary, ...lasting }: CoachMemory, today: LocalDate): CoachMemory {
  const current = temporary?.filter(({ until }) => until >= today) ?? [];
  return {
    ...lasting,
    ...(race && race.date > today && { race }),
    ...(current.length > 0 && { temporary: current }),
  };
}

function rememberLasting(wishes: Wishes, { isSingle }: Situation, memory: CoachMemory): void {
  const { facts, exercises, body, activities, condition, span } = wishes;
  for (const [field, value] of Object.entries(facts)) {
    // A figure outside what the memory can hold was misread or mistyped.
    if (coachMemorySchema.safeParse({ [field]: value }).success && !(isSingle && field === 'goal'))
      Object.assign(memory, { [field]: value });
  }
  const lifts = exercises.lifts.filter(
    (lift) => findExercise(lift.name) && coachMemorySchema.safeParse({ lifts: [lift] }).success,
  );
  if (lifts.length > 0) {
    const older = (memory.lifts ?? []).filter(
      ({ name }) => !lifts.some((lift) => exerciseKey(lift.name) === exerciseKey(name)),
    );
    memory.lifts = [...older, ...lifts].slice(-20);
  }
  if ((condition.daysOff ?? 0) >= 180) memory.level = facts.level ?? 'beginner';

  const noRunning = activities.unwanted.includes('run') && !span ? ['running'] : [];
  const runsAgain =
    noRunning.length === 0 &&
    (wishes.race.distanceM || wishes.counts.runs || activities.wanted.includes('run'))
      ? ['running']
      : [];
  const include = exercises.include.filter((term) => !exercises.avoid.includes(term));
  const lists = {
    avoid: union(memory.avoid, [...exercises.avoid, ...noRunning], [...include, ...runsAgain]),
    include: union(memory.include, isSingle ? [] : include, exercises.avoid),
    spare: union(
      memory.spare,
      span && /\b(?:no|skip|not|without)\b/.test(wishes.text) ? [] : body.spare,
      body.recovered,
    ),
  };
  for (const field of ['avoid', 'include', 'spare'] as const) {
    if (lists[field].length > 0) Object.assign(memory, { [field]: lists[field] });
    else delete memory[field];
  }
  if (wishes.equipment.maxLoadKg && !condition.travelling)
    memory.maxLoadKg = Math.max(0.5, Math.min(500, wishes.equipment.maxLoadKg));
  else if (wishes.equipment.have && !wishes.equipment.adds && !condition.travelling && !span)
    delete memory.maxLoadKg;
}

type Passing = NonNullable<CoachMemory['temporary']>[number];

function rememberPassing(
  wishes: Wishes,
  { today, now, nextDate = today }: Situation,
  memory: CoachMemory,
  extra: Partial<Passing>,
): void {
  const { body, condition, span, activities, text } = wishes;
  const lasting = (days: number): Span => ({ from: today, until: shiftDate(today, days - 1) });
  // With no plan under way, "next week" is the plan that starts now.
  const stated = span && !now && span.from > shiftDate(today, 1) ? { ...span, from: today } : span;
  const isLonger = stated !== undefined && stated.until > shiftDate(today, SORE_DAYS - 1);

  const added: Passing[] = [];
  if (body.sore.length > 0)
    added.push({ ...(isLonger ? stated : lasting(SORE_DAYS)), spare: union([], body.sore) });
  if (stated && body.spare.length > 0) added.push({ ...stated, spare: union([], body.spare) });
  if (stated && activities.unwanted.includes('run')) added.push({ ...stated, spare: ['knees'] });
  // Tiredness eases at least the next session, and a week of them where less work is asked for too.
  const tiredDays = condition.effort === -1 ? 7 : Math.max(TIRED_DAYS, daysBetween(today, nextDate) + 1);
  if (condition.tired || (condition.effort === -1 && stated))
    added.push({ ...(stated ?? lasting(tiredDays)), lighter: true });
  if ((condition.daysOff ?? 0) >= 5) added.push({ ...lasting(7), lighter: true });
  if (condition.rests && stated) added.push({ ...stated, rest: true });
  if (Object.keys(extra).length > 0) added.push({ ...(stated ?? lasting(7)), ...extra });

  const kept = (memory.temporary ?? []).flatMap(({ spare, ...entry }): Passing[] => {
    const stillSore = spare?.filter((part) => !body.recovered.includes(part)) ?? [];
    if (condition.backToNormal && body.recovered.length === 0) return [];
    if ((entry.lighter && condition.effort === 1) || (spare && stillSore.length === 0)) return [];
    if (entry.equipment && wishes.equipment.have && !/\bhotel\b/.test(text) && !extra.equipment) return [];
    return [{ ...entry, ...(spare && { spare: stillSore }) }];
  });
  if (kept.length + added.length > 0) memory.temporary = [...kept, ...added].slice(-20);
  else delete memory.temporary;
}

const GIVES_A_SHARE = anyOf(
  'extra|more|bigger|stronger|emphasi\\w+|priorit\\w+|focus\\w*|especially|mostly|mainly|grow|build|tone|toned|lagging|weak|plus|with my|for (?:skiing|\\w+ing)',
);

/** A part gets a share of each session, or all of it where the plan is for that part: "core, three times a week". */
function rememberFocus({ body: { focus }, facts, text }: Wishes, isEdit: boolean, memory: CoachMemory): void {
  if (facts.split === 'body_part') delete memory.emphasis;
  if (focus.includes('full')) memory.split = 'full_body';
  if (focus.length === 0 || focus.includes('full') || (memory.split === 'body_part' && !memory.emphasis))
    return;
  memory.emphasis = focus;
  const isAllOfIt =
    !isEdit && !facts.split && !facts.goal && !GIVES_A_SHARE.test(text) && memory.activity !== 'both';
  if (isAllOfIt && ((memory.daysPerWeek ?? 3) <= 4 || focus.join() === 'core')) memory.split = 'body_part';
  else if (memory.split === 'body_part') delete memory.split;
}

const stepEffort = (effort = 0, step: number): number => Math.max(-2, Math.min(2, effort + step));

/** Lays a message over the memory, keeping what is for good apart from what is for a day, a trip or one workout. */
export function remember(wishes: Wishes, before: CoachMemory, situation: Situation): Update {
  const { today, isSingle, now, nowMinutes } = situation;
  const { condition, span, body, exercises, activities, time } = wishes;
  const update: Update = { memory: structuredClone(before), remarks: [] };
  const { memory } = update;
  rememberLasting(wishes, situation, memory);

  if (isSingle) {
    const earlier = now ? memory.workout : undefined;
    const equipment = equipmentAfter(wishes, earlier?.equipment ?? memory.equipment);
    const kind = workoutKind(wishes);
    // Stiff parts are what a stretch is for, so they are not spared from it.
    const [stretchesSore, sore] = kind === 'mobility' ? [body.sore, []] : [[], body.sore];
    const afterRun = /\brun\b/.test(wishes.text) || affectsRunning(stretchesSore);
    const focus =
      body.focus.length > 0 ? body.focus : kind === 'mobility' && afterRun ? ['legs' as const] : undefined;
    const asked = {
      kind,
      warmUp: kind === 'mobility' && /\bwarm ?up\b/.test(wishes.text) ? true : undefined,
      focus,
      equipment,
      runKind: activities.runKind,
      distanceM: wishes.runM && Math.max(500, Math.min(100_000, wishes.runM)),
      minutes:
        minutesAfter(wishes, 1, nowMinutes) ??
        (kind === 'mobility'
          ? undefined
          : quickMinutes(wishes, earlier?.minutes ?? memory.minutesPerSession)),
      include: union(earlier?.include, exercises.include, exercises.avoid),
      effort:
        condition.effort && !condition.tired ? stepEffort(earlier?.effort, condition.effort) : undefined,
    };
    memory.workout = {
      ...earlier,
      ...Object.fromEntries(Object.entries(asked).filter(([, value]) => value !== undefined)),
    };
    if (
      equipment &&
      wishes.equipment.have &&
      !condition.travelling &&
      !span &&
      (!memory.equipment || wishes.equipment.adds)
    )
      memory.equipment = equipment;
    rememberPassing(
      { ...wishes, body: { ...body, sore }, condition: { ...condition, effort: undefined } },
      situation,
      memory,
      {},
    );
    return update;
  }

  delete memory.workout;
  const activity = activityAfter(wishes, now?.activity);
  if (activity) memory.activity = activity;
  else if (wishes.facts.goal && !now) delete memory.activity;
  const { distanceM, date } = wishes.race;
  const planEnd = distanceM && wishes.counts.weeks ? shiftDate(today, wishes.counts.weeks * 7) : undefined;
  rememberRace({ ...wishes.race, date: date ?? planEnd }, today, now !== undefined, update);
  if (distanceM && (activity === 'lift' || activity === 'both')) memory.activity = 'both';
  rememberDays(wishes, now, update);
  rememberFocus(wishes, now !== undefined, memory);
  if (condition.effort && !span && !condition.tired)
    memory.effort = stepEffort(now && memory.effort, condition.effort);
  else if (condition.effort === 1) memory.effort = stepEffort(memory.effort, 1);

  const known = memory.equipment ?? now?.equipment;
  // Someone who asks for lifting does not mean push-ups. Logged lifts show better what is at hand.
  const impliesGym =
    !known &&
    !situation.hasLoggedLifts &&
    activities.wanted.includes('lift') &&
    LIFTING.test(wishes.text) &&
    !NO_GYM.test(wishes.text);
  const equipment = equipmentAfter(wishes, known) ?? (impliesGym ? [...EQUIPMENT] : undefined);
  const minutes =
    minutesAfter(wishes, memory.daysPerWeek ?? now?.daysPerWeek ?? 3, now?.minutesPerSession ?? nowMinutes) ??
    (!now && ALL_QUICK.test(wishes.text) ? quickMinutes(wishes, memory.minutesPerSession) : undefined);
  const limits = { ...(equipment && { equipment }), ...(minutes && { minutesPerSession: minutes }) };
  const isPassing = condition.travelling || (now !== undefined && span !== undefined);
  if (!isPassing) Object.assign(memory, limits);
  if (time.weekendMinutes)
    memory.weekendMinutes = minutesAfter({ ...wishes, time: { minutes: time.weekendMinutes } }, 1);
  else if (minutes && !isPassing) delete memory.weekendMinutes;
  // A plan that is only being adjusted stays the kind of plan that it was.
  if (now && !memory.activity && !distanceM) memory.activity = now.activity;
  rememberPassing(wishes, situation, memory, isPassing ? limits : {});
  return update;
}
