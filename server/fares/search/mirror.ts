import type { Fares, TimeLimit } from '../../model/fares';
import { oncePer } from '../memo';
import type { FareRide } from '../rides/fare-ride';

/** Hardly any journey outlasts a ticket this long. */
const LONG_SEC = 12 * 3600;

const OTHER_END = { departAt: 'arriveAt', arriveAt: 'departAt' } as const;
const OTHER_WAY = { earlier: 'later', later: 'earlier', both: 'both', neither: 'neither' } as const;

/**
 * The fares with no expiry on day tickets. The search can then treat a ride at any hour alike, which keeps it quick.
 * What it finds is priced again with the real rules.
 */
export const withoutLongLimits = oncePer((fares: Fares): Fares => {
  const unlessLong = (limit: TimeLimit | null): TimeLimit | null => (limit && limit.seconds < LONG_SEC ? limit : null);
  return {
    ...fares,
    tariffs: fares.tariffs.map((tariff) => ({ ...tariff, limit: unlessLong(tariff.limit) })),
    transfers: fares.transfers.map((rule) => ({ ...rule, limit: unlessLong(rule.limit), sameDay: false })),
  };
});

/** The rules of a world in which time runs backwards, as it does for an arrive-by search. Prices keep their direction. */
export const mirrored = oncePer((fares: Fares): Fares => {
  const mirror = (limit: TimeLimit | null): TimeLimit | null =>
    limit && { seconds: limit.seconds, from: OTHER_END[limit.to], to: OTHER_END[limit.from] };
  return {
    ...fares,
    tariffs: fares.tariffs.map((tariff) => ({ ...tariff, limit: mirror(tariff.limit) })),
    transfers: fares.transfers.map((rule) => ({
      ...rule,
      fromGroup: rule.toGroup,
      toGroup: rule.fromGroup,
      limit: mirror(rule.limit),
      pays: OTHER_WAY[rule.pays],
    })),
  };
});

export function mirroredRide(ride: FareRide): FareRide {
  const { from, to, departAt, arriveAt, isFirst, isLast, cover } = ride;
  return {
    ...ride,
    ...{ from: to, to: from, departAt: -arriveAt, arriveAt: -departAt, isFirst: isLast, isLast: isFirst },
    cover: cover?.rest ? { ...cover, rest: mirroredRide(cover.rest) } : cover,
  };
}
