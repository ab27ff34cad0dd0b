import type { PriceLine } from './journey';

interface Ticketed {
  priceLines: readonly PriceLine[];
}

function isSameTicket(bought: PriceLine, included: PriceLine): boolean {
  const [a, b] = [bought.ticket, included.ticket];
  return (
    a?.use === 'bought' &&
    b?.use === 'included' &&
    bought.name === included.name &&
    a.between?.fromName === b.between?.fromName &&
    a.between?.toName === b.between?.toName &&
    a.travellers.some((traveller) => b.travellers.includes(traveller))
  );
}

/** The earlier legs on which the tickets were bought that cover a leg, for any of its travellers. `legs` are in order. */
export function coveringLegs<Leg extends Ticketed>(legs: readonly Leg[], leg: Leg): Leg[] {
  const before = legs.slice(0, legs.indexOf(leg));
  const sellers = leg.priceLines.map((line) =>
    before.findLast(({ priceLines }) => priceLines.some((bought) => isSameTicket(bought, line))),
  );
  return before.filter((each) => sellers.includes(each));
}
