import type { LatLon } from '@/lib/domain/geo';

import type { Column } from '../csv/column';
import type { Table } from '../csv/table';
import type { ImportReport } from '../import-report';

export interface Reading {
  report: ImportReport;
  /** Whether a position is wanted. National files are clipped as they stream. */
  covers: (lat: number, lon: number) => boolean;
}

/** The column that goes by any of these names. The first name is the one that an error asks for. */
export function columnNamed(table: Table, ...names: string[]): Column {
  return table.column(names.find((name) => table.has(name)) ?? names[0]);
}

function inBritishIsles(lat: number, lon: number): boolean {
  return lat > 49.8 && lat < 61 && lon > -11 && lon < 2;
}

/** Reads a row's position. It is null where the cells are blank or hold a stand-in, such as the ONS's 99.999999. */
export function positionReader(table: Table): () => LatLon | null {
  const latitude = columnNamed(table, 'latitude', 'lat');
  const longitude = columnNamed(table, 'longitude', 'long', 'lon', 'lng');
  return () => {
    if (latitude.isBlank() || longitude.isBlank()) return null;
    const [lat, lon] = [latitude.number(), longitude.number()];
    if (inBritishIsles(lon, lat)) throw table.error(`latitude ${lat} and longitude ${lon} are the wrong way round`);
    return inBritishIsles(lat, lon) ? { lat, lon } : null;
  };
}
