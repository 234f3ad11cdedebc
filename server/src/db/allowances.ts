import type { Db } from './tables';

export interface Allowance {
  key: string;
  max: number;
  windowMs: number;
}

/** Counts one use of a limit that all processes share. Gives 0 within it, else the milliseconds to wait. */
export async function spendAllowance(
  db: Db,
  { key, max, windowMs }: Allowance,
  now: number,
): Promise<number> {
  const { used, resetsAt } = await db
    .insertInto('allowances')
    .values({ key, used: 1, resetsAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const lapsed = eb.case().when('allowances.resetsAt', '<=', now);
        return {
          used: lapsed
            .then(1)
            .else(eb('allowances.used', '+', 1))
            .end(),
          resetsAt: lapsed.then(eb.ref('excluded.resetsAt')).else(eb.ref('allowances.resetsAt')).end(),
        };
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return used > max ? resetsAt - now : 0;
}

export async function forgetLapsedAllowances(db: Db, now: number): Promise<void> {
  await db.deleteFrom('allowances').where('resetsAt', '<=', now).execute();
}
