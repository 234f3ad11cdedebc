import { isDeepStrictEqual } from 'node:util';
import type { Plan } from '@athlete/core/api/coachPlan';
import { paragraphs, sentences } from '../phrases';
import type { Brief } from '../planning/brief';
import type { BrainRequest, Draft } from '../request';
import type { Wishes } from '../understanding/understand';
import { raceOutlook, volumeOutlook, weightOutlook } from './outlook';
import { adjustment, assumptions, evidence, overview } from './planText';
import { shapesAWeek, some } from './signals';

interface Occasion {
  request: BrainRequest;
  wishes: Wishes;
  /** Absent for a new plan. */
  changes?: Draft['changes'];
  remarks: string[];
  isBridge: boolean;
  changesActivity: boolean;
}

/** A new plan is introduced in full, and an edited one only by what is news. */
export function planReply(
  plan: Plan,
  brief: Brief,
  { request, wishes, changes, remarks, isBridge, changesActivity }: Occasion,
): string {
  const isNew = changes === undefined;
  const why = adjustment(wishes, changes, brief);
  const { recentResult, weeklyDistanceM, longestRunM } = wishes.facts;
  const isNewRace = !isDeepStrictEqual(plan.race, request.plan?.race);
  const summary = !isBridge && (!why || isNew || shapesAWeek(wishes)) && overview(plan, brief, false);
  return paragraphs(
    sentences(
      !isNew && summary ? summary.replace(/^Here (?:is|are) your/, "I've updated your") : summary,
      why,
    ),
    some(isNew, isNewRace, recentResult, wishes.time.minutes) && raceOutlook(plan, brief),
    weightOutlook(wishes, brief) ?? volumeOutlook(wishes, brief),
    some(isNew, recentResult, weeklyDistanceM, longestRunM) && evidence(plan, brief),
    sentences(...remarks, (isNew || changesActivity) && assumptions(plan, brief, isBridge)),
  );
}
