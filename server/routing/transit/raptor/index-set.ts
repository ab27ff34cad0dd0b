/** A set of small whole numbers that is listed in order of adding, and emptied in time proportional to its size. */
export class IndexSet {
  readonly members: Int32Array;
  size = 0;
  private readonly held: Uint8Array;

  constructor(capacity: number) {
    this.members = new Int32Array(capacity);
    this.held = new Uint8Array(capacity);
  }

  /** True if it was not there before. */
  add(index: number): boolean {
    if (this.held[index]) return false;
    this.held[index] = 1;
    this.members[this.size++] = index;
    return true;
  }

  clear(): void {
    for (let at = 0; at < this.size; at++) this.held[this.members[at]] = 0;
    this.size = 0;
  }
}
