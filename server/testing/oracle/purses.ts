import type { Traveller } from '@/lib/domain/journey/travellers';

import { priceJourneys } from '../../fares/price-journeys';
import type { FareNetwork } from '../../fares/rides/fare-ride';
import { append } from '../../model/groups';
import { OPERATORS, type TimetableOperator } from '../../sample/operators';
import type { Ridden } from './timetable-search';

/** A party that has bought some day tickets before setting out. */
export interface Purse {
  spentPence: number;
  /** For one bus or tram, or trains in a row. Infinity if it is not known. */
  price(rides: readonly Ridden[]): number;
}

/** One for each set of the sample's day tickets that the network takes. Nobody with a bus pass buys any. */
export function pursesOf(network: FareNetwork, travellers: readonly Traveller[]): Purse[] {
  const { agencies, trips, calls } = network.schedule;
  const sellers = new Map<string, { operatorId: string; pence: number }[]>();
  for (const [key, { network: name = key, dayTicketPence }] of Object.entries<TimetableOperator>(OPERATORS)) {
    const operatorId = `sample:${key}`;
    const isThere = agencies.some((agency) => agency.operatorId === operatorId);
    if (dayTicketPence && isThere) append(sellers, name, { operatorId, pence: dayTicketPence });
  }
  const fullFares = travellers.reduce((sum, { age, busPass }) => sum + (busPass ? 0 : age === 'child' ? 0.5 : 1), 0);

  return Array.from({ length: 2 ** sellers.size }, (_, bits): Purse => {
    const bought = [...sellers.values()].filter((__, at) => bits & (1 << at));
    const tickets = bought.flat().map(({ operatorId }) => ({ kind: 'operator' as const, operatorId }));
    const holders = travellers.map((each) => (each.busPass || bits === 0 ? each : { ...each, tickets }));
    const known = new Map<string, number>();
    return {
      spentPence: fullFares * bought.reduce((sum, [{ pence }]) => sum + pence, 0),
      price(rides) {
        const key = rides
          .map(({ trip, fromPosition, toPosition, departAt, isTrain }) => {
            const stops = [fromPosition, toPosition].map((position) => calls.stop[trips.firstCall[trip] + position]);
            return [trips.route[trip], stops, isTrain ? departAt : 0];
          })
          .join();
        const pence =
          known.get(key) ??
          priceJourneys(network, [rides], holders)[0].reduce((sum, leg) => sum + (leg.pricePence ?? Infinity), 0);
        known.set(key, pence);
        return pence;
      },
    };
  });
}
