import { WALK_KMH, secondsAt } from '../../../model/streets/speeds';
import type { StreetMode } from '../../../model/streets/street-mode';
import type { Travel } from '../street-route';

/** Streets wind most over the first stretch, before a route can find a road that goes its way. */
const WINDING: Record<StreetMode, { firstM: number; first: number; after: number }> = {
  walk: { firstM: 2000, first: 1.3, after: 1.18 },
  cycle: { firstM: 2000, first: 1.33, after: 1.2 },
  drive: { firstM: 2500, first: 1.42, after: 1.2 },
};

const CYCLE_KMH = 15;
const TOWN_DRIVE_KMH = 21;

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
  for (const { untilM, kmh } of DRIVE_STAGES) {
    const reachedM = Math.min(roadM, untilM);
    seconds += secondsAt(kmh, reachedM - doneM);
    doneM = reachedM;
  }
  return seconds;
}

/** A likely journey along a line of `lineM`, of which `townShare` is built up. */
export function likelyTravel(mode: StreetMode, lineM: number, townShare: number): Travel {
  const { firstM, first, after } = WINDING[mode];
  const roadM = Math.min(lineM, firstM) * first + Math.max(0, lineM - firstM) * after;
  const townM = roadM * townShare;
  const seconds =
    mode === 'drive'
      ? secondsAt(TOWN_DRIVE_KMH, townM) + openDriveSeconds(roadM) - openDriveSeconds(townM)
      : secondsAt(mode === 'walk' ? WALK_KMH : CYCLE_KMH, roadM);
  return { seconds: Math.round(seconds), distanceM: Math.round(roadM) };
}
