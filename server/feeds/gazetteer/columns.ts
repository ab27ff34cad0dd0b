import type { LatLon } from '@/lib/domain/geo';

import { inBritishIsles, inNorthSea } from '../british-isles';
import { badRowsIn, causesIn, readGoodRows, refuseIfMisleading } from '../csv/bad-rows';
import type { Column } from '../csv/column';
import type { Table, TableReader } from '../csv/table';
import type { TableFile } from '../csv/table-file';
import { FeedError, RowError } from '../feed-error';
import type { ImportReport } from '../import-report';
import { fromNationalGrid } from '../national-grid';

export interface Reading {
  report: ImportReport;
  /** Whether a position is wanted. National files are clipped as they stream. */
  covers: (lat: number, lon: number) => boolean;
}

const DEGREES = [
  ['latitude', 'lat'],
  ['longitude', 'long', 'lon', 'lng'],
];
const GRID = [
  ['easting', 'eastings', 'oseast1m', 'east1m'],
  ['northing', 'northings', 'osnrth1m', 'north1m'],
];

/** The column that goes by any of these names. The first name is the one that an error asks for. */
export function columnNamed(table: Table, ...names: string[]): Column {
  return table.column(names.find((name) => table.has(name)) ?? names[0]);
}

/** Reads a file of places, in which a bad row costs that row. `keptCount` says how many were wanted. */
export async function readPlaces(
  file: TableFile,
  { report }: Reading,
  places: { each: string; keptCount(): number },
  reader: TableReader,
): Promise<void> {
  const rows = await readGoodRows(file, report, reader);
  const badRows = badRowsIn(report, file.name);
  refuseIfMisleading(file.name, 'rows', rows, badRows);
  if (places.keptCount() > 0) return;
  const cause = `no row has ${places.each} with a latitude and longitude in the network's coverage`;
  throw new FeedError(file.name, null, [cause, causesIn(badRows)].filter(Boolean).join(': '));
}

function inDegrees(table: Table, [latitude, longitude]: Column[]): LatLon | null {
  if (latitude.isBlank() || longitude.isBlank()) return null;
  const [lat, lon] = [latitude.number(), longitude.number()];
  if (inBritishIsles(lon, lat)) throw table.error(`latitude ${lat} and longitude ${lon} are the wrong way round`);
  if (inNorthSea(lat, lon) || (!inBritishIsles(lat, lon) && inBritishIsles(lat, -lon))) {
    throw table.error(`longitude ${lon} has lost its minus sign`);
  }
  return inBritishIsles(lat, lon) ? { lat, lon } : null;
}

function onGrid([easting, northing]: Column[]): LatLon | null {
  return easting.isBlank() || northing.isBlank() ? null : fromNationalGrid(easting.number(), northing.number());
}

/**
 * Reads a row's position: in degrees, or failing that on the National Grid. It is null where the cells are blank or hold
 * a stand-in, such as the ONS's 99.999999.
 */
export function positionReader(table: Table): () => LatLon | null {
  const columnsOf = (pair: string[][]): Column[] => pair.map((names) => columnNamed(table, ...names));
  const has = (pair: string[][]): boolean => pair.every((names) => names.some((name) => table.has(name)));
  const grid = has(GRID) ? columnsOf(GRID) : null;
  const degrees = has(DEGREES) || !grid ? columnsOf(DEGREES) : null;
  const gridType = table.optionalColumn('GridType');
  // NaPTAN can name an Irish grid instead.
  const fromGrid = (): LatLon | null => (grid && /^(UKOS|U|)$/i.test(gridType.text()) ? onGrid(grid) : null);
  return () => {
    try {
      return (degrees && inDegrees(table, degrees)) ?? fromGrid();
    } catch (error) {
      const position = error instanceof RowError && fromGrid();
      if (!position) throw error;
      return position;
    }
  };
}
