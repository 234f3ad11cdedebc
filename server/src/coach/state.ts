import type { CoachMemory } from '@athlete/core/api/coachPlan';
import type { DistanceUnit, MassUnit } from '@athlete/core/units';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { lock, transaction } from '../db/transaction';
import { unauthorized } from '../http/errors';
import type { Services } from '../services';
import { usageAt, type Usage } from './allowance';

/** What the coach holds about an athlete, apart from the thread. */
interface CoachState {
  usage: Usage;
  memory: CoachMemory;
  exchangeCount: number;
  units: DistanceUnit;
  weightUnit: MassUnit;
}

const selectState = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('users')
    .leftJoin('coachStates', 'coachStates.userId', 'users.id')
    .select(['units', 'weightUnit', 'timeZone', 'used', 'resetsAt', 'exchangeCount', 'memory'])
    .where('users.id', '=', userId)
    .where('status', '!=', 'deleted'),
);

export async function readState(db: Db, userId: string, now: number): Promise<CoachState> {
  const [row] = await selectState(db, { userId });
  // The account can be deleted while a model is still writing.
  if (!row) throw unauthorized();
  return {
    usage: usageAt(now, { used: row.used ?? 0, resetsAt: row.resetsAt ?? 0 }, row.timeZone),
    memory: JSON.parse(row.memory ?? '{}') as CoachMemory,
    exchangeCount: row.exchangeCount ?? 0,
    units: row.units,
    weightUnit: row.weightUnit,
  };
}

export async function writeState(
  trx: Db,
  userId: string,
  { usage, memory, exchangeCount }: CoachState,
): Promise<void> {
  const values = { ...usage, exchangeCount, memory: JSON.stringify(memory) };
  await trx
    .insertInto('coachStates')
    .values({ userId, ...values })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
    .execute();
}

/** Runs `work` on the athlete's current state while no other process can change it. */
export function withState<Result>(
  { db, now }: Services,
  userId: string,
  work: (trx: Db, state: CoachState) => Promise<Result>,
): Promise<Result> {
  return transaction(db, async (trx) => {
    await lock(trx, `coach:${userId}`);
    return work(trx, await readState(trx, userId, now()));
  });
}
