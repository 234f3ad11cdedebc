import type { ReplyContent } from '@athlete/core/api/coach';

export interface CoachStatesTable {
  userId: string;
  /** Requests answered since the last reset. */
  used: number;
  resetsAt: number;
  /** Exchanges ever stored, which numbers the next one. */
  exchangeCount: number;
  /** JSON: `CoachMemory`. */
  memory: string;
}

/** A request and its reply, which are stored together or not at all. */
export interface CoachExchangesTable {
  userId: string;
  id: string;
  position: number;
  text: string;
  includesLogs: 0 | 1;
  replyId: string;
  replyText: string;
  kind: ReplyContent['kind'];
  source: ReplyContent['source'];
  /** JSON: `Plan`. */
  plan: string | null;
  /** JSON: `PlanChange[]`. */
  changes: string | null;
  createdAt: number;
}

export interface PlanNotesTable {
  userId: string;
  id: string;
  position: number;
  text: string;
  /** JSON: `Plan`. */
  plan: string | null;
  createdAt: number;
}

export interface CoachTables {
  coachStates: CoachStatesTable;
  coachExchanges: CoachExchangesTable;
  planNotes: PlanNotesTable;
}
