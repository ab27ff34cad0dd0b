import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { LayerSpecification, StyleSpecification, SymbolLayerSpecification } from 'maplibre-gl';

import { circleAround, type LatLon } from '@/lib/domain/geo';
import { isSettlement } from '@/lib/domain/place';
import type { Atlas } from '@/lib/domain/region-atlas';
import { fonts, type Theme } from '@/lib/theme';

import { areaLabels } from './labels';
import type { MapProps } from './map-props';
import { CASING_WIDTH, discOf, LINE_WIDTH } from './marker-looks';

const DASHES = { solid: undefined, dashed: [1.2, 1.8], dotted: [0.01, 1.8] };
const WORLD = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

const positionOf = ({ lat, lon }: LatLon): number[] => [lon, lat];
const feature = (geometry: Geometry, properties: object = {}): Feature => ({ type: 'Feature', geometry, properties });
const pointAt = (at: LatLon, properties: object): Feature =>
  feature({ type: 'Point', coordinates: positionOf(at) }, properties);
const sourceOf = (features: Feature[]): { type: 'geojson'; data: FeatureCollection } => ({
  type: 'geojson',
  data: { type: 'FeatureCollection', features },
});

/** The zoom from which a place is named, so that the map fills in as it is enlarged. */
function zoomOf({ kind, population = 0 }: Atlas['places'][number]): number {
  if (kind !== 'town') return kind === 'suburb' ? 11 : 12;
  return population > 100_000 ? 4 : population > 8000 ? 6 : population > 1500 ? 8 : 9;
}

export function atlasSources({ land, places, region }: Atlas): StyleSpecification['sources'] {
  const { features } = region.boundaries;
  const coasts = features.flatMap(({ geometry }) => geometry.coordinates.map(([outer]) => outer));
  return {
    'forthway-land': sourceOf([feature(land)]),
    'forthway-areas': sourceOf(features),
    'forthway-beyond': sourceOf([feature({ type: 'Polygon', coordinates: [WORLD, ...coasts] })]),
    'forthway-area-names': sourceOf(areaLabels().map((label) => pointAt(label, { name: label.name }))),
    'forthway-places': sourceOf(
      places.map((place, rank) =>
        pointAt(place, { name: place.name, rank, zoom: zoomOf(place), town: isSettlement(place) }),
      ),
    ),
  };
}

function contentSources({ lines = [], markers = [], position }: MapProps, theme: Theme): StyleSpecification['sources'] {
  const path = (points: readonly LatLon[]): Geometry => ({ type: 'LineString', coordinates: points.map(positionOf) });
  const circle = position ? [circleAround(position, position.accuracyM).map(positionOf)] : [];
  return {
    'forthway-lines': sourceOf(lines.map((line, index) => feature(path(line.points), { index }))),
    'forthway-accuracy': sourceOf(position ? [feature({ type: 'Polygon', coordinates: circle })] : []),
    'forthway-markers': sourceOf([
      ...(position ? [pointAt(position, discOf('position', theme))] : []),
      ...markers.map(({ at, kind, label = '' }) =>
        pointAt(at, { ...discOf(kind, theme), letter: kind === 'letter' ? label : '' }),
      ),
    ]),
  };
}

type TextLook = Pick<SymbolLayerSpecification, 'layout' | 'paint' | 'filter' | 'maxzoom'>;

function textLayer(id: string, source: string, { layout, ...look }: TextLook): LayerSpecification {
  return {
    id,
    source,
    type: 'symbol',
    ...look,
    layout: { 'text-field': ['get', 'name'], 'text-font': [fonts.bold], ...layout },
  };
}

function groundLayers({ colors }: Theme, onTiles: boolean): LayerSpecification[] {
  const fill = (source: string, color: string, opacity = 1): LayerSpecification => ({
    id: source,
    source,
    type: 'fill',
    paint: { 'fill-color': color, 'fill-opacity': opacity },
  });
  const borders: LayerSpecification = {
    id: 'forthway-borders',
    source: 'forthway-areas',
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': colors.mapBorder, 'line-width': ['interpolate', ['linear'], ['zoom'], 7, 0.8, 12, 2] },
  };
  if (onTiles) return [fill('forthway-beyond', colors.mapLand, 0.55), borders];
  const sea: LayerSpecification = {
    id: 'forthway-sea',
    type: 'background',
    paint: { 'background-color': colors.mapSea },
  };
  return [sea, fill('forthway-land', colors.mapLand), fill('forthway-areas', colors.mapRegion), borders];
}

function placeLayer({ colors }: Theme): LayerSpecification {
  return textLayer('forthway-places', 'forthway-places', {
    filter: ['>=', ['zoom'], ['get', 'zoom']],
    layout: {
      'text-font': [fonts.regular],
      'text-size': ['case', ['get', 'town'], 12, 11],
      'text-padding': 8,
      'text-max-width': 8,
      'symbol-sort-key': ['get', 'rank'],
    },
    paint: { 'text-color': colors.muted, 'text-halo-color': colors.mapRegion, 'text-halo-width': 1 },
  });
}

function areaNameLayer({ colors }: Theme): LayerSpecification {
  return textLayer('forthway-area-names', 'forthway-area-names', {
    maxzoom: 10,
    layout: {
      'text-size': ['interpolate', ['linear'], ['zoom'], 5.5, 9, 6.5, 11.5, 8, 15],
      'text-variable-anchor': ['center', 'top', 'bottom', 'right', 'left'],
      'text-padding': 0,
    },
    paint: { 'text-color': colors.brand, 'text-halo-color': colors.mapRegion, 'text-halo-width': 1.5 },
  });
}

function contentLayers({ lines = [] }: MapProps, { colors }: Theme): LayerSpecification[] {
  const strokes = lines.flatMap(({ color, pattern, width = LINE_WIDTH }, index) => {
    const stroke = (id: string, paint: object): LayerSpecification => ({
      id: `forthway-${id}-${index}`,
      source: 'forthway-lines',
      type: 'line',
      filter: ['==', ['get', 'index'], index],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint,
    });
    const dashes = DASHES[pattern] && { 'line-dasharray': DASHES[pattern] };
    return [
      stroke('casing', { 'line-color': colors.surface, 'line-width': width + CASING_WIDTH }),
      stroke('line', { 'line-color': color, 'line-width': width, ...dashes }),
    ];
  });
  return [
    {
      id: 'forthway-accuracy',
      source: 'forthway-accuracy',
      type: 'fill',
      paint: { 'fill-color': colors.position, 'fill-opacity': 0.16 },
    },
    ...strokes,
    {
      id: 'forthway-discs',
      source: 'forthway-markers',
      type: 'circle',
      paint: {
        'circle-radius': ['get', 'radius'],
        'circle-color': ['get', 'fill'],
        'circle-stroke-color': ['get', 'rim'],
        'circle-stroke-width': ['get', 'rimWidth'],
      },
    },
    textLayer('forthway-letters', 'forthway-markers', {
      layout: { 'text-field': ['coalesce', ['get', 'letter'], ''], 'text-size': 13, 'text-allow-overlap': true },
      paint: { 'text-color': colors.surface },
    }),
  ];
}

/** The whole map as a MapLibre style, over `tiles` if there are any. A style without glyphs draws text in the page's fonts. */
export function styleOf(
  props: MapProps,
  theme: Theme,
  atlas: StyleSpecification['sources'],
  tiles: StyleSpecification | null,
): StyleSpecification {
  const content = contentLayers(props, theme);
  const names = [...(tiles ? [] : [placeLayer(theme)]), ...(props.fit === 'region' ? [areaNameLayer(theme)] : [])];
  return {
    ...tiles,
    version: 8,
    sources: { ...tiles?.sources, ...atlas, ...contentSources(props, theme) },
    layers: [
      ...(tiles?.layers ?? []),
      ...groundLayers(theme, tiles !== null),
      ...content.slice(0, -2),
      ...names,
      ...content.slice(-2),
    ],
  };
}
