import { isUtf8 } from 'node:buffer';

import { dateOfDay, dayOfDate } from '../../model/schedule';
import type { RowError } from '../feed-error';
import { CellCache } from './cell-cache';
import type { CsvRows } from './csv-rows';

const MINUS = 45;
const POINT = 46;
const ZERO = 48;
const COLON = 58;
const MAX_INTEGER = 2 ** 31 - 1;
const EXACT_DIGITS = 15;
const CONTROLS = /\p{Cc}+/u;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** One column of a table, read at the current row. A cell of the wrong form throws a `RowError`. */
export class Column {
  private readonly starts: Int32Array;
  private readonly ends: Int32Array;

  constructor(
    private readonly rows: CsvRows,
    readonly name: string,
    /** `ABSENT` for a column that the file lacks. */
    private readonly index: number,
  ) {
    this.starts = rows.starts;
    this.ends = rows.ends;
  }

  isBlank(): boolean {
    return this.starts[this.index] === this.ends[this.index];
  }

  /** Empty when blank. */
  text(): string {
    if (this.isBlank()) return '';
    const { rows, index } = this;
    const text = rows.bytes.toString(undefined, rows.starts[index], rows.ends[index]);
    if (text.includes('\uFFFD') && !isUtf8(rows.bytes.subarray(rows.starts[index], rows.ends[index]))) {
      throw rows.refusal(`${this.name} "${text}" is not UTF-8 text: save the file as CSV in UTF-8`);
    }
    return (rows.wasQuoted(index) ? text.replaceAll('""', '"') : text).trim();
  }

  /** Text for travellers to read: one line, with nothing in it that a terminal would obey or a database refuse. */
  label(): string {
    const text = this.text();
    return CONTROLS.test(text) ? text.split(CONTROLS).join(' ').trim() : text;
  }

  required(): string {
    const text = this.text();
    if (text === '') throw this.invalid('');
    return text;
  }

  number(): number {
    const value = decimalIn(this.rows.bytes, this.starts[this.index], this.ends[this.index]);
    return Number.isNaN(value) ? this.unusualNumber() : value;
  }

  private unusualNumber(): number {
    const text = this.text().replace('\u2212', '-');
    const value = Number(text);
    if (!DECIMAL.test(text) || !Number.isFinite(value)) throw this.invalid('a number such as 12.5');
    return value;
  }

  /** A whole number from 0 up. */
  integer(max = MAX_INTEGER): number {
    const value = digits(this.rows.bytes, this.starts[this.index], this.ends[this.index]);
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
    const start = this.starts[this.index];
    const length = this.ends[this.index] - start;
    if (length === 0) return 0;
    const digit = this.rows.bytes[start] - ZERO;
    return length === 1 && digit >>> 0 <= max ? digit : this.integer(max);
  }

  /** Seconds, from H:MM:SS or H:MM. Hours go past 24. A blank is a fault, unless it is given a value. */
  time(blank?: number): number {
    const start = this.starts[this.index];
    const length = this.ends[this.index] - start;
    if (length === 0 && blank !== undefined) return blank;
    const seconds = length === 8 ? secondsInEight(this.rows.words, start) : -1;
    return seconds < 0 ? this.unusualTime() : seconds;
  }

  private unusualTime(): number {
    const seconds = secondsIn(this.rows.bytes, this.starts[this.index], this.ends[this.index]);
    if (seconds < 0) throw this.invalid('a time such as 09:30:00');
    return seconds;
  }

  /** Days from 1970-01-01, from YYYYMMDD or YYYY-MM-DD. */
  day(): number {
    const date = this.text().replace(/^(\d{4})(\d\d)(\d\d)(?:\.0)?$/, '$1-$2-$3');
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
    const cache = this.cache(read);
    return () => cache.value();
  }

  /** The same, for a loop so hot that one call less matters. */
  cache<T>(read: () => T): CellCache<T> {
    return new CellCache(this.rows, this.index, read);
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
  let value = start < end ? 0 : -1;
  for (let at = start; at < end; at++) {
    const digit = bytes[at] - ZERO;
    if (digit < 0 || digit > 9) return -1;
    value = value * 10 + digit;
  }
  return value;
}

/** The number that a plain decimal spells, or NaN. With so few digits, one division rounds just as `Number` does. */
function decimalIn(bytes: Buffer, start: number, end: number): number {
  const sign = bytes[start] === MINUS ? -1 : 1;
  const first = sign < 0 ? start + 1 : start;
  if (first >= end || end - first > EXACT_DIGITS) return NaN;
  let value = 0;
  let scale = 0;
  for (let at = first; at < end; at++) {
    const digit = bytes[at] - ZERO;
    if (digit >>> 0 <= 9) {
      value = value * 10 + digit;
      scale *= 10;
    } else if (bytes[at] === POINT && scale === 0 && at > first) scale = 1;
    else return NaN;
  }
  return (sign * value) / (scale || 1);
}

/** HH:MM:SS, as nearly every time is written, read four bytes at a time. Otherwise -1. */
function secondsInEight(words: DataView, start: number): number {
  // Less "00:0" and "0:00", each digit's byte holds its value, and each colon's is 0.
  const high = words.getInt32(start) ^ 0x30303a30;
  const low = words.getInt32(start + 4) ^ 0x303a3030;
  // Adding to a byte carries it into its top half if it is over 9, or for the tens of minutes and seconds, over 5.
  if (((high | (high + 0x06060f0a) | low | (low + 0x060f0a06)) & 0xf0f0f0f0) !== 0) return -1;
  const hours = (high >> 24) * 10 + ((high >> 16) & 15);
  return hours * 3600 + ((high & 15) * 10 + (low >> 24)) * 60 + ((low >> 8) & 15) * 10 + (low & 15);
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
