import { ridePath } from '../model/ride-path';
import type { Schedule } from '../model/schedule';
import { E7 } from '../model/streets/street-ways';
import type { StreetGraph } from '../routing/streets/graph/street-graph';

/** Their items are ways, hops and stops. */
export type Layer = 'streets' | 'lines' | 'stops';

/** A hop is the way from one stop to the next, as one of the trips that make it goes. */
export interface Hops {
  trip: Int32Array;
  position: Int32Array;
}

export interface Drawn {
  schedule: Schedule;
  graph: StreetGraph | null;
  hops: Hops;
}

/** As GeoJSON has it. */
export type Shape = [lon: number, lat: number][];

export function shapeOf({ schedule, graph, hops }: Drawn, layer: Layer, item: number): Shape {
  if (layer === 'stops') return [[schedule.stops.lon[item], schedule.stops.lat[item]]];
  if (layer === 'lines') {
    const position = hops.position[item];
    return ridePath(schedule, hops.trip[item], position, position + 1).map(([lat, lon]) => [lon, lat]);
  }
  const { geometry, labels } = graph as StreetGraph;
  const shape: Shape = [];
  for (let point = labels.firstPoint[item]; point < labels.firstPoint[item + 1]; point++) {
    shape.push([geometry.lonE7[point] / E7, geometry.latE7[point] / E7]);
  }
  return shape;
}
