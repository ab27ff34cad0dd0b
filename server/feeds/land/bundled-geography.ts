import { BRIDGES } from '@/lib/domain/region-bridges';
import { LAND } from '@/lib/domain/region-land';

import type { Crossing, Geography, Town } from '../../routing/streets/land/geography';
import { STREET_MODES, type StreetMode } from '../../routing/streets/street-route';

/** Who may use each of the region's long bridges. The rest carry trains. */
const BRIDGE_USERS: Record<string, readonly StreetMode[]> = {
  'Forth Road Bridge': ['walk', 'cycle'],
  'Queensferry Crossing': ['drive'],
  'Kincardine Bridge': STREET_MODES,
  'Clackmannanshire Bridge': STREET_MODES,
  'Tay Road Bridge': STREET_MODES,
};

type Place = [lat: number, lon: number];

function crossing(from: Place, to: Place, modes: readonly StreetMode[] = STREET_MODES): Crossing {
  return { from: { lat: from[0], lon: from[1] }, to: { lat: to[0], lon: to[1] }, modes };
}

/** Crossings of tidal rivers, bank to bank. Their ends are model-labelled. */
const RIVER_CROSSINGS: Record<string, Crossing> = {};

/** Centre and radius, in kilometres, of the slow driving. Model-labelled. */
const TOWNS: Record<string, [...Place, radiusKm: number]> = {
  Edinburgh: [55.945, -3.205, 6],
  Glasgow: [55.86, -4.26, 4],
  Newcastle: [54.975, -1.615, 4],
  Dundee: [56.474, -2.975, 2.5],
  Carlisle: [54.893, -2.935, 2],
  Dunfermline: [56.067, -3.44, 2],
  Falkirk: [56.005, -3.785, 2],
  Kirkcaldy: [56.12, -3.165, 2],
  Perth: [56.397, -3.445, 1.8],
  Stirling: [56.115, -3.935, 1.8],
};

/** From the Solway to the Tay, which holds every sensible way between two places in or near the region. */
export const BUNDLED_GEOGRAPHY: Geography = {
  bounds: { west: -4.6, south: 54.8, east: -0.5, north: 56.75 },
  coasts: LAND.coordinates.map(([outline]) => outline),
  crossings: [
    ...BRIDGES.flatMap(({ name, from, to }) => (name in BRIDGE_USERS ? [{ from, to, modes: BRIDGE_USERS[name] }] : [])),
    ...Object.values(RIVER_CROSSINGS),
  ],
  towns: Object.values(TOWNS).map(([lat, lon, radiusKm]): Town => ({ lat, lon, radiusM: radiusKm * 1000 })),
};
