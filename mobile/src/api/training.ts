import type { Run, RunSummary } from '@athlete/core/api/runs';
import type { EntryKind, RunSave, Tombstone, TrainingChanges, WorkoutSave } from '@athlete/core/api/training';
import type { Workout } from '@athlete/core/api/workouts';
import { bodyOf, http } from './client';

/** A long route or a page of history takes a while on a weak signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

export function putWorkout(id: string, workout: WorkoutSave): Promise<Workout> {
  return bodyOf(http.put<Workout>(`/workouts/${id}`, workout));
}

export function putRun(id: string, run: RunSave): Promise<RunSummary> {
  const options = run.route && { timeout: TRANSFER_TIMEOUT_MS };
  return bodyOf(http.put<RunSummary>(`/runs/${id}?route=false`, run, options));
}

export function fetchRun(id: string): Promise<Run> {
  return bodyOf(http.get<Run>(`/runs/${id}`));
}

export function deleteRecord(kind: EntryKind, id: string, baseRev: number): Promise<Tombstone> {
  return bodyOf(http.delete<Tombstone>(`/${kind}s/${id}`, { params: { baseRev } }));
}

export function fetchChanges(cursor: string | undefined): Promise<TrainingChanges> {
  return bodyOf(http.get<TrainingChanges>('/training/changes', { params: { cursor } }));
}
