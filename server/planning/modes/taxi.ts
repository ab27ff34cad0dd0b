import { partySize } from '@/lib/domain/journey/party';
import type { AreaCode } from '@/lib/domain/region/council-area';

import { Bill } from '../../fares/bill';
import { kilometres } from '../../fares/price-lines';
import { append } from '../../model/groups';
import type { TaxiOperator, TaxiTariff } from '../../model/services';
import type { Travel } from '../../routing/streets/street-route';
import type { PlanRequest } from '../request';
import type { Service, StreetPath } from '../streets/street-path';
import { dailyWithin, MINUTE_SEC, NOTICE_SEC, secondsOf, upToMinute } from '../time';
import { type StreetModeRules, travelOf, unavailable } from './mode';

/** For the vehicle, whoever is in it. The rate in force at pickup holds for the whole trip. */
function chargeTaxi(bill: Bill, tariff: TaxiTariff | null, { seconds, distanceM }: Travel, isNight: boolean): void {
  bill.isWhole = tariff !== null;
  if (!tariff) return;
  bill.add('base', 1, tariff.basePence);
  bill.add('per_km', kilometres(distanceM), tariff.perKmPence);
  bill.add('per_minute', Math.ceil(seconds / MINUTE_SEC), tariff.perMinutePence);
  if (tariff.night && isNight) bill.add('night_rate', 1, Math.round((bill.pence * tariff.night.extraPercent) / 100));
  bill.add('minimum', 1, Math.max(0, tariff.minimumPence - bill.pence));
}

/** An operator's day rate and its night rate are two services, each open in its own hours. */
function servicesOf(operator: TaxiOperator, { network, arrangedAt, horizon }: PlanRequest): Service[] {
  const bookable = { from: Math.max(horizon.from, upToMinute(arrangedAt + NOTICE_SEC)), until: horizon.until };
  const { tariff, wheelchair } = operator;
  const night = tariff?.night;
  const rates = night ? [{ from: night.to, to: night.from }, night] : [null];
  return rates.map((hours) => ({
    mode: 'taxi',
    rate: `${hours?.from} ${hours?.to}`,
    operator,
    facts: { stepFree: wheelchair === null ? 'unknown' : wheelchair ? 'yes' : 'no' },
    hours: hours ? dailyWithin(network.schedule.timeZone, hours, bookable) : [bookable],
    handlingSec: MINUTE_SEC,
    isDriven: true,
    charge: (bill, leg) => chargeTaxi(bill, tariff, leg, hours === night),
  }));
}

/** Those that pick up in an area and can take the party, grouped by their hours. */
function servicesIn(area: AreaCode | null, request: PlanRequest): Service[][] {
  const { network, party, preferences, query } = request;
  const byRate = new Map<Service['rate'], Service[]>();
  for (const operator of network.data.services.taxis) {
    const isFit = operator.seats >= partySize(party) && !(preferences.stepFree && operator.wheelchair === false);
    if (area === null || !operator.areas.includes(area) || !isFit || query.avoidOperators?.includes(operator.id))
      continue;
    for (const service of servicesOf(operator, request)) append(byRate, service.rate, service);
  }
  return [...byRate.values()];
}

/** A firm picks up in its own areas, and fetches people into them from outside the region. The cheapest is offered. */
export const taxi: StreetModeRules = {
  tier: 'hired',
  streets: 'drive',
  paths(search) {
    const { request, door } = search;
    if (request.network.data.services.taxis.length === 0) return [];
    const doorArea = request.network.region.locate(door)?.code ?? null;
    const byArea = new Map<AreaCode | null, Service[][]>();
    const paths: StreetPath[] = [];
    for (const trip of search.drivesFrom(door)) {
      const area =
        search.end === 'access' ? (doorArea ?? search.areaOf(trip.site)) : (search.areaOf(trip.site) ?? doorArea);
      if (!byArea.has(area)) byArea.set(area, servicesIn(area, request));
      for (const rivals of byArea.get(area) ?? []) {
        let cheapest: StreetPath | undefined;
        for (const service of rivals) {
          const path = search.path(trip.site, null, search.leg(service, door, search.pointOf(trip.site), trip));
          if (!cheapest || (path.isPriced && (!cheapest.isPriced || path.pence < cheapest.pence))) cheapest = path;
        }
        if (cheapest) paths.push(cheapest);
      }
    }
    return paths;
  },
  reprice(leg, { network, party }) {
    const operator = network.data.services.taxis.find(({ id }) => id === leg.operatorId);
    if (!operator) throw unavailable(leg, 'gone', `${leg.operatorName} no longer takes bookings here.`);
    const { name, seats, tariff } = operator;
    if (seats < partySize(party)) throw unavailable(leg, 'seats', `${name} can seat only ${seats}.`);
    const pickup = MINUTE_SEC * Math.floor(secondsOf(leg.departAt) / MINUTE_SEC);
    const nights = tariff?.night
      ? dailyWithin(network.schedule.timeZone, tariff.night, { from: pickup, until: pickup })
      : [];
    return Bill.itemised((bill) => chargeTaxi(bill, tariff, travelOf(leg), nights.length > 0));
  },
};
