import type { Box } from '../../../model/streets/geography';
import { type Grid, boxHolds, buildGrid, columnOf, forEachNear, rowOf, stretchBox } from '../grid';
import { type Position, apartM, leftOf, nearestOnSegment } from './plane';

/** A stretch of outline, with land on its left. */
interface Segment {
  from: Position;
  to: Position;
  /** False where the outline only follows the edge of the known world, and there is no water. */
  isShore: boolean;
}

export interface Coast {
  bounds: Box;
  segments: Segment[];
  grid: Grid;
}

const GRID_CELL_M = 1000;
/** A coast is a line, so most cells are empty. */
const CELLS_PER_SEGMENT = 8;

/** How far inland a point is put, so that no rounding leaves it on the shoreline itself. */
export const STEP_INLAND_M = 0.5;

/** `rings` run anticlockwise, and lie within `bounds`. */
export function buildCoast(rings: readonly Position[][], bounds: Box): Coast {
  const followsBounds = (a: Position, b: Position): boolean =>
    (a.x === b.x && (a.x === bounds.west || a.x === bounds.east)) ||
    (a.y === b.y && (a.y === bounds.south || a.y === bounds.north));
  const segments = rings.flatMap((ring) =>
    ring.map((from, at) => {
      const to = ring[(at + 1) % ring.length];
      return { from, to, isShore: !followsBounds(from, to) };
    }),
  );
  const stretch = (box: Box, at: number): void => {
    stretchBox(box, segments[at].from.x, segments[at].from.y);
    stretchBox(box, segments[at].to.x, segments[at].to.y);
  };
  return { bounds, segments, grid: buildGrid(segments.length, GRID_CELL_M, stretch, CELLS_PER_SEGMENT) };
}

/** By the crossings of a ray to the east. A segment counts in the one cell where the ray meets it. */
export function isLand({ bounds, segments, grid }: Coast, { x, y }: Position): boolean {
  if (segments.length === 0 || !boxHolds(bounds, x, y)) return true;
  const rowStart = rowOf(grid, y) * grid.columns;
  let inside = false;
  for (let column = columnOf(grid, x); column < grid.columns; column++) {
    for (let at = grid.first[rowStart + column]; at < grid.first[rowStart + column + 1]; at++) {
      const { from, to } = segments[grid.items[at]];
      if (from.y > y === to.y > y) continue;
      const meetsAt = from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x);
      if (meetsAt > x && columnOf(grid, meetsAt) === column) inside = !inside;
    }
  }
  return inside;
}

/** Whether a straight line meets no shore. It looks only in the cells that the line passes through, from `a` on. */
export function staysOnLand({ segments, grid }: Coast, a: Position, b: Position): boolean {
  const eastPerNorth = (b.x - a.x) / (b.y - a.y);
  const firstRow = rowOf(grid, a.y);
  const lastRow = rowOf(grid, b.y);
  const onward = firstRow <= lastRow ? 1 : -1;
  let entersAt = columnOf(grid, a.x);
  for (let row = firstRow; row !== lastRow + onward; row += onward) {
    const rowEdge = grid.south + (row + Math.max(0, onward)) * grid.cellSize;
    const leavesAt = columnOf(grid, row === lastRow ? b.x : a.x + (rowEdge - a.y) * eastPerNorth);
    const end = grid.first[row * grid.columns + Math.max(entersAt, leavesAt) + 1];
    for (let at = grid.first[row * grid.columns + Math.min(entersAt, leavesAt)]; at < end; at++) {
      const { from, to, isShore } = segments[grid.items[at]];
      if (leftOf(a, b, from) > 0 === leftOf(a, b, to) > 0) continue;
      if (isShore && leftOf(from, to, a) > 0 !== leftOf(from, to, b) > 0) return false;
    }
    entersAt = leavesAt;
  }
  return true;
}

/** The nearest land to a point in the water, or null if there is none within `reachM`. */
export function nearestLand(coast: Coast, point: Position, reachM: number): Position | null {
  let nearest: Position | null = null;
  let nearestM = reachM;
  forEachNear(coast.grid, point.x, point.y, reachM, reachM, (at) => {
    const { from, to, isShore } = coast.segments[at];
    const shore = nearestOnSegment(point, from, to);
    const gapM = apartM(point, shore);
    if (!isShore || gapM >= nearestM) return;
    // Towards the segment's middle as well as inland, because straight inland from a sharp headland is water again.
    const step = STEP_INLAND_M / apartM(from, to);
    const inland = {
      x: shore.x + ((from.x + to.x) / 2 - shore.x) * 0.05 - (to.y - from.y) * step,
      y: shore.y + ((from.y + to.y) / 2 - shore.y) * 0.05 + (to.x - from.x) * step,
    };
    if (!isLand(coast, inland)) return;
    nearest = inland;
    nearestM = gapM;
  });
  return nearest;
}
