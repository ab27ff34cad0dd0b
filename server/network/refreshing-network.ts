import { HOUR_MS } from '@/lib/domain/instant';

import { Network, type NetworkDeps } from './network';
import type { NetworkStore } from './network-store';

/** Keeps a network in service, and swaps a newer one in without a stop. Each instance holds its own. */
export class RefreshingNetwork {
  private readonly timer: NodeJS.Timeout;
  private refreshing?: Promise<void>;
  private closed = false;

  private constructor(
    public current: Network,
    private readonly store: NetworkStore,
    private readonly deps: NetworkDeps,
  ) {
    this.timer = setInterval(() => void this.refresh(), deps.file.refreshHours * HOUR_MS).unref();
  }

  static async start(store: NetworkStore, deps: NetworkDeps): Promise<RefreshingNetwork> {
    return new RefreshingNetwork(await Network.start(await store.load(), deps), store, deps);
  }

  /** Never rejects: a bad source is logged with its cause, and the old network stays. */
  refresh(): Promise<void> {
    this.refreshing ??= this.swap()
      .catch((error: Error) => this.deps.log.error({ reason: error.message }, 'kept the old network'))
      .finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.timer);
    await this.current.close();
  }

  private async swap(): Promise<void> {
    const old = this.current;
    const snapshot = await this.store.import(old.snapshot);
    if (snapshot === old.snapshot) return;
    const fresh = await Network.start(snapshot, this.deps);
    if (this.closed) return fresh.close();
    this.current = fresh;
    this.deps.log.info('swapped in a new network');
    await old.close();
  }
}
