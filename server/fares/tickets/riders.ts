import type { Age, HeldTicket, Railcard, Traveller } from '@/lib/domain/journey/travellers';

/** All about a traveller that a price can depend on, but for tickets held. */
export interface Rider {
  age: Age;
  busPass: boolean;
  railcard: Railcard | null;
  /**
   * Those who share a railcard must travel on like tickets, so its holder buys them all. These are the ages that this
   * rider buys rail tickets for, their own first. It is empty for the others in such a group.
   */
  buysFor: Age[];
}

/** Travellers who pay alike. */
export interface Riders {
  rider: Rider;
  /** The same for every equal `rider`. */
  key: string;
  tickets: HeldTicket[];
  /** For each of them: their own place in the party, and then the places of those they buy for. */
  places: number[][];
}

interface Sharing {
  /** How many others it takes at most, and the fewest that make it valid. */
  adults: [min: number, max: number];
  children: [min: number, max: number];
  /** The other adults must be named on the card, so they say that they hold it too. */
  namesAdults: boolean;
}

/** In the order in which they take companions. */
const SHARED = new Map<Railcard, Sharing>([
  ['FAM', { adults: [0, 3], children: [1, 4], namesAdults: false }],
  ['VET', { adults: [0, 1], children: [0, 4], namesAdults: true }],
  ['2TR', { adults: [1, 1], children: [0, 0], namesAdults: true }],
  ['DIS', { adults: [0, 1], children: [0, 0], namesAdults: false }],
]);

/** By each holder's place: the places of their companions. A card that lacks the companions it needs is left out. */
function groupsOf(travellers: readonly Traveller[], canShare: (place: number) => boolean): Map<number, number[]> {
  const groups = new Map<number, number[]>();
  const free = new Set([...travellers.keys()].filter(canShare));
  for (const [card, { adults, children, namesAdults }] of SHARED) {
    for (const [holder, { age, railcard }] of travellers.entries()) {
      const isCompanion = canShare(holder) && !free.has(holder);
      if (railcard !== card || isCompanion || (age === 'child' && card !== 'DIS')) continue;
      const others = canShare(holder) ? [...free].filter((place) => place !== holder) : [];
      const mayJoin = (other: Traveller): boolean =>
        other.railcard === card ? card !== 'DIS' : !other.railcard && !(namesAdults && other.age === 'adult');
      const taken = (wanted: Age, max: number): number[] =>
        others.filter((place) => travellers[place].age === wanted && mayJoin(travellers[place])).slice(0, max);
      const [grown, young] = [taken('adult', adults[1]), taken('child', children[1])];
      if (grown.length < adults[0] || young.length < children[0]) continue;
      groups.set(holder, [...grown, ...young]);
      for (const place of [holder, ...grown, ...young]) free.delete(place);
    }
  }
  return groups;
}

/** `canShare` is false for someone whose own ticket covers a train, as they buy other tickets than the rest. */
export function ridersOf(travellers: readonly Traveller[], canShare: (place: number) => boolean): Riders[] {
  const groups = groupsOf(travellers, canShare);
  const companions = new Set([...groups.values()].flat());
  const alike = new Map<string, Riders>();
  for (const [place, { age, busPass, railcard, tickets }] of travellers.entries()) {
    const places = [place, ...(groups.get(place) ?? [])];
    const isValid = railcard && (groups.has(place) || !SHARED.has(railcard));
    const buysFor = companions.has(place) ? [] : places.map((each) => travellers[each].age);
    const rider = { age, busPass: busPass ?? false, railcard: isValid ? railcard : null, buysFor };
    const key = JSON.stringify(rider);
    const withTickets = key + JSON.stringify(tickets ?? []);
    const riders = alike.get(withTickets) ?? { rider, key, tickets: tickets ?? [], places: [] };
    riders.places.push(places);
    alike.set(withTickets, riders);
  }
  return [...alike.values()];
}
