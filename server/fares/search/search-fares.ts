import { areaPair, areasOfPair, type Fares, type TimeLimit } from '../../model/fares';
import type { FareRide } from '../fare-ride';

/** Hardly any journey outlasts a ticket this long. */
const LONG_SEC = 12 * 3600;

const OTHER_END = { departAt: 'arriveAt', arriveAt: 'departAt' } as const;
const OTHER_WAY = { earlier: 'later', later: 'earlier', both: 'both', neither: 'neither' } as const;

/**
 * The fares with no expiry on day tickets. The search can then treat a ride at any hour alike, which keeps it quick.
 * What it finds is priced again with the real rules.
 */
export function withoutLongLimits(fares: Fares): Fares {
  const unlessLong = (limit: TimeLimit | null): TimeLimit | null => (limit && limit.seconds < LONG_SEC ? limit : null);
  return {
    ...fares,
    tickets: fares.tickets.map((ticket) => ({ ...ticket, limit: unlessLong(ticket.limit) })),
    transfers: fares.transfers.map((rule) => ({ ...rule, limit: unlessLong(rule.limit), sameDay: false })),
  };
}

/** The fares of a world in which time runs backwards, as it does for an arrive-by search. */
export function mirrored(fares: Fares): Fares {
  const mirror = (limit: TimeLimit | null): TimeLimit | null =>
    limit && { seconds: limit.seconds, from: OTHER_END[limit.to], to: OTHER_END[limit.from] };
  const otherWay = (pair: number): number => areaPair(areasOfPair(pair)[1], areasOfPair(pair)[0]);
  return {
    ...fares,
    tickets: fares.tickets.map((ticket) => ({
      ...ticket,
      prices: new Map([...ticket.prices].map(([pair, products]) => [otherWay(pair), products])),
      anyFromExcludes: ticket.anyToExcludes,
      anyToExcludes: ticket.anyFromExcludes,
      fromTimeframe: ticket.toTimeframe,
      toTimeframe: ticket.fromTimeframe,
      limit: mirror(ticket.limit),
    })),
    transfers: fares.transfers.map((rule) => ({
      ...rule,
      fromGroup: rule.toGroup,
      toGroup: rule.fromGroup,
      limit: mirror(rule.limit),
      pays: OTHER_WAY[rule.pays],
    })),
  };
}

export function mirroredRide(ride: FareRide): FareRide {
  return { ...ride, from: ride.to, to: ride.from, departAt: -ride.arriveAt, arriveAt: -ride.departAt };
}
