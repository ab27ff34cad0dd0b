import type { Weights } from '../routing/transit/request';
import { HOUR_SEC, MINUTE_SEC } from './time';

/**
 * All that is assumed of what travellers mind, in planning a journey and in mending one. Costs are in seconds spent
 * sitting on a bus or train.
 */
export const COST = {
  /** What an hour of one traveller's time is worth. */
  hourPence: 1200,
  /** A second spent at the door, before setting off. */
  waitAtDoor: 0.4,
  /** A second spent walking, cycling or at the wheel, over and above the time itself. */
  effort: 1,
  /** Each vehicle boarded. */
  boardingSec: 5 * MINUTE_SEC,
  /** Booking a vehicle, or bringing one's own. */
  arrangingSec: 10 * MINUTE_SEC,
  /** Finding somewhere to leave a car, at a stop that has no car park. */
  kerbsideSec: 15 * MINUTE_SEC,
  /** A second by which a mended journey leaves before the one that was booked. Nobody planned their day around that. */
  leavingEarly: 2,
  /** Mending a journey by other means than were booked, for which the traveller had a reason. */
  otherMeansSec: 30 * MINUTE_SEC,
  /** What an unknown price is taken to be, for ranking alone: a fare, a kilometre's hire, and a stay in a car park. */
  unknownPence: { fare: 400, km: 200, parking: 1000 },
  /** A way is worth listing while it costs less than this, beside the best that needs no more. */
  slack: (leastCost: number): number => 1.2 * leastCost + 12 * MINUTE_SEC,
};

/** What a journey is chosen for, when nothing else is allowed to count against it. */
export const OBJECTIVES = ['soonest', 'cheapest', 'mostDirect'] as const;
export type Objective = (typeof OBJECTIVES)[number];

/** The generalised cost. Money is shared among a party, and time is not. */
export function weightsFor(partySize: number): Weights {
  return {
    second: 1,
    secondAtDoor: COST.waitAtDoor,
    effort: COST.effort,
    vehicle: COST.boardingSec,
    penny: HOUR_SEC / COST.hourPence / partySize,
    unknownFarePence: COST.unknownPence.fare,
  };
}
