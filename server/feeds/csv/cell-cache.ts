import type { CsvRows } from './csv-rows';

const SLOT_BITS = 14;
const KEY_WORDS = 128 * 1024;
/** Most ids fit in two words, which are dealt with before any loop. */
const HEAD_BYTES = 8;

/** Four of a cell's bytes, with zeros for any past its end. */
function wordAt(words: DataView, at: number, end: number): number {
  return at >= end ? 0 : words.getInt32(at, true) << (8 * Math.max(0, at + 4 - end));
}

function mixed(hash: number, word: number): number {
  return Math.imul(hash ^ (hash >>> 15) ^ word, 0x9e3779b1);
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
    const first = wordAt(words, start, end);
    const second = wordAt(words, start + 4, end);
    let hash = mixed(mixed(0, first), second);
    for (let at = start + HEAD_BYTES; at < end; at += 4) hash = mixed(hash, wordAt(words, at, end));
    const slot = hash >>> (32 - SLOT_BITS);

    const { keys } = this;
    let key = this.keyStarts[slot];
    let isHeld = this.keyLengths[slot] === end - start && keys[key++] === first && keys[key++] === second;
    for (let at = start + HEAD_BYTES; isHeld && at < end; at += 4) isHeld = keys[key++] === wordAt(words, at, end);
    if (!isHeld) this.fill(slot, start, end);
    return this.values[slot];
  }

  private fill(slot: number, start: number, end: number): void {
    this.values[slot] = this.compute();
    if (this.keysUsed + (end - start + HEAD_BYTES) / 4 > KEY_WORDS) {
      this.keyLengths.fill(-1);
      this.keysUsed = 0;
    }
    this.keyStarts[slot] = this.keysUsed;
    this.keyLengths[slot] = end - start;
    for (let at = start; at < Math.max(end, start + HEAD_BYTES); at += 4) {
      this.keys[this.keysUsed++] = wordAt(this.rows.words, at, end);
    }
  }
}
