import type { CoachMemory, Plan, PlanChange, SharedLogs } from '@athlete/core/api/coachPlan';
import type { LocalDate } from '@athlete/core/calendar';
import type { DistanceUnit, MassUnit } from '@athlete/core/units';

/** One message that the guard has let through, with all that is known about the athlete. */
export interface BrainRequest {
  text: string;
  today: LocalDate;
  units: DistanceUnit;
  weightUnit: MassUnit;
  logs?: SharedLogs;
  memory: CoachMemory;
  /** The latest plan in the thread. */
  plan?: Plan;
  doneDates?: LocalDate[];
  missedDates?: LocalDate[];
  /** Oldest first. */
  turns?: { role: 'user' | 'coach'; text: string }[];
}

export interface BrainReply {
  text: string;
  source: 'built-in' | 'model';
  plan?: Plan;
  /** Present when the plan is an adjustment of the one before. */
  changes?: PlanChange[];
  memory: CoachMemory;
}

/** A reply before it is known who wrote it. */
export type Draft = Omit<BrainReply, 'source'>;
