import type { LatLon } from '@/lib/domain/geo';
import { DAY_MS } from '@/lib/domain/instant';
import type { UnsignedOption } from '@/lib/domain/journey/journey';
import type { OpenRequest } from '@/lib/domain/journey/query';
import { checkEnds, MAX_DAYS_AHEAD } from '@/lib/domain/journey/query-check';
import { MODES } from '@/lib/domain/mode';

import { Refusal } from '../refusal';
import { ridesOf, type Stretch } from '../routing/transit/stretches';
import { directItinerary, type Itinerary, liveArrival, rankOf, transitItinerary } from './itinerary';
import { STREET_MODES } from './modes/modes';
import type { OpenNetwork } from './network';
import { Options } from './options/options';
import { nameOfLine, nameOfPath, type PathRef, readRef, type RideRef } from './options/ref-text';
import { type End, type PlanningContext, type PlanQuery, PlanRequest } from './request';
import { everyPath } from './streets/fan';
import { StreetPath } from './streets/street-path';
import { StreetSearch } from './streets/street-search';
import { downToMinute, HOUR_SEC, LOOK_AHEAD_SEC, secondsOf } from './time';

/** Longer than anyone's way to their first stop. */
const LONGEST_ACCESS_SEC = 6 * HOUR_SEC;

type Reopened = { request: PlanRequest; itinerary: Itinerary };
type Opening = OpenRequest & Pick<PlanQuery, 'hired'>;

export function gone(): Refusal {
  return new Refusal(404, {
    code: 'journey_gone',
    message: 'That journey is no longer on offer. Search again for another way.',
  });
}

/** The very vehicle that was offered, or else the same mode's others: the door may differ, or a dock have emptied. */
function pathsOf(search: StreetSearch, { mode, name }: PathRef): StreetPath[] {
  const paths = everyPath(STREET_MODES[mode].paths(search));
  const same = paths.filter((path) => nameOfPath(path) === name);
  return same.length > 0 ? same : paths;
}

/** Rebuilds journeys from their refs, between the doors and for the travellers of one request. */
class Reopening {
  private readonly now: number;

  constructor(
    private readonly network: OpenNetwork,
    private readonly open: Omit<Opening, 'ref'>,
    private readonly context: PlanningContext,
  ) {
    this.now = downToMinute(context.now / 1000);
  }

  /** It keeps its time while that is ahead, and is otherwise the next that can be had. */
  direct(path: PathRef, departAt: number): Reopened {
    const { from, to } = this.open;
    if (!from || !to) {
      const message = 'This journey goes from door to door, so it needs both of its ends.';
      throw new Refusal(422, { code: 'journey_invalid', field: from ? 'to' : 'from', message });
    }
    const request = this.requestOf(from, to, departAt, departAt >= this.now ? -Infinity : undefined);
    const paths = pathsOf(new StreetSearch(request, 'access', 'door'), path);
    const [itinerary] = paths
      .map((each) => directItinerary(request, each, each.firstStart(request.time)))
      .filter((each) => each.departAt - request.time <= LOOK_AHEAD_SEC)
      .sort((a, b) => a.departAt - b.departAt || a.cost - b.cost);
    if (!itinerary) throw gone();
    return { request, itinerary };
  }

  /** It opens until its last ride is in, with any delays and cancellations. */
  byTransit(access: PathRef, refs: RideRef[], egress: PathRef): Reopened {
    const { stops, transit, data } = this.network;
    const stretches = refs.map((ref) => this.stretchOf(ref));
    const plain = stretches.flatMap((stretch) => ridesOf(data.timetable, stretch, this.context.live));
    const [first, last] = [plain[0], plain[plain.length - 1]];
    if (liveArrival(last) < this.now) throw gone();
    const [from, to] = [this.open.from ?? stops.point(first.fromStop), this.open.to ?? stops.point(last.toStop)];

    // A vehicle that it is now too late to book is still a part of the journey. Only a booking refuses it.
    for (const arrangedAt of [undefined, -Infinity]) {
      const request = this.requestOf(from, to, first.departAt - LONGEST_ACCESS_SEC, arrangedAt);
      const at = (end: End, stop: number, path: PathRef, door?: LatLon | null): StreetPath[] =>
        door ? pathsOf(new StreetSearch(request, end, stop), path) : [new StreetPath(stop, 0, null, null, null)];
      const itineraries = at('access', first.fromStop, access, this.open.from).flatMap((before) => {
        const rides =
          transit.rides(stretches, before, request.filter) ??
          transit.rides(stretches, before, { modes: [], live: this.context.live });
        return rides
          ? at('egress', last.toStop, egress, this.open.to).map((after) =>
              transitItinerary(request, before, rides, after),
            )
          : [];
      });
      const [itinerary] = itineraries
        .filter(({ cost }) => Number.isFinite(cost))
        .sort((a, b) => rankOf(request, a) - rankOf(request, b));
      if (itinerary) return { request, itinerary };
    }
    throw gone();
  }

  private stretchOf({ departAt, line, ...ends }: RideRef): Stretch {
    const { stops, transit, schedule, data } = this.network;
    for (const fromStop of stops.named(ends.fromStop)) {
      for (const toStop of stops.named(ends.toStop)) {
        const stretches = transit.stretchesBetween({ fromStop, toStop, from: departAt, until: departAt });
        const stretch = stretches.find((each) => nameOfLine(schedule, ridesOf(data.timetable, each)[0].trip) === line);
        if (stretch) return stretch;
      }
    }
    throw gone();
  }

  /** The journey was within the traveller's limits when it was offered, whatever they were. */
  private requestOf(from: LatLon, to: LatLon, time: number, arrangedAt: number | undefined): PlanRequest {
    const { network, open, context } = this;
    const preferences = { ...open.preferences, maxWalkMin: null };
    const query = { ...open, from, to, preferences, arrangedAt, time: network.instants.of(time), modes: [...MODES] };
    return new PlanRequest(network, { ...query, timeType: 'depart', isUncapped: true }, context);
  }
}

export function reopened(network: OpenNetwork, { ref: text, ...open }: Opening, context: PlanningContext): Reopened {
  const ref = readRef(text);
  const isNear = ({ departAt }: { departAt: number }): boolean =>
    Math.abs(1000 * departAt - context.now) <= (MAX_DAYS_AHEAD + 2) * DAY_MS;
  if (!ref || !(ref.rides ? ref.rides.every(isNear) : isNear(ref))) throw gone();
  const refusal = open.from && open.to && checkEnds(open.from, open.to, ref.isReplan ? null : network.region);
  if (refusal) throw new Refusal(422, refusal);

  const reopening = new Reopening(network, open, context);
  return ref.rides
    ? reopening.byTransit(ref.access, ref.rides, ref.egress)
    : reopening.direct(ref.access, ref.departAt);
}

export function reopen(network: OpenNetwork, open: OpenRequest, context: PlanningContext): UnsignedOption {
  const { request, itinerary } = reopened(network, open, context);
  const option = new Options(request, readRef(open.ref)?.isReplan ?? false).of(itinerary);
  return { ...option, askedFor: open.time ? network.instants.of(Math.floor(secondsOf(open.time))) : option.departAt };
}
