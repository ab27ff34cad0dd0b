import { append } from '../../../model/groups';
import type { Run } from '../feed';

/** Keeps one copy of each distinct run. */
export class RunPool {
  private readonly byHash = new Map<number, Run[]>();
  private readonly shapeNumbers = new Map<string, number>();
  private last: Run | undefined;

  /** `calls` is copied if it is new, so the caller may reuse it. */
  intern(calls: Int32Array, shapeId: string): Run {
    // A trip is most often like the one before it.
    if (this.last?.shapeId !== shapeId || !areEqual(this.last.calls, calls)) this.last = this.find(calls, shapeId);
    return this.last;
  }

  private find(calls: Int32Array, shapeId: string): Run {
    let hash = this.shapeNumbers.get(shapeId) ?? this.shapeNumbers.size;
    this.shapeNumbers.set(shapeId, hash);
    for (let at = 0; at < calls.length; at++) hash = Math.imul((hash ^ (hash >>> 15)) + calls[at], 0x9e3779b1);

    const known = this.byHash.get(hash)?.find((run) => run.shapeId === shapeId && areEqual(run.calls, calls));
    if (known) return known;
    const run = { calls: calls.slice(), shapeId };
    append(this.byHash, hash, run);
    return run;
  }
}

function areEqual(one: Int32Array, other: Int32Array): boolean {
  if (one.length !== other.length) return false;
  for (let at = 0; at < one.length; at++) if (one[at] !== other[at]) return false;
  return true;
}
