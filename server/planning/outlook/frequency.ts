import type { Leg, UnsignedOption } from '@/lib/domain/journey/journey';

import { serviceDayStart } from '../../model/service-day';
import { runsLike } from '../itineraries/runs';
import type { OpenNetwork } from '../network';
import { HOUR_SEC, MINUTE_SEC } from '../time';

/** Departures either side of the traveller's own that show the pattern at that time of day. */
const NEIGHBOURS = 2;
const SERVICE_DAY_SEC = 29 * HOUR_SEC;

function gapSec(network: OpenNetwork, leg: Leg): number {
  const ride = network.rides.rideOf(leg);
  if (!ride) return Infinity;
  const from = serviceDayStart(network.schedule.timeZone, ride.day);
  const runs = runsLike(network, ride, { from, until: Math.max(ride.departAt, from + SERVICE_DAY_SEC) });
  const times = [...new Set(runs.filter(({ day }) => day === ride.day).map(({ departAt }) => departAt))];
  const own = times.indexOf(ride.departAt);
  const near = times.slice(Math.max(0, own - NEIGHBOURS), own + NEIGHBOURS + 1);
  return near.length > 1 ? (near[near.length - 1] - near[0]) / (near.length - 1) : Infinity;
}

/** A way runs as often as its rarest line. */
export function everyMin(network: OpenNetwork, { legs }: UnsignedOption): number | null {
  const gaps = legs.filter((leg) => leg.tripId !== null && !leg.staysAboard).map((leg) => gapSec(network, leg));
  const longest = Math.max(...gaps);
  return Number.isFinite(longest) ? Math.max(1, Math.round(longest / MINUTE_SEC)) : null;
}
