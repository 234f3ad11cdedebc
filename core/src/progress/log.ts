import type { EntryKind, RunEntry, WorkoutEntry } from '../api/training';
import type { LocalDate } from '../calendar';
import { searchExercises } from '../exercises/search';
import { plainText } from '../exercises/words';
import { oldestFirst } from './entries';

export type LogEntry = WorkoutEntry | RunEntry;

/** Both lists come newest first. */
export interface TrainingLog {
  workouts: readonly WorkoutEntry[];
  runs: readonly RunEntry[];
}

export interface LogFilter {
  kind: EntryKind | 'all';
  query: string;
}

export const isWorkout = (entry: LogEntry): entry is WorkoutEntry => 'exercises' in entry;

export const kindOf = (entry: LogEntry): EntryKind => (isWorkout(entry) ? 'workout' : 'run');

export const titleOf = (entry: LogEntry): string => entry.title || 'Run';

/** Workouts and runs together, newest first. Without a search, a page costs only its own length. */
export function readLog(
  { workouts, runs }: TrainingLog,
  { kind, query }: LogFilter,
  limit: number,
): LogEntry[] {
  const matches = matcherFor(query);
  const newest = (entries: readonly LogEntry[]): LogEntry[] => {
    const found: LogEntry[] = [];
    for (const entry of entries) if (matches(entry) && found.push(entry) >= limit) break;
    return found;
  };
  return [...newest(kind === 'run' ? [] : workouts), ...newest(kind === 'workout' ? [] : runs)]
    .sort((a, b) => oldestFirst(b, a))
    .slice(0, limit);
}

/** The entries dated `from` to `to`, both included, oldest first. */
export function entriesBetween({ workouts, runs }: TrainingLog, from: LocalDate, to: LocalDate): LogEntry[] {
  return [...workouts, ...runs].filter(({ date }) => date >= from && date <= to).sort(oldestFirst);
}

/** A history repeats its titles and exercises, so each is judged once. */
function judgedOnce(judge: (text: string) => boolean): (text: string) => boolean {
  const verdicts = new Map<string, boolean>();
  return (text) => {
    const verdict = verdicts.get(text) ?? judge(text);
    verdicts.set(text, verdict);
    return verdict;
  };
}

function matcherFor(query: string): (entry: LogEntry) => boolean {
  const words = plainText(query).split(' ').filter(Boolean);
  if (words.length === 0) return () => true;
  const titleMatches = judgedOnce((title) => words.every((word) => plainText(title).includes(word)));
  const exerciseMatches = judgedOnce((name) => searchExercises(query, [name]).length > 0);
  return (entry) =>
    titleMatches(titleOf(entry)) ||
    (isWorkout(entry) && entry.exercises.some(({ name }) => exerciseMatches(name)));
}
