import type { LegPrice } from '@/lib/domain/journey/journey';
import { ONE_ADULT, type Party } from '@/lib/domain/journey/party';

import type { TripRide } from '../fares/fare-ride';
import { priceRides } from '../fares/price-rides';
import type { FaresSource } from '../feeds/gtfs/fares/read-fares';
import { type Gtfs, readGtfs } from '../feeds/gtfs/read-gtfs';
import { dayOfDate, type Schedule } from '../model/schedule';
import { serviceDayStart } from '../model/service-day';
import { gtfsOf } from './timetable-text';

const A_SUMMER_TUESDAY = dayOfDate('2027-06-01');

/** Rides are written `X62 Peebles Galashiels`, with `aboard` after one that stays aboard. */
export interface PricedNetwork extends Gtfs {
  rides(texts: readonly string[]): TripRide[];
  price(texts: readonly string[], party?: Party): LegPrice[];
  /** Each leg as its pence, `about 240`, `included` or `unknown`. */
  describe(texts: readonly string[], party?: Party): (number | string)[];
}

/** The first ride between two stops that pass a test each, on a route that passes another. */
export function firstRide(
  { trips, calls, timeZone }: Schedule,
  is: { from(stop: number): boolean; to(stop: number): boolean; route?(route: number): boolean },
): TripRide {
  for (let trip = 0; trip < trips.count; trip++) {
    if (is.route?.(trips.route[trip]) === false) continue;
    const first = trips.firstCall[trip];
    const stops = [...calls.stop.subarray(first, first + trips.callCount[trip])];
    const fromPosition = stops.findIndex(is.from);
    const toPosition = stops.findIndex((stop, position) => position > fromPosition && is.to(stop));
    if (fromPosition === -1 || toPosition === -1) continue;
    const start = serviceDayStart(timeZone, A_SUMMER_TUESDAY) + trips.startSec[trip];
    const departAt = start + calls.departSec[first + fromPosition];
    return { trip, fromPosition, toPosition, departAt, arriveAt: start + calls.arriveSec[first + toPosition] };
  }
  throw new Error('No trip makes that ride');
}

export async function faresOf(
  timetable: string,
  { files, fares }: { files?: Record<string, string>; fares?: FaresSource },
): Promise<PricedNetwork> {
  const gtfs = await readGtfs([{ id: 'test', files: gtfsOf(timetable, { files }), fares }]);
  const { routes, stops } = gtfs.schedule;
  const rides = (texts: readonly string[]): TripRide[] =>
    texts.map((text) => {
      const [line, from, to, aboard] = text.split(' ');
      const ride = firstRide(gtfs.schedule, {
        route: (route) => routes[route].name === line,
        from: (stop) => stops.name[stop] === from,
        to: (stop) => stops.name[stop] === to,
      });
      return { ...ride, staysAboard: aboard !== undefined };
    });
  const price = (texts: readonly string[], party = ONE_ADULT): LegPrice[] =>
    priceRides(gtfs.fares, gtfs.schedule, rides(texts), party);
  const describeLeg = ({ pricePence, priceKind }: LegPrice): number | string => {
    if (priceKind === 'estimate') return `about ${pricePence}`;
    return priceKind === 'exact' && pricePence !== null ? pricePence : priceKind;
  };
  return { ...gtfs, rides, price, describe: (texts, party) => price(texts, party).map(describeLeg) };
}
