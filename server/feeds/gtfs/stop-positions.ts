import { between, distanceM, type LatLon, METRES_PER_DEGREE } from '@/lib/domain/geo';

import { BRITISH_TIME_ZONE, inBritishIsles, inNorthSea } from '../british-isles';
import { refuseIfMisleading } from '../csv/bad-rows';
import { FeedError } from '../feed-error';
import { note } from '../import-report';
import { Call, type FeedStop, type GtfsOptions, type Reading, type Run, stopsOf } from './feed';

/** What a missing position turns into: zero degrees, and zero on the British National Grid. */
const NULL_ISLAND: LatLon = { lat: 0, lon: 0 };
const GRID_ORIGIN: LatLon = { lat: 49.7668, lon: -7.5571 };
const PLACEHOLDER_DEGREES = 0.01;
const FAR_FROM_THE_REST_M = 1_000_000;
/** No vehicle covers more than this leeway plus this speed, however roughly its times are rounded. */
const LEEWAY_M = 30_000;
const TOP_SPEED_M_PER_SEC = 100;

function isAt(lat: number, lon: number, place: LatLon): boolean {
  return Math.abs(lat - place.lat) < PLACEHOLDER_DEGREES && Math.abs(lon - place.lon) < PLACEHOLDER_DEGREES;
}

/** Never less than the distance, and spares the trigonometry: degrees of longitude are taken at their widest. */
function atMostM(from: LatLon, to: LatLon): number {
  return (Math.abs(from.lat - to.lat) + Math.abs(from.lon - to.lon)) * METRES_PER_DEGREE;
}

export function isRealPosition(lat: number, lon: number): boolean {
  const isPlaceholder = isAt(lat, lon, NULL_ISLAND) || isAt(lat, lon, GRID_ORIGIN);
  return !isPlaceholder && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function centreOf(stops: readonly FeedStop[]): LatLon {
  const real = stops.filter((stop) => isRealPosition(stop.lat, stop.lon));
  const median = (values: number[]): number => new Float64Array(values).sort()[values.length >> 1] ?? 0;
  return { lat: median(real.map((stop) => stop.lat)), lon: median(real.map((stop) => stop.lon)) };
}

function nameOf(stop: FeedStop): string {
  return stop.name === stop.id ? stop.id : `${stop.name} [${stop.id}]`;
}

function moveTo(stop: FeedStop, { lat, lon }: LatLon): void {
  stop.lat = lat;
  stop.lon = lon;
}

/** A few stops are put back among the rest. Where none is left to say which side is right, the feed is refused. */
function mendMinusSigns(
  stops: readonly FeedStop[],
  belongs: GtfsOptions['covers'],
  { archive, report }: Reading,
): void {
  const file = archive.nameOf('stops.txt');
  const placed = stops.filter(({ lat, lon }) => isRealPosition(lat, lon));
  if (placed.some(({ lon }) => lon < 0)) {
    for (const stop of placed.filter(({ lat, lon }) => inNorthSea(lat, lon))) {
      stop.lon = -stop.lon;
      note(report.mended, file, 'stops whose longitude had lost its minus sign', nameOf(stop));
    }
    return;
  }
  const strays = placed.filter(({ lat, lon }) => inNorthSea(lat, lon) || (belongs?.(lat, -lon) && !belongs(lat, lon)));
  if (strays.length <= placed.length / 2) return;
  const example = `${nameOf(strays[0])} has stop_lon ${strays[0].lon}`;
  throw new FeedError(
    file,
    null,
    `its longitudes have lost their minus sign (${example}): west of Greenwich is negative`,
  );
}

/** Mends what can be told from `stops.txt` alone. */
export function mendPositions(stops: readonly FeedStop[], timeZone: string, reading: Reading): void {
  const { archive, options, report } = reading;
  const file = archive.nameOf('stops.txt');
  const { covers } = options;
  const swapWhere = (isSwapped: (stop: LatLon, swapped: LatLon) => boolean): void => {
    for (const stop of stops) {
      const swapped = { lat: stop.lon, lon: stop.lat };
      if (!isSwapped(stop, swapped) || !isRealPosition(swapped.lat, swapped.lon)) continue;
      moveTo(stop, swapped);
      note(report.mended, file, 'stops with latitude and longitude swapped', nameOf(stop));
    }
  };
  // Where the feed belongs comes first, as that can tell even when most of it is swapped.
  const belongs = covers ?? (timeZone === BRITISH_TIME_ZONE ? inBritishIsles : undefined);
  if (belongs) swapWhere((stop, swapped) => belongs(swapped.lat, swapped.lon) && !belongs(stop.lat, stop.lon));
  mendMinusSigns(stops, belongs, reading);
  const centre = centreOf(stops);
  swapWhere((stop, swapped) => {
    if (atMostM(stop, centre) <= FAR_FROM_THE_REST_M) return false;
    const awayM = distanceM(stop, centre);
    return awayM > FAR_FROM_THE_REST_M && distanceM(swapped, centre) < awayM / 5;
  });

  const lost = stops.filter((stop) => !isRealPosition(stop.lat, stop.lon));
  if (lost.length === 0) return;
  for (const stop of lost) stop.located = false;
  for (const { parent, located, lat, lon } of stops) {
    if (!located || !parent || parent.located) continue;
    Object.assign(parent, { lat, lon, located });
    note(report.mended, file, "stations with no usable position, by taking a stop's", nameOf(parent));
  }
  for (const stop of lost.filter(({ located }) => !located)) {
    if (stop.parent?.located) {
      moveTo(stop, stop.parent);
      stop.located = true;
      note(report.mended, file, "stops with no usable position, by taking their station's", nameOf(stop));
    } else {
      moveTo(stop, centre);
    }
  }
  const unplaced = { lost: lost.filter(({ located }) => !located).length, total: stops.length };
  const faults = report.mended.filter((finding) => finding.file === file);
  refuseIfMisleading(file, "stops' positions", unplaced, faults);
}

/** Finds the stops that their trips could not reach in time, and puts every misplaced stop between its neighbours. */
export function placeAlongRuns(stops: readonly FeedStop[], runs: readonly Run[], { archive, report }: Reading): void {
  for (const run of runs) if (hasLongHop(run, stops)) markOutliers(run, stopsOf(run, stops));
  const misplaced = stops.filter((stop) => stop.isStopOrStation && !stop.located);
  if (misplaced.length === 0) return;

  for (const run of runs) {
    const called = stopsOf(run, stops);
    let before = -1;
    for (let after = 0; after <= called.length; after++) {
      if (after < called.length && !called[after].located) continue;
      const from: FeedStop | undefined = called[before] ?? called[after];
      const to: FeedStop | undefined = called[after] ?? from;
      for (let position = before + 1; from && to && position < after; position++) {
        moveTo(called[position], between(from, to, (position - before) / (after - before)));
      }
      before = after;
    }
  }
  const what = 'stops with no usable position, by drawing them along their route; nobody is sent to walk to them';
  for (const stop of misplaced) note(report.mended, archive.nameOf('stops.txt'), what, nameOf(stop));
}

function hasLongHop({ calls }: Run, stops: readonly FeedStop[]): boolean {
  for (let at = Call.size; at < calls.length; at += Call.size) {
    const from = stops[calls[at - Call.size + Call.stop]];
    const to = stops[calls[at + Call.stop]];
    if (atMostM(from, to) > LEEWAY_M) return true;
  }
  return false;
}

/** A stop is the odd one out when it is impossibly far from two others that are near enough to each other. */
function markOutliers(run: Run, called: readonly FeedStop[]): void {
  if (called.length < 3) return;
  const timeAt = (position: number): number => run.calls[position * Call.size + Call.arriveSec];
  const isTooFar = (a: number, b: number): boolean =>
    distanceM(called[a], called[b]) > LEEWAY_M + TOP_SPEED_M_PER_SEC * Math.abs(timeAt(a) - timeAt(b));
  const last = called.length - 1;
  for (let position = 0; position <= last; position++) {
    const one = position === 0 ? 2 : position - 1;
    const other = position === last ? last - 2 : position + 1;
    if (!called[one].located || !called[other].located) continue;
    if (isTooFar(position, one) && isTooFar(position, other) && !isTooFar(one, other)) called[position].located = false;
  }
}
