import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';

import { circleAround, type LatLon } from '@/lib/domain/geo';
import { isSettlement, type Place } from '@/lib/domain/places/place';
import type { Atlas } from '@/lib/domain/region/atlas';
import type { Theme } from '@/lib/theme';

import { SURROUNDS } from './framing';
import { areaLabels } from './labels';
import type { MapProps } from './map-props';
import { discOf } from './marker-looks';

const positionOf = ({ lat, lon }: LatLon): number[] => [lon, lat];
const feature = (geometry: Geometry, properties: object = {}): Feature => ({ type: 'Feature', geometry, properties });
const pointAt = (at: LatLon, properties: object): Feature =>
  feature({ type: 'Point', coordinates: positionOf(at) }, properties);
const sourceOf = (features: Feature[]): { type: 'geojson'; data: FeatureCollection } => ({
  type: 'geojson',
  data: { type: 'FeatureCollection', features },
});

/** The zoom from which a place is named, so that the map fills in as it is enlarged. */
function zoomOf({ kind, population = 0 }: Place): number {
  if (kind !== 'town') return kind === 'suburb' ? 9 : 11;
  return population > 100_000 ? 4 : population > 8000 ? 6 : population > 1500 ? 8 : 9;
}

export function atlasSources({ land, places, region }: Atlas): StyleSpecification['sources'] {
  const { features } = region.boundaries;
  const coasts = features.flatMap(({ geometry }) => geometry.coordinates.map(([outer]) => outer));
  return {
    'forthway-land': sourceOf([feature(land)]),
    'forthway-areas': sourceOf(features),
    'forthway-beyond': sourceOf([feature({ type: 'Polygon', coordinates: [SURROUNDS, ...coasts] })]),
    'forthway-area-names': sourceOf(areaLabels().map((label) => pointAt(label, { name: label.name }))),
    'forthway-places': sourceOf(
      places.map((place, rank) =>
        pointAt(place, { name: place.name, rank, zoom: zoomOf(place), town: isSettlement(place) }),
      ),
    ),
  };
}

export function contentSources(
  { lines = [], markers = [], stops = [], position }: MapProps,
  theme: Theme,
): StyleSpecification['sources'] {
  const path = (points: readonly LatLon[]): Geometry => ({ type: 'LineString', coordinates: points.map(positionOf) });
  const circle = position ? [circleAround(position, position.accuracyM).map(positionOf)] : [];
  return {
    'forthway-lines': sourceOf(lines.map((line, index) => feature(path(line.points), { index }))),
    'forthway-accuracy': sourceOf(position ? [feature({ type: 'Polygon', coordinates: circle })] : []),
    'forthway-markers': sourceOf([
      ...stops.map((stop) =>
        pointAt(stop, { ...discOf({ kind: 'other stop', color: theme.modes[stop.mode] }, theme), stopId: stop.id }),
      ),
      ...(position ? [pointAt(position, discOf({ kind: 'position' }, theme))] : []),
      ...markers.map(({ at, ...look }) => pointAt(at, discOf(look, theme))),
    ]),
  };
}
