import { type Calls, NONE, type Shapes } from '../../routing/transit/schedule';
import { Call, type Feed, type Run, type Shape, stopsOf } from './feed';
import { fitToShape, type ShapeFit } from './shape-fit';

/** Lays every feed's runs and shapes end to end. Stops must have their indexes. */
export function mergeCalls(feeds: readonly Feed[]): { calls: Calls; shapes: Shapes; firstCalls: Map<Run, number> } {
  const { shapes, firstPoints } = mergeShapes(feeds.flatMap((feed) => [...feed.shapes.values()]));
  const count = feeds.flatMap((feed) => feed.runs).reduce((sum, run) => sum + run.calls.length / Call.size, 0);
  const calls: Calls = {
    count,
    stop: new Int32Array(count),
    arriveSec: new Int32Array(count),
    departSec: new Int32Array(count),
    rules: new Uint8Array(count),
    sequence: new Uint32Array(count),
    distanceM: new Int32Array(count),
    shapePoint: new Int32Array(count),
  };
  const firstCalls = new Map<Run, number>();
  let call = 0;
  for (const feed of feeds) {
    const fits = new Map<string, ShapeFit>();
    for (const run of feed.runs) {
      const stops = stopsOf(run, feed.stops);
      const shape = feed.shapes.get(run.shapeId);
      const course = `${stops.map((stop) => stop.ordinal).join()} ${run.shapeId}`;
      const fit = fits.get(course) ?? fitToShape(stops, shape);
      fits.set(course, fit);

      const firstPoint = (shape && firstPoints.get(shape)) ?? 0;
      firstCalls.set(run, call);
      for (let position = 0, at = 0; position < stops.length; position++, call++, at += Call.size) {
        calls.stop[call] = stops[position].index;
        calls.arriveSec[call] = run.calls[at + Call.arriveSec];
        calls.departSec[call] = run.calls[at + Call.departSec];
        calls.rules[call] = run.calls[at + Call.rules];
        calls.sequence[call] = run.calls[at + Call.sequence];
        calls.distanceM[call] = Math.round(fit.distancesM[position]);
        calls.shapePoint[call] = fit.nextPoints[position] === NONE ? NONE : firstPoint + fit.nextPoints[position];
      }
    }
  }
  return { calls, shapes, firstCalls };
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
