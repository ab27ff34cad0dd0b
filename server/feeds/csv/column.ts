import { isUtf8 } from 'node:buffer';

import { dateOfDay, dayOfDate } from '../../model/schedule';
import type { RowError } from '../feed-error';
import { CellCache } from './cell-cache';
import type { CsvRows } from './csv-rows';

const ZERO = 48;
const COLON = 58;
const MAX_INTEGER = 2 ** 31 - 1;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** One column of a table, read at the current row. A cell of the wrong form throws a `RowError`. */
export class Column {
  private readonly starts: Int32Array;
  private readonly ends: Int32Array;

  constructor(
    private readonly rows: CsvRows,
    readonly name: string,
    /** Past the end of every row, for a column that the file lacks. */
    private readonly index: number,
  ) {
    this.starts = rows.starts;
    this.ends = rows.ends;
  }

  isBlank(): boolean {
    return this.index >= this.rows.cellCount || this.starts[this.index] === this.ends[this.index];
  }

  /** Empty when blank. */
  text(): string {
    if (this.isBlank()) return '';
    const { rows, index } = this;
    const text = rows.bytes.toString('utf8', rows.starts[index], rows.ends[index]);
    if (text.includes('\uFFFD') && !isUtf8(rows.bytes.subarray(rows.starts[index], rows.ends[index]))) {
      throw rows.refusal(`${this.name} "${text}" is not UTF-8 text: save the file as CSV in UTF-8`);
    }
    return (rows.quoted[index] ? text.replaceAll('""', '"') : text).trim();
  }

  required(): string {
    const text = this.text();
    if (text === '') throw this.invalid('');
    return text;
  }

  number(): number {
    const text = this.text();
    const value = Number(text);
    if (!DECIMAL.test(text) || !Number.isFinite(value)) throw this.invalid('a number such as 12.5');
    return value;
  }

  /** A whole number from 0 up. */
  integer(max = MAX_INTEGER): number {
    const value = this.isBlank() ? -1 : digits(this.rows.bytes, this.starts[this.index], this.ends[this.index]);
    return value >= 0 && value <= max ? value : this.unusualInteger(max);
  }

  /** Data frames and spreadsheets write whole numbers as 1.0 or 1E+05. But 1.000 may be a thousand. */
  private unusualInteger(max: number): number {
    const value = /^\d+\.00?$|^\d(\.\d+)?e\+?\d+$/i.test(this.text()) ? this.number() : NaN;
    if (Number.isInteger(value) && value <= max) return value | 0;
    throw this.invalid(max === MAX_INTEGER ? 'a whole number' : `a whole number from 0 to ${max}`);
  }

  /** One of the codes 0 to `max` (at most 9), where blank means 0. */
  code(max: number): number {
    if (this.isBlank()) return 0;
    const start = this.starts[this.index];
    const digit = this.rows.bytes[start] - ZERO;
    return this.ends[this.index] === start + 1 && digit >>> 0 <= max ? digit : this.integer(max);
  }

  /** Seconds, from H:MM:SS or H:MM. Hours go past 24. */
  time(): number {
    const seconds = this.isBlank() ? -1 : secondsIn(this.rows.bytes, this.starts[this.index], this.ends[this.index]);
    if (seconds < 0) throw this.invalid('a time such as 09:30:00');
    return seconds;
  }

  /** Days from 1970-01-01, from YYYYMMDD or YYYY-MM-DD. */
  day(): number {
    const date = this.text().replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    const day = /^\d{4}-\d\d-\d\d$/.test(date) ? dayOfDate(date) : NaN;
    if (Number.isNaN(day) || dateOfDay(day) !== date) throw this.invalid('a date such as 20270131');
    return day;
  }

  /** What the cell's id stands for in another table. */
  reference<T>(known: ReadonlyMap<string, T>, tableName: string): T {
    const value = known.get(this.required());
    if (value === undefined) throw this.invalid(`in ${tableName}`);
    return value;
  }

  /** An id that no earlier row has. */
  newId(known: ReadonlyMap<string, unknown>): string {
    const id = this.required();
    if (known.has(id)) throw this.rows.error(`${this.name} "${id}" is on an earlier line too`);
    return id;
  }

  /** Wraps a reading of this column so that a cell seen lately gives its last result, and no string is made. */
  cached<T>(read: () => T): () => T {
    const { rows, index } = this;
    let cache: CellCache<T> | undefined;
    return () => {
      if (this.isBlank()) return read();
      cache ??= new CellCache(read);
      return cache.get(rows.bytes, rows.starts[index], rows.ends[index]);
    };
  }

  /** The error for a cell that is not what it should be, such as "a number". */
  invalid(expected: string): RowError {
    const text = this.text();
    const shown = text.length > 80 ? `${text.slice(0, 80)}…` : text;
    return this.rows.error(text === '' ? `${this.name} is blank` : `${this.name} "${shown}" is not ${expected}`);
  }
}

/** The number that a run of digits spells, or -1. */
function digits(bytes: Buffer, start: number, end: number): number {
  let value = 0;
  for (let at = start; at < end; at++) {
    const digit = bytes[at] - ZERO;
    if (digit < 0 || digit > 9) return -1;
    value = value * 10 + digit;
  }
  return value;
}

function secondsIn(bytes: Buffer, start: number, end: number): number {
  const hasSeconds = end - start > 6 && bytes[end - 6] === COLON;
  const colon = hasSeconds ? end - 6 : end - 3;
  if (colon <= start || colon - start > 3 || bytes[end - 3] !== COLON) return -1;
  const hours = colon - start === 2 ? twoDigits(bytes, start) : digits(bytes, start, colon);
  const minutes = twoDigits(bytes, colon + 1);
  const seconds = hasSeconds ? twoDigits(bytes, colon + 4) : 0;
  return (hours | minutes | seconds) >= 0 && minutes < 60 && seconds < 60 ? hours * 3600 + minutes * 60 + seconds : -1;
}

function twoDigits(bytes: Buffer, at: number): number {
  const tens = bytes[at] - ZERO;
  const units = bytes[at + 1] - ZERO;
  return tens >>> 0 > 9 || units >>> 0 > 9 ? -1 : tens * 10 + units;
}
