import { appendFileSync } from 'node:fs';
import path from 'node:path';
import type { ImportReport, SkippedItem } from '@athlete/core/api/history';
import type { Fix } from '@athlete/core/api/runs';
import type { EntryKind } from '@athlete/core/api/training';
import type { WorkoutContent } from '@athlete/core/api/workouts';
import type { RunFacts } from '@athlete/core/runEdit';
import { toInstant } from '../db/instants';
import { packRoute } from '../training/routeCodec';
import { runJson, workoutJson } from '../training/rows';
import { KnownEntries } from './duplicates';
import { IMPORT_LIMITS, OverLimit, tooManyEntries, UnusableFile } from './limits';
import type { FileFindings, ReadOptions } from './readers/findings';
import { fitText } from './readers/text';
import { UploadReader } from './readers/upload';

export interface PlanRequest {
  fileName: string;
  file: string;
  /** Routes are appended here, so that memory does not grow with the archive. A preview keeps none. */
  routesFile: string | undefined;
  options: ReadOptions;
  now: number;
  stored: { kind: EntryKind; origin: string | null; record: string }[];
  /** On memory shared with the caller: how much has been read, from 0 to 1. */
  progress: Float64Array;
}

export interface PlannedEntry {
  kind: EntryKind;
  date: string;
  origin: string | null;
  record: string;
  route?: { position: number; length: number };
}

export type Plan =
  | { entries: PlannedEntry[]; report: Omit<ImportReport, 'id'>; refusal?: undefined }
  | { refusal: 'unusable' | 'tooLarge'; message: string };

const LISTED_SKIPS = 1_000;
const LONGEST_SHOWN_NAME = 300;

/** Collects what the readers find, less what the log already has. */
class Planner {
  private readonly known = new KnownEntries();
  private readonly entries: PlannedEntry[] = [];
  private readonly runs: (Pick<PlannedEntry, 'route'> & {
    facts: RunFacts;
    isStated: boolean;
    source: symbol;
  })[] = [];
  private readonly skipped: SkippedItem[] = [];
  private readonly counts = { workouts: 0, sets: 0, runs: 0, duplicates: 0, skippedCount: 0 };
  private needsWeightUnit = false;
  private routeBytes = 0;

  constructor(private readonly request: PlanRequest) {
    const log = Symbol('log');
    for (const { kind, origin, record } of request.stored) {
      if (kind === 'run') this.known.addRun(JSON.parse(record) as RunFacts, log);
      else this.known.addWorkout(JSON.parse(record) as WorkoutContent, origin, log);
    }
  }

  found({ workouts, runs, skipped, needsWeightUnit = false }: FileFindings, source: symbol): void {
    const { counts, known, request } = this;
    for (const { workout, origin, createdAt = toInstant(request.now) } of workouts) {
      if (known.hasWorkout(workout, origin, source)) {
        counts.duplicates++;
        continue;
      }
      known.addWorkout(workout, origin, source);
      const record = workoutJson(workout, createdAt, request.now);
      this.entries.push({ kind: 'workout', date: workout.date, origin: origin ?? null, record });
      counts.workouts++;
      for (const { sets } of workout.exercises) counts.sets += sets.length;
      this.needsWeightUnit ||= needsWeightUnit;
    }
    for (const { summary, route = [], isStated } of runs) {
      this.runs.push({
        facts: summary,
        isStated,
        source,
        route: route.length > 0 ? this.spool(route) : undefined,
      });
    }
    if (this.entries.length + this.runs.length > IMPORT_LIMITS.entries) throw tooManyEntries();
    counts.skippedCount += skipped.length;
    for (const { name, reason } of skipped.slice(0, LISTED_SKIPS - this.skipped.length)) {
      this.skipped.push({ name: fitText(name, LONGEST_SHOWN_NAME) ?? '', reason });
    }
  }

  progressed(share: number): void {
    this.request.progress[0] = share;
  }

  finish(): Plan {
    const { counts, known, entries, skipped, needsWeightUnit } = this;
    // Of one run in several formats, the best goes first.
    const worth = ({ facts, isStated }: (typeof this.runs)[number]): number =>
      Number(facts.hasRoute) * 2 + Number(isStated);
    for (const { facts, source, route } of this.runs.sort((a, b) => worth(b) - worth(a))) {
      if (known.hasRun(facts, source)) {
        counts.duplicates++;
        continue;
      }
      known.addRun(facts, source);
      entries.push({ kind: 'run', date: facts.date, origin: null, record: runJson(facts), route });
      counts.runs++;
    }
    // Newest first, so that a phone which is pulling fills the top of its log first.
    entries.sort((a, b) => b.date.localeCompare(a.date));
    const [lastDate = null, firstDate = null] = [entries[0]?.date, entries.at(-1)?.date];
    return { entries, report: { ...counts, skipped, firstDate, lastDate, needsWeightUnit } };
  }

  private spool(route: Fix[]): PlannedEntry['route'] {
    if (!this.request.routesFile) return undefined;
    const packed = packRoute(route);
    appendFileSync(this.request.routesFile, packed);
    this.routeBytes += packed.length;
    return { position: this.routeBytes - packed.length, length: packed.length };
  }
}

/** Reads an upload and works out what importing it would add. It changes nothing. */
export async function planImport(request: PlanRequest): Promise<Plan> {
  const planner = new Planner(request);
  try {
    await new UploadReader(request.options, path.dirname(request.file), planner).read(
      request.fileName,
      request.file,
    );
  } catch (error) {
    if (error instanceof UnusableFile) return { refusal: 'unusable', message: error.message };
    if (error instanceof OverLimit) return { refusal: 'tooLarge', message: error.message };
    throw error;
  }
  return planner.finish();
}
