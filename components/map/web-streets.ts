import type { DataDrivenPropertyValueSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { FULL_ZOOM, type MapBase } from '@/lib/domain/map-base';
import { fonts, type Theme } from '@/lib/theme';

const source = 'forthway-tiles';
/** The server's tiles have nothing further out. */
const FIRST_ZOOM = 7;
const MAIN_ROADS = ['motorway', 'trunk', 'primary'];

export function tileSources({ path, credit }: NonNullable<MapBase['tiles']>): StyleSpecification['sources'] {
  const tiles = [`${location.origin}${path}`];
  return { [source]: { type: 'vector', tiles, minzoom: FIRST_ZOOM, maxzoom: FULL_ZOOM, attribution: credit ?? '' } };
}

/** In points, for a street, a lesser road and a main one, at zooms 9, 13 and 17. */
function roadWidth(extra: number): DataDrivenPropertyValueSpecification<number> {
  const at = (service: number, street: number, lesser: number, main: number): unknown[] => [
    ...['match', ['get', 'kind'], 'service', service + extra, 'street', street + extra],
    ...[MAIN_ROADS, main + extra, lesser + extra],
  ];
  const widths = [9, at(0, 0, 0.4, 0.8), 13, at(0.5, 1.5, 3, 4), 17, at(7, 16, 20, 24)];
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...widths] as DataDrivenPropertyValueSpecification<number>;
}

/** They go under the places' names and the journey. */
export function streetLayers({ colors }: Theme): LayerSpecification[] {
  const line = (id: string, layer: string, filter: unknown[], paint: object): LayerSpecification =>
    ({
      id: `forthway-${id}`,
      source,
      'source-layer': layer,
      type: 'line',
      filter,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors.mapStreetEdge, ...paint },
    }) as LayerSpecification;
  const isPath = ['in', ['get', 'kind'], ['literal', ['path', 'steps']]];
  return [
    line('bus-lines', 'lines', ['==', ['get', 'kind'], 'bus'], {
      'line-width': ['interpolate', ['linear'], ['zoom'], 8, 0.7, 16, 3.5],
    }),
    line('railways', 'lines', ['==', ['get', 'kind'], 'rail'], {
      'line-color': colors.outline,
      'line-opacity': 0.6,
      'line-width': ['interpolate', ['linear'], ['zoom'], 7, 0.7, 16, 2],
      'line-dasharray': [3, 2.5],
    }),
    line('paths', 'streets', isPath, { 'line-width': ['interpolate', ['linear'], ['zoom'], 13, 0.5, 17, 2] }),
    line('road-edges', 'streets', ['!', isPath], { 'line-width': roadWidth(1) }),
    {
      ...line('roads', 'streets', ['!', isPath], { 'line-color': colors.mapStreet, 'line-width': roadWidth(0) }),
      minzoom: 12,
    },
    {
      id: 'forthway-network-stops',
      source,
      'source-layer': 'stops',
      type: 'circle',
      paint: {
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 10, 1.5, 15, 3],
        'circle-color': colors.surface,
        'circle-stroke-color': colors.outline,
        'circle-stroke-width': 1.25,
      },
    },
  ];
}

export function streetNameLayers({ colors }: Theme): LayerSpecification[] {
  const names = (layer: string, layout: object): LayerSpecification => ({
    id: `forthway-names-of-${layer}`,
    source,
    'source-layer': layer,
    type: 'symbol',
    filter: ['has', 'name'],
    layout: { 'text-field': ['get', 'name'], 'text-font': [fonts.regular], 'text-size': 11.5, ...layout },
    paint: { 'text-color': colors.muted, 'text-halo-color': colors.mapStreet, 'text-halo-width': 1.25 },
  });
  return [
    names('streets', { 'symbol-placement': 'line', 'text-max-angle': 35, 'symbol-spacing': 200 }),
    names('stops', { 'text-anchor': 'top', 'text-offset': [0, 1], 'text-max-width': 8, 'text-padding': 8 }),
  ];
}
