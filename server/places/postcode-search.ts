import type { NamedPoint } from '@/lib/domain/places/place';
import { firstWhere } from '@/lib/domain/sorted';

import { isWhole, numbersOf, type Postcode, postcodeOfNumber, readingsOf } from '../feeds/gazetteer/postcode';
import type { Postcodes } from '../feeds/gazetteer/read-postcodes';

function rounded(degrees: number): number {
  return Number(degrees.toFixed(5));
}

function pointAt({ numbers, lat, lon }: Postcodes, row: number): NamedPoint {
  return { name: postcodeOfNumber(numbers[row]), lat: rounded(lat[row]), lon: rounded(lon[row]) };
}

function matchesOf(postcodes: Postcodes, start: Postcode, limit: number): NamedPoint[] {
  const { numbers, lat, lon } = postcodes;
  const [from, to] = numbersOf(start).map((number) => firstWhere(numbers.length, (row) => numbers[row] >= number));
  const units = Array.from({ length: Math.min(limit, to - from) }, (_, i) => pointAt(postcodes, from + i));
  if (start.inward !== '' || units.length === 0) return units;
  const median = (values: Float32Array): number => rounded(values.slice(from, to).sort()[(to - from) >> 1]);
  return [{ name: start.outward, lat: median(lat), lon: median(lon) }];
}

/** The postcodes that a search starts, or the one that ends an address. A bare district gives its middle. */
export function searchPostcodes(postcodes: Postcodes, words: readonly string[], limit: number): NamedPoint[] {
  // The letter O is never an outward code's last, nor in an inward code, so there it stands for a zero.
  const read = (parts: readonly string[]): Postcode[] => readingsOf(parts.join('').replace(/(?<=\d)o/g, '0'));
  const readings = read(words);
  const asSpaced = readings.filter(({ outward }) => words.length === 2 && outward.length === words[0].length);
  const endOfAddress = [-2, -1].flatMap((count) => read(words.slice(count))).filter(isWhole);
  const starts = [asSpaced, readings, endOfAddress].find((list) => list.length > 0) ?? [];
  return starts.flatMap((start) => matchesOf(postcodes, start, limit));
}
