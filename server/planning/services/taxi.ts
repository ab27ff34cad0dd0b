import { tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS } from '@/lib/domain/instant';
import type { LegPrice } from '@/lib/domain/journey/journey';
import { type Party, partySize } from '@/lib/domain/journey/party';
import type { AreaCode } from '@/lib/domain/region/council-area';

import {
  type MeteredTrip,
  estimatedPrice,
  kilometres,
  priceLine,
  sumPence,
  unknownPrice,
} from '../../fares/price-lines';
import type { TaxiOperator, TaxiTariff } from '../../model/services';

interface TaxiRequest {
  /** Null outside the region. */
  fromArea: AreaCode | null;
  toArea: AreaCode | null;
  party: Party;
}

/** An operator picks up in its own areas, and fetches people into them from outside the region. */
export function taxisFor(operators: readonly TaxiOperator[], { fromArea, toArea, party }: TaxiRequest): TaxiOperator[] {
  const area = fromArea ?? toArea;
  if (area === null) return [];
  return operators.filter((operator) => operator.seats >= partySize(party) && operator.areas.includes(area));
}

function minuteOfDay(clockTime: string): number {
  const [hours, minutes] = clockTime.split(':');
  return Number(hours) * 60 + Number(minutes);
}

function isNight(night: NonNullable<TaxiTariff['night']>, instant: number, timeZone: string): boolean {
  const minute = ((instant + tzOffset(timeZone, new Date(instant)) * MINUTE_MS) % DAY_MS) / MINUTE_MS;
  const from = minuteOfDay(night.from);
  const to = minuteOfDay(night.to);
  return from < to ? minute >= from && minute < to : minute >= from || minute < to;
}

/** For the vehicle, whoever is in it. The rate in force at pickup holds for the whole trip. */
export function taxiPrice({ tariff }: TaxiOperator, trip: MeteredTrip, pickupAt: number, timeZone: string): LegPrice {
  if (!tariff) return unknownPrice();
  const lines = [
    priceLine('base', 1, tariff.basePence),
    priceLine('per_km', kilometres(trip.distanceM), tariff.perKmPence),
    priceLine('per_minute', Math.ceil(trip.seconds / 60), tariff.perMinutePence),
  ];
  if (tariff.night && isNight(tariff.night, pickupAt, timeZone)) {
    lines.push(priceLine('night_rate', 1, Math.round((sumPence(lines) * tariff.night.extraPercent) / 100)));
  }
  lines.push(priceLine('minimum', 1, Math.max(0, tariff.minimumPence - sumPence(lines))));
  return estimatedPrice(lines);
}
