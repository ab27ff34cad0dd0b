import { NONE } from '../../model/schedule';

/** OSM's ids pass 2³², so both halves are mixed in. */
export function hashOfId(id: number): number {
  return Math.imul((id | 0) ^ Math.imul(id / 2 ** 32, 0x85ebca6b), 0x9e3779b1) >>> 0;
}

/** Numbers ids from 0 as they come. A `Map` would take several times the memory, and stops at 16 million. */
export class IdIndex {
  count = 0;
  private ids = new Float64Array(1024);
  private slots = new Int32Array(2048).fill(NONE);

  /** `NONE` for an id that was never added. */
  indexOf(id: number): number {
    return this.slots[this.slotOf(id)];
  }

  add(id: number): number {
    if (this.count === this.ids.length) this.grow();
    const slot = this.slotOf(id);
    if (this.slots[slot] === NONE) {
      this.ids[this.count] = id;
      this.slots[slot] = this.count++;
    }
    return this.slots[slot];
  }

  private slotOf(id: number): number {
    const { slots, ids } = this;
    const mask = slots.length - 1;
    let slot = hashOfId(id) >>> Math.clz32(mask);
    while (slots[slot] !== NONE && ids[slots[slot]] !== id) slot = (slot + 1) & mask;
    return slot;
  }

  private grow(): void {
    const { ids } = this;
    this.ids = new Float64Array(2 * ids.length);
    this.ids.set(ids);
    this.slots = new Int32Array(2 * this.ids.length).fill(NONE);
    ids.forEach((id, index) => (this.slots[this.slotOf(id)] = index));
  }
}
