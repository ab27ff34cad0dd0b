import type { LegPrice, PriceLine } from '@/lib/domain/journey/journey';
import { type Party, partySize } from '@/lib/domain/journey/party';

import {
  type MeteredTrip,
  estimatedPrice,
  kilometres,
  priceLine,
  sumPence,
  unknownPrice,
} from '../../fares/price-lines';
import type { HireData, HireFleet, HireMode, HireStation, HireStock, HireTariff } from '../../model/hire';
import { tariffLines } from './hire-tariff';
import { canDrive } from './own-car';

/** Unlocking and locking together. It is part of the leg's time, and of the time that is charged for. */
export const HANDOVER_SEC: Record<HireMode, number> = { bike_hire: 120, car_club: 300 };

export function liveFleets(hire: HireData, mode: HireMode, now: number): HireFleet[] {
  return hire.filter((fleet) => fleet.mode === mode && now <= fleet.staleAt);
}

function carsFor(station: HireStation, party: Party): HireStock[] {
  return station.stock.filter((stock) => stock.count > 0 && canDrive(stock, party));
}

/** A bike for everyone, or one car with a seat for everyone. */
export function canTake(fleet: HireFleet, station: HireStation, party: Party): boolean {
  if (fleet.mode === 'car_club') return carsFor(station, party).length > 0;
  return station.stock.reduce((sum, stock) => sum + stock.count, 0) >= partySize(party);
}

export function canReturn(station: HireStation, party: Party): boolean {
  return station.docks === null || station.docks >= partySize(party);
}

/** The price of the cheapest vehicles at `station`. A club car is also charged for the drive back to its bay. */
export function hirePrice(fleet: HireFleet, station: HireStation, trip: MeteredTrip, party: Party): LegPrice {
  const isCar = fleet.mode === 'car_club';
  const ways = isCar ? 2 : 1;
  const minutes = Math.ceil((ways * trip.seconds + HANDOVER_SEC[fleet.mode]) / 60);
  const km = kilometres(ways * trip.distanceM);
  const linesFor = (tariff: HireTariff, vehicles: number): PriceLine[] => {
    const lines = tariffLines(tariff, minutes, km, vehicles);
    const leastPence = Math.max(0, sumPence(tariffLines(tariff, fleet.minimumMinutes, km, vehicles)));
    return [...lines, priceLine('minimum', 1, Math.max(0, leastPence - sumPence(lines)))];
  };

  const cheapestFirst = (isCar ? carsFor(station, party) : station.stock)
    .flatMap(({ count, tariff }) => (tariff ? [{ count, tariff, pence: sumPence(linesFor(tariff, 1)) }] : []))
    .sort((a, b) => a.pence - b.pence);
  const lines: PriceLine[] = [];
  let wanted = isCar ? 1 : partySize(party);
  for (const { count, tariff } of cheapestFirst) {
    const taken = Math.min(count, wanted);
    lines.push(...linesFor(tariff, taken));
    wanted -= taken;
  }
  return wanted > 0 ? unknownPrice() : estimatedPrice(lines);
}
