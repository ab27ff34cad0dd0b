import { HOUR_MS } from '@/lib/domain/instant';

import { Network, type NetworkDeps } from './network';
import type { NetworkStore } from './network-store';
import { timetableWarnings } from './timetable-dates';

/** Keeps a network in service, and swaps a newer one in without a stop. Each instance holds its own. */
export class RefreshingNetwork {
  private readonly timer: NodeJS.Timeout;
  private last = Promise.resolve();
  private waiting?: Promise<void>;
  private closed = false;

  private constructor(
    public current: Network,
    private readonly store: NetworkStore,
    private readonly deps: NetworkDeps,
  ) {
    this.timer = setInterval(() => void this.refresh(), deps.file.refreshHours * HOUR_MS).unref();
  }

  static async start(store: NetworkStore, deps: NetworkDeps): Promise<RefreshingNetwork> {
    return new RefreshingNetwork(await Network.start(await store.load(deps.clock.now()), deps), store, deps);
  }

  /**
   * Never rejects: a bad source is logged with its cause, and its last good copy stays in use. Calls made during a
   * refresh share one more after it.
   */
  refresh({ isStart = false } = {}): Promise<void> {
    this.waiting ??= this.last = this.last.then(async () => {
      this.waiting = undefined;
      if (this.closed) return;
      const { file, clock, log } = this.deps;
      const old = this.current;
      const faults = await this.swap(isStart).catch((error: Error) => [error]);
      this.current.refreshFaultCount = faults.length;
      for (const { timetable, warning } of timetableWarnings(this.current.schedule, file, clock.now())) {
        log.warn({ timetable }, warning);
      }
      const outcome = this.current === old ? 'kept the old network' : 'kept the last good copy of a source';
      for (const { message } of faults) log.error({ reason: message }, outcome);
    });
    return this.waiting;
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.timer);
    await this.current.close();
  }

  /** Gives the faults that it worked round. */
  private async swap(isStart: boolean): Promise<Error[]> {
    const old = this.current;
    const current = { snapshot: old.snapshot, now: this.deps.clock.now() };
    const { snapshot, unfetched, refused } = await this.store.import(current, { isStart });
    if (snapshot !== old.snapshot) {
      const fresh = await Network.start(snapshot, this.deps);
      if (!this.closed) {
        this.current = fresh;
        this.deps.log.info('swapped in a new network');
      }
      await (this.closed ? fresh : old).close();
    }
    return [...unfetched, ...refused];
  }
}
