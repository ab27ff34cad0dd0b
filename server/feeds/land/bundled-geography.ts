import { BRIDGES } from '@/lib/domain/region/bridges';
import { LAND } from '@/lib/domain/region/land';

import type { Crossing, Geography, Town } from '../../model/streets/geography';
import { STREET_MODES, type StreetMode } from '../../model/streets/street-mode';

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
const RIVER_CROSSINGS: Record<string, Crossing> = {
  'Stirling Bridge': crossing([56.1265, -3.9375], [56.1305, -3.9345]),
  'Friarton Bridge': crossing([56.378, -3.411], [56.387, -3.405], ['drive']),
  'Royal Tweed Bridge': crossing([55.7668, -2.0125], [55.7697, -2.006]),
  'Berwick bypass': crossing([55.757, -2.04], [55.765, -2.046], ['drive']),
  'Erskine Bridge': crossing([55.915, -4.469], [55.926, -4.455]),
  'Clyde Tunnel': crossing([55.863, -4.333], [55.874, -4.328]),
  'Clyde Arc': crossing([55.855, -4.284], [55.859, -4.281]),
  'Tyne Tunnel': crossing([54.979, -1.485], [54.993, -1.486]),
  'Cramond causeway': crossing([55.9805, -3.2985], [55.9955, -3.2885], ['walk', 'cycle']),
};

/** The outline stops short of Stirling, but the Forth has no bridge between there and Alloa. */
const UPPER_FORTH = { from: { lat: 56.1265, lon: -3.891 }, to: { lat: 56.1286, lon: -3.938 } };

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
  rivers: [UPPER_FORTH],
  crossings: [
    ...BRIDGES.flatMap(({ name, from, to }) => (name in BRIDGE_USERS ? [{ from, to, modes: BRIDGE_USERS[name] }] : [])),
    ...Object.values(RIVER_CROSSINGS),
  ],
  towns: Object.values(TOWNS).map(([lat, lon, radiusKm]): Town => ({ lat, lon, radiusM: radiusKm * 1000 })),
};
