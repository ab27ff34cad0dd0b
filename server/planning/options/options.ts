import { hash } from 'node:crypto';

import { distanceM } from '@/lib/domain/geo';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { UnsignedOption } from '@/lib/domain/journey/journey';
import { co2Grams, countChanges, totalPricePence } from '@/lib/domain/journey/totals';

import type { JourneyRide } from '../../routing/transit/request';
import type { Itinerary } from '../itinerary';
import type { PlanRequest } from '../request';
import type { StreetLeg } from '../streets/street-path';
import { secondsOf } from '../time';
import type { Way } from '../ways';
import { Legs, type TrackedLeg } from './legs';
import { refOf } from './ref-text';

const ID_LENGTH = 16;

function digest(text: string): string {
  return hash('sha256', text, 'base64url').slice(0, ID_LENGTH);
}

function needsOf({ access, egress }: Itinerary, { parked }: PlanRequest): UnsignedOption['needs'] {
  const modes = [access.mode, egress?.mode];
  if (modes.includes('car')) return parked?.mode === 'car' ? 'parked_car' : 'own_car';
  return modes.includes('cycle') ? 'own_bike' : null;
}

/** Turns one request's itineraries into the options of its reply. */
export class Options {
  private readonly legs: Legs;

  constructor(
    private readonly request: PlanRequest,
    private readonly isReplan: boolean,
  ) {
    this.legs = new Legs(request);
  }

  of(itinerary: Itinerary, way: Omit<Way, 'departures'> = { key: itinerary.lines, isMarginal: false }): UnsignedOption {
    const { network, from, to, party, travellers, context, query } = this.request;
    const tracked = this.legsOf(itinerary);
    const legs = tracked.map(({ leg }, index) => Object.assign(leg, { id: `leg-${index + 1}` }));
    const { departAt } = legs[0];
    const { arriveAt } = legs[legs.length - 1];
    const ref = refOf(network.schedule, itinerary, this.isReplan);
    return {
      id: digest([ref, from.lat, from.lon, to.lat, to.lon].join()),
      ref,
      wayId: digest(way.key),
      marginal: way.isMarginal,
      legs,
      departAt,
      arriveAt,
      durationMin: Math.max(0, Math.round((Date.parse(arriveAt) - Date.parse(departAt)) / MINUTE_MS)),
      totalPricePence: totalPricePence(legs),
      changes: countChanges(legs),
      co2Grams: co2Grams(legs),
      party,
      travellers,
      needs: needsOf(itinerary, this.request),
      areas: [...new Set(tracked.flatMap(({ areas }) => areas))],
      askedFor: network.instants.of(Math.floor(secondsOf(query.time))),
      fetchedAt: network.instants.of(Math.floor(context.now / 1000)),
    };
  }

  private legsOf({ access, rides, fares, egress, departAt, egressAt }: Itinerary): TrackedLeg[] {
    const legs: TrackedLeg[] = [];
    const addStreets = (streets: StreetLeg[], startAt: number, changeSec = 0): void =>
      streets.forEach((street, index) => {
        legs.push(this.legs.byStreet(street, startAt, index === 0 ? changeSec : 0));
        startAt += street.seconds;
      });
    addStreets(access.legs, departAt);
    rides.forEach((ride, index) => {
      if (index > 0) addStreets(this.walkBetween(rides[index - 1], ride), rides[index - 1].arriveAt);
      legs.push(this.legs.byRide(ride, fares[index]));
    });
    if (egress) addStreets(egress.legs, egressAt, egress.changeSec);
    return legs;
  }

  private walkBetween(before: JourneyRide, ride: JourneyRide): StreetLeg[] {
    const [from, to] = [before.toStop, ride.fromStop].map((stop) => this.request.network.stops.point(stop));
    if (ride.staysAboard || (from.lat === to.lat && from.lon === to.lon)) return [];
    return [{ from, to, seconds: ride.walkSec, distanceM: distanceM(from, to), service: null }];
  }
}
