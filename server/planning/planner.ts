import type { Leg, UnsignedOption } from '@/lib/domain/journey/journey';
import type { Outlook, OutlookRequest } from '@/lib/domain/journey/outlook';
import type { Party } from '@/lib/domain/journey/party';
import type { JourneyQuery } from '@/lib/domain/journey/query';

import type { PlanningContext } from './context';
import { checkCoverage, checkEnds, checkTimetableDates } from './coverage';
import { directItineraries } from './itineraries/direct';
import { transitItineraries } from './itineraries/transit';
import { type OpenNetwork, openNetwork } from './network';
import { optionsOf } from './options/options';
import { outlooksOf } from './outlook/outlook';
import type { PlanningData } from './planning-data';
import { reprice } from './reprice';
import { Search } from './search';
import { shortlist } from './shortlist/shortlist';

/** Plans on one network. It holds the routers' scratch space, so each thread keeps its own. It throws `Refusal`s. */
export class Planner {
  private readonly network: OpenNetwork;

  constructor(data: PlanningData) {
    this.network = openNetwork(data);
  }

  /** The ways that really differ, each with all its departures in the window. */
  search(query: JourneyQuery, context: PlanningContext): UnsignedOption[] {
    const search = new Search(this.network, query, context);
    checkEnds(search);
    const byTransit = transitItineraries(search);
    const direct = directItineraries(search);
    if (search.transitModes.length > 0 && byTransit.length === 0) {
      checkTimetableDates(search);
      if (direct.length === 0) checkCoverage(search);
    }
    return optionsOf(search, shortlist(search, [...byTransit, ...direct]));
  }

  /** What a missed change would cost, how often each way runs, and the last one back. */
  outlook(request: OutlookRequest, context: PlanningContext): Outlook[] {
    return outlooksOf(this.network, request, context);
  }

  /** The chosen legs, in order, priced afresh for a party. A ticket on a leg that isn't chosen covers nothing. */
  reprice(journey: UnsignedOption, legIds: readonly string[], party: Party, context: PlanningContext): Leg[] {
    return reprice(this.network, { journey, legIds, party }, context);
  }
}
