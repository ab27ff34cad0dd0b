/** When this share of the nodes has improved, scanning every pattern is quicker than finding which to scan. */
export const MANY_IMPROVED = 1 / 8;

/** `Math.min` without its branch, which the processor could not predict. */
export function least(a: number, b: number): number {
  return (b + ((a - b) & ((a - b) >> 31))) | 0;
}

/** The transfer nodes that have improved since they were last taken. */
export class Improved {
  private readonly nodes: Int32Array;
  private readonly has: Uint8Array;
  private count = 0;

  constructor(nodeCount: number) {
    this.nodes = new Int32Array(nodeCount);
    this.has = new Uint8Array(nodeCount);
  }

  add(node: number): void {
    if (this.has[node]) return;
    this.has[node] = 1;
    this.nodes[this.count++] = node;
  }

  /** The list holds until the next `add`. */
  take(): Int32Array {
    const nodes = this.nodes.subarray(0, this.count);
    this.has.fill(0);
    this.count = 0;
    return nodes;
  }
}
