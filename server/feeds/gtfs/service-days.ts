import { type Services, spanOf, weekdayBit } from '../../model/schedule';
import { FeedError } from '../feed-error';
import type { Feed, FeedService } from './feed';

const MAX_CELLS = 200_000_000;

/** Gives each set of running days an index, as `Services` lays them out. */
export class ServiceDays {
  private readonly spanStartDay: Int32Array;
  /** The weekdays that each span has: all seven, unless it is short. */
  private readonly weekdaysInSpan: Uint8Array;
  /** For each service, its weekdays in each span. */
  private readonly patterns: Uint8Array[] = [];
  private readonly indexes = new Map<FeedService | string, number>();

  constructor(services: readonly FeedService[]) {
    const cuts = new Set<number>();
    for (const { weeks, exceptions } of services) {
      for (const { firstDay, lastDay } of weeks) cuts.add(firstDay).add(lastDay + 1);
      for (const day of exceptions.keys()) cuts.add(day).add(day + 1);
    }
    if (cuts.size * services.length > MAX_CELLS) {
      throw new FeedError('calendar_dates.txt', null, `${services.length} services on ${cuts.size} dates are too many`);
    }
    this.spanStartDay = Int32Array.from(cuts).sort();
    this.weekdaysInSpan = Uint8Array.from(this.spanStartDay, (_, span) =>
      this.weekOf(span, 'first').reduce((bits, day) => bits | weekdayBit(day), 0),
    );
  }

  indexOf(service: FeedService): number {
    return (
      this.indexes.get(service) ??
      this.intern(service, (pattern) => {
        for (const { firstDay, lastDay, weekdays } of service.weeks) {
          for (let span = spanOf(this.spanStartDay, firstDay); this.spanStartDay[span] <= lastDay; span++) {
            pattern[span] |= weekdays & this.weekdaysInSpan[span];
          }
        }
        for (const [day, runs] of service.exceptions)
          pattern[spanOf(this.spanStartDay, day)] = runs ? weekdayBit(day) : 0;
      })
    );
  }

  indexOfId(feed: Feed, serviceId: string): number | undefined {
    const service = feed.services.get(serviceId);
    return service && this.indexOf(service);
  }

  overlap(one: number, other: number): boolean {
    return this.patterns[one].some((weekdays, span) => (weekdays & this.patterns[other][span]) !== 0);
  }

  /** The days of one service on which another does not run. */
  without(service: number, other: number): number {
    return this.intern(`${service}-${other}`, (pattern) => {
      pattern.set(this.patterns[service].map((weekdays, span) => weekdays & ~this.patterns[other][span]));
    });
  }

  /** `tripServices` sets the first and last days. */
  build(tripServices: Iterable<number>): Services {
    const { spanStartDay, patterns } = this;
    const count = patterns.length;
    const weekdays = new Uint8Array(spanStartDay.length * count);
    patterns.forEach((pattern, service) => pattern.forEach((bits, span) => (weekdays[span * count + service] = bits)));

    return { count, spanStartDay, weekdays, ...this.rangeOf(new Set(tripServices)) };
  }

  /** The first and last days on which any of some services runs. If none does, the last is before the first. */
  rangeOf(services: Iterable<number>): Pick<Services, 'firstDay' | 'lastDay'> {
    const running = new Uint8Array(this.spanStartDay.length);
    for (const service of services) this.patterns[service].forEach((bits, span) => (running[span] |= bits));
    const runningDays = (span: number, end: 'first' | 'last'): number[] =>
      this.weekOf(span, end).filter((day) => running[span] & weekdayBit(day));
    const firstDay = runningDays(running.findIndex(Boolean), 'first').at(0) ?? 0;
    const lastDay = runningDays(running.findLastIndex(Boolean), 'last').at(-1) ?? -1;
    return { firstDay, lastDay };
  }

  /** The most trips on any one day, given how many each service has. */
  busiestDay(tripsByService: ReadonlyMap<number, number>): number {
    const trips = new Int32Array(this.spanStartDay.length * 7);
    for (const [service, count] of tripsByService) {
      this.patterns[service].forEach((bits, span) => {
        for (let at = span * 7; bits !== 0; bits >>= 1, at++) trips[at] += (bits & 1) * count;
      });
    }
    return trips.reduce((most, count) => Math.max(most, count), 0);
  }

  private intern(key: FeedService | string, fill: (pattern: Uint8Array) => void): number {
    let index = this.indexes.get(key);
    if (index === undefined) {
      const pattern = new Uint8Array(this.spanStartDay.length);
      fill(pattern);
      index = this.patterns.push(pattern) - 1;
      this.indexes.set(key, index);
    }
    return index;
  }

  /** A span's first or last seven days, or all of a shorter one. */
  private weekOf(span: number, end: 'first' | 'last'): number[] {
    if (span < 0 || span + 1 === this.spanStartDay.length) return [];
    const length = Math.min(7, this.spanStartDay[span + 1] - this.spanStartDay[span]);
    const from = end === 'first' ? this.spanStartDay[span] : this.spanStartDay[span + 1] - length;
    return Array.from({ length }, (_, offset) => from + offset);
  }
}
