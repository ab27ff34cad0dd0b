import { distanceM, type LatLon } from '@/lib/domain/geo';

import type { Frame, MapProps } from './map-props';

/** A ring of `[lon, lat]` round all that a traveller will pan to. */
export const SURROUNDS = [
  [-30, 40],
  [25, 40],
  [25, 68],
  [-30, 68],
  [-30, 40],
];

const REGION_FRAME: Frame = { south: 55.11, west: -4.05, north: 56.46, east: -2.03 };
const REGION_CENTRE = { lat: 55.8, lon: -3.05 };
/** A marker further off than this would shrink the region to a speck. */
const FURTHEST_FRAMED_M = 200_000;
/** In degrees: some 200 m round a short walk. */
const LEAST_MARGIN = 0.002;
const PADDING = { content: 32, region: 12 };

function grown(frame: Frame, { lat, lon }: LatLon, margin: number): Frame {
  return {
    south: Math.min(frame.south, lat - margin),
    west: Math.min(frame.west, lon - margin),
    north: Math.max(frame.north, lat + margin),
    east: Math.max(frame.east, lon + margin),
  };
}

/** The markers that should be in view. */
export function framedMarkers({ markers = [], fit }: MapProps): LatLon[] {
  const points = markers.filter(({ kind }) => kind !== 'vehicle').map(({ at }) => at);
  return fit === 'region' ? points.filter((at) => distanceM(at, REGION_CENTRE) < FURTHEST_FRAMED_M) : points;
}

export function frameOf(props: MapProps): Frame {
  const points = [...framedMarkers(props), ...(props.lines ?? []).flatMap((line) => line.points)];
  if (props.fit === 'region' || points.length === 0) {
    return points.reduce((frame, point) => grown(frame, point, 0.05), REGION_FRAME);
  }
  return frameAround(points);
}

export function frameAround(points: readonly LatLon[]): Frame {
  const empty = { south: 90, west: 180, north: -90, east: -180 };
  return points.reduce((frame, point) => grown(frame, point, LEAST_MARGIN), empty);
}

export function paddingOf({ fit = 'content', covered }: MapProps): Record<'top' | 'right' | 'bottom' | 'left', number> {
  const padding = PADDING[fit];
  return {
    top: padding + (covered?.top ?? 0),
    right: padding,
    bottom: padding + (covered?.bottom ?? 0),
    left: padding,
  };
}

export function holds({ south, west, north, east }: Frame, { lat, lon }: LatLon): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
