import { distanceM } from '@/lib/domain/geo';
import type { NamedPoint } from '@/lib/domain/places/place';
import type { Leg, LegPrice } from '@/lib/domain/journey/journey';
import { partySize } from '@/lib/domain/journey/party';

import { Bill } from '../../fares/bill';
import { chargeHire } from '../../fares/hire-price';
import { secondsAt, TOP_KMH } from '../../model/streets/speeds';
import type { HireFleet, HireMode, HireStation, HireStock } from '../../model/hire';
import type { Travel } from '../../routing/streets/street-route';
import type { PlanRequest } from '../request';
import { flatRate, type Offered } from '../streets/fan';
import type { Service, StreetLeg } from '../streets/street-path';
import type { StreetSearch } from '../streets/street-search';
import { HOUR_SEC, MINUTE_SEC, NOTICE_SEC, secondsOf, upToMinute } from '../time';
import { canDrive, drivesToPark } from './car';
import { type StreetModeRules, travelOf, unavailable } from './mode';
import { LONGEST_RIDE_SEC, longestRideSec } from './own-power';

/** Unlocking and locking together. It is a part of the leg's time, and of the time that is charged for. */
const HANDOVER_SEC: Record<HireMode, number> = { bike_hire: 2 * MINUTE_SEC, car_club: 5 * MINUTE_SEC };
/** What is at a station now says nothing of what will be there after this long. */
const COUNTS_HOLD_SEC = 3 * HOUR_SEC;
/** A feed may move a station a little without its being another. */
const SAME_STATION_M = 30;
const FURTHEST_M = 1_000_000;

/** A leg, with the whole hire where a club car's way back is known. */
type Hired = Travel & { kept?: { whole: Travel } };
type Hirer = Pick<PlanRequest, 'context' | 'party' | 'travellers' | 'staySec' | 'arrangedAt'>;

/** One fleet, as one party would find it at one time. */
export class Hire {
  private readonly isCounted: boolean;
  private readonly wanted: number;

  constructor(
    readonly fleet: HireFleet,
    private readonly request: Hirer,
    time: number,
  ) {
    this.isCounted = time < request.context.now / 1000 + COUNTS_HOLD_SEC;
    this.wanted = fleet.mode === 'car_club' ? 1 : partySize(request.party);
  }

  static of(mode: HireMode, request: Hirer, time: number): Hire[] {
    const { hire, now } = request.context;
    return hire
      .filter((fleet) => fleet.mode === mode && now <= fleet.staleAt)
      .map((fleet) => new Hire(fleet, request, time));
  }

  /** A bike for everyone, or one car with a seat for everyone. */
  canTake(station: HireStation): boolean {
    return this.stockAt(station).reduce((sum, { count }) => sum + count, 0) >= this.wanted;
  }

  canReturn({ docks, stock }: HireStation): boolean {
    return docks === null || docks >= this.wanted || (!this.isCounted && stock.length > 0);
  }

  price(station: HireStation, leg: Hired): LegPrice {
    return Bill.itemised((bill) => this.charge(bill, this.stockAt(station), leg));
  }

  /** No drive longer than this costs less than a price, at any of the fleet's tariffs and the top speed. */
  reachM(pence: number): number {
    const byTariff = new Map(this.fleet.stations.flatMap(({ stock }) => stock.map((each) => [each.tariff, each])));
    const stock = [...byTariff.values()].map((each) => ({ ...each, count: this.wanted }));
    for (let distanceM = 0; distanceM < FURTHEST_M; distanceM = Math.max(1000, 1.5 * distanceM)) {
      const seconds = HANDOVER_SEC[this.fleet.mode] + secondsAt(TOP_KMH.drive, distanceM);
      const { pricePence } = Bill.itemised((bill) => this.charge(bill, stock, { seconds, distanceM }));
      if ((pricePence ?? Infinity) >= pence) return distanceM;
    }
    return Infinity;
  }

  /** A club car is also charged for the stay, where that is known, and for the drive back to its bay. */
  private charge(bill: Bill, stock: readonly HireStock[], leg: Hired): void {
    const { mode, minimumMinutes } = this.fleet;
    const isCar = mode === 'car_club';
    const seconds = isCar ? 2 * leg.seconds - HANDOVER_SEC[mode] + (this.request.staySec ?? 0) : leg.seconds;
    const use = leg.kept?.whole ?? { seconds, distanceM: (isCar ? 2 : 1) * leg.distanceM };
    chargeHire(bill, stock, this.wanted, { ...use, minimumMinutes });
  }

  serviceFrom(station: HireStation): Service {
    const { mode, operator } = this.fleet;
    const stock = this.stockAt(station);
    const noticeUntil = upToMinute(this.request.arrangedAt + NOTICE_SEC);
    return {
      mode,
      operator,
      facts: { stationId: station.id, availabilityUnknown: !this.isCounted },
      hours: mode === 'car_club' ? [{ from: noticeUntil, until: Infinity }] : undefined,
      handlingSec: HANDOVER_SEC[mode],
      isDriven: false,
      charge: (bill, leg) => this.charge(bill, stock, leg),
    };
  }

  private stockAt({ stock }: HireStation): HireStock[] {
    const fit =
      this.fleet.mode === 'car_club' ? stock.filter(({ seats }) => canDrive(seats, this.request.travellers)) : stock;
    return this.isCounted ? fit : fit.map((each) => ({ ...each, count: this.wanted }));
  }
}

function reprice(mode: HireMode, leg: Leg, request: PlanRequest): LegPrice {
  const { party } = request;
  const hire = Hire.of(mode, request, secondsOf(leg.departAt)).find(
    ({ fleet }) => fleet.operator.id === leg.operatorId,
  );
  const station = hire?.fleet.stations.find(({ id }) => id === leg.stationId);
  if (!hire || !station)
    throw unavailable(leg, 'no_vehicle', `${leg.operatorName} can't say what is at ${leg.fromName} just now.`);
  if (!hire.canTake(station)) {
    const size = partySize(party);
    if (mode === 'car_club' && station.stock.some(({ count }) => count > 0)) {
      const why = canDrive(size, request.travellers)
        ? `No car at ${station.name} has ${size} seats.`
        : 'A club car needs an adult to drive it.';
      throw unavailable(leg, 'seats', why);
    }
    const lack = mode === 'car_club' ? 'is no car' : size === 1 ? 'is no bike' : `are fewer than ${size} bikes`;
    throw unavailable(leg, 'no_vehicle', `There ${lack} left at ${station.name}.`);
  }
  const hasRoom = hire.fleet.stations.some((dock) => distanceM(dock, leg.to) <= SAME_STATION_M && hire.canReturn(dock));
  if (mode === 'bike_hire' && !hasRoom)
    throw unavailable(leg, 'no_dock', `There is no room to return a bike at ${leg.toName}.`);
  const whole = leg.hire && { ...leg.hire, seconds: secondsOf(leg.hire.until) - secondsOf(leg.hire.from) };
  return hire.price(station, { ...travelOf(leg), kept: whole && { whole } });
}

/** A ride, and the walk between it and the door. The price goes with the time on the bike. */
interface BikeRide {
  walk: StreetLeg | null;
  vehicle: StreetLeg;
}

function beats(a: BikeRide, b: BikeRide): boolean {
  const extraSec = a.vehicle.seconds - b.vehicle.seconds;
  return extraSec <= 0 && extraSec + (a.walk?.seconds ?? 0) <= (b.walk?.seconds ?? 0);
}

function bikePaths(search: StreetSearch, hire: Hire): Offered[] {
  const { stations, operator } = hire.fleet;
  const isTaking = search.end === 'access';
  const suits = (station: HireStation, takes: boolean): boolean =>
    takes ? hire.canTake(station) : hire.canReturn(station);
  const services: Service[] = [];
  const toStations = new Map<NamedPoint, BikeRide[]>();
  for (const { place: near, walk } of search.nearDoor(stations).filter(({ place }) => suits(place, isTaking))) {
    const at = stations.indexOf(near);
    for (const ride of search.request.network.depots.ridesBetween(
      operator.id,
      stations,
      at,
      isTaking,
      LONGEST_RIDE_SEC,
    )) {
      const far = stations[ride.site];
      if (far === near || !suits(far, !isTaking)) continue;
      const start = isTaking ? at : ride.site;
      const vehicle = search.leg((services[start] ??= hire.serviceFrom(stations[start])), near, far, ride);
      if (vehicle.seconds > longestRideSec(search)) continue;
      const [own, others] = [{ walk, vehicle }, toStations.get(far) ?? []];
      if (others.some((other) => beats(other, own))) continue;
      toStations.set(far, [...others.filter((other) => !beats(own, other)), own]);
    }
  }

  return [...toStations].flatMap(([station, rides]) => {
    const walks = search.walksFrom(station);
    return rides.map(({ walk, vehicle }) => search.thenOnFoot(walk, vehicle, station, walks));
  });
}

export const bikeHire: StreetModeRules = {
  tier: 'hired',
  streets: 'cycle',
  paths: (search) =>
    Hire.of('bike_hire', search.request, search.request.window.from).flatMap((hire) => bikePaths(search, hire)),
  reprice: (leg, request) => reprice('bike_hire', leg, request),
};

function clubCarPaths(search: StreetSearch, hire: Hire): Offered[] {
  const { network } = search.request;
  const bays = hire.fleet.stations.filter((bay) => hire.canTake(bay));
  if (search.end === 'access') {
    return search.nearDoor(bays).map(({ place, walk }) => {
      const leastPence = hire.price(place, { seconds: HANDOVER_SEC.car_club, distanceM: 0 }).pricePence ?? 0;
      return drivesToPark(search, hire.serviceFrom(place), place, walk, flatRate(leastPence));
    });
  }
  const sites = network.depots.sitesOf(hire.fleet.operator.id, hire.fleet.stations);
  return network.streets.trips('drive', search.door, sites, false, search.driveLimit).flatMap((trip) => {
    const bay = hire.fleet.stations[trip.site];
    if (!hire.canTake(bay)) return [];
    const drive = search.leg(hire.serviceFrom(bay), search.door, bay, trip);
    return search.thenOnFoot(null, drive, bay, search.walksFrom(bay));
  });
}

/** From where a drive left a club car, which is the door or a stop, back to its bay. */
function pathsToBay(search: StreetSearch, { from: bay, to: left, service: hired }: StreetLeg): Offered[] {
  const route = search.request.network.streets.route('drive', left, bay);
  if (!route || !hired) return [];
  const service = { ...hired, facts: { ...hired.facts, bookable: false }, hours: undefined, charge: undefined };
  if (search.end === 'access') {
    return [search.thenOnFoot(null, search.leg(service, search.door, bay, route), bay, search.walksFrom(bay))];
  }
  const drive = search.leg(service, bay, left, route);
  return search.nearDoor([bay]).map(({ walk }) => search.thenOnFoot(walk, drive, left, search.walksFrom(left)));
}

export const carClub: StreetModeRules = {
  tier: 'hired',
  streets: 'drive',
  paths(search) {
    const { request } = search;
    if (request.query.hired) return pathsToBay(search, request.query.hired);
    return Hire.of('car_club', request, request.window.from).flatMap((hire) => clubCarPaths(search, hire));
  },
  reachM: (request, pence) =>
    request.query.hired
      ? Infinity
      : Math.max(...Hire.of('car_club', request, request.window.from).map((hire) => hire.reachM(pence))),
  reprice: (leg, request) => reprice('car_club', leg, request),
};
