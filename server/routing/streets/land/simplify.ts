import { buildGrid, forEachNear, stretchBox } from '../grid';
import { type Position, leftOf } from './plane';

const GRID_CELL_M = 500;

/**
 * Visvalingam's method, smallest triangles first. A vertex stays while another lies in its triangle, so the two banks
 * of a river never cross.
 */
export function simplifyRings(rings: readonly Position[][], maxAreaM2: number): Position[][] {
  const vertices = rings.flat();
  const before = new Int32Array(vertices.length);
  const after = new Int32Array(vertices.length);
  let start = 0;
  for (const { length } of rings) {
    for (let at = 0; at < length; at++) {
      after[start + at] = start + ((at + 1) % length);
      before[start + ((at + 1) % length)] = start + at;
    }
    start += length;
  }
  const removed = new Uint8Array(vertices.length);
  const grid = buildGrid(vertices.length, GRID_CELL_M, (box, at) => stretchBox(box, vertices[at].x, vertices[at].y));

  const holdsAnother = (a: Position, b: Position, c: Position): boolean => {
    const side = Math.sign(leftOf(a, b, c));
    const reachX = Math.max(Math.abs(a.x - b.x), Math.abs(c.x - b.x));
    const reachY = Math.max(Math.abs(a.y - b.y), Math.abs(c.y - b.y));
    let holds = false;
    forEachNear(grid, b.x, b.y, reachX, reachY, (other) => {
      const p = vertices[other];
      holds ||=
        !removed[other] && side * leftOf(a, b, p) > 0 && side * leftOf(b, c, p) > 0 && side * leftOf(c, a, p) > 0;
    });
    return holds;
  };

  for (const share of [1 / 64, 1 / 16, 1 / 8, 1 / 4, 1 / 2, 1, 1, 1]) {
    vertices.forEach((vertex, at) => {
      if (removed[at] || after[after[at]] === before[at]) return;
      const [a, c] = [vertices[before[at]], vertices[after[at]]];
      const area = Math.abs(leftOf(a, vertex, c)) / 2;
      if (area > share * maxAreaM2 || (area > 0 && holdsAnother(a, vertex, c))) return;
      removed[at] = 1;
      after[before[at]] = after[at];
      before[after[at]] = before[at];
    });
  }

  let next = 0;
  return rings.map((ring) => ring.filter(() => !removed[next++]));
}
