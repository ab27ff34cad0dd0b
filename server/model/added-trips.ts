import { haversineM } from '@/lib/domain/geo';

import { Allowed, type Calls, NONE, type Schedule, type Services, spanOf, type Trips, weekdayBit } from './schedule';

/** Its times count from the trip's start, and never go backwards. */
export interface AddedCall {
  stop: number;
  arriveSec: number;
  departSec: number;
  rules: number;
  sequence: number;
}

/** A trip that live data puts on for one day. */
export interface AddedTrip {
  id: string;
  route: number;
  day: number;
  startSec: number;
  /** The timetabled trip that it copies or replaces, whose facts it shares, or `NONE`. */
  like: number;
  direction: number;
  headsign: string;
  shortName: string;
  /** Null where they are those of `like`. */
  calls: AddedCall[] | null;
}

type Column = Int8Array | Uint8Array | Int32Array | Uint32Array;

function extended<Kind extends Column>(column: Kind, more: readonly number[]): Kind {
  const whole = new (column.constructor as new (length: number) => Kind)(column.length + more.length);
  whole.set(column);
  whole.set(more, column.length);
  return whole;
}

/** Appends a service for each of the days, which runs on that day alone. */
function withSingleDays(services: Services, days: readonly number[]): Services {
  const starts = new Set([...services.spanStartDay, ...days.flatMap((day) => [day, day + 1])]);
  const spanStartDay = Int32Array.from(starts).sort();
  const count = services.count + days.length;
  const weekdays = new Uint8Array(spanStartDay.length * count);
  spanStartDay.forEach((day, span) => {
    const old = spanOf(services.spanStartDay, day) * services.count;
    if (old >= 0) weekdays.set(services.weekdays.subarray(old, old + services.count), span * count);
    if (days.includes(day)) weekdays[span * count + services.count + days.indexOf(day)] = weekdayBit(day);
  });
  return { ...services, count, spanStartDay, weekdays };
}

function distancesAlong({ stops: { lat, lon } }: Schedule, calls: readonly AddedCall[]): number[] {
  let metres = 0;
  return calls.map(({ stop }, position) => {
    const before = calls[position - 1]?.stop ?? stop;
    return Math.round((metres += haversineM(lat[before], lon[before], lat[stop], lon[stop])));
  });
}

function callsWith(schedule: Schedule, added: readonly AddedTrip[]): Calls {
  const { calls } = schedule;
  const more = added.flatMap((trip) => trip.calls ?? []);
  const plain = calls.details.findIndex((detail) => !detail.headsign && !detail.pickupRule && !detail.dropOffRule);
  const column = <Name extends keyof AddedCall>(name: Name): Calls[Name] =>
    extended(
      calls[name],
      more.map((call) => call[name]),
    );
  return {
    count: calls.count + more.length,
    stop: column('stop'),
    arriveSec: column('arriveSec'),
    departSec: column('departSec'),
    rules: column('rules'),
    sequence: column('sequence'),
    details: calls.details,
    detail: extended(
      calls.detail,
      more.map(() => plain),
    ),
    shapePoint: extended(
      calls.shapePoint,
      more.map(() => NONE),
    ),
    distanceM: extended(
      calls.distanceM,
      added.flatMap((trip) => distancesAlong(schedule, trip.calls ?? [])),
    ),
  };
}

/** The schedule with trips appended, so that every index into it keeps its meaning. */
export function withAddedTrips(schedule: Schedule, added: readonly AddedTrip[]): Schedule {
  const { trips, services, stops, calls } = schedule;
  const days = [...new Set(added.map(({ day }) => day))];
  const headsigns = [...trips.headsigns];
  let nextCall = calls.count;
  const column = <Name extends Exclude<keyof Trips, 'count' | 'id' | 'shortName' | 'headsigns'>>(
    name: Name,
    valueOf: (trip: AddedTrip) => number,
  ): Trips[Name] => extended(trips[name], added.map(valueOf));
  const headsignOf = ({ headsign, calls: own, like }: AddedTrip): number =>
    headsign || own ? headsigns.push(headsign || stops.name[own?.at(-1)?.stop ?? NONE]) - 1 : trips.headsign[like];

  return {
    ...schedule,
    services: withSingleDays(services, days),
    calls: callsWith(schedule, added),
    trips: {
      count: trips.count + added.length,
      id: trips.id.concat(added.map(({ id }) => id)),
      shortName: trips.shortName.concat(added.map(({ shortName }) => shortName)),
      headsigns,
      headsign: column('headsign', headsignOf),
      route: column('route', ({ route }) => route),
      service: column('service', ({ day }) => services.count + days.indexOf(day)),
      startSec: column('startSec', ({ startSec }) => startSec),
      direction: column('direction', ({ direction }) => direction),
      firstCall: column('firstCall', ({ calls: own, like }) =>
        own ? (nextCall += own.length) - own.length : trips.firstCall[like],
      ),
      callCount: column('callCount', ({ calls: own, like }) => own?.length ?? trips.callCount[like]),
      wheelchair: column('wheelchair', ({ like }) => trips.wheelchair[like] ?? Allowed.unknown),
      bikes: column('bikes', ({ like }) => trips.bikes[like] ?? Allowed.unknown),
      shiftSec: column('shiftSec', () => 0),
      daysEarlier: column('daysEarlier', () => 0),
      headwaySec: column('headwaySec', () => 0),
      block: column('block', () => NONE),
      sameAs: column('sameAs', () => NONE),
    },
  };
}
