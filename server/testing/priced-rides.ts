import type { LegPrice } from '@/lib/domain/journey/journey';
import { ONE_ADULT, type Party } from '@/lib/domain/journey/party';
import { type Traveller, travellersOf } from '@/lib/domain/journey/travellers';

import { priceJourneys } from '../fares/price-journeys';
import type { TripRide } from '../fares/rides/fare-ride';
import type { FaresSources } from '../feeds/gtfs/fares/read-fares';
import type { GtfsOptions } from '../feeds/gtfs/feed';
import { type Gtfs, readGtfs } from '../feeds/gtfs/read-gtfs';
import { dayOfDate, type Schedule } from '../model/schedule';
import { serviceDayStart } from '../model/service-day';
import { gtfsOf, type TextOptions } from './timetable-text';

const A_SUMMER_TUESDAY = '2027-06-01';

type Who = Party | Traveller[];

/**
 * Rides are written `X62 Peebles Galashiels`, then `aboard` for one that stays aboard, and a date for one on another
 * day. A `|` on its own comes before the way back.
 */
export interface PricedNetwork extends Gtfs {
  rides(texts: readonly string[]): TripRide[];
  price(texts: readonly string[], who?: Who): LegPrice[];
  /** Each leg as its pence, `about 240`, `included` or `unknown`. */
  describe(texts: readonly string[], who?: Who): (number | string)[];
}

/** The first ride between two stops that pass a test each, on a route that passes another. */
export function firstRide(
  { trips, calls, timeZone }: Schedule,
  is: { from(stop: number): boolean; to(stop: number): boolean; route?(route: number): boolean },
  date = A_SUMMER_TUESDAY,
): TripRide {
  for (let trip = 0; trip < trips.count; trip++) {
    if (is.route?.(trips.route[trip]) === false) continue;
    const first = trips.firstCall[trip];
    const stops = [...calls.stop.subarray(first, first + trips.callCount[trip])];
    const fromPosition = stops.findIndex(is.from);
    const toPosition = stops.findIndex((stop, position) => position > fromPosition && is.to(stop));
    if (fromPosition === -1 || toPosition === -1) continue;
    const start = serviceDayStart(timeZone, dayOfDate(date)) + trips.startSec[trip];
    const departAt = start + calls.departSec[first + fromPosition];
    return { trip, fromPosition, toPosition, departAt, arriveAt: start + calls.arriveSec[first + toPosition] };
  }
  throw new Error('No trip makes that ride');
}

function describeLeg({ pricePence, priceKind }: LegPrice): number | string {
  if (priceKind === 'estimate') return `about ${pricePence}`;
  return priceKind === 'exact' && pricePence !== null ? pricePence : priceKind;
}

export async function faresOf(
  timetable: string,
  { files, places, isSoldAhead, ...sources }: TextOptions & FaresSources & Pick<GtfsOptions, 'isSoldAhead'>,
): Promise<PricedNetwork> {
  const gtfs = await readGtfs([{ id: 'test', files: gtfsOf(timetable, { files, places }), ...sources }], {
    isSoldAhead,
  });
  const { routes, stops } = gtfs.schedule;
  const rides = (texts: readonly string[]): TripRide[] =>
    texts.map((text) => {
      const [line, from, to, ...notes] = text.split(' ');
      const is = {
        route: (route: number) => routes[route].name === line,
        from: (stop: number) => stops.name[stop] === from,
        to: (stop: number) => stops.name[stop] === to,
      };
      const date = notes.find((note) => note !== 'aboard');
      return { ...firstRide(gtfs.schedule, is, date), staysAboard: notes.includes('aboard') };
    });
  const price = (texts: readonly string[], who: Who = ONE_ADULT): LegPrice[] => {
    const turn = texts.indexOf('|');
    const ways = turn === -1 ? [texts] : [texts.slice(0, turn), texts.slice(turn + 1)];
    return priceJourneys(gtfs, ways.map(rides), Array.isArray(who) ? who : travellersOf(who)).flat();
  };
  return { ...gtfs, rides, price, describe: (texts, who) => price(texts, who).map(describeLeg) };
}
