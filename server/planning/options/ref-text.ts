import { crc32 } from 'node:zlib';

import type { Schedule } from '../../model/schedule';
import type { Itinerary } from '../itinerary';
import type { StreetLegMode, StreetPath } from '../streets/street-path';
import { lineOf } from '../transit/lines';

// A ref is `1.ACCESS.RIDE….EGRESS`, or `1.PATH.TIME` from door to door, with `1r` for a re-plan. It names a ride by its
// time, its two stops and its line, which outlast a feed's trip ids. Every name is a short hash, in letters and digits.

const LETTERS = { walk: 'w', drt: 'd', taxi: 't', bike_hire: 'h', car_club: 'k', cycle: 'b', car: 'c' } as const;
const REF = /^1(r?)\.([a-z](?:[0-9a-z]{4})?)((?:\.[0-9a-z]{23}){1,20})?\.([0-9a-z]{1,7})$/;

export interface PathRef {
  mode: StreetLegMode;
  /** As `nameOfPath` gives it. */
  name: string;
}

export interface RideRef {
  departAt: number;
  fromStop: string;
  toStop: string;
  line: string;
}

export type Ref = { isReplan: boolean; access: PathRef } & (
  { rides: RideRef[]; egress: PathRef } | { rides: null; departAt: number }
);

function hashOf(text: string, length: number): string {
  return (crc32(text) % 36 ** length).toString(36).padStart(length, '0');
}

function timeText(instant: number): string {
  return Math.floor(instant).toString(36).padStart(7, '0');
}

export function nameOfStop({ stops }: Schedule, stop: number): string {
  return hashOf(stops.id[stop], 6);
}

export function nameOfLine(schedule: Schedule, trip: number): string {
  return hashOf(lineOf(schedule, schedule.trips.route[trip]), 4);
}

/** Its mode, and for a vehicle with an operator, whose it is and the public places where it is taken and left. */
export function nameOfPath({ mode, vehicle }: StreetPath): string {
  const service = vehicle?.service;
  if (!vehicle || !service?.operator) return LETTERS[mode];
  const { stationId, routeId } = service.facts ?? {};
  return (
    LETTERS[mode] +
    hashOf([service.operator.id, service.rate, stationId, routeId, vehicle.from.name, vehicle.to.name].join(), 4)
  );
}

export function refOf(schedule: Schedule, { access, rides, egress, departAt }: Itinerary, isReplan: boolean): string {
  const vehicles = rides.flatMap((ride, index) => {
    if (ride.staysAboard) return [];
    let last = index;
    while (rides[last + 1]?.staysAboard) last++;
    const stops = nameOfStop(schedule, ride.fromStop) + nameOfStop(schedule, rides[last].toStop);
    return timeText(ride.departAt) + stops + nameOfLine(schedule, ride.trip);
  });
  return [
    isReplan ? '1r' : '1',
    nameOfPath(access),
    ...vehicles,
    egress ? nameOfPath(egress) : timeText(departAt),
  ].join('.');
}

function pathOf(name: string): PathRef | null {
  const mode = (Object.keys(LETTERS) as StreetLegMode[]).find((each) => LETTERS[each] === name[0]);
  return mode ? { mode, name } : null;
}

/** Null if it is damaged. */
export function readRef(text: string): Ref | null {
  const [, replan, first = '', rides, last = ''] = REF.exec(text) ?? [];
  const [access, egress] = [pathOf(first), pathOf(last)];
  const isReplan = replan === 'r';
  if (!access) return null;
  if (!rides) return { isReplan, access, rides: null, departAt: parseInt(last, 36) };
  const rideOf = (ride: string): RideRef => ({
    departAt: parseInt(ride.slice(0, 7), 36),
    fromStop: ride.slice(7, 13),
    toStop: ride.slice(13, 19),
    line: ride.slice(19),
  });
  return egress && { isReplan, access, rides: rides.slice(1).split('.').map(rideOf), egress };
}
