import type { BaseLogger } from 'pino';

import type { Clock } from '../clock';
import { GbfsFeed, type LoadDocument, loadJson } from '../feeds/gbfs/gbfs-feed';
import type { HireData, HireFleet } from '../model/hire';
import type { HireScheme } from '../model/services';

interface Options {
  clock: Clock;
  log: Pick<BaseLogger, 'warn' | 'info'>;
  load?: LoadDocument;
}

interface Watch {
  feed: GbfsFeed;
  fleet: HireFleet | null;
  /** An outage is logged once, however long it lasts. */
  isFailing: boolean;
  /** Counts the polls begun. Only the latest one's answer is used. */
  polls: number;
  timer?: NodeJS.Timeout;
}

/** Keeps each scheme's stations up to date. One whose feed fails has no fleet until it is back. */
export class HirePoller {
  /** A new array after each change. */
  hire: HireData = [];
  private readonly watches: Watch[];
  private running = false;

  constructor(
    schemes: readonly HireScheme[],
    private readonly options: Options,
  ) {
    const load = options.load ?? loadJson;
    this.watches = schemes.map((scheme) => ({
      feed: new GbfsFeed(scheme, load),
      fleet: null,
      isFailing: false,
      polls: 0,
    }));
  }

  /** Resolves when every feed has answered or failed once. It never rejects. */
  start(): Promise<void> {
    this.running = true;
    return this.refresh();
  }

  async refresh(): Promise<void> {
    await Promise.all(this.watches.map((watch) => this.poll(watch)));
  }

  stop(): void {
    this.running = false;
    for (const watch of this.watches) {
      watch.polls++;
      clearTimeout(watch.timer);
    }
  }

  private async poll(watch: Watch): Promise<void> {
    const { clock, log } = this.options;
    clearTimeout(watch.timer);
    const poll = ++watch.polls;
    const now = clock.now().getTime();
    const { fleet, problem } = await watch.feed.read(now).then(
      (read) => ({ fleet: read, problem: read.staleAt < now ? 'its station_status is out of date' : null }),
      (error: Error) => ({ fleet: null, problem: error.message }),
    );
    if (poll !== watch.polls) return;

    const scheme = watch.feed.scheme.id;
    if (problem && !watch.isFailing) log.warn({ scheme, problem }, 'hire feed is not usable');
    if (!problem && watch.isFailing) log.info({ scheme }, 'hire feed is back');
    watch.isFailing = problem !== null;
    watch.fleet = fleet;
    this.hire = this.watches.flatMap((each) => each.fleet ?? []);
    if (this.running) watch.timer = setTimeout(() => void this.poll(watch), watch.feed.waitMs).unref();
  }
}
