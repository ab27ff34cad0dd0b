import { hash } from 'node:crypto';

import { distanceM } from '@/lib/domain/geo';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { Leg, UnsignedOption } from '@/lib/domain/journey/journey';
import { co2Grams, countChanges, totalPricePence } from '@/lib/domain/journey/totals';
import type { CouncilArea } from '@/lib/domain/region/council-area';

import type { JourneyRide } from '../../routing/transit/request';
import type { Itinerary } from '../itineraries/itinerary';
import { NEEDS } from '../links/stop-link';
import type { Hop, Passage } from '../passages/passage';
import type { Search } from '../search';
import type { ListedWay } from '../shortlist/shortlist';
import { hopLeg, rideLeg } from './legs';
import { type Track, Tracks } from './tracks';

const ID_LENGTH = 16;

function digest(text: string): string {
  return hash('sha256', text, 'base64url').slice(0, ID_LENGTH);
}

/** Leaves out what live delays, the party and the time of asking can change. */
function identityOf({ from, to }: Search, { lines, transit }: Itinerary, legs: readonly Leg[]): string {
  const rides = legs.filter((leg) => leg.tripId !== null);
  const parts = rides.map((leg) => [
    leg.tripId,
    leg.departAt,
    leg.stops[0].stopId,
    leg.arriveAt,
    leg.stops.at(-1)?.stopId,
  ]);
  return [from.lat, from.lon, to.lat, to.lon, lines, transit ? parts : legs[0].departAt].join();
}

function needsOf({ needs, transit }: Itinerary): UnsignedOption['needs'] {
  if (transit?.egress.needs === NEEDS.car) return 'parked_car';
  if (needs & NEEDS.car) return 'own_car';
  return needs & NEEDS.cycle ? 'own_bike' : null;
}

function walkBetween(search: Search, before: JourneyRide, ride: JourneyRide): Hop | null {
  const [from, to] = [before.toStop, ride.fromStop].map((stop) => search.network.stops.point(stop));
  if (ride.staysAboard || (from.lat === to.lat && from.lon === to.lon)) return null;
  const metres = search.route('walk', from, to)?.distanceM ?? distanceM(from, to);
  return { mode: 'walk', from, to, seconds: ride.walkSec, distanceM: metres };
}

function optionOf(search: Search, tracks: Tracks, wayId: string, itinerary: Itinerary): UnsignedOption {
  const legs: Leg[] = [];
  const areas = new Set<CouncilArea>();
  const add = (leg: Leg, track: Track): void => {
    leg.id = `leg-${legs.push(leg)}`;
    for (const area of track.areas) areas.add(area);
  };
  const addHops = (hops: Passage['hops'], startAt: number, changeSec = 0): void => {
    hops.reduce((departAt, hop, i) => {
      const track = tracks.ofHop(hop);
      add(hopLeg(search, hop, departAt, i === 0 ? changeSec : 0, track), track);
      return departAt + hop.seconds;
    }, startAt);
  };

  const { first, transit } = itinerary;
  addHops(first.hops, itinerary.departAt);
  transit?.rides.forEach((ride, i, rides) => {
    const walk = i > 0 ? walkBetween(search, rides[i - 1], ride) : null;
    if (walk) addHops([walk], rides[i - 1].arriveAt);
    const track = tracks.ofRide(ride);
    add(rideLeg(search, ride, transit.fares[i], track), track);
  });
  if (transit) addHops(transit.egress.passage.hops, transit.egressAt, transit.egress.leadSec);

  const { departAt } = legs[0];
  const { arriveAt } = legs[legs.length - 1];
  return {
    id: digest(identityOf(search, itinerary, legs)),
    wayId,
    legs,
    departAt,
    arriveAt,
    durationMin: Math.max(0, Math.round((Date.parse(arriveAt) - Date.parse(departAt)) / MINUTE_MS)),
    totalPricePence: totalPricePence(legs),
    changes: countChanges(legs),
    co2Grams: co2Grams(legs),
    party: search.party,
    needs: needsOf(itinerary),
    areas: [...areas],
    fetchedAt: search.network.instants.of(Math.floor(search.context.now / 1000)),
  };
}

export function optionsOf(search: Search, ways: readonly ListedWay[]): UnsignedOption[] {
  const tracks = new Tracks(search);
  return ways.flatMap(({ key, departures }) => {
    const wayId = digest(key);
    return departures.map((itinerary) => optionOf(search, tracks, wayId, itinerary));
  });
}
