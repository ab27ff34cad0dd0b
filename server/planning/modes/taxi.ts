import { partySize } from '@/lib/domain/journey/party';
import type { AreaCode } from '@/lib/domain/region/council-area';

import { append } from '../../model/groups';
import { Bill } from '../../fares/bill';
import { kilometres } from '../../fares/price-lines';
import type { TaxiOperator, TaxiTariff } from '../../model/services';
import type { SiteTrip } from '../../routing/streets/site-trips';
import type { Travel } from '../../routing/streets/street-route';
import { COST } from '../cost';
import type { PlanRequest } from '../request';
import type { LeastRates } from '../streets/fan';
import type { Service, StreetPath } from '../streets/street-path';
import { dailyWithin, MINUTE_SEC, NOTICE_SEC, secondsOf, upToMinute } from '../time';
import { leastRatesOf, type Meter, reachAt } from './meter';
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

/** Those that can take the party. */
function operatorsFor({ network, party, preferences, query }: PlanRequest): TaxiOperator[] {
  return network.data.services.taxis.filter(
    ({ id, seats, wheelchair }) =>
      seats >= partySize(party) &&
      !(preferences.stepFree && wheelchair === false) &&
      !query.avoidOperators?.includes(id),
  );
}

/** No operator's price is less, nor the guess that stands for an unknown one. */
function leastRatesAmong(operators: readonly TaxiOperator[]): LeastRates {
  const unknown = { basePence: 0, perKmPence: COST.unknownPence.km, perMinutePence: 0 };
  const least = (rate: keyof Meter): number => Math.min(...operators.map(({ tariff }) => (tariff ?? unknown)[rate]));
  return leastRatesOf({
    basePence: least('basePence'),
    perKmPence: least('perKmPence'),
    perMinutePence: least('perMinutePence'),
  });
}

/** A firm picks up in its own areas, and fetches people into them from outside the region. The cheapest is offered. */
export const taxi: StreetModeRules = {
  tier: 'hired',
  streets: 'drive',
  paths(search) {
    const { request, door } = search;
    const doorArea = request.network.region.locate(door)?.code ?? null;
    const picksUpAtDoor = search.end === 'access' && doorArea !== null;
    const operators = operatorsFor(request).filter(({ areas }) => !picksUpAtDoor || areas.includes(doorArea));
    if (operators.length === 0) return [];

    const services = operators.map((operator) => servicesOf(operator, request));
    const servicesIn = new Map<AreaCode | null, Service[]>();
    operators.forEach(({ areas }, at) =>
      areas.forEach((area) => services[at].forEach((each) => append(servicesIn, area, each))),
    );
    const pathsBy = (trip: SiteTrip): StreetPath[] => {
      const area = picksUpAtDoor ? doorArea : (search.areaOf(trip.site) ?? doorArea);
      const byRate = new Map<Service['rate'], StreetPath>();
      for (const service of servicesIn.get(area) ?? []) {
        const path = search.path(trip.site, null, search.leg(service, door, search.pointOf(trip.site), trip));
        const rival = byRate.get(service.rate);
        if (!rival || (path.isPriced && (!rival.isPriced || path.pence < rival.pence))) byRate.set(service.rate, path);
      }
      return [...byRate.values()];
    };
    const drives = search.drivesFrom(door);
    const served = doorArea ? drives : drives.where((target) => servicesIn.has(search.areaOf(target)));
    return [search.fan(services[0][0], null, served, leastRatesAmong(operators), pathsBy)];
  },
  reachM: (request, pence) =>
    Math.max(...operatorsFor(request).map(({ tariff }) => (tariff ? reachAt(tariff, pence) : 0))),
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
