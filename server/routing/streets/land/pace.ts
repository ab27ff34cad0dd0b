import { WALK_KMH, secondsAt } from '../../../model/streets/speeds';
import type { StreetMode } from '../../../model/streets/street-mode';
import { RoundedTravel, type Travel } from '../street-route';
import type { LandMap } from './land-map';
import { apartM, type Position } from './plane';

/** Streets wind most over the first stretch, before a route can find a road that goes its way. */
const WINDING: Record<StreetMode, { firstM: number; first: number; after: number }> = {
  walk: { firstM: 2000, first: 1.3, after: 1.18 },
  cycle: { firstM: 2000, first: 1.33, after: 1.2 },
  drive: { firstM: 2500, first: 1.42, after: 1.2 },
};

const CYCLE_KMH = 15;
const TOWN_DRIVE_KMH = 21;
/** Going round a town on the open road takes as long as if this share of the way through were built up. */
const BYPASS_SHARE = 0.3;

/** The further a drive goes, the better the roads that it finds. */
const DRIVE_STAGES = [
  { untilM: 2500, kmh: 27 },
  { untilM: 20_000, kmh: 56 },
  { untilM: 60_000, kmh: 70 },
  { untilM: Infinity, kmh: 90 },
];

function openDriveSeconds(roadM: number): number {
  let seconds = 0;
  let doneM = 0;
  for (let stage = 0; doneM < roadM; stage++) {
    const { untilM, kmh } = DRIVE_STAGES[stage];
    const reachedM = Math.min(roadM, untilM);
    seconds += secondsAt(kmh, reachedM - doneM);
    doneM = reachedM;
  }
  return seconds;
}

/** How far inside a town a point is, given where the town's centre is from it. */
function depthM(radiusM: number, offM: number, aheadM: number): number {
  return Math.max(0, radiusM - Math.sqrt(offM * offM + aheadM * aheadM));
}

/** How much of a straight line is as slow as a town. A drive gets out of one as soon as it can, and goes round the rest. */
export function townMetres({ towns }: LandMap, from: Position, to: Position): number {
  const lengthM = apartM(from, to) || 1;
  const [east, north] = [(to.x - from.x) / lengthM, (to.y - from.y) / lengthM];
  let totalM = 0;
  for (let at = 0; at < towns.length; at += 3) {
    const offM = (towns[at] - from.x) * north - (towns[at + 1] - from.y) * east;
    const halfChordSquared = towns[at + 2] * towns[at + 2] - offM * offM;
    if (halfChordSquared <= 0) continue;
    const alongM = (towns[at] - from.x) * east + (towns[at + 1] - from.y) * north;
    const halfChordM = Math.sqrt(halfChordSquared);
    const throughM = Math.min(lengthM, alongM + halfChordM) - Math.max(0, alongM - halfChordM);
    if (throughM <= 0) continue;
    const outM = Math.min(
      throughM,
      depthM(towns[at + 2], offM, alongM) + depthM(towns[at + 2], offM, lengthM - alongM),
    );
    totalM += outM + BYPASS_SHARE * (throughM - outM);
  }
  return totalM;
}

/** A likely journey along a line of `lineM`, of which `townShare` is built up. */
export function likelyTravel(mode: StreetMode, lineM: number, townShare: number): Travel {
  const { firstM, first, after } = mode === 'drive' ? WINDING.drive : mode === 'walk' ? WINDING.walk : WINDING.cycle;
  const roadM = Math.min(lineM, firstM) * first + Math.max(0, lineM - firstM) * after;
  const townM = roadM * Math.min(1, townShare);
  const seconds =
    mode === 'drive'
      ? secondsAt(TOWN_DRIVE_KMH, townM) + openDriveSeconds(roadM) - openDriveSeconds(townM)
      : secondsAt(mode === 'walk' ? WALK_KMH : CYCLE_KMH, roadM);
  return new RoundedTravel(seconds, roadM);
}
