import type { Generated } from 'kysely';

export interface HistoryTables {
  imports: {
    id: string;
    userId: string;
    fileName: string;
    status: 'running' | 'done' | 'undoing';
    progress: Generated<number>;
    workouts: Generated<number>;
    sets: Generated<number>;
    runs: Generated<number>;
    createdAt: number;
    /** When its process last showed that it is alive. */
    seenAt: number;
  };
}
