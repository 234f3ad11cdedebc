import type { Services } from '../services';

/** Work that one process at a time does now and then. It must be safe to run again after a crash. */
export interface Job {
  name: string;
  everyMs: number;
  run: (services: Services) => Promise<void>;
}

const POLL_MS = 5_000;
/** How long a claim outlives a process that died while holding it. */
const LEASE_MS = 60_000;

async function claim({ db, now }: Services, name: string): Promise<boolean> {
  const claimed = await db
    .insertInto('jobRuns')
    .values({ name, dueAt: now() + LEASE_MS })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ dueAt: now() + LEASE_MS })
        .where('jobRuns.dueAt', '<=', now()),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

async function runIfDue(services: Services, { name, everyMs, run }: Job): Promise<void> {
  if (!(await claim(services, name))) return;
  const postpone = (ms: number): Promise<unknown> =>
    services.db
      .updateTable('jobRuns')
      .set({ dueAt: services.now() + ms })
      .where('name', '=', name)
      .execute();
  const renewal = setInterval(() => void postpone(LEASE_MS).catch(() => {}), LEASE_MS / 3);
  try {
    await run(services);
  } finally {
    clearInterval(renewal);
  }
  await postpone(everyMs);
}

/** Runs the jobs that are due and that no other process has claimed. One that fails is tried again soon. */
export async function runDueJobs(services: Services, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    await runIfDue(services, job).catch((err: unknown) =>
      services.log.error({ err, job: job.name }, 'A job failed'),
    );
  }
}

/** Keeps running jobs until the returned function is called. */
export function startJobs(services: Services, jobs: Job[]): () => Promise<void> {
  let round: Promise<void> | undefined;
  const poll = (): void => {
    round ??= runDueJobs(services, jobs).finally(() => (round = undefined));
  };
  const timer = setInterval(poll, POLL_MS);
  poll();
  return async () => {
    clearInterval(timer);
    await round;
  };
}
