import { NONE } from '../../routing/transit/schedule';
import { FeedError } from '../feed-error';

const MAX_ROWS = 60_000_000;
const ROWS_PER_BLOCK = 1 << 14;
const SEQUENCE = 0;
const LINE = 1;
const PREVIOUS = 2;
const FIRST_VALUE = 3;

/**
 * Holds the rows of `stop_times.txt` or `shapes.txt`, which may come in any order, until each trip's or shape's can
 * be put in sequence. Rows lie in blocks, so growing copies nothing, and each points to the last of its group.
 */
export class SequencedRows {
  count = 0;
  private readonly blocks: Int32Array[] = [];
  private readonly lastRows: Int32Array;
  private readonly rowSize: number;

  constructor(
    private readonly file: string,
    private readonly sequenceName: string,
    groupCount: number,
    valueCount: number,
  ) {
    this.lastRows = new Int32Array(groupCount).fill(NONE);
    this.rowSize = FIRST_VALUE + valueCount;
  }

  /** Returns the new row, for `set`. */
  add(group: number, sequence: number, line: number): number {
    const row = this.count++;
    if (row % ROWS_PER_BLOCK === 0) {
      if (row >= MAX_ROWS) throw new FeedError(this.file, line, `there are more than ${MAX_ROWS} rows`);
      this.blocks.push(new Int32Array(ROWS_PER_BLOCK * this.rowSize));
    }
    this.write(row, SEQUENCE, sequence);
    this.write(row, LINE, line);
    this.write(row, PREVIOUS, this.lastRows[group]);
    this.lastRows[group] = row;
    return row;
  }

  set(row: number, value: number, to: number): void {
    this.write(row, FIRST_VALUE + value, to);
  }

  get(row: number, value: number): number {
    return this.read(row, FIRST_VALUE + value);
  }

  sequence(row: number): number {
    return this.read(row, SEQUENCE);
  }

  /** A group's rows, in sequence. */
  rowsOf(group: number): number[] {
    const rows: number[] = [];
    let inOrder = true;
    let later = Infinity;
    for (let row = this.lastRows[group]; row !== NONE; row = this.read(row, PREVIOUS)) {
      const sequence = this.sequence(row);
      if (sequence >= later) inOrder = false;
      later = sequence;
      rows.push(row);
    }
    rows.reverse();
    if (inOrder) return rows;

    rows.sort((a, b) => this.sequence(a) - this.sequence(b));
    for (let at = 1; at < rows.length; at++) {
      if (this.sequence(rows[at]) !== this.sequence(rows[at - 1])) continue;
      const cause = `${this.sequenceName} ${this.sequence(rows[at])} repeats line ${this.read(rows[at - 1], LINE)}`;
      throw new FeedError(this.file, this.read(rows[at], LINE), cause);
    }
    return rows;
  }

  private read(row: number, field: number): number {
    return this.blocks[(row / ROWS_PER_BLOCK) | 0][(row % ROWS_PER_BLOCK) * this.rowSize + field];
  }

  private write(row: number, field: number, value: number): void {
    this.blocks[(row / ROWS_PER_BLOCK) | 0][(row % ROWS_PER_BLOCK) * this.rowSize + field] = value;
  }
}
