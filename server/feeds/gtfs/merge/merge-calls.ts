import { distanceM } from '@/lib/domain/geo';

import { type Calls, NONE, type Shapes } from '../../../model/schedule';
import { fitToShape, type ShapeFit } from '../calls/shape-fit';
import { Call, type Feed, type FeedStop, RULE_BITS, type Run, type Shape, stopsOf } from '../feed';

/** Lays every feed's runs and shapes end to end. Stops must have their indexes. Each feed's `details` are to follow, in turn. */
export function mergeCalls(feeds: readonly Feed[]): { calls: Calls; shapes: Shapes; firstCalls: Map<Run, number> } {
  const { shapes, firstPoints } = mergeShapes(feeds.flatMap((feed) => [...feed.shapes.values()]));
  const count = feeds.flatMap((feed) => feed.runs).reduce((sum, run) => sum + run.calls.length / Call.size, 0);
  const calls: Calls = {
    count,
    stop: new Int32Array(count),
    arriveSec: new Int32Array(count),
    departSec: new Int32Array(count),
    rules: new Uint8Array(count),
    detail: new Int32Array(count),
    details: [],
    sequence: new Uint32Array(count),
    distanceM: new Int32Array(count),
    shapePoint: new Int32Array(count).fill(NONE),
  };
  const firstCalls = new Map<Run, number>();
  let call = 0;
  let firstDetail = 0;
  for (const feed of feeds) {
    const fits = new Map<string, ShapeFit | null>();
    for (const run of feed.runs) {
      const stops = stopsOf(run, feed.stops);
      firstCalls.set(run, call);
      copyRun(run, stops, firstDetail, calls, call);

      const shape = feed.shapes.get(run.shapeId);
      if (shape) {
        const course = `${stops.map((stop) => stop.ordinal).join()} ${run.shapeId}`;
        if (!fits.has(course)) fits.set(course, fitToShape(stops, shape));
        const fit = fits.get(course);
        if (fit) copyFit(fit, firstPoints.get(shape) ?? 0, calls, call);
      }
      call += stops.length;
    }
    firstDetail += feed.callDetails.length;
  }
  return { calls, shapes, firstCalls };
}

/** With distances from stop to stop, which stand unless a shape fits. */
function copyRun(run: Run, stops: readonly FeedStop[], firstDetail: number, calls: Calls, firstCall: number): void {
  let travelledM = 0;
  for (let position = 0, call = firstCall, at = 0; position < stops.length; position++, call++, at += Call.size) {
    if (position > 0) travelledM += distanceM(stops[position - 1], stops[position]);
    calls.stop[call] = stops[position].index;
    calls.arriveSec[call] = run.calls[at + Call.arriveSec];
    calls.departSec[call] = run.calls[at + Call.departSec];
    calls.rules[call] = run.calls[at + Call.rules];
    calls.detail[call] = firstDetail + (run.calls[at + Call.rules] >> RULE_BITS);
    calls.sequence[call] = run.calls[at + Call.sequence];
    calls.distanceM[call] = Math.round(travelledM);
  }
}

function copyFit({ nextPoints, distancesM }: ShapeFit, firstPoint: number, calls: Calls, firstCall: number): void {
  nextPoints.forEach((point, position) => {
    calls.shapePoint[firstCall + position] = point === NONE ? NONE : firstPoint + point;
    calls.distanceM[firstCall + position] = Math.round(distancesM[position]);
  });
}

function mergeShapes(all: readonly Shape[]): { shapes: Shapes; firstPoints: Map<Shape, number> } {
  const count = all.reduce((sum, shape) => sum + shape.length / 2, 0);
  const shapes = { latE6: new Int32Array(count), lonE6: new Int32Array(count) };
  const firstPoints = new Map<Shape, number>();
  let point = 0;
  for (const shape of all) {
    firstPoints.set(shape, point);
    for (let at = 0; at < shape.length; at += 2, point++) {
      shapes.latE6[point] = shape[at];
      shapes.lonE6[point] = shape[at + 1];
    }
  }
  return { shapes, firstPoints };
}
