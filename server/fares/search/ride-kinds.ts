import { ANYWHERE, type Fares, type RouteClass } from '../../model/fares';
import { NONE, type Schedule } from '../../model/schedule';
import type { FareBook } from '../fare-book';
import { type FareRide, fareRideOf, type TripRide } from '../fare-ride';

/** What a fare depends on, beyond the route: nothing, the two ends, the way between them and the hour, or exact times. */
type Detail = 'route' | 'ends' | 'course' | 'times';

const DEPENDS_ON = { route: 'route', ends: 'stops', course: 'times', times: 'times' } as const;

const NOWHERE = { place: 0, timeframes: [] };

/** Gives rides that cost alike the same `FareRide` object, so that what one adds to a price is worked out once. */
export class RideKinds {
  private readonly fares: Fares;
  private readonly details: Detail[];
  private readonly kinds = new Map<number | string, FareRide>();
  private readonly byOffers = new Map<string, FareRide>();

  constructor(
    private readonly books: readonly FareBook[],
    private readonly schedule: Schedule,
    private readonly view: (ride: FareRide) => FareRide,
  ) {
    const { fares } = books[0];
    this.fares = fares;
    const timedGroups = new Set(fares.transfers.flatMap((rule) => (rule.limit ? [rule.fromGroup, rule.toGroup] : [])));
    this.details = fares.routeClasses.map((routeClass) => detailOf(fares, routeClass, timedGroups));
  }

  get count(): number {
    return this.kinds.size;
  }

  dependsOn(route: number): 'route' | 'stops' | 'times' {
    return DEPENDS_ON[this.details[this.fares.classOfRoute[route]]];
  }

  kindOf(trip: number, fromPosition: number, toPosition: number, departAt: number, arriveAt: number): FareRide {
    const { classOfRoute, placeOfStop, places, routeClasses } = this.fares;
    const { trips, calls } = this.schedule;
    const routeClass = classOfRoute[trips.route[trip]];
    const detail = this.details[routeClass];
    if (detail === 'course' || detail === 'times') {
      const ride = this.described({ trip, fromPosition, toPosition, departAt, arriveAt }, detail);
      const key = JSON.stringify(ride);
      return this.kinds.get(key) ?? this.keep(key, ride);
    }
    let key = routeClass;
    if (detail === 'ends') {
      const fromPlace = placeOfStop[calls.stop[trips.firstCall[trip] + fromPosition]];
      const toPlace = placeOfStop[calls.stop[trips.firstCall[trip] + toPosition]];
      key += (fromPlace * places.length + toPlace) * routeClasses.length;
    }
    return (
      this.kinds.get(key) ??
      this.keep(key, this.described({ trip, fromPosition, toPosition, departAt, arriveAt }, detail))
    );
  }

  private described(tripRide: TripRide, detail: Detail): FareRide {
    const ride = this.view(fareRideOf(this.fares, this.schedule, tripRide));
    if (detail === 'times') return ride;
    const timeless = { ...ride, departAt: 0, arriveAt: 0 };
    return detail === 'route' ? { ...timeless, from: NOWHERE, to: NOWHERE } : timeless;
  }

  /** Where no through ticket can carry its ends forward, a ride is like any other with the same fares on offer. */
  private keep(key: number | string, ride: FareRide): FareRide {
    const { isBus, tickets } = this.fares.routeClasses[ride.routeClass];
    let kind = ride;
    if (tickets.every((ticket) => this.fares.tickets[ticket].maxRides === 1)) {
      const offers = this.books.map((book) => book.offers(tickets, ride.from, ride.to, ride.through));
      const likeness = JSON.stringify([isBus, ride.departAt, ride.arriveAt, offers], ['pence', 'group']);
      kind = this.byOffers.get(likeness) ?? ride;
      this.byOffers.set(likeness, kind);
    }
    this.kinds.set(key, kind);
    return kind;
  }
}

function detailOf(fares: Fares, routeClass: RouteClass, timedGroups: ReadonlySet<number>): Detail {
  const tickets = routeClass.tickets.map((ticket) => fares.tickets[ticket]);
  if (tickets.some(({ limit, group }) => limit !== null || timedGroups.has(group))) return 'times';
  if (tickets.some((t) => t.through !== null || t.fromTimeframe !== NONE || t.toTimeframe !== NONE)) return 'course';
  const isFlat = tickets.every(
    ({ prices, anyFromExcludes, anyToExcludes }) =>
      prices.size === 1 && prices.has(ANYWHERE) && anyFromExcludes.length + anyToExcludes.length === 0,
  );
  return isFlat ? 'route' : 'ends';
}
