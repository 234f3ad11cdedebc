import { TEXT_LIMITS } from '@athlete/core/api/limits';
import { workoutContentSchema, workoutSetSchema, type WorkoutSet } from '@athlete/core/api/workouts';
import { plainText } from '@athlete/core/exercises/words';
import { KILOGRAMS_PER, METRES_PER } from '@athlete/core/units';
import { UnusableFile } from '../limits';
import { BadRow, decimalMarkOf, readNumber, readSeconds, splitUnit } from './cells';
import { momentReader, type Moment } from './dates';
import type { FileFindings, FoundWorkout, ReadOptions } from './findings';
import { findSetColumns, missingColumns, UNITS, type Measure, type SetColumns } from './setColumns';
import type { Row, Table } from './table';
import { fitText, quote } from './text';

const NOT_A_SET = /^(rest timer|note)$/i;
const WARM_UP = /^(w|warm[- _]?up)$/i;
const LONGEST_WORKOUT_MIN = workoutContentSchema.shape.durationMin.maxValue ?? Infinity;

interface Draft {
  line: number;
  start: Moment;
  title: string;
  seconds: number;
  /** By their plain spelling. */
  categories: Map<string, string>;
  notes: Set<string>;
  exercises: Map<string, WorkoutSet[]>;
}

const cellOf = (row: Row, index: number): string => row.cells[index] ?? '';

/** Gathers the rows of a Strong, Hevy or FitNotes export, one for each set, into workouts. */
class SetRows {
  readonly drafts = new Map<string, Draft>();
  needsWeightUnit = false;
  private readonly at: SetColumns;
  private readonly mark: ReturnType<typeof decimalMarkOf>;
  private readonly readMoment: (cell: string) => Moment;

  constructor(
    private readonly table: Table,
    private readonly options: ReadOptions,
  ) {
    const at = (this.at = findSetColumns(table.columns));
    const [missing] = missingColumns(at);
    if (missing) throw new UnusableFile(`The file has no ${missing} column.`);
    const cellsOf = (...indexes: number[]): string[] =>
      table.rows.flatMap((row) => indexes.map((index) => cellOf(row, index)));
    this.mark = decimalMarkOf(cellsOf(at.weight.at, at.distance.at, at.reps, at.seconds));
    this.readMoment = momentReader(cellsOf(at.start, at.end), options.timeZone);
  }

  add(row: Row): void {
    const { at, table } = this;
    const lastNeeded = Math.max(at.weight.at, at.reps);
    if (row.cells.slice(table.columns.length).some(Boolean) || row.cells.length <= lastNeeded) {
      throw new BadRow(`The row has ${row.cells.length} cells where the header has ${table.columns.length}.`);
    }
    const draft = this.draftOf(row);
    const name = fitText(cellOf(row, at.exercise), TEXT_LIMITS.exerciseName);
    if (!name) throw new BadRow('The exercise has no name.');
    if (!NOT_A_SET.test(cellOf(row, at.setKind))) {
      const sets = draft.exercises.get(name) ?? [];
      sets.push(this.setOf(row));
      draft.exercises.set(name, sets);
    }
    const exerciseNotes = cellOf(row, at.exerciseNotes);
    draft.notes.add(cellOf(row, at.workoutNotes)).add(exerciseNotes && `${name}: ${exerciseNotes}`);
    const category = cellOf(row, at.category);
    if (category) draft.categories.set(plainText(category), category);
  }

  private draftOf(row: Row): Draft {
    const { at } = this;
    const start = this.readMoment(cellOf(row, at.start));
    const title = cellOf(row, at.title);
    const key = `${start.date} ${start.time} ${title}`;
    const known = this.drafts.get(key);
    if (known) return known;

    const end = cellOf(row, at.end);
    const seconds = end
      ? ((this.readMoment(end).epochMs ?? NaN) - (start.epochMs ?? NaN)) / 1_000
      : readSeconds(cellOf(row, at.duration), 'duration', this.mark);
    const draft: Draft = {
      line: row.line,
      start,
      title,
      seconds: Math.max(seconds || 0, 0),
      categories: new Map(),
      notes: new Set(),
      exercises: new Map(),
    };
    this.drafts.set(key, draft);
    return draft;
  }

  private setOf(row: Row): WorkoutSet {
    const { at, mark } = this;
    const set = workoutSetSchema.safeParse({
      reps: readNumber(cellOf(row, at.reps), 'number of reps', mark),
      weightKg: this.measureOf(row, 'weight'),
      seconds: readSeconds(cellOf(row, at.seconds), 'time', mark),
      distanceM: this.measureOf(row, 'distance'),
      warmup: WARM_UP.test(cellOf(row, at.setKind)) || undefined,
    });
    if (set.success) return set.data;
    const what = { reps: 'number of reps', weightKg: 'weight', seconds: 'time' }[
      String(set.error.issues[0]?.path[0])
    ];
    throw new BadRow(`The ${what ?? 'distance'} is not one that a set can have.`);
  }

  private measureOf(row: Row, measure: Measure): number | undefined {
    const column = this.at[measure];
    const [figure, typedUnit] = splitUnit(cellOf(row, column.at));
    const amount = readNumber(figure, measure, this.mark);
    if (amount === undefined) return undefined;
    const unit = typedUnit ?? cellOf(row, this.at[`${measure}Unit`]);
    const stated = unit ? UNITS[measure].get(unit.toLowerCase().replace(/\.$/, '')) : column.factor;
    if (stated) return amount * stated;
    if (unit) throw new BadRow(`${quote(unit)} is not a unit of ${measure}.`);
    if (measure === 'distance') return amount * METRES_PER[this.options.distanceUnit];
    this.needsWeightUnit ||= !this.options.weightUnit;
    return amount * KILOGRAMS_PER[this.options.weightUnit ?? 'kg'];
  }
}

function finish({ start, title, seconds, categories, notes, exercises }: Draft): FoundWorkout | undefined {
  const sets = [...exercises.values()].flat();
  const isCardio = sets.every((set) => !set.reps) && sets.some((set) => set.distanceM);
  const workout = workoutContentSchema.safeParse({
    date: start.date,
    startedAt: start.epochMs === undefined ? undefined : new Date(start.epochMs).toISOString(),
    title: fitText(title || [...categories.values()].join(', '), TEXT_LIMITS.title) ?? 'Workout',
    type: isCardio ? 'cardio' : 'strength',
    durationMin: Math.min(Math.round(seconds / 60), LONGEST_WORKOUT_MIN),
    notes: fitText([...notes].filter(Boolean).join('\n'), TEXT_LIMITS.notes),
    exercises: [...exercises].map(([name, sets]) => ({ name, sets })),
  }).data;
  // To the minute, because spreadsheets drop the seconds.
  const origin = `${start.date} ${start.time?.slice(0, 5) ?? '00:00'} ${fitText(title, TEXT_LIMITS.title) ?? ''}`;
  return workout && { workout, origin };
}

export function readSets(name: string, table: Table, options: ReadOptions): FileFindings {
  const found: FileFindings = { workouts: [], runs: [], skipped: [] };
  const skip = (line: number, reason: string): void =>
    void found.skipped.push({ name: `${name}, line ${line}`, reason });
  const rows = new SetRows(table, options);
  for (const row of table.rows) {
    try {
      rows.add(row);
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      skip(row.line, error.message);
    }
  }
  for (const draft of rows.drafts.values()) {
    if (draft.exercises.size === 0) continue;
    const workout = finish(draft);
    if (workout) found.workouts.push(workout);
    else skip(draft.line, 'The workout has more than 100 exercises, or more than 200 sets of one.');
  }
  if (found.workouts.length === 0) {
    const [first] = found.skipped;
    throw new UnusableFile(
      first ? `No row could be read. ${first.name}: ${first.reason}` : 'The file has no sets.',
    );
  }
  return { ...found, needsWeightUnit: rows.needsWeightUnit };
}
