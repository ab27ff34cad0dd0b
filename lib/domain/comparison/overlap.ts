import { distanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '../geo';

interface Overlap {
  /** For each route, the stretches where a later one is drawn over it. */
  covered: LatLon[][][];
  /** Where routes part or join. */
  partings: LatLon[];
  /** For each route, the point at which it is easiest to tell from the others. */
  labels: LatLon[];
}

const SAMPLES = 160;
/** Routes closer than this share of their length are one line on a map that shows them whole. */
const TOGETHER_SHARE = 1 / 150;
const LEAST_TOGETHER_M = 25;
/** A label is about this share of such a map across. It covers no other label, and neither end. */
const LABELS_APART_SHARE = 1 / 6;
/** A shorter run than this is a crossing. */
const LEAST_SHARED_SAMPLES = 6;

function lengthM(path: readonly LatLon[]): number {
  return path.reduce((sum, point, index) => (index === 0 ? 0 : sum + distanceM(path[index - 1], point)), 0);
}

/** Evenly spaced points from one end to the other. */
function resample(path: readonly LatLon[]): LatLon[] {
  const stepM = lengthM(path) / SAMPLES;
  const samples = [path[0]];
  let walkedM = 0;
  for (let index = 1; index < path.length; index++) {
    const [from, to] = [path[index - 1], path[index]];
    const segmentM = distanceM(from, to);
    while (samples.length < SAMPLES && samples.length * stepM < walkedM + segmentM) {
      const share = (samples.length * stepM - walkedM) / segmentM;
      samples.push({ lat: from.lat + share * (to.lat - from.lat), lon: from.lon + share * (to.lon - from.lon) });
    }
    walkedM += segmentM;
  }
  return [...samples, path[path.length - 1]];
}

/** On a plane that touches the earth at `point`, which is exact enough for what is near it. */
function distanceToPathM(point: LatLon, path: readonly LatLon[]): number {
  const squeeze = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let least = Infinity;
  for (let index = 1; index < path.length; index++) {
    const x = (path[index - 1].lon - point.lon) * squeeze;
    const y = path[index - 1].lat - point.lat;
    const dx = (path[index].lon - path[index - 1].lon) * squeeze;
    const dy = path[index].lat - path[index - 1].lat;
    const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    least = Math.min(least, (x + along * dx) ** 2 + (y + along * dy) ** 2);
  }
  return Math.sqrt(least) * METRES_PER_DEGREE;
}

/** The first and last index of each long enough run of `true`. */
function runsOf(flags: readonly boolean[]): [number, number][] {
  const runs: [number, number][] = [];
  flags.forEach((flag, index) => {
    if (!flag) return;
    if (flags[index - 1]) runs[runs.length - 1][1] = index;
    else runs.push([index, index]);
  });
  return runs.filter(([first, last]) => last - first >= LEAST_SHARED_SAMPLES);
}

/** Each path needs at least one point. A `sketched` path is only a guide, so it is not said to part from any other. */
export function findOverlap(paths: readonly (readonly LatLon[])[], sketched: readonly boolean[] = []): Overlap {
  const togetherM = Math.max(LEAST_TOGETHER_M, Math.max(...paths.map(lengthM)) * TOGETHER_SHARE);
  const routes = paths.map(resample);
  const spanM = Math.max(...routes.flatMap((route) => route.map((point) => distanceM(route[0], point))));
  const labelsApartM = spanM * LABELS_APART_SHARE;
  const overlap: Overlap = { covered: routes.map(() => []), partings: [], labels: [] };

  routes.forEach((route, index) => {
    const gapsM = routes.map((other) =>
      route.map((point) => (other === route ? Infinity : distanceToPathM(point, other))),
    );

    for (let later = index + 1; later < routes.length; later++) {
      for (const [first, last] of runsOf(gapsM[later].map((gapM) => gapM <= togetherM))) {
        overlap.covered[index].push(route.slice(first, last + 1));
        if (sketched[index] || sketched[later]) continue;
        for (const end of [first, last].filter((sample) => sample > 0 && sample < route.length - 1)) {
          const marked = overlap.partings.some((parting) => distanceM(parting, route[end]) < 4 * togetherM);
          if (!marked) overlap.partings.push(route[end]);
        }
      }
    }

    // Where a route never leaves the others, its label takes its own share of the way along.
    const ownShare = (route.length * (index + 1)) / (routes.length + 1);
    const taken = [route[0], route[route.length - 1], ...overlap.labels];
    const [{ point }] = route
      .map((each, sample) => {
        const clearM = Math.min(...gapsM.map((gaps) => gaps[sample]));
        return {
          point: each,
          roomM: Math.min(labelsApartM, ...taken.map((other) => distanceM(other, each))),
          clearM: clearM > 4 * togetherM ? clearM : 0,
          offShare: Math.abs(sample - ownShare),
        };
      })
      .sort((a, b) => b.roomM - a.roomM || b.clearM - a.clearM || a.offShare - b.offShare);
    overlap.labels.push(point);
  });
  return overlap;
}
