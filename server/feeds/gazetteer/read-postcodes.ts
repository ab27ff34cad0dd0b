import type { TableFile } from '../csv/table-file';
import { note, tally } from '../import-report';
import { columnNamed, positionReader, type Reading, readPlaces } from './columns';
import { isWhole, numbersOf, readingsOf } from './postcode';

/** In order of number, at 16 bytes each, so that all of Britain's fit in 30 MB. */
export interface Postcodes {
  numbers: Float64Array;
  lat: Float32Array;
  lon: Float32Array;
}

export const NO_POSTCODES: Postcodes = {
  numbers: new Float64Array(),
  lat: new Float32Array(),
  lon: new Float32Array(),
};

/** Reads Code-Point, the ONS Postcode Directory, or any CSV with a postcode and its position. */
export async function readPostcodes(file: TableFile, reading: Reading): Promise<Postcodes> {
  const { report, covers } = reading;
  const [numbers, lats, lons]: number[][] = [[], [], []];
  await readPlaces(file, reading, { each: 'a postcode', keptCount: () => numbers.length }, (table) => {
    const code = columnNamed(table, 'postcode', 'pcds', 'pcd', 'pcd7', 'pcd8');
    const terminated = table.optionalColumn(table.has('doterm') ? 'doterm' : 'DateOfDeletion');
    const position = positionReader(table);
    return () => {
      if (!terminated.isBlank()) return note(report.skipped, file.name, 'postcodes no longer in use');
      const postcode = readingsOf(code.text()).find(isWhole);
      if (!postcode) return note(report.skipped, file.name, 'rows without a whole postcode', code.text());
      const at = position();
      if (!at) return note(report.skipped, file.name, 'postcodes with no usable position', code.text());
      if (!covers(at.lat, at.lon)) return note(report.skipped, file.name, 'postcodes beyond the coverage');
      numbers.push(numbersOf(postcode)[0]);
      lats.push(at.lat);
      lons.push(at.lon);
    };
  });

  const order = Array.from(numbers.keys())
    .sort((a, b) => numbers[a] - numbers[b])
    .filter((row, i, sorted) => i === 0 || numbers[row] !== numbers[sorted[i - 1]]);
  tally(report.read, file.name, 'postcodes', order.length);
  tally(report.skipped, file.name, 'repeated postcodes', numbers.length - order.length);
  return {
    numbers: Float64Array.from(order, (row) => numbers[row]),
    lat: Float32Array.from(order, (row) => lats[row]),
    lon: Float32Array.from(order, (row) => lons[row]),
  };
}
