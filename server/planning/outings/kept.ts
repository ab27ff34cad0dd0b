import type { Mode } from '@/lib/domain/mode';

import { Bill } from '../../fares/bill';
import { FREE_LEG } from '../../fares/price-lines';
import type { Itinerary } from '../itinerary';
import type { PlanQuery, PlanRequest } from '../request';
import { type Service, type StreetLeg, StreetPath } from '../streets/street-path';

// A car, a bike or a club car is kept: whoever takes one out brings it back, and nobody else has one on the way back.

export function isKept(mode: Mode): boolean {
  return mode === 'car' || mode === 'cycle' || mode === 'car_club';
}

/** A journey's paths from its first to its last. */
function pathsOf({ access, egress }: Itinerary): StreetPath[] {
  return egress ? [access, egress] : [access];
}

function keptModes(paths: readonly StreetPath[]): string {
  const modes = paths.map(({ mode }) => (isKept(mode) ? mode : ''));
  return modes.some((mode) => mode !== '') ? modes.join() : '';
}

/** Ways out with one key leave the same vehicles in the same places. It is empty for those that take none. */
export function keptKeyOf(out: Itinerary): string {
  const places = pathsOf(out).flatMap(({ mode, vehicle }) =>
    vehicle && isKept(mode) ? [vehicle.service?.operator?.id, vehicle.from, vehicle.to] : [],
  );
  return places.length > 0 ? keptModes(pathsOf(out)) + JSON.stringify(places) : '';
}

/** Whether a way back, planned with `vehiclesAfter`, uses each vehicle where the way out did, and no other. */
export function bringsBack(out: Itinerary, back: Itinerary): boolean {
  return keptModes(pathsOf(out)) === keptModes(pathsOf(back).reverse());
}

/** Where a way out leaves its vehicles. A bike that goes aboard is still with its rider, so it is not parked. */
export function vehiclesAfter(out: Itinerary): Pick<PlanQuery, 'parked' | 'hired'> {
  const { mode, vehicle } = out.access;
  const isParked = mode === 'car' || (mode === 'cycle' && out.egress?.mode !== 'cycle');
  return {
    parked: vehicle && isParked ? { lat: vehicle.to.lat, lon: vehicle.to.lon, mode } : null,
    hired: pathsOf(out).find((path) => path.mode === 'car_club')?.vehicle ?? undefined,
  };
}

type Paths = Pick<Itinerary, 'access' | 'egress'>;

interface Drive {
  path: StreetPath;
  leg: StreetLeg & { service: Service };
  departAt: number;
}

/** A journey has one car at most. */
function driveOf({ access, egress, departAt, egressAt }: Itinerary): Drive | null {
  const path = [access, egress].find((each) => each?.mode === 'car' || each?.mode === 'car_club');
  const service = path?.vehicle?.service;
  if (!path?.vehicle || !service) return null;
  const startAt = path === access ? departAt : egressAt;
  return { path, leg: { ...path.vehicle, service }, departAt: startAt + (path.before?.seconds ?? 0) };
}

function withDrive({ access, egress }: Itinerary, { path, leg }: Drive, changes: Partial<StreetLeg>): Paths {
  const changed = new StreetPath(path.stop, path.changeSec, path.before, { ...leg, ...changes }, path.after);
  return path === access ? { access: changed, egress } : { access, egress: changed };
}

/**
 * Two journeys' paths, with their car priced for the time that it really stands. A club car is one hire, which is booked
 * and paid for with the way out. Its parking is no part of that, and is paid on driving off.
 */
export function pathsForStay({ network }: PlanRequest, out: Itinerary, back: Itinerary): [Paths, Paths] {
  const [there, home] = [driveOf(out), driveOf(back)];
  if (!there || !home) return [out, back].map(({ access, egress }) => ({ access, egress })) as [Paths, Paths];
  const stay = { from: there.departAt + there.leg.seconds, until: home.departAt };
  const returnedAt = home.departAt + home.leg.seconds;
  const whole = { seconds: returnedAt - there.departAt, distanceM: there.leg.distanceM + home.leg.distanceM };
  const kept = { staySec: stay.until - stay.from, whole };
  if (there.leg.service.mode === 'car') return [withDrive(out, there, { kept }), withDrive(back, home, {})];

  const carPark = network.parking.carParkAt(there.leg.to);
  const parkingPence = carPark ? network.parking.penceAt(carPark, stay) : 0;
  const price =
    parkingPence === 0
      ? { ...FREE_LEG, priceKind: 'included' as const }
      : Bill.itemised((bill) =>
          parkingPence === null ? (bill.isWhole = false) : bill.add('parking', 1, parkingPence, carPark?.name),
        );
  const { instants } = network;
  const hire = {
    from: instants.of(there.departAt),
    until: instants.of(returnedAt),
    distanceM: Math.round(whole.distanceM),
  };
  const hired = ({ leg: { service } }: Drive): Service => ({ ...service, facts: { ...service.facts, hire } });
  return [
    withDrive(out, there, { kept, service: hired(there) }),
    withDrive(back, home, { service: { ...hired(home), fare: () => price } }),
  ];
}
