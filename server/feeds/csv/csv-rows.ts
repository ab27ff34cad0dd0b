import { FeedError, RowError } from '../feed-error';

const MAX_ROW_BYTES = 256 * 1024;
const MAX_CELLS = 500;
/** The index of a cell that is blank in every row. */
export const ABSENT = MAX_CELLS;

const TAB = 9;
const LF = 10;
const CR = 13;
const SPACE = 32;
const QUOTE = 34;
const COMMA = 44;
const WORD_BYTES = 4;
const BYTE_ORDER_MARK = Buffer.from('\uFEFF');
const INCOMPLETE = -1;
const TEXT_AFTER_QUOTE = 'there is text after a closing quote: write a quote inside a cell as ""';

/**
 * Splits a stream of CSV (RFC 4180) into rows whose cells are byte ranges, without the spaces and quotes around them.
 * Timetables have millions of cells that are only ever numbers or repeated ids, and making a string of each,
 * as CSV libraries do, takes longer than all the rest of an import.
 */
export class CsvRows {
  bytes: Buffer = Buffer.alloc(0);
  /** The same memory, to read several bytes at a time. */
  words = new DataView(this.bytes.buffer);
  /** Equal for a blank cell, and for any that a short row lacks. */
  readonly starts = new Int32Array(MAX_CELLS + 1);
  readonly ends = new Int32Array(MAX_CELLS + 1);
  /** Cells up to the last one that is not blank. */
  cellCount = 0;
  /** The header's cells, once it has been read. */
  width = 0;
  /** Where the current row starts. */
  line = 1;
  private isPlain = true;
  /** Unless the row is plain: 1 for each cell that was in quotes. */
  private readonly quoted = new Uint8Array(MAX_CELLS);
  private nextLine = 1;
  private offset = 0;
  /** Of the data in `bytes`, which is reused. */
  private length = 0;
  private separator = 0;
  private ended = false;

  constructor(private readonly fileName: string) {}

  push(chunk: Buffer): void {
    const restLength = this.length - this.offset;
    const length = restLength + chunk.length;
    const bytes = length + WORD_BYTES <= this.bytes.length ? this.bytes : Buffer.allocUnsafe(length + MAX_ROW_BYTES);
    this.bytes.copy(bytes, 0, this.offset, this.length);
    chunk.copy(bytes, restLength);
    // Stops a scan at the end of the data, with no test of its own.
    bytes[length] = QUOTE;
    this.bytes = bytes;
    this.words = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.length = length;
    this.offset = 0;
  }

  end(): void {
    this.push(Buffer.from('\n'));
    this.ended = true;
  }

  /**
   * Moves to the next row that is not blank. False when more bytes are needed. It can go on after a `RowError`.
   * The usual row is split here, several times as fast as any other: it has commas, and no quotes or spaces round cells.
   */
  next(): boolean {
    if (this.separator !== COMMA) return this.nextOfAnyForm();
    const { bytes, words, starts, ends } = this;
    let at = this.offset;
    let cell = 0;
    let byte: number;
    starts[0] = at;
    for (;;) {
      // Every byte that matters is a comma or below it. This marks the first such of four, and perhaps some after it.
      const word = words.getInt32(at, true);
      const marks = (word - 0x2d2d2d2d) & ~word & 0x80808080;
      if (marks === 0) {
        at += WORD_BYTES;
        continue;
      }
      at += (31 - Math.clz32(marks & -marks)) >> 3;
      byte = bytes[at++];
      if (byte === COMMA) {
        ends[cell++] = at - 1;
        starts[cell] = at;
        if (cell === MAX_CELLS - 1) break;
      } else if (byte < SPACE || byte === QUOTE) break;
      else if (byte === SPACE && (at - 1 === starts[cell] || bytes[at] === COMMA || bytes[at] <= SPACE)) break;
    }
    ends[cell++] = at - 1;
    if (byte === CR) byte = bytes[at++];
    while (cell > 0 && starts[cell - 1] === ends[cell - 1]) cell--;
    if (byte !== LF || cell === 0 || at - this.offset > MAX_ROW_BYTES) return this.nextOfAnyForm();
    this.cellCount = cell;
    for (; cell < this.width; cell++) ends[cell] = starts[cell];
    this.isPlain = true;
    this.line = this.nextLine++;
    this.offset = at;
    return true;
  }

  private nextOfAnyForm(): boolean {
    if (this.separator === 0 && !this.readStart()) return false;
    while (this.offset < this.length) {
      this.line = this.nextLine;
      let rowEnd = this.splitRow();
      const isTooLong = (rowEnd === INCOMPLETE ? this.length : rowEnd) - this.offset > MAX_ROW_BYTES;
      if (isTooLong || (rowEnd === INCOMPLETE && this.ended)) rowEnd = this.dropLine('a quote is never closed');
      if (rowEnd === INCOMPLETE) return false;
      this.offset = rowEnd;
      for (let cell = this.cellCount; cell < this.width; cell++) this.ends[cell] = this.starts[cell];
      if (this.cellCount > 0) return true;
    }
    return false;
  }

  /** If so, two quotes in it stand for one. */
  wasQuoted(cell: number): boolean {
    return !this.isPlain && this.quoted[cell] === 1;
  }

  error(cause: string): RowError {
    return new RowError(this.fileName, this.line, cause);
  }

  /** For a fault that the whole file is refused for. */
  refusal(cause: string): FeedError {
    return new FeedError(this.fileName, this.line, cause);
  }

  /** Throws for a row that can't be split, once its first line is all in. A stray quote must not swallow the next. */
  private dropLine(cause: string): typeof INCOMPLETE {
    const { bytes, length } = this;
    let at = this.offset;
    while (at < length && bytes[at] !== LF && bytes[at] !== CR) at++;
    if (at - this.offset > MAX_ROW_BYTES) throw this.refusal('the row is longer than 256 KB');
    if (at + 1 >= length && !this.ended) return INCOMPLETE;
    this.offset = at + (bytes[at] === CR && bytes[at + 1] === LF ? 2 : 1);
    this.nextLine++;
    throw this.error(cause);
  }

  /** Steps over a byte-order mark, and takes the header's first comma, semicolon or tab as the separator. */
  private readStart(): boolean {
    const bytes = this.bytes.subarray(0, this.length);
    if (bytes.length < 1024 && !this.ended) return false;
    if (bytes.subarray(0, 3).equals(BYTE_ORDER_MARK)) this.offset = 3;
    const header = /\S[^\r\n]*/.exec(bytes.toString('latin1', this.offset, 1024))?.[0] ?? '';
    if (header.includes('\0')) throw this.refusal('it is not UTF-8 text: save it as CSV in UTF-8');
    this.separator = (/[,;\t]/.exec(header)?.[0] ?? ',').charCodeAt(0);
    return true;
  }

  /** Fills in the cells of the row at `offset`, and returns where the next row starts. */
  private splitRow(): number {
    const { bytes, starts, ends, quoted, separator, length } = this;
    let at = this.offset;
    let cellCount = 0;
    let lines = 1;
    for (let cell = 0; cell < MAX_CELLS; cell++) {
      if (at === length) return INCOMPLETE;
      let byte = bytes[at];
      while (byte === SPACE || (byte === TAB && separator !== TAB)) {
        if (++at === length) return INCOMPLETE;
        byte = bytes[at];
      }
      let start = at;
      let end = at;
      if (byte === QUOTE) {
        for (start = ++at; ; at++) {
          if (at + 1 >= length) return INCOMPLETE;
          if (bytes[at] === LF) lines++;
          else if (bytes[at] === QUOTE && bytes[++at] !== QUOTE) break;
        }
        end = at - 1;
        quoted[cell] = 1;
        for (byte = bytes[at]; byte !== separator && byte !== LF && byte !== CR; byte = bytes[at]) {
          if (byte > SPACE) return this.dropLine(lines > 1 ? 'a quote is never closed' : TEXT_AFTER_QUOTE);
          if (++at === length) return INCOMPLETE;
        }
        while (start < end && bytes[start] <= SPACE) start++;
      } else {
        while (byte !== separator && (byte > CR || (byte !== LF && byte !== CR))) {
          if (++at === length) return INCOMPLETE;
          byte = bytes[at];
        }
        end = at;
        quoted[cell] = 0;
      }
      while (end > start && bytes[end - 1] <= SPACE) end--;
      starts[cell] = start;
      ends[cell] = end;
      if (end > start) cellCount = cell + 1;
      at++;
      if (byte === separator) continue;
      if (byte === CR) {
        if (at === length) return INCOMPLETE;
        if (bytes[at] === LF) at++;
      }
      this.cellCount = cellCount;
      this.isPlain = false;
      this.nextLine += lines;
      return at;
    }
    return this.dropLine(`the row has more than ${MAX_CELLS} cells`);
  }
}
