import { TrainingDisk, type KeyValueStorage } from '../../mobile/src/stores/training/disk';
import { Ledger } from '../../mobile/src/stores/training/ledger';
import type { TrainingServer } from '../../mobile/src/stores/training/records';
import { Replay } from '../../mobile/src/stores/training/replay';
import type { Client } from './client';

export const FAULTS = [
  'lostRequest',
  'lostReply',
  'unauthorized',
  'outage',
  'signInPage',
  'diskFull',
] as const;
type Fault = (typeof FAULTS)[number] | undefined;

const failure = (status: number, message = 'Failed') => Object.assign(new Error(message), { status });

/** The app's own sync engine, on storage in memory and a network that fails when told to. */
export class Phone {
  ledger!: Ledger;
  isDiskFull = false;
  readonly values = new Map<string, string>();
  private replay!: Replay;
  private faults: Fault[] = [];
  private lastRound = Promise.resolve();
  private failsNextSyncWrite = false;

  readonly server: TrainingServer = {
    putWorkout: (id, workout) => this.call('PUT', `/workouts/${id}`, workout),
    putRun: (id, run) => this.call('PUT', `/runs/${id}?route=false`, run),
    fetchRun: (id) => this.call('GET', `/runs/${id}`),
    deleteRecord: (kind, id, baseRev) => this.call('DELETE', `/${kind}s/${id}?baseRev=${baseRev}`),
    fetchChanges: (cursor = '') => this.call('GET', `/training/changes?cursor=${cursor}`),
  };

  private readonly storage: KeyValueStorage = {
    get: async (key) => (this.values.has(key) ? JSON.parse(this.values.get(key)!) : undefined),
    getMany: (keys) => Promise.all(keys.map((key) => this.storage.get<never>(key))),
    valuesUnder: async (prefix) => (await this.storage.getMany(await this.storage.keys(prefix))) as never[],
    keys: async (prefix) => [...this.values.keys()].filter((key) => key.startsWith(prefix)),
    remove: async (keys) => keys.forEach((key) => this.values.delete(key)),
    setMany: async (entries) => {
      const failsNow = this.failsNextSyncWrite && entries.some(([key]) => key.includes('synced/'));
      if (failsNow) this.failsNextSyncWrite = false;
      if (this.isDiskFull || failsNow) throw new Error('The disk is full.');
      for (const [key, value] of entries) this.values.set(key, JSON.stringify(value));
    },
  };

  private constructor(private readonly client: Client) {}

  static async start(client: Client) {
    const phone = new Phone(client);
    await phone.open();
    return phone;
  }

  /** A request that is under way still reaches the server, and its reply reaches nobody. */
  async restart() {
    await this.ledger.close();
    await this.lastRound;
    await this.open();
  }

  /** One round, in which the first requests meet `faults`. */
  sync(faults: Fault[] = []) {
    this.lastRound = this.lastRound.then(async () => {
      this.faults = [...faults];
      const mayFail = faults.some(Boolean);
      await this.replay.round().catch((error) => {
        if (!mayFail && !this.ledger.isClosed) throw error;
      });
      this.faults = [];
      this.failsNextSyncWrite = false;
    });
    return this.lastRound;
  }

  private async open() {
    this.ledger = new Ledger(new TrainingDisk(this.storage, 'account/'), () => {});
    this.replay = new Replay(this.ledger, this.server);
    await this.ledger.inTurn(() => {});
  }

  private async call(method: string, path: string, body?: unknown) {
    const fault = this.faults.shift();
    if (fault === 'lostRequest') throw failure(0);
    if (fault === 'unauthorized') throw failure(401);
    if (fault === 'outage') throw failure(503);
    if (fault === 'signInPage') return '<html>Accept the terms to use this Wi-Fi</html>';
    const reply = await this.client.send(method, path, body);
    if (fault === 'lostReply') throw failure(0);
    if (fault === 'diskFull') this.failsNextSyncWrite = true;
    if (reply.status !== 200) throw failure(reply.status, reply.body.error.message);
    return reply.body;
  }
}
