import { type PassageMode, vehicleOf } from '../passages/passage';
import { PASSAGES } from '../passages/passages';
import type { Search } from '../search';
import type { End } from '../stop-index';
import { Hubs, type Reach } from './hubs';
import { parkAndRideLinks } from './park-and-ride';
import { type StopLink, stopLink, stretchAt } from './stop-link';

type VehicleMode = Exclude<PassageMode, 'walk'>;

const REACH: Record<VehicleMode, Reach> = {
  cycle: { leastM: 500, mostM: 9000, mostShare: 0.5, leastJourneyM: 4000 },
  bike_hire: { leastM: 600, mostM: 6000, mostShare: 0.5, leastJourneyM: 4000 },
  taxi: { leastM: 600, mostM: 40_000, mostShare: 0.5, leastJourneyM: 8000 },
  drt: { leastM: 400, mostM: 50_000, mostShare: 0.8, leastJourneyM: 0, meetsTownBuses: true },
  car: { leastM: 1000, mostM: 80_000, mostShare: 0.6, leastJourneyM: 8000 },
  car_club: { leastM: 1500, mostM: 40_000, mostShare: 0.5, leastJourneyM: 15_000 },
};

/** These sites lie at the edge of town, so most of the way may be driven. */
const PARK_AND_RIDE_REACH: Reach = { ...REACH.car, mostShare: 0.85 };
/** Nobody leaves a car at a park-and-ride site that is almost at their door. */
const PARKED_CAR_REACH: Reach = { ...PARK_AND_RIDE_REACH, leastM: 5000 };

const MOST_ROAD_SHARE = 0.75;

const VEHICLE_MODES = Object.keys(REACH) as VehicleMode[];

/** The crow's distance can mislead, as round a firth. By road too, the rides must spare the vehicle a real part. */
function savesTheVehicle(search: Search, { passage }: StopLink): boolean {
  const metres = (vehicleOf(passage)?.distanceM ?? 0) / MOST_ROAD_SHARE;
  return metres < search.crowM || metres < (search.route('drive', search.from, search.to)?.distanceM ?? Infinity);
}

/** Every way by vehicle between one end and a stop. None depends on which other vehicles are turned on. */
export function vehicleLinks(search: Search, end: End): StopLink[] {
  const modes = VEHICLE_MODES.filter((mode) => search.modes.has(mode));
  if (modes.length === 0) return [];
  const hubs = new Hubs(search, end);
  const linksTo = (stops: number[], mode: VehicleMode): StopLink[] =>
    stops.flatMap((stop) =>
      PASSAGES[mode](search, stretchAt(search, end, stop)).map((passage) => stopLink(search, end, stop, passage)),
    );
  const linksBy = (mode: VehicleMode): StopLink[] => {
    if (mode !== 'car') return linksTo(hubs.within(REACH[mode]), mode);
    if (end === 'egress') return parkAndRideLinks(search, end, PARKED_CAR_REACH);
    return [...linksTo(hubs.stationsWithin(REACH.car), mode), ...parkAndRideLinks(search, end, PARK_AND_RIDE_REACH)];
  };
  return modes.flatMap(linksBy).filter((link) => savesTheVehicle(search, link));
}
