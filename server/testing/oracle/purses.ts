import type { Traveller } from '@/lib/domain/journey/travellers';
import type { Mode } from '@/lib/domain/mode';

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

/** One for each set of the sample's day tickets that the network's lines take. Nobody with a bus pass buys any. */
export function pursesOf(network: FareNetwork, travellers: readonly Traveller[], modes: readonly Mode[]): Purse[] {
  const { agencies, routes, trips, calls } = network.schedule;
  const sellers = new Map<string, { operatorId: string; pence: number }[]>();
  for (const [key, { network: name = key, dayTicketPence }] of Object.entries<TimetableOperator>(OPERATORS)) {
    const operatorId = `sample:${key}`;
    const isThere = routes.some(
      ({ agency, mode }) => agencies[agency].operatorId === operatorId && modes.includes(mode),
    );
    if (dayTicketPence && isThere) append(sellers, name, { operatorId, pence: dayTicketPence });
  }
  const fullFares = travellers.reduce((sum, { age, busPass }) => sum + (busPass ? 0 : age === 'child' ? 0.5 : 1), 0);

  const sellerOf = routes.map(({ agency }) =>
    [...sellers.values()].findIndex((own) => own.some(({ operatorId }) => operatorId === agencies[agency].operatorId)),
  );
  const tickets = [...sellers.values()].flat().map(({ operatorId }) => ({ kind: 'operator' as const, operatorId }));
  const holders = travellers.map((each) => (each.busPass ? each : { ...each, tickets }));
  const known = new Map<string, number>();

  return Array.from({ length: 2 ** sellers.size }, (_, bits): Purse => {
    const isBought = (seller: number): boolean => seller >= 0 && (bits & (1 << seller)) > 0;
    const bought = [...sellers.values()].filter((__, seller) => isBought(seller));
    return {
      spentPence: fullFares * bought.reduce((sum, [{ pence }]) => sum + pence, 0),
      price(rides) {
        const isHeld = isBought(sellerOf[trips.route[rides[0].trip]]);
        let key = `${isHeld}`;
        for (const { trip, fromPosition, toPosition, departAt, isTrain } of rides) {
          const [route, first] = [trips.route[trip], trips.firstCall[trip]];
          key += ` ${route} ${calls.stop[first + fromPosition]} ${calls.stop[first + toPosition]} ${isTrain && departAt}`;
        }
        if (!known.has(key)) {
          const [legs] = priceJourneys(network, [rides], isHeld ? holders : travellers);
          known.set(
            key,
            legs.reduce((sum, leg) => sum + (leg.pricePence ?? Infinity), 0),
          );
        }
        return known.get(key)!;
      },
    };
  });
}
