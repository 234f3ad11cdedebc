const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

/** Runs sync rounds one at a time, and tries again after a failure, ever more slowly. */
export class Rounds {
  private running: Promise<void> | undefined;
  private askedAgain = false;
  private retryMs = FIRST_RETRY_MS;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly round: () => Promise<void>,
    private readonly onBusyChange: (isBusy: boolean) => void,
  ) {}

  /** Resolves, whether or not it worked, once a round that began after this call has ended. */
  ask(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.askedAgain = true;
    this.running ??= this.run();
    return this.running;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retry);
  }

  private async run(): Promise<void> {
    clearTimeout(this.retry);
    let worked: boolean;
    do {
      this.askedAgain = false;
      const round = this.round();
      this.onBusyChange(true);
      worked = await round.then(
        () => true,
        () => false,
      );
    } while (this.askedAgain && !this.isStopped);
    this.running = undefined;
    if (this.isStopped) return;
    if (!worked) this.retry = setTimeout(() => void this.ask(), this.retryMs);
    this.retryMs = worked ? FIRST_RETRY_MS : Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
    this.onBusyChange(false);
  }
}
