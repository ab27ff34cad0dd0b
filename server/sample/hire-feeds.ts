import { distanceM } from '@/lib/domain/geo';

import type { Clock } from '../clock';
import type { HireMode } from '../model/hire';
import { BUS_STOPS, type Place, STATIONS } from './places';
import { HIRE_FEED_PREFIX } from './services';

/** Each scheme has a station at every stop within so many kilometres of these places. */
const REACH_KM: Record<HireMode, Record<string, number>> = {
  bike_hire: {
    'Princes Street': 9.5,
    Musselburgh: 3,
    Dalkeith: 2,
    Dunfermline: 3,
    Kirkcaldy: 2,
    Glenrothes: 4.5,
    'St Andrews': 8,
    Falkirk: 4.5,
    Livingston: 4,
    Alloa: 1,
    Galashiels: 5.5,
    'North Berwick': 1,
  },
  car_club: {
    'Princes Street': 5.5,
    'Edinburgh Park Station': 1.5,
    Musselburgh: 2,
    Dalkeith: 2,
    Dunfermline: 1,
    Kirkcaldy: 1,
    Glenrothes: 1,
    'Leuchars Station': 8,
    Falkirk: 1.5,
    Linlithgow: 1,
    Livingston: 2,
    Alloa: 1,
    Galashiels: 1,
    Dunbar: 1,
  },
};

const DOCKS = 16;
/** Stops closer together than this share a station. */
const SPACING_M = 250;
const TTL_SEC = 60;

function stationsOf(mode: HireMode): Place[] {
  const centres = [...BUS_STOPS].filter(([name]) => name in REACH_KM[mode]);
  const stations: Place[] = [];
  for (const place of [...STATIONS.values(), ...BUS_STOPS.values()]) {
    const inReach = centres.some(([name, centre]) => distanceM(centre, place) <= REACH_KM[mode][name] * 1000);
    if (!inReach || stations.some((station) => distanceM(station, place) < SPACING_M)) continue;
    const name = `${place.name} ${mode === 'bike_hire' ? 'bike dock' : 'car club bay'}`;
    stations.push({ ...place, id: `${mode}-${place.id}`, name });
  }
  return stations;
}

/** The GBFS 2.3 documents of the sample's bikes and club cars. */
export class SampleHireFeeds {
  private readonly stations = { bike_hire: stationsOf('bike_hire'), car_club: stationsOf('car_club') };
  private readonly reported = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  has(location: string): boolean {
    return location.startsWith(HIRE_FEED_PREFIX);
  }

  /** From now on a station, or every one, reports this many vehicles. */
  setAvailable(stationId: string, count: number): void {
    if (stationId === 'all') this.reported.clear();
    this.reported.set(stationId, count);
  }

  async load(location: string): Promise<unknown> {
    const [mode, file] = location.slice(HIRE_FEED_PREFIX.length).split('/') as [HireMode, string];
    const documents = {
      station_information: {
        stations: this.stations[mode].map(({ id, name, lat, lon }) => ({ station_id: id, name, lat, lon })),
      },
      station_status: { stations: this.stations[mode].map(({ id }, i) => this.statusOf(mode, id, i)) },
    };
    const feeds = Object.keys(documents).map((name) => ({ name, url: `${HIRE_FEED_PREFIX}${mode}/${name}.json` }));
    const data = Object.entries(documents).find(([name]) => file === `${name}.json`)?.[1] ?? { en: { feeds } };
    return { version: '2.3', last_updated: Math.floor(this.clock.now().getTime() / 1000), ttl: TTL_SEC, data };
  }

  private statusOf(mode: HireMode, id: string, index: number): object {
    const usual = mode === 'bike_hire' ? 3 + ((index * 5) % 7) : 2;
    const vehicles = this.reported.get(id) ?? this.reported.get('all') ?? usual;
    return {
      station_id: id,
      num_bikes_available: vehicles,
      num_docks_available: Math.max(0, DOCKS - vehicles),
      is_installed: true,
      is_renting: true,
      is_returning: true,
    };
  }
}
