import type { SkippedItem } from '@athlete/core/api/history';
import type { WorkoutContent } from '@athlete/core/api/workouts';
import type { EditedRun } from '@athlete/core/runEdit';
import type { DistanceUnit, MassUnit } from '@athlete/core/units';

export interface ReadOptions {
  timeZone: string;
  /** For files that state none. */
  weightUnit?: MassUnit;
  distanceUnit: DistanceUnit;
}

export interface FoundWorkout {
  workout: WorkoutContent;
  /** What identifies it in the app that it came from, whatever the time zone or later edits here. */
  origin?: string;
  createdAt?: string;
}

export interface FoundRun extends EditedRun {
  /** Whether the totals are a device's own, which are preferred when a run comes twice. */
  isStated: boolean;
}

/** What one file holds. Its entries are distinct from each other, however alike they look. */
export interface FileFindings {
  workouts: FoundWorkout[];
  runs: FoundRun[];
  skipped: SkippedItem[];
  needsWeightUnit?: boolean;
}

export const skippedFile = (name: string, reason: string): FileFindings => ({
  workouts: [],
  runs: [],
  skipped: [{ name, reason }],
});
