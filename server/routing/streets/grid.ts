import type { Box } from '../../model/streets/geography';

/**
 * A uniform grid over boxes. A cell's items are `items[first[cell]]` up to `items[first[cell + 1]]`, and cells run
 * along each row, so the items of neighbouring cells in a row are one stretch. An item is in every cell that it touches.
 */
export interface Grid {
  west: number;
  south: number;
  cellSize: number;
  columns: number;
  rows: number;
  first: Int32Array;
  items: Int32Array;
}

function emptyBox(): Box {
  return { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
}

export function stretchBox(box: Box, x: number, y: number): void {
  if (x < box.west) box.west = x;
  if (x > box.east) box.east = x;
  if (y < box.south) box.south = y;
  if (y > box.north) box.north = y;
}

export function boxHolds(box: Box, x: number, y: number): boolean {
  return x >= box.west && x <= box.east && y >= box.south && y <= box.north;
}

export function columnOf(grid: Grid, x: number): number {
  return Math.max(0, Math.min(grid.columns - 1, Math.floor((x - grid.west) / grid.cellSize)));
}

export function rowOf(grid: Grid, y: number): number {
  return Math.max(0, Math.min(grid.rows - 1, Math.floor((y - grid.south) / grid.cellSize)));
}

/** About `cellsPerItem` cells an item, and none smaller than `minCellSize`. `stretch` grows a box to hold one item. */
export function buildGrid(
  count: number,
  minCellSize: number,
  stretch: (box: Box, item: number) => void,
  cellsPerItem = 1,
): Grid {
  const all = count > 0 ? emptyBox() : { west: 0, south: 0, east: 0, north: 0 };
  for (let item = 0; item < count; item++) stretch(all, item);
  const width = all.east - all.west;
  const height = all.north - all.south;
  const cellSize = Math.max(minCellSize, Math.sqrt((width * height) / (cellsPerItem * count + 1)));
  const columns = Math.floor(width / cellSize) + 1;
  const rows = Math.floor(height / cellSize) + 1;
  const first = new Int32Array(columns * rows + 1);
  const grid = { west: all.west, south: all.south, cellSize, columns, rows, first, items: new Int32Array() };

  const forEachCell = (visit: (cell: number, item: number) => void): void => {
    for (let item = count - 1; item >= 0; item--) {
      const box = emptyBox();
      stretch(box, item);
      for (let row = rowOf(grid, box.south); row <= rowOf(grid, box.north); row++) {
        const last = columnOf(grid, box.east);
        for (let column = columnOf(grid, box.west); column <= last; column++) visit(row * columns + column, item);
      }
    }
  };
  forEachCell((cell) => first[cell]++);
  for (let cell = 1; cell < first.length; cell++) first[cell] += first[cell - 1];
  grid.items = new Int32Array(first[first.length - 1]);
  forEachCell((cell, item) => (grid.items[--first[cell]] = item));
  return grid;
}

/** Visits every item within `reachX` and `reachY` of a point, and some beyond. An item in two cells comes twice. */
export function forEachNear(
  grid: Grid,
  x: number,
  y: number,
  reachX: number,
  reachY: number,
  visit: (item: number) => void,
): void {
  const { first, items, columns } = grid;
  const west = columnOf(grid, x - reachX);
  const east = columnOf(grid, x + reachX);
  for (let row = rowOf(grid, y - reachY), lastRow = rowOf(grid, y + reachY); row <= lastRow; row++) {
    const end = first[row * columns + east + 1];
    for (let at = first[row * columns + west]; at < end; at++) visit(items[at]);
  }
}
