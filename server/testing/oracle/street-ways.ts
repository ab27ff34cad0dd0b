// Every way over the streets between two points, worked out one at a time from the manual's rules. It shares only the
// point-to-point street router and the fare tables with the planner.
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { distanceM, type LatLon } from '@/lib/domain/geo';
import { type Party, partySize } from '@/lib/domain/journey/party';
import { travellersOf } from '@/lib/domain/journey/travellers';
import type { Mode } from '@/lib/domain/mode';
import { Region } from '@/lib/domain/region/region';

import { priceJourneys } from '../../fares/price-journeys';
import type { HireFleet, HireStation } from '../../model/hire';
import { serviceDayAt, serviceDayStart } from '../../model/service-day';
import type { Span } from '../../model/span';
import type { PlanningData } from '../../planning/planning-data';
import { StreetRouter } from '../../routing/streets/street-router';

export interface StreetWay {
  mode: Mode;
  seconds: number;
  /** Infinity when it is not known. */
  pence: number;
  /** When it may be started. */
  hours: Span[];
}

export interface Who {
  modes: readonly Mode[];
  party: Party;
  now: number;
  time: number;
  hire: readonly HireFleet[];
}

const MINUTE = 60;
const ALWAYS = [{ from: -Infinity, until: Infinity }];

const inMinutes = (seconds: number): number => MINUTE * Math.max(1, Math.ceil(seconds / MINUTE));
const km = (metres: number): number => Math.round(metres / 100) / 10;
const clockSec = (time: string): number => 3600 * Number(time.split(':')[0]) + MINUTE * Number(time.split(':')[1]);

export class StreetWays {
  private readonly streets: StreetRouter;
  private readonly region: Region;

  constructor(private readonly data: PlanningData) {
    this.streets = new StreetRouter(data.streets);
    this.region = new Region(data.boundaries);
  }

  /** `part` says which part of a journey lies between the two. */
  between(from: LatLon, to: LatLon, part: 'first' | 'last' | 'whole', who: Who): StreetWay[] {
    const { modes, party } = who;
    const isUncapped = modes.every((mode) => mode === 'walk' || mode === 'cycle');
    const longestRide = MINUTE * (part !== 'whole' ? 45 : isUncapped ? Infinity : 120);
    const crowM = distanceM(from, to);
    const ways: StreetWay[] = [];
    const add = (mode: Mode, seconds: number, pence = 0, hours = ALWAYS): unknown =>
      ways.push({ mode, seconds, pence, hours });

    if (modes.includes('walk')) {
      const seconds = crowM < 4000 || isUncapped ? this.walkSec(from, to, Infinity) : Infinity;
      if (seconds <= 45 * MINUTE || (isUncapped && seconds < Infinity)) add('walk', seconds);
    } else if (part !== 'whole' && this.walkSec(from, to) < Infinity) add('walk', this.walkSec(from, to));

    const ride = modes.includes('cycle') && crowM < 5 * longestRide ? this.streets.route('cycle', from, to) : null;
    if (ride && ride.seconds + 2 * MINUTE <= longestRide) add('cycle', inMinutes(ride.seconds + 2 * MINUTE));

    const drive = this.streets.route('drive', from, to);
    const { car } = this.data.services;
    const canDrive = (seats: number): boolean => partySize(party) <= seats && party.adults + party.busPass > 0;
    if (drive && modes.includes('car') && part !== 'last' && canDrive(car.seats)) {
      add(
        'car',
        inMinutes(drive.seconds + 3 * MINUTE),
        Math.round(km(drive.distanceM) * car.runningCostPerKmPence) + this.parkingPence(to),
      );
    }
    if (drive && modes.includes('taxi')) ways.push(...this.byTaxi(from, to, drive, who));
    if (drive && modes.includes('drt')) ways.push(...this.byDrt(from, to, drive.seconds, who));

    const isCounted = who.time < who.now + 3 * 3600;
    for (const { mode, stations, minimumMinutes } of who.hire.filter((fleet) => modes.includes(fleet.mode))) {
      const wanted = mode === 'car_club' ? 1 : partySize(party);
      const near = (point: LatLon): HireStation[] => stations.filter((station) => distanceM(station, point) <= 800);
      for (const start of near(from)) {
        const [stock] = start.stock.filter(
          ({ count, seats }) => (count >= wanted || !isCounted) && (mode === 'bike_hire' || canDrive(seats)),
        );
        const firstSec = stock ? this.walkSec(from, start) : Infinity;
        if (!stock?.tariff || firstSec === Infinity) continue;
        const { byTime, byDistance } = stock.tariff;
        const pence = (minutes: number, metres: number): number =>
          [
            ...byTime.map((band) => [band, Math.max(minutes, minimumMinutes)] as const),
            ...byDistance.map((band) => [band, km(metres)] as const),
          ].reduce(
            (sum, [band, used]) => sum + Math.round(wanted * Math.ceil(used / band.interval) * band.ratePence),
            0,
          );

        const byCar = mode === 'car_club' ? this.streets.route('drive', start, to) : null;
        if (byCar) {
          const seconds = inMinutes(byCar.seconds + 5 * MINUTE);
          const hours = [{ from: inMinutes(who.now + 10 * MINUTE) - firstSec, until: Infinity }];
          add(mode, firstSec + seconds, pence((2 * seconds) / MINUTE - 5, 2 * byCar.distanceM), hours);
        }
        for (const dock of mode === 'bike_hire' ? near(to) : []) {
          const hasRoom = dock.docks === null || dock.docks >= wanted || (!isCounted && dock.stock.length > 0);
          const byBike = dock !== start && hasRoom ? this.streets.route('cycle', start, dock) : null;
          const [seconds, lastSec] = [
            byBike ? inMinutes(byBike.seconds + 2 * MINUTE) : Infinity,
            this.walkSec(dock, to),
          ];
          if (byBike && seconds <= longestRide && lastSec < Infinity)
            add(mode, firstSec + seconds + lastSec, pence(seconds / MINUTE, byBike.distanceM));
        }
      }
    }
    return ways;
  }

  private walkSec(from: LatLon, to: LatLon, longestM = 800): number {
    const walk = distanceM(from, to) <= longestM ? this.streets.route('walk', from, to) : null;
    if (!walk || walk.distanceM > longestM || (longestM < Infinity && walk.seconds > 750)) return Infinity;
    return walk.distanceM < 15 ? 0 : inMinutes(walk.seconds);
  }

  /** The stay is not known, so only a price for the day is. */
  private parkingPence(point: LatLon): number {
    const { parkAndRide, parkingZones } = this.data.services;
    const holds = (corners: LatLon[]): boolean =>
      booleanPointInPolygon([point.lon, point.lat], {
        type: 'Polygon',
        coordinates: [[...corners, corners[0]].map(({ lat, lon }) => [lon, lat])],
      });
    const carPark =
      parkAndRide.find((site) => distanceM(site, point) <= 250) ?? parkingZones.find(({ outline }) => holds(outline));
    return !carPark
      ? 0
      : carPark.tariff?.perHourPence === undefined
        ? (carPark.tariff?.dayPence ?? Infinity)
        : Infinity;
  }

  /** The same hours on each of the days around the search, none of which has a change of the clocks. */
  private daily({ time, now }: Who, fromSec: number, untilSec: number, noticeSec: number): Span[] {
    const { timeZone } = this.data.timetable.schedule;
    return [-2, -1, 0, 1, 2]
      .map((days) => serviceDayStart(timeZone, serviceDayAt(timeZone, time) + days))
      .map((midnight) => ({
        from: Math.max(midnight + fromSec, inMinutes(now + noticeSec)),
        until: MINUTE * Math.floor((midnight + untilSec) / MINUTE),
      }))
      .filter(({ from, until }) => from <= until);
  }

  private byTaxi(from: LatLon, to: LatLon, drive: { seconds: number; distanceM: number }, who: Who): StreetWay[] {
    const area = this.region.locate(from) ?? this.region.locate(to);
    const seconds = inMinutes(drive.seconds + MINUTE);
    const firms = this.data.services.taxis.filter(
      ({ areas, seats }) => area && areas.includes(area.code) && seats >= partySize(who.party),
    );
    return firms.flatMap(({ tariff }): StreetWay[] => {
      const way = (pence: number, fromSec: number, untilSec: number): StreetWay => ({
        mode: 'taxi',
        seconds,
        pence: Math.max(pence, tariff?.minimumPence ?? 0),
        hours: this.daily(who, fromSec, untilSec - MINUTE, 10 * MINUTE),
      });
      if (!tariff) return [way(Infinity, 0, 86_400)];
      const pence =
        tariff.basePence +
        Math.round(km(drive.distanceM) * tariff.perKmPence) +
        Math.round((seconds / MINUTE) * tariff.perMinutePence);
      if (!tariff.night) return [way(pence, 0, 86_400)];
      const [dusk, dawn] = [tariff.night.from, tariff.night.to].map(clockSec);
      return [
        way(pence, dawn, dusk),
        way(pence + Math.round((pence * tariff.night.extraPercent) / 100), dusk, 86_400 + dawn),
      ];
    });
  }

  /** For services that run daily within one zone, as the sample's do. */
  private byDrt(from: LatLon, to: LatLon, driveSec: number, who: Who): StreetWay[] {
    const { flex, fares, timetable } = this.data;
    return flex
      .flatMap(({ trips }) => trips)
      .flatMap(({ calls: [call], duration, feedId, route }): StreetWay[] => {
        const holds = ({ lat, lon }: LatLon): boolean =>
          booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates: call.place.zone ?? [] });
        if (!holds(from) || !holds(to)) return [];
        const seconds = Math.round(driveSec * duration.factor + duration.offsetSec);
        const ride = {
          feedId,
          routeId: route.id,
          fromId: call.place.id,
          toId: call.place.id,
          departAt: who.time,
          arriveAt: who.time,
        };
        const pence =
          priceJourneys({ fares, schedule: timetable.schedule }, [[ride]], travellersOf(who.party))[0][0].pricePence ??
          Infinity;
        const hours = this.daily(
          who,
          call.fromSec,
          call.untilSec - seconds,
          MINUTE * (call.pickupRule?.noticeMin ?? 10),
        );
        return [{ mode: 'drt', seconds: inMinutes(seconds), pence, hours }];
      });
  }
}
