import { randomUUID } from 'node:crypto';

import type { LatLon } from '@/lib/domain/geo';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import type { RealtimeUpdate } from '@/lib/domain/journey/realtime';
import { isTimetabled } from '@/lib/domain/mode';

import { journeyOf } from './journeys';

const NEXT_SERVICE_MS = 30 * MINUTE_MS;

/** As `journeyOf`, with each bus and train on a trip of its own, which live data can speak of. */
export function onTrips(line: string, departAt: Date, from?: LatLon): JourneyOption {
  return journeyOf(line, departAt, (plain, index) => {
    const leg = index === 0 && from ? { ...plain, from } : plain;
    if (!isTimetabled(leg.mode)) return leg;
    const stops = [leg.departAt, leg.arriveAt].map((at) => ({
      stopId: at,
      name: '',
      ...leg.to,
      arriveAt: at,
      departAt: at,
    }));
    return { ...leg, tripId: randomUUID(), serviceDate: leg.departAt.slice(0, 10), stops };
  });
}

/** A rig's live feed and planner. */
export class Disruption {
  /** What every search finds, each leaving half an hour after the time asked about. */
  waysOn: string[] = [];
  private readonly news = new Map<string, RealtimeUpdate[]>();

  /** That a ride is cancelled, or so many minutes late. */
  tell({ tripId, operatorId, serviceDate, stops }: Leg, what: 'cancelled' | number): void {
    const delaySec = what === 'cancelled' ? null : what * 60;
    const run = { tripId: tripId!, operatorId: operatorId!, serviceDate: serviceDate!, cancelled: delaySec === null };
    const call = { delaySec, arrivalDelaySec: delaySec, skipped: false, alertText: null };
    this.news.set(
      run.tripId,
      stops.map(({ stopId, departAt }) => ({ ...run, ...call, stopId, departAt, receivedAt: departAt })),
    );
  }

  forget(): void {
    this.news.clear();
  }

  updates(tripId: string): RealtimeUpdate[] {
    return this.news.get(tripId) ?? [];
  }

  search({ from, time, avoidOperators = [] }: JourneyQuery): JourneyOption[] {
    return this.waysOn
      .map((line) => onTrips(line, new Date(Date.parse(time) + NEXT_SERVICE_MS), from))
      .filter(({ legs }) => legs.every(({ operatorId }) => !avoidOperators.includes(operatorId ?? '')));
  }
}
