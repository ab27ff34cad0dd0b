import proj4 from 'proj4';

import type { LatLon } from '@/lib/domain/geo';

/** EPSG:27700, with the Ordnance Survey's seven-figure shift of datum, which is good to about 3 m. */
export const NATIONAL_GRID = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +units=m ' +
    '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489',
);
const GRID_SIZE_M = { east: 700_000, north: 1_300_000 };

/** Null off the grid. */
export function fromNationalGrid(east: number, north: number): LatLon | null {
  if (east <= 0 || north <= 0 || east > GRID_SIZE_M.east || north > GRID_SIZE_M.north) return null;
  const [lon, lat] = NATIONAL_GRID.inverse([east, north]);
  return { lat, lon };
}
