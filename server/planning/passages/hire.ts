import { distanceM } from '@/lib/domain/geo';
import type { LegPrice } from '@/lib/domain/journey/journey';
import type { Party } from '@/lib/domain/journey/party';
import type { NamedPoint } from '@/lib/domain/places/place';

import type { MeteredTrip } from '../../fares/price-lines';
import type { HireFleet, HireStation } from '../../model/hire';
import type { Search } from '../search';
import { canReturn, canTake, HANDOVER_SEC, hirePrice, liveFleets } from '../services/hire';
import { MINUTE_SEC } from '../time';
import { handiest, type Reached } from './nearby';
import { afterNotice } from './notice';
import { type Hop, type Passage, passageOf, routedHop, secondsOfHops, type Stretch } from './passage';

/** Hire bikes are heavy, and charged by the minute. */
const LONGEST_HIRE_RIDE_SEC = 80 * MINUTE_SEC;

/** A leg's time includes the handover, which the tariff adds for itself. */
export function hireLegPrice(fleet: HireFleet, station: HireStation, leg: MeteredTrip, party: Party): LegPrice {
  return hirePrice(
    fleet,
    station,
    { seconds: leg.seconds - HANDOVER_SEC[fleet.mode], distanceM: leg.distanceM },
    party,
  );
}

function collection(search: Search, fleet: HireFleet, stretch: Stretch): Reached<HireStation> | null {
  const stocked = fleet.stations.filter((station) => canTake(fleet, station, search.party));
  return handiest(search, stocked, stretch, 'access');
}

function hire(search: Search, fleet: HireFleet, station: HireStation, to: NamedPoint): Hop | null {
  const hop = routedHop(search, fleet.mode, { from: station, to }, HANDOVER_SEC[fleet.mode]);
  if (!hop) return null;
  let price: LegPrice | undefined;
  const service = {
    operator: fleet.operator,
    stationId: station.id,
    price: () => (price ??= hireLegPrice(fleet, station, hop, search.party)),
  };
  return { ...hop, service };
}

/** Walking to a vehicle and from it must be less than walking the whole stretch. */
function savesWalking(walks: readonly Hop[], { from, to }: Stretch): boolean {
  return walks.reduce((sum, walk) => sum + distanceM(walk.from, walk.to), 0) < distanceM(from, to);
}

export function byHireBike(search: Search, stretch: Stretch): Passage[] {
  return liveFleets(search.context.hire, 'bike_hire', search.context.now).flatMap((fleet) => {
    const start = collection(search, fleet, stretch);
    if (!start) return [];
    const docks = fleet.stations.filter((station) => station !== start.place && canReturn(station, search.party));
    const finish = handiest(search, docks, stretch, 'egress');
    if (!finish || !savesWalking([...start.walk, ...finish.walk], stretch)) return [];
    const ride = hire(search, fleet, start.place, finish.place);
    return ride && ride.seconds <= LONGEST_HIRE_RIDE_SEC
      ? [passageOf('bike_hire', [...start.walk, ride, ...finish.walk])]
      : [];
  });
}

export function byClubCar(search: Search, stretch: Stretch): Passage[] {
  return liveFleets(search.context.hire, 'car_club', search.context.now).flatMap((fleet) => {
    const start = collection(search, fleet, stretch);
    const drive = start && savesWalking(start.walk, stretch) ? hire(search, fleet, start.place, stretch.to) : null;
    if (!start || !drive) return [];
    return [passageOf('car_club', [...start.walk, drive], afterNotice(search, secondsOfHops(start.walk)))];
  });
}
