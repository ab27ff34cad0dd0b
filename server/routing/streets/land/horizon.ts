import { segmentDistanceM } from '@/lib/domain/geo';

import type { Coast } from './coast';
import type { Position } from './plane';

const SECTORS = 512;

/** Goes once round the compass as the angle does, but takes no trigonometry. */
function sectorOf(east: number, north: number): number {
  const turn = north / (Math.abs(east) + Math.abs(north)) || 0;
  return Math.floor((SECTORS / 4) * (east < 0 ? 2 - turn : 4 + turn)) % SECTORS;
}

/** How far it is at least to the shore, in each direction from a position. It spares most lines a search of the coast. */
export class Horizon {
  private readonly shoreM = new Float64Array(SECTORS).fill(Infinity);

  constructor(
    { segments }: Coast,
    private readonly centre: Position,
  ) {
    const { x, y } = centre;
    for (const { from, to, isShore } of segments) {
      if (!isShore) continue;
      const gapM = segmentDistanceM(from.x - x, from.y - y, to.x - x, to.y - y);
      const one = sectorOf(from.x - x, from.y - y);
      const other = sectorOf(to.x - x, to.y - y);
      const isAnticlockwise = (from.x - x) * (to.y - y) >= (from.y - y) * (to.x - x);
      for (let sector = isAnticlockwise ? one : other; ; sector = (sector + 1) % SECTORS) {
        if (gapM < this.shoreM[sector]) this.shoreM[sector] = gapM;
        if (sector === (isAnticlockwise ? other : one)) break;
      }
    }
  }

  /** True if no shore can lie between. */
  holds({ x, y }: Position): boolean {
    const [east, north] = [x - this.centre.x, y - this.centre.y];
    const shoreM = this.shoreM[sectorOf(east, north)];
    return east * east + north * north < shoreM * shoreM;
  }
}
