import type { LatLon } from '@/lib/domain/geo';
import type { Leg, UnsignedOption } from '@/lib/domain/journey/journey';
import { isTimetabled, type Mode } from '@/lib/domain/mode';

import { knownDelay, runKey } from '../../model/live';
import { serviceDayAt, serviceDayStart, SMALL_HOURS_SEC } from '../../model/service-day';
import type { PlanningContext } from '../context';
import { MOST_VEHICLES } from '../itineraries/combinations';
import { LONGEST_WAIT_SEC } from '../itineraries/sense';
import { type StopLink, stopLink, stretchAt } from '../links/stop-link';
import { walkLinks } from '../links/walk-links';
import type { OpenNetwork } from '../network';
import { onFoot } from '../passages/own-means';
import type { PassageMode } from '../passages/passage';
import { PASSAGES } from '../passages/passages';
import { Search } from '../search';
import type { End } from '../stop-index';
import { downToMinute, HOUR_SEC, MINUTE_SEC, secondsOf, upToMinute } from '../time';

/** The further searches behind an outlook. Journeys share their ends and stops, so each walk is found once. */
export class Prospects {
  private readonly modes: Mode[];
  private readonly walks = new Map<string, StopLink[]>();
  private readonly returns = new Map<string, number | null>();

  constructor(
    private readonly network: OpenNetwork,
    modes: readonly Mode[],
    private readonly context: PlanningContext,
  ) {
    const asked = modes.filter((mode) => isTimetabled(mode) || mode === 'walk');
    this.modes = asked.some(isTimetabled) ? asked : [...asked, 'bus', 'rail'];
  }

  /**
   * The earliest arrival from the leg's stop, starting in the minute after it has left: by public transport and on
   * foot, or with the vehicle that was to end the journey. Null if there is none today.
   */
  ifMissed(journey: UnsignedOption, leg: Leg): number | null {
    const time = Math.max(downToMinute(this.liveTimes(leg).departAt) + MINUTE_SEC, this.atStopFor(journey, leg));
    const search = this.searchOf(journey, leg.from, journey.legs[journey.legs.length - 1].to, time);
    const lastVehicle = this.lastVehicleLinks(search, journey);
    const byTransit = this.network.transit.bestTime({
      timeType: 'depart',
      time: search.window.from,
      limit: Math.max(this.endOfDay(time), time + LONGEST_WAIT_SEC, secondsOf(journey.arriveAt) + HOUR_SEC),
      access: this.walksAt(search, 'access'),
      egress: [...this.walksAt(search, 'egress'), ...lastVehicle],
      modes: search.transitModes,
      withBike: lastVehicle[0]?.passage.mode === 'cycle',
      live: this.context.live,
      maxVehicles: MOST_VEHICLES,
    });
    const [walk] = search.modes.has('walk') ? onFoot(search, search) : [];
    const arrival = Math.min(byTransit ?? Infinity, search.window.from + (walk?.seconds ?? Infinity));
    return Number.isFinite(arrival) ? arrival : null;
  }

  /** When to leave the destination for the day's last way back by public transport. */
  lastBack(journey: UnsignedOption): number | null {
    const { legs } = journey;
    const time = this.endOfDay(secondsOf(journey.departAt));
    const search = this.searchOf(journey, legs[legs.length - 1].to, legs[0].from, time);
    const key = [time, search.from.lat, search.from.lon, search.to.lat, search.to.lon].join();
    if (!this.returns.has(key)) {
      const last = this.network.transit.bestTime({
        timeType: 'arrive',
        time,
        limit: time - 24 * HOUR_SEC,
        access: this.walksAt(search, 'access'),
        egress: this.walksAt(search, 'egress'),
        modes: search.transitModes,
        live: this.context.live,
        maxVehicles: MOST_VEHICLES,
      });
      this.returns.set(key, last);
    }
    const last = this.returns.get(key) ?? null;
    return last !== null && last >= secondsOf(journey.arriveAt) ? last : null;
  }

  private searchOf({ party }: UnsignedOption, from: LatLon, to: LatLon, time: number): Search {
    const { network, modes, context } = this;
    return new Search(
      network,
      { from, to, time: network.instants.of(time), timeType: 'depart', modes, party },
      context,
    );
  }

  private walksAt(search: Search, end: End): StopLink[] {
    const { lat, lon } = search.pointAt(end);
    const key = [end, lat, lon].join();
    let links = this.walks.get(key);
    if (!links) this.walks.set(key, (links = walkLinks(search, end)));
    return links;
  }

  private lastVehicleLinks(search: Search, { legs }: UnsignedOption): StopLink[] {
    const vehicle = legs.findLast((leg) => leg.mode !== 'walk');
    const lastRide = legs.findLast((leg) => leg.tripId !== null);
    const stop = lastRide && vehicle !== lastRide ? this.network.rides.rideOf(lastRide)?.toStop : undefined;
    if (!vehicle || stop === undefined) return [];
    const passages = PASSAGES[vehicle.mode as PassageMode](search, stretchAt(search, 'egress', stop));
    return passages.map((passage) => stopLink(search, 'egress', stop, passage));
  }

  /** When the traveller reaches a leg's stop, which is after it has gone if the ride before is late enough. */
  private atStopFor({ legs }: UnsignedOption, leg: Leg): number {
    const before = legs.slice(0, legs.indexOf(leg));
    const ride = before.findLast(({ tripId }) => tripId !== null);
    const lateSec = ride ? this.liveTimes(ride).arriveAt - secondsOf(ride.arriveAt) : 0;
    return upToMinute(secondsOf(before[before.length - 1].arriveAt) + lateSec);
  }

  /** By the latest live data, which may be newer than the leg's own. */
  private liveTimes(leg: Leg): { departAt: number; arriveAt: number } {
    const ride = this.network.rides.rideOf(leg);
    const run = ride && this.context.live.get(runKey(ride.trip, ride.day));
    return {
      departAt: secondsOf(leg.departAt) + (run ? (knownDelay(run.departDelaySec[ride.fromPosition]) ?? 0) : 0),
      arriveAt: secondsOf(leg.arriveAt) + (run ? (knownDelay(run.arriveDelaySec[ride.toPosition]) ?? 0) : 0),
    };
  }

  private endOfDay(time: number): number {
    const { timeZone } = this.network.schedule;
    return serviceDayStart(timeZone, serviceDayAt(timeZone, time - SMALL_HOURS_SEC) + 1) + SMALL_HOURS_SEC;
  }
}
