import type { Leg, UnsignedOption } from '@/lib/domain/journey/journey';
import type { Outlook, OutlookRequest } from '@/lib/domain/journey/outlook';
import type { Traveller } from '@/lib/domain/journey/travellers';
import type { JourneyQuery, OpenRequest } from '@/lib/domain/journey/query';

import type { Timetable } from '../routing/transit/timetable/timetable';
import { type OpenNetwork, openNetwork, withTimetable } from './network';
import { Options } from './options/options';
import { Outings } from './outings/outings';
import { outlooksOf } from './outlook';
import type { PlanningData } from './planning-data';
import { reopen } from './reopen';
import { reprice } from './reprice';
import { type PlanningContext, PlanRequest } from './request';
import { TransitSearch } from './transit/transit-search';
import { waysFor } from './ways-for';

/** Plans on one network. It holds the routers' scratch space, so each thread keeps its own. It throws `Refusal`s. */
export class Planner {
  private extended?: Planner;

  constructor(
    data: PlanningData,
    private readonly network: OpenNetwork = openNetwork(data),
  ) {}

  /** The planner for the timetable that live data has added trips to, if it has. */
  on(timetable: Timetable | undefined): Planner {
    if (!timetable) return this;
    if (this.extended?.network.data.timetable !== timetable) {
      const network = withTimetable(this.network, timetable);
      this.extended = new Planner(network.data, network);
    }
    return this.extended;
  }

  /** Every departure of each way, in Best order. */
  search(query: JourneyQuery, context: PlanningContext): UnsignedOption[] {
    const request = new PlanRequest(this.network, query, context);
    const { ways } = waysFor(new TransitSearch(request));
    const options = new Options(request, query.replanOf !== undefined);
    return ways.flatMap((way) => way.departures.map((departure) => options.of(departure, way)));
  }

  /** The journey that a `ref` names, as it now stands. */
  open(request: OpenRequest, context: PlanningContext): UnsignedOption {
    return reopen(this.network, request, context);
  }

  /** Searches and opens journeys there and back. */
  outings(context: PlanningContext): Outings {
    return new Outings(this.network, context);
  }

  /** What a missed change would cost, how often each way runs, and the last one back. */
  outlook(request: OutlookRequest, context: PlanningContext): Outlook[] {
    return outlooksOf(this.network, request, context);
  }

  /** The chosen legs, in order, priced afresh for a party. A ticket on a leg that isn't chosen covers nothing. */
  reprice(
    journey: UnsignedOption,
    legIds: readonly string[],
    travellers: Traveller[],
    context: PlanningContext,
  ): Leg[] {
    return reprice(this.network, { journey, legIds, travellers }, context);
  }
}
