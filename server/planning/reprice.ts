import { isBackLeg } from '@/lib/domain/booking/both-ways';
import type { Leg, UnsignedOption } from '@/lib/domain/journey/journey';
import { partyOf, type Traveller } from '@/lib/domain/journey/travellers';

import { priceJourneys } from '../fares/price-journeys';
import { runKey } from '../model/live';
import { Refusal } from '../refusal';
import type { Ride } from '../routing/transit/request';
import { unavailable } from './modes/mode';
import { STREET_MODES } from './modes/modes';
import type { OpenNetwork } from './network';
import { type PlanningContext, PlanRequest } from './request';
import type { StreetLegMode } from './streets/street-path';

interface Choice {
  /** The legs of any way back follow its own, with their ids marked. */
  journey: UnsignedOption;
  legIds: readonly string[];
  travellers: Traveller[];
}

function runningRide({ network, context }: PlanRequest, leg: Leg): Ride {
  const ride = network.rides.rideOf(leg);
  const service = `The ${leg.departAt.slice(11, 16)} from ${leg.fromName}`;
  if (!ride) throw unavailable(leg, 'gone', `${service} is no longer in the timetable.`);
  const run = context.live.get(runKey(ride.trip, ride.day));
  if (run?.cancelled) throw unavailable(leg, 'cancelled', `${service} has been cancelled.`);
  if (run?.skipped[ride.fromPosition] || run?.skipped[ride.toPosition]) {
    const stop = run.skipped[ride.fromPosition] ? leg.fromName : leg.toName;
    throw unavailable(leg, 'cancelled', `${service} will no longer call at ${stop}.`);
  }
  return ride;
}

export function reprice(
  network: OpenNetwork,
  { journey, legIds, travellers }: Choice,
  context: PlanningContext,
): Leg[] {
  if (legIds.some((id) => !journey.legs.some((leg) => leg.id === id))) {
    throw new Refusal(422, {
      code: 'journey_invalid',
      field: 'legIds',
      message: 'That leg is not part of this journey.',
    });
  }
  const [{ from }, { to }] = [journey.legs[0], journey.legs[journey.legs.length - 1]];
  const request = new PlanRequest(
    network,
    { from, to, time: journey.departAt, timeType: 'depart', modes: [], party: partyOf(travellers), travellers },
    context,
  );
  const legs = journey.legs.filter((leg) => legIds.includes(leg.id));
  const timetabled = legs.filter((leg) => leg.tripId !== null);
  const rides = timetabled.map((leg) => ({
    ...runningRide(request, leg),
    staysAboard: leg.staysAboard && legs.includes(journey.legs[journey.legs.indexOf(leg) - 1]),
  }));
  const ridesOut = timetabled.filter(({ id }) => !isBackLeg(id)).length;
  const ways = [rides.slice(0, ridesOut), rides.slice(ridesOut)].filter((way) => way.length > 0);
  const fares = ways.length > 0 ? priceJourneys(network, ways, travellers).flat() : [];
  return legs.map((leg) => ({
    ...leg,
    ...(fares[timetabled.indexOf(leg)] ?? STREET_MODES[leg.mode as StreetLegMode].reprice?.(leg, request)),
  }));
}
