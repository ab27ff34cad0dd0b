import type { CsvRows } from './csv-rows';

const SLOT_BITS = 14;
const KEY_WORDS = 128 * 1024;

/** Four of a cell's bytes, with zeros for any past its end. */
function wordAt(words: DataView, at: number, end: number): number {
  return words.getInt32(at, true) << (8 * Math.max(0, at + 4 - end));
}

/** Remembers a value for each of the cells met lately in one column, and finds it again without making a string. */
export class CellCache<T> {
  private readonly keys = new Int32Array(KEY_WORDS);
  private keysUsed = 0;
  private readonly keyStarts = new Int32Array(1 << SLOT_BITS);
  /** In bytes, or -1 for an empty slot. */
  private readonly keyLengths = new Int32Array(1 << SLOT_BITS).fill(-1);
  private readonly values = new Array<T>(1 << SLOT_BITS);

  constructor(
    private readonly rows: CsvRows,
    private readonly index: number,
    private readonly compute: () => T,
  ) {}

  /** For the current row. */
  value(): T {
    const { words, starts, ends } = this.rows;
    const start = starts[this.index];
    const end = ends[this.index];
    let hash = 0;
    for (let at = start; at < end; at += 4) hash = Math.imul(hash ^ (hash >>> 15) ^ wordAt(words, at, end), 0x9e3779b1);
    const slot = hash >>> (32 - SLOT_BITS);

    let isHeld = this.keyLengths[slot] === end - start;
    for (let at = start, key = this.keyStarts[slot]; isHeld && at < end; at += 4) {
      isHeld = this.keys[key++] === wordAt(words, at, end);
    }
    if (!isHeld) this.fill(slot, start, end);
    return this.values[slot];
  }

  private fill(slot: number, start: number, end: number): void {
    this.values[slot] = this.compute();
    if (this.keysUsed + (end - start) / 4 + 1 > KEY_WORDS) {
      this.keyLengths.fill(-1);
      this.keysUsed = 0;
    }
    this.keyStarts[slot] = this.keysUsed;
    this.keyLengths[slot] = end - start;
    for (let at = start; at < end; at += 4) this.keys[this.keysUsed++] = wordAt(this.rows.words, at, end);
  }
}
