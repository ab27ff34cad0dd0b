import type { Theme } from '@/lib/theme';

import type { MapMarker } from './map-props';

export const LINE_WIDTH = 4;
/** Added to a line's width, for the edge that sets it off from the lines under it. */
export const CASING_WIDTH = 3;

/** A disc with a rim, in points. */
export interface Disc {
  radius: number;
  fill: string;
  rim: string;
  rimWidth: number;
}

/** From is a ring and To is solid, so they differ without colour. */
export function discOf(kind: MapMarker['kind'] | 'position', { colors }: Theme): Disc {
  const solid = { fill: colors.ink, rim: colors.surface, rimWidth: 2 };
  const ring = { fill: colors.surface, rim: colors.ink };
  return {
    from: { ...ring, radius: 4, rimWidth: 3.5 },
    to: { ...solid, radius: 7 },
    letter: { ...solid, radius: 11 },
    waypoint: { ...ring, radius: 3, rimWidth: 1.5 },
    position: { ...solid, fill: colors.position, radius: 6.5 },
  }[kind];
}
