import type { Leg } from '@/lib/domain/journey/journey';
import { knownPricePence } from '@/lib/domain/journey/totals';
import { isTimetabled } from '@/lib/domain/mode';
import { paidOnTheDay, type WayOn } from '@/lib/domain/rescue/ways-on';

import { COST, weightsFor } from '../../planning/cost';
import { sumOf } from '../money/ledger';

// The planner's generalised cost, counted from the journey that was booked.

type Times = Record<'departMs' | 'arriveMs', number>;
type Priced = Pick<WayOn, 'extraPence' | 'legs'>;

export function lostSecOf(planned: Times, way: Times, isAsChosen: boolean): number {
  const lateMs = Math.max(0, way.arriveMs - planned.arriveMs);
  const earlyMs = Math.max(0, planned.departMs - way.departMs);
  return (lateMs + COST.leavingEarly * earlyMs) / 1000 + (isAsChosen ? 0 : COST.otherMeansSec);
}

function guessedPence({ mode, distanceM }: Leg, partySize: number): number {
  const { fare, km } = COST.unknownPence;
  return isTimetabled(mode) || mode === 'drt' ? fare * partySize : (km * distanceM) / 1000;
}

/** With what is paid on the day. For ranking alone, since an unknown price is guessed. */
export function outlayPence({ extraPence, legs }: Priced, partySize: number): number {
  const onTheDay = paidOnTheDay(legs);
  const unknown = onTheDay.filter(({ pricePence }) => pricePence === null);
  return extraPence + knownPricePence(onTheDay) + sumOf(unknown, (leg) => guessedPence(leg, partySize));
}

/** Money back does not make a way better. */
export function costOf(way: Priced, lostSec: number, partySize: number): number {
  return lostSec + weightsFor(partySize).penny * Math.max(0, outlayPence(way, partySize));
}
