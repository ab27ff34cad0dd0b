import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Flatbush from 'flatbush';
import type { Feature } from 'geojson';

import { FULL_ZOOM } from '@/lib/domain/map-base';

import { latAt, lonAt } from '../model/mercator';
import { LabelBit, nameOf } from '../model/streets/street-labels';
import { E7 } from '../model/streets/street-ways';
import { type Drawn, type Layer, type Shape, shapeOf } from './shapes';
import type { TileIndex } from './tile-index';

/** In the tile's own units: its width, and how far past its edge a line runs, so that a thick one joins up. */
const EXTENT = 4096;
const BUFFER = 64;

/** Cuts Mapbox vector tiles as they are asked for, and keeps none. */
export class Tiles {
  private readonly drawn: Drawn;
  private readonly tiers: (Omit<TileIndex['tiers'][number], 'index'> & { index: Flatbush })[];

  constructor(
    { tiers, hops }: TileIndex,
    sources: Omit<Drawn, 'hops'>,
    private readonly idOfStop: (stop: number) => string,
  ) {
    this.drawn = { ...sources, hops };
    this.tiers = tiers.map((tier) => ({ ...tier, index: Flatbush.from(tier.index.buffer) }));
  }

  /** Empty where there is nothing to draw. */
  cut(z: number, x: number, y: number): Uint8Array {
    const margin = BUFFER / EXTENT;
    const [west, east] = [x - margin, x + 1 + margin].map((edge) => lonAt(edge / 2 ** z) * E7);
    const [north, south] = [y - margin, y + 1 + margin].map((edge) => latAt(edge / 2 ** z) * E7);

    const features: Record<Layer, Feature[]> = { streets: [], lines: [], stops: [] };
    for (const { layer, kind, minZoom, items, index } of this.tiers) {
      if (z < minZoom) continue;
      const nameless: Shape[] = [];
      const add = (geometry: Feature['geometry'], properties: object): number =>
        features[layer].push({ type: 'Feature', geometry, properties: { kind, ...properties } });
      for (const item of index.search(west, south, east, north).map((found) => items[found])) {
        const shape = shapeOf(this.drawn, layer, item);
        const name = z >= FULL_ZOOM && this.nameOf(layer, item);
        if (layer === 'stops')
          add({ type: 'Point', coordinates: shape[0] }, { stopId: this.idOfStop(item), ...(name && { name }) });
        else if (name) add({ type: 'LineString', coordinates: shape }, { name });
        else nameless.push(shape);
      }
      if (nameless.length > 0) add({ type: 'MultiLineString', coordinates: nameless }, {});
    }

    const options = { extent: EXTENT, buffer: BUFFER, clip: true, maxZoom: FULL_ZOOM };
    const layers = Object.entries(features)
      .map(
        ([layer, all]) =>
          [layer, geoJSONToTile({ type: 'FeatureCollection', features: all }, z, x, y, options)] as const,
      )
      .filter(([, tile]) => tile.features.length > 0);
    return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT });
  }

  private nameOf(layer: Layer, item: number): string | null {
    const { schedule, graph } = this.drawn;
    if (layer === 'stops') return schedule.stops.name[item];
    if (layer === 'lines' || !graph) return null;
    const label = graph.labels.ofPoint[graph.labels.firstPoint[item]];
    return label & LabelBit.borrowedName ? null : nameOf(graph.labels, label);
  }
}
