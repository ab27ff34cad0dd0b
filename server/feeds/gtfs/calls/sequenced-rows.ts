import { NONE } from '../../../model/schedule';
import { FeedError } from '../../feed-error';

const MAX_ROWS = 40_000_000;
const ROWS_PER_BLOCK = 1 << 14;
const SEQUENCE = 0;
const PREVIOUS = 1;
const FIRST_VALUE = 2;

/**
 * Holds the rows of `stop_times.txt` or `shapes.txt`, which may come in any order, until each trip's or shape's can
 * be put in sequence. Rows lie in blocks, so growing copies nothing, and each points to the last of its group.
 */
export class SequencedRows {
  private count = 0;
  private readonly blocks: Int32Array[] = [];
  private readonly lastRows: Int32Array;
  private readonly rowSize: number;

  constructor(
    private readonly file: string,
    groupCount: number,
    private readonly valueCount: number,
  ) {
    this.lastRows = new Int32Array(groupCount).fill(NONE);
    this.rowSize = FIRST_VALUE + valueCount;
  }

  add(group: number, sequence: number, values: Int32Array): void {
    const at = (this.count % ROWS_PER_BLOCK) * this.rowSize;
    if (at === 0) {
      if (this.count >= MAX_ROWS) throw new FeedError(this.file, null, `there are more than ${MAX_ROWS} rows`);
      this.blocks.push(new Int32Array(ROWS_PER_BLOCK * this.rowSize));
    }
    const block = this.blocks[this.blocks.length - 1];
    block[at + SEQUENCE] = sequence;
    block[at + PREVIOUS] = this.lastRows[group];
    for (let value = 0; value < values.length; value++) block[at + FIRST_VALUE + value] = values[value];
    this.lastRows[group] = this.count++;
  }

  /**
   * The values of a group's rows, end to end and in sequence. A row that repeats the one before is left out. Where two
   * that differ have one number they clash, and stay in the file's order.
   */
  inSequence(group: number): { values: Int32Array; clashes: boolean } {
    const rows: number[] = [];
    for (let row = this.lastRows[group]; row !== NONE; row = this.read(row, PREVIOUS)) rows.push(row);
    rows.reverse().sort((a, b) => this.read(a, SEQUENCE) - this.read(b, SEQUENCE));

    const { valueCount } = this;
    const values = new Int32Array(rows.length * valueCount);
    let end = 0;
    let clashes = false;
    rows.forEach((row, at) => {
      for (let value = 0; value < valueCount; value++) values[end + value] = this.read(row, FIRST_VALUE + value);
      const sequence = this.read(row, SEQUENCE);
      if (at > 0 && sequence === this.read(rows[at - 1], SEQUENCE)) {
        if (values.subarray(end - valueCount, end).every((before, value) => before === values[end + value])) return;
        clashes = true;
      }
      end += valueCount;
    });
    return { values: values.subarray(0, end), clashes };
  }

  private read(row: number, field: number): number {
    return this.blocks[(row / ROWS_PER_BLOCK) | 0][(row % ROWS_PER_BLOCK) * this.rowSize + field];
  }
}
