import type { UnsignedOption } from '@/lib/domain/journey/journey';
import { type Price, priceOf } from '@/lib/domain/journey/price';
import { totalPricePence } from '@/lib/domain/journey/totals';
import type { ChoicesRequest, OpenOuting, Outing, OutingQuery } from '@/lib/domain/outing/outing';

import { append } from '../../model/groups';
import { Refusal } from '../../refusal';
import { isPublicTransport } from '../itinerary';
import type { OpenNetwork } from '../network';
import { Options } from '../options/options';
import { gone, reopened } from '../reopen';
import { type PlanningContext, type PlanQuery, PlanRequest } from '../request';
import { MINUTE_SEC, secondsOf } from '../time';
import { TransitSearch } from '../transit/transit-search';
import { type Half, halvesFor } from './halves';
import { bringsBack, keptKeyOf, vehiclesAfter } from './kept';
import { listingOf } from './listing';
import { type Pair, pairOf, pairsOf, staySec } from './pair';
import { WaysBack } from './ways-back';

export type UnsignedOuting = Omit<Outing, 'out' | 'back'> & Record<'out' | 'back', UnsignedOption>;
export type UnsignedChoice = { journey: UnsignedOption; price: Price };

/** Plans there and back, for one request. */
export class Outings {
  private readonly options = new Map<PlanRequest, Options>();

  constructor(
    private readonly network: OpenNetwork,
    private readonly context: PlanningContext,
  ) {}

  /** In Best order. */
  search({ back, ...query }: OutingQuery): UnsignedOuting[] {
    // Until the two ways are paired, a car is taken to stand from one time asked for to the other.
    const outs = this.waysOut({ ...query, staySec: secondsOf(back.time) - secondsOf(query.time) });
    const byVehicles = new Map<string, Half[]>();
    for (const out of outs) append(byVehicles, keptKeyOf(out.itinerary), out);

    const pairs = [...byVehicles.values()].flatMap((alike) =>
      pairsOf(alike, this.backsFor(alike, { ...query, ...back })),
    );
    const publicLeads = outs.length > 0 && isPublicTransport(outs[0].itinerary);
    return listingOf(pairs, publicLeads).map(({ pair, isMarginal }) => this.outingOf(pair, isMarginal));
  }

  open(asked: OpenOuting): UnsignedOuting {
    const out = this.reopenedOut(asked);
    const back = this.reopenedBack(asked, out);
    if (staySec(out, back) <= 0) throw gone();
    return this.outingOf(pairOf(out, back), false);
  }

  /** Every departure of every way that could stand in for one half, in Best order, with the price of the whole. */
  choices({ direction, time, timeType, modes, ...asked }: ChoicesRequest): UnsignedChoice[] {
    const query = { ...asked, time, timeType, modes };
    const out = this.reopenedOut(asked);
    let couples: [Half, Half][];
    if (direction === 'back') couples = this.backsFor([out], query).map((back) => [out, back]);
    else {
      const back = this.reopenedBack(asked, out);
      const outs = this.waysOut({ ...query, staySec: Math.max(0, staySec(out, back)) });
      couples = outs
        .filter(({ itinerary }) => keptKeyOf(itinerary) === keptKeyOf(out.itinerary))
        .map((other) => [other, back]);
    }
    return couples
      .filter((couple) => staySec(...couple) > 0)
      .map((couple) => {
        const outing = this.outingOf(pairOf(...couple), false);
        return { journey: outing[direction], price: priceOf([...outing.out.legs, ...outing.back.legs]) };
      });
  }

  private waysOut(query: PlanQuery): Half[] {
    return halvesFor(new TransitSearch(new PlanRequest(this.network, query, this.context)));
  }

  /** For ways out that all leave the same vehicles in the same places. The query's `from` and `to` are theirs. */
  private backsFor(outs: readonly Half[], query: PlanQuery): Half[] {
    const { network, context } = this;
    const itineraries = outs.map(({ itinerary }) => itinerary);
    const thereAt = Math.min(...itineraries.map(({ arriveAt }) => arriveAt)) + MINUTE_SEC;
    const isTooSoon = query.timeType === 'depart' && secondsOf(query.time) < thereAt;
    const time = isTooSoon ? network.instants.of(thereAt) : query.time;
    // Whoever may walk or cycle any distance out may do so back, and nobody else.
    const { isUncapped } = new PlanRequest(network, query, context);
    try {
      const waysBack = new WaysBack(network, { ...query, from: query.to, to: query.from, time, isUncapped }, context);
      if (keptKeyOf(itineraries[0]) === '') return waysBack.withoutVehicle(itineraries);
      return waysBack.withVehiclesOf(itineraries[0]).filter((back) => bringsBack(itineraries[0], back.itinerary));
    } catch (error) {
      if (!(error instanceof Refusal) || error.body.field !== 'time') throw error;
      throw new Refusal(error.status, { ...error.body, field: 'back.time' });
    }
  }

  private reopenedOut({ refs, ...asked }: OpenOuting): Half {
    return reopened(this.network, { ...asked, ref: refs.out }, this.context);
  }

  private reopenedBack({ refs, from, to, ...asked }: OpenOuting, { itinerary: out }: Half): Half {
    const open = { ...asked, ...vehiclesAfter(out), ref: refs.back, from: to, to: from };
    const back = reopened(this.network, open, this.context);
    if (!bringsBack(out, back.itinerary)) throw gone();
    return back;
  }

  private outingOf(pair: Pair, marginal: boolean): UnsignedOuting {
    const [out, back] = [pair.out, pair.back].map(({ request, itinerary, way }) => {
      const options = this.options.get(request) ?? new Options(request, false);
      this.options.set(request, options);
      return options.of(itinerary, way);
    });
    return { id: out.id + back.id, out, back, totalPricePence: totalPricePence([...out.legs, ...back.legs]), marginal };
  }
}
