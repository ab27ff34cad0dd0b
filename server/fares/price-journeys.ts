import type { LegPrice } from '@/lib/domain/journey/journey';
import type { Traveller } from '@/lib/domain/journey/travellers';

import type { Fares } from '../model/fares';
import { NONE } from '../model/schedule';
import { oncePer } from './memo';
import { unknownPrice } from './price-lines';
import { type FareNetwork, type FareRide, fareRideOf, type OnDemandRide, type TripRide } from './rides/fare-ride';
import { withHeldTickets } from './rides/held-tickets';
import { BestStates } from './tickets/best-states';
import { FareBook } from './tickets/fare-book';
import { type Riders, ridersOf } from './tickets/riders';
import { addWorking, type Books, type RideWorking } from './working';

type Ride = TripRide | OnDemandRide;

const booksByRider = oncePer((_: Fares) => new Map<string, Books>());
const ridersWhoAllShare = oncePer((travellers: readonly Traveller[]) => ridersOf(travellers, () => true));

function booksOf(fares: Fares, { rider, key }: Riders): Books {
  const known = booksByRider(fares).get(key);
  if (known) return known;
  const books = {
    all: new BestStates(new FareBook(fares, rider)),
    singles: new BestStates(new FareBook(fares, rider, { isSinglesOnly: true })),
  };
  booksByRider(fares).set(key, books);
  return books;
}

function fareRidesOf(network: FareNetwork, journey: readonly Ride[]): FareRide[] {
  const rides = journey.map((ride) => fareRideOf(network, ride));
  rides.forEach((ride, index) => {
    ride.goesOn = rides[index + 1]?.staysAboard ?? false;
    ride.isLast = index === rides.length - 1;
  });
  return rides;
}

function legPriceOf({ lines, isUnknown, isEstimate }: RideWorking): LegPrice {
  if (isUnknown) return unknownPrice();
  let pricePence = 0;
  for (const line of lines) pricePence += line.pence;
  const isIncluded = pricePence === 0 && lines.some(({ ticket }) => ticket?.use === 'included');
  return {
    pricePence,
    fromPence: null,
    priceKind: isIncluded ? 'included' : isEstimate ? 'estimate' : 'exact',
    priceLines: lines,
  };
}

/**
 * The cheapest valid tickets for a way out, or a way out and a way back, as a price for each ride. A ticket's price is
 * on the first ride that it covers.
 */
export function priceJourneys(
  network: FareNetwork,
  journeys: readonly (readonly Ride[])[],
  travellers: readonly Traveller[],
): LegPrice[][] {
  const { fares } = network;
  const given = ([] as Ride[]).concat(...journeys);
  const rides = ([] as FareRide[]).concat(...journeys.map((journey) => fareRidesOf(network, journey)));
  const firstRideBack = journeys[0].length;
  const ridesFor = (tickets: Traveller['tickets']): FareRide[] =>
    tickets?.length
      ? given.map((ride, at) => ('trip' in ride ? withHeldTickets(network, tickets, ride, rides[at]) : rides[at]))
      : rides;
  const isCoveredTrain = ({ cover, routeClass }: FareRide): boolean =>
    cover !== null && routeClass !== NONE && fares.routeClasses[routeClass].takesRailcards;
  const party = travellers.some(({ tickets }) => tickets?.length)
    ? ridersOf(travellers, (place) => !ridesFor(travellers[place].tickets).some(isCoveredTrain))
    : ridersWhoAllShare(travellers);

  const workings = rides.map((): RideWorking => ({ lines: [], isUnknown: false, isEstimate: false }));
  for (const riders of party) {
    const books = booksOf(fares, riders);
    addWorking(workings, { network, riders, books, rides: ridesFor(riders.tickets), firstRideBack });
  }
  const prices = workings.map(legPriceOf);
  return journeys.map((journey) => prices.splice(0, journey.length));
}
