import type { Leg, UnsignedOption } from '@/lib/domain/journey/journey';
import type { Outlook, OutlookRequest } from '@/lib/domain/journey/outlook';
import { knownPricePence } from '@/lib/domain/journey/totals';
import { isTimetabled, type Mode } from '@/lib/domain/mode';

import { priceJourneys } from '../fares/price-journeys';
import { knownDelay, runKey } from '../model/live';
import { serviceDayStart } from '../model/service-day';
import { Refusal } from '../refusal';
import { ridesOf } from '../routing/transit/stretches';
import { directItineraries } from './direct';
import { isPublicTransport, type Itinerary, reachSec } from './itinerary';
import type { OpenNetwork } from './network';
import { reopen } from './reopen';
import { type PlanningContext, type PlanQuery, PlanRequest } from './request';
import type { StreetLegMode } from './streets/street-path';
import { downToMinute, HOUR_SEC, MINUTE_SEC, secondsOf, travelDayAt, upToMinute } from './time';
import { isLike } from './transit/lines';
import { type Ends, TransitSearch } from './transit/transit-search';

/** Departures either side of the traveller's own that show the pattern at that time of day. */
const NEIGHBOURS = 2;
const SERVICE_DAY_SEC = 29 * HOUR_SEC;

function longestWalkMin(itinerary: Itinerary | undefined): number {
  if (!itinerary) return 0;
  const legs = [itinerary.access, itinerary.egress].flatMap((path) => path?.legs ?? []);
  const walks = [
    ...legs.map((leg) => (leg.service ? 0 : leg.seconds)),
    ...itinerary.rides.map(({ walkSec }) => walkSec),
  ];
  return Math.ceil(Math.max(0, ...walks) / MINUTE_SEC);
}

/** The vehicle between one end of a journey and its rides, if there is one. `legs` start from that end. */
function feederOf(legs: readonly Leg[]): Leg | undefined {
  const vehicle = legs.find(({ mode }) => mode !== 'walk');
  return vehicle && vehicle.tripId === null && legs.some(({ tripId }) => tripId !== null) ? vehicle : undefined;
}

/** The further searches behind the outlooks of one request. Its journeys share their ends, so most are made once. */
class Outlooks {
  private readonly modes: Mode[];
  private readonly searches = new Map<string, TransitSearch>();
  private readonly answers = new Map<string, Itinerary | undefined>();

  constructor(
    private readonly network: OpenNetwork,
    private readonly asked: OutlookRequest,
    private readonly context: PlanningContext,
  ) {
    const modes = asked.modes.filter((mode) => isTimetabled(mode) || mode === 'walk' || mode === 'drt');
    this.modes = modes.some((mode) => mode !== 'walk') ? modes : [...modes, 'bus', 'rail', 'drt'];
  }

  of(journey: UnsignedOption): Outlook {
    const { instants, schedule } = this.network;
    const firstVehicle = journey.legs.findIndex((leg) => leg.mode !== 'walk');
    const changes = journey.legs.filter((leg, at) => at > firstVehicle && leg.tripId !== null && !leg.staysAboard);
    const missed = changes.map((leg) => ({ leg, onward: this.ifMissed(journey, leg) }));
    const { back, to } = this.lastBack(journey);
    const reliedOn = [back, ...missed.map(({ onward }) => onward)].flatMap((itinerary) => itinerary?.rides ?? []);
    const rideModes = back?.rides
      .filter((ride) => !ride.staysAboard)
      .map(({ trip }) => schedule.routes[schedule.trips.route[trip]].mode);
    return {
      journeyId: journey.id,
      missedChanges: missed.map(({ leg, onward }) => ({
        legId: leg.id,
        arriveAt: onward ? instants.of(onward.arriveAt) : null,
        extraPence: onward ? this.extraPence(journey, leg, onward) : null,
        walkMin: longestWalkMin(onward),
      })),
      everyMin: this.everyMin(journey),
      lastBackAt: back ? instants.of(back.departAt) : null,
      lastBackTo: to,
      lastBackBy: [back?.access.mode, ...(rideModes ?? []), back?.egress?.mode].filter(
        (mode) => mode !== undefined && mode !== 'walk',
      ) as Mode[],
      lastBackWalkMin: longestWalkMin(back),
      tripIds: [...new Set(reliedOn.map(({ trip }) => schedule.trips.id[trip]))],
    };
  }

  /**
   * The soonest way on from the leg's stop that day, starting in the minute after it has left: by public transport
   * and on foot, and with the vehicle that was to end the journey.
   */
  private ifMissed(journey: UnsignedOption, leg: Leg): Itinerary | undefined {
    const { legs } = journey;
    const time = Math.max(downToMinute(this.liveTimes(leg).departAt) + MINUTE_SEC, this.atStopFor(journey, leg));
    const last = feederOf(legs.toReversed());
    const isAboard = last?.mode === 'cycle' && feederOf(legs)?.mode === 'cycle';
    const parked =
      last && !isAboard && (last.mode === 'car' || last.mode === 'cycle') ? { ...last.from, mode: last.mode } : null;
    const query = { from: leg.from, to: legs[legs.length - 1].to, timeType: 'depart' as const, parked };
    return this.soonest(journey, query, time, { near: isAboard ? 'cycle' : null, far: last?.mode ?? null });
  }

  /** The day's last way back, with the vehicles that were hired on the way out, to where any car or bike was left. */
  private lastBack(journey: UnsignedOption): { back: Itinerary | undefined; to: string | null } {
    const { legs } = journey;
    const [first, last] = [feederOf(legs), feederOf(legs.toReversed())];
    const isAboard = first?.mode === 'cycle' && last?.mode === 'cycle';
    const left = first && !isAboard && ['car', 'car_club', 'cycle'].includes(first.mode) ? first : null;
    const arriveAt = secondsOf(journey.arriveAt);
    const day = travelDayAt(
      this.network.schedule.timeZone,
      Math.max(secondsOf(this.asked.time ?? journey.askedFor), secondsOf(journey.departAt)),
    );
    const query = { from: legs[legs.length - 1].to, to: left?.to ?? legs[0].from, timeType: 'arrive' as const };
    const hired = (leg: Leg | undefined): Mode | null =>
      leg && (isAboard || leg.mode === 'taxi' || leg.mode === 'bike_hire') ? leg.mode : null;
    const back = this.soonest(journey, query, day.until, { near: hired(first), far: hired(last) });
    return { back: back && back.departAt >= arriveAt ? back : undefined, to: left?.toName ?? null };
  }

  private soonest(
    journey: UnsignedOption,
    ends: Pick<PlanQuery, 'from' | 'to' | 'timeType' | 'parked'>,
    time: number,
    extra: Record<keyof Ends, Mode | null>,
  ): Itinerary | undefined {
    const { network, modes, context, asked } = this;
    const key = JSON.stringify([ends, time, journey.travellers]);
    const answerKey = key + JSON.stringify(extra);
    if (this.answers.has(answerKey)) return this.answers.get(answerKey);

    const query = {
      ...ends,
      time: network.instants.of(time),
      modes,
      party: journey.party,
      travellers: journey.travellers,
      preferences: asked.preferences,
    };
    const search = this.searches.get(key) ?? new TransitSearch(new PlanRequest(network, query, context));
    this.searches.set(key, search);
    const { request } = search;
    const usual: StreetLegMode[] = modes.includes('drt') ? ['walk', 'drt'] : ['walk'];
    const modesAt = (mode: Mode | null): StreetLegMode[] =>
      mode === 'cycle' && extra.near === extra.far
        ? [mode]
        : [...new Set([...usual, (mode ?? 'walk') as StreetLegMode])];
    const moment = ends.timeType === 'depart' ? time : time - 1;
    const limit = search.limitFor({ from: moment, until: moment });
    const [byTransit] = search.journeys(
      'soonest',
      { near: modesAt(extra.near), far: modesAt(extra.far) },
      { windowSec: undefined, limit },
    );
    // Walking is no way back, but it may be the best way on.
    const direct = directItineraries(request).filter((each) => ends.timeType === 'depart' || isPublicTransport(each));
    const [best] = [...(byTransit ? [search.itineraryOf(byTransit)] : []), ...direct]
      .filter((each) => reachSec(request, each) <= Math.abs(limit - time))
      .sort((a, b) => reachSec(request, a) - reachSec(request, b));
    this.answers.set(answerKey, best);
    return best;
  }

  /** Tickets already in hand count, as a day ticket or a through ticket may still serve. */
  private extraPence(journey: UnsignedOption, leg: Leg, onward: Itinerary): number | null {
    const { rides: finder } = this.network;
    const before = journey.legs.slice(0, journey.legs.indexOf(leg));
    const ridden = before.flatMap((each) => {
      const ride = finder.rideOf(each);
      return ride ? [{ ...ride, staysAboard: each.staysAboard }] : [];
    });
    const [fares] = priceJourneys(this.network, [[...ridden, ...onward.rides]], journey.travellers);
    const parts = [
      ...fares.map(({ pricePence }) => pricePence),
      ...[onward.access, onward.egress].map((path) => (path?.isPriced === false ? null : (path?.pence ?? 0))),
    ];
    const planned = journey.legs.filter((each) => each.tripId !== null || !before.includes(each));
    if ([...parts, ...planned.map(({ pricePence }) => pricePence)].includes(null)) return null;
    return Math.max(0, parts.reduce<number>((sum, pence) => sum + (pence ?? 0), 0) - knownPricePence(planned));
  }

  /** A way runs as often as its rarest line. */
  private everyMin({ legs }: UnsignedOption): number | null {
    const { rides, transit, schedule, data } = this.network;
    const gapSec = (leg: Leg): number => {
      const ride = rides.rideOf(leg);
      if (!ride) return Infinity;
      const from = serviceDayStart(schedule.timeZone, ride.day);
      const runs = transit
        .stretchesBetween({ ...ride, from, until: Math.max(ride.departAt, from + SERVICE_DAY_SEC) })
        .map((stretch) => ridesOf(data.timetable, stretch)[0])
        .filter((run) => run.day === ride.day && isLike(schedule, run, ride));
      const times = [...new Set(runs.map(({ departAt }) => departAt))].sort((a, b) => a - b);
      const own = times.indexOf(ride.departAt);
      const near = times.slice(Math.max(0, own - NEIGHBOURS), own + NEIGHBOURS + 1);
      return near.length > 1 ? (near[near.length - 1] - near[0]) / (near.length - 1) : Infinity;
    };
    const longest = Math.max(...legs.filter((leg) => leg.tripId !== null && !leg.staysAboard).map(gapSec));
    return Number.isFinite(longest) ? Math.max(1, Math.round(longest / MINUTE_SEC)) : null;
  }

  /** When the traveller reaches a leg's stop, which is after it has gone if the ride before is late enough. */
  private atStopFor({ legs }: UnsignedOption, leg: Leg): number {
    const before = legs.slice(0, legs.indexOf(leg));
    const ride = before.findLast(({ tripId }) => tripId !== null);
    const lateSec = ride ? this.liveTimes(ride).arriveAt - secondsOf(ride.arriveAt) : 0;
    return upToMinute(secondsOf(before[before.length - 1].arriveAt) + lateSec);
  }

  /** By the latest live data, which may be newer than the leg's own. */
  private liveTimes(leg: Leg): { departAt: number; arriveAt: number } {
    const ride = this.network.rides.rideOf(leg);
    const run = ride && this.context.live.get(runKey(ride.trip, ride.day));
    return {
      departAt: secondsOf(leg.departAt) + (run ? (knownDelay(run.departDelaySec[ride.fromPosition]) ?? 0) : 0),
      arriveAt: secondsOf(leg.arriveAt) + (run ? (knownDelay(run.arriveDelaySec[ride.toPosition]) ?? 0) : 0),
    };
  }
}

/** A ref that no longer opens has no outlook. */
export function outlooksOf(network: OpenNetwork, asked: OutlookRequest, context: PlanningContext): Outlook[] {
  const outlooks = new Outlooks(network, asked, context);
  const opened = asked.refs.flatMap((ref) => {
    try {
      return [reopen(network, { ...asked, ref }, context)];
    } catch (error) {
      if (error instanceof Refusal && error.status === 404) return [];
      throw error;
    }
  });
  return [...asked.journeys, ...opened].map((journey) => outlooks.of(journey));
}
