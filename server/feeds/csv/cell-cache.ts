const SLOT_BITS = 14;
const KEY_BYTES = 512 * 1024;

/** Remembers a value for each of the byte strings met lately, and finds it again without making a string. */
export class CellCache<T> {
  private readonly keys = new Uint8Array(KEY_BYTES);
  private keysUsed = 0;
  private readonly keyStarts = new Int32Array(1 << SLOT_BITS);
  /** 0 for an empty slot. */
  private readonly keyLengths = new Int32Array(1 << SLOT_BITS);
  private readonly values = new Array<T>(1 << SLOT_BITS);
  private slot = 0;

  constructor(private readonly compute: () => T) {}

  /** The range must not be empty, or longer than a row may be. */
  get(bytes: Uint8Array, start: number, end: number): T {
    if (this.holds(bytes, start, end)) return this.values[this.slot];
    let hash = 0;
    for (let at = start; at < end; at++) hash = (Math.imul(hash, 31) + bytes[at]) | 0;
    this.slot = Math.imul(hash, 0x9e3779b1) >>> (32 - SLOT_BITS);
    if (!this.holds(bytes, start, end)) this.fill(bytes, start, end);
    return this.values[this.slot];
  }

  private holds(bytes: Uint8Array, start: number, end: number): boolean {
    if (this.keyLengths[this.slot] !== end - start) return false;
    const { keys } = this;
    const shift = this.keyStarts[this.slot] - start;
    // Ids that follow one another differ at the end.
    for (let at = end - 1; at >= start; at--) if (keys[at + shift] !== bytes[at]) return false;
    return true;
  }

  private fill(bytes: Uint8Array, start: number, end: number): void {
    this.values[this.slot] = this.compute();
    if (this.keysUsed + end - start > KEY_BYTES) {
      this.keyLengths.fill(0);
      this.keysUsed = 0;
    }
    this.keyStarts[this.slot] = this.keysUsed;
    this.keyLengths[this.slot] = end - start;
    for (let at = start; at < end; at++) this.keys[this.keysUsed++] = bytes[at];
  }
}
