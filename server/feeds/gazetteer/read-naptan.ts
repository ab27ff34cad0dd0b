import { distanceM, type LatLon } from '@/lib/domain/geo';
import type { Place } from '@/lib/domain/places/place';

import type { TableFile } from '../csv/table-file';
import { note, tally } from '../import-report';
import { positionReader, type Reading, readPlaces } from './columns';

const STATION_TYPES = ['RLY', 'RSE', 'RPL'];
const TAXI_RANK_TYPES = ['TXR', 'STR'];
/** Leaves out the likes of "N/A", "A72" and "Unclassified road". */
const STREET_NAME = /^(?!un(class|named|known))[a-z]{2}/i;
const WITHDRAWN = /^(inactive|del)/i;

/** The stop nearest the middle, which unlike the middle itself is sure to be on a road. */
function centralOf(stops: readonly LatLon[]): LatLon {
  const middle = {
    lat: stops.reduce((sum, stop) => sum + stop.lat, 0) / stops.length,
    lon: stops.reduce((sum, stop) => sum + stop.lon, 0) / stops.length,
  };
  return stops.reduce((best, stop) => (distanceM(stop, middle) < distanceM(best, middle) ? stop : best));
}

/** NaPTAN's stops, and the streets, villages and suburbs that they are said to be in. */
export async function readNaptan(file: TableFile, reading: Reading): Promise<Place[]> {
  const { report, covers } = reading;
  const [stops, streets]: Place[][] = [[], []];
  const localities = new Map<string, { name: string; parent: string; stops: LatLon[] }>();
  await readPlaces(file, reading, { each: 'a name', keptCount: () => stops.length }, (table) => {
    const name = table.column('CommonName');
    const position = positionReader(table);
    const [atcoCode, street, locality, parent, type, status] = [
      'ATCOCode',
      'Street',
      'LocalityName',
      'ParentLocalityName',
      'StopType',
      'Status',
    ].map((column) => table.optionalColumn(column));
    return () => {
      if (WITHDRAWN.test(status.text())) return note(report.skipped, file.name, 'stops no longer in use');
      if (TAXI_RANK_TYPES.includes(type.text())) return;
      const at = position();
      if (!at || name.isBlank()) {
        return note(report.skipped, file.name, 'stops with no name or usable position', atcoCode.text());
      }
      if (!covers(at.lat, at.lon)) return note(report.skipped, file.name, 'stops beyond the coverage');
      const site = { ...at, locality: locality.label() || undefined };
      stops.push({ ...site, kind: STATION_TYPES.includes(type.text()) ? 'station' : 'stop', name: name.label() });
      if (STREET_NAME.test(street.label())) streets.push({ ...site, kind: 'street', name: street.label() });
      if (locality.isBlank()) return;
      // Names recur across the country. An ATCO code starts with the number of its council.
      const id = `${atcoCode.text().slice(0, 3)} ${parent.label()} ${locality.label()}`;
      const known = localities.get(id) ?? { name: locality.label(), parent: parent.label(), stops: [] };
      localities.set(id, known);
      known.stops.push(at);
    };
  });
  tally(report.read, file.name, 'stops', stops.length);

  const settlements = [...localities.values()].map(({ name, parent, stops }): Place => ({
    ...centralOf(stops),
    name,
    ...(parent ? { kind: 'suburb', locality: parent } : { kind: 'town' }),
  }));
  return [...settlements, ...stops, ...streets];
}
