import { chunksOf } from '../csv/table';
import type { TableFile } from '../csv/table-file';
import { FeedError } from '../feed-error';

const [NEWLINE, RETURN, SPACE, SLASH, ZERO] = [...'\n\r /0'].map((letter) => letter.charCodeAt(0));
const MAX_RECORD_BYTES = 2000;
const MS_PER_DAY = 86_400_000;
/** The feed writes 31122999 for "until further notice". */
const NEVER_YEAR = 2999;

/** The current line of a fixed-width file. Fields are read where they lie, as the flow file has millions of lines. */
export class FixedRecord {
  line = 0;
  private bytes: Buffer = Buffer.alloc(0);
  private start = 0;
  private end = 0;
  private readonly days = new Map<number, number>();

  constructor(readonly fileName: string) {}

  moveTo(bytes: Buffer, start: number, end: number): void {
    this.bytes = bytes;
    this.start = start;
    this.end = end;
  }

  /** Editors trim the blanks that end a record, so it reads as blank past its end. */
  private byte(at: number): number {
    return this.start + at < this.end ? this.bytes[this.start + at] : SPACE;
  }

  letter(at: number): string {
    return String.fromCharCode(this.byte(at));
  }

  text(at: number, length: number): string {
    const from = Math.min(this.start + at, this.end);
    return this.bytes.toString('latin1', from, Math.min(from + length, this.end)).trim();
  }

  /** Up to four characters as one number, which is their `codeOf`. */
  code(at: number, length: number): number {
    let code = 0;
    for (let offset = 0; offset < length; offset++) code = code * 128 + (this.byte(at + offset) & 127);
    return code;
  }

  number(at: number, length: number, name: string): number {
    let value = 0;
    for (let offset = 0; offset < length; offset++) {
      const digit = this.byte(at + offset) - ZERO;
      if (digit < 0 || digit > 9) throw this.invalid(at, length, name, `${length} digits`);
      value = value * 10 + digit;
    }
    return value;
  }

  optionalNumber(at: number, length: number, name: string): number | null {
    return this.text(at, length) === '' ? null : this.number(at, length, name);
  }

  /** Days from 1970, of a date written DDMMYYYY. It is infinite for one that never comes. */
  day(at: number, name: string): number {
    const digits = this.number(at, 8, name);
    let day = this.days.get(digits);
    if (day === undefined) {
      const [date, month, year] = [Math.floor(digits / 1e6), Math.floor(digits / 1e4) % 100, digits % 1e4];
      const parsed = new Date(Date.UTC(year, month - 1, date));
      if (parsed.getUTCDate() !== date || parsed.getUTCMonth() !== month - 1) throw this.invalid(at, 8, name, 'a date');
      this.days.set(digits, (day = year >= NEVER_YEAR ? Infinity : parsed.getTime() / MS_PER_DAY));
    }
    return day;
  }

  /** One of some letters. */
  choice(at: number, letters: string, name: string): string {
    if (letters.includes(this.letter(at))) return this.letter(at);
    throw this.invalid(at, 1, name, `one of ${[...letters.trim()].join(', ')}`);
  }

  invalid(at: number, length: number, name: string, wanted: string): FeedError {
    if (this.start + at + length > this.end) return this.error(`the record ends before its ${name}`);
    return this.error(`the ${name} "${this.text(at, length)}" is not ${wanted}`);
  }

  error(cause: string): FeedError {
    return new FeedError(this.fileName, this.line, cause);
  }

  /** For a file whose records begin with an update marker. */
  checkIsRefresh(): void {
    if (this.choice(0, 'RIAD', 'update marker') === 'R') return;
    throw this.error('it is a file of changes (RJFAC…). Give a full refresh (RJFAF…)');
  }
}

export function codeOf(text: string): number {
  return [...text].reduce((code, letter) => code * 128 + (letter.charCodeAt(0) & 127), 0);
}

/** Calls `read` with each record in turn. A file that the feed leaves out has none. */
export async function readRecords(file: TableFile | undefined, read: (record: FixedRecord) => void): Promise<void> {
  if (!file) return;
  const record = new FixedRecord(file.name);
  let isOpen = false;
  const take = (bytes: Buffer, start: number, lineEnd: number): void => {
    const end = bytes[lineEnd - 1] === RETURN ? lineEnd - 1 : lineEnd;
    const hasByteOrderMark = ++record.line === 1 && bytes.toString('utf8', 0, 3) === '\uFEFF';
    record.moveTo(bytes, hasByteOrderMark ? start + 3 : start, end);
    if (record.code(0, 1) === SLASH) {
      const comment = record.text(0, 20);
      if (/Start of file/i.test(comment)) isOpen = true;
      else if (/End of file/i.test(comment)) isOpen = false;
    } else if (end - start > 1) read(record);
  };

  let rest: Buffer = Buffer.alloc(0);
  for await (const chunk of chunksOf(file)) {
    const bytes = rest.length === 0 ? chunk : Buffer.concat([rest, chunk]);
    let start = 0;
    for (let end = bytes.indexOf(NEWLINE); end !== -1; start = end + 1, end = bytes.indexOf(NEWLINE, start)) {
      take(bytes, start, end);
    }
    rest = bytes.subarray(start);
    if (rest.length > MAX_RECORD_BYTES)
      throw new FeedError(file.name, record.line + 1, 'the line is too long to be a record');
  }
  if (rest.length > 0) take(rest, 0, rest.length);
  if (isOpen) throw record.error('the file is cut short here, before its "End of file" line');
}

/** Of records that replace each other over time, the one in force on a day, or else the next to come. */
export class InForce<Value> {
  private readonly kept = new Map<string, { lastDay: number; value: Value }>();

  constructor(private readonly day: number) {}

  add(key: string, lastDay: number, value: Value): void {
    const known = this.kept.get(key);
    if (lastDay >= this.day && (!known || lastDay < known.lastDay)) this.kept.set(key, { lastDay, value });
  }

  get(key: string): Value | undefined {
    return this.kept.get(key)?.value;
  }

  values(): Value[] {
    return [...this.kept.values()].map(({ value }) => value);
  }
}
