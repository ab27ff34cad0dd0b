import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { fonts, type Theme } from '@/lib/theme';

import type { MapProps } from './map-props';
import { CASING_WIDTH, LINE_WIDTH } from './marker-looks';
import { contentSources } from './web-sources';
import { streetLayers, streetNameLayers, tileSources } from './web-streets';

export { atlasSources } from './web-sources';

const DASHES = { solid: undefined, dashed: [1.2, 1.8], dotted: [0.01, 1.8] };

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
  const fill = (source: string, color: string | ExpressionSpecification, opacity = 1): LayerSpecification => ({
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
  // Close in, the ground changes to set off the streets.
  const region: ExpressionSpecification = [
    'interpolate',
    ['linear'],
    ['zoom'],
    11,
    colors.mapRegion,
    13,
    colors.mapBlock,
  ];
  return [sea, fill('forthway-land', colors.mapLand), fill('forthway-areas', region), borders];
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

/** Names keep clear of text but not of circles, so each marker has a little unseen text. */
const CLEARANCE_LAYER = textLayer('forthway-clearance', 'forthway-markers', {
  // Stops line the main streets, which would never be named.
  filter: ['!', ['has', 'stopId']],
  layout: { 'text-field': 'O', 'text-size': 14, 'text-allow-overlap': true },
  paint: { 'text-opacity': 0 },
});

function areaNameLayer({ colors }: Theme): LayerSpecification {
  return textLayer('forthway-area-names', 'forthway-area-names', {
    maxzoom: 10,
    layout: {
      'text-size': ['interpolate', ['linear'], ['zoom'], 5.5, 9, 6.5, 11.5, 8, 15],
      'text-variable-anchor': ['center', 'top', 'bottom', 'right', 'left'],
      'text-padding': 0,
      'text-max-width': 4,
      'text-line-height': 1,
    },
    paint: { 'text-color': colors.brand, 'text-halo-color': colors.mapRegion, 'text-halo-width': 1.5 },
  });
}

function lineLayers({ lines = [] }: MapProps, { colors }: Theme): LayerSpecification[] {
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
  ];
}

function markerLayers({ colors }: Theme): LayerSpecification[] {
  return [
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
      layout: { 'text-field': ['get', 'text'], 'text-size': 13, 'text-allow-overlap': true },
      paint: { 'text-color': colors.surface },
    }),
  ];
}

/** The whole map as a MapLibre style, over a host's `tiles` or else the server's own. A style without glyphs draws text in the page's fonts. */
export function styleOf(
  props: MapProps,
  theme: Theme,
  atlas: StyleSpecification['sources'],
  tiles: StyleSpecification | null,
): StyleSpecification {
  const own = tiles ? null : props.base.tiles;
  return {
    ...tiles,
    version: 8,
    sources: { ...tiles?.sources, ...(own && tileSources(own)), ...atlas, ...contentSources(props, theme) },
    layers: [
      ...(tiles?.layers ?? []),
      ...groundLayers(theme, tiles !== null),
      ...(own ? [...streetLayers(theme), ...streetNameLayers(theme)] : []),
      ...(tiles ? [] : [placeLayer(theme)]),
      CLEARANCE_LAYER,
      ...(props.fit === 'region' ? [areaNameLayer(theme)] : []),
      ...lineLayers(props, theme),
      ...markerLayers(theme),
    ],
  };
}
